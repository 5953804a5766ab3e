import { describe, expect, it } from 'vitest';

import { getNearestApproach } from '@/domain/geometry/polylines';
import type { Point } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { describeMotion, listActionSummaries } from '@/tests/support/actionQueries';
import { buildSetPlay, POST, TOP, WING } from '@/tests/support/sceneBuilders';

const CUT_END: Point = [26, 13];
const playWithCut = drawStrokes(buildSetPlay(), 0, [['AUTO', WING, CUT_END]]);

it.each<[string, Point, Point]>([
  ['head', [25.4, 13], [25.4, 10]],
  ['end marker', CUT_END, [26, 10]],
])('moves only the end of an unselected cut by its %s', (_description, from, to) => {
  const play = drawStrokes(playWithCut, 0, [['MOVE', from, to]]);

  expect(describeMotion(play)[0].actions[0].path).toEqual([WING, [26, 10]]);
});

describe('dragging the middle of a cut', () => {
  const [{ path }] = describeMotion(
    drawStrokes(playWithCut, 0, [['MOVE', [23.5, 13], [23.5, 11]]]),
  )[0].actions;

  it('bends it through the drop point', () => {
    expect(getNearestApproach(path, [23.5, 11]).distance).toBeLessThan(0.1);
  });

  it('keeps both ends', () => {
    expect([path[0], path.at(-1)]).toEqual([WING, CUT_END]);
  });
});

it('gives a pass to the teammate on whom its head is dropped', () => {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['AUTO', TOP, WING],
    ['MOVE', [20.72, 12.25], POST],
  ]);

  expect(listActionSummaries(play)).toEqual(['1 pass 3']);
});

it('keeps the target of a screen that is moved to open floor', () => {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['AUTO', POST, WING],
    ['MOVE', [21.47, 12], [23, 12]],
  ]);

  expect(listActionSummaries(play)).toEqual(['3 screen 2']);
});

it('keeps a dragged shape on the half that is in view', () => {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['RECT', [15, 1], [17, 3]],
    ['MOVE', [17, 2], [5, 2]],
  ]);

  expect(play.scenes[0].drawings[0].points[0]).toEqual([13.5, 1]);
});

it('erases an arrow where it is shown, after its player has moved', () => {
  const play = drawStrokes(playWithCut, 0, [
    ['MOVE', WING, [20, 10]],
    ['ERASER', [22, 10.5], [22, 11.5]],
  ]);

  expect(play.scenes[0].drawings).toEqual([]);
});
