import { LINEUP_SIZES } from '@/domain/format';
import type { Game, GameRecord } from '@/domain/schemas/game';

export const BLOCKED_PLAN_MESSAGE = 'Not enough available players';

type PlanState =
  | { type: 'blocked' }
  | { type: 'empty' }
  /** `columnIndices` lists the columns with too few or too many players. */
  | { type: 'invalid'; columnIndices: number[] }
  | { type: 'complete' };

/** Whether fewer players are available than one lineup needs. */
export function isPlanBlocked(game: Game): boolean {
  return game.availableIds.length < LINEUP_SIZES[game.format];
}

/** Whether any cell of the grid is set. */
export function hasLineups(game: GameRecord): boolean {
  return game.lineups.some((lineup) => lineup.length > 0);
}

export function getPlanState(game: GameRecord): PlanState {
  const lineupSize = LINEUP_SIZES[game.format];
  if (isPlanBlocked(game)) return { type: 'blocked' };
  if (!hasLineups(game)) return { type: 'empty' };

  const columnIndices = game.lineups.flatMap((lineup, columnIndex) =>
    lineup.length === lineupSize ? [] : [columnIndex],
  );
  return columnIndices.length > 0 ? { type: 'invalid', columnIndices } : { type: 'complete' };
}
