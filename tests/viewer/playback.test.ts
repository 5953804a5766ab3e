import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';

import { buildSnapshot } from '@/tests/support/apiBuilders';
import { buildToken } from '@/tests/support/builders';
import {
  buildPassAndCutSnapshot,
  getButton,
  getCourt,
  readBounds,
  readTokenCentre,
  setUpViewer,
} from '@/tests/support/viewerPage';

const { openPlay } = setUpViewer();

function readSceneCounter(page: Page) {
  return page.getByText(/^Scene \d+ of \d+$/).textContent();
}

async function runPlayback(page: Page, durationMs: number) {
  await getButton(page, 'Play').tap();
  await page.clock.runFor(durationMs);
}

describe('Play', () => {
  it('moves a token through the positions between two scenes', async () => {
    const page = await openPlay();
    const startX = (await readTokenCentre(page, '7')).x;

    await runPlayback(page, 500);

    // The second scene has the player on the court's long axis.
    const court = await readBounds(getCourt(page));
    const progress =
      ((await readTokenCentre(page, '7')).x - startX) / (court.x + court.width / 2 - startX);
    expect(progress).toBeGreaterThan(0.35);
    expect(progress).toBeLessThan(0.65);
  });

  it('shows only the note of the current scene', async () => {
    const page = await openPlay();

    await runPlayback(page, 1500);

    const visibleNotes = page.getByText(/ note$/).filter({ visible: true });
    expect(await visibleNotes.allTextContents()).toEqual(['Cut note']);
  });

  it('stays on the last scene after the end', async () => {
    const page = await openPlay();

    await runPlayback(page, 3500);

    expect(await readSceneCounter(page)).toBe('Scene 3 of 3');
  });

  it('starts again after the end when Loop is on', async () => {
    const page = await openPlay();
    await getButton(page, 'Loop').tap();

    await runPlayback(page, 3500);

    expect(await readSceneCounter(page)).toBe('Scene 1 of 3');
  });

  it('restarts from the first scene after the end', async () => {
    const page = await openPlay();
    await runPlayback(page, 3500);

    await runPlayback(page, 100);

    expect(await readSceneCounter(page)).toBe('Scene 1 of 3');
  });

  it('animates the actions of a one-scene play', async () => {
    const page = await openPlay(buildPassAndCutSnapshot());
    const start = await readTokenCentre(page, '1');

    await runPlayback(page, 2000);

    expect((await readTokenCentre(page, '1')).y).toBeLessThan(start.y - 50);
  });

  it('is absent from a play in which nothing moves', async () => {
    const page = await openPlay(buildSnapshot({ tokens: [buildToken()] }));

    expect(await getButton(page, 'Play').count()).toBe(0);
  });
});

describe('the controls', () => {
  it('hold the current scene on Pause', async () => {
    const page = await openPlay();
    await runPlayback(page, 500);

    await getButton(page, 'Pause').tap();
    await page.clock.runFor(2000);

    expect(await readSceneCounter(page)).toBe('Scene 1 of 3');
  });

  it.each([
    ['1×', 'Scene 2 of 3', []],
    ['2×', 'Scene 3 of 3', ['Speed 1×']],
    ['0.5×', 'Scene 1 of 3', ['Speed 1×', 'Speed 2×']],
  ])('at %s reach %s in 1.2 s', async (_speed, expectedCounter, buttonNames) => {
    const page = await openPlay();
    for (const name of buttonNames) await getButton(page, name).tap();

    await runPlayback(page, 1200);

    expect(await readSceneCounter(page)).toBe(expectedCounter);
  });

  it('play one step on Next action', async () => {
    const page = await openPlay();

    await getButton(page, 'Next action').tap();
    await page.clock.runFor(3500);

    expect(await readSceneCounter(page)).toBe('Scene 2 of 3');
  });

  it('go back one step on Previous action', async () => {
    const page = await openPlay();
    await runPlayback(page, 3500);

    await getButton(page, 'Previous action').tap();

    expect(await readSceneCounter(page)).toBe('Scene 2 of 3');
  });

  it('seek to a tapped point of the scrubber', async () => {
    const page = await openPlay();
    const { x, y, width, height } = await readBounds(page.getByRole('slider'));

    await page.touchscreen.tap(x + width / 2, y + height / 2);

    expect(await readSceneCounter(page)).toBe('Scene 2 of 3');
  });

  it('seek to the end when a drag leaves the scrubber', async () => {
    const page = await openPlay();
    const { x, y, right } = await readBounds(page.getByRole('slider'));

    await page.mouse.move(x + 10, y + 10);
    await page.mouse.down();
    await page.mouse.move(right + 10, y - 100);

    expect(await readSceneCounter(page)).toBe('Scene 3 of 3');
  });
});

describe('the keyboard', () => {
  async function pressKeys(page: Page, keys: string[]) {
    for (const key of keys) {
      await page.keyboard.press(key);
      await page.clock.runFor(1200);
    }
  }

  it('starts playback with Space on the page', async () => {
    const page = await openPlay();

    await page.keyboard.press('Space');

    expect(await getButton(page, 'Pause').isVisible()).toBe(true);
  });

  it('starts playback with Space on the Play button', async () => {
    const page = await openPlay();

    await getButton(page, 'Play').press('Space');

    expect(await getButton(page, 'Pause').isVisible()).toBe(true);
  });

  it.each([
    [['ArrowRight', 'ArrowRight'], 'Scene 3 of 3'],
    [['ArrowRight', 'ArrowRight', 'ArrowLeft'], 'Scene 2 of 3'],
  ])('goes with %j to %s', async (keys, expectedCounter) => {
    const page = await openPlay();

    await pressKeys(page, keys);

    expect(await readSceneCounter(page)).toBe(expectedCounter);
  });

  it('scrubs from the current time during playback', async () => {
    const page = await openPlay();
    await runPlayback(page, 1500);

    await page.getByRole('slider').press('ArrowRight');

    expect(await readSceneCounter(page)).toBe('Scene 2 of 3');
  });

  it('scrubs back out of a last scene without movements', async () => {
    const page = await openPlay();
    await page.getByRole('slider').press('End');

    await pressKeys(page, Array(5).fill('PageDown'));

    expect(await readSceneCounter(page)).toBe('Scene 2 of 3');
  });
});
