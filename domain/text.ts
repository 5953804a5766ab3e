import type { Result } from './result';

/** Formats a count with a regular English noun: "1 scene", "3 scenes". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats "A", "A and B" or "A, B and C". A longer list than `maxItemCount` ends in "and 3 more". */
export function formatList(items: string[], maxItemCount = 12): string {
  const parts = items.slice(0, maxItemCount);
  if (items.length > parts.length) parts.push(`${items.length - parts.length} more`);
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

/** Cleans one typed or pasted line: composed accents, no invisible marks, single spaces, trimmed. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the cleaned name, or the message for its field. */
export function parseName(
  text: string,
  maxLength: number,
  emptyMessage: string,
): Result<string, string> {
  const name = normalizeLine(text);
  if (name === '') return { ok: false, failure: emptyMessage };
  if (name.length > maxLength) {
    return { ok: false, failure: `Shorten the name to ${maxLength} characters` };
  }
  return { ok: true, value: name };
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? '';
}
