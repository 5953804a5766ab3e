import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UnreadableRecord } from '@/services/storage/recordFormat';

interface PersistenceState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Records that are in storage but not in the store. */
  unreadableRecords: UnreadableRecord[];
  /** True from a failed write until the next successful one. */
  hasSaveFailed: boolean;
}

const initialState: PersistenceState = {
  loadStatus: 'loading',
  unreadableRecords: [],
  hasSaveFailed: false,
};

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    loadStarted(state) {
      state.loadStatus = 'loading';
    },
    loadSucceeded(state, action: PayloadAction<{ unreadableRecords: UnreadableRecord[] }>) {
      state.loadStatus = 'loaded';
      state.unreadableRecords = action.payload.unreadableRecords;
      state.hasSaveFailed = false;
    },
    loadFailed(state) {
      state.loadStatus = 'failed';
    },
    saveFinished(state, action: PayloadAction<{ isSaved: boolean }>) {
      state.hasSaveFailed = !action.payload.isSaved;
    },
  },
});

export const { loadStarted, loadSucceeded, loadFailed, saveFinished } = persistenceSlice.actions;
