import { useState, type ReactElement } from 'react';

import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/storeHooks';

import { BackupCodeItem } from './BackupCodeItem';
import { BackupStatusCard } from './BackupStatusCard';
import { DeleteBackupItem } from './DeleteBackupItem';
import { RestoreFlow } from './RestoreFlow';
import { useBackupCode } from './useBackupCode';

export function BackupSection(): ReactElement {
  const { backupCode, hasReadFailed, reloadBackupCode } = useBackupCode();
  const etag = useAppSelector((state) => state.backup.etag);
  const [isBackingUp, setIsBackingUp] = useState(false);
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);

  return (
    <>
      <BackupStatusCard isBackingUp={isBackingUp} onBackingUpChange={setIsBackingUp} />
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
          onPress={() => setIsRestoreOpen(true)}
        />
        {etag !== null && backupCode !== null && (
          <DeleteBackupItem backupCode={backupCode} etag={etag} isDisabled={isBackingUp} />
        )}
      </Card>
      <Text variant="footnote" colour="foreground-secondary" className="px-1">
        iCloud and Google backups leave out your plays, squads and games. Before you change phones,
        back up here and keep the code somewhere safe.
      </Text>
      {isRestoreOpen && <RestoreFlow onClose={() => setIsRestoreOpen(false)} />}
    </>
  );
}
