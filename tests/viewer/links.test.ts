import { describe, expect, it, onTestFinished } from 'vitest';

import version1Snapshot from '@/tests/fixtures/version1/publishedSnapshot.json';
import { buildSnapshot } from '@/tests/support/apiBuilders';
import { buildDrawing, buildScene, buildToken } from '@/tests/support/builders';
import { endDatabaseOutage, startDatabaseOutage } from '@/tests/support/testDatabase';
import {
  buildOptionsSnapshot,
  getButton,
  getCourt,
  readHeading,
  setUpViewer,
} from '@/tests/support/viewerPage';

const { server, publishSnapshot, createPage, openPlay } = setUpViewer();

function buildCollectionSnapshot(name: string, plays = [buildSnapshot()]) {
  return { version: 2, name, plays };
}

async function openLink(link: string) {
  const page = await createPage();
  await page.goto(link);
  await readHeading(page);
  return page;
}

describe.each([
  ['Play', 'p', (name: string) => buildSnapshot({ name })],
  ['Collection', 'c', buildCollectionSnapshot],
])('a %s link', (subject, prefix, buildNamedSnapshot) => {
  it('shows an update in a browser that has opened the first version', async () => {
    const { link, updateLink } = await publishSnapshot(buildNamedSnapshot('First'));
    const page = await openLink(link);

    await updateLink(buildNamedSnapshot('Second'));
    await page.goto(link);

    expect(await readHeading(page)).toBe('Second');
  });

  it(`shows "${subject} not found" after sharing stops`, async () => {
    const { link, stopLink } = await publishSnapshot(buildNamedSnapshot('First'));
    const page = await openLink(link);

    await stopLink();
    await page.goto(link);

    expect(await readHeading(page)).toBe(`${subject} not found`);
  });

  it('offers a copy in the app', async () => {
    const { link } = await publishSnapshot(buildNamedSnapshot('First'));

    const page = await openLink(link);

    const address = await page
      .getByRole('link', { name: 'Save a copy in the app' })
      .getAttribute('href');
    expect(address).toBe(`pindown://${prefix}/${link.slice(-10)}`);
  });

  describe('in a chat', () => {
    /** Parses the page as a chat does, without running its script. */
    async function readPreview(link: string) {
      const markup = await (await fetch(link)).text();
      return (await createPage()).evaluate((html) => {
        const page = new DOMParser().parseFromString(html, 'text/html');
        const ogTitle = page.querySelector('[property="og:title"]').getAttribute('content');
        return { title: page.title, ogTitle };
      }, markup);
    }

    it.each(['Žalgiris 🏀', '"></title><script>alert(1)</script>&amp;', "$& $' {{preview}}"])(
      'has the name %s as text',
      async (name) => {
        const { link } = await publishSnapshot(buildNamedSnapshot(name));

        expect(await readPreview(link)).toEqual({ title: `${name} · Pindown`, ogTitle: name });
      },
    );

    it('has the name of its latest update', async () => {
      const { link, updateLink } = await publishSnapshot(buildNamedSnapshot('For Maya'));

      await updateLink(buildNamedSnapshot('For 4'));

      expect((await readPreview(link)).ogTitle).toBe('For 4');
    });

    it('has no name after sharing stops', async () => {
      const { link, stopLink } = await publishSnapshot(buildNamedSnapshot('For Maya'));

      await stopLink();

      expect(await (await fetch(link)).text()).not.toContain('Maya');
    });
  });
});

describe('an address', () => {
  it('opens a play that was published in version 1', async () => {
    const page = await openLink((await publishSnapshot(version1Snapshot)).link);

    expect(await getCourt(page).textContent()).toContain('Zoë');
  });

  it.each([
    ['/', 'Basketball plays'],
    ['/unknown', 'Page not found'],
    ['/p/aB3dE', 'Play not found'],
    ['/p/', 'Play not found'],
    ['/p/%3Cb%3E', 'Play not found'],
    ['/c', 'Collection not found'],
  ])('%s shows "%s"', async (path, expectedHeading) => {
    const page = await openLink(server.url + path);

    expect(await readHeading(page)).toBe(expectedHeading);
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

    expect(await page.getByRole('status').innerText()).toBe('Loading…');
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

describe('markup', () => {
  const markup = '</p><img src=x>&amp;';
  const shortMarkup = '</text><hr>';

  it.each([
    ["a play's name", markup, buildSnapshot({ name: markup })],
    ['a note', markup, buildSnapshot({ scenes: [buildScene({ note: markup })] })],
    ["an option's name", markup, buildOptionsSnapshot(markup)],
    [
      'a text label',
      markup,
      buildSnapshot({ drawings: [buildDrawing({ type: 'TEXT', text: markup })] }),
    ],
    ["a collection's name", markup, buildCollectionSnapshot(markup)],
    [
      "a collection's list",
      markup,
      buildCollectionSnapshot('Zone', [buildSnapshot({ name: markup })]),
    ],
  ])('stays text in %s', async (_title, text, snapshot) => {
    const page = await openLink((await publishSnapshot(snapshot)).link);

    expect(await page.getByText(text, { exact: true }).isVisible()).toBe(true);
  });

  it("stays text in a collection's name above its play", async () => {
    const { link } = await publishSnapshot(buildCollectionSnapshot(markup));

    const page = await openLink(`${link}?play=1`);

    expect(await page.getByText(markup, { exact: true }).isVisible()).toBe(true);
  });

  it("stays text in a player's name on the court and on their chip", async () => {
    const page = await openPlay(buildSnapshot({ tokens: [buildToken({ label: shortMarkup })] }));

    expect(await page.getByText(shortMarkup, { exact: true }).count()).toBe(2);
  });
});
