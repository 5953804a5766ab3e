import { z } from 'zod';

import {
  MAX_BLOCK_COUNT,
  MAX_OPPONENT_NAME_LENGTH,
  MAX_PERIOD_COUNT,
  MAX_PERIOD_MINUTES,
} from '@/domain/limits';

import { formatSchema, idSchema } from './common';

const columnIndexSchema = z
  .int()
  .min(0)
  .lt(MAX_PERIOD_COUNT * MAX_BLOCK_COUNT);

/** The grid columns in which a player is present. Both ends are inclusive. */
const columnRangeSchema = z.object({
  firstColumnIndex: columnIndexSchema,
  lastColumnIndex: columnIndexSchema,
});

export const gameSchema = z.object({
  id: idSchema,
  squadId: idSchema,
  opponent: z.string().min(1).max(MAX_OPPONENT_NAME_LENGTH),
  /** A calendar date, `yyyy-MM-dd`, with no time zone. */
  date: z.iso.date(),
  format: formatSchema,
  periods: z.int().min(1).max(MAX_PERIOD_COUNT),
  periodMinutes: z.int().min(1).max(MAX_PERIOD_MINUTES),
  /** The number of planning blocks in each period. */
  blockCount: z.int().min(1).max(MAX_BLOCK_COUNT),
  availableIds: z.array(idSchema),
  starterIds: z.array(idSchema),
  /** Keyed by player id. An available player without a range is present in every column. */
  playerRanges: z.record(idSchema, columnRangeSchema).optional(),
  /**
   * The first column that the last Balance or Rebalance filled. It is absent once the lineups or
   * the players have changed in another way, and Fix is then not offered.
   */
  firstBalancedColumnIndex: columnIndexSchema.optional(),
});

export const lineupCellSchema = z.object({
  gameId: idSchema,
  /** The grid column, counted from 1. */
  period: z
    .int()
    .min(1)
    .max(MAX_PERIOD_COUNT * MAX_BLOCK_COUNT),
  playerId: idSchema,
  onCourt: z.boolean(),
});

/** A game and its plan are one record. `lineups` holds the on-court player ids of each grid column. */
export const gameRecordSchema = gameSchema.extend({ lineups: z.array(z.array(idSchema)) });

export type ColumnRange = z.infer<typeof columnRangeSchema>;
export type Game = z.infer<typeof gameSchema>;
export type LineupCell = z.infer<typeof lineupCellSchema>;
export type GameRecord = z.infer<typeof gameRecordSchema>;
