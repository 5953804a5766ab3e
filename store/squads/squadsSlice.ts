import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Library } from '@/domain/schemas/library';
import type { Player, Squad, SquadRecord } from '@/domain/schemas/squad';
import { libraryLoaded } from '@/store/loadActions';

type SquadChanges = Partial<Pick<Squad, 'name' | 'colour' | 'isSeasonBalanced'>>;
type SquadEdit<Fields> = Fields & { squadId: string };
type TimestampedEdit<Fields> = SquadEdit<Fields> & { updatedAt: string };

/** Reads the clock when the action is created, which keeps the reducers pure. */
function addTimestamp<Fields>(edit: SquadEdit<Fields>): { payload: TimestampedEdit<Fields> } {
  return { payload: { ...edit, updatedAt: new Date().toISOString() } };
}

const initialState: Library['squads'] = {};

export const squadsSlice = createSlice({
  name: 'squads',
  initialState,
  reducers: (create) => ({
    squadAdded: create.reducer((state, { payload }: PayloadAction<SquadRecord>) => {
      state[payload.id] = payload;
    }),
    squadRemoved: create.reducer((state, { payload: squadId }: PayloadAction<string>) => {
      delete state[squadId];
    }),
    squadChanged: create.preparedReducer(addTimestamp<SquadChanges>, (state, { payload }) => {
      const { squadId, ...changes } = payload;
      const squad = state[squadId];
      if (squad) Object.assign(squad, changes);
    }),
    playersAdded: create.preparedReducer(
      addTimestamp<{ players: Player[] }>,
      (state, { payload }) => {
        const squad = state[payload.squadId];
        if (!squad) return;
        squad.players.push(...payload.players);
        squad.updatedAt = payload.updatedAt;
      },
    ),
    playerChanged: create.preparedReducer(addTimestamp<Player>, (state, { payload }) => {
      const { updatedAt, ...player } = payload;
      const squad = state[player.squadId];
      if (!squad) return;
      squad.players = squad.players.map((other) => (other.id === player.id ? player : other));
      squad.updatedAt = updatedAt;
    }),
    playerRemoved: create.preparedReducer(
      addTimestamp<{ playerId: string }>,
      (state, { payload }) => {
        const squad = state[payload.squadId];
        if (!squad) return;
        squad.players = squad.players.filter((player) => player.id !== payload.playerId);
        squad.updatedAt = payload.updatedAt;
      },
    ),
  }),
  extraReducers: (builder) => {
    builder.addCase(libraryLoaded, (_state, action) => action.payload.squads);
  },
});

export const {
  squadAdded,
  squadRemoved,
  squadChanged,
  playersAdded,
  playerChanged,
  playerRemoved,
} = squadsSlice.actions;

export const selectSortedSquads = createSelector(
  [(state: Pick<Library, 'squads'>): Library['squads'] => state.squads],
  (squads) => Object.values(squads).sort((first, second) => first.name.localeCompare(second.name)),
);
