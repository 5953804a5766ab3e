import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { FakeApiClient } from '@/dev/fakes/fakeApiClient';
import { isLinkUpToDate } from '@/domain/sharing/links';
import { playAdded } from '@/store/plays/playsSlice';
import { publishPlay } from '@/store/sharing/publishPlay';
import { deletePlay } from '@/store/sharing/unpublishThunks';
import { buildPlay, buildToken } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import {
  buildPublishedPlay,
  buildPublishedSeed,
  getPublishedLabels,
} from '@/tests/support/sharingBuilders';

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-02-01T09:00:00.000Z') });
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Runs `callback` after the app has sent `POST /plays` and before the server handles it. */
function interceptCreateRequest(api: FakeApiClient, callback: () => unknown) {
  const createPlay = api.createPlay.bind(api);
  vi.spyOn(api, 'createPlay').mockImplementation(async (snapshot, editSecret) => {
    await callback();
    return createPlay(snapshot, editSecret);
  });
}

describe('the first publish', () => {
  const play = buildPlay({ tokens: [buildToken({ label: 'Sam' })] });

  it('changes only the publication fields of the play', async () => {
    const { store, services } = await createTestStore({ plays: [play] });

    await store.dispatch(publishPlay(play.id, true));

    const [publicId] = services.api.plays.keys();
    expect(store.getState().plays[play.id]).toEqual({
      ...play,
      publicId,
      publishedAt: '2027-02-01T09:00:00.000Z',
      showPlayerNames: true,
    });
  });

  it.each([
    { showPlayerNames: true, expectedLabel: 'Sam' },
    { showPlayerNames: false, expectedLabel: '' },
    { showPlayerNames: undefined, expectedLabel: '' },
  ])(
    'uploads the label $expectedLabel when showPlayerNames is $showPlayerNames',
    async ({ showPlayerNames, expectedLabel }) => {
      const { store, services } = await createTestStore({ plays: [play] });

      await store.dispatch(publishPlay(play.id, showPlayerNames));

      expect(getPublishedLabels(services.api)).toEqual([expectedLabel]);
    },
  );

  it('saves the edit secret before the request', async () => {
    const { store, services } = await createTestStore({ plays: [play] });
    let savedSecrets = {};
    interceptCreateRequest(services.api, async () => {
      const relaunched = await createTestStore({ services });
      savedSecrets = relaunched.store.getState().editSecrets;
    });

    await store.dispatch(publishPlay(play.id));

    const [publishedPlay] = services.api.plays.values();
    expect(savedSecrets).toStrictEqual({ [play.id]: publishedPlay?.editSecret });
  });

  it('sends no request when the edit secret cannot be saved', async () => {
    const { store, services } = await createTestStore({ plays: [play] });
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    services.storage.failWrites();

    await store.dispatch(publishPlay(play.id));

    expect(services.api.plays.size).toBe(0);
  });

  it('makes one link when it is retried after a lost response and a relaunch', async () => {
    const { store, services } = await createTestStore({ plays: [play] });
    services.api.isResponseLost = true;
    await store.dispatch(publishPlay(play.id));
    services.api.isResponseLost = false;
    const relaunched = await createTestStore({ services });

    await relaunched.store.dispatch(publishPlay(play.id));

    const publicId = relaunched.store.getState().plays[play.id]?.publicId;
    expect([...services.api.plays.keys()]).toEqual([publicId]);
  });

  it('gives each play its own link', async () => {
    const otherPlay = buildPlay();
    const { store, services } = await createTestStore({ plays: [play, otherPlay] });
    await store.dispatch(publishPlay(play.id));

    await store.dispatch(publishPlay(otherPlay.id));

    expect(services.api.plays.size).toBe(2);
  });

  it.each(['offline', 'timeout', 'serverError'] as const)(
    'leaves the play unchanged after the failure %s',
    async (kind) => {
      const { store, services } = await createTestStore({ plays: [play] });
      services.api.failure = { kind };

      await store.dispatch(publishPlay(play.id, true));

      expect(store.getState().plays[play.id]).toEqual(play);
    },
  );

  it('counts an edit during the request as not yet published', async () => {
    const { store, services } = await createTestStore({ plays: [play] });
    interceptCreateRequest(services.api, () => {
      vi.advanceTimersByTime(100);
      store.dispatch(playAdded({ ...play, name: 'Flex', updatedAt: new Date().toISOString() }));
      vi.advanceTimersByTime(100);
    });

    await store.dispatch(publishPlay(play.id));

    expect(Object.values(store.getState().plays).map(isLinkUpToDate)).toEqual([false]);
  });

  it('leaves no link when the play is deleted during the request', async () => {
    const { store, services } = await createTestStore({ plays: [play] });
    interceptCreateRequest(services.api, () => store.dispatch(deletePlay(play.id)));

    await store.dispatch(publishPlay(play.id));

    expect(services.api.plays.size).toBe(0);
  });

  it('cancels a second publish while the first is in flight', async () => {
    const { store } = await createTestStore({ plays: [play] });

    const results = await Promise.all([
      store.dispatch(publishPlay(play.id, false)),
      store.dispatch(publishPlay(play.id, true)),
    ]);

    expect(results.map((result) => result.status)).toEqual(['published', 'cancelled']);
  });
});

describe('a republish', () => {
  const play = buildPublishedPlay({
    tokens: [buildToken({ label: 'Sam' })],
    showPlayerNames: true,
  });

  it('writes no new edit secret when the stored one has not loaded', async () => {
    const publishedPlay = buildPublishedPlay();
    const { store } = await createTestStore({ plays: [publishedPlay] });

    await store.dispatch(publishPlay(publishedPlay.id));

    expect(store.getState().editSecrets).toEqual({});
  });

  it('keeps the stored names choice', async () => {
    const { store, services } = await createTestStore(buildPublishedSeed(play));

    await store.dispatch(publishPlay(play.id));

    expect(getPublishedLabels(services.api)).toEqual(['Sam']);
  });

  it('stores a new link when the server no longer has the old one', async () => {
    const { store, services } = await createTestStore(buildPublishedSeed(play));
    services.api.plays.clear();

    await store.dispatch(publishPlay(play.id));

    expect([...services.api.plays.keys()]).toEqual([store.getState().plays[play.id]?.publicId]);
  });

  it('keeps the names choice when the request to change it fails', async () => {
    const { store, services } = await createTestStore(buildPublishedSeed(play));
    services.api.failure = { kind: 'offline' };

    await store.dispatch(publishPlay(play.id, false));

    expect(store.getState().plays[play.id]).toEqual(play);
  });
});
