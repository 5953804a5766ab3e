import { useState, type ReactElement } from 'react';

import type { CloudBackup } from '@/store/backup/downloadBackup';

import { RestoreCodeSheet } from './RestoreCodeSheet';
import { RestoreConfirmSheet } from './RestoreConfirmSheet';
import { useBackupCode } from './useBackupCode';

/** Asks for a code and downloads its backup, then asks for confirmation and restores it. */
export function RestoreFlow({ onClose }: { onClose: () => void }): ReactElement {
  const { backupCode } = useBackupCode();
  const [backup, setBackup] = useState<CloudBackup | null>(null);

  if (!backup?.content.ok) {
    return <RestoreCodeSheet currentCode={backupCode} onDownloaded={setBackup} onClose={onClose} />;
  }
  return (
    <RestoreConfirmSheet
      backup={backup}
      content={backup.content.value}
      currentCode={backupCode}
      onClose={onClose}
    />
  );
}
