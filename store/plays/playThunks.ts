import { createUniqueName } from '@/domain/play/createPlay';
import type { Play } from '@/domain/schemas/play';
import { listSubjectLinks } from '@/domain/sharing/links';
import { collectionRemoved } from '@/store/collections/collectionsSlice';
import { offerCollectionUpdates } from '@/store/sharing/rewriteLinks';
import { stopLinks } from '@/store/sharing/stopLinks';
import type { AppThunk } from '@/store/store';

import { playRemoved, playAdded } from './playsSlice';

/** Adds `play`, numbering its name if another play has it, and returns the play as added. */
export function addPlayWithUniqueName(play: Play): AppThunk<Play> {
  return (dispatch, getState) => {
    const existingNames = Object.values(getState().plays).map(({ name }) => name);
    const namedPlay = { ...play, name: createUniqueName(play.name, existingNames) };
    dispatch(playAdded(namedPlay));
    return namedPlay;
  };
}

/** Removes the plays at once, and stops their links as soon as the server is reachable. */
export function deletePlays(playIds: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const links = playIds.flatMap((id) => listSubjectLinks(getState().links, { kind: 'play', id }));
    for (const playId of playIds) dispatch(playRemoved(playId));
    await Promise.all([
      dispatch(stopLinks(links)),
      dispatch(offerCollectionUpdates('deleted', playIds)),
    ]);
  };
}

/** Removes the collection, but none of its plays, and stops its links as `deletePlays` does. */
export function deleteCollection(collectionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const links = listSubjectLinks(getState().links, { kind: 'collection', id: collectionId });
    dispatch(collectionRemoved(collectionId));
    await dispatch(stopLinks(links));
  };
}
