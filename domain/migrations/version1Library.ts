import { NIL } from 'uuid';
import { z } from 'zod';

import { indexById } from '@/domain/arrays';
import { backupDocumentSchema, type BackupDocument } from '@/domain/schemas/backup';
import { idSchema } from '@/domain/schemas/common';
import type { Library } from '@/domain/schemas/library';
import { editSecretSchema, type Link } from '@/domain/schemas/link';
import { playSchema, publicIdSchema, type Play } from '@/domain/schemas/play';

import { migratePlay } from './migratePlay';
import { version1PlaySchema } from './version1Play';

const compiledPlaySchemas = new Map<number, z.ZodType<Play>>();

/**
 * Returns the schema that parses a play of `version`, from a device record or a backup, into a
 * current one. It is compiled on first use, which makes it several times faster.
 */
export function getStoredPlaySchema(version: number): z.ZodType<Play> {
  const schema =
    compiledPlaySchemas.get(version) ??
    z.compile(version === 1 ? version1PlaySchema.transform(migratePlay) : playSchema);
  compiledPlaySchemas.set(version, schema);
  return schema;
}

/** The device record `pendingUnpublishes`: links of deleted plays that were still on the server. */
export const pendingUnpublishesSchema = z.array(
  z.object({ publicId: publicIdSchema, editSecret: editSecretSchema }),
);

const UNKNOWN_TITLE = 'Shared play';
const UNKNOWN_TIMESTAMP = new Date(0).toISOString();

/** Version 1 keyed `editSecrets` by play id, and kept each public id only on its play. */
export function upgradeEditSecrets(
  editSecrets: Record<string, string>,
  plays: Library['plays'],
): Link[] {
  return Object.entries(editSecrets).map(([playId, editSecret]) => ({
    editSecret,
    kind: 'play',
    subjectId: playId,
    title: plays[playId]?.name ?? UNKNOWN_TITLE,
    publicId: plays[playId]?.publicId ?? null,
    isStopPending: false,
    playIds: [],
    createdAt: plays[playId]?.publishedAt ?? UNKNOWN_TIMESTAMP,
  }));
}

export function upgradePendingUnpublishes(
  pendingUnpublishes: z.infer<typeof pendingUnpublishesSchema>,
): Link[] {
  return pendingUnpublishes.map(({ publicId, editSecret }) => ({
    editSecret,
    kind: 'play',
    subjectId: NIL,
    title: UNKNOWN_TITLE,
    publicId,
    isStopPending: true,
    playIds: [],
    createdAt: UNKNOWN_TIMESTAMP,
  }));
}

/** A version 1 backup document, with its plays still unparsed. */
export const version1BackupSchema = backupDocumentSchema
  .pick({ squads: true, players: true, games: true, lineupCells: true })
  .extend({
    version: z.literal(1),
    plays: z.array(z.unknown()),
    editSecrets: z.record(idSchema, editSecretSchema),
  });

export function upgradeBackup(
  { editSecrets, ...document }: z.infer<typeof version1BackupSchema>,
  migratedPlays: Play[],
): BackupDocument {
  return {
    ...document,
    version: 2,
    plays: migratedPlays,
    links: upgradeEditSecrets(editSecrets, indexById(migratedPlays)),
    collections: [],
    formations: [],
  };
}
