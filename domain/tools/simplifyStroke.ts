import simplify from 'simplify-js';

import type { Point } from '@/domain/schemas/play';

/** Removes the points that lie within `tolerance` metres of the simplified line. */
export function simplifyStroke(points: Point[], tolerance: number): Point[] {
  return simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
  ).map(({ x, y }) => [x, y]);
}
