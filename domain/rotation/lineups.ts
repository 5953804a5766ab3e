import type { Game } from '@/domain/schemas/game';
import type { Player, PlayerId } from '@/domain/schemas/squad';
import { isGuard } from '@/domain/squad/players';

import { isInRange } from './columns';

type RotationPlayer = Pick<Player, 'id' | 'number' | 'merit' | 'position'>;

export interface RotationInput extends Pick<Game, 'starterIds' | 'playerRanges'> {
  /** The available players only. */
  players: RotationPlayer[];
  columnCount: number;
  lineupSize: number;
  /** The lineups of the first columns. They are returned unchanged, and their minutes count. */
  keptLineups?: PlayerId[][];
  /** Present only when the squad evens out the season. A missing player's delta is 0. */
  seasonMinuteDeltas?: Record<PlayerId, number>;
}

interface Candidate extends RotationPlayer {
  /** All columns have the same duration, so this count orders players by minutes. */
  playedColumnCount: number;
  /** Whether the player was present, but not on court, in the previous column. */
  wasBenched: boolean;
  seasonMinuteDelta: number;
}

/** Orders two candidates for the next slot of `lineup`. */
type CandidateComparator = (first: Candidate, second: Candidate, lineup: Candidate[]) => number;

/** Fills each slot with the candidate that sorts first. Starters come first in column 0. */
function fillLineup(
  input: RotationInput,
  presentCandidates: Candidate[],
  columnIndex: number,
  compareCandidates: CandidateComparator,
): PlayerId[] {
  const pinnedIds = columnIndex === 0 ? input.starterIds : [];
  const lineup: Candidate[] = [];
  let remaining = presentCandidates;
  while (lineup.length < input.lineupSize && remaining.length > 0) {
    const pinned = remaining.filter(({ id }) => pinnedIds.includes(id));
    const selected = (pinned.length > 0 ? pinned : remaining).reduce((best, candidate) =>
      compareCandidates(candidate, best, lineup) < 0 ? candidate : best,
    );
    lineup.push(selected);
    remaining = remaining.filter((candidate) => candidate !== selected);
  }
  return lineup.map(({ id }) => id);
}

function fillColumns(input: RotationInput, compareCandidates: CandidateComparator): PlayerId[][] {
  const candidates: Candidate[] = input.players.map((player) => ({
    ...player,
    playedColumnCount: 0,
    wasBenched: false,
    seasonMinuteDelta: input.seasonMinuteDeltas?.[player.id] ?? 0,
  }));
  const lineups: PlayerId[][] = [];

  for (let columnIndex = 0; columnIndex < input.columnCount; columnIndex += 1) {
    const isPresent = ({ id }: Candidate): boolean =>
      isInRange(input.playerRanges?.[id], columnIndex);
    const lineup =
      input.keptLineups?.[columnIndex] ??
      fillLineup(input, candidates.filter(isPresent), columnIndex, compareCandidates);

    for (const candidate of candidates) {
      const isOnCourt = lineup.includes(candidate.id);
      if (isOnCourt) candidate.playedColumnCount += 1;
      candidate.wasBenched = !isOnCourt && isPresent(candidate);
    }
    lineups.push(lineup);
  }
  return lineups;
}

function compareByBench(first: Candidate, second: Candidate): number {
  return Number(second.wasBenched) - Number(first.wasBenched);
}

/** A guard sorts first if `lineup` has none, and last if it has one. */
function compareByPosition(first: Candidate, second: Candidate, lineup: Candidate[]): number {
  const guardFirstOrder = Number(isGuard(second)) - Number(isGuard(first));
  return lineup.some(isGuard) ? -guardFirstOrder : guardFirstOrder;
}

/**
 * Returns one lineup per column, filled by fewest minutes so far, then lower number. With
 * `seasonMinuteDeltas`, a tie goes first to a player who sat out the previous column, then to the
 * lowest delta.
 */
export function balanceMinutes(input: RotationInput): PlayerId[][] {
  return fillColumns(
    input,
    (first, second) =>
      first.playedColumnCount - second.playedColumnCount ||
      (input.seasonMinuteDeltas ? compareByBench(first, second) : 0) ||
      first.seasonMinuteDelta - second.seasonMinuteDelta ||
      first.number - second.number,
  );
}

/** `balanceMinutes` with two earlier tie-breaks: who sat out the previous column, then position. */
export function balanceBenchAndGuards(input: RotationInput): PlayerId[][] {
  return fillColumns(
    input,
    (first, second, lineup) =>
      first.playedColumnCount - second.playedColumnCount ||
      compareByBench(first, second) ||
      compareByPosition(first, second, lineup) ||
      first.seasonMinuteDelta - second.seasonMinuteDelta ||
      first.number - second.number,
  );
}

/** Returns one lineup per column, filled by highest merit, then fewest minutes, then lower number. */
export function selectLineupsByMerit(input: RotationInput): PlayerId[][] {
  return fillColumns(
    input,
    (first, second) =>
      second.merit - first.merit ||
      first.playedColumnCount - second.playedColumnCount ||
      first.number - second.number,
  );
}
