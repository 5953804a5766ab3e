import { splitIntoChunks } from '@/domain/arrays';
import { DEVICE_RECORD_NAMES } from '@/domain/schemas/deviceState';
import { RECORD_KINDS } from '@/domain/schemas/library';
import type { ProgressListener } from '@/domain/timeSlices';

import { getKeyPrefix } from './generation';
import { BATCH_SIZE, type KeyValueStorage } from './keyValueStorage';
import { encodeRecord, parseRecordName, type StoredData } from './recordFormat';

/** Maps a record's name to its new data, or to null for a removal. */
export type RecordChanges = Map<string, unknown>;

/** Compares records by reference, which is exact for immutable state. */
export function findRecordChanges(previous: StoredData, next: StoredData): RecordChanges {
  const changes: RecordChanges = new Map();
  for (const name of DEVICE_RECORD_NAMES) {
    if (next[name] !== previous[name]) changes.set(name, next[name] ?? null);
  }
  for (const name of RECORD_KINDS) {
    const previousRecords = previous[name];
    const nextRecords = next[name];
    if (nextRecords === previousRecords) continue;
    for (const id of new Set([...Object.keys(previousRecords), ...Object.keys(nextRecords)])) {
      const record = nextRecords[id];
      if (record !== previousRecords[id]) changes.set(`${name}/${id}`, record ?? null);
    }
  }
  return changes;
}

/** Removals go before writes, because on a full disk they make the room for them. */
export async function writeRecordChanges(
  storage: KeyValueStorage,
  generation: number,
  changes: RecordChanges,
  onProgress?: ProgressListener,
): Promise<void> {
  const prefix = getKeyPrefix(generation);
  const records = [...changes].filter(([, data]) => data !== null);
  const removedNames = [...changes.keys()].filter((name) => changes.get(name) === null);

  if (removedNames.length > 0) {
    // If there is room, a deleted play's link has its pending stop stored before the play is gone.
    const links = records.filter(([name]) => parseRecordName(name).kind === 'links');
    await Promise.allSettled([writeRecords(storage, prefix, links)]);
    await storage.multiRemove(removedNames.map((name) => prefix + name));
  }
  await writeRecords(storage, prefix, records, onProgress);
}

async function writeRecords(
  storage: KeyValueStorage,
  keyPrefix: string,
  records: [name: string, data: unknown][],
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = splitIntoChunks(records, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await storage.multiSet(batch.map(([name, data]) => [keyPrefix + name, encodeRecord(data)]));
    onProgress?.((index + 1) / batches.length);
  }
}
