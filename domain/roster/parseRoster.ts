import { MAX_ROSTER_ROW_COUNT } from '@/domain/limits';
import type { Result } from '@/domain/result';

import { hasContent } from './cells';
import { LINE_BREAK_PATTERN } from './listText';
import { splitRosterList } from './rosterList';
import { buildRosterPreview, type RosterDraft } from './rosterPreview';
import type { RosterRow } from './rosterRow';

// Larger text is refused unparsed. The bounds leave room for extra columns and multi-line cells.
const MAX_TEXT_LENGTH = MAX_ROSTER_ROW_COUNT * 500;
const MAX_LINE_LENGTH = 4000;
const MAX_FILLED_LINE_COUNT = MAX_ROSTER_ROW_COUNT * 4;

function isTextTooLarge(text: string): boolean {
  const lines = text.split(LINE_BREAK_PATTERN);
  return (
    text.length > MAX_TEXT_LENGTH ||
    lines.some((line) => line.length > MAX_LINE_LENGTH) ||
    lines.filter(hasContent).length > MAX_FILLED_LINE_COUNT
  );
}

function createRosterDraft(text: string): RosterDraft {
  const list = splitRosterList(text);
  return { list, layout: list.defaultLayout, edits: {} };
}

function listRows(draft: RosterDraft): RosterRow[] {
  return buildRosterPreview(draft, []).playerLines.map(({ row }) => row);
}

/** Reads the players of typed text or spreadsheet cells, under the default column roles. */
export function parseRoster(text: string): RosterRow[] {
  return listRows(createRosterDraft(text));
}

/** Returns the draft to preview, or the message that says why `text` has none. */
export function readPastedRoster(text: string): Result<RosterDraft, string> {
  const limitText = `Paste up to ${MAX_ROSTER_ROW_COUNT} rows`;
  if (isTextTooLarge(text)) {
    return {
      ok: false,
      failure: `This text is too long. ${limitText} of number, name and position.`,
    };
  }

  const draft = createRosterDraft(text);
  if (draft.list.lines.length === 0) {
    return { ok: false, failure: 'Paste or type one player a line' };
  }
  const rowCount = listRows(draft).length;
  if (rowCount > MAX_ROSTER_ROW_COUNT) {
    return { ok: false, failure: `This list has ${rowCount} rows. ${limitText}.` };
  }
  return { ok: true, value: draft };
}
