import { positionSchema, type Position } from '@/domain/schemas/common';

import { getWordKey, POSITION_LIKE_NAMES, POSITIONS } from './vocabulary';

const MAX_POSITION_WORD_COUNT = 2;

function lookUpPosition(text: string): Position | null {
  return POSITIONS.get(getWordKey(text)) ?? null;
}

/** Reads an abbreviated or spelled-out position. A list such as "PG/SG" gives its first item. */
export function parsePosition(text: string): Position | null {
  const position = lookUpPosition(text);
  const items = text.split(/[/,-]| or /);
  if (position || items.length === 1) return position;

  const positions = items.map(lookUpPosition);
  return positions.includes(null) ? null : (positions[0] ?? null);
}

/** In a column of positions, coaches also number them, from 1 for PG to 5 for C: "2", "4/5". */
export function parsePositionCell(text: string): Position | null {
  const digit = /^([1-5])(?:[.,]0+|(?: ?[/,-] ?[1-5])*)$/.exec(text)?.[1];
  return digit ? (positionSchema.options[Number(digit) - 1] ?? null) : parsePosition(text);
}

/** Whether position `text` could also be an initial or a name. */
export function isAmbiguousPosition(text: string): boolean {
  return /^(?:[cfg]{1,2}|(?:[a-z]\.)+)$/i.test(text) || POSITION_LIKE_NAMES.has(getWordKey(text));
}

/** Returns the position that `text` ends in after at least one other word, or ''. */
export function findTrailingPosition(text: string): string {
  const words = text.split(' ').slice(1);
  const suffixes = [words.slice(-MAX_POSITION_WORD_COUNT), words.slice(-1)];
  return (
    suffixes
      .map((suffix) => suffix.join(' '))
      // In "Sam F C" the F is an initial, not half of F-C.
      .find((suffix) => !/^\S\.? /.test(suffix) && parsePosition(suffix)) ?? ''
  );
}

/** Returns the position that `text` starts with before a name of two words or more, or ''. */
export function findLeadingPosition(text: string): string {
  const words = text.split(' ').slice(0, -2);
  const prefixes = [words.slice(0, MAX_POSITION_WORD_COUNT), words.slice(0, 1)];
  return prefixes.map((prefix) => prefix.join(' ')).find(parsePosition) ?? '';
}
