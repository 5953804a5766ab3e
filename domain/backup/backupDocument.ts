import { z } from 'zod';

import { indexById } from '@/domain/library/indexById';
import { upgradedBackupSchema } from '@/domain/migrations/version1Library';
import { BACKUP_VERSION, backupDocumentSchema, type BackupDocument } from '@/domain/schemas/backup';
import type { GameRecord, LineupCell } from '@/domain/schemas/game';
import type { Library } from '@/domain/schemas/library';
import type { SquadRecord } from '@/domain/schemas/squad';
import { indexByEditSecret } from '@/domain/sharing/links';

type ParseResult =
  { ok: true; library: Library } | { ok: false; reason: 'damaged' | 'newerVersion' };

const versionSchema = z.object({ version: z.int() });

function listLineupCells(game: GameRecord): LineupCell[] {
  return game.lineups.flatMap((playerIds, columnIndex) =>
    playerIds.map((playerId) => ({
      gameId: game.id,
      period: columnIndex + 1,
      playerId,
      onCourt: true,
    })),
  );
}

export function createBackupDocument(library: Library): BackupDocument {
  const squads = Object.values(library.squads);
  const games = Object.values(library.games);
  return {
    version: BACKUP_VERSION,
    squads: squads.map(({ players: _players, ...squad }) => squad),
    players: squads.flatMap((squad) => squad.players),
    games: games.map(({ lineups: _lineups, ...game }) => game),
    lineupCells: games.flatMap(listLineupCells),
    plays: Object.values(library.plays),
    collections: Object.values(library.collections),
    formations: Object.values(library.formations),
    links: Object.values(library.links),
  };
}

function hasUniqueIds(document: BackupDocument): boolean {
  const { squads, players, games, plays, collections, formations } = document;
  return [squads, players, games, plays, collections, formations].every(
    (records) => new Set(records.map((record) => record.id)).size === records.length,
  );
}

function hasValidReferences(document: BackupDocument): boolean {
  const squads = indexById(document.squads);
  const players = indexById(document.players);
  const games = indexById(document.games);
  const plays = indexById(document.plays);
  const isInSquad = (playerId: string, squadId: string): boolean =>
    players[playerId]?.squadId === squadId;

  return (
    [...document.players, ...document.games].every((record) => record.squadId in squads) &&
    document.games.every((game) =>
      [...game.availableIds, ...game.starterIds].every((id) => isInSquad(id, game.squadId)),
    ) &&
    document.collections.every(({ playIds }) => playIds.every((id) => id in plays)) &&
    document.lineupCells.every((cell) => {
      const game = games[cell.gameId];
      if (!game) return false;
      return (
        cell.period <= game.periods * game.blockCount && isInSquad(cell.playerId, game.squadId)
      );
    })
  );
}

function buildLibrary(document: BackupDocument): Library {
  const squads = indexById(
    document.squads.map((squad): SquadRecord => ({ ...squad, players: [] })),
  );
  for (const player of document.players) squads[player.squadId]?.players.push(player);

  const games = indexById(
    document.games.map((game): GameRecord => {
      const lineups = Array.from({ length: game.periods * game.blockCount }, () => []);
      return { ...game, lineups };
    }),
  );
  for (const cell of document.lineupCells) {
    if (cell.onCourt) games[cell.gameId]?.lineups[cell.period - 1]?.push(cell.playerId);
  }

  return {
    plays: indexById(document.plays),
    squads,
    games,
    collections: indexById(document.collections),
    formations: indexById(document.formations),
    links: indexByEditSecret(document.links),
  };
}

/** Validates every field, id and reference of a downloaded `document`. */
export function parseBackupDocument(document: unknown): ParseResult {
  const version = versionSchema.safeParse(document).data?.version ?? BACKUP_VERSION;
  if (version > BACKUP_VERSION) return { ok: false, reason: 'newerVersion' };
  const schema = version === 1 ? upgradedBackupSchema : backupDocumentSchema;
  const { data } = z.compile(schema).safeParse(document);
  if (!data || !hasUniqueIds(data) || !hasValidReferences(data)) {
    return { ok: false, reason: 'damaged' };
  }
  return { ok: true, library: buildLibrary(data) };
}
