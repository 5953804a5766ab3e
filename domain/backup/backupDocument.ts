import { indexById } from '@/domain/arrays';
import { BACKUP_VERSION, type BackupDocument } from '@/domain/schemas/backup';
import type { GameRecord, LineupCell } from '@/domain/schemas/game';
import type { Library } from '@/domain/schemas/library';
import type { SquadRecord } from '@/domain/schemas/squad';
import { indexByEditSecret } from '@/domain/sharing/links';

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

/** The inverse of `createBackupDocument`. */
export function buildLibrary(document: BackupDocument): Library {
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
