import { createAction } from '@reduxjs/toolkit';

import type { ArrowType } from '@/domain/actions/drawingTypes';
import type { Play, Point } from '@/domain/schemas/play';
import type { ArrowChoice } from '@/domain/tools/arrowChoices';
import type { ToolContext } from '@/domain/tools/tool';
import type { UndoStep } from '@/store/undoHistory';

/**
 * The fields that the Board edits. Undo restores only these, so it never changes a link. The view
 * is present only for an edit that changed the court.
 */
export type EditableFields = Pick<Play, 'name' | 'format' | 'defence' | 'options' | 'scenes'> &
  Partial<Pick<Play, 'courtSide'>>;

export interface PlayRevision {
  content: EditableFields;
  /** The scene that the Board shows with this content. */
  sceneIndex: number;
}

/** The drag that drew an arrow, kept so that the action bar can read it again as another type. */
export interface ArrowDrag {
  /** Holds the play as it was before the drag. */
  context: ToolContext;
  stroke: Point[];
  drawnType: ArrowType;
  /** Listed once, so that choosing one does not rearrange them. */
  choices: ArrowChoice[];
  currentChoice: ArrowChoice;
}

export interface Selection {
  drawingId: string;
  /** Present from the drag until the next edit. */
  drag?: ArrowDrag;
}

interface EditPayload {
  playId: string;
  edit: UndoStep<PlayRevision>;
  /** Replaces the current selection. */
  selection?: Selection;
  updatedAt: string;
}

function prepareEdit(
  playId: string,
  edit: UndoStep<PlayRevision>,
  selection?: Selection,
): { payload: EditPayload } {
  return { payload: { playId, edit, selection, updatedAt: new Date().toISOString() } };
}

export const editApplied = createAction('board/editApplied', prepareEdit);
export const editUndone = createAction('board/editUndone', prepareEdit);
export const editRedone = createAction('board/editRedone', prepareEdit);
