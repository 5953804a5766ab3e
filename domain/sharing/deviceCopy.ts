import { createId } from '@/domain/ids';
import type { Library } from '@/domain/schemas/library';
import type { Link, LinkSubject } from '@/domain/schemas/link';
import { SNAPSHOT_VERSION, type PlaySnapshot } from '@/domain/schemas/play';

import { listSubjectLinks } from './links';
import { listSnapshotPlays, type LinkSnapshot } from './linkSnapshot';
import { findMentionedPlayers, listKnownPlayers, type KnownPlayer } from './playerNames';
import { createPlaySnapshot } from './playSnapshot';

/** What this device would publish for a subject, with names, and the players that it can name. */
export interface DeviceCopy {
  snapshot: LinkSnapshot;
  knownPlayers: KnownPlayer[];
}

function createSnapshot(
  { plays, collections }: Pick<Library, 'plays' | 'collections'>,
  subject: LinkSubject,
): LinkSnapshot | null {
  if (subject.kind === 'play') {
    const play = plays[subject.id];
    return play ? createPlaySnapshot(play) : null;
  }
  const collection = collections[subject.id];
  if (!collection) return null;
  return {
    version: SNAPSHOT_VERSION,
    name: collection.name,
    plays: collection.playIds
      .flatMap((playId) => plays[playId] ?? [])
      .map((play) => ({ ...createPlaySnapshot(play), playId: play.id })),
  };
}

/**
 * Lists the players whose names the `plays` of `subject` can hold. That includes those whom an
 * earlier publish mentioned: a name stays in a note after its player has left the squad.
 */
export function listSubjectPlayers(
  library: Pick<Library, 'squads' | 'links'>,
  subject: LinkSubject,
  plays: readonly PlaySnapshot[],
): KnownPlayer[] {
  const players = listKnownPlayers(Object.values(library.squads), plays);
  return addFormerPlayers(players, listSubjectLinks(library.links, subject));
}

/** Appends the players whom `links` have mentioned and `players` lacks. */
export function addFormerPlayers(players: KnownPlayer[], links: readonly Link[]): KnownPlayer[] {
  const formerPlayers = links
    .flatMap((link) => link.mentionedPlayers ?? [])
    .filter(({ name }) => !players.some((player) => player.name === name));
  return [...players, ...formerPlayers];
}

/** Returns null if `subject` no longer exists. */
export function createDeviceCopy(library: Library, subject: LinkSubject): DeviceCopy | null {
  const snapshot = createSnapshot(library, subject);
  if (!snapshot) return null;
  return {
    snapshot,
    knownPlayers: listSubjectPlayers(library, subject, listSnapshotPlays(snapshot)),
  };
}

/** Returns the record to store before `deviceCopy` is uploaded to `link`, or to a new link. */
export function prepareLink(
  link: Link | undefined,
  subject: LinkSubject,
  { snapshot, knownPlayers }: DeviceCopy,
): Link {
  const plays = listSnapshotPlays(snapshot);
  const playIds = plays.flatMap((play) => play.playId ?? []);
  return {
    // A version 4 UUID holds 122 bits from the system's secure random source.
    editSecret: link?.editSecret ?? createId(),
    kind: subject.kind,
    subjectId: subject.id,
    title: snapshot.name,
    publicId: link?.publicId ?? null,
    isStopPending: false,
    playIds: [...new Set([...(link?.playIds ?? []), ...playIds])],
    mentionedPlayers: findMentionedPlayers(snapshot.name, plays, knownPlayers),
    createdAt: link?.publicId ? link.createdAt : new Date().toISOString(),
  };
}
