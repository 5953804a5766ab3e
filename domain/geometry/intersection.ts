import { getItem, getLastItem } from '@/domain/arrays';
import type { Point } from '@/domain/schemas/play';

import { type Bounds, expandBounds } from './points';
import { getDistanceToSegment } from './polylines';

export function getBounds(points: Point[]): Bounds {
  const bounds = { minX: Infinity, maxX: -Infinity, minY: Infinity, maxY: -Infinity };
  for (const point of points) {
    bounds.minX = Math.min(bounds.minX, point[0]);
    bounds.maxX = Math.max(bounds.maxX, point[0]);
    bounds.minY = Math.min(bounds.minY, point[1]);
    bounds.maxY = Math.max(bounds.maxY, point[1]);
  }
  return bounds;
}

function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}

/** Returns true if the ends of `segment` are on opposite sides of the infinite line through `line`. */
function doesStraddleLine(segment: Point[], line: Point[]): boolean {
  const start = getItem(line, 0);
  const end = getLastItem(line);
  const getSide = (point: Point): number =>
    (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
  return getSide(getItem(segment, 0)) * getSide(getLastItem(segment)) < 0;
}

function hasEndNearSegment(ends: Point[], segment: Point[], tolerance: number): boolean {
  return ends.some(
    (end) => getDistanceToSegment(end, getItem(segment, 0), getLastItem(segment)) <= tolerance,
  );
}

/**
 * Returns true if two polylines cross or come within `tolerance` of each other. It halves the
 * longer one until the bounding boxes separate or two single segments remain.
 */
export function doPolylinesTouch(first: Point[], second: Point[], tolerance: number): boolean {
  if (first.length < second.length) return doPolylinesTouch(second, first, tolerance);
  if (!doBoundsOverlap(expandBounds(getBounds(first), tolerance), getBounds(second))) return false;
  if (first.length > 2) {
    const middleIndex = Math.floor(first.length / 2);
    return (
      doPolylinesTouch(first.slice(0, middleIndex + 1), second, tolerance) ||
      doPolylinesTouch(first.slice(middleIndex), second, tolerance)
    );
  }
  return (
    (doesStraddleLine(first, second) && doesStraddleLine(second, first)) ||
    hasEndNearSegment(first, second, tolerance) ||
    hasEndNearSegment(second, first, tolerance)
  );
}
