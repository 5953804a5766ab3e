import type { Result } from '@/domain/result';
import { listSubjectPlayers } from '@/domain/sharing/deviceCopy';
import {
  getLinkSubject,
  hasPublicId,
  listSubjectLinks,
  type PublishedLink,
} from '@/domain/sharing/links';
import {
  findSnapshotNames,
  listSnapshotPlays,
  removeSnapshotNames,
  type LinkSnapshot,
} from '@/domain/sharing/linkSnapshot';
import type { AppThunk } from '@/store/store';

import { readLiveCopy, runLinkUpdate, writeLiveCopy, type LinkFailure } from './linkRequests';
import { offerAdded, type CollectionLinksOffer } from './sharingSlice';

type RewriteResult = Result<unknown, LinkFailure>;

/** Uploads a changed version of the live copy, so it publishes no edit from this device. */
function rewriteLink(
  link: PublishedLink,
  rewriteSnapshot: (liveCopy: LinkSnapshot) => LinkSnapshot,
): AppThunk<Promise<RewriteResult>> {
  return runLinkUpdate(link.subjectId, async (dispatch): Promise<RewriteResult> => {
    const liveCopy = await dispatch(readLiveCopy(link));
    return liveCopy.ok ? dispatch(writeLiveCopy(link, rewriteSnapshot(liveCopy.value))) : liveCopy;
  });
}

/** Rewrites each of `links` that is still live. Stops at a failure. */
function rewriteLinks(
  links: readonly PublishedLink[],
  rewriteSnapshot: (liveCopy: LinkSnapshot, link: PublishedLink) => LinkSnapshot,
): AppThunk<Promise<RewriteResult>> {
  return async (dispatch) => {
    for (const link of links) {
      const result = await dispatch(
        rewriteLink(link, (liveCopy) => rewriteSnapshot(liveCopy, link)),
      );
      if (!result.ok && result.failure.kind !== 'notFound') return result;
    }
    return { ok: true, value: null };
  };
}

function removeLinkNames(links: readonly PublishedLink[]): AppThunk<Promise<RewriteResult>> {
  return (dispatch, getState) =>
    dispatch(
      rewriteLinks(links, (liveCopy, link) =>
        removeSnapshotNames(liveCopy, listSubjectPlayers(getState(), getLinkSubject(link))),
      ),
    );
}

/** Hides the names in `link`, and in any other link that a restore has given its subject. */
export function hideLinkNames(link: PublishedLink): AppThunk<Promise<RewriteResult>> {
  return async (dispatch, getState) => {
    const links = listSubjectLinks(getState().links, getLinkSubject(link)).filter(hasPublicId);
    const result = await dispatch(removeLinkNames(links));
    if (result.ok && link.kind === 'play') {
      await dispatch(offerCollectionUpdates('namesHidden', [link.subjectId]));
    }
    return result;
  };
}

/** Offers to repeat `change` in each collection link that still shows one of the plays. */
export function offerCollectionUpdates(
  change: CollectionLinksOffer['change'],
  playIds: readonly string[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    function needsUpdate(link: PublishedLink, liveCopy: LinkSnapshot): boolean {
      const plays = listSnapshotPlays(liveCopy).filter((play) => isCopyOfAny(play, playIds));
      if (change !== 'namesHidden') return plays.length > 0;
      const knownPlayers = listSubjectPlayers(getState(), getLinkSubject(link));
      return plays.some((play) => findSnapshotNames(play, knownPlayers).size > 0);
    }

    const checks = await Promise.all(
      Object.values(getState().links)
        .filter(hasPublicId)
        .filter((link) => link.kind === 'collection' && !link.isStopPending)
        .map(async (link) => ({ link, liveCopy: await dispatch(readLiveCopy(link)) })),
    );
    const matches = checks.filter(({ link, liveCopy }) =>
      liveCopy.ok
        ? needsUpdate(link, liveCopy.value)
        : liveCopy.failure.kind !== 'notFound' && link.playIds.some((id) => playIds.includes(id)),
    );
    if (matches.length === 0) return;
    const links = matches.map(({ link }) => link);
    const isConfirmed = matches.every(({ liveCopy }) => liveCopy.ok);
    dispatch(offerAdded({ change, playIds: [...playIds], links, isConfirmed }));
  };
}

/** Hides the names in the links of `offer`, or removes its plays from them. Stops at a failure. */
export function acceptCollectionUpdates({
  change,
  playIds,
  links,
}: CollectionLinksOffer): AppThunk<Promise<RewriteResult>> {
  function removePlays(liveCopy: LinkSnapshot): LinkSnapshot {
    const plays = listSnapshotPlays(liveCopy).filter((play) => !isCopyOfAny(play, playIds));
    return { ...liveCopy, plays };
  }

  return change === 'namesHidden' ? removeLinkNames(links) : rewriteLinks(links, removePlays);
}

function isCopyOfAny(play: { playId?: string }, playIds: readonly string[]): boolean {
  return play.playId !== undefined && playIds.includes(play.playId);
}
