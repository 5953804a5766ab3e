import { LINEUP_SIZES } from '@/domain/format';
import { getColumnCount, getColumnLabel } from '@/domain/rotation/columns';
import { findLineupFix, type LineupProblem } from '@/domain/rotation/lineupFix';
import {
  balanceMinutes,
  selectLineupsByMerit,
  type RotationInput,
} from '@/domain/rotation/lineups';
import { hasLineups } from '@/domain/rotation/planState';
import { getSeasonMinuteDeltas } from '@/domain/rotation/season';
import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';
import { getShortNames } from '@/domain/squad/players';

import { getAvailablePlayers } from './planEdits';

/** What planning a game reads besides the game. */
export interface PlanContext {
  squad: SquadRecord;
  allGames: GameRecord[];
}

interface PlanFix {
  /** Names a problem that the fix resolves. */
  message: string;
  fixedGame: GameRecord;
}

/** The season spread, in periods, from which a plan offers to even it out. */
const SEASON_OFFER_PERIOD_COUNT = 2;

export function buildRotationInput(
  game: GameRecord,
  { squad, allGames }: PlanContext,
): RotationInput {
  return {
    players: getAvailablePlayers(game, squad),
    starterIds: game.starterIds,
    playerRanges: game.playerRanges,
    columnCount: getColumnCount(game),
    lineupSize: LINEUP_SIZES[game.format],
    seasonMinuteDeltas: squad.isSeasonBalanced ? getSeasonMinuteDeltas(game, allGames) : undefined,
  };
}

/** Balances the columns from `firstColumnIndex` on. The earlier ones stay, and their minutes count. */
export function balanceGame(
  game: GameRecord,
  context: PlanContext,
  firstColumnIndex = 0,
): GameRecord {
  const keptLineups = game.lineups.slice(0, firstColumnIndex);
  return {
    ...game,
    lineups: balanceMinutes({ ...buildRotationInput(game, context), keptLineups }),
    firstBalancedColumnIndex: firstColumnIndex,
  };
}

export function planGameByMerit(game: GameRecord, context: PlanContext): GameRecord {
  return {
    ...game,
    lineups: selectLineupsByMerit(buildRotationInput(game, context)),
    firstBalancedColumnIndex: undefined,
  };
}

/** Describes which columns a Rebalance from `firstColumnIndex` keeps. */
export function describeKeptColumns(game: GameRecord, firstColumnIndex: number): string {
  if (firstColumnIndex === 0) return 'The whole game is planned again.';
  const firstLabel = getColumnLabel(game, 0);
  if (firstColumnIndex === 1) return `${firstLabel} stays as it is.`;
  const lastLabel = getColumnLabel(game, firstColumnIndex - 1);
  return `${firstLabel} ${firstColumnIndex === 2 ? 'and' : 'to'} ${lastLabel} stay as they are.`;
}

function describeProblem(game: GameRecord, squad: SquadRecord, problem: LineupProblem): string {
  const label = getColumnLabel(game, problem.columnIndex);
  if (problem.kind === 'noGuard') return `No guard on court in ${label}`;
  const name = getShortNames(getAvailablePlayers(game, squad)).get(problem.playerId);
  return `${name} sits out ${getColumnLabel(game, problem.columnIndex - 1)} and ${label}`;
}

/** Returns null unless Balance or Rebalance made the plan and Fix would improve it. */
export function findPlanFix(game: GameRecord, context: PlanContext): PlanFix | null {
  if (game.firstBalancedColumnIndex === undefined) return null;
  const keptLineups = game.lineups.slice(0, Math.max(game.firstBalancedColumnIndex, 1));
  const fix = findLineupFix({ ...buildRotationInput(game, context), keptLineups }, game.lineups);
  return (
    fix && {
      message: describeProblem(game, context.squad, fix.problem),
      fixedGame: { ...game, lineups: fix.lineups },
    }
  );
}

/** A plan by merit or by hand is uneven on purpose, so it gets no offer. */
export function shouldOfferSeasonBalance(
  game: GameRecord,
  squad: SquadRecord,
  spreadMinutes: number,
): boolean {
  return (
    !squad.isSeasonBalanced &&
    spreadMinutes >= SEASON_OFFER_PERIOD_COUNT * game.periodMinutes &&
    (game.firstBalancedColumnIndex !== undefined || !hasLineups(game))
  );
}
