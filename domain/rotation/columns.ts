import type { Game } from '@/domain/schemas/game';
import type { PlayerId } from '@/domain/schemas/squad';

type ColumnLayout = Pick<Game, 'periods' | 'blockCount'>;

const BLOCK_LETTERS = 'abcd';

export function getColumnCount({ periods, blockCount }: ColumnLayout): number {
  return periods * blockCount;
}

/** Returns "P2" for a whole period, and "P2a" for its first block. */
export function getColumnLabel({ blockCount }: ColumnLayout, columnIndex: number): string {
  const blockLetter = blockCount === 1 ? '' : BLOCK_LETTERS.charAt(columnIndex % blockCount);
  return `P${Math.floor(columnIndex / blockCount) + 1}${blockLetter}`;
}

export function createEmptyLineups(layout: ColumnLayout): PlayerId[][] {
  return Array.from({ length: getColumnCount(layout) }, () => []);
}

/** Gives each `target` column the lineup that is on court at its start. New periods are empty. */
export function resampleLineups(
  lineups: PlayerId[][],
  source: ColumnLayout,
  target: ColumnLayout,
): PlayerId[][] {
  return Array.from(
    { length: getColumnCount(target) },
    (_, columnIndex) =>
      lineups[Math.floor((columnIndex * source.blockCount) / target.blockCount)] ?? [],
  );
}
