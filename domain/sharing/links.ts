import type { Library } from '@/domain/schemas/library';
import type { Link, LinkSubject } from '@/domain/schemas/link';

export type PublishedLink = Link & { publicId: string };

export function hasPublicId(link: Link): link is PublishedLink {
  return link.publicId !== null;
}

export function indexByEditSecret(links: Link[]): Library['links'] {
  return Object.fromEntries(links.map((link) => [link.editSecret, link]));
}

export function sortNewestFirst(links: readonly Link[]): Link[] {
  return [...links].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Lists the links of `subject` that are not being stopped. A restore can leave more than one. */
export function listSubjectLinks(links: Library['links'], subject: LinkSubject): Link[] {
  return Object.values(links).filter(
    (link) => link.kind === subject.kind && link.subjectId === subject.id && !link.isStopPending,
  );
}

/** Returns the link that Share updates: the newest with a public id, or else the newest. */
export function findCurrentLink(links: Library['links'], subject: LinkSubject): Link | undefined {
  const newestFirst = sortNewestFirst(listSubjectLinks(links, subject));
  return newestFirst.find(hasPublicId) ?? newestFirst[0];
}

/** Returns the current link of `subject` if its public id is known, which makes it "shared". */
export function findPublishedLink(
  links: Library['links'],
  subject: LinkSubject,
): PublishedLink | undefined {
  const link = findCurrentLink(links, subject);
  return link && hasPublicId(link) ? link : undefined;
}

/**
 * Adds `deviceLinks` to the links of `restored`, so that a restore loses no edit secret. A pending
 * stop wins, and each play takes the public id of its current link.
 */
export function mergeDeviceLinks(restored: Library, deviceLinks: Library['links']): Library {
  const links = { ...restored.links };
  for (const link of Object.values(deviceLinks)) {
    const restoredLink = restored.links[link.editSecret] ?? link;
    links[link.editSecret] = {
      ...link,
      publicId: link.publicId ?? restoredLink.publicId,
      isStopPending: link.isStopPending || restoredLink.isStopPending,
    };
  }

  const plays = { ...restored.plays };
  for (const { subjectId } of Object.values(links)) {
    const play = plays[subjectId];
    if (!play) continue;
    const publicId = findCurrentLink(links, { kind: 'play', id: play.id })?.publicId ?? null;
    if (publicId !== play.publicId) plays[play.id] = { ...play, publicId, publishedAt: null };
  }
  return { ...restored, links, plays };
}
