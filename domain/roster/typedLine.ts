import { normalizeLine } from '@/domain/text';

import { hasLetter } from './cells';
import {
  findLeadingPosition,
  findTrailingPosition,
  isAmbiguousPosition,
  parsePosition,
} from './position';
import type { RosterFieldTexts } from './rosterRow';
import { getWordKey, POSITION_LIKE_NAMES, REMARKS } from './vocabulary';

export interface TypedLine {
  texts: RosterFieldTexts;
  /** Whether the line could be read in another way, so that the coach must look at it. */
  isAmbiguous: boolean;
}

interface LineParts {
  numberTexts: string[];
  /** The runs of words outside brackets: "#7 Sam Lee - guard" gives "Sam Lee" and "guard". */
  segments: string[];
  /** The runs of words inside brackets. */
  remarks: string[];
}

/** Digits that are no jersey number: addresses, dates, times, heights, phone numbers and ages. */
const DETAIL_PATTERN = new RegExp(
  [
    /[\w.+-]{1,64}@[\w.-]+/,
    /\b\d{1,4}(?:[-/:'’′]\d{1,4})+(?:["”″]| ?[ap]m\b)?/,
    /\b\d{1,3}(?:\.\d+)? ?(?:cm|kg|lbs?|[ap]m|y\/?o|yrs?|years(?: old)?)\b/,
    /\b\d\.\d\d ?m\b/,
    /\b\d\d?\.\d\d?\.\d{2,4}/,
    /\b(?:aged?|grade|year|under):? \d+/,
    /\+?\b\d{4,}(?: \d{3,})*/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);
/** A number that is not part of a word such as "U14" or "3rd". */
const NUMBER_PATTERN =
  /(?:[#№] ?|\b(?:n[or°º]\.?|number|jersey|shirt):? ?#?|\b)\d+(?:\.\d+)?(?!\d|(?:st|nd|rd|th)\b)|[０-９٠-٩۰-۹]+/gi;
const POSITION_CODE_PATTERN = /(?:^|[ /-])((?:PG|SG|SF|PF)(?:[/-](?:PG|SG|SF|PF|C))*)(?![^ ,.;])/g;
const BRACKET_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;
const SEPARATOR_PATTERN = /[,;:|=–—，、،]|\s[-/]|[-/]\s/;
const DECORATION_PATTERN = /^[^\p{L}"“]+|\s[^\p{L}\p{N}]{1,12}$|[-/]$/gu;
const NAME_SUFFIX_PATTERN = /(\p{Ll}), ?(?=(?:[JS]r|II|III|IV)\b)/u;

function splitIntoSegments(text: string): string[] {
  return text
    .replace(NUMBER_PATTERN, ',')
    .replace(POSITION_CODE_PATTERN, ',$1,')
    .split(SEPARATOR_PATTERN)
    .filter(hasLetter)
    .map((segment) => normalizeLine(segment).replace(DECORATION_PATTERN, ''));
}

function splitLine(line: string): LineParts {
  const text = line.replace(NAME_SUFFIX_PATTERN, '$1 ').replace(DETAIL_PATTERN, ',');
  const numberTexts: string[] = text.match(NUMBER_PATTERN) ?? [];
  const markedTexts = numberTexts.filter((numberText) => /^\D+\d/.test(numberText));
  return {
    numberTexts: (markedTexts.length > 0 ? markedTexts : numberTexts).map((numberText) =>
      numberText.replace(/^\D+(?=\d)/, ''),
    ),
    segments: splitIntoSegments(text.replace(BRACKET_PATTERN, ' ')).filter(
      (segment) => !REMARKS.has(getWordKey(segment)),
    ),
    remarks: (text.match(BRACKET_PATTERN) ?? []).flatMap((remark) =>
      splitIntoSegments(remark.slice(1, -1)),
    ),
  };
}

/** Whether the lines give positions, so that a final "C" is one, and not an initial or the captain. */
function hasPositions(lines: LineParts[]): boolean {
  const positionTexts = lines.flatMap(({ segments, remarks }) => {
    const text =
      [...segments, ...remarks].find(parsePosition) ?? findTrailingPosition(segments.at(-1) ?? '');
    return text === '' ? [] : text;
  });
  const hasOtherInitials = lines.some(({ segments }) => / [^cfg]\.?$/i.test(segments.at(-1) ?? ''));
  const hasOnlyPositionLetters =
    positionTexts.length > Math.max(1, lines.length / 2) && !hasOtherInitials;
  return hasOnlyPositionLetters || !positionTexts.every(isAmbiguousPosition);
}

/** Takes a position that no punctuation sets apart off the end or the start of `text`. */
function splitOffPosition(
  text: string,
  arePositionsExpected: boolean,
): { name: string; position: string } {
  const suffix = findTrailingPosition(text);
  const isInitial = isAmbiguousPosition(suffix) && (suffix.endsWith('.') || !arePositionsExpected);
  if (suffix !== '' && !isInitial) {
    return { name: text.slice(0, -suffix.length).trim(), position: suffix };
  }

  const prefix = findLeadingPosition(text);
  const isName = prefix.includes('.') || POSITION_LIKE_NAMES.has(getWordKey(prefix));
  return isName
    ? { name: text, position: '' }
    : { name: text.slice(prefix.length).trim(), position: prefix };
}

function readLine(
  { numberTexts, segments, remarks }: LineParts,
  arePositionsExpected: boolean,
): TypedLine {
  const positionSegments = segments.filter(
    (segment, index) =>
      parsePosition(segment) && !(index === 0 && POSITION_LIKE_NAMES.has(getWordKey(segment))),
  );
  const positionRemarks = remarks.filter(
    (remark) => parsePosition(remark) && (arePositionsExpected || !/^c$/i.test(remark)),
  );
  const positions = [...positionSegments, ...positionRemarks];
  // In "Sam Lee (C) PG" the C marks the captain.
  const separatePosition = positions.find((text) => !isAmbiguousPosition(text)) ?? positions[0];

  const nameSegments = segments.filter((segment) => !positionSegments.includes(segment));
  const [firstSegment = '', secondSegment = ''] = nameSegments;
  const isInverted = /^\S+$/.test(firstSegment) && /^\p{Lu}\S*$/u.test(secondSegment);
  const fullName = nameSegments.find((segment) => /^\p{Lu}\S* \p{Lu}\p{L}/u.test(segment));
  const nameText = fullName ?? (isInverted ? `${secondSegment} ${firstSegment}` : firstSegment);
  const { name, position } = separatePosition
    ? { name: nameText, position: separatePosition }
    : splitOffPosition(nameText, arePositionsExpected);

  const mayBeSurname =
    !separatePosition && POSITION_LIKE_NAMES.has(getWordKey(position)) && !name.includes(' ');
  return {
    texts: { number: numberTexts[0] ?? '', name, position },
    isAmbiguous: numberTexts.length > 1 || nameSegments.length > 1 || mayBeSurname,
  };
}

/** Reads lines whose fields are in no fixed order, such as "#7 Sam Lee PG" or "Sam Lee, 7". */
export function readTypedLines(lines: string[]): TypedLine[] {
  const lineParts = lines.map(splitLine);
  const arePositionsExpected = hasPositions(lineParts);
  return lineParts.map((parts) => readLine(parts, arePositionsExpected));
}
