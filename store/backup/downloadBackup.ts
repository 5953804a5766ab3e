import { parseBackupDocument } from '@/domain/backup/backupDocument';
import type { Library } from '@/domain/schemas/library';
import type { AppThunk } from '@/store/store';

import type { BackupFailure } from './backupFailure';

export interface DownloadedBackup {
  backupCode: string;
  etag: string;
  library: Library;
}

type DownloadResult =
  { ok: true; backup: DownloadedBackup } | { ok: false; failure: BackupFailure };

/** Downloads and validates the backup of `backupCode`. Changes nothing on the phone. */
export function downloadBackup(backupCode: string): AppThunk<Promise<DownloadResult>> {
  return async (_dispatch, _getState, { api }) => {
    const response = await api.downloadBackup(backupCode);
    if (!response.ok) return response;

    const { document, etag } = response.value;
    const parsed = parseBackupDocument(document);
    if (!parsed.ok) return { ok: false, failure: { kind: parsed.reason } };
    return { ok: true, backup: { backupCode, etag, library: parsed.library } };
  };
}
