import { gzipSync } from 'node:zlib';

import type { Response } from 'playwright-core';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import { boardOpened } from '@/store/board/boardSlice';
import { editPlay } from '@/store/board/editThunks';
import { publishPlay } from '@/store/sharing/publishPlay';
import version1Snapshot from '@/tests/fixtures/version1/publishedSnapshot.json';
import { buildSnapshot } from '@/tests/support/apiBuilders';
import { buildPlay, buildScene, buildToken } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { endDatabaseOutage, startDatabaseOutage } from '@/tests/support/testDatabase';
import { getButton, getCourt, readHeading, setUpViewer } from '@/tests/support/viewerPage';

const { server, publishSnapshot, createPage, openPlay } = setUpViewer();

describe('a play that is published, edited and published again (acceptance check 11)', () => {
  const play = buildPlay({ tokens: [buildToken({ number: 4 })] });
  const editedScenes = [buildScene({ tokens: [buildToken({ number: 23 })] })];

  /** Opens `play` in the app's store, which uses the HTTP client and the real server. */
  async function openPlayInStore() {
    const api = createHttpApiClient(server.url);
    const services = { ...createFakeServices(), api };
    const { store } = await createTestStore({ plays: [play], services });
    store.dispatch(boardOpened(play.id));

    async function publishLink() {
      await store.dispatch(publishPlay(play.id));
      return api.getPlayUrl(store.getState().plays[play.id].publicId);
    }

    function applyEdit() {
      store.dispatch(editPlay((current) => ({ ...current, scenes: editedScenes })));
    }

    return { publishLink, applyEdit };
  }

  it('keeps its link', async () => {
    const { publishLink, applyEdit } = await openPlayInStore();
    const firstLink = await publishLink();
    applyEdit();

    const secondLink = await publishLink();

    expect(secondLink).toBe(firstLink);
  });

  it('shows the edit in a browser that has opened the first version', async () => {
    const { publishLink, applyEdit } = await openPlayInStore();
    const firstLink = await publishLink();
    const page = await createPage();
    await page.goto(firstLink);
    await getCourt(page).waitFor();
    applyEdit();

    await publishLink();
    await page.goto(firstLink);

    expect((await getCourt(page).textContent())?.trim()).toBe('23');
  });
});

describe('a shared link', () => {
  it('shows "Play not found" after sharing stops', async () => {
    const { api, publicId, editSecret, link } = await publishSnapshot();
    const page = await createPage();
    await page.goto(link);
    await getCourt(page).waitFor();

    await api.deleteLink('play', editSecret);
    await page.goto(link);

    expect(await readHeading(page)).toBe('Play not found');
  });

  it('opens a snapshot that the server stored in version 1', async () => {
    const page = await createPage();
    await page.route('**/plays/*', (route) => route.fulfill({ json: version1Snapshot }));

    await page.goto(`${server.url}/p/${version1Snapshot.publicId}`);

    expect(await getCourt(page).textContent()).toContain('Zoë');
  });

  it.each(['/p/aB3dE', '/p/', '/p/%3Cb%3E'])('shows "Play not found" at %s', async (path) => {
    const page = await createPage();

    await page.goto(server.url + path);

    expect(await readHeading(page)).toBe('Play not found');
  });

  it.each(['/', ').', '%20', '?utm_source=chat'])('opens with "%s" after it', async (suffix) => {
    const { link } = await publishSnapshot();
    const page = await createPage();

    await page.goto(link + suffix);

    expect(await readHeading(page)).toBe('Horns');
  });
});

describe('loading', () => {
  it('shows a loading message while the play downloads', async () => {
    const page = await createPage();
    await page.route('**/plays/*', () => undefined);

    await page.goto((await publishSnapshot()).link, { waitUntil: 'domcontentloaded' });

    expect(await page.getByRole('status').innerText()).toBe('Loading the play…');
  });

  it('shows a connection error after 10 s without a response', async () => {
    const page = await createPage();
    await page.route('**/plays/*', () => undefined);
    await page.clock.install();
    await page.goto((await publishSnapshot()).link, { waitUntil: 'domcontentloaded' });

    await page.clock.runFor(10_000);

    expect(await page.getByRole('alert').innerText()).toContain('Check your connection');
  });

  it('loads the play on Retry after a network error', async () => {
    const page = await createPage();
    await page.route('**/plays/*', (route) => route.abort());
    await page.goto((await publishSnapshot()).link);
    await page.getByRole('alert').waitFor();
    await page.unrouteAll();

    await getButton(page, 'Retry').tap();

    expect(await readHeading(page)).toBe('Horns');
  });

  it('reports a database outage as a server problem, not as a missing play', async () => {
    const { link } = await publishSnapshot();
    const page = await createPage();
    await startDatabaseOutage(server.databaseUrl);
    onTestFinished(() => endDatabaseOutage(server.databaseUrl));

    await page.goto(link);

    expect(await page.getByRole('alert').innerText()).toContain('The server has a problem');
  });
});

describe('markup in a play', () => {
  const markup = '</p><img src=x onerror="alert(1)">&amp;';
  const shortMarkup = '</text><hr>';

  it.each([
    ['name', markup, buildSnapshot({ name: markup })],
    ['note', markup, buildSnapshot({ scenes: [buildScene({ note: markup })] })],
    ['label', shortMarkup, buildSnapshot({ tokens: [buildToken({ label: shortMarkup })] })],
  ])('stays text in a %s', async (_field, text, snapshot) => {
    const page = await openPlay(snapshot);

    expect(await page.getByText(text, { exact: true }).isVisible()).toBe(true);
    expect(await page.locator('main img, main hr').count()).toBe(0);
  });
});

describe('the page', () => {
  async function recordPageLoad() {
    const page = await createPage();
    const responses: Response[] = [];
    const consoleMessages: string[] = [];
    page.on('response', (response) => responses.push(response));
    page.on('console', (message) => consoleMessages.push(message.text()));
    await page.goto((await publishSnapshot()).link, { waitUntil: 'networkidle' });
    return { page, responses, consoleMessages };
  }

  it('is at most 20 kB of gzipped HTML, CSS and JavaScript', async () => {
    const { responses } = await recordPageLoad();

    const bodies = await Promise.all(
      responses
        .filter((response) => !['font', 'fetch'].includes(response.request().resourceType()))
        .map(async (response) => gzipSync(await response.body())),
    );

    expect(bodies).not.toHaveLength(0);
    expect(Buffer.concat(bodies).length).toBeLessThanOrEqual(20_000);
  });

  it('downloads the preloaded play only once', async () => {
    const { responses } = await recordPageLoad();

    expect(responses.filter((response) => response.url().includes('/plays/'))).toHaveLength(1);
  });

  it('contacts no other origin', async () => {
    const { responses } = await recordPageLoad();

    const origins = responses.map((response) => new URL(response.url()).origin);
    expect(new Set(origins)).toEqual(new Set([server.url]));
  });

  it('stores no cookie or other data', async () => {
    const { page } = await recordPageLoad();

    expect(await page.context().storageState()).toEqual({ cookies: [], origins: [] });
  });

  it('logs no policy violation or failed request', async () => {
    const { consoleMessages } = await recordPageLoad();

    expect(consoleMessages).toEqual([]);
  });

  it('shows the court before the fonts arrive', async () => {
    const page = await createPage();
    await page.route('**/*.ttf', () => undefined);

    await page.goto((await publishSnapshot()).link, { waitUntil: 'domcontentloaded' });

    await expect.poll(() => getCourt(page).isVisible()).toBe(true);
  });
});
