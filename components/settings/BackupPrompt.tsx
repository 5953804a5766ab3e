import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import type { BackupOptions, BackupOutcome, DataLossRisk } from '@/store/backup/backUpLibrary';

import { SaveCodeSheet } from './SaveCodeSheet';

interface BackupPromptProps {
  outcome: BackupOutcome;
  onBackUp: (options: BackupOptions) => void;
  onRestore: (backupCode: string) => void;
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

/** Asks the question that the `outcome` of a backup attempt raises, if there is one. */
export function BackupPrompt({
  outcome,
  onBackUp,
  onRestore,
  onClose,
}: BackupPromptProps): ReactElement | null {
  switch (outcome.kind) {
    case 'uploaded':
      if (!outcome.isFirstBackup) return null;
      return <SaveCodeSheet backupCode={outcome.backupCode} onClose={onClose} />;
    case 'confirmationRequired':
      return (
        <ConfirmDialog
          isOpen
          {...RISK_TEXTS[outcome.risk]}
          confirmLabel="Back up anyway"
          isDestructive
          onConfirm={() =>
            onBackUp({ precondition: outcome.precondition, isDataLossConfirmed: true })
          }
          onCancel={onClose}
        />
      );
    case 'conflict':
      return (
        <ConfirmDialog
          isOpen
          title="The cloud holds a different backup"
          message="Another phone backed up with this code, or a backup that timed out got through. Restore shows you that backup first. Replace erases it and keeps what is on this phone."
          confirmLabel="Restore"
          onConfirm={() => onRestore(outcome.backupCode)}
          secondaryAction={{
            label: 'Replace',
            isDestructive: true,
            onPress: () => onBackUp({ precondition: { kind: 'replace' } }),
          }}
          onCancel={onClose}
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
    case 'failed':
      return null;
  }
}
