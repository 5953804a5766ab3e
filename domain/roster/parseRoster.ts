import { getCellType, getFilledCells, splitIntoCells } from './cells';
import { inferColumnLayout, parseHeaderRow, type ColumnLayout } from './columnLayout';
import { markDuplicateNumbers } from './rosterPreview';
import { createRosterRow, type RosterRow } from './rosterRow';
import { matchesLayout, readTableRow } from './tableRow';
import { detectListStyle, parseTypedLine } from './typedLine';

/** A header is searched for among this many leading rows. The rows before it are titles. */
const MAX_HEADER_ROW_COUNT = 8;

const TITLE_PATTERN =
  /:$|^sep=|\b(?:roster|squad|team|players|names?|line-?up|list|season|basketball|u-?\d\d?s?|\d\d?u|under \d\d?s?|20\d\d)\b/i;

function joinCells(cells: string[]): string {
  return getFilledCells(cells).join(', ');
}

/** A name alone is a valid row, so a title needs a title's words and none of a player's fields. */
function isTitleRow(cells: string[]): boolean {
  const line = joinCells(cells);
  if (!TITLE_PATTERN.test(line) || /^\d\d?\b|#\d/.test(line)) return false;
  return line.split(', ').every((cell) => !['number', 'position'].includes(getCellType(cell)));
}

function removeTitleRows(rows: string[][]): string[][] {
  // Above a table that starts with its number column, a line with no jersey number is a title.
  const tableIndex = rows.findIndex(([firstCell = '']) => getCellType(firstCell) === 'number');
  const tableRows = tableIndex < 0 ? [] : rows.slice(tableIndex);
  const hasTable = tableRows.length > 1 && tableRows.every((cells) => cells.length > 1);

  const startIndex = rows.findIndex((cells, index) => {
    const isAboveTable = hasTable && index < tableIndex && joinCells(cells) === cells[0];
    return !isTitleRow(cells) && !(isAboveTable && !/\d/.test(joinCells(cells)));
  });
  return startIndex < 0 ? [] : rows.slice(startIndex);
}

/** Turns a single line of names, "Sam, Ana, Maya", into one row per name. */
function splitInlineList(rows: string[][]): string[][] {
  const cells = getFilledCells(rows[0] ?? []);
  const isInlineList =
    rows.length === 1 && cells.length > 2 && cells.every((cell) => getCellType(cell) === 'text');
  return isInlineList ? cells.map((cell) => [cell]) : rows;
}

function parseRows(rows: string[][], headerLayout: ColumnLayout | null): RosterRow[] {
  const layout = headerLayout ?? inferColumnLayout(rows);
  const style = detectListStyle(rows.map(joinCells));

  return rows.map((cells) => {
    const isTableRow = cells.length > 1 && (headerLayout !== null || matchesLayout(cells, layout));
    return isTableRow
      ? createRosterRow(readTableRow(cells, layout))
      : parseTypedLine(joinCells(cells), style);
  });
}

function parsePlayerRows(rows: string[][]): RosterRow[] {
  for (const [index, cells] of rows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const headerLayout = parseHeaderRow(cells);
    if (!headerLayout) continue;
    // Tables that were joined, or printed on several pages, repeat the header.
    const bodyRows = rows.slice(index).filter((other) => joinCells(other) !== joinCells(cells));
    return parseRows(bodyRows, headerLayout);
  }
  return parseRows(splitInlineList(removeTitleRows(rows)), null);
}

/** Reads one player per line from typed text or spreadsheet cells. */
export function parseRoster(text: string): RosterRow[] {
  return markDuplicateNumbers(parsePlayerRows(splitIntoCells(text)), []);
}
