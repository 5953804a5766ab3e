import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEVICE_RECORD_SCHEMAS } from '@/domain/schemas/deviceState';
import type { UnreadableRecord } from '@/services/storage/recordFormat';

interface PersistenceState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** From 0 to 1, while loading. */
  loadProgress: number;
  /** Records that are in storage but not in the store. */
  unreadableRecords: UnreadableRecord[];
  /** True from a failed write until the next successful one. */
  hasSaveFailed: boolean;
}

const initialState: PersistenceState = {
  loadStatus: 'loading',
  loadProgress: 0,
  unreadableRecords: [],
  hasSaveFailed: false,
};

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    loadStarted(state) {
      state.loadStatus = 'loading';
      state.loadProgress = 0;
    },
    loadProgressed(state, action: PayloadAction<number>) {
      state.loadProgress = action.payload;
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
  selectors: {
    /** Counts the unreadable records that hold the coach's work. */
    selectUnreadableItemCount: (state) =>
      state.unreadableRecords.filter(({ name }) => !(name in DEVICE_RECORD_SCHEMAS)).length,
  },
});

export const { loadStarted, loadProgressed, loadSucceeded, loadFailed, saveFinished } =
  persistenceSlice.actions;
export const { selectUnreadableItemCount } = persistenceSlice.selectors;
