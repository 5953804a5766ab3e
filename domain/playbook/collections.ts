import { removeDuplicates } from '@/domain/arrays';
import { createId } from '@/domain/ids';
import { MAX_COLLECTION_NAME_LENGTH, MAX_COLLECTION_PLAY_COUNT } from '@/domain/limits';
import type { Result } from '@/domain/result';
import type { Collection } from '@/domain/schemas/collection';
import { parseName } from '@/domain/text';

export function parseCollectionName(text: string): Result<string, string> {
  return parseName(text, MAX_COLLECTION_NAME_LENGTH, 'Enter a name');
}

export function createCollection(name: string, playIds: string[]): Collection {
  return { id: createId(), name, playIds, updatedAt: new Date().toISOString() };
}

/** Appends those of `addedIds` that `playIds` lacks. Past the limit, it fails with a message. */
export function appendPlayIds(
  playIds: readonly string[],
  addedIds: readonly string[],
): Result<string[], string> {
  const value = removeDuplicates([...playIds, ...addedIds]);
  return value.length > MAX_COLLECTION_PLAY_COUNT
    ? { ok: false, failure: `A collection holds up to ${MAX_COLLECTION_PLAY_COUNT} plays` }
    : { ok: true, value };
}
