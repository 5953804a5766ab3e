import { type Bounds, expandBounds } from '@/domain/geometry/points';
import type { Format } from '@/domain/schemas/common';
import type { CourtSide, Point } from '@/domain/schemas/play';

// Metres, from the FIBA Official Basketball Rules 2022, article 2. `x` runs along the court and
// `y` across it. The 3x3 court has its basket on the right.

export const COURT_WIDTH = 15;
export const COURT_LENGTHS: Record<Format, number> = { FIVE: 28, THREE: 11 };
export const CENTRE_X = COURT_LENGTHS.FIVE / 2;
export const CENTRE_Y = COURT_WIDTH / 2;
/** From the end line to the centre of the ring. */
export const BASKET_DEPTH = 1.575;
/** How far outside the lines a token can stand, for inbound plays. */
const OUT_OF_BOUNDS_DEPTH = 0.5;

export type CourtHalf = Exclude<CourtSide, 'FULL'>;

/** Returns the area inside the lines. A 3x3 court has no halves. */
export function getCourtBounds(format: Format, courtSide: CourtSide = 'FULL'): Bounds {
  const bounds = { minX: 0, maxX: COURT_LENGTHS[format], minY: 0, maxY: COURT_WIDTH };
  if (format === 'THREE' || courtSide === 'FULL') return bounds;
  return courtSide === 'LEFT' ? { ...bounds, maxX: CENTRE_X } : { ...bounds, minX: CENTRE_X };
}

/** Returns the area in which tokens and drawings can be placed. */
export function getPlayableBounds(format: Format, courtSide: CourtSide = 'FULL'): Bounds {
  return expandBounds(getCourtBounds(format, courtSide), OUT_OF_BOUNDS_DEPTH);
}

/** Rotates `point` by 180° about the court's centre, which swaps the ends and keeps handedness. */
export function rotateToOtherEnd(point: Point, format: Format): Point {
  return [COURT_LENGTHS[format] - point[0], COURT_WIDTH - point[1]];
}

export function getBasket(half: CourtHalf, format: Format): Point {
  const leftBasket: Point = [BASKET_DEPTH, CENTRE_Y];
  return format === 'FIVE' && half === 'LEFT' ? leftBasket : rotateToOtherEnd(leftBasket, format);
}

export function getNearestBasket(point: Point, format: Format): Point {
  return getBasket(point[0] < CENTRE_X ? 'LEFT' : 'RIGHT', format);
}
