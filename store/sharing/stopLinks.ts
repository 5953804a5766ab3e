import type { Link } from '@/domain/schemas/link';
import { findCurrentLink, hasPublicId } from '@/domain/sharing/links';
import type { ApiResult } from '@/services/api/apiClient';
import { publicationChanged } from '@/store/plays/playsSlice';
import type { AppThunk } from '@/store/store';

import { linkChanged, linkRemoved } from './linksSlice';

/** The server can still store an upload after its request has timed out, for less than this. */
const MAX_UPLOAD_DURATION_MS = 60_000;

/** Gives the play of `link`, which has ended, the public id of its remaining link, if it has one. */
function resetPublication({ subjectId }: Link): AppThunk {
  return (dispatch, getState) => {
    const play = getState().plays[subjectId];
    if (!play) return;
    const remainingLink = findCurrentLink(getState().links, { kind: 'play', id: play.id });
    const publicId = remainingLink?.publicId ?? null;
    if (publicId === play.publicId) return;
    dispatch(publicationChanged({ playId: play.id, publicId, publishedAt: null }));
  };
}

/** Removes the record of a link that the server no longer has. */
export function removeStoppedLink(link: Link): AppThunk {
  return (dispatch) => {
    dispatch(linkRemoved(link));
    dispatch(resetPublication(link));
  };
}

function canStillBeCreated({ publicId, createdAt }: Link): boolean {
  return publicId === null && Date.now() - Date.parse(createdAt) < MAX_UPLOAD_DURATION_MS;
}

/**
 * Deletes the server's copies of `links`. A stop stays pending until the server has confirmed it,
 * and `retryPendingStops` sends it again.
 */
export function stopLinks(links: readonly Link[]): AppThunk<Promise<ApiResult<null>>> {
  return async (dispatch, _getState, { api }) => {
    for (const link of links) {
      dispatch(linkChanged({ editSecret: link.editSecret, isStopPending: true }));
      dispatch(resetPublication(link));
    }
    for (const link of links) {
      const result = await api.deleteLink(link.kind, link.editSecret);
      if (!result.ok && result.failure.kind !== 'notFound') return result;
      if (!canStillBeCreated(link)) dispatch(removeStoppedLink(link));
    }
    return { ok: true, value: null };
  };
}

export function retryPendingStops(): AppThunk<Promise<ApiResult<null>>> {
  return (dispatch, getState) =>
    dispatch(stopLinks(Object.values(getState().links).filter((link) => link.isStopPending)));
}

/** A backup can hold pending stops, and links that were stopped after it was made. */
export function reconcileRestoredLinks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    await dispatch(retryPendingStops());
    for (const link of Object.values(getState().links)) {
      if (!hasPublicId(link)) continue;
      const result = await api.downloadLink(link);
      if (result.ok) continue;
      if (result.failure.kind !== 'notFound') return;
      dispatch(removeStoppedLink(link));
    }
  };
}
