import { createFakeServices } from '@/dev/fakes/createFakeServices';
import type { FakeApiClient } from '@/dev/fakes/fakeApiClient';
import { backUpLibrary } from '@/store/backup/backUpLibrary';
import { downloadBackup } from '@/store/backup/downloadBackup';
import { restoreBackup } from '@/store/backup/restoreBackup';
import type { AppStore } from '@/store/store';

import { createTestStore } from './createTestStore';
import type { SeedOptions } from './seedServices';

/** Creates a store that has made its first backup. */
export async function createBackedUpDevice(seed: SeedOptions) {
  const { store, services } = await createTestStore(seed);
  const result = await store.dispatch(backUpLibrary());
  if (!result.ok) throw new Error(`Expected an upload, got ${JSON.stringify(result.failure)}`);
  return { store, services, api: services.api, backupCode: result.value.backupCode };
}

/** Creates a store with its own storage, on the server of `api`. */
export function createSecondDevice(api: FakeApiClient, seed: SeedOptions = {}) {
  return createTestStore({ ...seed, services: { ...createFakeServices(), api } });
}

export async function downloadAndRestoreBackup(store: AppStore, backupCode: string) {
  const download = await store.dispatch(downloadBackup(backupCode));
  if (!download.ok) return download;
  const { content } = download.value;
  return content.ok
    ? store.dispatch(restoreBackup(download.value, content.value.library))
    : content;
}

export function getLibrary(store: AppStore) {
  const { plays, squads, games, collections, formations, links } = store.getState();
  return { plays, squads, games, collections, formations, links };
}
