import { chromium, type Browser, type Page } from 'playwright-core';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { findChromium } from '@/dev/findChromium';
import { addOption, renameOption } from '@/domain/play/optionEdits';
import type { PlaySnapshot } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';

import { buildEditSecret, buildSnapshot } from './apiBuilders';
import { buildScene, buildToken } from './builders';
import { buildSetPlay, POST, TOP, WING } from './sceneBuilders';
import { setUpTestServer } from './testServer';

const MOBILE_VIEWPORT = { width: 390, height: 844 };

/** Player 7 runs across the court in two steps of 1 s. */
export function buildThreeSceneSnapshot(overrides: Parameters<typeof buildSnapshot>[0] = {}) {
  const scenes = ['Set up', 'Cut', 'Finish'].map((note, order) =>
    buildScene({
      order,
      note: `${note} note`,
      durationMs: 1000,
      tokens: [buildToken({ number: 7, y: 2.5 + 5 * order })],
    }),
  );
  return buildSnapshot({ scenes, ...overrides });
}

/** 1 passes to 2 and cuts to the basket, while x1 stands still. */
export function buildPassAndCutSnapshot(overrides: Parameters<typeof buildSnapshot>[0] = {}) {
  const play = drawStrokes(buildSetPlay({ defenders: [[23, 2]] }), 0, [
    ['ARROW_DASHED', TOP, WING],
    ['ARROW_SOLID', TOP, [26, 7.5]],
  ]);
  return buildSnapshot({ ...play, ...overrides });
}

/** After a shared scene, 1 passes to 2 in the first option and to 3 in the second. */
export function buildOptionsSnapshot(secondOptionName = 'Post') {
  let play = addOption(buildSetPlay(), 0);
  play = drawStrokes(play, 1, [['ARROW_DASHED', TOP, WING]]);
  play = drawStrokes(play, 2, [['ARROW_DASHED', TOP, POST]]);
  return buildSnapshot(renameOption(play, play.options[1].id, secondOptionName));
}

/** Runs the real server and Chromium for all the tests of the calling file. */
export function setUpViewer() {
  const server = setUpTestServer();
  let browser: Browser;
  beforeAll(async () => {
    browser = await chromium.launch({ executablePath: findChromium() });
  });
  afterAll(() => browser.close());

  /** Publishes a play, or a collection if `snapshot` has `plays`. */
  async function publishSnapshot(snapshot: object = buildThreeSceneSnapshot()) {
    const [apiPath, viewerPath] = 'plays' in snapshot ? ['/collections', '/c'] : ['/plays', '/p'];
    const token = buildEditSecret();
    const response = await server.sendRequest('POST', apiPath, { token, body: snapshot });
    if (!response.ok) throw new Error(`POST ${apiPath} failed: ${await response.text()}`);
    return {
      link: `${server.url}${viewerPath}/${(await response.json()).publicId}`,
      updateLink: (body: object) => server.sendRequest('POST', apiPath, { token, body }),
      stopLink: () => server.sendRequest('DELETE', apiPath, { token }),
    };
  }

  async function createPage(viewport = MOBILE_VIEWPORT) {
    const page = await browser.newPage({ viewport, hasTouch: true });
    onTestFinished(() => page.close());
    return page;
  }

  /** The page's clock is paused: `page.clock.runFor` advances playback. */
  async function openPlay(snapshot?: PlaySnapshot, viewport = MOBILE_VIEWPORT) {
    const { link } = await publishSnapshot(snapshot);
    const page = await createPage(viewport);
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(3_600_000);
    await page.goto(link);
    await getCourt(page).waitFor();
    return page;
  }

  return { server, publishSnapshot, createPage, openPlay };
}

export function getCourt(page: Page) {
  return page.getByRole('img', { name: /^Court diagram/ });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function readHeading(page: Page) {
  return page.getByRole('heading', { level: 1 }).textContent();
}

export async function readBounds(locator: ReturnType<Page['locator']>) {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${String(locator)} is not visible`);
  return { ...bounds, right: bounds.x + bounds.width, bottom: bounds.y + bounds.height };
}

export function readCaption(page: Page) {
  return page.getByRole('note', { name: 'Caption' }).textContent();
}

export function getToken(page: Page, symbol: string) {
  return getCourt(page).getByText(symbol, { exact: true });
}

export async function readTokenCentre(page: Page, symbol: string) {
  const { x, y, width, height } = await readBounds(getToken(page, symbol));
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

export function readFollowedPlayer(page: Page) {
  const players = page.getByRole('group', { name: 'Which player are you?' });
  return players.getByRole('button', { pressed: true }).textContent();
}
