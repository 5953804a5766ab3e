import { EMPTY_LIBRARY } from '@/domain/schemas/library';
import type { ProgressListener } from '@/domain/timeSlices';

import {
  getKeyPrefix,
  readActiveGeneration,
  removeInactiveGenerations,
  retainRecord,
  writeActiveGeneration,
} from './generation';
import type { KeyValueStorage } from './keyValueStorage';
import { findRecordChanges, writeRecordChanges } from './recordChanges';
import type { StoredData, UnreadableRecord } from './recordFormat';

/** A failure is only logged: inactive records are never read, and the next restore removes them. */
async function reclaimSpace(storage: KeyValueStorage, activeGeneration: number): Promise<void> {
  try {
    await removeInactiveGenerations(storage, activeGeneration);
  } catch (error) {
    console.warn(`Failed to remove the records outside generation ${activeGeneration}`, error);
  }
}

/**
 * Copies the text at `sourceKey` to `targetKey`, and resolves to true. If the target exists or the
 * source cannot be read, it retains the source where it is.
 */
async function copyOrRetainRecord(
  storage: KeyValueStorage,
  sourceKey: string,
  targetKey: string,
): Promise<boolean> {
  const text = await storage.getItem(sourceKey).catch(() => null);
  const canCopy = text !== null && (await storage.getItem(targetKey)) === null;
  if (canCopy) await storage.setItem(targetKey, text);
  else await retainRecord(storage, sourceKey);
  return canCopy;
}

/**
 * Atomically replaces the stored records with `data`, and erases none of `unreadableRecords`.
 * Resolves to the new generation, and to those of `unreadableRecords` that are part of it. If it
 * rejects, the previous records are still the active ones.
 */
export async function replaceLibrary(
  storage: KeyValueStorage,
  data: StoredData,
  unreadableRecords: UnreadableRecord[] = [],
  onProgress?: ProgressListener,
): Promise<{ generation: number; unreadableRecords: UnreadableRecord[] }> {
  const previousGeneration = await readActiveGeneration(storage);
  const nextGeneration = previousGeneration + 1;
  const records = findRecordChanges(EMPTY_LIBRARY, data);
  const copiedRecords: UnreadableRecord[] = [];

  // An interrupted restore can have left records under the next generation's prefix.
  await removeInactiveGenerations(storage, previousGeneration);
  try {
    await writeRecordChanges(storage, nextGeneration, records, onProgress);
    for (const record of unreadableRecords) {
      const sourceKey = getKeyPrefix(previousGeneration) + record.name;
      const targetKey = getKeyPrefix(nextGeneration) + record.name;
      if (await copyOrRetainRecord(storage, sourceKey, targetKey)) copiedRecords.push(record);
    }
  } catch (error) {
    await reclaimSpace(storage, previousGeneration);
    throw error;
  }
  try {
    await writeActiveGeneration(storage, nextGeneration);
  } catch (error) {
    // iOS keeps the value of a failed write in memory, and stores it with the next write.
    await writeActiveGeneration(storage, previousGeneration);
    throw error;
  }
  await reclaimSpace(storage, nextGeneration);
  return { generation: nextGeneration, unreadableRecords: copiedRecords };
}
