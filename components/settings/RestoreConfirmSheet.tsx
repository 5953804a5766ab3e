import { useState, type ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Banner } from '@/components/shared/Banner';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { describeRestoreEffects } from '@/domain/backup/describeRestoreEffects';
import type { BackupContent } from '@/domain/backup/parseBackupDocument';
import { hasRecords } from '@/domain/library/recordCounts';
import { useAppDispatch, useAppStore } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { describeBackupFailure, type BackupFailure } from '@/store/backup/backupFailure';
import type { CloudBackup } from '@/store/backup/downloadBackup';
import { restoreBackup } from '@/store/backup/restoreBackup';
import { selectUnreadableItemCount } from '@/store/persistence/persistenceSlice';

import { CloudBackupSummary, DeviceSummary } from './LibrarySummaries';

interface RestoreConfirmSheetProps {
  backup: CloudBackup;
  content: BackupContent;
  currentCode: string | null;
  onClose: () => void;
}

export function RestoreConfirmSheet({
  backup,
  content,
  currentCode,
  onClose,
}: RestoreConfirmSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { notifications } = useServices();
  // Read once, so that the sheet does not change while the restore replaces the state.
  const [currentState] = useState(() => store.getState());
  const [isRestoring, setIsRestoring] = useState(false);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<BackupFailure | null>(null);

  const isReplacing = hasRecords(currentState);
  const [effects] = useState(() =>
    describeRestoreEffects(
      {
        library: currentState,
        backupCode: currentCode,
        unreadableItemCount: selectUnreadableItemCount(currentState),
      },
      { backupCode: backup.backupCode, repairs: content.repairs },
    ),
  );

  async function handleConfirm(): Promise<void> {
    setFailure(null);
    setProgress(0);
    setIsRestoring(true);
    const result = await dispatch(restoreBackup(backup, content.library, setProgress));
    setIsRestoring(false);
    if (result.ok) {
      notifications.showNotice({ kind: 'success', title: 'Backup restored' });
      onClose();
    } else {
      setFailure(result.failure);
    }
  }

  function handleClose(): void {
    if (!isRestoring) onClose();
  }

  const footer = (
    <>
      {isRestoring && <ProgressBar label="Restoring" fraction={progress} />}
      <ButtonRow>
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={isRestoring}
          onPress={onClose}
          className="grow"
        />
        <Button
          label={isReplacing ? 'Replace and restore' : 'Restore'}
          variant={isReplacing ? 'danger' : 'primary'}
          isLoading={isRestoring}
          onPress={() => void handleConfirm()}
          className="grow"
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet isOpen title="Restore this backup?" onClose={handleClose} footer={footer}>
      {failure && (
        <Banner tone="danger" title="Can't restore" message={describeBackupFailure(failure)} />
      )}
      <CloudBackupSummary backup={backup} deviceLibrary={currentState} />
      <DeviceSummary
        backup={backup}
        deviceLibrary={currentState}
        actionName={isReplacing ? 'Restore' : undefined}
      />
      {effects.length > 0 && <Banner message={effects.join('\n\n')} />}
    </BottomSheet>
  );
}
