import { scaleProgress } from '@/domain/timeSlices';
import { readStoredData } from '@/services/storage/readStoredData';
import { writeRecordChanges } from '@/services/storage/recordChanges';
import { deviceStateLoaded, freezePlays, libraryLoaded } from '@/store/loadActions';
import type { AppThunk } from '@/store/store';

import { loadFailed, loadProgressed, loadStarted, loadSucceeded } from './persistenceSlice';

/** Fills the store from storage and starts autosave. After a failed read, autosave stays off. */
export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, autosave }) => {
    const reportProgress = (fraction: number): void => void dispatch(loadProgressed(fraction));
    dispatch(loadStarted());
    try {
      const { generation, library, deviceState, unreadableRecords, migratedPlays } =
        await readStoredData(storage, scaleProgress(reportProgress, 0, 0.9));
      await freezePlays(library, scaleProgress(reportProgress, 0.9, 1));
      dispatch(libraryLoaded(library));
      dispatch(deviceStateLoaded(deviceState));
      autosave.resetBaseline(generation, getState());
      dispatch(loadSucceeded({ unreadableRecords }));

      // A failure loses nothing: the next launch migrates the remaining plays again.
      await autosave
        .runExclusive(() => writeRecordChanges(storage, generation, migratedPlays))
        .catch((error: unknown) => console.warn('Failed to store the migrated plays', error));
    } catch (error) {
      console.warn('Failed to read the stored data', error);
      dispatch(loadFailed());
    }
  };
}
