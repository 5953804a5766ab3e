import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { GameRecord } from '@/domain/schemas/game';
import { libraryLoaded } from '@/store/loadActions';
import { playerRemoved, playersAdded, squadRemoved } from '@/store/squads/squadsSlice';

import { gameEdited, gameRemoved, gameReverted } from './gamesSlice';

const MAX_UNDO_COUNT = 50;

/** The earlier versions of each game, oldest first, keyed by game id. They are not persisted. */
const initialState: Record<string, GameRecord[]> = {};

export const gameHistorySlice = createSlice({
  name: 'gameHistory',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(gameEdited, (state, action) => {
        const { previous } = action.payload;
        state[previous.id] = [...(state[previous.id] ?? []), previous].slice(-MAX_UNDO_COUNT);
      })
      .addCase(gameReverted, (state, action) => {
        state[action.payload.id]?.pop();
      })
      .addCase(gameRemoved, (state, action) => {
        delete state[action.payload];
      })
      // After these actions an earlier version could hold a deleted id, or lack a new player.
      .addMatcher(
        isAnyOf(libraryLoaded, squadRemoved, playersAdded, playerRemoved),
        () => initialState,
      );
  },
});
