import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Library } from '@/domain/schemas/library';
import type { Play } from '@/domain/schemas/play';
import { libraryLoaded } from '@/store/loadActions';

type Publication = Pick<Play, 'publicId' | 'publishedAt' | 'showPlayerNames'>;

const initialState: Library['plays'] = {};

export const playsSlice = createSlice({
  name: 'plays',
  initialState,
  reducers: {
    playAdded(state, action: PayloadAction<Play>) {
      state[action.payload.id] = action.payload;
    },
    playRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
    /** Publishing is not an edit: it leaves `updatedAt` and the undo history unchanged. */
    publicationChanged(state, action: PayloadAction<{ playId: string } & Partial<Publication>>) {
      const { playId, ...publication } = action.payload;
      const play = state[playId];
      if (play) Object.assign(play, publication);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(libraryLoaded, (_state, action) => action.payload.plays);
  },
});

export const { playAdded, playRemoved, publicationChanged } = playsSlice.actions;
