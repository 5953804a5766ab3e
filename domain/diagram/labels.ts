import { colours } from '@/constants/theme';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { findMinimumIndex, getItem, getLastItem } from '@/domain/arrays';
import { convertToView, type CourtView } from '@/domain/court/courtView';
import { clampPoint, getOffset, translatePoint } from '@/domain/geometry/points';
import { truncatePolyline } from '@/domain/geometry/polylines';
import type { DrawingSnapshot, Point, Token } from '@/domain/schemas/play';
import { getFirstName } from '@/domain/text';

import { layOutDrawings } from './drawingLayout';
import { layOutOrderLetters } from './orderLetters';
import { buildTextShape, type TextShape } from './shapes';
import { estimateTextWidth } from './textLayout';
import { getTokenRadius, getViewPositions } from './tokenLayout';

const MAX_NAME_LENGTH = 12;
const LINE_HEIGHT_RATIO = 1.25;
/** In metres. An arrow passes the names around its player at about this length. */
const DEPARTURE_LENGTH = 1;

// View units, at a `symbolScale` of 1.
const NAME_FONT_SIZE = 9.5;
const TEXT_FONT_SIZE = 12;
const ARROW_OBSTACLE_RADIUS = 6;

/** One line of the coach's own text. Sizes are in view units, and `width` is an estimate. */
export interface Label {
  text: string;
  colour: string;
  fontSize: number;
  width: number;
  height: number;
  centre: Point;
}

interface Obstacle {
  centre: Point;
  width: number;
  height: number;
}

function createLabel(text: string, colour: string, fontSize: number): Omit<Label, 'centre'> {
  const width = (estimateTextWidth(text) + 0.5) * fontSize;
  return { text, colour, fontSize, width, height: LINE_HEIGHT_RATIO * fontSize };
}

function fitCentreToView(centre: Point, label: Omit<Label, 'centre'>, view: CourtView): Point {
  const minX = label.width / 2;
  const minY = label.height / 2;
  // A label on the half that is out of view stays there.
  const maxY = centre[1] > view.height + label.height ? Infinity : view.height - minY;
  return clampPoint(centre, { minX, maxX: view.width - minX, minY, maxY });
}

/** Returns the label of a `TEXT` drawing. */
export function layOutText({ text = '', colour, points }: DrawingSnapshot, view: CourtView): Label {
  const label = createLabel(text, colour, TEXT_FONT_SIZE * view.symbolScale);
  const fittedLabel =
    label.width > view.width
      ? createLabel(text, colour, (label.fontSize * view.width) / label.width)
      : label;
  const centre = fitCentreToView(convertToView(getItem(points, 0), view), fittedLabel, view);
  return { ...fittedLabel, centre };
}

export function layOutTexts(drawings: readonly DrawingSnapshot[], view: CourtView): Label[] {
  return drawings.filter(({ type }) => type === 'TEXT').map((drawing) => layOutText(drawing, view));
}

/** A player is labelled with their first name, or else their position. */
function getNameText({ label, position }: Token): string {
  const characters = Array.from(getFirstName(label) || (position ?? ''));
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
    : characters.join('');
}

function getOverlapArea(box: Obstacle, obstacles: Obstacle[]): number {
  return obstacles.reduce((total, { centre, width, height }) => {
    const xOverlap = (box.width + width) / 2 - Math.abs(box.centre[0] - centre[0]);
    const yOverlap = (box.height + height) / 2 - Math.abs(box.centre[1] - centre[1]);
    if (xOverlap <= 0 || yOverlap <= 0) return total;
    return total + Math.min(xOverlap, width) * Math.min(yOverlap, height);
  }, 0);
}

function listArrowObstacles(resolved: ResolvedScene, view: CourtView): Obstacle[] {
  const size = 2 * ARROW_OBSTACLE_RADIUS * view.symbolScale;
  return [
    ...layOutDrawings(resolved, view).flatMap(({ outline }) => [
      getLastItem(truncatePolyline(outline, DEPARTURE_LENGTH)),
      getLastItem(outline),
    ]),
    ...layOutOrderLetters(resolved, view).map(({ centre }) => centre),
  ].map((point) => ({ centre: convertToView(point, view), width: size, height: size }));
}

/**
 * Returns each token's name, or null, with its `centre` relative to the token. A name is on the side
 * that is freest at the start and the end of the scene, and is painted beneath tokens and arrows.
 */
export function layOutNames(resolved: ResolvedScene, view: CourtView): (Label | null)[] {
  const { tokens, drawings } = resolved.scene;
  const texts = tokens.map(getNameText);
  if (texts.every((text) => text === '')) return texts.map(() => null);

  const listTokenObstacles = (positions: Point[]): Obstacle[] =>
    positions.map((centre, index) => {
      const size = 2 * getTokenRadius(getItem(tokens, index).kind, view);
      return { centre, width: size, height: size };
    });
  const startPositions = getViewPositions(resolved, view);
  const endPositions = getViewPositions({ ...resolved, start: resolved.end }, view);
  const endObstacles = listTokenObstacles(endPositions);
  const startObstacles = [
    ...listTokenObstacles(startPositions),
    ...endObstacles,
    ...listArrowObstacles(resolved, view),
    ...layOutTexts(drawings, view),
  ];

  return texts.map((text, index) => {
    if (text === '') return null;
    const label = createLabel(text, colours.foreground, NAME_FONT_SIZE * view.symbolScale);
    const start = getItem(startPositions, index);
    const end = getItem(endPositions, index);
    const radius = getTokenRadius(getItem(tokens, index).kind, view) + 1;
    const sideOffsets: Point[] = [
      [0, radius + label.height / 2],
      [0, -radius - label.height / 2],
      [radius + label.width / 2, 0],
      [-radius - label.width / 2, 0],
    ];
    const offsets = sideOffsets.map((offset) =>
      getOffset(start, fitCentreToView(translatePoint(start, offset), label, view)),
    );
    const getBox = (position: Point, offset: Point): Obstacle => ({
      ...label,
      centre: translatePoint(position, offset),
    });
    const sideIndex = findMinimumIndex(
      offsets,
      (offset) =>
        getOverlapArea(getBox(start, offset), startObstacles) +
        getOverlapArea(getBox(end, offset), endObstacles) / 2,
    );
    const offset = getItem(offsets, sideIndex ?? 0);
    startObstacles.push(getBox(start, offset));
    endObstacles.push(getBox(end, offset));
    return { ...label, centre: offset };
  });
}

export function buildLabelShape({ text, centre, fontSize, colour }: Label): TextShape {
  return buildTextShape(text, centre, fontSize, colour);
}
