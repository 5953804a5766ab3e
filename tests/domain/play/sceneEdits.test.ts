import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { removeDrawings } from '@/domain/play/drawingEdits';
import { addScene, duplicateScene, removeScene } from '@/domain/play/sceneEdits';
import { playSchema } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { playArbitrary } from '@/tests/support/playArbitraries';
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
  const { tokens, drawings } = playWithCut.scenes[0];

  expect(duplicateScene(playWithCut, 0).scenes[1]).toMatchObject({ tokens, drawings });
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

    expect(play.scenes[1].drawings[0].points[0]).toEqual([26, 12]);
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

describe('after any sequence of edits', () => {
  it('the play survives its schema and JSON unchanged', () => {
    const property = fc.property(playArbitrary, (play) => {
      expect(playSchema.parse(JSON.parse(JSON.stringify(play)))).toEqual(play);
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('every scene has the same tokens in the same order', () => {
    const property = fc.property(playArbitrary, (play) => {
      const tokenIdLists = play.scenes.map((scene) => scene.tokens.map(({ id }) => id).join());

      expect(new Set(tokenIdLists).size).toBe(1);
    });

    fc.assert(property, { seed: 1 });
  });

  it('the order of each scene is its index', () => {
    const property = fc.property(playArbitrary, (play) => {
      expect(play.scenes.map(({ order }) => order)).toEqual([...play.scenes.keys()]);
    });

    fc.assert(property, { seed: 1 });
  });
});
