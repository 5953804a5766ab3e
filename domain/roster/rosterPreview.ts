import type { Player } from '@/domain/schemas/squad';
import {
  findNumberConflict,
  type NumberOwner,
  type PlayerFields,
} from '@/domain/squad/playerDraft';
import { DEFAULT_MERIT } from '@/domain/squad/players';

import { getFilledCells, isPlaceholder, joinCells } from './cells';
import type { ColumnLayout } from './columnRoles';
import { isPlayerLine, readLineTexts, type RosterLine, type RosterList } from './rosterList';
import {
  createRosterRow,
  isAmbiguousName,
  type RosterError,
  type RosterFieldTexts,
  type RosterRow,
} from './rosterRow';
import { getWordKey, type ColumnRole } from './vocabulary';

/** What the coach has changed in one line. */
export interface LineEdit {
  /** Replaces the guess of whether the line is a player. A confirmed line needs no other look. */
  decision?: 'confirmed' | 'removed';
  /** The corrected fields only, so that the others still follow the column roles. */
  texts?: Partial<RosterFieldTexts>;
  /** From Auto-fill. They apply only while the line itself has no value. */
  defaultTexts?: Partial<RosterFieldTexts>;
}

/** A pasted list with the coach's changes. */
export interface RosterDraft {
  list: RosterList;
  layout: ColumnLayout;
  /** Keyed by line index. */
  edits: Record<number, LineEdit>;
}

export interface PreviewLine {
  lineIndex: number;
  text: string;
  row: RosterRow;
  isInSquad: boolean;
}

/** Every line of the list is in one of the two. */
interface RosterPreview {
  playerLines: PreviewLine[];
  leftOutLines: PreviewLine[];
}

export interface PreviewColumn {
  index: number;
  title: string;
  sampleText: string;
  /** Null while the coach has to say whether it holds the numbers. */
  role: ColumnRole | null;
}

const SAMPLE_CELL_COUNT = 4;
const NAME_ORDER_ERROR: RosterError = {
  field: 'name',
  kind: 'unconfirmed',
  message: 'If the last name comes first, change the columns',
};
const NUMBER_COLUMN_ERROR: RosterError = {
  field: 'number',
  kind: 'unconfirmed',
  message: 'Choose the number column',
};

function applyLineEdit(texts: RosterFieldTexts, edit: LineEdit): RosterFieldTexts {
  function getText(field: keyof RosterFieldTexts): string {
    const defaultText = isPlaceholder(texts[field]) ? edit.defaultTexts?.[field] : undefined;
    return edit.texts?.[field] ?? defaultText ?? texts[field];
  }
  return { number: getText('number'), name: getText('name'), position: getText('position') };
}

/** Returns why the coach must look at a row that is otherwise valid, or null. */
function describeReviewReason(
  line: RosterLine,
  { text, row, isInSquad }: PreviewLine,
  isRepeated: boolean,
): string | null {
  if (isInSquad) return 'The squad has a player with this name';
  if (isRepeated) return 'This name is in the list twice';
  if (line.typedLine?.isAmbiguous) return `Check against “${text}”`;
  return row.name !== null && isAmbiguousName(row.name) ? 'Check the name' : null;
}

/** A number belongs to a squad player, or else to the first row that has it. */
function markDuplicateNumbers(rows: RosterRow[], squadPlayers: Player[]): void {
  const owners: NumberOwner[] = [...squadPlayers];
  for (const row of rows) {
    if (row.number === null) continue;
    const message = findNumberConflict(row.number, owners);
    if (message) row.errors.unshift({ field: 'number', kind: 'duplicate', message });
    else owners.push(row);
  }
}

export function buildRosterPreview(
  { list, layout, edits }: RosterDraft,
  squadPlayers: Player[],
): RosterPreview {
  const preview: RosterPreview = { playerLines: [], leftOutLines: [] };
  const squadNumbersByName = new Map(
    squadPlayers.map(({ name, number }) => [getWordKey(name), number]),
  );
  const listedNames = new Set<string>();

  for (const [lineIndex, line] of list.lines.entries()) {
    const edit = edits[lineIndex] ?? {};
    const { decision } = edit;
    const texts = readLineTexts(line, layout.roles);
    const row = createRosterRow(applyLineEdit(texts, edit));
    const nameKey = getWordKey(row.name ?? '');
    const isInSquad = squadNumbersByName.has(nameKey);
    const previewLine = { lineIndex, text: joinCells(line.cells), row, isInSquad };

    // With the same name and number it is the same player, so an updated list can be pasted again.
    const isNewPlayer = isPlayerLine(line, texts) && squadNumbersByName.get(nameKey) !== row.number;
    if (decision === 'removed' || (!decision && !isNewPlayer)) {
      preview.leftOutLines.push(previewLine);
      continue;
    }

    const reviewReason = decision
      ? null
      : describeReviewReason(line, previewLine, listedNames.has(nameKey));
    if (reviewReason) {
      row.errors.push({ field: 'name', kind: 'unconfirmed', message: reviewReason });
    }
    // One row shows the order of the names in all of them.
    if (layout.isNameOrderUncertain && !decision && preview.playerLines.length === 0) {
      row.errors.push(NAME_ORDER_ERROR);
    }
    if (layout.numberCandidateIndices.length > 0 && !line.typedLine) {
      row.errors = [NUMBER_COLUMN_ERROR, ...row.errors.filter(({ field }) => field !== 'number')];
    }
    if (nameKey !== '') listedNames.add(nameKey);
    preview.playerLines.push(previewLine);
  }

  markDuplicateNumbers(
    preview.playerLines.map(({ row }) => row),
    squadPlayers,
  );
  return preview;
}

/** Lists the columns of a table that hold anything. A typed list has none. */
export function listPreviewColumns({ list, layout }: RosterDraft): PreviewColumn[] {
  const tableRows = list.lines.filter(({ typedLine }) => !typedLine).map(({ cells }) => cells);
  return layout.roles.flatMap((role, index) => {
    const cells = getFilledCells(tableRows.map((row) => row[index] ?? ''));
    if (cells.length === 0) return [];
    return {
      index,
      title: list.headings[index] || `Column ${index + 1}`,
      sampleText:
        joinCells(cells.slice(0, SAMPLE_CELL_COUNT)) +
        (cells.length > SAMPLE_CELL_COUNT ? '…' : ''),
      role: layout.numberCandidateIndices.includes(index) ? null : role,
    };
  });
}

/** Returns the players of the rows that have no error. */
export function getValidPlayers(rows: RosterRow[]): PlayerFields[] {
  return rows.flatMap(({ number, name, position, errors }) =>
    number === null || name === null || position === null || errors.length > 0
      ? []
      : [{ number, name, position, merit: DEFAULT_MERIT }],
  );
}
