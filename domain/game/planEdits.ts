import { LINEUP_SIZES } from '@/domain/format';
import { getColumnCount } from '@/domain/rotation/columns';
import type { RotationInput } from '@/domain/rotation/lineups';
import { getSeasonMinuteDeltas } from '@/domain/rotation/season';
import type { Game, GameRecord } from '@/domain/schemas/game';
import type { Player, PlayerId, SquadRecord } from '@/domain/schemas/squad';
import { sortPlayersByNumber } from '@/domain/squad/players';

function removeId(ids: PlayerId[], playerId: PlayerId): PlayerId[] {
  return ids.filter((id) => id !== playerId);
}

function toggleId(ids: PlayerId[], playerId: PlayerId): PlayerId[] {
  return ids.includes(playerId) ? removeId(ids, playerId) : [...ids, playerId];
}

export function getAvailablePlayers(game: Game, squad: SquadRecord): Player[] {
  return sortPlayersByNumber(squad.players.filter(({ id }) => game.availableIds.includes(id)));
}

export function buildRotationInput(
  game: GameRecord,
  squad: SquadRecord,
  allGames: GameRecord[],
): RotationInput {
  return {
    players: getAvailablePlayers(game, squad),
    starterIds: game.starterIds,
    columnCount: getColumnCount(game),
    lineupSize: LINEUP_SIZES[game.format],
    seasonMinuteDeltas: squad.isSeasonBalanced ? getSeasonMinuteDeltas(game, allGames) : undefined,
  };
}

/** Removes the player's availability, pin and lineup cells. */
export function removePlayerFromGame(game: GameRecord, playerId: PlayerId): GameRecord {
  return {
    ...game,
    availableIds: removeId(game.availableIds, playerId),
    starterIds: removeId(game.starterIds, playerId),
    lineups: game.lineups.map((lineup) => removeId(lineup, playerId)),
  };
}

export function toggleAvailability(game: GameRecord, playerId: PlayerId): GameRecord {
  if (game.availableIds.includes(playerId)) return removePlayerFromGame(game, playerId);
  return { ...game, availableIds: [...game.availableIds, playerId] };
}

/** A pin can always be removed. Adding one needs an available player and a free starting slot. */
export function canToggleStarter(game: Game, playerId: PlayerId): boolean {
  if (game.starterIds.includes(playerId)) return true;
  return game.availableIds.includes(playerId) && game.starterIds.length < LINEUP_SIZES[game.format];
}

export function toggleStarter(game: GameRecord, playerId: PlayerId): GameRecord {
  if (!canToggleStarter(game, playerId)) return game;
  return { ...game, starterIds: toggleId(game.starterIds, playerId) };
}

export function toggleLineupCell(
  game: GameRecord,
  columnIndex: number,
  playerId: PlayerId,
): GameRecord {
  if (!game.availableIds.includes(playerId)) return game;
  return {
    ...game,
    lineups: game.lineups.map((lineup, index) =>
      index === columnIndex ? toggleId(lineup, playerId) : lineup,
    ),
  };
}
