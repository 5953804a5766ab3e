import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { readBackupCode } from '@/services/storage/backupCodeStorage';

interface BackupCodeState {
  /** Null before the first backup, and until the code has been read. */
  backupCode: string | null;
  hasReadFailed: boolean;
  reloadBackupCode: () => void;
}

/** Reads this phone's backup code. The store never holds it, so autosave cannot write it. */
export function useBackupCode(): BackupCodeState {
  const { secureStorage } = useServices();
  const [backupCode, setBackupCode] = useState<string | null>(null);
  const [hasReadFailed, setHasReadFailed] = useState(false);

  const reloadBackupCode = useCallback(() => {
    void readBackupCode(secureStorage).then((result) => {
      setHasReadFailed(!result.ok);
      setBackupCode(result.ok ? result.backupCode : null);
    });
  }, [secureStorage]);

  useEffect(reloadBackupCode, [reloadBackupCode]);

  return { backupCode, hasReadFailed, reloadBackupCode };
}
