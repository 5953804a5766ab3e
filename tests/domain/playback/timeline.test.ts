import { describe, expect, it } from 'vitest';

import { createCourtView } from '@/domain/court/courtView';
import { getDistance } from '@/domain/geometry/points';
import { addScene, duplicateScene } from '@/domain/play/sceneEdits';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleFrame, sampleTimeline } from '@/domain/playback/sampleTimeline';
import { drawStrokes } from '@/domain/tools/drawScenes';
import {
  BALL_INDEX,
  BASKET,
  buildSetPlay,
  FORWARD_INDEX,
  POST,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

const view = createCourtView({ format: 'FIVE', courtSide: 'RIGHT' });

it('joins two runs of one player without slowing', () => {
  const play = drawStrokes(buildSetPlay(), 0, [
    ['AUTO', WING, [21, 8.5]],
    ['AUTO', [21, 8.5], [21, 4]],
  ]);
  const timeline = buildTimeline(play);
  const joinMs = timeline.scenes[0].actions[0].endMs;

  const [before, after] = [-50, 50].map(
    (offsetMs) => sampleTimeline(timeline, joinMs + offsetMs)[FORWARD_INDEX],
  );

  const metresPerSecond = getDistance(before, after) * 10;
  expect(metresPerSecond).toBeGreaterThan(3);
});

it('skips a blocked action', () => {
  expect(
    buildTimeline(drawStrokes(buildSetPlay(), 0, [['ARROW_DASHED', WING, POST]])).durationMs,
  ).toBe(0);
});

it('draws the ball larger in the middle of a shot', () => {
  const timeline = buildTimeline(drawStrokes(buildSetPlay(), 0, [['AUTO', TOP, BASKET]]));

  expect(sampleFrame(timeline, timeline.durationMs / 2, view).scales[BALL_INDEX]).toBeGreaterThan(
    1.5,
  );
});

it('moves a token straight to its overridden start, in the time of the pace', () => {
  const play = drawStrokes(addScene(buildSetPlay(), 0), 1, [['MOVE', WING, [25, 13]]]);

  expect(sampleTimeline(buildTimeline(play), 750)[FORWARD_INDEX]).toEqual([23, 13]);
});

describe('before a duplicated scene', () => {
  const timeline = buildTimeline(
    duplicateScene(drawStrokes(buildSetPlay(), 0, [['AUTO', WING, [25, 13]]]), 0),
  );
  const { cutMs } = timeline.scenes[0];

  it('does not run the scene backwards', () => {
    const positions = [-1, 1].map(
      (offsetMs) => sampleTimeline(timeline, cutMs + offsetMs)[FORWARD_INDEX],
    );

    expect(positions).toEqual([[25, 13], WING]);
  });

  it('hides the tokens while they return', () => {
    expect(sampleFrame(timeline, cutMs, view).opacity).toBe(0);
  });
});
