import { colours, courtColours } from '@/constants/theme';
import { getContrastColour, isLightColour } from '@/domain/contrast';
import { convertToView, type CourtView } from '@/domain/court/courtView';
import { clampValue } from '@/domain/geometry/points';
import { getTokenPosition } from '@/domain/play/sceneState';
import type { Point, TokenSnapshot } from '@/domain/schemas/play';

import { formatArc, formatCircle, formatPolyline, formatRoundedRectangle } from './pathData';
import type { Shape } from './shapes';
import { getTokenRadius } from './tokenLayout';

const ORIGIN: Point = [0, 0];
const MAX_CAPTION_NAME_LENGTH = 12;
/** From the middle of a digit to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35;

// View units, at a `symbolScale` of 1.
const CAPTION_FONT_SIZE = 9.5;
const CAPTION_HEIGHT = 12;
/** The font size of a token's number, by character count. */
const NUMBER_FONT_SIZES = [0, 14, 12, 9.5];

function buildBallShapes(token: TokenSnapshot, view: CourtView): Shape[] {
  const radius = getTokenRadius('BALL', view);
  const outline = { stroke: colours.foreground, strokeWidth: 0.6 * view.symbolScale };
  const disc: Shape = {
    kind: 'path',
    pathData: formatCircle(ORIGIN, radius),
    fill: token.colour,
    ...outline,
  };
  if (view.isThumbnail) return [disc];
  const diagonal = radius * Math.SQRT1_2;
  const seams = [
    formatPolyline([
      [-radius, 0],
      [radius, 0],
    ]),
    formatPolyline([
      [0, -radius],
      [0, radius],
    ]),
    formatArc([-diagonal, -diagonal], [-diagonal, diagonal], radius),
    formatArc([diagonal, diagonal], [diagonal, -diagonal], radius),
  ];
  return [disc, { kind: 'path', pathData: seams.join(''), ...outline, opacity: 0.55 }];
}

function buildDiscShape(token: TokenSnapshot, view: CourtView): Shape {
  const pathData = formatCircle(ORIGIN, getTokenRadius(token.kind, view));
  return token.kind === 'DEFENCE'
    ? {
        kind: 'path',
        pathData,
        fill: colours.card,
        stroke: token.colour,
        strokeWidth: 1.8 * view.symbolScale,
      }
    : {
        kind: 'path',
        pathData,
        fill: token.colour,
        stroke: colours.card,
        strokeWidth: 1.3 * view.symbolScale,
      };
}

function getNumberColour({ kind, colour }: TokenSnapshot): string {
  if (kind !== 'DEFENCE') return getContrastColour(colour);
  return isLightColour(colour) ? colours.foreground : colour;
}

function buildNumberShapes(token: TokenSnapshot, view: CourtView): Shape[] {
  const text = `${token.kind === 'DEFENCE' ? 'x' : ''}${token.number ?? ''}`;
  if (text === '') return [];
  const fontSize = (NUMBER_FONT_SIZES[text.length] ?? 0) * view.symbolScale;
  return [
    {
      kind: 'text',
      text,
      x: 0,
      y: fontSize * BASELINE_OFFSET,
      fontSize,
      fill: getNumberColour(token),
    },
  ];
}

function getCaption({ label, position }: TokenSnapshot): string {
  const characters = Array.from(label);
  const shortenedName = `${characters
    .slice(0, MAX_CAPTION_NAME_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
  const name = characters.length > MAX_CAPTION_NAME_LENGTH ? shortenedName : label;
  return [name, position].filter(Boolean).join(' · ');
}

/** Estimates a character's width as a fraction of the font size. Diagrams cannot measure text. */
function estimateCharacterWidth(character: string): number {
  if (character >= '\u2e80') return 1.1;
  if (" ·.,'iljI".includes(character)) return 0.26;
  if ('mwMW…'.includes(character)) return 0.82;
  return character === character.toLowerCase() && character < '\u0370' ? 0.54 : 0.64;
}

function getCaptionHalfWidth(caption: string, view: CourtView): number {
  const textWidth = Array.from(caption).reduce(
    (width, character) => width + estimateCharacterWidth(character),
    0,
  );
  return ((textWidth + 0.5) * CAPTION_FONT_SIZE * view.symbolScale) / 2;
}

/** The caption is below the token, and shifts sideways or above it to stay inside the view. */
function buildCaptionShapes(token: TokenSnapshot, view: CourtView): Shape[] {
  if (token.label === '' && token.position === null) return [];
  const text = getCaption(token);
  const [tokenX, tokenY] = convertToView(getTokenPosition(token), view);
  const fontSize = CAPTION_FONT_SIZE * view.symbolScale;
  const halfWidth = getCaptionHalfWidth(text, view);
  const halfHeight = (CAPTION_HEIGHT * view.symbolScale) / 2;
  const distance = getTokenRadius(token.kind, view) + 1.25 * halfHeight;
  const x = clampValue(tokenX, halfWidth, view.width - halfWidth) - tokenX;
  const y = tokenY + distance + halfHeight > view.height ? -distance : distance;
  const backing = {
    minX: x - halfWidth,
    maxX: x + halfWidth,
    minY: y - halfHeight,
    maxY: y + halfHeight,
  };
  return [
    {
      kind: 'path',
      pathData: formatRoundedRectangle(backing, halfHeight / 2),
      fill: courtColours[view.format].floor,
    },
    {
      kind: 'text',
      text,
      x,
      y: y + fontSize * BASELINE_OFFSET,
      fontSize,
      fill: colours.foreground,
    },
  ];
}

/** Returns the half-width and half-height of a box, centred on the token, that holds its shapes. */
export function getTokenExtent(token: TokenSnapshot, view: CourtView): Point {
  const discExtent = getTokenRadius(token.kind, view) + 2 * view.symbolScale;
  const caption = getCaption(token);
  if (caption === '') return [discExtent, discExtent];
  return [
    Math.max(discExtent, 2 * getCaptionHalfWidth(caption, view)),
    discExtent + CAPTION_HEIGHT * view.symbolScale,
  ];
}

/** Returns a token's shapes, centred on the origin. */
export function buildTokenShapes(token: TokenSnapshot, view: CourtView): Shape[] {
  if (token.kind === 'BALL') return buildBallShapes(token, view);
  if (view.isThumbnail) return [buildDiscShape(token, view)];
  return [
    ...buildCaptionShapes(token, view),
    buildDiscShape(token, view),
    ...buildNumberShapes(token, view),
  ];
}

/** Returns a faint ring where each player who has since moved stood in the previous scene. */
export function buildPreviousPositionShapes(
  tokens: readonly TokenSnapshot[],
  previousTokens: readonly TokenSnapshot[],
  view: CourtView,
): Shape[] {
  return previousTokens
    .filter(
      ({ kind, x, y }, index) =>
        kind !== 'BALL' && (x !== tokens[index]?.x || y !== tokens[index].y),
    )
    .map((token) => ({
      kind: 'path',
      pathData: formatCircle(
        convertToView(getTokenPosition(token), view),
        0.8 * getTokenRadius(token.kind, view),
      ),
      stroke: token.colour,
      strokeWidth: 1.3 * view.symbolScale,
      dashArray: [2.5, 3.3],
      opacity: 0.35,
    }));
}
