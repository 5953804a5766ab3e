import type { ReactElement } from 'react';

import { ListItem } from '@/components/shared/ListItem';
import { Icon } from '@/components/ui/Icon';
import { formatBackupCode } from '@/domain/backup/backupCode';

import { useCopyBackupCode } from './useCopyBackupCode';

interface BackupCodeItemProps {
  backupCode: string | null;
  hasReadFailed: boolean;
  onRetry: () => void;
}

const ITEM_PROPS = { icon: 'key-outline', title: 'Backup code' } as const;

export function BackupCodeItem({
  backupCode,
  hasReadFailed,
  onRetry,
}: BackupCodeItemProps): ReactElement {
  const copyBackupCode = useCopyBackupCode();

  if (hasReadFailed) {
    return (
      <ListItem
        {...ITEM_PROPS}
        subtitle="Can't read it. Tap to try again"
        trailing={<Icon name="refresh" colour="brand" />}
        onPress={onRetry}
      />
    );
  }
  if (backupCode === null) {
    return <ListItem {...ITEM_PROPS} subtitle="Created with your first backup" />;
  }
  return (
    <ListItem
      {...ITEM_PROPS}
      subtitle={formatBackupCode(backupCode)}
      accessibilityLabel={`Copy backup code, ${[...backupCode].join(' ')}`}
      trailing={<Icon name="content-copy" colour="brand" />}
      onPress={() => void copyBackupCode(backupCode)}
    />
  );
}
