import { z } from 'zod';

import { collectionSchema } from './collection';
import { idSchema } from './common';
import { savedFormationSchema } from './formation';
import { gameSchema, lineupCellSchema } from './game';
import { linkSchema } from './link';
import { playSchema } from './play';
import { playerSchema, squadSchema } from './squad';

export const BACKUP_VERSION = 2;

export const backupCodeSchema = z
  .string()
  .regex(/^[0-9A-HJKMNP-TV-Z]{20}$/, 'Expected 20 Crockford base32 characters');

export const backupDocumentSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  /** Lets a device recognise its own upload after it has lost the response. */
  uploadId: idSchema.optional(),
  squads: z.array(squadSchema),
  players: z.array(playerSchema),
  games: z.array(gameSchema),
  lineupCells: z.array(lineupCellSchema),
  plays: z.array(playSchema),
  collections: z.array(collectionSchema),
  formations: z.array(savedFormationSchema),
  links: z.array(linkSchema),
});

export type BackupDocument = z.infer<typeof backupDocumentSchema>;
