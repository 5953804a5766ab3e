import type { Result } from '@/domain/result';
import { flushAutosave } from '@/store/persistence/autosave';
import type { AppThunk } from '@/store/store';

import type { BackupConflict, BackupFailure } from './backupFailure';
import { backupStateCleared } from './backupSlice';
import { downloadBackup } from './downloadBackup';

/**
 * Deletes the cloud backup if its ETag is `etag`, or if this device uploaded it. The library and the
 * backup code stay on the device.
 */
export function deleteCloudBackup(
  backupCode: string,
  etag: string,
): AppThunk<Promise<Result<null, BackupFailure | BackupConflict>>> {
  return async (dispatch, _getState, { api }) => {
    const result = await api.deleteBackup(backupCode, etag);

    // `unauthorized` means that no backup has this code: another device has already deleted it.
    if (result.ok || result.failure.kind === 'unauthorized') {
      dispatch(backupStateCleared());
      await dispatch(flushAutosave());
      return { ok: true, value: null };
    }
    if (result.failure.kind !== 'preconditionFailed') return result;

    const download = await dispatch(downloadBackup(backupCode));
    if (!download.ok) return download;
    const backup = download.value;
    if (!backup.isUnconfirmedUpload) return { ok: false, failure: { kind: 'conflict', backup } };
    return dispatch(deleteCloudBackup(backupCode, backup.etag));
  };
}
