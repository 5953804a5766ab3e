import { createSelector } from '@reduxjs/toolkit';

import { getPlayerMinutes } from '@/domain/rotation/minutes';
import { hasLineups } from '@/domain/rotation/planState';
import { buildSeasonTable, getSeasonMinuteDeltas } from '@/domain/rotation/season';
import type { Format } from '@/domain/schemas/common';
import type { Game, GameRecord } from '@/domain/schemas/game';
import type { PlayerId, SquadRecord } from '@/domain/schemas/squad';
import type { RootState } from '@/store/rootReducer';
import { selectSortedSquads } from '@/store/squads/squadsSlice';

const EMPTY_LINEUP: PlayerId[] = [];

export const selectAllGames = createSelector(
  [(state: RootState): RootState['games'] => state.games],
  (games) => Object.values(games),
);

/** Compared with `shallowEqual`, it stays the same through Balance minutes and cell edits. */
export function selectGameWithoutLineups(state: RootState, gameId: string): Game | undefined {
  const record = state.games[gameId];
  if (!record) return undefined;
  const { lineups: _lineups, firstBalancedColumnIndex: _index, ...game } = record;
  return game;
}

export function selectLineup(state: RootState, gameId: string, columnIndex: number): PlayerId[] {
  return state.games[gameId]?.lineups[columnIndex] ?? EMPTY_LINEUP;
}

export function selectHasLineups(state: RootState, gameId: string): boolean {
  const game = state.games[gameId];
  return game !== undefined && hasLineups(game);
}

export function selectPlayerMinutes(state: RootState, gameId: string, playerId: PlayerId): number {
  const game = state.games[gameId];
  return game ? getPlayerMinutes(game, playerId) : 0;
}

export function selectSquadGameCount(state: RootState, squadId: string): number {
  return selectAllGames(state).filter((game) => game.squadId === squadId).length;
}

/** Counts the games that deleting the player would change. */
export function selectPlayerGameCount(state: RootState, playerId: string): number {
  return selectAllGames(state).filter((game) => game.availableIds.includes(playerId)).length;
}

export function selectCanUndoGameEdit(state: RootState, gameId: string): boolean {
  return (state.gameHistory[gameId]?.undoStack.length ?? 0) > 0;
}

/** Returns null unless the game's squad evens out the season. */
export const selectSeasonMinuteDeltas = createSelector(
  [
    selectAllGames,
    (_state: RootState, game: Game): Game => game,
    (state: RootState, game: Game): boolean =>
      state.squads[game.squadId]?.isSeasonBalanced ?? false,
  ],
  (games, game, isSeasonBalanced) => (isSeasonBalanced ? getSeasonMinuteDeltas(game, games) : null),
);

export const selectSeasonTable = createSelector(
  [(_state: RootState, squad: SquadRecord): SquadRecord => squad, selectAllGames],
  buildSeasonTable,
);

function findLatestGame(games: GameRecord[]): GameRecord | undefined {
  return games.reduce(
    (latest, game) => (latest && latest.date > game.date ? latest : game),
    games[0],
  );
}

/** The squad that a new game starts with: that of the latest game, or else the first by name. */
export const selectDefaultGameSquad = createSelector(
  [selectAllGames, selectSortedSquads],
  (games, squads) => {
    const latestSquadId = findLatestGame(games)?.squadId;
    return squads.find((squad) => squad.id === latestSquadId) ?? squads[0];
  },
);

/** The format that a new game starts with: that of the squad's latest game, or else 5v5. */
export function selectDefaultGameFormat(state: RootState, squadId: string): Format {
  const squadGames = selectAllGames(state).filter((game) => game.squadId === squadId);
  return findLatestGame(squadGames)?.format ?? 'FIVE';
}
