import { describe, expect, it } from 'vitest';

import { interpolatePoint, roundToCentimetre } from '@/domain/geometry/points';
import { addScene, duplicateScene, moveScene } from '@/domain/play/sceneEdits';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleTimeline } from '@/domain/playback/sampleTimeline';
import { scheduleMovements } from '@/domain/playback/scheduleMovements';
import type { Play, Point } from '@/domain/schemas/play';
import { drawStrokes, type ScriptedStroke } from '@/domain/tools/drawScenes';
import { buildDrawing } from '@/tests/support/builders';
import {
  BALL_INDEX,
  BASKET,
  buildSetPlay,
  CENTRE_INDEX,
  DEFENDER_INDEX,
  FORWARD_INDEX,
  GUARD_INDEX,
  POST,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

const STEP_MS = 1500;
const LANE: Point = [24, 9];
const CORNER: Point = [27, 14];

function drawPlay(...strokes: ScriptedStroke[]) {
  return drawStrokes(buildSetPlay(), 0, strokes);
}

function getPositionsAfter(play: Play, stepCount: number) {
  return sampleTimeline(buildTimeline(play.scenes), stepCount * STEP_MS).map(roundToCentimetre);
}

function getStepIndices(play: Play) {
  return scheduleMovements(play.scenes[0]).map((movement) => movement.stepIndex);
}

describe('a give-and-go', () => {
  const play = drawPlay(['AUTO', TOP, WING], ['AUTO', TOP, LANE], ['AUTO', WING, LANE]);

  it('passes before the passer cuts', () => {
    expect(getPositionsAfter(play, 1)).toEqual([TOP, WING, POST, WING]);
  });

  it('meets the cutter with the return pass', () => {
    expect(getPositionsAfter(play, 2)).toEqual([LANE, WING, POST, LANE]);
  });
});

describe('a pin-down', () => {
  const play = drawPlay(['AUTO', WING, POST], ['AUTO', POST, [20, 2]], ['AUTO', TOP, [20, 2]]);

  it('holds the cutter until the screen is set', () => {
    expect(getPositionsAfter(play, 1)[CENTRE_INDEX]).toEqual(POST);
  });

  it('runs the pass with the cut', () => {
    expect(getStepIndices(play)).toEqual([0, 1, 1]);
  });
});

describe('a pass to a cutter', () => {
  const cut: ScriptedStroke = ['ARROW_SOLID', WING, LANE];
  const pass: ScriptedStroke = ['ARROW_DASHED', TOP, LANE];

  it.each([
    ['cut', [cut, pass]],
    ['pass', [pass, cut]],
  ])('arrives with the cutter when the %s is drawn first', (_name, strokes) => {
    expect(getPositionsAfter(drawPlay(...strokes), 1)).toEqual([TOP, LANE, POST, LANE]);
  });

  it('waits for the second leg of a cut that is drawn after it', () => {
    const play = drawPlay(['ARROW_SOLID', WING, CORNER], pass, ['ARROW_SOLID', CORNER, LANE]);

    expect(getStepIndices(play)).toEqual([0, 1, 1]);
  });

  it('waits until the passer has finished dribbling', () => {
    const play = drawPlay(cut, ['DRIBBLE', TOP, [19, 11]], ['ARROW_DASHED', [19, 11], LANE]);

    expect(getStepIndices(play)).toEqual([0, 0, 1]);
  });
});

it('leaves the ball with the first of two passing options', () => {
  const play = drawPlay(['ARROW_DASHED', TOP, WING], ['ARROW_DASHED', TOP, POST]);

  expect(getPositionsAfter(play, 5)[BALL_INDEX]).toEqual(WING);
});

describe('a shot and a rebound', () => {
  const play = drawPlay(['AUTO', TOP, BASKET], ['AUTO', POST, BASKET], ['AUTO', BASKET, WING]);

  it('sends the ball to the basket before the rebounder moves', () => {
    expect(getPositionsAfter(play, 1)).toEqual([TOP, WING, POST, BASKET]);
  });

  it('lets the rebounder pass out', () => {
    expect(getPositionsAfter(play, 3)).toEqual([TOP, WING, BASKET, WING]);
  });
});

describe('a guarded ball holder who dribbles', () => {
  const defender: Point = [19.8, 7.3];
  const play = drawStrokes(buildSetPlay({ defenders: [defender] }), 0, [['AUTO', TOP, LANE]]);

  it('carries the ball', () => {
    expect(getPositionsAfter(play, 0.5)[BALL_INDEX]).toEqual(interpolatePoint(TOP, LANE, 0.5));
  });

  it('leaves the defender standing', () => {
    expect(getPositionsAfter(play, 1)[DEFENDER_INDEX]).toEqual(defender);
  });
});

describe('a duplicated scene', () => {
  const play = duplicateScene(drawPlay(['AUTO', WING, CORNER]), 0);

  it('starts after a half-length step back to the stored positions', () => {
    expect(buildTimeline(play.scenes).scenes[1].startMs).toBe(1.5 * STEP_MS);
  });

  it('plays the movement again', () => {
    expect(getPositionsAfter(play, 2)).toEqual(getPositionsAfter(play, 0.5));
  });
});

it('moves a token straight to its position in a scene that was reordered after it', () => {
  const play = moveScene(addScene(drawPlay(['AUTO', WING, CORNER]), 0), 1, 0);

  expect(getPositionsAfter(play, 0.5)[FORWARD_INDEX]).toEqual(interpolatePoint(CORNER, WING, 0.5));
});

it('runs unrelated movements together', () => {
  expect(getStepIndices(drawPlay(['AUTO', WING, CORNER], ['AUTO', POST, LANE]))).toEqual([0, 0]);
});

it('moves the player who stands on a spot that a teammate is filling', () => {
  const play = drawPlay(['ARROW_SOLID', POST, WING], ['ARROW_SOLID', WING, CORNER]);

  expect(getPositionsAfter(play, 1)).toEqual([TOP, CORNER, WING, TOP]);
});

it('follows the curve of a movement', () => {
  const play = drawPlay(['DRIBBLE', TOP, [21, 8.5], [23, 7.5]]);

  expect(getPositionsAfter(play, 0.5)[GUARD_INDEX]).toEqual([21, 8.5]);
});

it('eases into a movement', () => {
  const play = drawPlay(['DRIBBLE', TOP, [23, 7.5]]);

  expect(getPositionsAfter(play, 0.25)[GUARD_INDEX][0]).toBeLessThan(20);
});

it('ends on reaching a last scene that has no movements', () => {
  expect(buildTimeline(addScene(buildSetPlay(), 0).scenes).durationMs).toBe(STEP_MS);
});

it("gives each step the scene's durationMs", () => {
  const [twoStepScene] = drawPlay(['AUTO', TOP, WING], ['AUTO', TOP, LANE]).scenes;

  expect(buildTimeline([{ ...twoStepScene, durationMs: 400 }]).durationMs).toBe(800);
});

it.each([
  [1, 0.29],
  [0, 0.31],
])('finds %i movements for an arrow that starts %d m from a player', (movementCount, distance) => {
  const arrow = buildDrawing({ points: [[WING[0] + distance, WING[1]], CORNER] });

  expect(getStepIndices(buildSetPlay({ drawings: [arrow] }))).toHaveLength(movementCount);
});

describe('a cut that ends beside a defender', () => {
  it('leaves the pass and the next dribble with the cutter', () => {
    const play = drawStrokes(buildSetPlay({ defenders: [[24.2, 9.1]] }), 0, [
      ['AUTO', WING, LANE],
      ['AUTO', TOP, LANE],
      ['AUTO', LANE, CORNER],
    ]);

    const positions = getPositionsAfter(play, 2);

    expect([positions[FORWARD_INDEX], positions[BALL_INDEX]]).toEqual([CORNER, CORNER]);
  });
});
