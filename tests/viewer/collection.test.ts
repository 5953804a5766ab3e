import { describe, expect, it } from 'vitest';

import {
  buildPassAndCutSnapshot,
  buildThreeSceneSnapshot,
  getButton,
  readFollowedPlayer,
  readHeading,
  setUpViewer,
} from '@/tests/support/viewerPage';

const { publishSnapshot, createPage } = setUpViewer();

/** The second play has no player 2. */
const PLAYS = [
  buildPassAndCutSnapshot({ name: 'Give-and-go' }),
  buildThreeSceneSnapshot({ name: 'Sprint' }),
  buildPassAndCutSnapshot({ name: 'Flex' }),
];

async function openCollection(query = '', plays = PLAYS) {
  const { link } = await publishSnapshot({ version: 2, name: 'Riverside U14', plays });
  const page = await createPage();
  await page.goto(link + query);
  await readHeading(page);
  return page;
}

describe("a collection's list", () => {
  it('has each play in order, with a thumbnail', async () => {
    const page = await openCollection();

    const cards = page.getByRole('listitem').filter({ has: page.locator('svg path') });

    expect(await cards.allTextContents()).toEqual(['Give-and-go', 'Sprint', 'Flex']);
  });

  it('opens a play on a tap', async () => {
    const page = await openCollection();

    await page.getByRole('link', { name: 'Sprint' }).tap();

    expect(await readHeading(page)).toBe('Sprint');
  });

  it('says when it has no plays', async () => {
    const page = await openCollection('', []);

    expect(await page.getByText('No plays').isVisible()).toBe(true);
  });

  it('opens in place of a play that the collection no longer has', async () => {
    const page = await openCollection('?play=4');

    expect(await readHeading(page)).toBe('Riverside U14');
  });

  it("returns with the browser's Back", async () => {
    const page = await openCollection();
    await page.getByRole('link', { name: 'Sprint' }).tap();

    await page.goBack();

    await expect.poll(() => readHeading(page)).toBe('Riverside U14');
  });
});

describe('a play in a collection', () => {
  it('says where it is in the collection', async () => {
    const page = await openCollection('?play=2');

    expect(await page.getByText('Riverside U14 · 2 of 3').isVisible()).toBe(true);
  });

  it.each([
    ['Next play', 'Flex'],
    ['All plays', 'Riverside U14'],
  ])('goes with %s to "%s"', async (buttonName, expectedHeading) => {
    const page = await openCollection('?play=2');

    await getButton(page, buttonName).tap();

    expect(await readHeading(page)).toBe(expectedHeading);
  });

  it('has no Next play if it is the last', async () => {
    const page = await openCollection('?play=3');

    expect(await getButton(page, 'Next play').count()).toBe(0);
  });

  it('starts paused although the previous play was running', async () => {
    const page = await openCollection('?play=1');
    await getButton(page, 'Play').tap();

    await getButton(page, 'Next play').tap();

    expect(await getButton(page, 'Play').isVisible()).toBe(true);
  });

  it('keeps the followed player, even past a play that lacks them', async () => {
    const page = await openCollection('?play=1');
    await getButton(page, '2').tap();

    await getButton(page, 'Next play').tap();
    await getButton(page, 'Next play').tap();

    expect(await readFollowedPlayer(page)).toBe('2');
  });

  it("keeps the followed player through the browser's Back and the list", async () => {
    const page = await openCollection();
    await page.getByRole('link', { name: 'Give-and-go' }).tap();
    await getButton(page, '2').tap();

    await page.goBack();
    await page.getByRole('link', { name: 'Flex' }).tap();

    expect(await readFollowedPlayer(page)).toBe('2');
  });
});
