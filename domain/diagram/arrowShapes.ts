import type { ArrowType } from '@/domain/actions/drawingTypes';
import { getItem, getLastItem } from '@/domain/arrays';
import { getDirection, getPerpendicular, translatePoint } from '@/domain/geometry/points';
import { getPolylineLength, resamplePolyline, truncatePolyline } from '@/domain/geometry/polylines';
import type { Point } from '@/domain/schemas/play';

import { formatPolygon, formatPolyline } from './pathData';
import type { Diagram, PathShape } from './shapes';

/** Bounds the cost of a dribble that crosses the court many times. */
const MAX_ZIGZAG_SEGMENT_COUNT = 300;
const ICON_WIDTH = 34;
const ICON_HEIGHT = 24;
const ICON_STROKE_WIDTH = 2.2;

function getDashArray(type: ArrowType, strokeWidth: number): number[] | undefined {
  if (type === 'ARROW_DASHED') return [2.2 * strokeWidth, 2.6 * strokeWidth];
  // The round cap of a very short dash is a dot.
  if (type === 'ARROW_DOTTED') return [0.1, 2.1 * strokeWidth];
  return undefined;
}

function buildZigzag(points: Point[], spacing: number): Point[] {
  const segmentCount = Math.round(getPolylineLength(points) / spacing);
  const samples = resamplePolyline(points, Math.min(segmentCount, MAX_ZIGZAG_SEGMENT_COUNT));
  return samples.map((sample, index) => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (!previous || !next) return sample;
    const side = index % 2 === 0 ? 1 : -1;
    return translatePoint(
      sample,
      getPerpendicular(getDirection(previous, next)),
      side * 0.65 * spacing,
    );
  });
}

/** No head, bar or zigzag extends further than this from an arrow's outline. */
export function getHeadLength(strokeWidth: number): number {
  return 4 + 2.25 * strokeWidth;
}

/** Returns the line and the head of an arrow along `points`. Every size follows `strokeWidth`. */
export function buildArrowShapes(
  type: ArrowType,
  points: Point[],
  stroke: string,
  strokeWidth: number,
): PathShape[] {
  const length = getPolylineLength(points);
  const headLength = getHeadLength(strokeWidth);
  const shaft = truncatePolyline(points, length - headLength);
  const tip = getLastItem(points);
  const direction = getDirection(getLastItem(shaft), tip);
  const getCrossLine = (centre: Point, halfLength: number): Point[] =>
    [halfLength, -halfLength].map((distance) =>
      translatePoint(centre, getPerpendicular(direction), distance),
    );

  if (type === 'SCREEN') {
    const pathData = formatPolyline(points) + formatPolyline(getCrossLine(tip, headLength));
    return [{ kind: 'path', pathData, stroke, strokeWidth }];
  }
  if (type === 'HANDOFF') {
    const bars = [0.3, 0.8].map((tipOffset) =>
      getCrossLine(translatePoint(tip, direction, -tipOffset * headLength), 0.85 * headLength),
    );
    // A player who hands off from where they stand does not dribble.
    const approach = length > 3 * headLength ? buildZigzag(shaft, 0.55 * headLength) : shaft;
    const lines = [[...approach, tip], ...bars];
    return [{ kind: 'path', pathData: lines.map(formatPolyline).join(''), stroke, strokeWidth }];
  }
  const line = type === 'DRIBBLE' ? buildZigzag(shaft, 0.55 * headLength) : shaft;
  const headBase = getCrossLine(translatePoint(tip, direction, -headLength), 0.58 * headLength);
  return [
    {
      kind: 'path',
      pathData: formatPolyline(line),
      stroke,
      strokeWidth,
      dashArray: getDashArray(type, strokeWidth),
    },
    {
      kind: 'path',
      pathData: formatPolygon([tip, getItem(headBase, 0), getItem(headBase, 1)]),
      fill: stroke,
    },
  ];
}

/** Returns a short sample of an arrow type, for toolbars and legends. */
export function buildArrowIcon(type: ArrowType, colour: string): Diagram {
  const points: Point[] = [
    [ICON_STROKE_WIDTH / 2, ICON_HEIGHT / 2],
    [ICON_WIDTH - ICON_STROKE_WIDTH / 2, ICON_HEIGHT / 2],
  ];
  return {
    width: ICON_WIDTH,
    height: ICON_HEIGHT,
    shapes: buildArrowShapes(type, points, colour, ICON_STROKE_WIDTH),
  };
}
