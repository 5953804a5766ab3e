import { describe, expect, it } from 'vitest';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { MAX_COLLECTION_PLAY_COUNT } from '@/domain/limits';
import type { LinkKind } from '@/domain/schemas/link';
import { findLinkAddress } from '@/domain/sharing/linkAddress';
import { findPublishedLink } from '@/domain/sharing/links';
import { createPlaySnapshot } from '@/domain/sharing/playSnapshot';
import { listStarterPlays } from '@/domain/starterPlays/starterPlays';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import { playAdded } from '@/store/plays/playsSlice';
import { deletePlays } from '@/store/plays/playThunks';
import { checkLink } from '@/store/sharing/linkRequests';
import { publishLink } from '@/store/sharing/publishLink';
import { acceptCollectionUpdates, hideLinkNames } from '@/store/sharing/rewriteLinks';
import { downloadCopy, saveCopy } from '@/store/sharing/saveCopy';
import { stopLinks } from '@/store/sharing/stopLinks';
import { buildCollection, buildPlay, buildToken } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import type { SeedOptions } from '@/tests/support/seedServices';
import { readHeading, setUpViewer } from '@/tests/support/viewerPage';

const { server, createPage } = setUpViewer();

const play = buildPlay({ name: 'Lob to Sam', tokens: [buildToken({ number: 4, label: 'Sam' })] });
const starterPlays = listStarterPlays().slice(0, MAX_COLLECTION_PLAY_COUNT - 1);
const plays = [play, ...starterPlays.map((starterPlay) => starterPlay.createPlay())];
const collection = buildCollection(plays);

/** Creates the app's store on the HTTP client and the real server. */
function createDevice(seed: SeedOptions = {}) {
  const services = { ...createFakeServices(), api: createHttpApiClient(server.url) };
  return createTestStore({ ...seed, services });
}

/** Shares the play or the collection with names, and opens its link in Chromium. */
async function shareAndOpenLink(kind: LinkKind) {
  const { store, services } = await createDevice({ plays, collections: [collection] });
  const subject = { kind, id: kind === 'play' ? play.id : collection.id };
  const result = await store.dispatch(publishLink(subject, 'showNames'));
  if (!result.ok) throw new Error(`publishLink failed with ${JSON.stringify(result.failure)}`);
  const link = findPublishedLink(store.getState().links, subject);
  const page = await createPage();
  await page.goto(services.api.getLinkUrl(link));

  async function reloadPageText() {
    await page.reload();
    await page.getByRole('link', { name: /Save a copy/ }).waitFor();
    return page.locator('body').innerText();
  }

  return { store, subject, link, page, reloadPageText };
}

describe.each([
  { kind: 'play', sharedPlays: [play], notFoundTitle: 'Play not found' },
  { kind: 'collection', sharedPlays: plays, notFoundTitle: 'Collection not found' },
] as const)('a shared $kind', ({ kind, sharedPlays, notFoundTitle }) => {
  it('is up to date with what the server stored', async () => {
    const { store, link } = await shareAndOpenLink(kind);

    const result = await store.dispatch(checkLink(link));

    expect(result.value.isUpToDate).toBe(true);
  });

  it('shows an edit at the same link after an update', async () => {
    const { store, subject, reloadPageText } = await shareAndOpenLink(kind);
    store.dispatch(playAdded({ ...play, name: 'Back door' }));

    await store.dispatch(publishLink(subject));

    expect(await reloadPageText()).toContain('Back door');
  });

  it('has no name anywhere in its page once names are hidden', async () => {
    const { store, link, page, reloadPageText } = await shareAndOpenLink(kind);

    await store.dispatch(hideLinkNames(link));

    expect(await reloadPageText()).toContain('Lob to 4');
    expect(await page.content()).not.toMatch(/\bSam\b/);
  });

  it("is saved on a second device from the page's button, with the same plays", async () => {
    const { page } = await shareAndOpenLink(kind);
    const { store } = await createDevice();
    const deepLink = await page.getByRole('link', { name: /Save a copy/ }).getAttribute('href');

    const download = await store.dispatch(downloadCopy(findLinkAddress(deepLink)));
    store.dispatch(saveCopy(download.value));

    const savedPlays = Object.values(store.getState().plays);
    expect(savedPlays.map(createPlaySnapshot)).toEqual(sharedPlays.map(createPlaySnapshot));
  });

  it('is not found once it is stopped', async () => {
    const { store, link, page } = await shareAndOpenLink(kind);

    await store.dispatch(stopLinks([link]));

    await page.reload();
    expect(await readHeading(page)).toBe(notFoundTitle);
  });
});

it("removes a deleted play from its collection's page on request", async () => {
  const { store, reloadPageText } = await shareAndOpenLink('collection');
  await store.dispatch(deletePlays([play.id]));

  await store.dispatch(acceptCollectionUpdates(store.getState().sharing.offers[0]));

  expect(await reloadPageText()).not.toContain(play.name);
});
