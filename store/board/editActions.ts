import { createAction } from '@reduxjs/toolkit';

import type { Play } from '@/domain/schemas/play';

/** The fields that the Board edits. Undo restores only these, so it never changes a link. */
export type PlayContent = Pick<Play, 'name' | 'format' | 'courtSide' | 'scenes' | 'tags'>;

interface Revision {
  content: PlayContent;
  /** The scene that the Board shows with this content. */
  sceneIndex: number;
}

/** One undo step. Its two revisions share every scene that the edit left unchanged. */
export interface PlayEdit {
  before: Revision;
  after: Revision;
  /** Consecutive edits with the same key, such as the keystrokes of a name, form one undo step. */
  mergeKey?: string;
}

function prepareEdit(
  playId: string,
  edit: PlayEdit,
): { payload: { playId: string; edit: PlayEdit; updatedAt: string } } {
  return { payload: { playId, edit, updatedAt: new Date().toISOString() } };
}

export const editApplied = createAction('board/editApplied', prepareEdit);
export const editUndone = createAction('board/editUndone', prepareEdit);
export const editRedone = createAction('board/editRedone', prepareEdit);
