import simplify from 'simplify-js';

import { getItem, getLastItem } from '@/domain/arrays';
import { getDistance } from '@/domain/geometry/points';
import { getDistanceToSegment } from '@/domain/geometry/polylines';
import type { Point } from '@/domain/schemas/play';

// In metres.
const ARROW_TOLERANCE = 0.16;
const MIN_STRAIGHT_TOLERANCE = 0.25;
/** A longer drag may deviate more, by this fraction of its length, and still count as straight. */
const STRAIGHT_TOLERANCE_RATIO = 0.05;

/** Removes the points that lie within `tolerance` metres of the simplified line. */
export function simplifyStroke(points: Point[], tolerance: number): Point[] {
  return simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
  ).map(({ x, y }) => [x, y]);
}

export function isStraightStroke(
  points: Point[],
  toleranceRatio = STRAIGHT_TOLERANCE_RATIO,
): boolean {
  const start = getItem(points, 0);
  const end = getLastItem(points);
  const tolerance = Math.max(MIN_STRAIGHT_TOLERANCE, toleranceRatio * getDistance(start, end));
  return points.every((point) => getDistanceToSegment(point, start, end) <= tolerance);
}

export function simplifyArrow(points: Point[]): Point[] {
  return isStraightStroke(points)
    ? [getItem(points, 0), getLastItem(points)]
    : simplifyStroke(points, ARROW_TOLERANCE);
}
