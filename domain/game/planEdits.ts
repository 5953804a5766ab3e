import { removeDuplicates } from '@/domain/arrays';
import { LINEUP_SIZES } from '@/domain/format';
import { isInRange } from '@/domain/rotation/columns';
import type { ColumnRange, Game, GameRecord } from '@/domain/schemas/game';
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

export function isPlayerPresent(game: Game, playerId: PlayerId, columnIndex: number): boolean {
  return (
    game.availableIds.includes(playerId) && isInRange(game.playerRanges?.[playerId], columnIndex)
  );
}

/** Applies `changes` after which the lineups are no longer the result of a Balance. */
function applyManualEdit(game: GameRecord, changes: Partial<GameRecord>): GameRecord {
  return { ...game, ...changes, firstBalancedColumnIndex: undefined };
}

/** Removes the player's availability, range, pin and lineup cells. */
export function removePlayerFromGame(game: GameRecord, playerId: PlayerId): GameRecord {
  const otherRanges = Object.entries(game.playerRanges ?? {}).filter(([id]) => id !== playerId);
  return applyManualEdit(game, {
    availableIds: removeId(game.availableIds, playerId),
    playerRanges: otherRanges.length > 0 ? Object.fromEntries(otherRanges) : undefined,
    starterIds: removeId(game.starterIds, playerId),
    lineups: game.lineups.map((lineup) => removeId(lineup, playerId)),
  });
}

export function addPlayersToGame(game: GameRecord, playerIds: PlayerId[]): GameRecord {
  return applyManualEdit(game, {
    availableIds: removeDuplicates([...game.availableIds, ...playerIds]),
  });
}

export function toggleAvailability(game: GameRecord, playerId: PlayerId): GameRecord {
  return game.availableIds.includes(playerId)
    ? removePlayerFromGame(game, playerId)
    : addPlayersToGame(game, [playerId]);
}

/** Makes the player available and clears their cells outside `range`. A late start drops their pin. */
export function setPlayerRange(
  game: GameRecord,
  playerId: PlayerId,
  range: ColumnRange,
): GameRecord {
  return {
    ...addPlayersToGame(game, [playerId]),
    playerRanges: { ...game.playerRanges, [playerId]: range },
    starterIds: isInRange(range, 0) ? game.starterIds : removeId(game.starterIds, playerId),
    lineups: game.lineups.map((lineup, columnIndex) =>
      isInRange(range, columnIndex) ? lineup : removeId(lineup, playerId),
    ),
  };
}

/** Returns the first column in which `range` would change the player's presence, or null. */
export function findFirstAffectedColumn(
  game: GameRecord,
  playerId: PlayerId,
  range: ColumnRange,
): number | null {
  const columnIndex = game.lineups.findIndex(
    (_lineup, index) => isPlayerPresent(game, playerId, index) !== isInRange(range, index),
  );
  return columnIndex < 0 ? null : columnIndex;
}

/** A pin can always be removed. Adding one needs a player who is there to start, and a free slot. */
export function canToggleStarter(game: Game, playerId: PlayerId): boolean {
  if (game.starterIds.includes(playerId)) return true;
  return isPlayerPresent(game, playerId, 0) && game.starterIds.length < LINEUP_SIZES[game.format];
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
  if (!isPlayerPresent(game, playerId, columnIndex)) return game;
  return applyManualEdit(game, {
    lineups: game.lineups.map((lineup, index) =>
      index === columnIndex ? toggleId(lineup, playerId) : lineup,
    ),
  });
}
