import { describe, expect, it } from 'vitest';

import { formatUpdateDay, getTags, getThumbnailSceneIndex } from '@/domain/playbook/playList';
import { buildDrawing, buildPlay, buildScene } from '@/tests/support/builders';

describe('formatUpdateDay', () => {
  const now = new Date(2027, 0, 7, 0, 30);

  it.each([
    ['Today', new Date(2027, 0, 7, 0, 1)],
    ['Yesterday', new Date(2027, 0, 6, 23, 59)],
    ['3 Jan', new Date(2027, 0, 3)],
    ['19 Dec 2026', new Date(2026, 11, 19)],
  ])('gives "%s" for its local day', (expectedText, date) => {
    expect(formatUpdateDay(date.toISOString(), now)).toBe(expectedText);
  });
});

describe('getThumbnailSceneIndex', () => {
  it('picks the first scene with the most drawings', () => {
    const drawnScene = buildScene({ drawings: [buildDrawing()] });

    expect(
      getThumbnailSceneIndex(buildPlay({ scenes: [buildScene(), drawnScene, drawnScene] })),
    ).toBe(1);
  });
});

describe('getTags', () => {
  it('lists each tag once, alphabetically', () => {
    const plays = [buildPlay({ tags: ['Zone', 'man'] }), buildPlay({ tags: ['Inbound', 'Zone'] })];

    expect(getTags(plays)).toEqual(['Inbound', 'man', 'Zone']);
  });
});
