import { parsePosition } from './position';
import { hasNonNameWord, hasStaffWord, splitIntoWords } from './vocabulary';

export const LINE_BREAK_PATTERN = /\r\n?|[\n\v\u2028\u2029]/g;

const BULLET_PATTERN = /^ *(?:[-–—*+>] +|[•◦▪●·‣] *)(?=[^,;\t])/;
const LIST_NUMBER_PATTERN = /^ *\(?(\d+)(?:[.)]|\ufe0f?\u20e3)(?![\d,;\t]) */;
const LABEL_PATTERN = /^[^:\t]*: +/;
/** A comma, a semicolon, "and" or "&" that is not inside brackets. */
const ITEM_SEPARATOR_PATTERN = /(?:,? (?:and|&) |[,;，、])(?![^()]{0,40}\))/;

/** Whether `texts` count 1, 2, 3, …, starting again at 1 for each group. */
export function isRowCounter(texts: string[]): boolean {
  const numbers = texts.map((text) => parseInt(text, 10));
  return (
    numbers.includes(2) &&
    numbers.every((number, index) => number === 1 || number - 1 === numbers[index - 1])
  );
}

function removeListMarkers(lines: string[]): string[] {
  const isNumbered = isRowCounter(
    lines.flatMap((line) => LIST_NUMBER_PATTERN.exec(line)?.[1] ?? []),
  );
  return lines.map((line) =>
    (isNumbered ? line.replace(LIST_NUMBER_PATTERN, '') : line).replace(BULLET_PATTERN, ''),
  );
}

function hasName(item: string): boolean {
  const words = splitIntoWords(item).filter((word) => /^\p{L}+$/u.test(word));
  return words.length > 0 && !parsePosition(words.join(' ')) && !/[:@\t]/.test(item);
}

/** Splits "Players: Sam (4), Ana (11) and Bo (7)" into the label and one line per player. */
function splitInlineList(line: string, isOnlyLine: boolean): string[] {
  const label = LABEL_PATTERN.exec(line)?.[0] ?? '';
  if (label === '' && !isOnlyLine) return [line];
  if (hasStaffWord(label)) return [line];

  const items = line
    .slice(label.length)
    .replace(/[.!]\s*$/, '')
    .split(ITEM_SEPARATOR_PATTERN)
    .map((item) => item.trim())
    .filter((item) => item !== '');
  // Two single words around a comma are one player: "Lee, Sam".
  const hasSeveralNames =
    items.length > 2 ||
    (items.length === 2 && (!line.includes(',') || items.every((item) => item.includes(' '))));
  return hasSeveralNames && items.every(hasName) ? [label, ...items] : [line];
}

function isMessageLine(line: string): boolean {
  return /[:!]\s*$/.test(line) || (hasNonNameWord(line) && !ITEM_SEPARATOR_PATTERN.test(line));
}

/** Rewrites `text` with one player a line, and without bullets, numbering or control characters. */
export function normalizeListText(text: string): string {
  const lines = removeListMarkers(
    text
      .split(LINE_BREAK_PATTERN)
      .map((line) => line.replace(/(?!\t)\p{Cc}|\ufeff/gu, '').replace(/[^\S\t]+/g, ' '))
      .filter((line) => line.trim() !== ''),
  );
  // A greeting or a title may stand around the one line that holds the players.
  const isOnlyLine = lines.filter((line) => !isMessageLine(line)).length <= 1;
  return lines.flatMap((line) => splitInlineList(line, isOnlyLine)).join('\n');
}
