import { z } from 'zod';

import { MAX_MERIT, MAX_PLAYER_NAME_LENGTH, MAX_SQUAD_NAME_LENGTH } from '@/domain/limits';

import {
  colourSchema,
  idSchema,
  jerseyNumberSchema,
  positionSchema,
  timestampSchema,
} from './common';

export const playerSchema = z.object({
  id: idSchema,
  squadId: idSchema,
  number: jerseyNumberSchema,
  name: z.string().min(1).max(MAX_PLAYER_NAME_LENGTH),
  position: positionSchema,
  merit: z.int().min(1).max(MAX_MERIT),
});

export const squadSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_SQUAD_NAME_LENGTH),
  colour: colourSchema,
  /** The "Even out the season" switch. */
  isSeasonBalanced: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** A squad and its players are one record, so one write saves both. */
export const squadRecordSchema = squadSchema.extend({ players: z.array(playerSchema) });

export type Player = z.infer<typeof playerSchema>;
export type PlayerId = Player['id'];
export type Squad = z.infer<typeof squadSchema>;
export type SquadRecord = z.infer<typeof squadRecordSchema>;
