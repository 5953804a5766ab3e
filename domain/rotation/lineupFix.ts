import type { PlayerId } from '@/domain/schemas/squad';
import { isGuard } from '@/domain/squad/players';

import { isInRange } from './columns';
import { balanceBenchAndGuards, type RotationInput } from './lineups';

/** A present player is off court in `columnIndex` and in the column before it. */
interface BenchedTwiceProblem {
  kind: 'benchedTwice';
  columnIndex: number;
  playerId: PlayerId;
}

interface NoGuardProblem {
  kind: 'noGuard';
  columnIndex: number;
}

export type LineupProblem = BenchedTwiceProblem | NoGuardProblem;

interface LineupFix {
  /** A problem of the current lineups that `lineups` do not have. */
  problem: LineupProblem;
  lineups: PlayerId[][];
}

function listBenchProblems(input: RotationInput, lineups: PlayerId[][]): BenchedTwiceProblem[] {
  const benches = lineups.map((lineup, columnIndex) =>
    input.players.filter(
      ({ id }) => !lineup.includes(id) && isInRange(input.playerRanges?.[id], columnIndex),
    ),
  );
  return benches.flatMap((bench, columnIndex) =>
    bench
      .filter((player) => benches[columnIndex - 1]?.includes(player))
      .map(({ id }) => ({ kind: 'benchedTwice' as const, columnIndex, playerId: id })),
  );
}

function listGuardProblems(input: RotationInput, lineups: PlayerId[][]): NoGuardProblem[] {
  const guards = input.players.filter(isGuard);
  return lineups.flatMap((lineup, columnIndex) =>
    guards.some(({ id }) => lineup.includes(id)) ? [] : { kind: 'noGuard' as const, columnIndex },
  );
}

/** The most columns that a player has, minus the fewest. */
function getColumnSpread(input: RotationInput, lineups: PlayerId[][]): number {
  const counts = input.players.map(
    ({ id }) => lineups.filter((lineup) => lineup.includes(id)).length,
  );
  return Math.max(...counts) - Math.min(...counts);
}

/** Sitting twice running breaks league rules, so no guard problem is resolved at the cost of one. */
function findResolvedProblem(
  input: RotationInput,
  lineups: PlayerId[][],
  fixedLineups: PlayerId[][],
): LineupProblem | undefined {
  const benchProblems = listBenchProblems(input, lineups);
  const remainingBenchProblems = listBenchProblems(input, fixedLineups);
  if (remainingBenchProblems.length > benchProblems.length) return undefined;

  const guardProblems = listGuardProblems(input, lineups);
  const remainingGuardProblems = listGuardProblems(input, fixedLineups);
  if (remainingGuardProblems.length < guardProblems.length) {
    return guardProblems.find(({ columnIndex }) =>
      remainingGuardProblems.every((other) => other.columnIndex !== columnIndex),
    );
  }

  if (remainingBenchProblems.length === benchProblems.length) return undefined;
  return benchProblems.find(({ columnIndex, playerId }) =>
    remainingBenchProblems.every(
      (other) => other.columnIndex !== columnIndex || other.playerId !== playerId,
    ),
  );
}

/**
 * Refills `lineups` after `input.keptLineups`. Returns null if that resolves no problem, or widens the
 * gap between most and fewest minutes, which other tie-breaks can do when players have ranges.
 */
export function findLineupFix(input: RotationInput, lineups: PlayerId[][]): LineupFix | null {
  const fixedLineups = balanceBenchAndGuards(input);
  if (getColumnSpread(input, fixedLineups) > getColumnSpread(input, lineups)) return null;
  const problem = findResolvedProblem(input, lineups, fixedLineups);
  return problem ? { problem, lineups: fixedLineups } : null;
}
