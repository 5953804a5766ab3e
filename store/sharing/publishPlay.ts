import { createId } from '@/domain/ids';
import type { Play, PlaySnapshot } from '@/domain/schemas/play';
import { findCurrentLink } from '@/domain/sharing/links';
import { createPlaySnapshot } from '@/domain/sharing/playSnapshot';
import type { ApiClient, ApiFailure, ApiResult } from '@/services/api/apiClient';
import { flushAutosave } from '@/store/persistence/flushAutosave';
import { publicationChanged } from '@/store/plays/playsSlice';
import type { AppThunk } from '@/store/store';

import { linkRequestFinished, linkRequestStarted } from './linkRequestsSlice';
import { linkAdded, linkChanged } from './linksSlice';

export type PublishFailure = ApiFailure | { kind: 'editSecretNotSaved' };

type PublishResult =
  | { status: 'published'; isLinkReplaced: boolean }
  | { status: 'failed'; failure: PublishFailure }
  /** The play no longer exists, or another request for its link is in flight. */
  | { status: 'cancelled' };

/**
 * Uploads a snapshot of play `playId`, to its existing link if it has one. `showPlayerNames`
 * replaces the play's stored choice. Only a success changes the play.
 */
export function publishPlay(
  playId: string,
  showPlayerNames?: boolean,
): AppThunk<Promise<PublishResult>> {
  return async (dispatch, getState) => {
    const { plays, linkRequests } = getState();
    const play = plays[playId];
    if (!play || linkRequests[playId]) return { status: 'cancelled' };

    dispatch(linkRequestStarted({ playId, request: 'publish' }));
    const result = await dispatch(publishSnapshot(play, showPlayerNames ?? null));
    dispatch(linkRequestFinished({ playId }));
    return result;
  };
}

function publishSnapshot(
  play: Play,
  showPlayerNames: boolean | null,
): AppThunk<Promise<PublishResult>> {
  return async (dispatch, getState, { api }) => {
    // Taken before the request, so that an edit during it counts as not yet published.
    const publishedAt = new Date().toISOString();
    const snapshot = createPlaySnapshot(play, showPlayerNames === true);
    const editSecret = dispatch(getOrCreateEditSecret(play));

    // A link whose edit secret is lost can never be updated or removed.
    if (play.publicId === null) {
      const isSaved = await dispatch(flushAutosave());
      if (!isSaved) return { status: 'failed', failure: { kind: 'editSecretNotSaved' } };
    }

    const result = await uploadSnapshot(api, snapshot, play.publicId, editSecret);
    if (!result.ok) return { status: 'failed', failure: result.failure };
    const { publicId } = result.value;

    dispatch(linkChanged({ editSecret, publicId, title: play.name }));
    dispatch(publicationChanged({ playId: play.id, publicId, publishedAt }));
    const isLinkReplaced = play.publicId !== null && play.publicId !== publicId;
    return { status: 'published', isLinkReplaced };
  };
}

function getOrCreateEditSecret(play: Play): AppThunk<string> {
  return (dispatch, getState) => {
    const existingSecret = findCurrentLink(getState().links, {
      kind: 'play',
      id: play.id,
    })?.editSecret;
    if (existingSecret) return existingSecret;

    // A version 4 UUID holds 122 bits from the system's secure random source.
    const editSecret = createId();
    dispatch(
      linkAdded({
        editSecret,
        kind: 'play',
        subjectId: play.id,
        title: play.name,
        publicId: null,
        isStopPending: false,
        createdAt: new Date().toISOString(),
      }),
    );
    return editSecret;
  };
}

/** Updates the link `publicId`, or creates a link if `publicId` is null or unknown to the server. */
async function uploadSnapshot(
  api: ApiClient,
  snapshot: PlaySnapshot,
  publicId: string | null,
  editSecret: string,
): Promise<ApiResult<{ publicId: string }>> {
  if (publicId !== null) {
    const result = await api.updatePlay(publicId, snapshot, editSecret);
    if (result.ok) return { ok: true, value: { publicId } };
    if (result.failure.kind !== 'notFound') return result;
  }
  return api.createPlay(snapshot, editSecret);
}
