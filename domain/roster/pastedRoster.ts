import { MAX_ROSTER_ROW_COUNT } from '@/domain/limits';
import type { Player } from '@/domain/schemas/squad';

import { hasContent, LINE_BREAK_PATTERN } from './cells';
import { parseRoster } from './parseRoster';
import type { RosterRow } from './rosterRow';

export interface PastedRoster {
  rows: RosterRow[];
  /** The names of the rows that were left out because the squad has those players. */
  skippedNames: string[];
}

type PastedRosterResult = { ok: true; roster: PastedRoster } | { ok: false; message: string };

// Larger text is refused unparsed. Both bounds leave room for extra columns and multi-line cells.
const MAX_TEXT_LENGTH = MAX_ROSTER_ROW_COUNT * 500;
const MAX_FILLED_LINE_COUNT = MAX_ROSTER_ROW_COUNT * 4;

function isTextTooLarge(text: string): boolean {
  return (
    text.length > MAX_TEXT_LENGTH ||
    text.split(LINE_BREAK_PATTERN).filter(hasContent).length > MAX_FILLED_LINE_COUNT
  );
}

function isSamePlayer(row: RosterRow, player: Player): boolean {
  return (
    (row.number === null || row.number === player.number) &&
    row.name?.toLowerCase() === player.name.toLowerCase()
  );
}

/** Returns the rows to preview for a squad with `squadPlayers`, or the reason that there are none. */
export function readPastedRoster(text: string, squadPlayers: Player[]): PastedRosterResult {
  const limitText = `Paste up to ${MAX_ROSTER_ROW_COUNT} rows`;
  if (isTextTooLarge(text)) {
    return {
      ok: false,
      message: `This text is too long. ${limitText} of number, name and position.`,
    };
  }

  const allRows = parseRoster(text);
  if (allRows.length === 0) return { ok: false, message: 'Paste or type one player a line' };
  if (allRows.length > MAX_ROSTER_ROW_COUNT) {
    return { ok: false, message: `This list has ${allRows.length} rows. ${limitText}.` };
  }

  const rows: RosterRow[] = [];
  const skippedNames: string[] = [];
  for (const row of allRows) {
    const existingPlayer = squadPlayers.find((player) => isSamePlayer(row, player));
    if (existingPlayer) skippedNames.push(existingPlayer.name);
    else rows.push(row);
  }
  if (rows.length === 0) return { ok: false, message: 'These players are already in the squad' };
  return { ok: true, roster: { rows, skippedNames } };
}
