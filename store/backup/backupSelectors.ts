import { createSelector } from '@reduxjs/toolkit';

import { getBackupOfferPlayCount } from '@/domain/backup/backupStatus';
import { countRecords } from '@/domain/library/recordCounts';
import type { RootState } from '@/store/rootReducer';

/** Returns a new object after any edit, so a component compares it with `shallowEqual`. */
export const selectRecordCounts = createSelector(
  [
    (state: RootState): RootState['plays'] => state.plays,
    (state: RootState): RootState['squads'] => state.squads,
    (state: RootState): RootState['games'] => state.games,
  ],
  (plays, squads, games) => countRecords({ plays, squads, games }),
);

export const selectBackupOfferPlayCount = createSelector(
  [
    (state: RootState): RootState['plays'] => state.plays,
    (state: RootState): RootState['backup'] => state.backup,
  ],
  getBackupOfferPlayCount,
);
