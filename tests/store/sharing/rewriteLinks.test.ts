import { describe, expect, it } from 'vitest';

import { duplicatePlay } from '@/domain/play/createPlay';
import { collectionAdded } from '@/store/collections/collectionsSlice';
import { deletePlays } from '@/store/plays/playThunks';
import { acceptCollectionUpdates, hideLinkNames } from '@/store/sharing/rewriteLinks';
import { buildScene, buildToken } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import {
  buildPublishedCollectionSeed,
  buildPublishedPlay,
  COLLECTION_PUBLIC_ID,
  getPublishedLabels,
  listPublishedPlays,
} from '@/tests/support/sharingBuilders';
import { createPublishedDevice, LINK_KINDS } from '@/tests/support/sharingDevice';

describe.each(LINK_KINDS)("hiding the names of a %s's link", (kind) => {
  it('removes the labels', async () => {
    const { store, api, getLink } = await createPublishedDevice(kind);

    await store.dispatch(hideLinkNames(getLink()));

    expect(getPublishedLabels(api)).toEqual(['']);
  });

  it('publishes no other edit', async () => {
    const { store, api, changePlay, getLink } = await createPublishedDevice(kind);
    changePlay({ name: 'Flex' });

    await store.dispatch(hideLinkNames(getLink()));

    expect(listPublishedPlays(api)).toMatchObject([{ name: 'Horns' }]);
  });

  it('replaces a name that only the live copy still has', async () => {
    const { store, api, play, changePlay, getLink, publishSubject } =
      await createPublishedDevice(kind);
    changePlay({ scenes: [{ ...play.scenes[0], note: 'Sam cuts' }] });
    await publishSubject();
    changePlay({ scenes: [buildScene()] });

    await store.dispatch(hideLinkNames(getLink()));

    expect(listPublishedPlays(api)[0].scenes[0].note).toBe('4 cuts');
  });

  it('does not restart a stopped link', async () => {
    const { store, api, getLink } = await createPublishedDevice(kind);
    api.links.clear();

    await store.dispatch(hideLinkNames(getLink()));

    expect(api.links.size).toBe(0);
  });
});

describe('a collection link that shows a play', () => {
  const play = buildPublishedPlay({ tokens: [buildToken({ label: 'Sam' })] });
  const duplicate = duplicatePlay(play);

  async function createDevice() {
    const seed = buildPublishedCollectionSeed(play);
    const { store, services } = await createTestStore({ ...seed, plays: [play, duplicate] });
    const [playLink, collectionLink] = seed.links;
    const getOffers = () => store.getState().sharing.offers;
    return { store, api: services.api, seed, playLink, collectionLink, getOffers };
  }

  it("is named when the play's names are hidden", async () => {
    const { store, playLink, collectionLink, getOffers } = await createDevice();

    await store.dispatch(hideLinkNames(playLink));

    expect(getOffers()).toMatchObject([{ change: 'namesHidden', links: [collectionLink] }]);
  });

  it("is not named when the play's names are hidden, if it has none itself", async () => {
    const { store, playLink, collectionLink, getOffers } = await createDevice();
    await store.dispatch(hideLinkNames(collectionLink));

    await store.dispatch(hideLinkNames(playLink));

    expect(getOffers()).toEqual([]);
  });

  it('is named when the play is deleted after it has left the collection', async () => {
    const { store, seed, collectionLink, getOffers } = await createDevice();
    store.dispatch(collectionAdded({ ...seed.collections[0], playIds: [] }));

    await store.dispatch(deletePlays([play.id]));

    expect(getOffers()).toMatchObject([{ links: [collectionLink], isConfirmed: true }]);
  });

  it('is named without certainty when the play is deleted offline', async () => {
    const { store, api, collectionLink, getOffers } = await createDevice();
    api.failure = { kind: 'offline' };

    await store.dispatch(deletePlays([play.id]));

    expect(getOffers()).toMatchObject([{ links: [collectionLink], isConfirmed: false }]);
  });

  it("is not named when the play's duplicate is deleted", async () => {
    const { store, getOffers } = await createDevice();

    await store.dispatch(deletePlays([duplicate.id]));

    expect(getOffers()).toEqual([]);
  });

  it('is not named after another device has stopped it', async () => {
    const { store, api, getOffers } = await createDevice();
    api.links.delete(COLLECTION_PUBLIC_ID);

    await store.dispatch(deletePlays([play.id]));

    expect(getOffers()).toEqual([]);
  });

  it('loses the deleted play when the offer is accepted', async () => {
    const { store, api, getOffers } = await createDevice();
    await store.dispatch(deletePlays([play.id]));

    await store.dispatch(acceptCollectionUpdates(getOffers()[0]));

    expect(api.links.get(COLLECTION_PUBLIC_ID).snapshot.plays).toEqual([]);
  });
});
