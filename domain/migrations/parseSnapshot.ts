import { z, type ZodSafeParseResult } from 'zod';

import { type PlaySnapshot, playSnapshotSchema } from '@/domain/schemas/play';

import { migrateSnapshot } from './migratePlay';
import { version1SnapshotSchema } from './version1Play';

const unversionedSchema = z.object({ version: z.literal(1).optional() });
const migratedSnapshotSchema = version1SnapshotSchema.transform(migrateSnapshot);

/** Validates a snapshot of any released version, and returns it in the current one. */
export function parseSnapshot(value: unknown): ZodSafeParseResult<PlaySnapshot> {
  const isVersion1 = unversionedSchema.safeParse(value).success;
  return (isVersion1 ? migratedSnapshotSchema : playSnapshotSchema).safeParse(value);
}
