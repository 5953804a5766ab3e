import { z } from 'zod';

import { removeDanglingReferences } from '@/domain/library/removeDanglingReferences';
import {
  backupStateSchema,
  entitlementSchema,
  pendingUnpublishSchema,
  type DeviceState,
} from '@/domain/schemas/deviceState';
import { gameRecordSchema } from '@/domain/schemas/game';
import { editSecretSchema, type Library } from '@/domain/schemas/library';
import { playSchema } from '@/domain/schemas/play';
import { squadRecordSchema } from '@/domain/schemas/squad';

import { getKeyPrefix, readActiveGeneration } from './generation';
import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, type UnreadableRecord } from './recordFormat';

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

/** Reads and validates every record, and writes nothing. Rejects if storage cannot be read. */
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
  ): T | undefined {
    if (!texts.has(key)) return undefined;
    const result = decodeRecord(texts.get(key) ?? null, schema);
    if (result.ok) return result.value;
    unreadableRecords.push({ kind, reason: result.reason });
    return undefined;
  }

  function parseCollection<T>(name: keyof Library, schema: z.ZodType<T>): Record<string, T> {
    const collectionPrefix = `${prefix}${name}/`;
    const collection: Record<string, T> = {};
    for (const key of keys.filter((candidate) => candidate.startsWith(collectionPrefix))) {
      const record = parseRecord(name, schema, key);
      if (record !== undefined) collection[key.slice(collectionPrefix.length)] = record;
    }
    return collection;
  }

  const library = removeDanglingReferences({
    // Plays are most of the data, and a compiled schema parses them several times faster.
    plays: parseCollection('plays', z.compile(playSchema)),
    squads: parseCollection('squads', squadRecordSchema),
    games: parseCollection('games', gameRecordSchema),
    editSecrets: parseCollection('editSecrets', editSecretSchema),
  });
  const deviceState = {
    entitlement: parseRecord('entitlement', entitlementSchema),
    backup: parseRecord('backup', backupStateSchema),
    pendingUnpublishes: parseRecord('pendingUnpublishes', z.array(pendingUnpublishSchema)),
  };
  return { generation, library, deviceState, unreadableRecords };
}
