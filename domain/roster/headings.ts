import { getCellType, getFilledCells } from './cells';
import {
  getWordKey,
  HEADING_QUALIFIERS,
  HEADING_ROLES,
  splitIntoWords,
  type ColumnRole,
} from './vocabulary';

/** A header is searched for among this many leading rows. The rows before it are titles. */
const MAX_HEADER_ROW_COUNT = 8;

/** Returns the role that `heading` names, or null if it is unknown. */
export function getHeadingRole(heading: string): ColumnRole | null {
  const text = heading.replace(/\([^()]*\)/g, '');
  const words = splitIntoWords(text).filter((word) => !HEADING_QUALIFIERS.has(word));
  const role = HEADING_ROLES.get(getWordKey(text)) ?? HEADING_ROLES.get(words.join(''));
  if (role) return role;
  // "Jersey #" and "Shirt no."
  const isNumber = words.length > 0 && words.every((word) => HEADING_ROLES.get(word) === 'number');
  return isNumber ? 'number' : null;
}

function isHeaderRow(cells: string[], laterRows: string[][]): boolean {
  const types = cells.map(getCellType);
  if (getFilledCells(cells).length < 2 || types.includes('number')) return false;

  const knownCount = cells.filter(getHeadingRole).length;
  if (knownCount > 1) return true;
  if (types.includes('position')) return false;
  // "No" and "Player" are also values, but then their column has no numbers, and repeats them.
  return cells.some((cell, columnIndex) => {
    const role = getHeadingRole(cell);
    const laterCells = laterRows.map((row) => row[columnIndex] ?? '');
    if (role === 'number') return laterCells.some((other) => getCellType(other) === 'number');
    return role !== null && role !== 'ignore' && !laterCells.includes(cell);
  });
}

/** Returns the index of the header row, or -1. Of several, it is the one with most known headings. */
export function findHeaderIndex(rows: string[][]): number {
  const scores = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map((cells, index) =>
      isHeaderRow(cells, rows.slice(index + 1)) ? cells.filter(getHeadingRole).length : 0,
    );
  return scores.indexOf(Math.max(1, ...scores));
}
