import { getItem, getLastItem } from '@/domain/arrays';
import type { Point } from '@/domain/schemas/play';

import { clampValue, getDistance, interpolatePoint } from './points';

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

/** Returns `segmentCount + 1` points, equally spaced along the polyline and including both ends. */
export function resamplePolyline(points: Point[], segmentCount: number): Point[] {
  const fractions = getLengthFractions(points);
  const samples = [getItem(points, 0)];
  let endIndex = 1;
  for (let sampleIndex = 1; sampleIndex < segmentCount; sampleIndex += 1) {
    const fraction = sampleIndex / segmentCount;
    while (getItem(fractions, endIndex) < fraction) endIndex += 1;
    const startFraction = getItem(fractions, endIndex - 1);
    const segmentFraction =
      (fraction - startFraction) / (getItem(fractions, endIndex) - startFraction);
    samples.push(
      interpolatePoint(getItem(points, endIndex - 1), getItem(points, endIndex), segmentFraction),
    );
  }
  samples.push(getLastItem(points));
  return samples;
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

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return getDistance(point, start);
  const projection =
    ((point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY) / squaredLength;
  return getDistance(point, interpolatePoint(start, end, clampValue(projection, 0, 1)));
}

export function getDistanceToPolyline(point: Point, points: Point[]): number {
  const segmentDistances = points
    .slice(1)
    .map((end, index) => getDistanceToSegment(point, getItem(points, index), end));
  return Math.min(...segmentDistances);
}
