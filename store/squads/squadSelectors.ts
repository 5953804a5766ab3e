import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/rootReducer';

export const selectSortedSquads = createSelector(
  [(state: RootState): RootState['squads'] => state.squads],
  (squads) => Object.values(squads).sort((first, second) => first.name.localeCompare(second.name)),
);
