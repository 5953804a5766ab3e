import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Library } from '@/domain/schemas/library';
import { libraryLoaded } from '@/store/loadActions';

const initialState: Library['editSecrets'] = {};

export const editSecretsSlice = createSlice({
  name: 'editSecrets',
  initialState,
  reducers: {
    editSecretCreated(state, action: PayloadAction<{ playId: string; editSecret: string }>) {
      state[action.payload.playId] = action.payload.editSecret;
    },
    editSecretRemoved(state, action: PayloadAction<{ playId: string }>) {
      delete state[action.payload.playId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(libraryLoaded, (_state, action) => action.payload.editSecrets);
  },
});

export const { editSecretCreated, editSecretRemoved } = editSecretsSlice.actions;
