import { RECORD_KINDS } from '@/domain/schemas/library';

import { getKeyPrefix } from './generation';
import type { KeyValueStorage } from './keyValueStorage';
import { DEVICE_RECORD_NAMES, encodeRecord, type StoredData } from './recordFormat';

/** Maps a key, without its generation prefix, to the new record, or to null for a removal. */
export type RecordChanges = Map<string, object | null>;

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

/** Removals go last, so a deleted play's link has its pending stop stored before the play is gone. */
export async function writeRecordChanges(
  storage: KeyValueStorage,
  generation: number,
  changes: RecordChanges,
): Promise<void> {
  const prefix = getKeyPrefix(generation);
  const entries: [string, string][] = [];
  const removedKeys: string[] = [];
  for (const [key, record] of changes) {
    if (record === null) removedKeys.push(prefix + key);
    else entries.push([prefix + key, encodeRecord(record)]);
  }
  if (entries.length > 0) await storage.multiSet(entries);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}
