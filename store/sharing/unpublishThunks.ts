import type { PendingUnpublish } from '@/domain/schemas/deviceState';
import { findLink, getPublicIds } from '@/domain/sharing/links';
import type { ApiClient, ApiResult } from '@/services/api/apiClient';
import { playRemoved, publicationChanged } from '@/store/plays/playsSlice';
import type { AppThunk } from '@/store/store';

import { editSecretRemoved } from './editSecretsSlice';
import { linkRequestFinished, linkRequestStarted } from './linkRequestsSlice';
import { unpublishDequeued, unpublishesQueued } from './pendingUnpublishesSlice';

/** The next link can have another audience, so the choice about names is reset too. */
function clearPublication(playId: string): AppThunk {
  return (dispatch) => {
    dispatch(
      publicationChanged({ playId, publicId: null, publishedAt: null, showPlayerNames: null }),
    );
    dispatch(editSecretRemoved({ playId }));
  };
}

/** A backup can hold links that were stopped after it was made. Marks their plays as not shared. */
export function clearStoppedLinks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    for (const { id, publicId } of Object.values(getState().plays)) {
      if (publicId === null) continue;
      const result = await api.checkPlay(publicId);
      if (result.ok) continue;
      if (result.failure.kind !== 'notFound') return;
      // The play can have been shared again during the request.
      if (getState().plays[id]?.publicId === publicId) dispatch(clearPublication(id));
    }
  };
}

/** Deletes the server copy of play `playId`. After a failure the play is still published. */
export function unpublishPlay(playId: string): AppThunk<Promise<ApiResult<null>>> {
  return async (dispatch, getState, { api }) => {
    const link = findLink(getState(), playId);
    if (!link) return { ok: false, failure: { kind: 'unauthorized' } };

    dispatch(linkRequestStarted({ playId, request: 'unpublish' }));
    const result = await deleteLink(api, link);
    dispatch(linkRequestFinished({ playId }));

    if (result.ok) dispatch(clearPublication(playId));
    return result;
  };
}

/** Removes play `playId` at once, and its link as soon as the server is reachable. */
export function deletePlay(playId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const link = findLink(getState(), playId);
    dispatch(playRemoved(playId));
    dispatch(editSecretRemoved({ playId }));
    if (link) await dispatch(queueUnpublishes([link]));
  };
}

export function queueUnpublishes(links: PendingUnpublish[]): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(unpublishesQueued(links));
    return dispatch(retryPendingUnpublishes());
  };
}

/** Sends the queued requests in order, and stops at the first one that needs another retry. */
export function retryPendingUnpublishes(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    for (const link of getState().pendingUnpublishes) {
      // A restore can bring back a deleted play, which then keeps its link.
      const isInUse = getPublicIds(getState().plays).has(link.publicId);
      if (!isInUse) {
        const result = await deleteLink(api, link);
        // No retry can succeed with an edit secret that the server has rejected.
        if (!result.ok && result.failure.kind !== 'unauthorized') return;
      }
      dispatch(unpublishDequeued(link));
    }
  };
}

/** A link that is already gone counts as deleted. */
async function deleteLink(api: ApiClient, link: PendingUnpublish): Promise<ApiResult<null>> {
  const result = await api.deletePlay(link.publicId, link.editSecret);
  return !result.ok && result.failure.kind === 'notFound' ? { ok: true, value: null } : result;
}
