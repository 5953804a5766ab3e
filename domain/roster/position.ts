import type { Position } from '@/domain/schemas/common';

const POSITIONS_BY_KEY = new Map<string, Position>([
  ['pg', 'PG'],
  ['pointguard', 'PG'],
  ['point', 'PG'],
  ['sg', 'SG'],
  ['shootingguard', 'SG'],
  ['g', 'SG'],
  ['guard', 'SG'],
  ['sf', 'SF'],
  ['smallforward', 'SF'],
  ['f', 'SF'],
  ['forward', 'SF'],
  ['wing', 'SF'],
  ['gf', 'SF'],
  ['fg', 'SF'],
  ['guardforward', 'SF'],
  ['forwardguard', 'SF'],
  ['pf', 'PF'],
  ['powerforward', 'PF'],
  ['fc', 'PF'],
  ['cf', 'PF'],
  ['forwardcentre', 'PF'],
  ['centreforward', 'PF'],
  ['c', 'C'],
  ['centre', 'C'],
  ['post', 'C'],
]);

const MAX_POSITION_WORD_COUNT = 2;

function lookUpPosition(text: string): Position | null {
  const key = text
    .toLowerCase()
    .replace(/[\s./_–-]/g, '')
    .replace('center', 'centre');
  return POSITIONS_BY_KEY.get(key) ?? null;
}

/** Reads an abbreviated or spelled-out position. A list such as "PG/SG" gives its first item. */
export function parsePosition(text: string): Position | null {
  const position = lookUpPosition(text);
  if (position) return position;

  const positions = text.split(/[/,-]/).map(lookUpPosition);
  return positions.includes(null) ? null : (positions[0] ?? null);
}

/** Whether position `text` could also be an initial or a surname. */
export function isAmbiguousPosition(text: string): boolean {
  return /^(?:[cfg]{1,2}|(?:[a-z]\.)+|point|post|wing)$/i.test(text);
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
