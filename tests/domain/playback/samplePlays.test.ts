import { expect, it } from 'vitest';

import { createSamplePlays } from '@/dev/sampleData/samplePlays';
import { scheduleMovements } from '@/domain/playback/scheduleMovements';

const samplePlays = createSamplePlays();

it('has at least six sample plays', () => {
  expect(samplePlays.length).toBeGreaterThanOrEqual(6);
});

it.each(['FIVE', 'THREE'])('has a sample play in the format %s', (format) => {
  expect(samplePlays.map((play) => play.format)).toContain(format);
});

it.each(samplePlays)('animates every arrow of the sample play $name', ({ scenes }) => {
  const movementCounts = scenes.map((scene) => scheduleMovements(scene).length);

  expect(movementCounts).toEqual(scenes.map((scene) => scene.drawings.length));
});
