import { getOptionalItem, findMinimumIndex } from '@/domain/arrays';

import { getCellType, getFilledCells, isPlaceholder, type CellType } from './cells';
import { getHeadingRole } from './headings';
import { isRowCounter } from './listText';
import { isAmbiguousPosition, parsePositionCell } from './position';
import { getWordKey, type ColumnRole } from './vocabulary';

/** How a table is read. */
export interface ColumnLayout {
  /** One per column. */
  roles: ColumnRole[];
  /** The columns that could be the jersey numbers, while the coach has still to choose. */
  numberCandidateIndices: number[];
  /** Whether the first and last names may be the other way round. */
  isNameOrderUncertain?: boolean;
}

interface Column {
  index: number;
  heading: string;
  headingRole: ColumnRole | null;
  /** Without blanks and placeholders. */
  cells: string[];
  /** The type of most cells. */
  type: CellType;
}

/** The type of a column is taken from this many of its first cells. */
const TYPE_SAMPLE_SIZE = 20;
/** Fewer consecutive numbers from 1 than this are as likely to be jersey numbers as a count. */
const MIN_ROW_COUNTER_LENGTH = 3;

function isMajority<T>(items: T[], predicate: (item: T) => boolean): boolean {
  return items.length > 0 && items.filter(predicate).length >= items.length / 2;
}

function countDistinct(cells: string[]): number {
  return new Set(cells).size;
}

function listColumns(headings: string[], rows: string[][]): Column[] {
  const columnCount = Math.max(headings.length, ...rows.map((cells) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const heading = headings[index] ?? '';
    const cells = getFilledCells(rows.map((row) => row[index] ?? '')).filter(
      (cell) => !isPlaceholder(cell),
    );
    const cellTypes = cells.slice(0, TYPE_SAMPLE_SIZE).map(getCellType);
    const candidateTypes: CellType[] = ['number', 'position', 'text'];
    const type = candidateTypes.find((candidate) =>
      isMajority(cellTypes, (other) => other === candidate),
    );
    return { index, heading, headingRole: getHeadingRole(heading), cells, type: type ?? 'other' };
  });
}

/** A number heading wins over an unknown one, unless its column only counts the rows. */
function listNumberCandidates(columns: Column[]): Column[] {
  const headed = columns.filter(
    ({ headingRole, cells }) =>
      headingRole === 'number' && cells.some((cell) => getCellType(cell) === 'number'),
  );
  const headedNonCounters = headed.filter(({ cells }) => !isRowCounter(cells));
  if (headedNonCounters.length > 0) return headedNonCounters;

  const candidates = columns.filter(
    (column) =>
      headed.includes(column) || (column.headingRole === null && column.type === 'number'),
  );
  const varying = candidates.filter(({ cells }) => cells.length === 1 || countDistinct(cells) > 1);
  return varying.length > 0 ? varying : candidates;
}

/** Whether the only candidate may be a statistic, a count of the rows, or ages, which repeat. */
function isAmbiguousNumberColumn({ heading, headingRole, cells }: Column): boolean {
  if (heading !== '' && getWordKey(heading) !== '#') return headingRole !== 'number';
  return (
    (cells.length >= MIN_ROW_COUNTER_LENGTH && isRowCounter(cells)) ||
    cells.length - countDistinct(cells) > 1
  );
}

/** A column whose only position is one letter may hold genders (F) or mark the captain (C). */
function findPositionColumn(columns: Column[], rowCount: number): Column | undefined {
  function getCost({ headingRole, type, cells }: Column): number {
    if (headingRole !== 'position' && (headingRole !== null || type !== 'position')) {
      return Infinity;
    }
    const positions = cells.filter(parsePositionCell);
    const distinctCount = countDistinct(positions);
    const isAmbiguous =
      headingRole === null &&
      rowCount > 1 &&
      distinctCount < 2 &&
      positions.every(isAmbiguousPosition);
    return isAmbiguous || distinctCount === 0 ? Infinity : -distinctCount;
  }
  return getOptionalItem(columns, findMinimumIndex(columns, getCost));
}

/** Names mostly differ, which teams, sizes and answers do not. */
function hasUnlabelledNames(column: Column | undefined): column is Column {
  return (
    column?.headingRole === null &&
    column.type === 'text' &&
    countDistinct(column.cells) > column.cells.length / 2 &&
    !isMajority(column.cells, (cell) =>
      /^(?:yes|no|left|right|male|female|x*[sml]|u-?\d+)$/i.test(cell),
    )
  );
}

/** Whether `first` holds single words, and `second` words in the same case and without digits. */
function areNameParts(first: Column, second: Column): boolean {
  const matchesMostCells = ({ cells }: Column, pattern: RegExp): boolean =>
    isMajority(cells, (cell) => pattern.test(cell));
  return (
    matchesMostCells(first, /^\S+$/) &&
    !matchesMostCells(second, /\d/) &&
    matchesMostCells(first, /\p{Lu}/u) === matchesMostCells(second, /\p{Lu}/u)
  );
}

/** Whether `column` holds whole names, of which `part` repeats the first or the last. */
function containsNamePart(column: Column, part: Column): boolean {
  return isMajority(part.cells, (partCell) => column.cells.some((cell) => cell.includes(partCell)));
}

/** Returns one column of whole names, or the columns of first and last names. */
function findNameColumns(columns: Column[], isTyped: boolean): Column[] {
  const [name, firstName, lastName] = ['name', 'firstName', 'lastName'].map((role) =>
    columns.find(({ headingRole, type }) => headingRole === role && type !== 'number'),
  );
  if (firstName && lastName) return [firstName, lastName];
  // Beside one part of the name, "Name" is the other: "Name, Vorname" and "Nome, Cognome".
  if (name && firstName && !containsNamePart(name, firstName)) return [firstName, name];
  if (name && lastName && !containsNamePart(name, lastName)) return [name, lastName];
  if (name) return [name];

  const first =
    firstName ??
    columns.find(hasUnlabelledNames) ??
    columns.find(({ headingRole, type }) => headingRole === null && type === 'text');
  if (!first || lastName) return [first, lastName].filter((column) => column !== undefined);
  const second = columns[first.index + 1];
  if (!hasUnlabelledNames(second) || !areNameParts(first, second)) return [first];
  // People type "Lee, Sam", but a spreadsheet writes "Sam,Lee".
  return isTyped && columns.length === 2 && !firstName ? [second, first] : [first, second];
}

/**
 * Gives each column a role by its heading, or by its cells where the heading is absent or unknown.
 * `isTyped` says that a comma and a space separate the cells.
 */
export function guessColumnLayout(
  headings: string[],
  rows: string[][],
  isTyped: boolean,
): ColumnLayout {
  const columns = listColumns(headings, rows);
  const numberCandidates = listNumberCandidates(columns);
  const likelyCandidates = numberCandidates.filter(
    ({ cells }) =>
      numberCandidates.length === 1 ||
      (!isRowCounter(cells) && countDistinct(cells) === cells.length),
  );
  const [nameColumn, lastNameColumn] = findNameColumns(columns, isTyped);
  const roles = new Map<Column | undefined, ColumnRole>([
    [likelyCandidates.length === 1 ? likelyCandidates[0] : undefined, 'number'],
    [findPositionColumn(columns, rows.length), 'position'],
    [nameColumn, lastNameColumn ? 'firstName' : 'name'],
    [lastNameColumn, 'lastName'],
  ]);
  const mustChoose = numberCandidates.length > 1 || numberCandidates.some(isAmbiguousNumberColumn);
  return {
    roles: columns.map((column) => roles.get(column) ?? 'ignore'),
    isNameOrderUncertain: isTyped && columns.length > 2 && lastNameColumn?.headingRole === null,
    numberCandidateIndices: mustChoose ? numberCandidates.map(({ index }) => index) : [],
  };
}
