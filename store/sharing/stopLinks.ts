import type { Link } from '@/domain/schemas/link';
import { findCurrentLink } from '@/domain/sharing/links';
import type { ApiResult } from '@/services/api/apiClient';
import { publicationChanged } from '@/store/plays/playsSlice';
import type { AppThunk } from '@/store/store';

import { linkChanged, linkRemoved } from './linksSlice';

/** Gives the play of `link`, which has ended, the public id of its remaining link, if it has one. */
function resetPublication({ subjectId }: Link): AppThunk {
  return (dispatch, getState) => {
    const play = subjectId === null ? undefined : getState().plays[subjectId];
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

/** Deletes the server's copies of `links`. After a failure the remaining stops stay pending. */
export function stopLinks(links: readonly Link[]): AppThunk<Promise<ApiResult<null>>> {
  return async (dispatch, _getState, { api }) => {
    for (const link of links) {
      dispatch(linkChanged({ editSecret: link.editSecret, isStopPending: true }));
      dispatch(resetPublication(link));
    }
    for (const link of links) {
      const result = await api.deleteLink(link.kind, link.editSecret);
      if (!result.ok && result.failure.kind !== 'notFound') return result;
      dispatch(removeStoppedLink(link));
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
      if (link.publicId === null) continue;
      const result = await api.checkPlay(link.publicId);
      if (result.ok) continue;
      if (result.failure.kind !== 'notFound') return;
      dispatch(removeStoppedLink(link));
    }
  };
}
