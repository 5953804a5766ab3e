import { getItem } from '@/domain/arrays';
import { createUniqueName } from '@/domain/play/createPlay';
import { findExceededLimit } from '@/domain/play/playLimits';
import { createCollection } from '@/domain/playbook/collections';
import type { Result } from '@/domain/result';
import type { LinkKind, LinkSubject } from '@/domain/schemas/link';
import type { Play } from '@/domain/schemas/play';
import type { LinkAddress } from '@/domain/sharing/linkAddress';
import { listSnapshotPlays } from '@/domain/sharing/linkSnapshot';
import { createPlayFromSnapshot } from '@/domain/sharing/playSnapshot';
import { collectionAdded } from '@/store/collections/collectionsSlice';
import { addPlayWithUniqueName } from '@/store/plays/playThunks';
import type { AppThunk } from '@/store/store';

import { downloadSnapshot, type DownloadFailure } from './linkRequests';

/** What a link holds, as new, unshared plays that are not yet in the library. */
export interface DownloadedCopy {
  kind: LinkKind;
  name: string;
  plays: Play[];
}

export type CopyFailure = DownloadFailure | { kind: 'emptyCollection' };

/** Downloads and validates the link at `address`. Changes nothing on the device. */
export function downloadCopy(
  address: LinkAddress,
): AppThunk<Promise<Result<DownloadedCopy, CopyFailure>>> {
  return async (dispatch) => {
    const snapshot = await dispatch(downloadSnapshot(address));
    if (!snapshot.ok) return snapshot;
    const plays = listSnapshotPlays(snapshot.value).map(createPlayFromSnapshot);
    if (plays.length === 0) return { ok: false, failure: { kind: 'emptyCollection' } };
    if (plays.some((play) => findExceededLimit(play) !== null)) {
      return { ok: false, failure: { kind: 'tooLarge' } };
    }
    return { ok: true, value: { kind: address.kind, name: snapshot.value.name, plays } };
  };
}

/** Adds `copy` to the library, and returns the play or collection that it became. */
export function saveCopy(copy: DownloadedCopy): AppThunk<LinkSubject> {
  return (dispatch, getState) => {
    const playIds = copy.plays.map((play) => dispatch(addPlayWithUniqueName(play)).id);
    if (copy.kind === 'play') return { kind: 'play', id: getItem(playIds, 0) };

    const existingNames = Object.values(getState().collections).map(({ name }) => name);
    const collection = createCollection(createUniqueName(copy.name, existingNames), playIds);
    dispatch(collectionAdded(collection));
    return { kind: 'collection', id: collection.id };
  };
}
