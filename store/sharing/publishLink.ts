import type { Result } from '@/domain/result';
import type { Link, LinkSubject } from '@/domain/schemas/link';
import { createDeviceCopy, prepareLink } from '@/domain/sharing/deviceCopy';
import { findCurrentLink, findPublishedLink } from '@/domain/sharing/links';
import type { LinkSnapshot } from '@/domain/sharing/linkSnapshot';
import { applyNamesChoice, inferNamesChoice, type NamesChoice } from '@/domain/sharing/liveCopy';
import { flushAutosave } from '@/store/persistence/autosave';
import { publicationChanged } from '@/store/plays/playsSlice';
import type { AppThunk } from '@/store/store';

import { downloadSnapshot, runLinkUpdate, writeLiveCopy, type LinkFailure } from './linkRequests';
import { linkChanged, linkPrepared } from './linksSlice';
import { removeStoppedLink } from './stopLinks';

type PublishFailure = LinkFailure | { kind: 'namesChoiceRequired' } | { kind: 'cancelled' };
type PublishResult = Result<{ publicId: string }, PublishFailure>;

const CANCELLED: Result<never, PublishFailure> = { ok: false, failure: { kind: 'cancelled' } };

/**
 * Publishes `subject` to its link, or to a new one if it has none or that one was stopped. Without
 * `namesChoice` it uploads no name that the link does not already show. It is `cancelled` if the
 * subject is deleted, or its link stopped, in the meantime.
 */
export function publishLink(
  subject: LinkSubject,
  namesChoice?: NamesChoice,
): AppThunk<Promise<PublishResult>> {
  return runLinkUpdate(subject.id, async (dispatch, getState): Promise<PublishResult> => {
    const getCurrentLink = (): Link | undefined => findCurrentLink(getState().links, subject);
    const liveCopy = await dispatch(findLiveCopy(subject));
    if (!liveCopy.ok) return liveCopy;

    const deviceCopy = createDeviceCopy(getState(), subject);
    if (!deviceCopy) return CANCELLED;
    const choice = namesChoice ?? inferNamesChoice(deviceCopy, liveCopy.value);
    if (!choice) return { ok: false, failure: { kind: 'namesChoiceRequired' } };

    const publishedAt = new Date().toISOString();
    const link = prepareLink(getCurrentLink(), subject, deviceCopy);
    dispatch(linkPrepared(link));
    // A link whose edit secret is lost can never be updated or stopped.
    if (link.publicId === null && !(await dispatch(flushAutosave()))) {
      return { ok: false, failure: { kind: 'linkNotSaved' } };
    }

    const upload = await dispatch(writeLiveCopy(link, applyNamesChoice(deviceCopy, choice)));
    if (!upload.ok) return upload;
    const { publicId } = upload.value;
    dispatch(linkChanged({ editSecret: link.editSecret, publicId }));
    if (!getCurrentLink()) return CANCELLED;

    if (subject.kind === 'play') {
      dispatch(publicationChanged({ playId: subject.id, publicId, publishedAt }));
    }
    return upload;
  });
}

/** Reads the current link of `subject`, skipping stopped links. The value is null if none is live. */
function findLiveCopy(
  subject: LinkSubject,
): AppThunk<Promise<Result<LinkSnapshot | null, PublishFailure>>> {
  return async (dispatch, getState) => {
    const link = findPublishedLink(getState().links, subject);
    if (!link) return { ok: true, value: null };
    const result = await dispatch(downloadSnapshot(link));
    const isStoppedOnDevice = !findPublishedLink(getState().links, subject);
    if (isStoppedOnDevice) return CANCELLED;
    if (result.ok || result.failure.kind !== 'notFound') return result;
    dispatch(removeStoppedLink(link));
    return dispatch(findLiveCopy(subject));
  };
}
