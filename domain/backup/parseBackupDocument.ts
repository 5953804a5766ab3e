import { z } from 'zod';

import { indexById } from '@/domain/arrays';
import {
  getStoredPlaySchema,
  upgradeBackup,
  version1BackupSchema,
} from '@/domain/migrations/version1Library';
import type { Result } from '@/domain/result';
import { BACKUP_VERSION, backupDocumentSchema, type BackupDocument } from '@/domain/schemas/backup';
import { describeSchemaError } from '@/domain/schemas/common';
import type { Library } from '@/domain/schemas/library';
import type { Play } from '@/domain/schemas/play';
import { mapInTimeSlices, type ProgressListener } from '@/domain/timeSlices';

import { buildLibrary } from './backupDocument';
import { repairLibrary } from './repairLibrary';

export interface BackupContent {
  library: Library;
  /** Describes, for the coach, each change that was needed to make `library` follow the rules. */
  repairs: string[];
}

export interface DocumentFailure {
  kind: 'damaged' | 'newerVersion';
  /** Names the invalid field or record. */
  detail: string;
}

const versionSchema = z.object({ version: z.int() });
const uploadIdSchema = z.object({ uploadId: z.string() });
const nameSchema = z.object({ name: z.string().min(1).max(100) });

/** Leaves the plays, which are most of a document, to be parsed in time slices. */
const outlineSchema = z.discriminatedUnion('version', [
  version1BackupSchema,
  backupDocumentSchema.extend({ plays: z.array(z.unknown()) }),
]);

export function readUploadId(document: unknown): string | null {
  return uploadIdSchema.safeParse(document).data?.uploadId ?? null;
}

/** Validates every field, id and reference of a `document` of any released version. */
export async function parseBackupDocument(
  document: unknown,
  onProgress?: ProgressListener,
): Promise<Result<BackupContent, DocumentFailure>> {
  const version = versionSchema.safeParse(document).data?.version ?? BACKUP_VERSION;
  if (version > BACKUP_VERSION) {
    return { ok: false, failure: { kind: 'newerVersion', detail: `version: ${version}` } };
  }

  const outline = z.compile(outlineSchema).safeParse(document);
  if (!outline.success) return reportDamage(describeSchemaError(outline.error));
  const plays = await parsePlays(outline.data.plays, version, onProgress);
  if (!plays.ok) return plays;

  const currentDocument =
    outline.data.version === 1
      ? upgradeBackup(outline.data, plays.value)
      : { ...outline.data, plays: plays.value };
  const detail = findRepeatedId(currentDocument) ?? findInvalidReference(currentDocument);
  if (detail !== null) return reportDamage(detail);
  return { ok: true, value: repairLibrary(buildLibrary(currentDocument)) };
}

function reportDamage(detail: string): Result<never, DocumentFailure> {
  return { ok: false, failure: { kind: 'damaged', detail } };
}

async function parsePlays(
  values: unknown[],
  version: number,
  onProgress?: ProgressListener,
): Promise<Result<Play[], DocumentFailure>> {
  const schema = getStoredPlaySchema(version);
  const results = await mapInTimeSlices(values, (value) => schema.safeParse(value), onProgress);
  const plays: Play[] = [];
  for (const [index, result] of results.entries()) {
    if (!result.success) {
      const name = nameSchema.safeParse(values[index]).data?.name;
      const subject = name ? `The play “${name}”` : `plays.${index}`;
      return reportDamage(`${subject}, ${describeSchemaError(result.error)}`);
    }
    plays.push(result.data);
  }
  return { ok: true, value: plays };
}

function findRepeatedId(document: BackupDocument): string | null {
  const listNames = ['squads', 'players', 'games', 'plays', 'collections', 'formations'] as const;
  const listName = listNames.find(
    (name) => new Set(document[name].map((record) => record.id)).size < document[name].length,
  );
  return listName ? `${listName}: Expected unique ids` : null;
}

function findInvalidReference(document: BackupDocument): string | null {
  const squads = indexById(document.squads);
  const players = indexById(document.players);
  const games = indexById(document.games);
  const plays = indexById(document.plays);
  const isInSquad = (playerId: string, squadId: string): boolean =>
    players[playerId]?.squadId === squadId;

  const invalidIndices = {
    players: document.players.findIndex(({ squadId }) => !(squadId in squads)),
    games: document.games.findIndex(
      ({ squadId, availableIds, starterIds }) =>
        !(squadId in squads) ||
        [...availableIds, ...starterIds].some((id) => !isInSquad(id, squadId)),
    ),
    collections: document.collections.findIndex(({ playIds }) =>
      playIds.some((id) => !(id in plays)),
    ),
    lineupCells: document.lineupCells.findIndex(({ gameId, period, playerId }) => {
      const game = games[gameId];
      return !game || period > game.periods * game.blockCount || !isInSquad(playerId, game.squadId);
    }),
  };
  const path = Object.entries(invalidIndices).find(([, index]) => index >= 0);
  return path ? `${path.join('.')}: Refers to something that the backup does not hold` : null;
}
