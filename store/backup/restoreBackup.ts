import type { DeviceState } from '@/domain/schemas/deviceState';
import { mergeDeviceLinks } from '@/domain/sharing/links';
import { writeBackupCode } from '@/services/storage/backupCodeStorage';
import { replaceLibrary } from '@/services/storage/replaceLibrary';
import { deviceStateLoaded, libraryLoaded } from '@/store/loadActions';
import { loadSucceeded } from '@/store/persistence/persistenceSlice';
import type { RootState } from '@/store/rootReducer';
import { reconcileRestoredLinks } from '@/store/sharing/stopLinks';
import type { AppThunk } from '@/store/store';

import type { BackupFailure } from './backupFailure';
import type { DownloadedBackup } from './downloadBackup';

type RestoreResult = { ok: true; isCodeStored: boolean } | { ok: false; failure: BackupFailure };

function buildRestoredDeviceState(state: RootState, { etag }: DownloadedBackup): DeviceState {
  return {
    entitlement: state.entitlement,
    lastFormation: state.lastFormation,
    backup: {
      etag,
      lastBackupAt: etag === state.backup.etag ? state.backup.lastBackupAt : null,
      lastRestoreAt: new Date().toISOString(),
    },
  };
}

/** Atomically replaces the library with `backup`, and keeps the device's links. */
export function restoreBackup(backup: DownloadedBackup): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, { storage, secureStorage, autosave }) => {
    try {
      await autosave.runExclusive(async () => {
        const library = mergeDeviceLinks(backup.library, getState().links);
        const deviceState = buildRestoredDeviceState(getState(), backup);
        const generation = await replaceLibrary(storage, library, deviceState);
        dispatch(libraryLoaded(library));
        dispatch(deviceStateLoaded({ ...deviceState, entitlement: getState().entitlement }));
        autosave.resetBaseline(generation);
        dispatch(loadSucceeded({ unreadableRecords: [] }));
      });
    } catch (error) {
      console.warn('Failed to store the restored library', error);
      return { ok: false, failure: { kind: 'storageFull' } };
    }

    const { ok: isCodeStored } = await writeBackupCode(secureStorage, backup.backupCode);
    // Not awaited, because each request can take 10 s.
    void dispatch(reconcileRestoredLinks());
    return { ok: true, isCodeStored };
  };
}
