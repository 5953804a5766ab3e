import type { DeviceState } from '@/domain/schemas/deviceState';
import { EMPTY_LIBRARY, type Library } from '@/domain/schemas/library';

import {
  readActiveGeneration,
  removeInactiveGenerations,
  writeActiveGeneration,
} from './generation';
import type { KeyValueStorage } from './keyValueStorage';
import { findRecordChanges, writeRecordChanges } from './recordChanges';

/** A failure is only logged: inactive records are never read, and the next restore removes them. */
async function reclaimSpace(storage: KeyValueStorage, activeGeneration: number): Promise<void> {
  try {
    await removeInactiveGenerations(storage, activeGeneration);
  } catch (error) {
    console.warn(`Failed to remove the records outside generation ${activeGeneration}`, error);
  }
}

/**
 * Atomically replaces every stored record with `library` and `deviceState`, and resolves to the
 * new generation. If it rejects, the previous records are still the active ones.
 */
export async function replaceLibrary(
  storage: KeyValueStorage,
  library: Library,
  deviceState: Partial<DeviceState> = {},
): Promise<number> {
  const previousGeneration = await readActiveGeneration(storage);
  const nextGeneration = previousGeneration + 1;
  const records = findRecordChanges(EMPTY_LIBRARY, { ...library, ...deviceState });

  // An interrupted restore can have left records under the next generation's prefix.
  await removeInactiveGenerations(storage, previousGeneration);
  try {
    await writeRecordChanges(storage, nextGeneration, records);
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
  return nextGeneration;
}
