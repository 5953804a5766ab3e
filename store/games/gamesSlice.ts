import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isUpcomingGame, serializeGameDate } from '@/domain/game/gameDate';
import { addPlayersToGame, removePlayerFromGame } from '@/domain/game/planEdits';
import type { GameRecord } from '@/domain/schemas/game';
import type { Library } from '@/domain/schemas/library';
import { libraryLoaded } from '@/store/loadActions';
import { playerRemoved, playersAdded, squadRemoved } from '@/store/squads/squadsSlice';
import type { UndoStep } from '@/store/undoHistory';

const initialState: Library['games'] = {};

export const gamesSlice = createSlice({
  name: 'games',
  initialState,
  reducers: {
    gameAdded(state, action: PayloadAction<GameRecord>) {
      state[action.payload.id] = action.payload;
    },
    gameEdited(state, { payload: { after } }: PayloadAction<UndoStep<GameRecord>>) {
      state[after.id] = after;
    },
    gameEditUndone(state, { payload: { before } }: PayloadAction<UndoStep<GameRecord>>) {
      state[before.id] = before;
    },
    gameRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(libraryLoaded, (_state, action) => action.payload.games)
      .addCase(squadRemoved, (state, action) => {
        for (const game of Object.values(state)) {
          if (game.squadId === action.payload) delete state[game.id];
        }
      })
      .addCase(playersAdded, (state, action) => {
        const { squadId, players, updatedAt } = action.payload;
        const playerIds = players.map((player) => player.id);
        const today = serializeGameDate(new Date(updatedAt));
        for (const game of Object.values(state)) {
          if (game.squadId === squadId && isUpcomingGame(game, today)) {
            state[game.id] = addPlayersToGame(game, playerIds);
          }
        }
      })
      .addCase(playerRemoved, (state, action) => {
        const { playerId } = action.payload;
        for (const game of Object.values(state)) {
          if (game.availableIds.includes(playerId)) {
            state[game.id] = removePlayerFromGame(game, playerId);
          }
        }
      });
  },
});

export const { gameAdded, gameEdited, gameEditUndone, gameRemoved } = gamesSlice.actions;
