import type { ReactElement } from 'react';

import { Banner } from '@/components/shared/Banner';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { describeBackupFailure } from '@/store/backup/backupFailure';
import type { BackupOptions, BackupResult, DataLossRisk } from '@/store/backup/backUpLibrary';

import { BackupConflictSheet } from './BackupConflictSheet';
import { SaveCodeSheet } from './SaveCodeSheet';

interface BackupOutcomeProps {
  result: BackupResult;
  onBackUp: (options: BackupOptions) => void;
  onClose: () => void;
}

const RISK_TEXTS: Record<DataLossRisk, { title: string; message: string }> = {
  emptyLibrary: {
    title: 'Empty your cloud backup?',
    message:
      'This phone has no plays, squads or games. Backing up now erases everything in your cloud backup.',
  },
  unreadableRecords: {
    title: 'Back up with items missing?',
    message:
      "Some items on this phone can't be opened. If your cloud backup has them, backing up now erases them there.",
  },
};

/** Shows what a backup attempt leaves for the coach: a code to save, a question or a failure. */
export function BackupOutcome({
  result,
  onBackUp,
  onClose,
}: BackupOutcomeProps): ReactElement | null {
  if (result.ok) {
    const { backupCode, isFirstBackup } = result.value;
    return isFirstBackup ? <SaveCodeSheet backupCode={backupCode} onClose={onClose} /> : null;
  }

  const { failure } = result;
  switch (failure.kind) {
    case 'dataLossRisk':
      return (
        <ConfirmDialog
          isOpen
          {...RISK_TEXTS[failure.risk]}
          confirmLabel="Back up anyway"
          isDestructive
          onConfirm={() =>
            onBackUp({ precondition: failure.precondition, isDataLossConfirmed: true })
          }
          onCancel={onClose}
        />
      );
    case 'conflict':
      return (
        <BackupConflictSheet
          backup={failure.backup}
          onReplace={() =>
            onBackUp({
              precondition: { kind: 'match', etag: failure.backup.etag },
              isDataLossConfirmed: true,
            })
          }
          onClose={onClose}
        />
      );
    case 'backupMissing':
      return (
        <ConfirmDialog
          isOpen
          title="Your cloud backup was deleted"
          message="Another phone with this code deleted it. Everything on this phone is still here."
          confirmLabel="Start a new backup"
          onConfirm={() => onBackUp({ precondition: { kind: 'create' } })}
          onCancel={onClose}
        />
      );
    default:
      return (
        <Banner tone="danger" title="Can't back up" message={describeBackupFailure(failure)} />
      );
  }
}
