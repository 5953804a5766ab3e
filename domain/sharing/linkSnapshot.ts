import { z } from 'zod';

import { MAX_COLLECTION_NAME_LENGTH, MAX_LINK_BYTES } from '@/domain/limits';
import { parseSnapshot } from '@/domain/migrations/parseSnapshot';
import type { Result } from '@/domain/result';
import { collectionSnapshotSchema, type CollectionSnapshot } from '@/domain/schemas/collection';
import type { LinkKind } from '@/domain/schemas/link';
import { SNAPSHOT_VERSION, type PlaySnapshot } from '@/domain/schemas/play';

import {
  createNameReplacer,
  findShownNames,
  listKnownPlayers,
  removePlayerNames,
  type KnownPlayer,
} from './playerNames';

export type LinkSnapshot = PlaySnapshot | CollectionSnapshot;

export type SnapshotFailure = { kind: 'damaged' } | { kind: 'newerVersion' } | { kind: 'tooLarge' };

const newerVersionSchema = z.object({ version: z.int().gt(SNAPSHOT_VERSION) });

export function listSnapshotPlays(snapshot: LinkSnapshot): CollectionSnapshot['plays'] {
  return 'plays' in snapshot ? snapshot.plays : [snapshot];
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
