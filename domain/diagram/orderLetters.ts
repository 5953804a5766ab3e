import { colours } from '@/constants/theme';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { findMinimumIndex, getItem, getLastItem } from '@/domain/arrays';
import { convertToView, type CourtView } from '@/domain/court/courtView';
import { getBounds } from '@/domain/geometry/intersection';
import {
  expandBounds,
  getDirection,
  getDistance,
  getPerpendicular,
  isInsideBounds,
  translatePoint,
} from '@/domain/geometry/points';
import { samplePolyline } from '@/domain/geometry/polylines';
import type { Point } from '@/domain/schemas/play';

import { layOutDrawings } from './drawingLayout';
import { formatRoundedRectangle } from './pathData';
import { buildTextShape, mergePaths, type Shape } from './shapes';
import { getDrawnPositions, listMovedPlayers } from './tokenLayout';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const CANDIDATE_FRACTIONS = [0.2, 0.35, 0.5, 0.65, 0.8];
const MIDDLE_CANDIDATE_INDEX = 2;

// At a `symbolScale` of 1.
const CLEARANCE_METRES = 0.85;
const SIDE_OFFSET_METRES = 0.8;
const BADGE_HALF_SIZE = 5.8;
const FONT_SIZE = 9;

interface OrderLetter {
  text: string;
  /** In metres. */
  centre: Point;
  isBlocked: boolean;
}

/** Returns "a" to "z", then "aa", "ab" and so on. */
export function getOrderLetter(actionIndex: number): string {
  const prefix = ALPHABET.charAt(Math.floor(actionIndex / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(actionIndex % ALPHABET.length);
}

/** Returns the free point nearest the middle of an arrow, or a point beside an arrow that has none. */
function findLetterCentre(outline: Point[], obstacles: Point[], view: CourtView): Point {
  const { symbolScale, playableBounds } = view;
  const linePoints = samplePolyline(outline, CANDIDATE_FRACTIONS);
  const middle = getItem(linePoints, MIDDLE_CANDIDATE_INDEX);
  const normal = getPerpendicular(getDirection(getItem(outline, 0), getLastItem(outline)));
  const sidePoints = [1, -1].map((side) =>
    translatePoint(middle, normal, side * SIDE_OFFSET_METRES * symbolScale),
  );
  const candidates = [
    ...linePoints,
    ...sidePoints.filter((point) => isInsideBounds(point, playableBounds)),
  ];
  const index = findMinimumIndex(candidates, (candidate, candidateIndex) => {
    const overlap = obstacles.reduce(
      (total, obstacle) =>
        total + Math.max(CLEARANCE_METRES * symbolScale - getDistance(obstacle, candidate), 0),
      0,
    );
    return overlap + Math.abs(candidateIndex - MIDDLE_CANDIDATE_INDEX) / 20;
  });
  return getItem(candidates, index ?? MIDDLE_CANDIDATE_INDEX);
}

/** A scene with one action has no order to show. */
export function layOutOrderLetters(resolved: ResolvedScene, view: CourtView): OrderLetter[] {
  if (resolved.actions.length < 2) return [];
  const layouts = layOutDrawings(resolved, view).filter(({ action }) => action);
  const obstacles = [
    ...getDrawnPositions(resolved, view),
    ...listMovedPlayers(resolved).map((index) => getItem(resolved.end.positions, index)),
    ...layouts.map(({ outline }) => getLastItem(outline)),
  ];
  return layouts.map(({ action, outline }, actionIndex) => {
    const centre = findLetterCentre(outline, obstacles, view);
    obstacles.push(centre);
    return { text: getOrderLetter(actionIndex), centre, isBlocked: action?.isBlocked === true };
  });
}

export function buildOrderLetterShapes(resolved: ResolvedScene, view: CourtView): Shape[] {
  const letters = layOutOrderLetters(resolved, view);
  const halfSize = BADGE_HALF_SIZE * view.symbolScale;
  const badges = mergePaths(
    letters.map(({ centre, isBlocked }) => ({
      kind: 'path',
      pathData: formatRoundedRectangle(
        expandBounds(getBounds([convertToView(centre, view)]), halfSize),
        halfSize / 2,
      ),
      fill: isBlocked ? colours.warning : colours.foreground,
    })),
  );
  const texts = letters.map(({ text, centre }) =>
    buildTextShape(text, convertToView(centre, view), FONT_SIZE * view.symbolScale, colours.card),
  );
  return [...badges, ...texts];
}
