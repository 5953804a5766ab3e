import { readFileSync } from 'node:fs';

import { chromium, type Browser, type Page } from 'playwright-core';
import { afterAll, assert, beforeAll, describe, expect, it } from 'vitest';

import { findChromium } from '@/dev/findChromium';
import { MAX_NOTE_LENGTH, MAX_PLAY_NAME_LENGTH } from '@/domain/limits';
import { getPaper } from '@/domain/pdf/paper';
import { buildPdfHtml } from '@/domain/pdf/pdfHtml';
import { addOption, renameOption } from '@/domain/play/optionEdits';
import { addScene } from '@/domain/play/sceneEdits';
import type { Play, Point, Token } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { buildDrawing, buildPlay, buildScene, buildToken } from '@/tests/support/builders';
import { buildSetPlay, TOP, WING } from '@/tests/support/sceneBuilders';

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

async function loadDocument(
  plays: Play[],
  options: Partial<Parameters<typeof buildPdfHtml>[0]> = {},
) {
  const html = await buildPdfHtml({
    plays,
    title: 'Playbook',
    layout: 'playbook',
    paper: getPaper('GB'),
    ...options,
  });
  assert(html.ok);
  await page.setContent(html.value);
}

function getTexts(selector: string) {
  return page.locator(selector).allTextContents();
}

async function applyFixedFont() {
  await page.addStyleTag({ content: FIXED_FONT_STYLE });
  await page.evaluate(() => document.fonts.load('1em Fixed'));
}

async function countPrintedPages() {
  await applyFixedFont();
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** Counts the matches of `selector` that extend past their closest `containerSelector`. */
function countOverflows(selector: string, containerSelector: string) {
  return page.locator(selector).evaluateAll(
    (elements, container) =>
      elements.filter((element) => {
        const inner = element.getBoundingClientRect();
        const outer = element.closest(container)!.getBoundingClientRect();
        return (
          Math.max(
            outer.left - inner.left,
            outer.top - inner.top,
            inner.right - outer.right,
            inner.bottom - outer.bottom,
          ) > 1
        );
      }).length,
    containerSelector,
  );
}

const passingPlay = drawStrokes(buildSetPlay(), 0, [['AUTO', TOP, WING]]);

function buildScenes(notes: string[], tokens: Token[] = []) {
  return notes.map((note, order) => buildScene({ note, order, tokens }));
}

describe('the playbook', () => {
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
      'Hand-off',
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

  it('shows the caption of a scene that has no note', async () => {
    await loadDocument([passingPlay]);

    expect(await getTexts('figcaption p')).toEqual(['1 passes to 2.']);
  });

  it('shows the scenes of every option', async () => {
    const play = addOption(passingPlay, 0);

    await loadDocument([play]);

    expect(await getTexts('figcaption b')).toEqual([
      'Scene 1',
      ...play.options.map(({ name }) => `Scene 2 · ${name}`),
    ]);
  });

  it('letters the actions in order', async () => {
    await loadDocument([drawStrokes(passingPlay, 0, [['AUTO', TOP, [24, 8]]])]);

    expect(await getTexts('figure text')).toEqual(['a', 'b', '1', '2', '3']);
  });

  it.each<[string, Point]>([
    ['in the other half', [6, 7]],
    ['just past the half-way line', [13.2, 7]],
    ['outside the corner', [28.9, -0.9]],
  ])('shows the head of an arrow that ends %s', async (_description, end) => {
    const drawings = [buildDrawing({ colour: '#6b3fa0', points: [TOP, end] })];

    await loadDocument([buildPlay({ courtSide: 'RIGHT', drawings })]);

    expect(await page.locator('path[fill="#6b3fa0"]').count()).toBe(1);
    expect(await countOverflows('path[fill="#6b3fa0"]', 'svg')).toBe(0);
  });

  it('keeps a closing tag in the document title as text', async () => {
    await loadDocument([buildPlay()], { title: '</title><p>' });

    expect(await page.title()).toBe('</title><p>');
  });

  it('starts each play on a new page after the contents', async () => {
    await loadDocument([buildPlay({ courtSide: 'FULL' }), buildPlay({ courtSide: 'FULL' })]);

    expect(await countPrintedPages()).toBe(3);
  });
});

describe.each([getPaper('GB'), getPaper('US')])('on $name paper', (paper) => {
  const name = LONG_TEXT.slice(0, MAX_PLAY_NAME_LENGTH);
  const notes = {
    'seven lines': 'Set\nWait\nLift\nScreen\nRoll\nShoot\nRebound',
    'the most words': LONG_TEXT.slice(0, MAX_NOTE_LENGTH),
    'the most lines': 'x\n'.repeat(MAX_NOTE_LENGTH / 2),
    'the widest letters': 'W'.repeat(MAX_NOTE_LENGTH),
  };

  /** One play for each page layout. */
  function buildNotedPlays(note: string) {
    const fullCourtTokens = [buildToken({ x: 3 }), buildToken({ x: 25 })];
    return [1, 2, 5].flatMap((sceneCount) =>
      [[buildToken()], fullCourtTokens].map((tokens) =>
        buildPlay({ name, scenes: buildScenes(Array(sceneCount).fill(note), tokens) }),
      ),
    );
  }

  it.each(Object.entries(notes))(
    'a note of %s adds no page without a header',
    async (_description, note) => {
      await loadDocument(buildNotedPlays(note), { paper });

      expect(await countPrintedPages()).toBe(await page.locator('header').count());
    },
  );

  it.each(Object.entries(notes))(
    'a note of %s stays with its scene',
    async (_description, note) => {
      await loadDocument(buildNotedPlays(note), { paper });
      await applyFixedFont();

      await page.addStyleTag({ content: `body { width: ${paper.width - 2 * paper.margin}pt }` });

      expect(await countOverflows('figcaption', 'figure')).toBe(0);
    },
  );

  it.each([
    [12, 1],
    [13, 2],
  ])('a call sheet of %i plays has %i pages', async (playCount, expectedPageCount) => {
    await loadDocument(Array(playCount).fill({ ...passingPlay, name }), {
      paper,
      layout: 'callSheet',
      title: name,
    });

    expect(await countPrintedPages()).toBe(expectedPageCount);
  });
});

describe('the call sheet', () => {
  it('numbers the plays', async () => {
    await loadDocument([passingPlay, buildPlay({ name: 'Flex' })], { layout: 'callSheet' });

    expect(await getTexts('h3')).toEqual(['1. Horns', '2. Flex']);
  });

  it("captions the scene of a play's thumbnail", async () => {
    const play = drawStrokes(addScene(buildSetPlay(), 0), 1, [['AUTO', TOP, WING]]);

    await loadDocument([play], { layout: 'callSheet' });

    expect(await getTexts('figcaption')).toEqual(['1 passes to 2.']);
  });
});

describe('markup', () => {
  const markup = '<i>&lt;</i>';
  const namedPlay = buildPlay({ name: markup, tags: [markup], scenes: buildScenes([markup]) });
  const labelledPlay = drawStrokes(
    buildPlay({ tokens: [buildToken({ label: markup, x: TOP[0], y: TOP[1] })] }),
    0,
    [['AUTO', TOP, WING]],
  );
  const drill = buildPlay({ drawings: [buildDrawing({ type: 'TEXT', text: markup })] });
  const optionPlay = addOption(passingPlay, 0);

  it.each([
    ['the title', 'playbook', 'h1', namedPlay],
    ['a name in the contents', 'playbook', '.entry b', namedPlay],
    ['a name in a header', 'playbook', 'h2', namedPlay],
    ['a tag', 'playbook', 'h2 + .details', namedPlay],
    ['a note', 'playbook', 'figcaption p', namedPlay],
    ['a label', 'playbook', 'figure text', labelledPlay],
    ['a caption', 'playbook', 'figcaption p', labelledPlay],
    ['text on the court', 'playbook', 'figure text', drill],
    [
      'an option',
      'playbook',
      'figcaption b',
      renameOption(optionPlay, optionPlay.options[0].id, markup),
    ],
    ['the title', 'callSheet', 'h1', namedPlay],
    ['a name', 'callSheet', 'h3', namedPlay],
    ['a caption', 'callSheet', 'figcaption', labelledPlay],
  ] as const)('in %s of a %s stays text', async (_subject, layout, selector, play) => {
    await loadDocument([play, play], { layout, title: markup });

    expect(await getTexts(selector)).toContainEqual(expect.stringContaining(markup));
  });
});
