import type { CourtView } from '@/domain/court/courtView';
import { compactText, wrapText } from '@/domain/diagram/textLayout';

export interface PageLayout {
  /** A `list` has each text beside its court. The others have it below. */
  name: 'single' | 'list' | 'grid' | 'calls';
  columnCount: number;
  rowCount: number;
}

// Widths are in ems of the layout's text.
const GRID_TEXT_WIDTH = 26;
const LIST_TEXT_WIDTH = 19;
/** What fits beside a court in a third of a page. */
const MAX_LINE_COUNT = 15;
/** Below a court, more lines would make the court too small. */
const MAX_GRID_LINE_COUNT = 8;

/** Cuts `text` to `maxLineCount` estimated lines of `maxWidth` ems. The page wraps it itself. */
export function shortenText(text: string, maxWidth: number, maxLineCount: number): string {
  const isTooLong = wrapText(text, maxWidth).length > maxLineCount;
  return isTooLong ? wrapText(text, maxWidth, maxLineCount).join(' ') : text;
}

/** A note keeps every word. A caption, which has no limit of its own, is cut. */
export function fitNote(note: string): string {
  return compactText(note, LIST_TEXT_WIDTH, MAX_LINE_COUNT);
}

export function fitCaption(caption: string): string {
  return shortenText(caption, LIST_TEXT_WIDTH, MAX_LINE_COUNT);
}

/** `texts` holds what is printed with each scene. */
export function selectLayout(texts: string[], view: CourtView): PageLayout {
  if (texts.length === 1) return { name: 'single', columnCount: 1, rowCount: 1 };
  if (view.courtSide === 'FULL') return { name: 'list', columnCount: 1, rowCount: 3 };
  const lineCount = Math.max(...texts.map((text) => wrapText(text, GRID_TEXT_WIDTH).length));
  if (texts.length === 2 || lineCount > MAX_GRID_LINE_COUNT) {
    return { name: 'list', columnCount: 1, rowCount: Math.min(texts.length, 3) };
  }
  return { name: 'grid', columnCount: 2, rowCount: 2 };
}
