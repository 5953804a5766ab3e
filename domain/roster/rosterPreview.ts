import { MAX_JERSEY_NUMBER } from '@/domain/limits';
import type { Player } from '@/domain/schemas/squad';
import { findNumberConflict, type PlayerFields } from '@/domain/squad/playerDraft';
import { DEFAULT_MERIT, getLeastUsedPosition } from '@/domain/squad/players';

import type { RosterError, RosterRow } from './rosterRow';

/** Recomputes the duplicate errors. A number belongs to a squad player, or else to its first row. */
export function markDuplicateNumbers(rows: RosterRow[], squadPlayers: Player[]): RosterRow[] {
  const owners: Pick<RosterRow, 'number' | 'name'>[] = [...squadPlayers];
  return rows.map((row) => {
    const errors = row.errors.filter((error) => error.type !== 'duplicate');
    if (row.number !== null) {
      const message = findNumberConflict(row.number, owners);
      if (message) errors.unshift({ field: 'number', type: 'duplicate', message });
      else owners.push(row);
    }
    return { ...row, errors };
  });
}

export function isFieldMissing(row: RosterRow, field: RosterError['field']): boolean {
  return row.errors.some((error) => error.field === field && error.type === 'missing');
}

/**
 * Gives each row without a number the lowest free one from 1, and each row without a position the
 * least used one. Invalid values are left for the coach to correct.
 */
export function fillMissingFields(rows: RosterRow[], squadPlayers: Player[]): RosterRow[] {
  const filledRows = rows.map((row) => ({ ...row }));
  const allPlayers = [...squadPlayers, ...filledRows];
  const usedNumbers = new Set(allPlayers.map((player) => player.number));
  const freeNumbers = Array.from({ length: MAX_JERSEY_NUMBER }, (_, index) => index + 1).filter(
    (number) => !usedNumbers.has(number),
  );

  for (const row of filledRows) {
    if (isFieldMissing(row, 'number')) row.number = freeNumbers.shift() ?? null;
    if (isFieldMissing(row, 'position')) row.position = getLeastUsedPosition(allPlayers);
    row.errors = row.errors.filter(({ type, field }) => type !== 'missing' || row[field] === null);
  }
  return filledRows;
}

/** Returns the players of the rows that have no error. */
export function getValidPlayers(rows: RosterRow[]): PlayerFields[] {
  return rows.flatMap(({ number, name, position, errors }) =>
    number === null || name === null || position === null || errors.length > 0
      ? []
      : [{ number, name, position, merit: DEFAULT_MERIT }],
  );
}
