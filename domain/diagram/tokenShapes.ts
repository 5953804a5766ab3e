import { colours } from '@/constants/theme';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import { getContrastColour, isLightColour } from '@/domain/contrast';
import { convertToView, type CourtView } from '@/domain/court/courtView';
import { translatePoint } from '@/domain/geometry/points';
import type { Point, Token } from '@/domain/schemas/play';

import { formatArc, formatCircle, formatPolygon, formatPolyline } from './pathData';
import { buildTextShape, mergePaths, type PathShape, type Shape } from './shapes';
import { getEndMarkerRadius, getTokenRadius, listMovedPlayers } from './tokenLayout';

const ORIGIN: Point = [0, 0];

// Outlines, as multiples of the token's radius.
// prettier-ignore
const COACH_OUTLINE: Point[] = [[0, -1.15], [1.15, 0], [0, 1.15], [-1.15, 0]];
// prettier-ignore
const CONE_OUTLINE: Point[] =
  [[0, -0.8], [0.55, 0.5], [0.8, 0.5], [0.8, 0.68], [-0.8, 0.68], [-0.8, 0.5], [-0.55, 0.5]];

/** The font size of a token's number, by character count, as a multiple of its radius. */
const NUMBER_FONT_RATIOS = [0, 1.22, 1.04, 0.83];

type TokenAppearance = Pick<Token, 'kind' | 'colour' | 'number'>;

/** Returns what is written on a token: "4", "x4", "C", or nothing. */
export function getTokenSymbol({ kind, number }: Omit<TokenAppearance, 'colour'>): string {
  if (kind === 'BALL' || kind === 'CONE') return '';
  if (kind === 'COACH') return 'C';
  return `${kind === 'DEFENCE' ? 'x' : ''}${number ?? ''}`;
}

/** Returns a token's outline and fill, which is all that a thumbnail shows. */
export function buildTokenBody(
  { kind, colour }: TokenAppearance,
  view: CourtView,
  centre: Point,
): PathShape {
  const radius = getTokenRadius(kind, view);
  const formatOutline = (outline: Point[]): string =>
    formatPolygon(outline.map((corner) => translatePoint(centre, corner, radius)));
  const buildShape = (
    pathData: string,
    fill: string,
    stroke: string,
    width: number,
  ): PathShape => ({
    kind: 'path',
    pathData,
    fill,
    stroke,
    strokeWidth: width * view.symbolScale,
  });
  switch (kind) {
    case 'OFFENCE':
      return buildShape(formatCircle(centre, radius), colour, colours.card, 1.3);
    case 'DEFENCE':
      return buildShape(formatCircle(centre, radius), colours.card, colour, 1.8);
    case 'BALL':
      return buildShape(formatCircle(centre, radius), colour, colours.foreground, 0.6);
    case 'COACH':
      return buildShape(formatOutline(COACH_OUTLINE), colour, colours.card, 1.3);
    case 'CONE':
      return buildShape(formatOutline(CONE_OUTLINE), colour, colours.foreground, 0.6);
  }
}

function buildBallSeams(view: CourtView): PathShape {
  const radius = getTokenRadius('BALL', view);
  const diagonal = radius * Math.SQRT1_2;
  // prettier-ignore
  const seams = [
    formatPolyline([[-radius, 0], [radius, 0]]),
    formatPolyline([[0, -radius], [0, radius]]),
    formatArc([-diagonal, -diagonal], [-diagonal, diagonal], radius),
    formatArc([diagonal, diagonal], [diagonal, -diagonal], radius),
  ];
  return {
    kind: 'path',
    pathData: seams.join(''),
    stroke: colours.foreground,
    strokeWidth: 0.6 * view.symbolScale,
    opacity: 0.55,
  };
}

function getColourOnWhite(colour: string): string {
  return isLightColour(colour) ? colours.foreground : colour;
}

function buildSymbolShapes(
  token: TokenAppearance,
  centre: Point,
  radius: number,
  fill: string,
): Shape[] {
  const text = getTokenSymbol(token);
  if (text === '') return [];
  return [buildTextShape(text, centre, (NUMBER_FONT_RATIOS[text.length] ?? 0) * radius, fill)];
}

/** Returns half the side of a square, centred on the token, that holds its shapes. */
export function getTokenExtent({ kind }: TokenAppearance, view: CourtView): number {
  return getTokenRadius(kind, view) + 3 * view.symbolScale;
}

/** Returns a token's shapes, centred on the origin. */
export function buildTokenShapes(token: TokenAppearance, view: CourtView): Shape[] {
  const { kind, colour } = token;
  const body = buildTokenBody(token, view, ORIGIN);
  if (kind === 'BALL') return [body, buildBallSeams(view)];
  const fill = kind === 'DEFENCE' ? getColourOnWhite(colour) : getContrastColour(colour);
  return [body, ...buildSymbolShapes(token, ORIGIN, getTokenRadius(kind, view), fill)];
}

/** Returns a numbered ring where each player who moves in the scene ends it. */
export function buildEndMarkerShapes(resolved: ResolvedScene, view: CourtView): Shape[] {
  const radius = getEndMarkerRadius(view);
  const markers = listMovedPlayers(resolved).map((index) => ({
    token: getItem(resolved.scene.tokens, index),
    centre: convertToView(getItem(resolved.end.positions, index), view),
  }));
  const rings = mergePaths(
    markers.map(({ token, centre }) => ({
      kind: 'path',
      pathData: formatCircle(centre, radius),
      fill: colours.card,
      stroke: getColourOnWhite(token.colour),
      strokeWidth: view.symbolScale,
      dashArray: [2.2 * view.symbolScale, 2.3 * view.symbolScale],
      opacity: 0.85,
    })),
  );
  const symbols = markers.flatMap(({ token, centre }) =>
    buildSymbolShapes(token, centre, radius, getColourOnWhite(token.colour)),
  );
  return [...rings, ...symbols];
}
