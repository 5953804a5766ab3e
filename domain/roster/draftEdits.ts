import { MAX_JERSEY_NUMBER } from '@/domain/limits';
import type { Player } from '@/domain/schemas/squad';
import type { PlayerFields } from '@/domain/squad/playerDraft';
import { getLeastUsedPosition } from '@/domain/squad/players';

import {
  buildRosterPreview,
  type LineEdit,
  type PreviewLine,
  type RosterDraft,
} from './rosterPreview';
import { isFieldMissing, type RosterFieldTexts } from './rosterRow';
import type { ColumnRole } from './vocabulary';

function isNamePart(role: ColumnRole): boolean {
  return role === 'firstName' || role === 'lastName';
}

/** Returns what a column with `currentRole` becomes when another column takes `assignedRole`. */
function resolveRoleConflict(currentRole: ColumnRole, assignedRole: ColumnRole): ColumnRole {
  if (isNamePart(assignedRole) && currentRole === 'name') {
    return assignedRole === 'firstName' ? 'lastName' : 'firstName';
  }
  const isReplaced =
    currentRole === assignedRole || (assignedRole === 'name' && isNamePart(currentRole));
  return isReplaced ? 'ignore' : currentRole;
}

/** A role belongs to one column. First and last names swap, and another holder is ignored. */
export function setColumnRole(
  draft: RosterDraft,
  columnIndex: number,
  role: ColumnRole,
): RosterDraft {
  const { roles, numberCandidateIndices, isNameOrderUncertain } = draft.layout;
  const previousRole = roles[columnIndex] ?? 'ignore';
  const isSwap = isNamePart(role) && isNamePart(previousRole);
  const nextRoles = roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return isSwap && currentRole === role ? previousRole : resolveRoleConflict(currentRole, role);
  });
  const remainingIndices =
    role === 'number' ? [] : numberCandidateIndices.filter((index) => index !== columnIndex);
  return {
    ...draft,
    layout: {
      roles: nextRoles,
      numberCandidateIndices: remainingIndices,
      isNameOrderUncertain: isNameOrderUncertain && !isNamePart(previousRole),
    },
  };
}

/** Answers which column holds the jersey numbers; null if none does. */
export function chooseNumberColumn(draft: RosterDraft, columnIndex: number | null): RosterDraft {
  if (columnIndex !== null) return setColumnRole(draft, columnIndex, 'number');
  return draft.layout.numberCandidateIndices.reduce(
    (result, index) => setColumnRole(result, index, 'ignore'),
    draft,
  );
}

function editLine(draft: RosterDraft, lineIndex: number, edit: LineEdit): RosterDraft {
  const previousEdit = draft.edits[lineIndex];
  const texts = { ...previousEdit?.texts, ...edit.texts };
  return { ...draft, edits: { ...draft.edits, [lineIndex]: { ...previousEdit, ...edit, texts } } };
}

/** Makes `line` a player with `fields`, as the coach has seen or corrected them. */
export function confirmLine(
  draft: RosterDraft,
  { lineIndex, row }: PreviewLine,
  fields: PlayerFields,
): RosterDraft {
  const texts: Partial<RosterFieldTexts> = {};
  if (fields.number !== row.number) texts.number = String(fields.number);
  if (fields.name !== row.name) texts.name = fields.name;
  if (fields.position !== row.position) texts.position = fields.position;
  return editLine(draft, lineIndex, { decision: 'confirmed', texts });
}

export function removeLine(draft: RosterDraft, lineIndex: number): RosterDraft {
  return editLine(draft, lineIndex, { decision: 'removed' });
}

/**
 * Gives each row without a number the lowest free one from 1, and each row without a position the
 * least used one. Invalid values are left for the coach to correct.
 */
export function fillMissingFields(draft: RosterDraft, squadPlayers: Player[]): RosterDraft {
  const { playerLines } = buildRosterPreview(draft, squadPlayers);
  const allPlayers = [...squadPlayers, ...playerLines.map(({ row }) => row)];
  const usedNumbers = new Set(allPlayers.map((player) => player.number));
  const freeNumbers = Array.from({ length: MAX_JERSEY_NUMBER }, (_, index) => index + 1).filter(
    (number) => !usedNumbers.has(number),
  );

  let filledDraft = draft;
  for (const { lineIndex, row } of playerLines) {
    const defaultTexts = { ...draft.edits[lineIndex]?.defaultTexts };
    if (isFieldMissing(row, 'number')) defaultTexts.number = String(freeNumbers.shift() ?? '');
    if (isFieldMissing(row, 'position')) {
      row.position = getLeastUsedPosition(allPlayers);
      defaultTexts.position = row.position;
    }
    filledDraft = editLine(filledDraft, lineIndex, { defaultTexts });
  }
  return filledDraft;
}
