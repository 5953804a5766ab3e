import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import type { SecureStorageResult } from '@/services/storage/backupCodeStorage';
import { loadBackupCode } from '@/store/backup/loadBackupCode';

interface BackupCodeState {
  /** Null until a backup has succeeded, and until the code has been read. */
  backupCode: string | null;
  hasReadFailed: boolean;
  reloadBackupCode: () => void;
}

/** Reads the device's backup code, and again after each backup or restore. */
export function useBackupCode(): BackupCodeState {
  const dispatch = useAppDispatch();
  const { etag, unconfirmedUploadId } = useAppSelector((state) => state.backup);
  const [result, setResult] = useState<SecureStorageResult<string | null>>({
    ok: true,
    value: null,
  });

  const reloadBackupCode = useCallback(() => {
    void dispatch(loadBackupCode()).then(setResult);
  }, [dispatch]);

  useEffect(reloadBackupCode, [reloadBackupCode, etag]);

  const isFirstUploadUnconfirmed = etag === null && unconfirmedUploadId !== undefined;
  return {
    backupCode: result.ok && !isFirstUploadUnconfirmed ? result.value : null,
    hasReadFailed: !result.ok,
    reloadBackupCode,
  };
}
