import { normalizeLine } from '@/domain/text';

import { hasLetter } from './cells';
import { isRowCounter } from './columnLayout';
import { findTrailingPosition, isAmbiguousPosition, parsePosition } from './position';
import { createRosterRow, type RosterFieldTexts, type RosterRow } from './rosterRow';

/** What the whole list shows about text that is ambiguous in one line. */
interface ListStyle {
  /** Lines start with "1.", "2.", …, which are not jersey numbers. */
  isNumberedList: boolean;
  /** Lines end in positions, so a final "C" is a position and not an initial. */
  hasTrailingPositions: boolean;
}

const LIST_NUMBER_PATTERN = /^(\d+)[.)](?!\d)/;
/** A number that is not part of a word such as "U14" or "3rd". */
const NUMBER_PATTERN =
  /(?:[#№] ?|\bn[or]\.? ?|\b)\d+(?:\.\d+)?(?!\d|(?:st|nd|rd|th)\b)|[０-９٠-٩۰-۹]+/gi;
const POSITION_CODE_PATTERN = /(?:^| )(?:PG|SG|SF|PF)(?![^ ,])/g;
const SEPARATOR_PATTERN = /[,;:|()[\]–—，、،]|\s[-/]\s/;
/** Bullets, dashes and emoji before or after a name. */
const DECORATION_PATTERN = /^[^\p{L}"“]+|\s[^\p{L}\p{N}]{1,12}$|-$/gu;

/** Splits `line` at numbers, position codes and punctuation: "#7 Sam (C)" gives "Sam" and "C". */
function splitIntoSegments(line: string): string[] {
  return line
    .replace(NUMBER_PATTERN, ',')
    .replace(POSITION_CODE_PATTERN, ',$&,')
    .split(SEPARATOR_PATTERN)
    .filter(hasLetter)
    .map((segment) => segment.trim().replace(DECORATION_PATTERN, ''));
}

export function detectListStyle(lines: string[]): ListStyle {
  const lastSegments = lines.map((line) => splitIntoSegments(line).at(-1) ?? '');
  const positionTexts = lastSegments
    .map((segment) => (parsePosition(segment) ? segment : findTrailingPosition(segment)))
    .filter((text) => text !== '');
  const hasOtherInitials = lastSegments.some((segment) => / [^cfg]\.?$/i.test(segment));
  const hasOnlyPositionLetters =
    positionTexts.length > Math.max(1, lines.length / 2) && !hasOtherInitials;

  return {
    isNumberedList: isRowCounter(
      lines.flatMap((line) => LIST_NUMBER_PATTERN.exec(line)?.[1] ?? []),
    ),
    hasTrailingPositions: hasOnlyPositionLetters || !positionTexts.every(isAmbiguousPosition),
  };
}

function splitNameAndPosition(
  segments: string[],
  style: ListStyle,
): Omit<RosterFieldTexts, 'number'> {
  const positionSegments = segments.filter(
    (segment) => parsePosition(segment) && (segments.length > 1 || !isAmbiguousPosition(segment)),
  );
  const name = segments.filter((segment) => !positionSegments.includes(segment)).join(' ');
  // In "Sam Lee (C) PG" the C marks the captain.
  const position =
    positionSegments.find((text) => !isAmbiguousPosition(text)) ?? positionSegments[0];
  if (position) return { name, position };

  const suffix = findTrailingPosition(name);
  const isInitial = suffix.endsWith('.') || !style.hasTrailingPositions;
  if (suffix !== '' && !(isAmbiguousPosition(suffix) && isInitial)) {
    return { name: normalizeLine(name.slice(0, -suffix.length)), position: suffix };
  }
  return { name, position: '' };
}

/** Reads a line whose fields are in no fixed order, such as "#7 Sam Lee PG" or "Sam Lee, 7". */
export function parseTypedLine(line: string, style: ListStyle): RosterRow {
  const content = style.isNumberedList ? line.replace(LIST_NUMBER_PATTERN, '') : line;
  const numberTexts: string[] = content.match(NUMBER_PATTERN) ?? [];
  const markedTexts = numberTexts.filter((text) => text.startsWith('#'));
  const candidates = markedTexts.length > 0 ? markedTexts : numberTexts;

  const row = createRosterRow({
    number: candidates[0] ?? '',
    ...splitNameAndPosition(splitIntoSegments(content), style),
  });
  if (candidates.length > 1) {
    const message = `More than one number: ${candidates.join(', ')}`;
    row.errors.unshift({ field: 'number', type: 'invalid', message });
  }
  return row;
}
