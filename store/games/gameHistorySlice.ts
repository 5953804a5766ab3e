import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { GameRecord } from '@/domain/schemas/game';
import { libraryLoaded } from '@/store/loadActions';
import { playerRemoved, playersAdded, squadRemoved } from '@/store/squads/squadsSlice';
import { createUndoHistory, recordStep, undoStep, type UndoHistory } from '@/store/undoHistory';

import { gameEdited, gameEditUndone, gameRemoved } from './gamesSlice';

/** The undo history of each game, keyed by game id. It is not persisted. */
type GameHistories = Record<string, UndoHistory<GameRecord>>;

const initialState: GameHistories = {};

/** Once a squad's players change, a revision of its games could hold a deleted id or lack a new one. */
function clearSquadHistories(histories: GameHistories, squadId: string): void {
  for (const [gameId, { undoStack }] of Object.entries(histories)) {
    const revisions = undoStack.flatMap(({ before, after }) => [before, after]);
    if (revisions.some((game) => game.squadId === squadId)) delete histories[gameId];
  }
}

export const gameHistorySlice = createSlice({
  name: 'gameHistory',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(libraryLoaded, () => initialState)
      .addCase(gameEdited, (state, { payload: step }) => {
        const history = state[step.after.id] ?? createUndoHistory();
        recordStep(history, step);
        state[step.after.id] = history;
      })
      .addCase(gameEditUndone, (state, { payload: step }) => {
        const history = state[step.after.id];
        if (history) undoStep(history);
      })
      .addCase(gameRemoved, (state, { payload: gameId }) => {
        delete state[gameId];
      })
      .addCase(squadRemoved, (state, { payload: squadId }) => clearSquadHistories(state, squadId))
      .addMatcher(isAnyOf(playersAdded, playerRemoved), (state, { payload: { squadId } }) =>
        clearSquadHistories(state, squadId),
      );
  },
});
