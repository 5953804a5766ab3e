import { z } from 'zod';

import { removeDanglingReferences } from '@/domain/library/removeDanglingReferences';
import { upgradedPlaySchema } from '@/domain/migrations/version1Library';
import {
  backupStateSchema,
  entitlementSchema,
  lastFormationSchema,
  type DeviceState,
} from '@/domain/schemas/deviceState';
import {
  EMPTY_LIBRARY,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type Library,
  type RecordKind,
} from '@/domain/schemas/library';

import { getKeyPrefix, readActiveGeneration } from './generation';
import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, type UnreadableRecord } from './recordFormat';
import { upgradeLinkRecords } from './upgradeLinkRecords';

interface ReadResult {
  generation: number;
  library: Library;
  deviceState: Partial<DeviceState>;
  unreadableRecords: UnreadableRecord[];
}

/** Maps each key to its text, or to null if its read fails. Rejects if every read fails. */
async function readTexts(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Map<string, string | null>> {
  try {
    return new Map(await storage.multiGet(keys));
  } catch (error) {
    // One unreadable value rejects the whole batch.
    const results = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
    if (results.every((result) => result.status === 'rejected')) throw error;
    const texts = results.map((result) => (result.status === 'fulfilled' ? result.value : null));
    return new Map(keys.map((key, index) => [key, texts[index] ?? null]));
  }
}

/** Reads and validates every record. Rejects if storage cannot be read. */
export async function readStoredData(storage: KeyValueStorage): Promise<ReadResult> {
  const generation = await readActiveGeneration(storage);
  const prefix = getKeyPrefix(generation);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const texts = await readTexts(storage, keys);
  const unreadableRecords: UnreadableRecord[] = [];

  function parseRecord<T>(
    kind: UnreadableRecord['kind'],
    schema: z.ZodType<T>,
    key = prefix + kind,
    version1Schema = schema,
  ): T | undefined {
    if (!texts.has(key)) return undefined;
    const result = decodeRecord(texts.get(key) ?? null, schema, version1Schema);
    if (result.ok) return result.value;
    unreadableRecords.push({ kind, reason: result.reason });
    return undefined;
  }

  function parseRecords(kind: RecordKind): Record<string, object> {
    const kindPrefix = `${prefix}${kind}/`;
    // A compiled schema parses plays, which are most of the data, several times faster.
    const schema = z.compile<z.ZodType<object>>(RECORD_SCHEMAS[kind]);
    const version1Schema = kind === 'plays' ? z.compile(upgradedPlaySchema) : schema;
    const records: Record<string, object> = {};
    for (const key of keys.filter((candidate) => candidate.startsWith(kindPrefix))) {
      const record = parseRecord(kind, schema, key, version1Schema);
      if (record) records[key.slice(kindPrefix.length)] = record;
    }
    return records;
  }

  const library = removeDanglingReferences({
    ...EMPTY_LIBRARY,
    ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, parseRecords(kind)])),
  });
  library.links = await upgradeLinkRecords(storage, prefix, texts, library);
  const deviceState = {
    entitlement: parseRecord('entitlement', entitlementSchema),
    backup: parseRecord('backup', backupStateSchema),
    lastFormation: parseRecord('lastFormation', lastFormationSchema),
  };
  return { generation, library, deviceState, unreadableRecords };
}
