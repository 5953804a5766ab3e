import type { PendingUnpublish } from '@/domain/schemas/deviceState';
import type { Library } from '@/domain/schemas/library';
import type { Play } from '@/domain/schemas/play';

type LinkLibrary = Pick<Library, 'plays' | 'editSecrets'>;

/** True if `play` has not been edited since the snapshot that its link shows was taken. */
export function isLinkUpToDate(play: Play): boolean {
  return play.publishedAt !== null && Date.parse(play.updatedAt) <= Date.parse(play.publishedAt);
}

/** Returns what is needed to remove the link of play `playId`, or null if it has none. */
export function findLink(library: LinkLibrary, playId: string): PendingUnpublish | null {
  const publicId = library.plays[playId]?.publicId;
  const editSecret = library.editSecrets[playId];
  return publicId && editSecret ? { publicId, editSecret } : null;
}

export function getPublicIds(plays: Library['plays']): Set<string> {
  return new Set(Object.values(plays).flatMap((play) => play.publicId ?? []));
}

/** Returns the links of `previous` that no play of `next` has. */
export function findRemovedLinks(
  previous: LinkLibrary,
  next: Pick<Library, 'plays'>,
): PendingUnpublish[] {
  const keptPublicIds = getPublicIds(next.plays);
  return Object.keys(previous.plays)
    .flatMap((playId) => findLink(previous, playId) ?? [])
    .filter((link) => !keptPublicIds.has(link.publicId));
}

/**
 * A link that was republished after a backup no longer shows the backup's version of its play.
 * Returns `restoredPlays` with each such link marked as out of date.
 */
export function markRepublishedLinks(
  previousPlays: Library['plays'],
  restoredPlays: Library['plays'],
): Library['plays'] {
  const plays = { ...restoredPlays };
  for (const play of Object.values(restoredPlays)) {
    const previous = previousPlays[play.id];
    if (previous?.publicId === play.publicId && previous.publishedAt !== play.publishedAt) {
      plays[play.id] = { ...play, publishedAt: null, showPlayerNames: previous.showPlayerNames };
    }
  }
  return plays;
}
