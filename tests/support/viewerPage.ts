import { chromium, type Browser, type Page } from 'playwright-core';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { findChromium } from '@/dev/findChromium';
import type { PlaySnapshot } from '@/domain/schemas/play';
import { createHttpApiClient } from '@/services/api/httpApiClient';

import { buildEditSecret, buildSnapshot } from './apiBuilders';
import { buildScene, buildToken } from './builders';
import { setUpTestServer } from './testServer';

const PHONE_VIEWPORT = { width: 390, height: 844 };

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

/** Runs the real server and Chromium for all the tests of the calling file. */
export function setUpViewer() {
  const server = setUpTestServer();
  let browser: Browser;
  beforeAll(async () => {
    browser = await chromium.launch({ executablePath: findChromium() });
  });
  afterAll(() => browser.close());

  /** Publishes through the app's HTTP client. */
  async function publishSnapshot(snapshot: PlaySnapshot = buildThreeSceneSnapshot()) {
    const api = createHttpApiClient(server.url);
    const editSecret = buildEditSecret();
    const result = await api.createPlay(snapshot, editSecret);
    if (!result.ok) throw new Error(`createPlay failed: ${JSON.stringify(result.failure)}`);
    const { publicId } = result.value;
    return { api, publicId, editSecret, link: api.getPlayUrl(publicId) };
  }

  async function createPage(viewport = PHONE_VIEWPORT) {
    const page = await browser.newPage({ viewport, hasTouch: true });
    onTestFinished(() => page.close());
    return page;
  }

  /** The page's clock is paused: `page.clock.runFor` advances playback. */
  async function openPlay(snapshot?: PlaySnapshot, viewport = PHONE_VIEWPORT) {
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
  return page.getByRole('heading').textContent();
}

export async function readBounds(locator: ReturnType<Page['locator']>) {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${String(locator)} is not visible`);
  return { ...bounds, right: bounds.x + bounds.width, bottom: bounds.y + bounds.height };
}
