import { createSlice } from '@reduxjs/toolkit';

import type { Library } from '@/domain/schemas/library';
import { libraryLoaded } from '@/store/loadActions';

const initialState: Library['editSecrets'] = {};

export const editSecretsSlice = createSlice({
  name: 'editSecrets',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(libraryLoaded, (_state, action) => action.payload.editSecrets);
  },
});
