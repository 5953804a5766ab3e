import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Library } from '@/domain/schemas/library';
import type { Link } from '@/domain/schemas/link';
import { libraryLoaded } from '@/store/loadActions';

const initialState: Library['links'] = {};

export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    linkPrepared(state, action: PayloadAction<Link>) {
      state[action.payload.editSecret] = action.payload;
    },
    linkChanged(state, action: PayloadAction<Pick<Link, 'editSecret'> & Partial<Link>>) {
      const link = state[action.payload.editSecret];
      if (link) Object.assign(link, action.payload);
    },
    linkRemoved(state, action: PayloadAction<Pick<Link, 'editSecret'>>) {
      delete state[action.payload.editSecret];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(libraryLoaded, (_state, action) => action.payload.links);
  },
});

export const { linkPrepared, linkChanged, linkRemoved } = linksSlice.actions;
