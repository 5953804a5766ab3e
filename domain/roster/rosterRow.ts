import { positionSchema, type Position } from '@/domain/schemas/common';
import { parseJerseyNumber } from '@/domain/squad/jerseyNumber';
import { parsePlayerName } from '@/domain/squad/names';

import { parsePosition } from './position';

type RosterField = 'number' | 'name' | 'position';

/** The unvalidated text of each field of one row; '' where the row has none. */
export type RosterFieldTexts = Record<RosterField, string>;

export interface RosterError {
  field: RosterField;
  type: 'missing' | 'invalid' | 'duplicate';
  message: string;
}

export interface RosterRow {
  number: number | null;
  name: string | null;
  position: Position | null;
  errors: RosterError[];
}

/** An empty cell, or what people write in one. */
const PLACEHOLDER_PATTERN = /^(?:[-–—?]*|#?n\/a|tb[acd]|null)$/i;

/** Coaches also number the positions, from 1 for PG to 5 for C. */
function parsePositionCell(text: string): Position | null {
  return parsePosition(text) ?? positionSchema.options[Number(text) - 1] ?? null;
}

export function createRosterRow(texts: RosterFieldTexts): RosterRow {
  const errors: RosterError[] = [];

  function addError(field: RosterField, invalidMessage: string): void {
    errors.push(
      PLACEHOLDER_PATTERN.test(texts[field])
        ? { field, type: 'missing', message: `No ${field}` }
        : { field, type: 'invalid', message: invalidMessage },
    );
  }

  const numberResult = parseJerseyNumber(texts.number);
  if (!numberResult.ok) addError('number', `“${texts.number}”: ${numberResult.failure}`);

  const nameResult = parsePlayerName(texts.name);
  if (!nameResult.ok) addError('name', nameResult.failure);

  const position = parsePositionCell(texts.position);
  if (!position) addError('position', `“${texts.position}” is not a position`);

  return {
    number: numberResult.ok ? numberResult.value : null,
    // A name that is too long is kept whole, for the coach to shorten.
    name: texts.name === '' ? null : texts.name,
    position,
    errors,
  };
}

export function formatRowErrors(row: RosterRow): string {
  return row.errors.map((error) => error.message).join(' · ');
}
