import { describe, expect, it } from 'vitest';

import { buildSnapshot } from '@/tests/support/apiBuilders';
import { buildToken } from '@/tests/support/builders';
import {
  buildOptionsSnapshot,
  buildPassAndCutSnapshot,
  getButton,
  getCourt,
  getToken,
  readBounds,
  readCaption,
  readFollowedPlayer,
  readTokenCentre,
  setUpViewer,
} from '@/tests/support/viewerPage';

const { openPlay } = setUpViewer();

describe('the caption', () => {
  it('describes the scene', async () => {
    const page = await openPlay(buildPassAndCutSnapshot());

    expect(await readCaption(page)).toMatch(/^1 passes to 2.* cuts to the basket/);
  });

  it("keeps markup in a player's name as text", async () => {
    const snapshot = buildPassAndCutSnapshot();
    snapshot.scenes[0].tokens[0].label = '<hr>';

    const page = await openPlay(snapshot);

    expect(await readCaption(page)).toMatch(/^<hr> passes/);
  });

  it('is announced to a screen reader at each step', async () => {
    const page = await openPlay(buildPassAndCutSnapshot());

    await getButton(page, 'Next action').tap();

    expect(await page.getByRole('log').textContent()).toMatch(/^1 passes to 2/);
  });
});

describe('following a player', () => {
  it('makes the caption their job', async () => {
    const page = await openPlay(buildPassAndCutSnapshot());

    await getButton(page, '1').tap();

    expect(await readCaption(page)).toMatch(/^Pass to 2/);
  });

  it.each(['3', 'x1'])('starts with a tap on token %s', async (symbol) => {
    const page = await openPlay(buildPassAndCutSnapshot());
    const { x, y } = await readTokenCentre(page, symbol);

    await page.touchscreen.tap(x, y);

    expect(await readFollowedPlayer(page)).toBe(symbol);
  });

  it('puts them in the address', async () => {
    const page = await openPlay(buildPassAndCutSnapshot());

    await getButton(page, '2').tap();

    expect(new URL(page.url()).search).toBe('?player=2');
  });

  it.each([
    ['2', '2'],
    ['x1', 'x1'],
    ['2).', '2'],
    ['99', 'All'],
  ])('from "?player=%s" selects %s', async (parameter, expectedPlayer) => {
    const page = await openPlay(buildPassAndCutSnapshot());

    await page.goto(`${page.url()}?player=${parameter}`);

    expect(await readFollowedPlayer(page)).toBe(expectedPlayer);
  });

  it('distinguishes two players with one number', async () => {
    const tokens = [buildToken({ label: 'Ana' }), buildToken({ label: 'Bea', y: 3 })];
    const page = await openPlay(buildSnapshot({ tokens }));

    await getButton(page, 'Bea').tap();

    expect(await readFollowedPlayer(page)).toBe('Bea');
  });

  it('keeps the keyboard focus on their chip', async () => {
    const page = await openPlay(buildPassAndCutSnapshot());

    await getButton(page, '2').press('Enter');

    expect(await page.locator(':focus').textContent()).toBe('2');
  });

  it('does not pause playback', async () => {
    const page = await openPlay(buildPassAndCutSnapshot());
    await getButton(page, 'Play').tap();

    await getButton(page, '2').tap();

    expect(await getButton(page, 'Pause').isVisible()).toBe(true);
  });
});

describe('options', () => {
  it.each([
    ['the first by default', ['Play'], '1 passes to 2'],
    ['the one that is tapped', ['Post', 'Play'], '1 passes to 3'],
  ])('play %s', async (_title, buttonNames, expectedCaption) => {
    const page = await openPlay(buildOptionsSnapshot());

    for (const name of buttonNames) await getButton(page, name).tap();
    await page.clock.runFor(2000);

    expect(await readCaption(page)).toMatch(expectedCaption);
  });
});

it('Hide defence removes the defenders from the court', async () => {
  const page = await openPlay(buildPassAndCutSnapshot());

  await getButton(page, 'Hide defence').tap();

  expect(await getToken(page, 'x1').count()).toBe(0);
});

it('Mirror moves a player to the other side', async () => {
  const page = await openPlay(buildPassAndCutSnapshot());
  const court = await readBounds(getCourt(page));
  const start = await readTokenCentre(page, '2');

  await getButton(page, 'Mirror').tap();

  expect((await readTokenCentre(page, '2')).x - court.x).toBeCloseTo(court.right - start.x, -1);
});
