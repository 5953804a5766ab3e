import { getCellType, joinCells } from './cells';

const TITLE_WORD_PATTERN =
  /:$|^sep=|\b(?:roster|squad|team|players?|names?|line-?up|season|basketball)\b/i;
const AGE_GROUP_OR_YEAR_PATTERN = /\b(?:u-?\d\d?s?|\d\d?u|under \d\d?s?|20\d\d)\b/i;
const REMARK_PATTERN = /\([^()]*\)/g;

function hasNumberOrPosition(line: string): boolean {
  return line
    .replace(AGE_GROUP_OR_YEAR_PATTERN, '')
    .split(/[\s,()]+/)
    .some((word) => ['number', 'position'].includes(getCellType(word)));
}

/** Removes the leading rows that are not players. A doubtful row stays, for the preview to show. */
export function removeTitleRows(rows: string[][]): string[][] {
  // Above a table that starts with its number column, a line with no digit is a title.
  const tableIndex = rows.findIndex(([firstCell = '']) => getCellType(firstCell) === 'number');
  const tableRows = tableIndex < 0 ? [] : rows.slice(tableIndex);
  const hasTable = tableRows.length > 1 && tableRows.every((cells) => cells.length > 1);
  // Some lists give each player an age group or a birth year, which then marks no title.
  const doPlayersHaveAges = AGE_GROUP_OR_YEAR_PATTERN.test(joinCells(rows.at(-1) ?? []));

  function isTitleRow(cells: string[], index: number): boolean {
    const line = joinCells(cells);
    if (hasTable && index < tableIndex && line === cells[0] && !/\d/.test(line)) return true;
    if (hasNumberOrPosition(line)) return false;
    return (
      TITLE_WORD_PATTERN.test(line.replace(REMARK_PATTERN, '')) ||
      (!doPlayersHaveAges && AGE_GROUP_OR_YEAR_PATTERN.test(line))
    );
  }

  const startIndex = rows.findIndex((cells, index) => !isTitleRow(cells, index));
  return startIndex < 0 ? [] : rows.slice(startIndex);
}
