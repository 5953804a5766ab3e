import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BackupState } from '@/domain/schemas/deviceState';
import { deviceStateLoaded } from '@/store/loadActions';

const initialState: BackupState = { lastBackupAt: null, lastRestoreAt: null, etag: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupUploaded(state, action: PayloadAction<{ etag: string; uploadedAt: string }>) {
      state.etag = action.payload.etag;
      state.lastBackupAt = action.payload.uploadedAt;
    },
    cloudBackupDeleted: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(deviceStateLoaded, (state, action) => action.payload.backup ?? state);
  },
});

export const { backupUploaded, cloudBackupDeleted } = backupSlice.actions;
