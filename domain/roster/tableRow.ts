import { getCellType, getFilledCells } from './cells';
import type { ColumnLayout } from './columnLayout';
import { findTrailingPosition, isAmbiguousPosition } from './position';
import type { RosterFieldTexts } from './rosterRow';

/** "Lee, Sam", but not "Sam Lee, Jr." */
const INVERTED_NAME_PATTERN = /^([^,]+), ?(?! ?(?:jr|sr|ii|iii|iv)\.?$)([^,]+)$/i;

export function readTableRow(cells: string[], layout: ColumnLayout): RosterFieldTexts {
  const nameParts = [cells[layout.nameIndex] ?? '', cells[layout.lastNameIndex] ?? ''];
  return {
    number: cells[layout.numberIndex] ?? '',
    name: getFilledCells(nameParts).join(' ').replace(INVERTED_NAME_PATTERN, '$2 $1').trim(),
    position: cells[layout.positionIndex] ?? '',
  };
}

/** Whether a row follows an inferred `layout`. The lines of a typed list can each differ. */
export function matchesLayout(cells: string[], layout: ColumnLayout): boolean {
  if (layout.nameIndex < 0) return cells.every((cell) => getCellType(cell) !== 'text');
  const { number, name, position } = readTableRow(cells, layout);
  const numberType = getCellType(number);
  const positionType = getCellType(position);
  const lastNameType = getCellType(cells[layout.lastNameIndex] ?? '');

  const hasMisplacedCell =
    getCellType(name) === 'number' ||
    lastNameType === 'number' ||
    positionType === 'number' ||
    numberType === 'position';
  const hasNumberInName = numberType !== 'number' && /\d/.test(name);
  const trailingPosition =
    positionType === 'position' ? '' : findTrailingPosition(name.replace(/[()]/g, ''));
  // In a wider table, a final letter in the name cell is an initial.
  const hasPositionInName =
    trailingPosition !== '' && (cells.length === 2 || !isAmbiguousPosition(trailingPosition));
  return !hasMisplacedCell && !hasNumberInName && !hasPositionInName;
}
