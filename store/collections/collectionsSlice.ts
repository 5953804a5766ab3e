import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Collection } from '@/domain/schemas/collection';
import type { Library } from '@/domain/schemas/library';
import { libraryLoaded } from '@/store/loadActions';
import { playRemoved } from '@/store/plays/playsSlice';

type CollectionChange = Pick<Collection, 'id'> & Partial<Pick<Collection, 'name' | 'playIds'>>;

const initialState: Library['collections'] = {};

export const collectionsSlice = createSlice({
  name: 'collections',
  initialState,
  reducers: {
    collectionAdded(state, action: PayloadAction<Collection>) {
      state[action.payload.id] = action.payload;
    },
    collectionChanged: {
      prepare: (change: CollectionChange) => ({
        payload: { ...change, updatedAt: new Date().toISOString() },
      }),
      reducer(state, action: PayloadAction<CollectionChange>) {
        const collection = state[action.payload.id];
        if (collection) Object.assign(collection, action.payload);
      },
    },
    playRemovedFromCollection: {
      prepare: (removal: { collectionId: string; playId: string }) => ({
        payload: { ...removal, updatedAt: new Date().toISOString() },
      }),
      reducer(
        state,
        action: PayloadAction<{ collectionId: string; playId: string; updatedAt: string }>,
      ) {
        const { collectionId, playId, updatedAt } = action.payload;
        const collection = state[collectionId];
        if (!collection) return;
        collection.playIds = collection.playIds.filter((id) => id !== playId);
        collection.updatedAt = updatedAt;
      },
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

export const { collectionAdded, collectionChanged, playRemovedFromCollection, collectionRemoved } =
  collectionsSlice.actions;
