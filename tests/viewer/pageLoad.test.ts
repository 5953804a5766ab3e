import { gzipSync } from 'node:zlib';

import type { Response } from 'playwright-core';
import { describe, expect, it } from 'vitest';

import { getCourt, setUpViewer } from '@/tests/support/viewerPage';

const { server, publishSnapshot, createPage } = setUpViewer();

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

  it('is at most 30 kB of gzipped HTML, CSS and JavaScript', async () => {
    const { responses } = await recordPageLoad();

    const bodies = await Promise.all(
      responses
        .filter((response) => !['font', 'fetch'].includes(response.request().resourceType()))
        .map(async (response) => gzipSync(await response.body())),
    );

    expect(bodies).not.toHaveLength(0);
    expect(Buffer.concat(bodies).length).toBeLessThanOrEqual(30_000);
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
