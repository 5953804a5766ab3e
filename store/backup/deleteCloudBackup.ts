import { readBackupCode } from '@/services/storage/backupCodeStorage';
import { flushAutosave } from '@/store/persistence/flushAutosave';
import type { AppThunk } from '@/store/store';

import type { BackupFailure } from './backupFailure';
import { cloudBackupDeleted } from './backupSlice';

type DeleteResult = { ok: true } | { ok: false; failure: BackupFailure };

/** Deletes the cloud copy. The library and the backup code stay on the phone. */
export function deleteCloudBackup(): AppThunk<Promise<DeleteResult>> {
  return async (dispatch, _getState, { api, secureStorage }) => {
    const stored = await readBackupCode(secureStorage);
    if (!stored.ok || stored.backupCode === null) {
      return { ok: false, failure: { kind: 'secureStorageUnavailable' } };
    }

    const result = await api.deleteBackup(stored.backupCode);
    // `unauthorized` means that no backup has this code: another phone has already deleted it.
    if (!result.ok && result.failure.kind !== 'unauthorized') return result;

    dispatch(cloudBackupDeleted());
    await dispatch(flushAutosave());
    return { ok: true };
  };
}
