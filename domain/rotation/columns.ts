import { listIndices } from '@/domain/arrays';
import type { ColumnRange, Game } from '@/domain/schemas/game';
import type { PlayerId } from '@/domain/schemas/squad';

type ColumnLayout = Pick<Game, 'periods' | 'blockCount'>;

const BLOCK_LETTERS = 'abcd';

export function getColumnCount({ periods, blockCount }: ColumnLayout): number {
  return periods * blockCount;
}

export function listColumnIndices(layout: ColumnLayout): number[] {
  return listIndices(getColumnCount(layout));
}

/** Returns "P2" for a whole period, and "P2a" for its first block. */
export function getColumnLabel({ blockCount }: ColumnLayout, columnIndex: number): string {
  const blockLetter = blockCount === 1 ? '' : BLOCK_LETTERS.charAt(columnIndex % blockCount);
  return `P${Math.floor(columnIndex / blockCount) + 1}${blockLetter}`;
}

export function createEmptyLineups(layout: ColumnLayout): PlayerId[][] {
  return listColumnIndices(layout).map(() => []);
}

/** Gives each `target` column the lineup that is on court at its start. New periods are empty. */
export function resampleLineups(
  lineups: PlayerId[][],
  source: ColumnLayout,
  target: ColumnLayout,
): PlayerId[][] {
  return listColumnIndices(target).map(
    (columnIndex) =>
      lineups[Math.floor((columnIndex * source.blockCount) / target.blockCount)] ?? [],
  );
}

function getFullRange(layout: ColumnLayout): ColumnRange {
  return { firstColumnIndex: 0, lastColumnIndex: getColumnCount(layout) - 1 };
}

/** The range of a player who is available in `game`. */
export function getPlayerRange(game: Game, playerId: PlayerId): ColumnRange {
  return game.playerRanges?.[playerId] ?? getFullRange(game);
}

/** An undefined `range` holds every column. */
export function isInRange(range: ColumnRange | undefined, columnIndex: number): boolean {
  return !range || (columnIndex >= range.firstColumnIndex && columnIndex <= range.lastColumnIndex);
}

/** Returns "from P2", "until P3", "from P2 until P3" or "P2 only"; '' for the whole game. */
export function describeRange(layout: ColumnLayout, range: ColumnRange): string {
  const firstLabel = getColumnLabel(layout, range.firstColumnIndex);
  const lastLabel = getColumnLabel(layout, range.lastColumnIndex);
  const parts = [];
  if (range.firstColumnIndex > 0) parts.push(`from ${firstLabel}`);
  if (range.lastColumnIndex < getColumnCount(layout) - 1) parts.push(`until ${lastLabel}`);
  return parts.length === 2 && firstLabel === lastLabel ? `${firstLabel} only` : parts.join(' ');
}

/** Returns the `target` columns that `range` overlaps. A range that ran to the end still does. */
export function resampleRange(
  range: ColumnRange,
  source: ColumnLayout,
  target: ColumnLayout,
): ColumnRange {
  const { lastColumnIndex } = getFullRange(target);
  const startIndex = Math.floor((range.firstColumnIndex * target.blockCount) / source.blockCount);
  const endIndex = Math.ceil(((range.lastColumnIndex + 1) * target.blockCount) / source.blockCount);
  const isOpenEnded = range.lastColumnIndex === getFullRange(source).lastColumnIndex;
  return {
    firstColumnIndex: Math.min(startIndex, lastColumnIndex),
    lastColumnIndex: isOpenEnded ? lastColumnIndex : Math.min(endIndex - 1, lastColumnIndex),
  };
}
