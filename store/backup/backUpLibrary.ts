import { createBackupCode } from '@/domain/backup/backupCode';
import { createBackupDocument } from '@/domain/backup/backupDocument';
import { parseBackupDocument } from '@/domain/backup/parseBackupDocument';
import { createId } from '@/domain/ids';
import { hasRecords } from '@/domain/library/recordCounts';
import type { Result } from '@/domain/result';
import { scaleProgress, type ProgressListener } from '@/domain/timeSlices';
import type { BackupPrecondition } from '@/services/api/apiClient';
import { writeBackupCode } from '@/services/storage/backupCodeStorage';
import { flushAutosave } from '@/store/persistence/autosave';
import { selectUnreadableItemCount } from '@/store/persistence/persistenceSlice';
import type { RootState } from '@/store/rootReducer';
import type { AppThunk } from '@/store/store';

import type { BackupConflict, BackupFailure } from './backupFailure';
import { backupUploaded, conflictFound, uploadStarted } from './backupSlice';
import { downloadBackup } from './downloadBackup';
import { loadBackupCode } from './loadBackupCode';

/** A reason why the cloud backup may hold records that this upload would erase. */
export type DataLossRisk = 'emptyLibrary' | 'unreadableRecords';

/** A failure that the coach can resolve by answering a question. */
export type BackupQuestion =
  | BackupConflict
  | { kind: 'dataLossRisk'; risk: DataLossRisk; precondition: BackupPrecondition }
  | { kind: 'backupMissing' };

export interface BackupOptions {
  /** These two carry the coach's answer to a `BackupQuestion`. */
  precondition?: BackupPrecondition;
  isDataLossConfirmed?: boolean;
  onProgress?: ProgressListener;
}

export type BackupResult = Result<
  { backupCode: string; isFirstBackup: boolean },
  BackupFailure | BackupQuestion
>;

function findDataLossRisk(state: RootState): DataLossRisk | null {
  if (selectUnreadableItemCount(state) > 0) return 'unreadableRecords';
  return hasRecords(state) ? null : 'emptyLibrary';
}

export function backUpLibrary(options: BackupOptions = {}): AppThunk<Promise<BackupResult>> {
  return async (dispatch, getState, { api, secureStorage }) => {
    const storedCode = await dispatch(loadBackupCode());
    if (!storedCode.ok) return storedCode;

    const state = getState();
    const startedAt = new Date().toISOString();
    const { etag, unconfirmedUploadId: uploadId = createId() } = state.backup;
    const precondition: BackupPrecondition =
      options.precondition ?? (etag === null ? { kind: 'create' } : { kind: 'match', etag });

    const risk = precondition.kind === 'create' ? null : findDataLossRisk(state);
    if (risk && !options.isDataLossConfirmed) {
      return { ok: false, failure: { kind: 'dataLossRisk', risk, precondition } };
    }

    // A document that a restore would reject must not replace one that it accepts.
    const document = { ...createBackupDocument(state), uploadId };
    const parsed = await parseBackupDocument(document, scaleProgress(options.onProgress, 0, 0.1));
    if (!parsed.ok) {
      return { ok: false, failure: { kind: 'invalidLibrary', detail: parsed.failure.detail } };
    }

    // The id and a new code are stored before the request, whose response can be lost. The upload
    // goes ahead without a stored id, since a device with a full disk needs its backup most.
    dispatch(uploadStarted({ uploadId }));
    await dispatch(flushAutosave());
    const backupCode = storedCode.value ?? createBackupCode();
    if (storedCode.value === null) {
      const written = await writeBackupCode(secureStorage, backupCode);
      if (!written.ok) return written;
    }

    const onProgress = scaleProgress(options.onProgress, 0.1, 1);
    const upload = await api.uploadBackup(backupCode, document, precondition, onProgress);
    if (!upload.ok) {
      const { kind } = upload.failure;
      if (kind === 'preconditionFailed') return dispatch(resolveEtagMismatch(backupCode, options));
      return kind === 'unauthorized' ? { ok: false, failure: { kind: 'backupMissing' } } : upload;
    }

    dispatch(backupUploaded({ etag: upload.value.etag, startedAt }));
    await dispatch(flushAutosave());
    return { ok: true, value: { backupCode, isFirstBackup: etag === null } };
  };
}

/** Overwrites the cloud backup if this device uploaded it, and otherwise reports the conflict. */
function resolveEtagMismatch(
  backupCode: string,
  options: BackupOptions,
): AppThunk<Promise<BackupResult>> {
  return async (dispatch) => {
    const download = await dispatch(downloadBackup(backupCode));
    if (!download.ok) return download;

    const backup = download.value;
    if (!backup.isUnconfirmedUpload) {
      dispatch(conflictFound());
      return { ok: false, failure: { kind: 'conflict', backup } };
    }
    const precondition = { kind: 'match', etag: backup.etag } as const;
    return dispatch(backUpLibrary({ ...options, precondition }));
  };
}
