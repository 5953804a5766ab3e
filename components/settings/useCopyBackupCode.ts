import { formatBackupCode } from '@/domain/backup/backupCode';
import { useServices } from '@/hooks/useServices';

/** Returns a function that copies a backup code to the clipboard and reports the result. */
export function useCopyBackupCode(): (backupCode: string) => Promise<void> {
  const { sharing, notifications } = useServices();

  return async (backupCode) => {
    try {
      await sharing.copyText(formatBackupCode(backupCode));
      notifications.showNotice({ kind: 'success', title: 'Backup code copied' });
    } catch {
      notifications.showNotice({
        kind: 'error',
        title: "Can't copy the code",
        message: 'Write it down instead.',
      });
    }
  };
}
