import { createSlice } from '@reduxjs/toolkit';

import type { Library } from '@/domain/schemas/library';
import { libraryLoaded } from '@/store/loadActions';

const initialState: Library['squads'] = {};

export const squadsSlice = createSlice({
  name: 'squads',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(libraryLoaded, (_state, action) => action.payload.squads);
  },
});
