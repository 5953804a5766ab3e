import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { ListItem } from '@/components/shared/ListItem';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { describeBackupFailure } from '@/store/backup/backupFailure';
import { deleteCloudBackup } from '@/store/backup/deleteCloudBackup';

export function DeleteBackupItem({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsDeleting(true);
    const result = await dispatch(deleteCloudBackup());
    setIsDeleting(false);
    setIsDialogOpen(false);
    if (result.ok) {
      notifications.showNotice({ kind: 'success', title: 'Cloud backup deleted' });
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
        onConfirm={() => void handleConfirm()}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
