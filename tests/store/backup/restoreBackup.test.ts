import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { flushAutosave } from '@/store/persistence/flushAutosave';
import { playAdded } from '@/store/plays/playsSlice';
import {
  createBackedUpPhone,
  createSecondPhone,
  downloadAndRestoreBackup,
  getLibrary,
} from '@/tests/support/backupPhones';
import { buildGame, buildPlay, buildSquad } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';

function buildRecords() {
  const squad = buildSquad();
  return { plays: [buildPlay(), buildPlay()], squads: [squad], games: [buildGame(squad)] };
}

/** Creates a phone with its own library, and a backup of a different library. */
async function prepareRestore({ isPro = false } = {}) {
  const source = await createBackedUpPhone(buildRecords());
  const { store, services } = await createSecondPhone(source.api, { ...buildRecords(), isPro });
  return {
    store,
    services,
    backupCode: source.backupCode,
    oldLibrary: getLibrary(store),
    newLibrary: getLibrary(source.store),
  };
}

async function readLibraryAfterRelaunch(services) {
  const { store } = await createTestStore({ services });
  return getLibrary(store);
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('a restore', () => {
  it('replaces the library', async () => {
    const { store, backupCode, newLibrary } = await prepareRestore();

    await downloadAndRestoreBackup(store, backupCode);

    expect(getLibrary(store)).toEqual(newLibrary);
  });

  it("makes the entered code this phone's code", async () => {
    const { store, services, backupCode } = await prepareRestore();

    await downloadAndRestoreBackup(store, backupCode);

    expect(services.secureStorage.values.get('backupCode')).toBe(backupCode);
  });

  it('reports a code that cannot be stored', async () => {
    const { store, services, backupCode } = await prepareRestore();
    services.secureStorage.failWrites();

    const result = await downloadAndRestoreBackup(store, backupCode);

    expect(result).toEqual({ ok: true, isCodeStored: false });
  });

  it('keeps the stored entitlement', async () => {
    const { store, services, backupCode } = await prepareRestore({ isPro: true });

    await downloadAndRestoreBackup(store, backupCode);

    const relaunched = await createTestStore({ services });
    expect(relaunched.store.getState().entitlement.pro).toBe(true);
  });

  it("keeps the last-backup time when the backup is this phone's own", async () => {
    const { store, backupCode } = await createBackedUpPhone(buildRecords());
    const { lastBackupAt } = store.getState().backup;
    await vi.advanceTimersByTimeAsync(60_000);

    await downloadAndRestoreBackup(store, backupCode);

    expect(store.getState().backup.lastBackupAt).toBe(lastBackupAt);
  });

  it('removes the previous records from storage', async () => {
    const { store, services, backupCode } = await prepareRestore();

    await downloadAndRestoreBackup(store, backupCode);

    expect([...services.storage.values.keys()].join()).not.toContain('records/1/');
  });
});

describe('autosave around a restore', () => {
  it('discards a change that was waiting to be saved', async () => {
    const { store, services, backupCode, newLibrary } = await prepareRestore();
    store.dispatch(playAdded(buildPlay()));

    await downloadAndRestoreBackup(store, backupCode);
    await vi.runAllTimersAsync();

    expect(await readLibraryAfterRelaunch(services)).toEqual(newLibrary);
  });

  it('discards a change whose write had failed', async () => {
    const { store, services, backupCode, newLibrary } = await prepareRestore();
    services.storage.failWrites();
    store.dispatch(playAdded(buildPlay()));
    await store.dispatch(flushAutosave());
    services.storage.clearFailures();

    await downloadAndRestoreBackup(store, backupCode);
    await vi.runAllTimersAsync();

    expect(await readLibraryAfterRelaunch(services)).toEqual(newLibrary);
  });

  it('discards a change that is flushed while the restore is writing', async () => {
    const { store, services, backupCode, newLibrary } = await prepareRestore();
    const writeEntries = services.storage.multiSet.bind(services.storage);
    vi.spyOn(services.storage, 'multiSet').mockImplementationOnce((entries) => {
      store.dispatch(playAdded(buildPlay()));
      void store.dispatch(flushAutosave());
      return writeEntries(entries);
    });

    await downloadAndRestoreBackup(store, backupCode);
    await vi.runAllTimersAsync();

    expect(await readLibraryAfterRelaunch(services)).toEqual(newLibrary);
  });

  it('saves a change made after the restore', async () => {
    const play = buildPlay();
    const { store, services, backupCode } = await prepareRestore();
    await downloadAndRestoreBackup(store, backupCode);

    store.dispatch(playAdded(play));
    await vi.runAllTimersAsync();

    expect((await readLibraryAfterRelaunch(services)).plays[play.id]).toEqual(play);
  });
});

describe('an interrupted restore', () => {
  // A restore stores 4 library records, 2 device records and the pointer, then removes 4 records.
  it.each([0, 1, 2, 3, 4, 5, 6])('leaves the old library after %i writes', async (writeCount) => {
    const { store, services, backupCode, oldLibrary } = await prepareRestore();
    services.storage.failWritesAfter(writeCount);

    await downloadAndRestoreBackup(store, backupCode);

    expect(await readLibraryAfterRelaunch(services)).toEqual(oldLibrary);
  });

  it.each([7, 8, 9, 10, 11, 12])('leaves the new library after %i writes', async (writeCount) => {
    const { store, services, backupCode, newLibrary } = await prepareRestore();
    services.storage.failWritesAfter(writeCount);

    await downloadAndRestoreBackup(store, backupCode);

    expect(await readLibraryAfterRelaunch(services)).toEqual(newLibrary);
  });

  it('leaves the old library when the pointer write takes effect but rejects', async () => {
    const { store, services, backupCode, oldLibrary } = await prepareRestore();
    vi.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      services.storage.values.set(key, value);
      throw new Error('Failed to write the manifest');
    });

    await downloadAndRestoreBackup(store, backupCode);

    expect(await readLibraryAfterRelaunch(services)).toEqual(oldLibrary);
  });

  it('changes no state', async () => {
    const { store, services, backupCode } = await prepareRestore();
    const previousState = store.getState();
    services.storage.failWritesAfter(5);

    await downloadAndRestoreBackup(store, backupCode);

    expect(store.getState()).toBe(previousState);
  });

  it('does not store the entered code', async () => {
    const { store, services, backupCode } = await prepareRestore();
    services.storage.failWritesAfter(5);

    await downloadAndRestoreBackup(store, backupCode);

    expect(services.secureStorage.values.size).toBe(0);
  });

  it('adds none of its records to the next restore', async () => {
    const { store, services, backupCode } = await prepareRestore();
    services.storage.failWritesAfter(5);
    await downloadAndRestoreBackup(store, backupCode);
    services.storage.clearFailures();
    const other = await createBackedUpPhone({ plays: [buildPlay()] });
    services.api.backups.set(other.backupCode, other.api.backups.get(other.backupCode));

    await downloadAndRestoreBackup(store, other.backupCode);

    expect(await readLibraryAfterRelaunch(services)).toEqual(getLibrary(other.store));
  });
});
