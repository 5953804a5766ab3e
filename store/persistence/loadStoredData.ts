import { readStoredData } from '@/services/storage/readStoredData';
import { deviceStateLoaded, libraryLoaded } from '@/store/loadActions';
import type { AppThunk } from '@/store/store';

import { loadFailed, loadStarted, loadSucceeded } from './persistenceSlice';

/** Fills the store from storage and starts autosave. After a failed read, autosave stays off. */
export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, autosave }) => {
    dispatch(loadStarted());
    try {
      const { generation, library, deviceState, unreadableRecords } = await readStoredData(storage);
      dispatch(libraryLoaded(library));
      dispatch(deviceStateLoaded(deviceState));
      autosave.resetBaseline(generation);
      dispatch(loadSucceeded({ unreadableRecords }));
    } catch (error) {
      console.warn('Failed to read the stored data', error);
      dispatch(loadFailed());
    }
  };
}
