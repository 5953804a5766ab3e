import { useState, type ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/storeHooks';
import type { CloudBackup } from '@/store/backup/downloadBackup';

import { CloudBackupSummary, DeviceSummary } from './LibrarySummaries';
import { RestoreConfirmSheet } from './RestoreConfirmSheet';

interface BackupConflictSheetProps {
  backup: CloudBackup;
  onReplace: () => void;
  onClose: () => void;
}

/** Compares another device's `backup` with this device's library, and asks which one to keep. */
export function BackupConflictSheet({
  backup,
  onReplace,
  onClose,
}: BackupConflictSheetProps): ReactElement {
  const store = useAppStore();
  const [deviceLibrary] = useState(() => store.getState());
  const [choice, setChoice] = useState<'restore' | 'replace' | null>(null);
  const { content } = backup;

  if (choice === 'restore' && content.ok) {
    return (
      <RestoreConfirmSheet
        backup={backup}
        content={content.value}
        currentCode={backup.backupCode}
        onClose={onClose}
      />
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Replace"
        icon="cloud-upload-outline"
        variant="secondary"
        onPress={() => setChoice('replace')}
        className="grow"
      />
      <Button
        label="Restore"
        icon="cloud-download-outline"
        variant="secondary"
        isDisabled={!content.ok}
        onPress={() => setChoice('restore')}
        className="grow"
      />
    </ButtonRow>
  );

  return (
    <>
      <BottomSheet
        isOpen
        title="The cloud holds a different backup"
        onClose={onClose}
        footer={footer}
      >
        <Text variant="body" colour="foreground-secondary">
          It came from another phone with this code, or from before a reinstall. Replace it with
          what is on this phone, or restore it here.
        </Text>
        <CloudBackupSummary backup={backup} deviceLibrary={deviceLibrary} actionName="Replace" />
        <DeviceSummary
          backup={backup}
          deviceLibrary={deviceLibrary}
          actionName={content.ok ? 'Restore' : undefined}
        />
      </BottomSheet>
      <ConfirmDialog
        isOpen={choice === 'replace'}
        title="Replace the cloud backup?"
        message="This phone didn't make that backup. Whatever is only in it is erased, and this can't be undone."
        confirmLabel="Replace backup"
        isDestructive
        onConfirm={onReplace}
        onCancel={() => setChoice(null)}
      />
    </>
  );
}
