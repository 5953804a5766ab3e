import { getCellType, getFilledCells, isPlaceholder, joinCells, splitIntoCells } from './cells';
import { guessColumnLayout, type ColumnLayout } from './columnRoles';
import { findHeaderIndex } from './headings';
import { normalizeListText } from './listText';
import { parsePosition } from './position';
import type { RosterFieldTexts } from './rosterRow';
import { matchesRoles, NAME_ROLES, readTableRow } from './tableRow';
import { readTypedLines, type TypedLine } from './typedLine';
import { hasNonNameWord, hasStaffWord, splitIntoWords, type ColumnRole } from './vocabulary';

export interface RosterLine {
  cells: string[];
  /** How the line reads if it is not a row of the table. */
  typedLine?: TypedLine;
  /** Whether its place in the list marks it as a title, a group heading or a footer. */
  isTitle: boolean;
}

/** Pasted text, split into lines and columns. */
export interface RosterList {
  /** One per column, or none if the text has no header row. */
  headings: string[];
  /** Every line with a letter or a digit, except the header row. */
  lines: RosterLine[];
  /** It has no roles if the text is not a table. */
  defaultLayout: ColumnLayout;
}

const AGE_GROUP_OR_YEAR_PATTERN = /\b(?:u-?\d\d?s?|\d\d?u|under \d\d?s?|20\d\d)\b/i;

/** A spreadsheet writes a title into the first cell of an otherwise empty row. */
function hasOnlyFirstCell(cells: string[]): boolean {
  return joinCells(cells) === cells[0];
}

function isNameFirst({ roles }: ColumnLayout): boolean {
  return NAME_ROLES.includes(roles[0] ?? 'ignore');
}

/** Returns those of `rows` that `layout` reads, or none if `rows` are a typed list. */
function listTableRows(rows: string[][], layout: ColumnLayout, hasHeader: boolean): string[][] {
  const splitRows = rows.filter(
    (cells) => cells.length > 1 && (isNameFirst(layout) || !hasOnlyFirstCell(cells)),
  );
  if (hasHeader) return splitRows;
  const matchingRows = splitRows.filter((cells) => matchesRoles(cells, layout.roles));
  const isTable =
    matchingRows.length > splitRows.length / 2 && matchingRows.length >= rows.length / 2;
  return isTable ? matchingRows : [];
}

/** Splits the rows below `headings`, or all rows of a list that has none. */
function splitBody(headings: string[], rows: string[][], isTyped: boolean): RosterList {
  const wideRows = rows.filter((cells) => getFilledCells(cells).length > 1);
  const layout = guessColumnLayout(headings, wideRows, isTyped);
  const tableRows = listTableRows(rows, layout, headings.length > 0);
  const isTable = tableRows.length > 0;
  const tableStartIndex = rows.findIndex((cells) => cells === tableRows[0]);
  // Some lists give each player an age group or a birth year, which then marks no title.
  const ageGroupRows = rows.filter((cells) => AGE_GROUP_OR_YEAR_PATTERN.test(joinCells(cells)));
  const doPlayersHaveAges = ageGroupRows.length > rows.length / 2;

  function isTitleRow(cells: string[], index: number, { texts }: TypedLine): boolean {
    if (texts.number !== '' || texts.position !== '') return false;
    if (!doPlayersHaveAges && ageGroupRows.includes(cells)) return true;
    if (!isTable || !hasOnlyFirstCell(cells)) return false;
    // Where rows start with a name, a lone cell may be a player who has nothing else.
    const isAboveTable = index < tableStartIndex;
    return isNameFirst(layout) ? isAboveTable && !isTyped : isAboveTable || !isTyped;
  }

  const typedRows = rows.filter((cells) => !tableRows.includes(cells));
  const typedLines = readTypedLines(typedRows.map(joinCells));
  const lines = rows.map((cells, index) => {
    const typedLine = typedLines[typedRows.indexOf(cells)];
    return {
      cells,
      typedLine,
      isTitle: typedLine !== undefined && isTitleRow(cells, index, typedLine),
    };
  });
  return {
    headings,
    lines,
    defaultLayout: isTable ? layout : { roles: [], numberCandidateIndices: [] },
  };
}

export function splitRosterList(text: string): RosterList {
  const listText = normalizeListText(text);
  const rows = splitIntoCells(listText);
  const isTyped = !/[\t;|]|,\S/.test(listText);
  const headerIndex = findHeaderIndex(rows);
  const headings = rows[headerIndex];
  if (!headings) return splitBody([], rows, isTyped);

  // Tables that were joined, or printed on several pages, repeat the header.
  const headerText = joinCells(headings);
  const bodyRows = rows.slice(headerIndex).filter((cells) => joinCells(cells) !== headerText);
  const list = splitBody(headings, bodyRows, isTyped);
  const titleLines = rows
    .slice(0, headerIndex)
    .map((cells) => ({ cells, typedLine: readTypedLines([joinCells(cells)])[0], isTitle: true }));
  return { ...list, lines: [...titleLines, ...list.lines] };
}

export function readLineTexts(
  { cells, typedLine }: RosterLine,
  roles: ColumnRole[],
): RosterFieldTexts {
  return typedLine?.texts ?? readTableRow(cells, roles);
}

/** A line is classified as a player unless a rule excludes it. */
export function isPlayerLine(line: RosterLine, texts: RosterFieldTexts): boolean {
  const text = joinCells(line.cells);
  if (line.isTitle || text.endsWith(':')) return false;

  const hasNumber = getCellType(texts.number) === 'number';
  const hasPosition = parsePosition(texts.position) !== null;
  if (texts.name === '') return hasNumber || (!line.typedLine && hasPosition);
  if (hasPosition) return true;
  if (splitIntoWords(texts.name).every(hasNonNameWord)) return false;
  if (hasNumber && (!line.typedLine || /^#?\d/.test(text))) return true;

  const isUnknownHeader = [texts.number, texts.position].every(
    (cell) => !isPlaceholder(cell) && getCellType(cell) === 'text',
  );
  return (
    !isUnknownHeader &&
    !hasStaffWord(text) &&
    !hasNonNameWord(texts.name) &&
    (hasNumber || !text.endsWith('!'))
  );
}
