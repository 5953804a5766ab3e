import { createSlice } from '@reduxjs/toolkit';

import type { Library } from '@/domain/schemas/library';
import { libraryLoaded } from '@/store/loadActions';

const initialState: Library['games'] = {};

export const gamesSlice = createSlice({
  name: 'games',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(libraryLoaded, (_state, action) => action.payload.games);
  },
});
