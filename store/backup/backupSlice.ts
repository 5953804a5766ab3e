import { createSlice } from '@reduxjs/toolkit';

import type { DeviceState } from '@/domain/schemas/deviceState';
import { deviceStateLoaded } from '@/store/loadActions';

const initialState: DeviceState['backup'] = { lastBackupAt: null, etag: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(deviceStateLoaded, (state, action) => action.payload.backup ?? state);
  },
});
