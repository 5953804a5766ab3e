import { splitIntoChunks } from '@/domain/arrays';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** A batch's values are converted on the JavaScript thread, which its native call then releases. */
export const BATCH_SIZE = 50;

/** Maps each key to its text, or to null if its read fails. */
export async function readTexts(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Map<string, string | null>> {
  const texts = new Map<string, string | null>();
  for (const batch of splitIntoChunks(keys, BATCH_SIZE)) {
    try {
      for (const [key, text] of await storage.multiGet(batch)) texts.set(key, text);
    } catch (error) {
      // One unreadable value rejects the whole batch.
      console.warn(`Failed to read a batch of ${batch.length} keys`, error);
      for (const key of batch) texts.set(key, await storage.getItem(key).catch(() => null));
    }
  }
  return texts;
}

export type StorageFailure = { kind: 'storageFull' } | { kind: 'storageError'; detail: string };

/** SQLite's result code on Android, and Cocoa's and POSIX's errors on iOS. None is localised. */
const DISK_FULL_PATTERN = /SQLITE_FULL|NSCocoaErrorDomain Code=640|No space left on device/;
const MAX_DETAIL_LENGTH = 160;

/** AsyncStorage's errors have no code. `error` is one of them, or an array of them from a batch. */
export function classifyStorageError(error: unknown): StorageFailure {
  const message = String(error);
  if (DISK_FULL_PATTERN.test(message)) return { kind: 'storageFull' };
  return { kind: 'storageError', detail: message.slice(0, MAX_DETAIL_LENGTH) };
}
