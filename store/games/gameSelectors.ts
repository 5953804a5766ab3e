import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/rootReducer';

export const selectAllGames = createSelector([(state: RootState) => state.games], (games) =>
  Object.values(games),
);

export function selectSquadGameCount(state: RootState, squadId: string): number {
  return selectAllGames(state).filter((game) => game.squadId === squadId).length;
}

/** Counts the games that deleting the player would change. */
export function selectPlayerGameCount(state: RootState, playerId: string): number {
  return selectAllGames(state).filter((game) => game.availableIds.includes(playerId)).length;
}

export function selectCanUndoGameEdit(state: RootState, gameId: string): boolean {
  return (state.gameHistory[gameId]?.length ?? 0) > 0;
}
