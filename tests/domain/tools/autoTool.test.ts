import { expect, it } from 'vitest';

import { getDistance } from '@/domain/geometry/points';
import type { DrawingType, Point } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';
import {
  BASKET,
  buildSetPlay,
  getDrawingTypes,
  POST,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

const WING_DEFENDER: Point = [21.6, 12.4];

it.each<[string, DrawingType, Point, Point]>([
  ['the holder to a teammate', 'ARROW_DASHED', TOP, POST],
  ['the holder to the defender of a guarded teammate', 'ARROW_DASHED', TOP, WING_DEFENDER],
  ['the holder to the basket', 'ARROW_DOTTED', TOP, [26.1, 7.6]],
  ['the holder to 0.8 m from the basket', 'DRIBBLE', TOP, [25.6, 7.5]],
  ['another attacker to a teammate', 'SCREEN', POST, TOP],
  ['another attacker to the basket', 'ARROW_SOLID', POST, BASKET],
  ['a defender to an attacker', 'ARROW_SOLID', WING_DEFENDER, TOP],
  ['open floor to an attacker', 'ARROW_SOLID', [16, 2], TOP],
])('reads a drag from %s as %s', (_description, expectedType, start, end) => {
  const play = drawStrokes(buildSetPlay({ defenders: [WING_DEFENDER] }), 0, [['AUTO', start, end]]);

  expect(getDrawingTypes(play)).toEqual([expectedType]);
});

it('treats the receiver of an earlier pass as the holder', () => {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['AUTO', TOP, WING],
    ['AUTO', WING, [25, 11]],
  ]);

  expect(getDrawingTypes(play)[1]).toBe('DRIBBLE');
});

it('dribbles into a spot that a teammate has left', () => {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['AUTO', WING, [26, 12]],
    ['AUTO', TOP, WING],
  ]);

  expect(getDrawingTypes(play)[1]).toBe('DRIBBLE');
});

it('starts at a guarded holder when the finger lands on the ball, nearer to the defender', () => {
  const play = drawStrokes(buildSetPlay({ defenders: [[20.1, 7.7]] }), 0, [
    ['AUTO', [19.55, 7.95], WING],
  ]);

  expect(play.scenes[0].drawings).toMatchObject([{ type: 'ARROW_DASHED', points: [TOP, WING] }]);
});

it('stops a screen 1 m clear of the teammate and their defender', () => {
  const defender: Point = [20.2, 7.2];

  const play = drawStrokes(buildSetPlay({ defenders: [defender] }), 0, [['AUTO', POST, TOP]]);

  const end = play.scenes[0].drawings[0].points[1];
  const clearance = Math.min(getDistance(end, TOP), getDistance(end, defender));
  expect(clearance).toBeGreaterThanOrEqual(1);
  expect(clearance).toBeLessThan(1.1);
});
