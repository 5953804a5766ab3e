import { z } from 'zod';

import { MAX_COLLECTION_NAME_LENGTH, MAX_COLLECTION_PLAY_COUNT } from '@/domain/limits';

import { idSchema, timestampSchema } from './common';

/** A named, ordered list of plays. A play can be in several. */
export const collectionSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_COLLECTION_NAME_LENGTH),
  playIds: z.array(idSchema).max(MAX_COLLECTION_PLAY_COUNT),
  updatedAt: timestampSchema,
});

export type Collection = z.infer<typeof collectionSchema>;
