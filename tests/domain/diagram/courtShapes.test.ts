import { describe, expect, it } from 'vitest';

import { convertToView, createCourtView, UNITS_PER_METRE } from '@/domain/court/courtView';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { formatArc, formatCircle, formatPolygon, formatPolyline } from '@/domain/diagram/pathData';
import { renderShapes } from '@/domain/diagram/svgMarkup';
import type { Point } from '@/domain/schemas/play';

const THREE_POINT_CORNER_DEPTH = 2.9901;

describe.each([
  ['left end of the full court', 'FIVE', ([x, y]: Point): Point => [x, y]],
  ['right end of the full court', 'FIVE', ([x, y]: Point): Point => [28 - x, 15 - y]],
  ['3x3 court', 'THREE', ([x, y]: Point): Point => [11 - x, 15 - y]],
] as const)('%s', (_name, format, mapFromLeftEnd) => {
  const view = createCourtView({ format, courtSide: 'FULL' });
  const projectPoint = (x: number, y: number) => convertToView(mapFromLeftEnd([x, y]), view);

  it.each([
    ['ring', formatCircle(projectPoint(1.575, 7.5), 0.225 * UNITS_PER_METRE)],
    ['backboard', formatPolyline([projectPoint(1.2, 6.6), projectPoint(1.2, 8.4)])],
    [
      'key',
      formatPolygon([
        projectPoint(0, 5.05),
        projectPoint(5.8, 5.05),
        projectPoint(5.8, 9.95),
        projectPoint(0, 9.95),
      ]),
    ],
    [
      'outer free-throw semicircle',
      formatArc(projectPoint(5.8, 5.7), projectPoint(5.8, 9.3), 1.8 * UNITS_PER_METRE),
    ],
    [
      'inner free-throw semicircle',
      formatArc(projectPoint(5.8, 9.3), projectPoint(5.8, 5.7), 1.8 * UNITS_PER_METRE),
    ],
    [
      'three-point side line',
      formatPolyline([projectPoint(0, 0.9), projectPoint(THREE_POINT_CORNER_DEPTH, 0.9)]),
    ],
    [
      'three-point arc',
      formatArc(
        projectPoint(THREE_POINT_CORNER_DEPTH, 0.9),
        projectPoint(THREE_POINT_CORNER_DEPTH, 14.1),
        6.75 * UNITS_PER_METRE,
      ),
    ],
    [
      'no-charge semicircle',
      formatArc(projectPoint(1.575, 6.225), projectPoint(1.575, 8.775), 1.275 * UNITS_PER_METRE),
    ],
    ['no-charge extension', formatPolyline([projectPoint(1.2, 6.225), projectPoint(1.575, 6.225)])],
    [
      'neutral-zone rebound mark',
      formatPolygon([
        projectPoint(2.65, 5.05),
        projectPoint(3.05, 5.05),
        projectPoint(3.05, 4.95),
        projectPoint(2.65, 4.95),
      ]),
    ],
  ])('has the %s at its rulebook position', (_marking, expectedPathData) => {
    expect(renderShapes(buildCourtShapes(view))).toContain(expectedPathData);
  });
});

// prettier-ignore
it.each<['FIVE' | 'THREE', string, Point[]]>([
  ['FIVE', 'boundary', [[0, 0], [28, 0], [28, 15], [0, 15]]],
  ['FIVE', 'centre line', [[14, -0.15], [14, 15.15]]],
  ['FIVE', 'left throw-in mark', [[8.325, -0.15], [8.325, 0]]],
  ['FIVE', 'right throw-in mark', [[19.675, -0.15], [19.675, 0]]],
  ['THREE', 'boundary', [[0, 0], [11, 0], [11, 15], [0, 15]]],
])('draws the %s %s at its rulebook position', (format, _marking, points) => {
  const view = createCourtView({ format, courtSide: 'FULL' });
  const expectedPathData = formatPolyline(points.map((point) => convertToView(point, view)));

  expect(renderShapes(buildCourtShapes(view))).toContain(expectedPathData);
});

it.each([
  [5.7, 9.3],
  [9.3, 5.7],
])('draws the half of the centre circle from y = %d to y = %d', (startY, endY) => {
  const view = createCourtView({ format: 'FIVE', courtSide: 'FULL' });
  const [start, end] = [startY, endY].map((y) => convertToView([14, y], view));
  const expectedPathData = formatArc(start, end, 1.8 * UNITS_PER_METRE);

  expect(renderShapes(buildCourtShapes(view))).toContain(expectedPathData);
});
