import { getItem } from '@/domain/arrays';
import type { Point } from '@/domain/schemas/play';

import { getDirection, getDistance, getDotProduct, translatePoint } from './points';

const SAMPLE_SPACING_METRES = 0.3;
const MAX_SAMPLES_PER_SEGMENT = 12;
/** Bounds the cost of a drawing with hundreds of long segments. */
const MAX_SAMPLE_COUNT = 240;
/** A turn sharper than 75° stays a corner, so that a V-cut is not rounded off. */
const CORNER_COSINE = Math.cos((75 * Math.PI) / 180);

/** Returns the unit tangent at `points[index]`, or null at an end or a corner. */
function getTangent(points: Point[], index: number): Point | null {
  const previous = points[index - 1];
  const next = points[index + 1];
  if (!previous || !next) return null;
  const point = getItem(points, index);
  const turnCosine = getDotProduct(getDirection(previous, point), getDirection(point, next));
  return turnCosine < CORNER_COSINE ? null : getDirection(previous, next);
}

/** Mirrors `tangent` in `chord`, which makes the segment between them a symmetric arc. */
function mirrorTangent(tangent: Point, chord: Point): Point {
  return translatePoint([-tangent[0], -tangent[1]], chord, 2 * getDotProduct(tangent, chord));
}

function getBezierPoint(
  start: Point,
  startControl: Point,
  endControl: Point,
  end: Point,
  t: number,
): Point {
  const u = 1 - t;
  const startWeight = u * u * u;
  const startControlWeight = 3 * u * u * t;
  const endControlWeight = 3 * u * t * t;
  const endWeight = t * t * t;
  return [
    startWeight * start[0] +
      startControlWeight * startControl[0] +
      endControlWeight * endControl[0] +
      endWeight * end[0],
    startWeight * start[1] +
      startControlWeight * startControl[1] +
      endControlWeight * endControl[1] +
      endWeight * end[1],
  ];
}

/** Returns a dense polyline along a smooth curve through `points`, which are in metres. */
export function smoothPolyline(points: Point[]): Point[] {
  if (points.length < 3 || points.length > MAX_SAMPLE_COUNT) return points;
  const tangents = points.map((_, index) => getTangent(points, index));
  const maxSamplesPerSegment = Math.min(
    MAX_SAMPLES_PER_SEGMENT,
    Math.floor(MAX_SAMPLE_COUNT / points.length),
  );
  const samples = [getItem(points, 0)];
  for (let index = 1; index < points.length; index += 1) {
    const start = getItem(points, index - 1);
    const end = getItem(points, index);
    const chord = getDirection(start, end);
    const length = getDistance(start, end);
    const startTangent = tangents[index - 1] ?? mirrorTangent(tangents[index] ?? chord, chord);
    const endTangent = tangents[index] ?? mirrorTangent(startTangent, chord);
    const startControl = translatePoint(start, startTangent, length / 3);
    const endControl = translatePoint(end, endTangent, -length / 3);
    const sampleCount = Math.min(Math.ceil(length / SAMPLE_SPACING_METRES), maxSamplesPerSegment);
    for (let sampleIndex = 1; sampleIndex < sampleCount; sampleIndex += 1) {
      samples.push(getBezierPoint(start, startControl, endControl, end, sampleIndex / sampleCount));
    }
    samples.push(end);
  }
  return samples;
}
