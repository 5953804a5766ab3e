import { removeDuplicates } from '@/domain/arrays';
import type { Library } from '@/domain/schemas/library';
import type { Link, LinkSubject } from '@/domain/schemas/link';

export type PublishedLink = Link & { publicId: string };

type LinkContents = Pick<Link, 'playIds' | 'mentionedPlayers'>;

export function hasPublicId(link: Link): link is PublishedLink {
  return link.publicId !== null;
}

export function getLinkSubject({ kind, subjectId }: Link): LinkSubject {
  return { kind, id: subjectId };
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

/** A link can show any version that was sent to it, since an upload can fail or come from elsewhere. */
export function mergeLinkContents(earlier: LinkContents, later: LinkContents): LinkContents {
  const players = [...(earlier.mentionedPlayers ?? []), ...(later.mentionedPlayers ?? [])];
  const playersByName = new Map(players.map((player) => [player.name, player]));
  return {
    playIds: removeDuplicates([...earlier.playIds, ...later.playIds]),
    mentionedPlayers: [...playersByName.values()],
  };
}

/** Gives each play that has a link record the public id of its current link. */
export function applyPublicIds(library: Library): Library {
  const { links } = library;
  const plays = { ...library.plays };
  for (const link of Object.values(links)) {
    const play = plays[link.subjectId];
    if (!play || (play.publicId === link.publicId && !link.isStopPending)) continue;
    const publicId = findCurrentLink(links, { kind: 'play', id: play.id })?.publicId ?? null;
    if (publicId !== play.publicId) plays[play.id] = { ...play, publicId, publishedAt: null };
  }
  return { ...library, plays };
}

/** Adds `deviceLinks` to `restored`, so that a restore loses no edit secret. A pending stop wins. */
export function mergeDeviceLinks(restored: Library, deviceLinks: Library['links']): Library {
  const links = { ...restored.links };
  for (const link of Object.values(deviceLinks)) {
    const restoredLink = restored.links[link.editSecret];
    links[link.editSecret] = restoredLink ? mergeLinkRecords(restoredLink, link) : link;
  }
  return applyPublicIds({ ...restored, links });
}

function mergeLinkRecords(restoredLink: Link, deviceLink: Link): Link {
  return {
    ...deviceLink,
    ...mergeLinkContents(restoredLink, deviceLink),
    publicId: deviceLink.publicId ?? restoredLink.publicId,
    isStopPending: deviceLink.isStopPending || restoredLink.isStopPending,
  };
}
