import { createId } from '@/domain/ids';
import type { Library } from '@/domain/schemas/library';
import type { Link, LinkSubject } from '@/domain/schemas/link';
import { SNAPSHOT_VERSION, type Play } from '@/domain/schemas/play';

import { listNameablePlayers } from './formerPlayers';
import { listSubjectLinks, mergeLinkContents } from './links';
import { listSnapshotPlays, type LinkSnapshot } from './linkSnapshot';
import { findMentionedPlayers, type KnownPlayer } from './playerNames';
import { createPlaySnapshot } from './playSnapshot';

/** What this device would publish for a subject, with names, and the players that it can name. */
export interface DeviceCopy {
  snapshot: LinkSnapshot;
  knownPlayers: KnownPlayer[];
}

export function listSubjectPlays(
  { plays, collections }: Library,
  { kind, id }: LinkSubject,
): Play[] {
  const playIds = kind === 'play' ? [id] : (collections[id]?.playIds ?? []);
  return playIds.flatMap((playId) => plays[playId] ?? []);
}

function createSnapshot(library: Library, subject: LinkSubject): LinkSnapshot | null {
  const plays = listSubjectPlays(library, subject);
  if (subject.kind === 'play') return plays[0] ? createPlaySnapshot(plays[0]) : null;
  const collection = library.collections[subject.id];
  if (!collection) return null;
  return {
    version: SNAPSHOT_VERSION,
    name: collection.name,
    plays: plays.map((play) => ({ ...createPlaySnapshot(play), playId: play.id })),
  };
}

/** Lists the players whose names `subject`, or the live copy of one of its links, can hold. */
export function listSubjectPlayers(library: Library, subject: LinkSubject): KnownPlayer[] {
  const links = listSubjectLinks(library.links, subject);
  return listNameablePlayers(library.squads, listSubjectPlays(library, subject), links);
}

/** Returns null if `subject` no longer exists. */
export function createDeviceCopy(library: Library, subject: LinkSubject): DeviceCopy | null {
  const snapshot = createSnapshot(library, subject);
  return snapshot && { snapshot, knownPlayers: listSubjectPlayers(library, subject) };
}

/** Returns the record to store before `deviceCopy` is uploaded to `link`, or to a new link. */
export function prepareLink(
  link: Link | undefined,
  subject: LinkSubject,
  { snapshot, knownPlayers }: DeviceCopy,
): Link {
  const plays = listSnapshotPlays(snapshot);
  const contents = {
    playIds: plays.flatMap((play) => play.playId ?? []),
    mentionedPlayers: findMentionedPlayers(snapshot.name, plays, knownPlayers),
  };
  return {
    // A version 4 UUID holds 122 bits from the system's secure random source.
    editSecret: link?.editSecret ?? createId(),
    kind: subject.kind,
    subjectId: subject.id,
    title: snapshot.name,
    publicId: link?.publicId ?? null,
    isStopPending: false,
    ...(link ? mergeLinkContents(link, contents) : contents),
    createdAt: link?.publicId ? link.createdAt : new Date().toISOString(),
  };
}
