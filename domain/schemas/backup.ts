import { z } from 'zod';

import { idSchema } from './common';
import { gameSchema, lineupCellSchema } from './game';
import { editSecretSchema } from './library';
import { playSchema } from './play';
import { playerSchema, squadSchema } from './squad';

export const BACKUP_VERSION = 1;

export const backupCodeSchema = z
  .string()
  .regex(/^[0-9A-HJKMNP-TV-Z]{20}$/, 'Expected 20 Crockford base32 characters');

export const backupDocumentSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  squads: z.array(squadSchema),
  players: z.array(playerSchema),
  games: z.array(gameSchema),
  lineupCells: z.array(lineupCellSchema),
  plays: z.array(playSchema),
  editSecrets: z.record(idSchema, editSecretSchema),
});

export type BackupDocument = z.infer<typeof backupDocumentSchema>;
