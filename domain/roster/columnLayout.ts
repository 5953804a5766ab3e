import { findMinimumIndex } from '@/domain/arrays';

import { getCellType, getFilledCells, type CellType } from './cells';
import { parsePosition } from './position';

/** The column index of each field; -1 where the table has no such column. */
export interface ColumnLayout {
  numberIndex: number;
  /** The whole name, or the first name if `lastNameIndex` is set. */
  nameIndex: number;
  lastNameIndex: number;
  positionIndex: number;
}

// Headings are matched in lower case, without spaces, punctuation or text in brackets.
const JERSEY_HEADING = /^(?:jersey|shirt|uniform|kit|vest|singlet|bib)(?:number|num|no|nr|#)?$/;
const NUMBER_HEADING = /^(?:player|squad)?(?:number|num|no|nr|#)$/;
const FIRST_NAME_HEADING = /^(?:players?)?(?:first|given|fore)(?:names?)?$/;
const LAST_NAME_HEADING = /^(?:players?)?(?:last|family|sur)(?:name)?$/;
const NAME_HEADING = /^(?:players?|athlete|childs?|student)?(?:full)?names?$/;
const PLAYER_HEADING = /^(?:players?|athlete|child|student)$/;
const POSITION_HEADING = /^(?:player|primary|main|playing)?(?:positions?|pos|role)$/;

/** Returns the layout that `cells` name, or null if they are not a header row. */
export function parseHeaderRow(cells: string[]): ColumnLayout | null {
  if (getFilledCells(cells).length < 2) return null;
  const headings = cells.map((cell) =>
    cell
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\([^()]*\)|[^a-z0-9#]/g, ''),
  );

  /** `patterns` are in priority order. */
  function findColumn(...patterns: RegExp[]): number {
    const indexes = patterns.map((pattern) => headings.findIndex((text) => pattern.test(text)));
    return indexes.find((index) => index >= 0) ?? -1;
  }

  const lastNameIndex = findColumn(LAST_NAME_HEADING);
  const nameIndex =
    lastNameIndex >= 0
      ? findColumn(FIRST_NAME_HEADING, NAME_HEADING)
      : findColumn(NAME_HEADING, PLAYER_HEADING, FIRST_NAME_HEADING);
  const numberIndex = findColumn(JERSEY_HEADING, NUMBER_HEADING);
  const positionIndex = findColumn(POSITION_HEADING);

  // A number heading alone proves nothing: "No" is also a value.
  if (Math.max(nameIndex, lastNameIndex, positionIndex) < 0) return null;
  if (cells.some((cell) => getCellType(cell) === 'number')) return null;
  return { numberIndex, nameIndex, lastNameIndex, positionIndex };
}

function isMajority(cells: string[], predicate: (cell: string) => boolean): boolean {
  return cells.length > 0 && cells.filter(predicate).length >= cells.length / 2;
}

function getColumnType(cells: string[]): CellType {
  const cellTypes = cells.map(getCellType);
  const candidateTypes: CellType[] = ['number', 'position', 'text'];
  return candidateTypes.find((type) => isMajority(cellTypes, (other) => other === type)) ?? 'other';
}

/** Whether `cells` count the rows: 1, 2, 3, … */
export function isRowCounter(cells: string[]): boolean {
  return cells.length > 1 && cells.every((cell, index) => Number(cell) === index + 1);
}

/** The first number column, unless it counts the rows and a later one has distinct values. */
function findNumberColumn(columns: string[][], types: CellType[]): number {
  const firstIndex = types.indexOf('number');
  const secondIndex = types.indexOf('number', firstIndex + 1);
  const secondColumn = columns[secondIndex];
  if (!secondColumn || !isRowCounter(columns[firstIndex] ?? [])) return firstIndex;
  return new Set(secondColumn).size === secondColumn.length ? secondIndex : firstIndex;
}

/** A gender column's "F" also reads as a position, so the column with the most distinct values wins. */
function findPositionColumn(columns: string[][], types: CellType[]): number {
  const getCost = (cells: string[], index: number): number =>
    types[index] === 'position' ? -new Set(cells.filter(parsePosition)).size : Infinity;
  return findMinimumIndex(columns, getCost) ?? -1;
}

/** Infers the layout of a table with no header from what most cells of each column hold. */
export function inferColumnLayout(rows: string[][]): ColumnLayout {
  const tableRows = rows.filter((cells) => cells.length > 1);
  const columns: string[][] = [];
  for (const cells of tableRows) {
    cells.forEach((cell, index) => {
      columns[index] ??= [];
      if (cell !== '') columns[index].push(cell);
    });
  }

  const types = columns.map(getColumnType);
  const nameIndex = types.indexOf('text');
  const hasLastNameColumn =
    types[nameIndex + 1] === 'text' &&
    isMajority(columns[nameIndex] ?? [], (cell) => !cell.includes(' ')) &&
    isMajority(
      columns[nameIndex + 1] ?? [],
      (cell) => !/\d|^(?:yes|no|left|right|male|female)$/i.test(cell),
    );

  return {
    numberIndex: findNumberColumn(columns, types),
    nameIndex,
    lastNameIndex: hasLastNameColumn ? nameIndex + 1 : -1,
    positionIndex: findPositionColumn(columns, types),
  };
}
