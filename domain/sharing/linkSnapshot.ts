import { z } from 'zod';

import { MAX_COLLECTION_NAME_LENGTH, MAX_LINK_BYTES } from '@/domain/limits';
import { parseSnapshot } from '@/domain/migrations/parseSnapshot';
import type { Result } from '@/domain/result';
import {
  collectionSnapshotSchema,
  type CollectionSnapshot,
} from '@/domain/schemas/collectionSnapshot';
import type { Library } from '@/domain/schemas/library';
import type { LinkKind, LinkSubject } from '@/domain/schemas/link';
import { playSnapshotSchema, SNAPSHOT_VERSION, type PlaySnapshot } from '@/domain/schemas/play';

import {
  createNameReplacer,
  findShownNames,
  listKnownPlayers,
  removePlayerNames,
  type KnownPlayer,
} from './playerNames';
import { createPlaySnapshot } from './playSnapshot';

export type LinkSnapshot = PlaySnapshot | CollectionSnapshot;

/** What this device would publish for a subject, with names, and the players that it can name. */
export interface DeviceCopy {
  snapshot: LinkSnapshot;
  knownPlayers: KnownPlayer[];
}

export type SnapshotFailure = { kind: 'damaged' } | { kind: 'newerVersion' } | { kind: 'tooLarge' };

const newerVersionSchema = z.object({ version: z.int().gt(SNAPSHOT_VERSION) });

export function listSnapshotPlays(snapshot: LinkSnapshot): CollectionSnapshot['plays'] {
  return 'plays' in snapshot ? snapshot.plays : [snapshot];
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

/** Returns null if `subject` no longer exists. */
export function createDeviceCopy(
  library: Pick<Library, 'plays' | 'collections' | 'squads'>,
  subject: LinkSubject,
): DeviceCopy | null {
  const snapshot = createSnapshot(library, subject);
  if (!snapshot) return null;
  const knownPlayers = listKnownPlayers(Object.values(library.squads), listSnapshotPlays(snapshot));
  return { snapshot, knownPlayers };
}

export function isSnapshotTooLarge(kind: LinkKind, snapshot: LinkSnapshot): boolean {
  return new TextEncoder().encode(JSON.stringify(snapshot)).length > MAX_LINK_BYTES[kind];
}

export function parseLinkSnapshot(
  kind: LinkKind,
  document: unknown,
): Result<LinkSnapshot, SnapshotFailure> {
  if (newerVersionSchema.safeParse(document).success) {
    return { ok: false, failure: { kind: 'newerVersion' } };
  }
  const parsed =
    kind === 'play' ? parseSnapshot(document) : collectionSnapshotSchema.safeParse(document);
  if (parsed.success) return { ok: true, value: parsed.data };
  const isTooLarge = parsed.error.issues.every(
    (issue) => issue.code === 'too_big' && issue.origin === 'array',
  );
  return { ok: false, failure: { kind: isTooLarge ? 'tooLarge' : 'damaged' } };
}

export function findSnapshotNames(
  snapshot: LinkSnapshot,
  knownPlayers: readonly KnownPlayer[],
): Set<string> {
  return findShownNames(snapshot.name, listSnapshotPlays(snapshot), knownPlayers);
}

export function removeSnapshotNames(
  snapshot: LinkSnapshot,
  knownPlayers: readonly KnownPlayer[],
): LinkSnapshot {
  if (!('plays' in snapshot)) return removePlayerNames(snapshot, knownPlayers);
  const players = [...knownPlayers, ...listKnownPlayers([], snapshot.plays)];
  return {
    ...snapshot,
    name: createNameReplacer(players)(snapshot.name, MAX_COLLECTION_NAME_LENGTH),
    plays: snapshot.plays.map((play) => removePlayerNames(play, players)),
  };
}

/** Serialises `play` in the schema's field order, without its view, and with its ids numbered. */
function serializeContent(play: PlaySnapshot): string {
  const idIndexes = new Map<string, number>();
  return JSON.stringify(playSnapshotSchema.safeParse(play).data, (key, value: unknown) => {
    if (key === 'courtSide') return undefined;
    if (typeof value !== 'string' || !(key === 'id' || key.endsWith('Id'))) return value;
    if (!idIndexes.has(value)) idIndexes.set(value, idIndexes.size);
    return idIndexes.get(value);
  });
}

/** Compares two snapshots, ignoring ids and the view. */
export function hasSameContent(first: LinkSnapshot, second: LinkSnapshot): boolean {
  const serializePlays = (snapshot: LinkSnapshot): string =>
    listSnapshotPlays(snapshot).map(serializeContent).join();
  return first.name === second.name && serializePlays(first) === serializePlays(second);
}
