import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedFormation } from '@/domain/schemas/formation';
import type { Library } from '@/domain/schemas/library';
import { libraryLoaded } from '@/store/loadActions';

const initialState: Library['formations'] = {};

export const formationsSlice = createSlice({
  name: 'formations',
  initialState,
  reducers: {
    formationAdded(state, action: PayloadAction<SavedFormation>) {
      state[action.payload.id] = action.payload;
    },
    formationRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(libraryLoaded, (_state, action) => action.payload.formations);
  },
});

export const { formationAdded, formationRemoved } = formationsSlice.actions;
