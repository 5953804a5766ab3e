import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BackupState } from '@/domain/schemas/deviceState';
import { deviceStateLoaded } from '@/store/loadActions';

const initialState: BackupState = { lastBackupAt: null, lastRestoreAt: null, etag: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    uploadStarted(state, action: PayloadAction<{ uploadId: string }>) {
      state.unconfirmedUploadId = action.payload.uploadId;
    },
    conflictFound(state) {
      delete state.unconfirmedUploadId;
    },
    backupUploaded(state, action: PayloadAction<{ etag: string; startedAt: string }>) {
      state.etag = action.payload.etag;
      state.lastBackupAt = action.payload.startedAt;
      delete state.unconfirmedUploadId;
    },
    backupOfferDismissed(state, action: PayloadAction<{ dismissedAt: string }>) {
      state.offerDismissedAt = action.payload.dismissedAt;
    },
    backupStateCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(deviceStateLoaded, (state, action) => action.payload.backup ?? state);
  },
});

export const {
  uploadStarted,
  conflictFound,
  backupUploaded,
  backupOfferDismissed,
  backupStateCleared,
} = backupSlice.actions;
