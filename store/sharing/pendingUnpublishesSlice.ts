import { createSlice } from '@reduxjs/toolkit';

import type { DeviceState } from '@/domain/schemas/deviceState';
import { deviceStateLoaded } from '@/store/loadActions';

const initialState: DeviceState['pendingUnpublishes'] = [];

export const pendingUnpublishesSlice = createSlice({
  name: 'pendingUnpublishes',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(
      deviceStateLoaded,
      (state, action) => action.payload.pendingUnpublishes ?? state,
    );
  },
});
