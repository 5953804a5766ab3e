import type { Player, PlayerId } from '@/domain/schemas/squad';

type RotationPlayer = Pick<Player, 'id' | 'number' | 'merit'>;

export interface RotationInput {
  /** The available players only. */
  players: RotationPlayer[];
  starterIds: PlayerId[];
  columnCount: number;
  lineupSize: number;
  /** Present only when the squad evens out the season. A missing player's delta is 0. */
  seasonMinuteDeltas?: Record<PlayerId, number>;
}

interface Candidate extends RotationPlayer {
  /** All columns have the same duration, so this count orders players by minutes. */
  playedColumnCount: number;
  isInPreviousLineup: boolean;
}

type CandidateComparator = (first: Candidate, second: Candidate) => number;

/** Fills each column with the candidates that sort first. Starters sort first in column 0. */
function fillColumns(input: RotationInput, compareCandidates: CandidateComparator): PlayerId[][] {
  const candidates: Candidate[] = input.players.map(({ id, number, merit }) => ({
    id,
    number,
    merit,
    playedColumnCount: 0,
    isInPreviousLineup: false,
  }));
  const lineups: PlayerId[][] = [];

  for (let columnIndex = 0; columnIndex < input.columnCount; columnIndex += 1) {
    const pinnedIds = columnIndex === 0 ? input.starterIds : [];
    const sortedIds = candidates.sort(compareCandidates).map((candidate) => candidate.id);
    const lineup = [
      ...sortedIds.filter((id) => pinnedIds.includes(id)),
      ...sortedIds.filter((id) => !pinnedIds.includes(id)),
    ].slice(0, input.lineupSize);

    for (const candidate of candidates) {
      candidate.isInPreviousLineup = lineup.includes(candidate.id);
      if (candidate.isInPreviousLineup) candidate.playedColumnCount += 1;
    }
    lineups.push(lineup);
  }
  return lineups;
}

/**
 * Returns one lineup per column, filled by fewest minutes so far, then lower number. With
 * `seasonMinuteDeltas`, a tie goes first to a player outside the previous lineup, then to the
 * lowest delta.
 */
export function balanceMinutes(input: RotationInput): PlayerId[][] {
  const deltas = input.seasonMinuteDeltas;

  function compareBySeason(first: Candidate, second: Candidate): number {
    if (!deltas) return 0;
    return (
      Number(first.isInPreviousLineup) - Number(second.isInPreviousLineup) ||
      (deltas[first.id] ?? 0) - (deltas[second.id] ?? 0)
    );
  }

  return fillColumns(
    input,
    (first, second) =>
      first.playedColumnCount - second.playedColumnCount ||
      compareBySeason(first, second) ||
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
