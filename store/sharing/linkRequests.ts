import type { Result } from '@/domain/result';
import type { Link } from '@/domain/schemas/link';
import { createDeviceCopy } from '@/domain/sharing/deviceCopy';
import type { LinkAddress } from '@/domain/sharing/linkAddress';
import { getLinkSubject, hasPublicId, type PublishedLink } from '@/domain/sharing/links';
import {
  parseLinkSnapshot,
  type LinkSnapshot,
  type SnapshotFailure,
} from '@/domain/sharing/linkSnapshot';
import { compareLiveCopy, type LiveCopyComparison } from '@/domain/sharing/liveCopy';
import type { ApiFailure } from '@/services/api/apiClient';
import type { AppThunk } from '@/store/store';

import { linkUpdateFinished, linkUpdateStarted, selectIsLinkUpdating } from './sharingSlice';
import { removeStoppedLink, retryPendingStops } from './stopLinks';

export type DownloadFailure = ApiFailure | SnapshotFailure;

export type LinkFailure = DownloadFailure | { kind: 'linkNotSaved' } | { kind: 'updateInProgress' };

export function downloadSnapshot(
  address: LinkAddress,
): AppThunk<Promise<Result<LinkSnapshot, DownloadFailure>>> {
  return async (_dispatch, _getState, { api }) => {
    const response = await api.downloadLink(address);
    return response.ok ? parseLinkSnapshot(address.kind, response.value) : response;
  };
}

/** Downloads what `link` shows. A link that the server no longer has loses its record. */
export function readLiveCopy(
  link: PublishedLink,
): AppThunk<Promise<Result<LinkSnapshot, DownloadFailure>>> {
  return async (dispatch) => {
    const result = await dispatch(downloadSnapshot(link));
    if (!result.ok && result.failure.kind === 'notFound') dispatch(removeStoppedLink(link));
    return result;
  };
}

/** Compares what `link` shows with its subject on this device. */
export function checkLink(
  link: PublishedLink,
): AppThunk<Promise<Result<LiveCopyComparison, DownloadFailure>>> {
  return async (dispatch, getState) => {
    const liveCopy = await dispatch(readLiveCopy(link));
    if (!liveCopy.ok) return liveCopy;
    const deviceCopy = createDeviceCopy(getState(), getLinkSubject(link));
    if (!deviceCopy) return { ok: false, failure: { kind: 'notFound' } };
    return { ok: true, value: compareLiveCopy(deviceCopy, liveCopy.value) };
  };
}

/** Makes `link` show `snapshot`. A link that the server no longer has loses its record. */
export function writeLiveCopy(
  link: Link,
  snapshot: LinkSnapshot,
): AppThunk<Promise<Result<{ publicId: string }, ApiFailure>>> {
  return async (dispatch, _getState, { api }) => {
    if (!hasPublicId(link)) return api.createLink(link.kind, snapshot, link.editSecret);
    const result = await api.updateLink(link, snapshot, link.editSecret);
    if (!result.ok && result.failure.kind === 'notFound') dispatch(removeStoppedLink(link));
    return result;
  };
}

/** Runs `update` as the only update of the links of `subjectId`. */
export function runLinkUpdate<Value, Failure>(
  subjectId: string,
  update: AppThunk<Promise<Result<Value, Failure>>>,
): AppThunk<Promise<Result<Value, Failure | LinkFailure>>> {
  return async (dispatch, getState) => {
    if (selectIsLinkUpdating(getState(), subjectId)) {
      return { ok: false, failure: { kind: 'updateInProgress' } };
    }
    dispatch(linkUpdateStarted(subjectId));
    try {
      return await dispatch(update);
    } finally {
      dispatch(linkUpdateFinished(subjectId));
      // A stop that was sent during the update can have reached the server before the upload.
      void dispatch(retryPendingStops());
    }
  };
}
