import { z } from 'zod';

import type { GameRecord } from './game';
import type { Play } from './play';
import type { SquadRecord } from './squad';

export const editSecretSchema = z
  .string()
  .regex(/^[\w-]{20,128}$/, 'Expected 20 to 128 URL-safe characters');

/** Everything that a coach has created, which is also what a backup holds. Keys are record ids. */
export interface Library {
  plays: Record<string, Play>;
  squads: Record<string, SquadRecord>;
  games: Record<string, GameRecord>;
  /** Keyed by play id. */
  editSecrets: Record<string, string>;
}

export const EMPTY_LIBRARY: Library = { plays: {}, squads: {}, games: {}, editSecrets: {} };
