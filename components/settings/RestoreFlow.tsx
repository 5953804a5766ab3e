import { useState, type ReactElement } from 'react';

import type { DownloadedBackup } from '@/store/backup/downloadBackup';

import { RestoreCodeSheet } from './RestoreCodeSheet';
import { RestoreConfirmSheet } from './RestoreConfirmSheet';

interface RestoreFlowProps {
  initialText: string;
  /** This phone's backup code, if it has one. */
  currentCode: string | null;
  onClose: () => void;
}

/** Asks for a code and downloads its backup, then asks for confirmation and restores it. */
export function RestoreFlow({ initialText, currentCode, onClose }: RestoreFlowProps): ReactElement {
  const [backup, setBackup] = useState<DownloadedBackup | null>(null);

  if (backup) {
    return <RestoreConfirmSheet backup={backup} currentCode={currentCode} onClose={onClose} />;
  }
  return (
    <RestoreCodeSheet
      initialText={initialText}
      currentCode={currentCode}
      onDownloaded={setBackup}
      onClose={onClose}
    />
  );
}
