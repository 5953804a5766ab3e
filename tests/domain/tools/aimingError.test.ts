import fc from 'fast-check';
import { expect, it } from 'vitest';

import { translatePoint } from '@/domain/geometry/points';
import { resamplePolyline, stretchPolyline } from '@/domain/geometry/polylines';
import type { Point } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { listActionSummaries } from '@/tests/support/actionQueries';
import { BASKETBALL_SETS, buildSetFormation, type SetName } from '@/tests/support/basketballSets';

/** Up to 0.35 m in any direction. */
const errorArbitrary = fc
  .tuple(fc.integer({ min: -25, max: 25 }), fc.integer({ min: -25, max: 25 }))
  .map(([xCm, yCm]): Point => [xCm / 100, yCm / 100]);

function addAimingError(points: Point[], startError: Point, endError: Point) {
  return stretchPolyline(
    resamplePolyline(points, 59),
    translatePoint(points[0], startError),
    translatePoint(points.at(-1), endError),
  );
}

it.each(Object.keys(BASKETBALL_SETS) as SetName[])(
  'reads each stroke of %s the same with aiming error',
  (name) => {
    const { strokes } = BASKETBALL_SETS[name];
    const property = fc.property(
      fc.nat(strokes.length - 1),
      errorArbitrary,
      errorArbitrary,
      (strokeIndex, startError, endError) => {
        const play = drawStrokes(buildSetFormation(name), 0, strokes.slice(0, strokeIndex));
        const [toolId, ...points] = strokes[strokeIndex];

        const inexactPlay = drawStrokes(play, 0, [
          [toolId, ...addAimingError(points, startError, endError)],
        ]);

        expect(listActionSummaries(inexactPlay)).toEqual(
          listActionSummaries(drawStrokes(play, 0, [strokes[strokeIndex]])),
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 50 });
  },
);
