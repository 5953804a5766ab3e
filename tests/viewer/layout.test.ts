import { describe, expect, it } from 'vitest';

import { MAX_NOTE_LENGTH, MAX_PLAY_NAME_LENGTH, MAX_SCENE_COUNT } from '@/domain/limits';
import type { Point } from '@/domain/schemas/play';
import { buildSnapshot } from '@/tests/support/apiBuilders';
import { buildDrawing, buildScene, buildToken } from '@/tests/support/builders';
import {
  buildThreeSceneSnapshot,
  getButton,
  getCourt,
  getToken,
  readBounds,
  setUpViewer,
} from '@/tests/support/viewerPage';

const { openPlay } = setUpViewer();

/** Its players are on both halves, although the coach shared it from the Right view. */
function buildFullCourtSnapshot() {
  const tokens = [buildToken({ number: 7, x: 2 }), buildToken({ number: 8, x: 26 })];
  const scenes = [buildScene({ tokens }), buildScene({ tokens })];
  return buildSnapshot({ courtSide: 'RIGHT', scenes });
}

describe.each([
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 1440, height: 900 },
])('at $width × $height', (viewport) => {
  it.each([
    ['half', buildThreeSceneSnapshot()],
    ['full', buildFullCourtSnapshot()],
  ])('shows a %s court and Play without scrolling', async (_title, snapshot) => {
    const page = await openPlay(snapshot, viewport);

    const bounds = await Promise.all([getCourt(page), getButton(page, 'Play')].map(readBounds));

    expect(Math.max(...bounds.map(({ right }) => right))).toBeLessThanOrEqual(viewport.width);
    expect(Math.max(...bounds.map(({ bottom }) => bottom))).toBeLessThanOrEqual(viewport.height);
  });

  it('fits the longest name, note and scene list in the width', async () => {
    const name = 'W'.repeat(MAX_PLAY_NAME_LENGTH);
    const note = 'W'.repeat(MAX_NOTE_LENGTH);
    const scenes = Array.from({ length: MAX_SCENE_COUNT }, () => buildScene({ note }));

    const page = await openPlay(buildSnapshot({ name, scenes }), viewport);

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
  });
});

describe('the court', () => {
  it('turns horizontal when the device is rotated', async () => {
    const page = await openPlay(buildFullCourtSnapshot());

    await page.setViewportSize({ width: 844, height: 390 });

    await expect
      .poll(() => readBounds(getCourt(page)).then(({ width, height }) => width / height))
      .toBeGreaterThan(1);
  });

  it.each(['7', '8'])(
    'holds player %s of a full-court play shared from one half',
    async (symbol) => {
      const page = await openPlay(buildFullCourtSnapshot());

      const court = await readBounds(getCourt(page));
      const token = await readBounds(getToken(page, symbol));

      expect(token.y).toBeGreaterThan(court.y);
      expect(token.bottom).toBeLessThan(court.bottom);
    },
  );

  it("shows a drill's coach and text", async () => {
    const tokens = [
      buildToken({ kind: 'COACH', number: null }),
      buildToken({ kind: 'CONE', number: null, x: 24 }),
    ];
    const drawings = [buildDrawing({ type: 'TEXT', text: 'Rebound line' })];

    const page = await openPlay(buildSnapshot({ tokens, drawings }));

    expect(await getCourt(page).locator('text').allTextContents()).toEqual(['Rebound line', 'C']);
  });

  it('has a legend of the arrows that the play uses', async () => {
    const page = await openPlay(
      buildSnapshot({ drawings: [buildDrawing({ type: 'SCREEN' }), buildDrawing()] }),
    );

    const entries = page.getByRole('list', { name: 'Legend' }).getByRole('listitem');

    expect(await entries.allTextContents()).toEqual(['Cut', 'Screen']);
  });

  it.each([
    ['sketches', false],
    ['actions', true],
  ])(
    'draws 200 dribbles of 500 court-length points as %s in under 1 MB of markup',
    async (_title, isAction) => {
      const token = buildToken({ x: 0, y: 0 });
      const points = Array.from({ length: 500 }, (_, index): Point => [
        (index % 2) * 28,
        index % 9,
      ]);
      const action = isAction
        ? { actorId: token.id, targetId: null, isAnchored: false, timing: 'AUTO' as const }
        : null;
      const drawings = Array(200).fill(buildDrawing({ type: 'DRIBBLE', points, action }));

      const page = await openPlay(buildSnapshot({ tokens: [token], drawings }));

      expect((await getCourt(page).innerHTML()).length).toBeLessThan(1_000_000);
    },
  );
});
