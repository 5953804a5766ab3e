import { z } from 'zod';

import type { Result } from '@/domain/result';

const BACKUP_CODE_KEY = 'backupCode';
const STAGED_CODE_KEY = 'stagedBackupCode';

/** The subset of expo-secure-store that the app uses. */
export interface SecureStorage {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
}

export type SecureStorageResult<Value> = Result<Value, { kind: 'secureStorageUnavailable' }>;

const stagedCodeSchema = z.object({ backupCode: z.string(), etag: z.string() });

/**
 * Returns the code of the library whose stored ETag is `etag`, or null before the first backup. A
 * code that was staged for that ETag becomes the device's code first.
 */
export function readBackupCode(
  secureStorage: SecureStorage,
  etag: string | null,
): Promise<SecureStorageResult<string | null>> {
  return accessSecureStorage(async () => {
    const backupCode = await secureStorage.getItemAsync(BACKUP_CODE_KEY);
    const stagedText = await secureStorage.getItemAsync(STAGED_CODE_KEY);
    if (stagedText === null) return backupCode;

    const staged = stagedCodeSchema.parse(JSON.parse(stagedText));
    if (staged.etag !== etag || staged.backupCode === backupCode) return backupCode;
    await secureStorage.setItemAsync(BACKUP_CODE_KEY, staged.backupCode);
    return staged.backupCode;
  });
}

export function writeBackupCode(
  secureStorage: SecureStorage,
  backupCode: string,
): Promise<SecureStorageResult<void>> {
  return accessSecureStorage(() => secureStorage.setItemAsync(BACKUP_CODE_KEY, backupCode));
}

/**
 * Stores a code that takes effect only once the library with the ETag `etag` is stored. No write
 * spans both stores, so this is what makes a restore switch the library and the code together.
 */
export function stageBackupCode(
  secureStorage: SecureStorage,
  { backupCode, etag }: z.infer<typeof stagedCodeSchema>,
): Promise<SecureStorageResult<void>> {
  return accessSecureStorage(() =>
    secureStorage.setItemAsync(STAGED_CODE_KEY, JSON.stringify({ backupCode, etag })),
  );
}

async function accessSecureStorage<Value>(
  operation: () => Promise<Value>,
): Promise<SecureStorageResult<Value>> {
  try {
    return { ok: true, value: await operation() };
  } catch (error) {
    console.warn('Failed to access secure storage', error);
    return { ok: false, failure: { kind: 'secureStorageUnavailable' } };
  }
}
