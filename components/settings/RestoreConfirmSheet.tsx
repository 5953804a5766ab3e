import { useState, type ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Banner } from '@/components/shared/Banner';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { ListItem } from '@/components/shared/ListItem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { describeRestoreEffects } from '@/domain/backup/describeRestoreEffects';
import { countRecords, formatRecordCounts, hasRecords } from '@/domain/library/recordCounts';
import { useAppDispatch, useAppStore } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import type { Notice } from '@/services/notifications/notifications';
import { describeBackupFailure, type BackupFailure } from '@/store/backup/backupFailure';
import type { DownloadedBackup } from '@/store/backup/downloadBackup';
import { restoreBackup } from '@/store/backup/restoreBackup';

interface RestoreConfirmSheetProps {
  backup: DownloadedBackup;
  currentCode: string | null;
  onClose: () => void;
}

const RESTORED_NOTICE: Notice = { kind: 'success', title: 'Backup restored' };
const CODE_NOT_STORED_NOTICE: Notice = {
  kind: 'warning',
  title: "Restored, but the code wasn't saved",
  message: 'Restore again to back up with this code.',
};

export function RestoreConfirmSheet({
  backup,
  currentCode,
  onClose,
}: RestoreConfirmSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { notifications } = useServices();
  // Read once, so that the sheet does not change while the restore replaces the state.
  const [currentState] = useState(() => store.getState());
  const [isRestoring, setIsRestoring] = useState(false);
  const [failure, setFailure] = useState<BackupFailure | null>(null);

  const currentCounts = countRecords(currentState);
  const effects = describeRestoreEffects(
    { library: currentState, backupCode: currentCode },
    backup,
  );

  async function handleConfirm(): Promise<void> {
    setFailure(null);
    setIsRestoring(true);
    const result = await dispatch(restoreBackup(backup));
    setIsRestoring(false);
    if (result.ok) {
      notifications.showNotice(result.isCodeStored ? RESTORED_NOTICE : CODE_NOT_STORED_NOTICE);
      onClose();
    } else {
      setFailure(result.failure);
    }
  }

  function handleClose(): void {
    if (!isRestoring) onClose();
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Cancel"
        variant="secondary"
        isDisabled={isRestoring}
        onPress={onClose}
        className="grow"
      />
      <Button
        label={hasRecords(currentCounts) ? 'Replace and restore' : 'Restore'}
        variant={hasRecords(currentCounts) ? 'danger' : 'primary'}
        isLoading={isRestoring}
        onPress={() => void handleConfirm()}
        className="grow"
      />
    </ButtonRow>
  );

  return (
    <BottomSheet isOpen title="Restore this backup?" onClose={handleClose} footer={footer}>
      {failure && (
        <Banner tone="danger" title="Can't restore" message={describeBackupFailure(failure)} />
      )}
      <Card hasDividers>
        <ListItem
          icon="cloud-outline"
          title="In the backup"
          subtitle={formatRecordCounts(countRecords(backup.library))}
        />
        <ListItem
          icon="cellphone"
          title="On this phone now"
          subtitle={formatRecordCounts(currentCounts)}
        />
      </Card>
      {effects.length > 0 && <Banner message={effects.join('\n\n')} />}
    </BottomSheet>
  );
}
