import type { Position } from '@/domain/schemas/common';
import { parseJerseyNumber } from '@/domain/squad/jerseyNumber';
import { parsePlayerName } from '@/domain/squad/names';

import { isPlaceholder } from './cells';
import { parsePositionCell } from './position';
import { hasNonNameWord, REMARKS, splitIntoWords } from './vocabulary';

type RosterField = 'number' | 'name' | 'position';

/** The unvalidated text of each field of one row; '' where the row has none. */
export type RosterFieldTexts = Record<RosterField, string>;

export interface RosterError {
  field: RosterField;
  /** An unconfirmed value may be right, but the coach must look at it. */
  kind: 'missing' | 'invalid' | 'duplicate' | 'unconfirmed';
  message: string;
}

export interface RosterRow {
  number: number | null;
  name: string | null;
  position: Position | null;
  errors: RosterError[];
}

/** Letters, and the punctuation and joiners that names have. */
const NAME_PATTERN = /^[\p{L}\p{M} .'’‘"“”·・\u200c\u200d-]+$/u;
const MAX_NAME_WORD_COUNT = 4;

/** Whether `name` may hold more than one player's name: a digit, a colon, a bracket, a sentence. */
export function isAmbiguousName(name: string): boolean {
  return (
    !NAME_PATTERN.test(name) ||
    name.split(' ').length > MAX_NAME_WORD_COUNT ||
    / (?:-|and) /.test(name) ||
    hasNonNameWord(name) ||
    splitIntoWords(name).some((word) => REMARKS.has(word))
  );
}

export function createRosterRow(texts: RosterFieldTexts): RosterRow {
  const errors: RosterError[] = [];

  function addError(field: RosterField, invalidMessage: string): void {
    errors.push(
      isPlaceholder(texts[field])
        ? { field, kind: 'missing', message: `No ${field}` }
        : { field, kind: 'invalid', message: invalidMessage },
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

export function isFieldMissing(row: RosterRow, field: RosterField): boolean {
  return row.errors.some((error) => error.field === field && error.kind === 'missing');
}

export function formatRowErrors(row: RosterRow): string {
  return row.errors.map((error) => error.message).join(' · ');
}
