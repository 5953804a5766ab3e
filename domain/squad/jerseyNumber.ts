import { MAX_JERSEY_NUMBER } from '@/domain/limits';
import type { Result } from '@/domain/result';
import { normalizeLine } from '@/domain/text';

/** An optional "#" or "No." prefix, the digits, and a spreadsheet's optional ".0" or ",0". */
const JERSEY_NUMBER_PATTERN = /^(?:#|n[or°]\.?|')? ?(\d+)(?:[.,]0*)?$/i;

/** Converts full-width, Arabic-Indic and Persian digits, which phone keypads produce, to ASCII. */
function normalizeDigits(text: string): string {
  // Both Arabic ranges start at a multiple of 16, so the remainder is the digit's value.
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Reads a typed or pasted jersey number: "7", "07", "#7" and "7.0" are all 7. */
export function parseJerseyNumber(text: string): Result<number, string> {
  const normalizedText = normalizeDigits(normalizeLine(text));
  if (normalizedText === '') return { ok: false, failure: 'Enter a number' };

  const digits = JERSEY_NUMBER_PATTERN.exec(normalizedText)?.[1];
  // 0 and 00 are different jerseys, and an integer cannot hold the difference.
  if (digits === '00') {
    return {
      ok: false,
      failure: `00 can't be saved. Use any free number from 0 to ${MAX_JERSEY_NUMBER}`,
    };
  }
  if (digits === undefined || Number(digits) > MAX_JERSEY_NUMBER) {
    return { ok: false, failure: `Use a number from 0 to ${MAX_JERSEY_NUMBER}` };
  }
  return { ok: true, value: Number(digits) };
}
