import fc from 'fast-check';
import { expect, it } from 'vitest';

import { resolvePlay } from '@/domain/actions/resolvePlay';
import { getTokenPosition } from '@/domain/actions/sceneState';
import { createCourtView } from '@/domain/court/courtView';
import { getDistance } from '@/domain/geometry/points';
import { scheduleActions } from '@/domain/motion/scheduleActions';
import { sampleTrack } from '@/domain/motion/track';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleFrame, sampleTimeline } from '@/domain/playback/sampleTimeline';
import { playArbitrary } from '@/tests/support/playArbitraries';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

it('never makes a visible token jump', () => {
  const property = fc.property(playArbitrary, (play) => {
    const timeline = buildTimeline(play);
    const view = createCourtView(play);
    const boundariesMs = timeline.scenes.flatMap(({ startMs, actions }) => [
      startMs,
      ...actions.flatMap((action) => [startMs + action.startMs, startMs + action.endMs]),
    ]);

    const distances = boundariesMs.flatMap((timeMs) => {
      const before = sampleFrame(timeline, timeMs - 0.01, view).positions;
      const after = sampleFrame(timeline, timeMs + 0.01, view).positions;
      return before.map((position, index) => getDistance(position, after[index]));
    });

    expect(Math.max(0, ...distances)).toBeLessThan(0.1);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps the keyframes of every track in time order', () => {
  const property = fc.property(playArbitrary, (play) => {
    const tracks = buildTimeline(play).scenes.flatMap(({ tokenTracks, balls }) => [
      ...tokenTracks,
      ...balls.map((ball) => ball.offsetTrack),
    ]);

    expect(
      tracks.filter(({ timesMs }) => timesMs.some((timeMs, index) => timeMs < timesMs[index - 1])),
    ).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('starts each scene at its stored positions', () => {
  const property = fc.property(playArbitrary, (play) => {
    const timeline = buildTimeline(play);

    const startPositions = timeline.scenes.map(({ startMs }) => sampleTimeline(timeline, startMs));

    expect(startPositions).toEqual(
      timeline.scenes.map(({ sceneIndex }) => play.scenes[sceneIndex].tokens.map(getTokenPosition)),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps each ball with its holder or at rest, unless it is in an action', () => {
  const property = fc.property(playArbitrary, fc.nat(100), (play, percentage) => {
    const distances = buildTimeline(play).scenes.flatMap(({ sceneIndex, tokenTracks }) => {
      const resolved = resolvePlay(play)[sceneIndex];
      const schedule = scheduleActions(resolved);
      const timeMs = (percentage / 100) * Math.max(0, ...schedule.map(({ endMs }) => endMs));
      return resolved.start.possessions.map(({ ballIndex }) => {
        const transfer = schedule.findLast(
          ({ action, startMs }) => action.ballIndex === ballIndex && startMs <= timeMs,
        );
        if (transfer && timeMs < transfer.endMs) return 0;
        const state = transfer?.action.after ?? resolved.start;
        const { holderIndex } = state.possessions.find(
          (possession) => possession.ballIndex === ballIndex,
        );
        const expected =
          holderIndex === null
            ? state.positions[ballIndex]
            : sampleTrack(tokenTracks[holderIndex], timeMs);
        return getDistance(sampleTrack(tokenTracks[ballIndex], timeMs), expected);
      });
    });

    expect(Math.max(0, ...distances)).toBeLessThan(0.001);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
