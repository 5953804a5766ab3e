import { createAction } from '@reduxjs/toolkit';

import type { Play } from '@/domain/schemas/play';
import type { UndoStep } from '@/store/undoHistory';

/** The fields that the Board edits. Undo restores only these, so it never changes a link. */
export type EditableFields = Pick<
  Play,
  'name' | 'format' | 'courtSide' | 'defence' | 'options' | 'scenes' | 'tags'
>;

export interface PlayRevision {
  content: EditableFields;
  /** The scene that the Board shows with this content. */
  sceneIndex: number;
}

type PlayEdit = UndoStep<PlayRevision>;

function prepareEdit(
  playId: string,
  edit: PlayEdit,
): { payload: { playId: string; edit: PlayEdit; updatedAt: string } } {
  return { payload: { playId, edit, updatedAt: new Date().toISOString() } };
}

export const editApplied = createAction('board/editApplied', prepareEdit);
export const editUndone = createAction('board/editUndone', prepareEdit);
export const editRedone = createAction('board/editRedone', prepareEdit);
