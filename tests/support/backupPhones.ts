import { createFakeServices } from '@/dev/fakes/createFakeServices';
import type { FakeApiClient } from '@/dev/fakes/fakeApiClient';
import { backUpLibrary } from '@/store/backup/backUpLibrary';
import { downloadBackup } from '@/store/backup/downloadBackup';
import { restoreBackup } from '@/store/backup/restoreBackup';
import type { AppStore } from '@/store/store';

import { createTestStore } from './createTestStore';
import type { SeedOptions } from './seedServices';

/** Creates a store that has made its first backup. */
export async function createBackedUpPhone(seed: SeedOptions) {
  const { store, services } = await createTestStore(seed);
  const outcome = await store.dispatch(backUpLibrary());
  if (outcome.kind !== 'uploaded') throw new Error(`Expected an upload, got "${outcome.kind}"`);
  return { store, services, api: services.api, backupCode: outcome.backupCode };
}

/** Creates a store with its own storage, on the server of `api`. */
export function createSecondPhone(api: FakeApiClient, seed: SeedOptions = {}) {
  return createTestStore({ ...seed, services: { ...createFakeServices(), api } });
}

export async function downloadAndRestoreBackup(store: AppStore, backupCode: string) {
  const download = await store.dispatch(downloadBackup(backupCode));
  return download.ok ? store.dispatch(restoreBackup(download.backup)) : download;
}

export function getLibrary(store: AppStore) {
  const { plays, squads, games, collections, formations, links } = store.getState();
  return { plays, squads, games, collections, formations, links };
}
