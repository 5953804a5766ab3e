import { getCellType, isPlaceholder } from './cells';
import { findTrailingPosition, isAmbiguousPosition } from './position';
import type { RosterFieldTexts } from './rosterRow';
import type { ColumnRole } from './vocabulary';

/** "Lee, Sam", but not "Sam Lee, Jr." */
const INVERTED_NAME_PATTERN = /^([^,]+), ?(?! ?(?:jr|sr|ii|iii|iv)\.?$)([^,]+)$/i;
export const NAME_ROLES: ColumnRole[] = ['firstName', 'name', 'lastName'];

export function readTableRow(cells: string[], roles: ColumnRole[]): RosterFieldTexts {
  const getCell = (role: ColumnRole): string => cells[roles.indexOf(role)] ?? '';
  const nameParts = NAME_ROLES.map(getCell).filter((part) => !isPlaceholder(part));
  return {
    number: getCell('number'),
    name: nameParts.join(' ').replace(INVERTED_NAME_PATTERN, '$2 $1'),
    position: getCell('position'),
  };
}

/** Whether a cell holds a field and more, as typed text does: "#4 PG", "Sam 7". */
function hasSeveralFields(cell: string): boolean {
  const types = cell.split(/[ ()]+/).map(getCellType);
  return (
    getCellType(cell) === 'text' && (types.includes('number') || /\b(?:PG|SG|SF|PF)\b/.test(cell))
  );
}

/** Whether a row follows `roles` that no header gave. The lines of a typed list can each differ. */
export function matchesRoles(cells: string[], roles: ColumnRole[]): boolean {
  const { number, name, position } = readTableRow(cells, roles);
  const hasNumber = getCellType(number) === 'number';
  const hasPosition = getCellType(position) === 'position';
  const nameTypes = cells
    .filter((_cell, index) => NAME_ROLES.includes(roles[index] ?? 'ignore'))
    .map(getCellType);

  const hasMisplacedCell =
    nameTypes.includes('number') ||
    getCellType(position) === 'number' ||
    getCellType(number) === 'position' ||
    (!hasPosition && cells.some((cell) => /^(?:PG|SG|SF|PF)$/i.test(cell)));
  const hasUnreadField =
    name === ''
      ? cells.some((cell) => getCellType(cell) === 'text')
      : !hasNumber && (/\d/.test(name) || cells.some(hasSeveralFields));
  const trailingPosition = hasPosition ? '' : findTrailingPosition(name.replace(/[()]/g, ''));
  // In a wider table, a final letter in the name cell is an initial.
  const hasPositionInName =
    trailingPosition !== '' && (cells.length === 2 || !isAmbiguousPosition(trailingPosition));
  // Text alone, of which some would be ignored, may be several players: "Sam Lee, Ana Silva".
  const mayBeSeveralNames =
    !roles.includes('number') &&
    cells.length > nameTypes.length &&
    cells.every((cell) => getCellType(cell) === 'text');
  return !mayBeSeveralNames && !hasMisplacedCell && !hasUnreadField && !hasPositionInName;
}
