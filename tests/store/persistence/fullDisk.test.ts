import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { FakeStorage } from '@/dev/fakes/fakeStorage';
import { flushAutosave } from '@/store/persistence/autosave';
import { playAdded } from '@/store/plays/playsSlice';
import { deletePlays } from '@/store/plays/playThunks';
import { buildPlay, buildToken } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { buildPublishedPlay, buildPublishedSeed } from '@/tests/support/sharingBuilders';

const tokens = Array.from({ length: 10 }, () => buildToken());

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('stores an unsaved play in the room that deleting another makes', async () => {
  const [deletedPlay, unsavedPlay] = [buildPublishedPlay({ tokens }), buildPlay()];
  const { store, services } = await createTestStore(buildPublishedSeed(deletedPlay));
  services.api.failure = { kind: 'offline' };
  services.storage.fillDisk();
  store.dispatch(playAdded(unsavedPlay));
  await store.dispatch(flushAutosave());

  await store.dispatch(deletePlays([deletedPlay.id]));
  await store.dispatch(flushAutosave());

  const nextLaunch = await createTestStore({ services });
  expect(Object.values(nextLaunch.store.getState().plays)).toEqual([unsavedPlay]);
});

describe('a retry after iOS fails to write its manifest', () => {
  /** As in RNCAsyncStorage.mm, a call writes the manifest only if it changes the copy in memory. */
  class ManifestStorage extends FakeStorage {
    isManifestWritable = true;
    manifestOnDisk = '';

    setItem(key, value) {
      return this.multiSet([[key, value]]);
    }

    async multiSet(entries) {
      const isChanged = entries.some(
        ([key, value]) => value.length <= 1024 || !this.values.has(key),
      );
      await super.multiSet(entries);
      if (isChanged) this.writeManifest();
    }

    async multiRemove(keys) {
      const isChanged = keys.some((key) => this.values.has(key));
      await super.multiRemove(keys);
      if (isChanged) this.writeManifest();
    }

    writeManifest() {
      if (!this.isManifestWritable) throw new Error('Failed to write manifest file.');
      this.manifestOnDisk = [...this.values.keys()].join();
    }
  }

  const storedPlay = buildPlay({ tokens });

  async function getManifestAfterRetry(action) {
    const storage = new ManifestStorage();
    const services = { ...createFakeServices(), storage };
    const { store } = await createTestStore({ plays: [storedPlay], services });
    storage.isManifestWritable = false;
    await store.dispatch(action);
    await store.dispatch(flushAutosave());
    storage.isManifestWritable = true;
    await store.dispatch(flushAutosave());
    return storage.manifestOnDisk;
  }

  it('stores the key of a new play', async () => {
    const play = buildPlay({ tokens });

    expect(await getManifestAfterRetry(playAdded(play))).toContain(play.id);
  });

  it('removes the key of a deleted play', async () => {
    expect(await getManifestAfterRetry(deletePlays([storedPlay.id]))).not.toContain(storedPlay.id);
  });
});
