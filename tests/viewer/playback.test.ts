import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';

import { buildSnapshot } from '@/tests/support/apiBuilders';
import { buildDrawing, buildToken } from '@/tests/support/builders';
import { getButton, getCourt, readBounds, setUpViewer } from '@/tests/support/viewerPage';

const { openPlay } = setUpViewer();

function readSceneCounter(page: Page) {
  return page.getByText(/^Scene \d+ of \d+$/).textContent();
}

async function readPlayerX(page: Page) {
  const { x, width } = await readBounds(getCourt(page).getByText('7'));
  return Math.round(x + width / 2);
}

async function runPlayback(page: Page, durationMs: number) {
  await getButton(page, 'Play').tap();
  await page.clock.runFor(durationMs);
}

describe('Play', () => {
  it('moves a token through the positions between two scenes', async () => {
    const page = await openPlay();
    const startX = await readPlayerX(page);

    await runPlayback(page, 500);

    // The second scene has the player on the court's long axis.
    const court = await readBounds(getCourt(page));
    const progress = ((await readPlayerX(page)) - startX) / (court.x + court.width / 2 - startX);
    expect(progress).toBeGreaterThan(0.35);
    expect(progress).toBeLessThan(0.65);
  });

  it('shows only the note of the current scene', async () => {
    const page = await openPlay();

    await runPlayback(page, 1500);

    const visibleNotes = page.getByText(/ note$/).filter({ visible: true });
    expect(await visibleNotes.allTextContents()).toEqual(['Cut note']);
  });

  it('stops on the last scene', async () => {
    const page = await openPlay();

    await runPlayback(page, 2500);

    expect(await readSceneCounter(page)).toBe('Scene 3 of 3');
    expect(await getButton(page, 'Play').isVisible()).toBe(true);
  });

  it('restarts from the first scene after the end', async () => {
    const page = await openPlay();
    await runPlayback(page, 2500);

    await runPlayback(page, 100);

    expect(await readSceneCounter(page)).toBe('Scene 1 of 3');
  });

  it('animates the movements of a one-scene play', async () => {
    const tokens = [buildToken({ number: 7, x: 20, y: 3 })];
    const drawings = [
      buildDrawing({
        points: [
          [20, 3],
          [20, 12],
        ],
      }),
    ];
    const page = await openPlay(buildSnapshot({ tokens, drawings }));
    const startX = await readPlayerX(page);

    await runPlayback(page, 1000);

    expect(await readPlayerX(page)).toBeGreaterThan(startX + 50);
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
    ['0.5×', 'Scene 1 of 3'],
    ['1×', 'Scene 2 of 3'],
    ['2×', 'Scene 3 of 3'],
  ])('at %s reach %s in 1.2 s', async (speed, expectedCounter) => {
    const page = await openPlay();
    await page.getByRole('radio', { name: speed }).tap();

    await runPlayback(page, 1200);

    expect(await readSceneCounter(page)).toBe(expectedCounter);
  });

  it('go to the next scene', async () => {
    const page = await openPlay();

    await getButton(page, 'Next scene').tap();

    expect(await readSceneCounter(page)).toBe('Scene 2 of 3');
  });

  it('go to the previous scene', async () => {
    const page = await openPlay();
    await runPlayback(page, 2500);

    await getButton(page, 'Previous scene').tap();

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
    for (const key of keys) await page.keyboard.press(key);
  }

  it.each([
    ['on the page', ['Space']],
    ['on the Play button', ['Tab', 'Tab', 'Tab', 'Space']],
  ])('starts playback with Space %s', async (_title, keys) => {
    const page = await openPlay();

    await pressKeys(page, keys);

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

  it('scrubs back out of a last scene without movements', async () => {
    const page = await openPlay();
    await pressKeys(page, ['Tab', 'End']);

    await pressKeys(page, Array(5).fill('PageDown'));

    expect(await readSceneCounter(page)).toBe('Scene 2 of 3');
  });
});
