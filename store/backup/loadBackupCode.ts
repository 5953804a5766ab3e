import { readBackupCode, type SecureStorageResult } from '@/services/storage/backupCodeStorage';
import type { AppThunk } from '@/store/store';

import { backupStateCleared } from './backupSlice';

/** Reads the device's backup code. The store never holds it, so autosave cannot write it. */
export function loadBackupCode(): AppThunk<Promise<SecureStorageResult<string | null>>> {
  return async (dispatch, getState, { secureStorage }) => {
    const { etag } = getState().backup;
    const result = await readBackupCode(secureStorage, etag);
    // Android's device transfer copies the records without the code, which leaves no usable backup.
    const isCodeMissing = result.ok && result.value === null && etag !== null;
    if (isCodeMissing) dispatch(backupStateCleared());
    return result;
  };
}
