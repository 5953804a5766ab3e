import { useState, type ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { ListItem } from '@/components/shared/ListItem';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppStore } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { describeBackupFailure } from '@/store/backup/backupFailure';
import { deleteCloudBackup } from '@/store/backup/deleteCloudBackup';
import type { CloudBackup } from '@/store/backup/downloadBackup';

import { CloudBackupSummary } from './LibrarySummaries';

interface DeleteBackupItemProps {
  backupCode: string;
  /** The ETag of the backup that this device last uploaded or restored. */
  etag: string;
  isDisabled: boolean;
}

export function DeleteBackupItem({
  backupCode,
  etag,
  isDisabled,
}: DeleteBackupItemProps): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { notifications } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [conflictingBackup, setConflictingBackup] = useState<CloudBackup | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteBackup(expectedEtag: string): Promise<void> {
    setIsDeleting(true);
    const result = await dispatch(deleteCloudBackup(backupCode, expectedEtag));
    setIsDeleting(false);
    setIsDialogOpen(false);
    setConflictingBackup(null);
    if (result.ok) {
      notifications.showNotice({ kind: 'success', title: 'Cloud backup deleted' });
    } else if (result.failure.kind === 'conflict') {
      setConflictingBackup(result.failure.backup);
    } else {
      notifications.showNotice({
        kind: 'error',
        title: "Can't delete the cloud backup",
        message: describeBackupFailure(result.failure),
      });
    }
  }

  return (
    <>
      <ListItem
        icon="cloud-remove-outline"
        title="Delete cloud backup"
        subtitle="Everything on this phone stays"
        trailing={null}
        isDestructive
        isDisabled={isDisabled}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Delete cloud backup?"
        message="No phone will be able to restore it. The plays, squads and games on this phone stay, and shared links keep working."
        confirmLabel="Delete"
        isDestructive
        isLoading={isDeleting}
        onConfirm={() => void deleteBackup(etag)}
        onCancel={() => setIsDialogOpen(false)}
      />
      {conflictingBackup && (
        <BottomSheet
          isOpen
          title="Delete another phone's backup?"
          onClose={() => setConflictingBackup(null)}
          footer={
            <ButtonRow>
              <Button
                label="Keep it"
                variant="secondary"
                isDisabled={isDeleting}
                onPress={() => setConflictingBackup(null)}
                className="grow"
              />
              <Button
                label="Delete anyway"
                variant="danger"
                isLoading={isDeleting}
                onPress={() => void deleteBackup(conflictingBackup.etag)}
                className="grow"
              />
            </ButtonRow>
          }
        >
          <Text variant="body" colour="foreground-secondary">
            Another phone has backed up with this code since this one did.
          </Text>
          <CloudBackupSummary
            backup={conflictingBackup}
            deviceLibrary={store.getState()}
            actionName="Delete"
          />
        </BottomSheet>
      )}
    </>
  );
}
