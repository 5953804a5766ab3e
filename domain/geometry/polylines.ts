import { getItem, getLastItem, listFractions } from '@/domain/arrays';
import type { Point } from '@/domain/schemas/play';

import {
  clampValue,
  getDirection,
  getDistance,
  getDotProduct,
  getOffset,
  interpolatePoint,
  translatePoint,
} from './points';

/** Returns the distance along the polyline to each of its points. */
function getCumulativeLengths(points: Point[]): number[] {
  let length = 0;
  let previous = getItem(points, 0);
  return points.map((point) => {
    length += getDistance(previous, point);
    previous = point;
    return length;
  });
}

export function getPolylineLength(points: Point[]): number {
  return getLastItem(getCumulativeLengths(points));
}

/** Returns how far along the polyline each point is, from 0 to 1. */
export function getLengthFractions(points: Point[]): number[] {
  const lengths = getCumulativeLengths(points);
  const totalLength = getLastItem(lengths);
  return lengths.map((length, index) =>
    totalLength === 0 ? index / (points.length - 1) : length / totalLength,
  );
}

/** Returns the point at each of `sampleFractions`, which ascend from 0 to 1, of the length. */
export function samplePolyline(points: Point[], sampleFractions: number[]): Point[] {
  const fractions = getLengthFractions(points);
  let endIndex = 1;
  return sampleFractions.map((fraction) => {
    if (fraction <= 0) return getItem(points, 0);
    if (fraction >= 1) return getLastItem(points);
    while (getItem(fractions, endIndex) < fraction) endIndex += 1;
    const startFraction = getItem(fractions, endIndex - 1);
    return interpolatePoint(
      getItem(points, endIndex - 1),
      getItem(points, endIndex),
      (fraction - startFraction) / (getItem(fractions, endIndex) - startFraction),
    );
  });
}

/** Returns `segmentCount + 1` points, equally spaced along the polyline and including both ends. */
export function resamplePolyline(points: Point[], segmentCount: number): Point[] {
  return samplePolyline(points, listFractions(segmentCount));
}

/** Moves a polyline's ends to `start` and `end`, and bends the points between them to suit. */
export function stretchPolyline(points: Point[], start: Point, end: Point): Point[] {
  const startOffset = getOffset(getItem(points, 0), start);
  const endOffset = getOffset(getLastItem(points), end);
  const innerPoints = getLengthFractions(points)
    .map((fraction, index) =>
      translatePoint(getItem(points, index), interpolatePoint(startOffset, endOffset, fraction)),
    )
    .slice(1, -1);
  return [start, ...innerPoints, end];
}

/** Returns the first `length` of the polyline. */
export function truncatePolyline(points: Point[], length: number): Point[] {
  const lengths = getCumulativeLengths(points);
  const keptLength = Math.max(length, 0);
  const endIndex = lengths.findIndex((pointLength) => pointLength > keptLength);
  if (endIndex === -1) return points;
  const startLength = getItem(lengths, endIndex - 1);
  const fraction = (keptLength - startLength) / (getItem(lengths, endIndex) - startLength);
  const end = interpolatePoint(getItem(points, endIndex - 1), getItem(points, endIndex), fraction);
  return [...points.slice(0, endIndex), end];
}

/**
 * Cuts the polyline where it last comes within `radius` of its own end. If it is never outside that
 * radius, the result has no length.
 */
export function stopShortOfEnd(points: Point[], radius: number): Point[] {
  const end = getLastItem(points);
  const outerIndex = points.findLastIndex((point) => getDistance(point, end) > radius);
  if (outerIndex === -1) return [getItem(points, 0), getItem(points, 0)];

  const outerPoint = getItem(points, outerIndex);
  const direction = getDirection(outerPoint, getItem(points, outerIndex + 1));
  const projection = getDotProduct(getOffset(outerPoint, end), direction);
  const squaredRejection = getDistance(outerPoint, end) ** 2 - projection ** 2;
  const distance = projection - Math.sqrt(Math.max(radius ** 2 - squaredRejection, 0));
  return [...points.slice(0, outerIndex + 1), translatePoint(outerPoint, direction, distance)];
}

function getNearestSegmentPoint(point: Point, start: Point, end: Point): Point {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return start;
  const projection =
    ((point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY) / squaredLength;
  return interpolatePoint(start, end, clampValue(projection, 0, 1));
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  return getDistance(point, getNearestSegmentPoint(point, start, end));
}

export interface Approach {
  distance: number;
  /** The length of the polyline up to its nearest point. */
  pathLength: number;
}

/** Returns how near, and where, the polyline comes to `point`. */
export function getNearestApproach(points: Point[], point: Point): Approach {
  let approach = { distance: Infinity, pathLength: 0 };
  let length = 0;
  let start = getItem(points, 0);
  for (const end of points) {
    const nearestPoint = getNearestSegmentPoint(point, start, end);
    const distance = getDistance(point, nearestPoint);
    if (distance < approach.distance) {
      approach = { distance, pathLength: length + getDistance(start, nearestPoint) };
    }
    length += getDistance(start, end);
    start = end;
  }
  return approach;
}
