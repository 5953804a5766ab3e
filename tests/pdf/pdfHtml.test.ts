import { readFileSync } from 'node:fs';

import { chromium, type Browser, type Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { findChromium } from '@/dev/findChromium';
import { MAX_NOTE_LENGTH, MAX_PLAY_NAME_LENGTH } from '@/domain/limits';
import { buildPdfHtml } from '@/domain/pdf/pdfHtml';
import type { Play } from '@/domain/schemas/play';
import { buildPlay, buildScene, buildToken } from '@/tests/support/builders';

const LONG_TEXT = 'Wait for the screen, read the defender and then cut hard to the rim. '.repeat(5);

const FONT_PATH = 'node_modules/@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf';
/** Barlow at 105% is a little wider than Helvetica, and does not depend on the installed fonts. */
const FIXED_FONT_STYLE = `
  @font-face {
    font-family: Fixed;
    src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')});
    size-adjust: 105%;
  }
  body { font-family: Fixed; }`;

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
  page = await browser.newPage();
});

afterAll(() => browser.close());

function loadDocument(plays: Play[], title = 'Playbook') {
  return page.setContent(buildPdfHtml(plays, title));
}

function getTexts(selector: string) {
  return page.locator(selector).allTextContents();
}

async function countPrintedPages() {
  await page.addStyleTag({ content: FIXED_FONT_STYLE });
  await page.evaluate(() => document.fonts.load('1em Fixed'));
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

function buildScenes(notes: string[]) {
  return notes.map((note, order) => buildScene({ note, order }));
}

describe('buildPdfHtml', () => {
  it('shows the note of every scene in order', async () => {
    const notes = ['Screen', 'Roll', 'Skip pass', 'Shot', 'Rebound'];

    await loadDocument([buildPlay({ scenes: buildScenes(notes) })]);

    expect(await getTexts('figure:has(svg) p')).toEqual(notes);
  });

  it('shows a legend of the arrows', async () => {
    await loadDocument([buildPlay()]);

    expect(await getTexts('footer svg + span')).toEqual([
      'Cut',
      'Pass',
      'Dribble',
      'Screen',
      'Shot',
    ]);
  });

  it('lists several plays on a contents page', async () => {
    await loadDocument([buildPlay({ name: 'Horns' }), buildPlay({ name: 'Flex' })]);

    expect(await getTexts('.entry b')).toEqual(['Horns', 'Flex']);
  });

  it('shows a player who stands outside the half in view', async () => {
    const tokens = [buildToken({ number: 1, x: 22 }), buildToken({ number: 2, x: 5 })];

    await loadDocument([buildPlay({ courtSide: 'RIGHT', tokens })]);

    expect(await getTexts('figure text')).toEqual(['1', '2']);
  });

  it.each([
    ['the title', 'h1'],
    ['a name in the contents', '.entry b'],
    ['a name in a header', 'h2'],
    ['a tag', 'h2 + .details'],
    ['a label', 'figure text'],
    ['a note', 'figcaption p'],
  ])('keeps markup in %s as text', async (_subject, selector) => {
    const markup = '<i>&lt;</i>';
    const scene = buildScene({ note: markup, tokens: [buildToken({ label: markup })] });
    const play = buildPlay({ name: markup, tags: [markup], scenes: [scene] });

    await loadDocument([play, play], markup);

    expect(await getTexts(selector)).toContainEqual(expect.stringContaining(markup));
  });

  it('keeps a closing tag in the document title as text', async () => {
    await loadDocument([buildPlay()], '</title><p>');

    expect(await page.title()).toBe('</title><p>');
  });

  it.each([
    { courtSide: 'RIGHT', sceneCount: 1, expectedPageCount: 1 },
    { courtSide: 'RIGHT', sceneCount: 2, expectedPageCount: 1 },
    { courtSide: 'RIGHT', sceneCount: 4, expectedPageCount: 1 },
    { courtSide: 'RIGHT', sceneCount: 9, expectedPageCount: 3 },
    { courtSide: 'FULL', sceneCount: 6, expectedPageCount: 2 },
  ] as const)(
    'prints $sceneCount scenes of view $courtSide with the longest texts on $expectedPageCount pages',
    async ({ courtSide, sceneCount, expectedPageCount }) => {
      const name = LONG_TEXT.slice(0, MAX_PLAY_NAME_LENGTH);
      const scenes = buildScenes(Array(sceneCount).fill(LONG_TEXT.slice(0, MAX_NOTE_LENGTH)));

      await loadDocument([buildPlay({ name, courtSide, scenes })]);

      expect(await countPrintedPages()).toBe(expectedPageCount);
    },
  );

  it('starts each play on a new page after the contents', async () => {
    await loadDocument([buildPlay({ courtSide: 'FULL' }), buildPlay({ courtSide: 'FULL' })]);

    expect(await countPrintedPages()).toBe(3);
  });
});
