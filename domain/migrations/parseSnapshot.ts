import { z, type ZodSafeParseResult } from 'zod';

import { type PlaySnapshot, playSnapshotSchema } from '@/domain/schemas/play';

import { migrateSnapshot } from './migratePlay';
import { version1SnapshotSchema } from './version1Play';

const unversionedSchema = z.object({ version: z.literal(1).optional() });
const migratedSnapshotSchema = version1SnapshotSchema.transform(migrateSnapshot);

/** Returns the schema of the version that `value` claims, whose output is the current version. */
export function getSnapshotSchema(value: unknown): z.ZodType<PlaySnapshot> {
  return unversionedSchema.validate(value) ? migratedSnapshotSchema : playSnapshotSchema;
}

/** Validates a snapshot of any released version, and returns it in the current one. */
export function parseSnapshot(value: unknown): ZodSafeParseResult<PlaySnapshot> {
  return getSnapshotSchema(value).safeParse(value);
}
