import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Collection } from '@/domain/schemas/collection';
import type { Library } from '@/domain/schemas/library';
import { libraryLoaded } from '@/store/loadActions';
import { playRemoved } from '@/store/plays/playsSlice';

const initialState: Library['collections'] = {};

export const collectionsSlice = createSlice({
  name: 'collections',
  initialState,
  reducers: {
    collectionAdded(state, action: PayloadAction<Collection>) {
      state[action.payload.id] = action.payload;
    },
    /** Screens dispatch `deleteCollection`, which also stops the collection's link. */
    collectionRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(libraryLoaded, (_state, action) => action.payload.collections)
      .addCase(playRemoved, (state, { payload: playId }) => {
        for (const collection of Object.values(state)) {
          const index = collection.playIds.indexOf(playId);
          if (index >= 0) collection.playIds.splice(index, 1);
        }
      });
  },
});

export const { collectionAdded, collectionRemoved } = collectionsSlice.actions;
