import { describe, expect, it } from 'vitest';

import { removeDrawings } from '@/domain/play/drawingEdits';
import { addScene, duplicateScene, moveScene, removeScene } from '@/domain/play/sceneEdits';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { describeMotion } from '@/tests/support/actionQueries';
import {
  BALL_INDEX,
  buildSetPlay,
  FORWARD_INDEX,
  getPosition,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

const playWithCut = drawStrokes(buildSetPlay(), 0, [['ARROW_SOLID', WING, [26, 12]]]);

it('starts an added scene where the movements end', () => {
  expect(getPosition(addScene(playWithCut, 0), 1, FORWARD_INDEX)).toEqual([26, 12]);
});

it('adds a scene with no drawings', () => {
  expect(addScene(playWithCut, 0).scenes[1].drawings).toEqual([]);
});

it('duplicates a scene as it is', () => {
  const [original, copy] = describeMotion(duplicateScene(playWithCut, 0));

  expect(copy).toEqual(original);
});

it('leaves the second scene as it looks when the first is removed', () => {
  expect(getPosition(removeScene(addScene(playWithCut, 0), 0), 0, FORWARD_INDEX)).toEqual([26, 12]);
});

it('keeps the opening positions when another scene becomes the first', () => {
  expect(getPosition(moveScene(addScene(playWithCut, 0), 1, 0), 0, FORWARD_INDEX)).toEqual(WING);
});

it('restores a dragged position when a scene is moved to the front and back', () => {
  const play = drawStrokes(addScene(playWithCut, 0), 1, [['MOVE', TOP, [18, 3]]]);

  expect(moveScene(moveScene(play, 1, 0), 0, 1)).toEqual(play);
});

it('never removes the only scene', () => {
  expect(removeScene(playWithCut, 0)).toBe(playWithCut);
});

describe('an edit to an earlier scene', () => {
  const threeScenes = addScene(addScene(buildSetPlay(), 0), 1);

  it('propagates through every following scene', () => {
    const play = drawStrokes(threeScenes, 0, [['ARROW_SOLID', WING, [26, 12]]]);

    expect(getPosition(play, 2, FORWARD_INDEX)).toEqual([26, 12]);
  });

  it('leaves a position that the coach set by dragging', () => {
    const dragged = drawStrokes(threeScenes, 1, [['MOVE', WING, [18, 12]]]);

    const play = drawStrokes(dragged, 0, [['ARROW_SOLID', WING, [26, 12]]]);

    expect(getPosition(play, 1, FORWARD_INDEX)).toEqual([18, 12]);
  });

  it('moves the start of a later arrow with its player', () => {
    const withLaterCut = drawStrokes(threeScenes, 1, [['ARROW_SOLID', WING, [17, 11]]]);

    const play = drawStrokes(withLaterCut, 0, [['ARROW_SOLID', WING, [26, 12]]]);

    expect(describeMotion(play)[1].actions[0].path[0]).toEqual([26, 12]);
  });

  it('gives the ball to a receiver who was dragged in the next scene', () => {
    const dragged = drawStrokes(threeScenes, 1, [['MOVE', WING, [18, 12]]]);

    const play = drawStrokes(dragged, 0, [['ARROW_DASHED', TOP, WING]]);

    expect(getPosition(play, 1, BALL_INDEX)).toEqual([18, 12]);
  });

  it('returns a player to their start when their movement is erased', () => {
    const play = removeDrawings(addScene(playWithCut, 0), 0, () => true);

    expect(getPosition(play, 1, FORWARD_INDEX)).toEqual(WING);
  });
});

it('keeps the identity of the scenes that an edit does not reach', () => {
  const play = addScene(addScene(playWithCut, 0), 1);

  const edited = drawStrokes(play, 0, [['MOVE', WING, [20, 12]]]);

  expect(edited.scenes[2]).toBe(play.scenes[2]);
});
