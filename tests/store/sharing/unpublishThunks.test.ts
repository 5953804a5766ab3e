import { describe, expect, it } from 'vitest';

import { flushAutosave } from '@/store/persistence/flushAutosave';
import { playAdded } from '@/store/plays/playsSlice';
import {
  deletePlay,
  queueUnpublishes,
  retryPendingUnpublishes,
  unpublishPlay,
} from '@/store/sharing/unpublishThunks';
import { createTestStore } from '@/tests/support/createTestStore';
import {
  buildPublishedPlay,
  buildPublishedSeed,
  EDIT_SECRET,
  PUBLIC_ID,
} from '@/tests/support/sharingBuilders';

const play = buildPublishedPlay({ showPlayerNames: true });

describe('unpublishPlay', () => {
  it('deletes the server copy', async () => {
    const { store, services } = await createTestStore(buildPublishedSeed(play));

    await store.dispatch(unpublishPlay(play.id));

    expect(services.api.plays.size).toBe(0);
  });

  it('clears only the publication fields of the play', async () => {
    const { store } = await createTestStore(buildPublishedSeed(play));

    await store.dispatch(unpublishPlay(play.id));

    expect(store.getState().plays[play.id]).toEqual({
      ...play,
      publicId: null,
      publishedAt: null,
      showPlayerNames: null,
    });
  });

  it('succeeds when the server no longer has the link', async () => {
    const { store, services } = await createTestStore(buildPublishedSeed(play));
    services.api.plays.clear();

    await store.dispatch(unpublishPlay(play.id));

    expect(store.getState().plays[play.id]?.publicId).toBeNull();
  });

  it('leaves the play published when offline', async () => {
    const { store, services } = await createTestStore(buildPublishedSeed(play));
    services.api.failure = { kind: 'offline' };

    await store.dispatch(unpublishPlay(play.id));

    expect(store.getState().plays[play.id]).toEqual(play);
  });
});

describe('deletePlay', () => {
  it('stops the link of the play', async () => {
    const { store, services } = await createTestStore(buildPublishedSeed(play));

    await store.dispatch(deletePlay(play.id));

    expect(services.api.plays.size).toBe(0);
  });

  it('removes the play and its edit secret without waiting for the server', async () => {
    const { store } = await createTestStore(buildPublishedSeed(play));

    void store.dispatch(deletePlay(play.id));

    const { plays, editSecrets } = store.getState();
    expect({ plays, editSecrets }).toEqual({ plays: {}, editSecrets: {} });
  });
});

describe('retryPendingUnpublishes', () => {
  async function deletePlayOffline() {
    const { store, services } = await createTestStore(buildPublishedSeed(play));
    services.api.failure = { kind: 'offline' };
    await store.dispatch(deletePlay(play.id));
    await store.dispatch(flushAutosave());
    services.api.failure = null;
    return { store, services };
  }

  it('stops the link of a play that was deleted offline before a relaunch', async () => {
    const { services } = await deletePlayOffline();
    const relaunched = await createTestStore({ services });

    await relaunched.store.dispatch(retryPendingUnpublishes());

    expect(services.api.plays.size).toBe(0);
  });

  it('keeps the link of a deleted play that is in the library again', async () => {
    const { store, services } = await deletePlayOffline();
    store.dispatch(playAdded(play));

    await store.dispatch(retryPendingUnpublishes());

    expect(services.api.plays.has(PUBLIC_ID)).toBe(true);
  });

  it.each([
    { failure: null, expectedCount: 0 },
    { failure: { kind: 'notFound' }, expectedCount: 0 },
    { failure: { kind: 'unauthorized' }, expectedCount: 0 },
    { failure: { kind: 'timeout' }, expectedCount: 1 },
    { failure: { kind: 'rateLimited' }, expectedCount: 1 },
    { failure: { kind: 'serverError' }, expectedCount: 1 },
  ] as const)(
    'leaves $expectedCount queued after the failure $failure',
    async ({ failure, expectedCount }) => {
      const { services } = buildPublishedSeed(play);
      const { store } = await createTestStore({ services });
      services.api.failure = failure;

      await store.dispatch(queueUnpublishes([{ publicId: PUBLIC_ID, editSecret: EDIT_SECRET }]));

      expect(store.getState().pendingUnpublishes).toHaveLength(expectedCount);
    },
  );
});
