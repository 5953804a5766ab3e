import { z } from 'zod';

import { MAX_PLAY_NAME_LENGTH, MAX_TOKEN_COUNT } from '@/domain/limits';

import { formatSchema, idSchema } from './common';
import { courtSideSchema, tokenSchema } from './play';

/** Starting positions that the coach saved for New play. */
export const savedFormationSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_PLAY_NAME_LENGTH),
  format: formatSchema,
  courtSide: courtSideSchema,
  tokens: z.array(tokenSchema).max(MAX_TOKEN_COUNT),
});

export type SavedFormation = z.infer<typeof savedFormationSchema>;
