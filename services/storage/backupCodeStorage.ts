import type { SecureStorage } from './secureStorage';

const BACKUP_CODE_KEY = 'backupCode';

type ReadResult = { ok: true; backupCode: string | null } | { ok: false };

/** `backupCode` is null before the first backup. A failed read does not mean that there is none. */
export async function readBackupCode(secureStorage: SecureStorage): Promise<ReadResult> {
  try {
    return { ok: true, backupCode: await secureStorage.getItemAsync(BACKUP_CODE_KEY) };
  } catch {
    return { ok: false };
  }
}

export async function writeBackupCode(
  secureStorage: SecureStorage,
  backupCode: string,
): Promise<{ ok: boolean }> {
  try {
    await secureStorage.setItemAsync(BACKUP_CODE_KEY, backupCode);
    return { ok: true };
  } catch {
    return { ok: false };
  }
}
