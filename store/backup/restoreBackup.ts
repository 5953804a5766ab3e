import type { Result } from '@/domain/result';
import type { Library } from '@/domain/schemas/library';
import { mergeDeviceLinks } from '@/domain/sharing/links';
import { scaleProgress, type ProgressListener } from '@/domain/timeSlices';
import { stageBackupCode } from '@/services/storage/backupCodeStorage';
import { classifyStorageError } from '@/services/storage/keyValueStorage';
import { replaceLibrary } from '@/services/storage/replaceLibrary';
import { deviceStateLoaded, freezePlays, libraryLoaded } from '@/store/loadActions';
import { loadSucceeded } from '@/store/persistence/persistenceSlice';
import { reconcileRestoredLinks } from '@/store/sharing/stopLinks';
import type { AppThunk } from '@/store/store';

import type { BackupFailure } from './backupFailure';
import type { CloudBackup } from './downloadBackup';
import { loadBackupCode } from './loadBackupCode';

/**
 * Atomically replaces the device's library and backup code with those of `backup`, whose content is
 * `restoredLibrary`. The device keeps its links and its unreadable records.
 */
export function restoreBackup(
  backup: CloudBackup,
  restoredLibrary: Library,
  onProgress?: ProgressListener,
): AppThunk<Promise<Result<null, BackupFailure>>> {
  return async (dispatch, _getState, { secureStorage, autosave }) => {
    // Loading the code commits any that an interrupted restore staged, before this one replaces it.
    const currentCode = await dispatch(loadBackupCode());
    if (!currentCode.ok) return currentCode;
    const staged = await stageBackupCode(secureStorage, backup);
    if (!staged.ok) return staged;

    try {
      await autosave.runExclusive(() =>
        dispatch(switchLibrary(backup, restoredLibrary, onProgress)),
      );
    } catch (error) {
      console.warn('Failed to store the restored library', error);
      return { ok: false, failure: classifyStorageError(error) };
    }

    // If this fails to commit the staged code, the next load of the code does.
    await dispatch(loadBackupCode());
    // Not awaited, because each request can take 10 s.
    void dispatch(reconcileRestoredLinks());
    return { ok: true, value: null };
  };
}

function switchLibrary(
  { etag, uploadedAt }: CloudBackup,
  restoredLibrary: Library,
  onProgress?: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, autosave }) => {
    await freezePlays(restoredLibrary, scaleProgress(onProgress, 0, 0.2));

    const state = getState();
    const backup = { etag, lastBackupAt: uploadedAt, lastRestoreAt: new Date().toISOString() };
    const storedData = { ...state, ...mergeDeviceLinks(restoredLibrary, state.links), backup };
    const { generation, unreadableRecords } = await replaceLibrary(
      storage,
      storedData,
      state.persistence.unreadableRecords,
      scaleProgress(onProgress, 0.2, 1),
    );
    autosave.resetBaseline(generation, storedData);
    // A publish or a stop can have changed the links during the write. Autosave stores the difference.
    dispatch(libraryLoaded(mergeDeviceLinks(restoredLibrary, getState().links)));
    dispatch(deviceStateLoaded({ backup }));
    dispatch(loadSucceeded({ unreadableRecords }));
  };
}
