import { createBackupCode } from '@/domain/backup/backupCode';
import { createBackupDocument, parseBackupDocument } from '@/domain/backup/backupDocument';
import { countRecords, hasRecords } from '@/domain/library/recordCounts';
import { EMPTY_LIBRARY } from '@/domain/schemas/library';
import type { BackupPrecondition } from '@/services/api/apiClient';
import { readBackupCode, writeBackupCode } from '@/services/storage/backupCodeStorage';
import { flushAutosave } from '@/store/persistence/flushAutosave';
import type { RootState } from '@/store/rootReducer';
import type { AppThunk } from '@/store/store';

import type { BackupFailure } from './backupFailure';
import { backupUploaded } from './backupSlice';

/** A reason why the cloud backup may hold records that this upload would erase. */
export type DataLossRisk = 'emptyLibrary' | 'unreadableRecords';

/** The coach's answers to the outcomes of earlier attempts. */
export interface BackupOptions {
  /** `replace` after a `conflict`; `create` after `backupMissing`. */
  precondition?: BackupPrecondition;
  isDataLossConfirmed?: boolean;
}

export type BackupOutcome =
  | { kind: 'uploaded'; backupCode: string; isFirstBackup: boolean }
  | { kind: 'confirmationRequired'; risk: DataLossRisk; precondition: BackupPrecondition }
  | { kind: 'conflict'; backupCode: string }
  | { kind: 'backupMissing' }
  | { kind: 'failed'; failure: BackupFailure };

const SECURE_STORAGE_FAILURE: BackupOutcome = {
  kind: 'failed',
  failure: { kind: 'secureStorageUnavailable' },
};

function findDataLossRisk(state: RootState): DataLossRisk | null {
  const { unreadableRecords } = state.persistence;
  if (unreadableRecords.some((record) => record.kind in EMPTY_LIBRARY)) return 'unreadableRecords';
  return hasRecords(countRecords(state)) ? null : 'emptyLibrary';
}

export function backUpLibrary(options: BackupOptions = {}): AppThunk<Promise<BackupOutcome>> {
  return async (dispatch, getState, { api, secureStorage }) => {
    const stored = await readBackupCode(secureStorage);
    if (!stored.ok) return SECURE_STORAGE_FAILURE;

    const state = getState();
    // An ETag is valid only with the code that it was issued for.
    const etag = stored.backupCode === null ? null : state.backup.etag;
    const precondition: BackupPrecondition =
      options.precondition ?? (etag === null ? { kind: 'create' } : { kind: 'match', etag });

    const risk = precondition.kind === 'create' ? null : findDataLossRisk(state);
    if (risk && !options.isDataLossConfirmed) {
      return { kind: 'confirmationRequired', risk, precondition };
    }

    // A document that a restore would reject must not replace one that it accepts.
    const document = createBackupDocument(state);
    if (!parseBackupDocument(document).ok) {
      return { kind: 'failed', failure: { kind: 'invalidLibrary' } };
    }

    // A new code is stored before the request, so a lost response leaves no unreachable backup.
    const backupCode = stored.backupCode ?? createBackupCode();
    if (stored.backupCode === null && !(await writeBackupCode(secureStorage, backupCode)).ok) {
      return SECURE_STORAGE_FAILURE;
    }

    const result = await api.uploadBackup(backupCode, document, precondition);
    if (!result.ok) {
      if (result.failure.kind === 'preconditionFailed') return { kind: 'conflict', backupCode };
      if (result.failure.kind === 'unauthorized') return { kind: 'backupMissing' };
      return { kind: 'failed', failure: result.failure };
    }

    dispatch(backupUploaded({ etag: result.value.etag, uploadedAt: new Date().toISOString() }));
    await dispatch(flushAutosave());
    return { kind: 'uploaded', backupCode, isFirstBackup: etag === null };
  };
}
