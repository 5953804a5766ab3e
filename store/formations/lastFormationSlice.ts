import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LastFormation } from '@/domain/schemas/deviceState';
import { deviceStateLoaded } from '@/store/loadActions';

const initialState: LastFormation = { formationId: null };

export const lastFormationSlice = createSlice({
  name: 'lastFormation',
  initialState,
  reducers: {
    formationUsed(state, action: PayloadAction<string>) {
      state.formationId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deviceStateLoaded, (state, action) => action.payload.lastFormation ?? state);
  },
});

export const { formationUsed } = lastFormationSlice.actions;
