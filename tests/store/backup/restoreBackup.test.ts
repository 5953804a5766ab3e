import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { flushAutosave } from '@/store/persistence/autosave';
import { playAdded } from '@/store/plays/playsSlice';
import {
  createBackedUpDevice,
  createSecondDevice,
  downloadAndRestoreBackup,
  getLibrary,
} from '@/tests/support/backupDevices';
import { buildGame, buildPlay, buildSquad } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';

function buildRecords() {
  const squad = buildSquad();
  return { plays: [buildPlay(), buildPlay()], squads: [squad], games: [buildGame(squad)] };
}

/** Creates a device with its own library, and a backup of a different library. */
async function prepareRestore({ isPro = false } = {}) {
  const source = await createBackedUpDevice(buildRecords());
  const { store, services } = await createSecondDevice(source.api, { ...buildRecords(), isPro });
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

  it("makes the entered code this device's code", async () => {
    const { store, services, backupCode } = await prepareRestore();

    await downloadAndRestoreBackup(store, backupCode);

    expect(services.secureStorage.values.get('backupCode')).toBe(backupCode);
  });

  it('keeps the stored entitlement', async () => {
    const { store, services, backupCode } = await prepareRestore({ isPro: true });

    await downloadAndRestoreBackup(store, backupCode);

    const nextLaunch = await createTestStore({ services });
    expect(nextLaunch.store.getState().entitlement.pro).toBe(true);
  });

  it('takes the time of the last backup from the server', async () => {
    const { store, services, backupCode } = await prepareRestore();
    await vi.advanceTimersByTimeAsync(60_000);

    await downloadAndRestoreBackup(store, backupCode);

    expect(store.getState().backup.lastBackupAt).toBe(
      services.api.backups.get(backupCode).uploadedAt,
    );
  });

  it('removes the previous records from storage', async () => {
    const { store, services, backupCode, oldLibrary } = await prepareRestore();
    const [oldPlayId] = Object.keys(oldLibrary.plays);

    await downloadAndRestoreBackup(store, backupCode);

    expect([...services.storage.values.keys()].join()).not.toContain(oldPlayId);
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
