import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { readStoredData } from '@/services/storage/readStoredData';
import { flushAutosave } from '@/store/persistence/autosave';
import { playAdded, playRemoved, publicationChanged } from '@/store/plays/playsSlice';
import { deletePlays } from '@/store/plays/playThunks';
import { buildPlay, buildSquad } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import {
  buildPublishedPlay,
  buildPublishedSeed,
  EDIT_SECRET,
  PUBLIC_ID,
} from '@/tests/support/sharingBuilders';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function readStoredPlays({ storage }: FakeServices) {
  const { library } = await readStoredData(storage);
  return Object.values(library.plays);
}

describe('autosave', () => {
  it('writes nothing after a launch without changes', async () => {
    const { services } = await createTestStore({ plays: [buildPlay()] });

    await vi.advanceTimersByTimeAsync(60_000);

    expect(services.storage.writtenKeys).toEqual([]);
  });

  it.each([
    { description: 'has not stored', elapsedMs: 499, isStored: false },
    { description: 'has stored', elapsedMs: 500, isStored: true },
  ])('$description a change after $elapsedMs ms', async ({ elapsedMs, isStored }) => {
    const play = buildPlay();
    const { store, services } = await createTestStore();
    store.dispatch(playAdded(play));

    await vi.advanceTimersByTimeAsync(elapsedMs);

    expect(await readStoredPlays(services)).toEqual(isStored ? [play] : []);
  });

  it('writes only the play that changed', async () => {
    const play = buildPlay();
    const { store, services } = await createTestStore({
      plays: [buildPlay(), play, buildPlay()],
      squads: [buildSquad()],
    });

    store.dispatch(publicationChanged({ playId: play.id, publicId: PUBLIC_ID }));
    await vi.advanceTimersByTimeAsync(500);

    expect(services.storage.writtenKeys).toEqual([expect.stringContaining(play.id)]);
  });

  it('does not postpone the save for a second change', async () => {
    const play = buildPlay();
    const { store, services } = await createTestStore();
    store.dispatch(playAdded(play));
    await vi.advanceTimersByTimeAsync(400);

    store.dispatch(publicationChanged({ playId: play.id, publicId: PUBLIC_ID }));
    await vi.advanceTimersByTimeAsync(100);

    expect(await readStoredPlays(services)).toMatchObject([{ publicId: PUBLIC_ID }]);
  });

  it('removes the record of a deleted play', async () => {
    const play = buildPlay();
    const { store, services } = await createTestStore({ plays: [play] });

    store.dispatch(playRemoved(play.id));
    await vi.advanceTimersByTimeAsync(500);

    expect(await readStoredPlays(services)).toEqual([]);
  });

  it('saves a change made while a write is in progress', async () => {
    const secondPlay = buildPlay();
    const { store, services } = await createTestStore();
    vi.spyOn(services.storage, 'multiSet').mockImplementationOnce(async () => {
      store.dispatch(playAdded(secondPlay));
    });

    store.dispatch(playAdded(buildPlay()));
    await vi.advanceTimersByTimeAsync(1000);

    expect(await readStoredPlays(services)).toContainEqual(secondPlay);
  });
});

describe('flushAutosave', () => {
  it('stores a change before the 500 ms have passed', async () => {
    const play = buildPlay();
    const { store, services } = await createTestStore();
    store.dispatch(playAdded(play));

    await store.dispatch(flushAutosave());

    const nextLaunch = await createTestStore({ services });
    expect(nextLaunch.store.getState().plays).toEqual({ [play.id]: play });
  });

  it('resolves to true when nothing is unsaved', async () => {
    const { store } = await createTestStore();

    expect(await store.dispatch(flushAutosave())).toBe(true);
  });

  it('resolves to false when the write fails', async () => {
    const { store, services } = await createTestStore();
    services.storage.failWrites();
    store.dispatch(playAdded(buildPlay()));

    expect(await store.dispatch(flushAutosave())).toBe(false);
  });
});

describe('after a failed write', () => {
  async function failToSavePlay(play = buildPlay()) {
    const { store, services } = await createTestStore();
    services.storage.failWrites();
    store.dispatch(playAdded(play));
    await vi.advanceTimersByTimeAsync(500);
    return { store, services };
  }

  it('reports the failure for as long as retries fail', async () => {
    const { store } = await failToSavePlay();

    await vi.advanceTimersByTimeAsync(60_000);

    expect(store.getState().persistence.hasSaveFailed).toBe(true);
  });

  it('retries without another change', async () => {
    const play = buildPlay();
    const { services } = await failToSavePlay(play);

    services.storage.clearFailures();
    await vi.advanceTimersByTimeAsync(5000);

    expect(await readStoredPlays(services)).toEqual([play]);
  });

  it('clears the report when a retry succeeds', async () => {
    const { store, services } = await failToSavePlay();

    services.storage.clearFailures();
    await vi.advanceTimersByTimeAsync(5000);

    expect(store.getState().persistence.hasSaveFailed).toBe(false);
  });

  it('removes a deleted play that a partly failed batch had stored', async () => {
    const storedPlay = buildPlay();
    const { store, services } = await createTestStore();
    services.storage.failWritesAfter(1);
    store.dispatch(playAdded(storedPlay));
    store.dispatch(playAdded(buildPlay()));
    await store.dispatch(flushAutosave());
    services.storage.clearFailures();

    store.dispatch(playRemoved(storedPlay.id));
    await store.dispatch(flushAutosave());

    expect(await readStoredPlays(services)).not.toContainEqual(storedPlay);
  });

  it("has stored a deleted play's pending stop before any removal", async () => {
    const play = buildPublishedPlay();
    const { store, services } = await createTestStore(buildPublishedSeed(play));
    services.api.failure = { kind: 'offline' };
    services.storage.failWritesAfter(1);

    await store.dispatch(deletePlays([play.id]));
    await store.dispatch(flushAutosave());

    const nextLaunch = await createTestStore({ services });
    expect(nextLaunch.store.getState().links[EDIT_SECRET].isStopPending).toBe(true);
  });
});
