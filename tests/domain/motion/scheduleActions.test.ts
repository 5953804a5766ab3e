import { describe, expect, it } from 'vitest';

import { setActionTiming } from '@/domain/play/drawingEdits';
import { setSceneDetails } from '@/domain/play/sceneEdits';
import { addToken } from '@/domain/play/tokenEdits';
import type { Action, Play } from '@/domain/schemas/play';
import { drawScenes, drawStrokes, type ScriptedStroke } from '@/domain/tools/drawScenes';
import { getScheduledAction } from '@/tests/support/actionQueries';
import { BASKET, buildSetPlay, POST, TOP, WING } from '@/tests/support/sceneBuilders';

function drawPlay(...strokes: ScriptedStroke[]) {
  return drawStrokes(buildSetPlay(), 0, strokes);
}

function setLastTiming(play: Play, timing: Action['timing']) {
  return setActionTiming(play, 0, play.scenes[0].drawings.at(-1).id, timing);
}

it.each<[string, number, ScriptedStroke]>([
  ['2 cut', 1600, ['AUTO', WING, [25.5, 13]]],
  ['1 pass', 600, ['ARROW_DASHED', TOP, [19, 0.5]]],
  ['1 shot', 1361, ['AUTO', TOP, BASKET]],
  ['3 screen', 200, ['SCREEN', POST, POST]],
])('gives "%s" %i ms for its length', (summary, expectedMs, stroke) => {
  expect(getScheduledAction(drawPlay(stroke), summary).endMs).toBe(expectedMs);
});

it('scales every time by the pace', () => {
  const play = setSceneDetails(drawPlay(['AUTO', WING, [25.5, 13]]), 0, { durationMs: 3000 });

  expect(getScheduledAction(play, '2 cut').endMs).toBe(3200);
});

it('has a receiver hold the ball for 0.3 s', () => {
  const play = drawPlay(['AUTO', TOP, WING], ['AUTO', WING, POST]);

  expect(
    getScheduledAction(play, '2 pass 3').startMs - getScheduledAction(play, '1 pass 2').endMs,
  ).toBe(300);
});

it('starts a run at the release of the pass before it', () => {
  const play = drawPlay(['AUTO', TOP, WING], ['AUTO', WING, TOP], ['AUTO', POST, [22, 3]]);

  expect(getScheduledAction(play, '3 cut').startMs).toBe(
    getScheduledAction(play, '2 pass 1').startMs,
  );
});

it('delays a short cut so that it ends at the catch', () => {
  const play = drawPlay(['AUTO', POST, [23, 4.5]], ['AUTO', TOP, [25, 11]], ['AUTO', TOP, POST]);

  expect(getScheduledAction(play, '3 cut').endMs).toBe(getScheduledAction(play, '1 pass 3').endMs);
});

it('holds a screen from the previous scene until it is used', () => {
  const play = drawScenes(buildSetPlay(), [
    { strokes: [['AUTO', POST, TOP]] },
    {
      strokes: [
        ['AUTO', [20, 7], [25, 7]],
        ['AUTO', TOP, [19, 2]],
      ],
    },
  ]);

  expect(getScheduledAction(play, '3 cut', 1).startMs).toBeGreaterThan(300);
});

describe('With previous', () => {
  it('starts a dribble with its screen', () => {
    const play = setLastTiming(
      drawPlay(['AUTO', POST, TOP], ['AUTO', TOP, [19, 2]]),
      'WITH_PREVIOUS',
    );

    expect(getScheduledAction(play, '1 dribble').startMs).toBe(
      getScheduledAction(play, '3 screen 1').startMs,
    );
  });

  it('still waits for the catch', () => {
    const play = setLastTiming(
      drawPlay(['AUTO', TOP, WING], ['AUTO', WING, [25, 11]]),
      'WITH_PREVIOUS',
    );

    expect(getScheduledAction(play, '2 dribble').startMs).toBe(
      getScheduledAction(play, '1 pass 2').endMs,
    );
  });
});

it('makes After previous wait for every earlier action', () => {
  const play = setLastTiming(
    drawPlay(['AUTO', WING, [26, 9]], ['AUTO', TOP, [19, 6]], ['AUTO', POST, [22, 2]]),
    'AFTER_PREVIOUS',
  );

  expect(getScheduledAction(play, '3 cut').startMs).toBe(getScheduledAction(play, '2 cut').endMs);
});

describe('with two balls', () => {
  const drill = addToken(buildSetPlay(), 0, 'BALL', WING);

  it('lets two players pass to each other at once', () => {
    const play = drawStrokes(drill, 0, [
      ['AUTO', TOP, WING],
      ['AUTO', WING, TOP],
    ]);

    expect(getScheduledAction(play, '2 pass 1').startMs).toBe(0);
  });

  it('brings the rebounder to the ring with the ball', () => {
    const play = drawStrokes(drill, 0, [
      ['AUTO', TOP, [25, 8]],
      ['AUTO', [25, 8], BASKET],
      ['AUTO', POST, BASKET],
    ]);

    expect(
      getScheduledAction(play, '3 cut ball').endMs - getScheduledAction(play, '1 shot').endMs,
    ).toBe(200);
  });

  it('starts the second dribbler at the shot of the first', () => {
    const play = drawStrokes(drill, 0, [
      ['AUTO', TOP, [25, 8]],
      ['AUTO', [25, 8], BASKET],
      ['AUTO', WING, [25, 10]],
    ]);

    expect(getScheduledAction(play, '2 dribble').startMs).toBe(
      getScheduledAction(play, '1 shot').startMs,
    );
  });
});
