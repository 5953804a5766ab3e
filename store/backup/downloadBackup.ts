import {
  parseBackupDocument,
  readUploadId,
  type BackupContent,
  type DocumentFailure,
} from '@/domain/backup/parseBackupDocument';
import type { Result } from '@/domain/result';
import { scaleProgress, type ProgressListener } from '@/domain/timeSlices';
import type { ApiResult } from '@/services/api/apiClient';
import type { AppThunk } from '@/store/store';

export interface CloudBackup {
  backupCode: string;
  etag: string;
  uploadedAt: string;
  /** True if this device uploaded it, and never received the response. */
  isUnconfirmedUpload: boolean;
  content: Result<BackupContent, DocumentFailure>;
}

/** Downloads and validates the backup of `backupCode`. Changes nothing on the device. */
export function downloadBackup(
  backupCode: string,
  onProgress?: ProgressListener,
): AppThunk<Promise<ApiResult<CloudBackup>>> {
  return async (_dispatch, getState, { api }) => {
    const response = await api.downloadBackup(backupCode, scaleProgress(onProgress, 0, 0.5));
    if (!response.ok) return response;

    const { document, etag, uploadedAt } = response.value;
    const content = await parseBackupDocument(document, scaleProgress(onProgress, 0.5, 1));
    const isUnconfirmedUpload = readUploadId(document) === getState().backup.unconfirmedUploadId;
    return { ok: true, value: { backupCode, etag, uploadedAt, isUnconfirmedUpload, content } };
  };
}
