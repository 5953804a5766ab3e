import { useState, type ReactElement } from 'react';

import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatBackupCode } from '@/domain/backup/backupCode';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import {
  backUpLibrary,
  type BackupOptions,
  type BackupOutcome,
} from '@/store/backup/backUpLibrary';

import { BackupCodeItem } from './BackupCodeItem';
import { BackupPrompt } from './BackupPrompt';
import { BackupStatusCard } from './BackupStatusCard';
import { DeleteBackupItem } from './DeleteBackupItem';
import { RestoreFlow } from './RestoreFlow';
import { useBackupCode } from './useBackupCode';

export function BackupSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { backupCode, hasReadFailed, reloadBackupCode } = useBackupCode();
  const hasCloudBackup = useAppSelector((state) => state.backup.etag !== null);
  const [isBackingUp, setIsBackingUp] = useState(false);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const [restoreRequest, setRestoreRequest] = useState<{ initialText: string } | null>(null);

  async function runBackup(options?: BackupOptions): Promise<void> {
    setOutcome(null);
    setIsBackingUp(true);
    const nextOutcome = await dispatch(backUpLibrary(options));
    setIsBackingUp(false);
    setOutcome(nextOutcome);
    reloadBackupCode();
    if (nextOutcome.kind === 'uploaded' && !nextOutcome.isFirstBackup) {
      notifications.showNotice({ kind: 'success', title: 'Backed up' });
    }
  }

  function openRestore(initialText: string): void {
    setOutcome(null);
    setRestoreRequest({ initialText });
  }

  function closeRestore(): void {
    setRestoreRequest(null);
    reloadBackupCode();
  }

  return (
    <>
      <BackupStatusCard
        isBackingUp={isBackingUp}
        failure={outcome?.kind === 'failed' ? outcome.failure : null}
        onBackUp={() => void runBackup()}
      />
      <Card hasDividers>
        <BackupCodeItem
          backupCode={backupCode}
          hasReadFailed={hasReadFailed}
          onRetry={reloadBackupCode}
        />
        <ListItem
          icon="cloud-download-outline"
          title="Restore from backup"
          subtitle="Enter a code from another phone"
          isDisabled={isBackingUp}
          onPress={() => openRestore('')}
        />
        {hasCloudBackup && backupCode !== null && <DeleteBackupItem isDisabled={isBackingUp} />}
      </Card>
      {backupCode !== null && (
        <Text variant="footnote" colour="foreground-secondary" className="px-1">
          Keep your code somewhere safe. It is the only way to restore on another phone.
        </Text>
      )}

      {outcome && (
        <BackupPrompt
          outcome={outcome}
          onBackUp={(options) => void runBackup(options)}
          onRestore={(code) => openRestore(formatBackupCode(code))}
          onClose={() => setOutcome(null)}
        />
      )}
      {restoreRequest && (
        <RestoreFlow
          initialText={restoreRequest.initialText}
          currentCode={backupCode}
          onClose={closeRestore}
        />
      )}
    </>
  );
}
