import { createSelector } from '@reduxjs/toolkit';

import type { Play } from '@/domain/schemas/play';
import { listSubjectPlays } from '@/domain/sharing/deviceCopy';
import type { RootState } from '@/store/rootReducer';

export const selectSortedCollections = createSelector(
  [(state: RootState): RootState['collections'] => state.collections],
  (collections) =>
    Object.values(collections).sort((first, second) => first.name.localeCompare(second.name)),
);

/** Returns a new array on each call, so compare its results with `shallowEqual`. */
export function selectCollectionPlays(state: RootState, collectionId: string): Play[] {
  return listSubjectPlays(state, { kind: 'collection', id: collectionId });
}
