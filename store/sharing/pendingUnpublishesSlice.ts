import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PendingUnpublish } from '@/domain/schemas/deviceState';
import { deviceStateLoaded } from '@/store/loadActions';

const initialState: PendingUnpublish[] = [];

export const pendingUnpublishesSlice = createSlice({
  name: 'pendingUnpublishes',
  initialState,
  reducers: {
    unpublishesQueued(state, action: PayloadAction<PendingUnpublish[]>) {
      state.push(...action.payload);
    },
    unpublishDequeued(state, action: PayloadAction<{ publicId: string }>) {
      return state.filter(({ publicId }) => publicId !== action.payload.publicId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(
      deviceStateLoaded,
      (state, action) => action.payload.pendingUnpublishes ?? state,
    );
  },
});

export const { unpublishesQueued, unpublishDequeued } = pendingUnpublishesSlice.actions;
