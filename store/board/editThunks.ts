import { findExceededLimit } from '@/domain/play/playLimits';
import { moveScene } from '@/domain/play/sceneEdits';
import type { Play } from '@/domain/schemas/play';
import type { AppThunk } from '@/store/store';

import { selectOpenPlay } from './boardSelectors';
import { editApplied, editRedone, editUndone, type EditableFields } from './editActions';

interface EditOptions {
  /** The scene to show after the edit. By default the Board stays on the current one. */
  nextSceneIndex?: number;
  mergeKey?: string;
}

function getContent({
  name,
  format,
  courtSide,
  defence,
  options,
  scenes,
  tags,
}: Play): EditableFields {
  return { name, format, courtSide, defence, options, scenes, tags };
}

/** Applies `applyEdit` to the open play as one undo step, unless the result exceeds a limit. */
export function editPlay(
  applyEdit: (play: Play, sceneIndex: number) => Play,
  { nextSceneIndex, mergeKey }: EditOptions = {},
): AppThunk {
  return (dispatch, getState, { notifications }) => {
    const play = selectOpenPlay(getState());
    if (!play) return;
    const { sceneIndex } = getState().board;
    const editedPlay = applyEdit(play, sceneIndex);
    if (editedPlay === play) return;

    const limitMessage = findExceededLimit(editedPlay);
    if (limitMessage) {
      notifications.showNotice({ kind: 'warning', title: 'Limit reached', message: limitMessage });
      return;
    }
    const before = { content: getContent(play), sceneIndex };
    const after = {
      content: getContent(editedPlay),
      sceneIndex: Math.min(nextSceneIndex ?? sceneIndex, editedPlay.scenes.length - 1),
    };
    dispatch(editApplied(play.id, { before, after, mergeKey }));
  };
}

export function reorderScene(fromIndex: number, toIndex: number): AppThunk {
  return editPlay((play) => moveScene(play, fromIndex, toIndex), { nextSceneIndex: toIndex });
}

export function undoEdit(): AppThunk {
  return (dispatch, getState) => {
    const { playId, history } = getState().board;
    const edit = history.undoStack.at(-1);
    if (playId && edit) dispatch(editUndone(playId, edit));
  };
}

export function redoEdit(): AppThunk {
  return (dispatch, getState) => {
    const { playId, history } = getState().board;
    const edit = history.redoStack.at(-1);
    if (playId && edit) dispatch(editRedone(playId, edit));
  };
}
