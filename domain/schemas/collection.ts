import { z } from 'zod';

import { MAX_COLLECTION_NAME_LENGTH, MAX_COLLECTION_PLAY_COUNT } from '@/domain/limits';

import { idSchema, timestampSchema } from './common';
import { playSnapshotSchema } from './play';

/** A named, ordered list of plays. A play can be in several. */
export const collectionSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_COLLECTION_NAME_LENGTH),
  playIds: z.array(idSchema).max(MAX_COLLECTION_PLAY_COUNT),
  updatedAt: timestampSchema,
});

export type Collection = z.infer<typeof collectionSchema>;

/** `playId` lets the app find its play's copy, to remove it from the link. */
const collectionPlaySchema = playSnapshotSchema.safeExtend({ playId: idSchema.optional() });

/**
 * What a collection's link holds: its own copy of each play, in order. Collections began with play
 * format version 2, so there is no version 1.
 */
export const collectionSnapshotSchema = z.object({
  version: z.literal(2),
  name: z.string().min(1).max(MAX_COLLECTION_NAME_LENGTH),
  // An empty list is valid, so that an update can remove a collection's last play from its link.
  plays: z.array(collectionPlaySchema).max(MAX_COLLECTION_PLAY_COUNT),
});

export type CollectionSnapshot = z.infer<typeof collectionSnapshotSchema>;
