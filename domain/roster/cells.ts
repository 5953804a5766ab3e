import Papa from 'papaparse';

import { parseJerseyNumber } from '@/domain/squad/jerseyNumber';
import { normalizeLine } from '@/domain/text';

import { parsePosition } from './position';

export type CellType = 'blank' | 'number' | 'position' | 'text' | 'other';

/** In priority order: commas also occur inside the cells of tab- and semicolon-delimited text. */
const DELIMITERS = ['\t', ';', '|', ','];

/** Emoji, ticks and asterisks, with the modifiers and joiners that follow them. */
const SYMBOL_PATTERN = /(?:(?![№°])[\p{So}*†][\p{Sk}\u200d\ufe0f]*)+/gu;

/** Whether `cell` is empty, or holds what people write in an empty one. */
export function isPlaceholder(cell: string): boolean {
  return /^(?:[-–—?]*|#?n\/a|tb[acd]|null|none)$/i.test(cell);
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function hasContent(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function getCellType(cell: string): CellType {
  if (cell === '') return 'blank';
  // 00 and 100 are invalid jersey numbers, but they still identify the number column.
  if (/^#?(?:00|100)$/.test(cell) || parseJerseyNumber(cell).ok) return 'number';
  if (parsePosition(cell)) return 'position';
  return hasLetter(cell) && !cell.includes('@') ? 'text' : 'other';
}

export function getFilledCells(cells: string[]): string[] {
  return cells.filter((cell) => cell !== '');
}

export function joinCells(cells: string[]): string {
  return getFilledCells(cells).join(', ');
}

/** Papa Parse's own detection expects equal cell counts, which titles and typed lines break. */
function detectDelimiter(text: string): string | undefined {
  const lines = text.split('\n').map((line) => line.trim());
  const lineCounts = DELIMITERS.map(
    (delimiter) => lines.filter((line) => line.includes(delimiter)).length,
  );
  const threshold = Math.max(...lineCounts) / 2;
  return DELIMITERS[lineCounts.findIndex((lineCount) => lineCount >= threshold)];
}

/** Splits `text` into rows of normalized cells, without the rows that have no letter or digit. */
export function splitIntoCells(text: string): string[][] {
  const delimiter = detectDelimiter(text);
  const result = Papa.parse<string[]>(text, { delimiter });
  // A quote that is not CSV quoting, as in `"Mo" Diallo`, would merge all the following lines.
  const { data } =
    result.errors.length === 0 ? result : Papa.parse<string[]>(text, { delimiter, fastMode: true });

  return data
    .filter((cells) => hasContent(cells.join('')))
    .map((cells) =>
      cells.map((cell) =>
        normalizeLine(cell.replace(SYMBOL_PATTERN, ' ')).replace(/^"([^"]*)"$/, '$1'),
      ),
    );
}
