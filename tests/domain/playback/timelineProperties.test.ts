import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createSamplePlays } from '@/dev/sampleData/samplePlays';
import { createCourtView } from '@/domain/court/courtView';
import { getDistance } from '@/domain/geometry/points';
import { ATTACH_RADIUS, getTokenPosition } from '@/domain/play/sceneState';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleTimeline, sampleViewPositions } from '@/domain/playback/sampleTimeline';
import { scheduleMovements } from '@/domain/playback/scheduleMovements';
import { playArbitrary } from '@/tests/support/playArbitraries';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
/** Divides every step and half-step, so that each boundary is sampled. */
const SAMPLE_INTERVAL_MS = 125;

it('never makes a token jump', () => {
  const property = fc.property(playArbitrary, (play) => {
    const timeline = buildTimeline(play.scenes);
    const view = createCourtView(play);

    const distances = [0];
    for (
      let timeMs = SAMPLE_INTERVAL_MS;
      timeMs <= timeline.durationMs;
      timeMs += SAMPLE_INTERVAL_MS
    ) {
      const before = sampleViewPositions(timeline, timeMs - 0.01, view);
      const after = sampleViewPositions(timeline, timeMs + 0.01, view);
      distances.push(...before.map((position, index) => getDistance(position, after[index])));
    }

    expect(Math.max(...distances)).toBeLessThan(0.1);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('starts each scene at its stored positions', () => {
  const property = fc.property(playArbitrary, (play) => {
    const timeline = buildTimeline(play.scenes);

    const startPositions = timeline.scenes.map(({ startMs }) => sampleTimeline(timeline, startMs));

    expect(startPositions).toEqual(play.scenes.map((scene) => scene.tokens.map(getTokenPosition)));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps a carried ball with its holder', () => {
  const property = fc.property(
    playArbitrary,
    fc.integer({ min: 0, max: 99 }),
    (play, percentage) => {
      const timeline = buildTimeline(play.scenes);

      const distances = play.scenes.flatMap((scene, sceneIndex) =>
        scheduleMovements(scene)
          .filter(({ movingIndices }) => movingIndices.length === 2)
          .map(({ movingIndices: [holderIndex, ballIndex], stepIndex }) => {
            const timeMs =
              timeline.scenes[sceneIndex].startMs +
              (stepIndex + percentage / 100) * scene.durationMs;
            const positions = sampleTimeline(timeline, timeMs);
            return getDistance(positions[holderIndex], positions[ballIndex]);
          }),
      );

      expect(Math.max(0, ...distances)).toBeLessThanOrEqual(ATTACH_RADIUS);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it.each(createSamplePlays())('animates every arrow of the sample play $name', ({ scenes }) => {
  const movementCounts = scenes.map((scene) => scheduleMovements(scene).length);

  expect(movementCounts).toEqual(scenes.map((scene) => scene.drawings.length));
});
