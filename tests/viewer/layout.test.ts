import { describe, expect, it } from 'vitest';

import { MAX_NOTE_LENGTH, MAX_PLAY_NAME_LENGTH, MAX_SCENE_COUNT } from '@/domain/limits';
import { buildSnapshot } from '@/tests/support/apiBuilders';
import { buildDrawing, buildScene, buildToken } from '@/tests/support/builders';
import {
  buildThreeSceneSnapshot,
  getButton,
  getCourt,
  readBounds,
  setUpViewer,
} from '@/tests/support/viewerPage';

const { openPlay } = setUpViewer();

describe.each([
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 1440, height: 900 },
])('at $width × $height', (viewport) => {
  it.each(['RIGHT', 'FULL'] as const)(
    'shows the %s view and Play without scrolling',
    async (courtSide) => {
      const page = await openPlay(buildThreeSceneSnapshot({ courtSide }), viewport);

      const bounds = await Promise.all([getCourt(page), getButton(page, 'Play')].map(readBounds));

      expect(Math.max(...bounds.map(({ right }) => right))).toBeLessThanOrEqual(viewport.width);
      expect(Math.max(...bounds.map(({ bottom }) => bottom))).toBeLessThanOrEqual(viewport.height);
    },
  );

  it('fits the longest name, note and scene list in the width', async () => {
    const name = 'W'.repeat(MAX_PLAY_NAME_LENGTH);
    const note = 'W'.repeat(MAX_NOTE_LENGTH);
    const scenes = Array.from({ length: MAX_SCENE_COUNT }, () => buildScene({ note }));

    const page = await openPlay(buildSnapshot({ name, scenes }), viewport);

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
  });
});

describe('the court', () => {
  it('turns horizontal when the phone is rotated', async () => {
    const page = await openPlay(buildSnapshot({ courtSide: 'FULL' }));

    await page.setViewportSize({ width: 844, height: 390 });

    await expect
      .poll(() => readBounds(getCourt(page)).then(({ width, height }) => width / height))
      .toBeGreaterThan(1);
  });

  it('hides a player on the half that is out of view', async () => {
    const tokens = [buildToken({ number: 7, x: 13 }), buildToken({ number: 8, x: 20 })];

    const page = await openPlay(buildSnapshot({ courtSide: 'RIGHT', tokens }));

    const numbers = getCourt(page).getByText(/^\d$/).filter({ visible: true });
    expect(await numbers.allTextContents()).toEqual(['8']);
  });

  it('has a legend when the play has an arrow', async () => {
    const page = await openPlay(buildSnapshot({ drawings: [buildDrawing()] }));

    const entries = page.getByRole('list', { name: 'Legend' }).getByRole('listitem');

    expect(await entries.allTextContents()).toEqual(['Cut', 'Pass', 'Dribble', 'Screen', 'Shot']);
  });
});
