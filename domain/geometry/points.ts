import { findMinimumIndex } from '@/domain/arrays';
import type { Point } from '@/domain/schemas/play';

export interface Bounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampPoint(point: Point, bounds: Bounds): Point {
  'worklet';
  return [
    clampValue(point[0], bounds.minX, bounds.maxX),
    clampValue(point[1], bounds.minY, bounds.maxY),
  ];
}

export function isInsideBounds(point: Point, bounds: Bounds): boolean {
  'worklet';
  return (
    point[0] >= bounds.minX &&
    point[0] <= bounds.maxX &&
    point[1] >= bounds.minY &&
    point[1] <= bounds.maxY
  );
}

export function expandBounds(bounds: Bounds, distance: number): Bounds {
  return {
    minX: bounds.minX - distance,
    maxX: bounds.maxX + distance,
    minY: bounds.minY - distance,
    maxY: bounds.maxY + distance,
  };
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the vector from `from` to `to`. */
export function getOffset(from: Point, to: Point): Point {
  'worklet';
  return [to[0] - from[0], to[1] - from[1]];
}

/** Returns the unit vector from `from` to `to`, or the zero vector if they are equal. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to);
  return distance === 0 ? [0, 0] : [(to[0] - from[0]) / distance, (to[1] - from[1]) / distance];
}

export function getDotProduct(first: Point, second: Point): number {
  return first[0] * second[0] + first[1] * second[1];
}

export function getPerpendicular(vector: Point): Point {
  return [-vector[1], vector[0]];
}

export function translatePoint(point: Point, vector: Point, scale = 1): Point {
  'worklet';
  return [point[0] + vector[0] * scale, point[1] + vector[1] * scale];
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Rounds metres to the stored precision. Adding 0 turns -0, which JSON cannot hold, into 0. */
export function roundToCentimetre(point: Point): Point {
  return [Math.round(point[0] * 100) / 100 + 0, Math.round(point[1] * 100) / 100 + 0];
}

/** Returns the index of the point nearest to `target` within `radius`, or null. */
export function findNearestIndex(
  points: readonly Point[],
  target: Point,
  radius: number,
): number | null {
  return findMinimumIndex(points, (point) => {
    const distance = getDistance(point, target);
    return distance <= radius ? distance : Infinity;
  });
}
