import { z } from 'zod';

import { removeDanglingReferences } from '@/domain/library/removeDanglingReferences';
import { getStoredPlaySchema, pendingUnpublishesSchema } from '@/domain/migrations/version1Library';
import { DEVICE_RECORD_SCHEMAS, type DeviceState } from '@/domain/schemas/deviceState';
import {
  EMPTY_LIBRARY,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type Library,
} from '@/domain/schemas/library';
import { editSecretSchema } from '@/domain/schemas/link';
import { applyPublicIds } from '@/domain/sharing/links';
import { mapInTimeSlices, type ProgressListener } from '@/domain/timeSlices';

import { getKeyPrefix, readActiveGeneration } from './generation';
import { readTexts, type KeyValueStorage } from './keyValueStorage';
import type { RecordChanges } from './recordChanges';
import {
  decodeRecord,
  parseRecordName,
  RECORD_VERSION,
  type UnreadableRecord,
} from './recordFormat';
import { upgradeLinkRecords } from './upgradeLinkRecords';

interface StorageContent {
  generation: number;
  library: Library;
  deviceState: Partial<DeviceState>;
  unreadableRecords: UnreadableRecord[];
  /** The plays that storage still holds in an older format. */
  migratedPlays: RecordChanges;
}

interface DecodedRecord {
  name: string;
  kind: string;
  id: string;
  version: number;
  data: unknown;
}

const SCHEMAS_BY_KIND: Record<string, z.ZodType> = {
  ...RECORD_SCHEMAS,
  ...DEVICE_RECORD_SCHEMAS,
  // Version 1 wrote these two, which `upgradeLinkRecords` replaces.
  editSecrets: editSecretSchema,
  pendingUnpublishes: pendingUnpublishesSchema,
};

/** Reads and validates every record. Rejects if storage cannot be read. */
export async function readStoredData(
  storage: KeyValueStorage,
  onProgress?: ProgressListener,
): Promise<StorageContent> {
  const generation = await readActiveGeneration(storage);
  const prefix = getKeyPrefix(generation);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const texts = await readTexts(storage, keys);
  if (keys.length > 0 && keys.every((key) => texts.get(key) === null)) {
    throw new Error(`Failed to read any of the ${keys.length} keys under ${prefix}`);
  }

  const records: DecodedRecord[] = [];
  const unreadableRecords: UnreadableRecord[] = [];
  function decodeEntry([key, text]: [string, string | null]): void {
    const name = key.slice(prefix.length);
    const { kind, id } = parseRecordName(name);
    const result = decodeRecord(text, (version) => getRecordSchema(kind, version));
    if (result.ok) records.push({ name, kind, id, ...result.value });
    else unreadableRecords.push({ name, failure: result.failure });
  }
  await mapInTimeSlices([...texts], decodeEntry, onProgress);

  const library = buildLibrary(records);
  const links = await upgradeLinkRecords(storage, prefix, texts, library);
  return {
    generation,
    // A write of several records can have been interrupted.
    library: applyPublicIds(removeDanglingReferences({ ...library, links })),
    deviceState: Object.fromEntries(
      records.filter(({ name }) => name in DEVICE_RECORD_SCHEMAS).map(getNamedData),
    ),
    unreadableRecords: addDependentGames(unreadableRecords, library),
    migratedPlays: new Map(
      records
        .filter(({ kind, version }) => kind === 'plays' && version < RECORD_VERSION)
        .map(getNamedData),
    ),
  };
}

function getRecordSchema(kind: string, version: number): z.ZodType {
  return kind === 'plays' ? getStoredPlaySchema(version) : (SCHEMAS_BY_KIND[kind] ?? z.never());
}

function getNamedData({ name, data }: DecodedRecord): [string, unknown] {
  return [name, data];
}

function buildLibrary(records: DecodedRecord[]): Library {
  const indexRecords = (kind: string): Record<string, unknown> =>
    Object.fromEntries(
      records.filter((record) => record.kind === kind).map(({ id, data }) => [id, data]),
    );
  return {
    ...EMPTY_LIBRARY,
    ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, indexRecords(kind)])),
  };
}

/** A game cannot open without its squad, so it is unreadable for as long as the squad is. */
function addDependentGames(records: UnreadableRecord[], library: Library): UnreadableRecord[] {
  return records.flatMap((record) => [
    record,
    ...Object.values(library.games)
      .filter((game) => record.name === `squads/${game.squadId}`)
      .map((game) => ({ name: `games/${game.id}`, failure: record.failure })),
  ]);
}
