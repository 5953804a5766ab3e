import { getCellType, getFilledCells, joinCells, splitIntoCells } from './cells';
import { inferColumnLayout, parseHeaderRow, type ColumnLayout } from './columnLayout';
import { markDuplicateNumbers } from './rosterPreview';
import { createRosterRow, type RosterRow } from './rosterRow';
import { matchesLayout, readTableRow } from './tableRow';
import { removeTitleRows } from './titleRows';
import { detectListStyle, parseTypedLine } from './typedLine';

/** A header is searched for among this many leading rows. The rows before it are titles. */
const MAX_HEADER_ROW_COUNT = 8;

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
