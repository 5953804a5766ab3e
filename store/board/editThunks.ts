import { findExceededLimit } from '@/domain/play/playLimits';
import type { Play } from '@/domain/schemas/play';
import { playAdded } from '@/store/plays/playsSlice';
import type { AppThunk } from '@/store/store';

import { selectOpenPlay } from './boardSelectors';
import {
  editApplied,
  editRedone,
  editUndone,
  type EditableFields,
  type Selection,
} from './editActions';

interface EditOptions {
  /** The scene to show after the edit. By default the Board stays on the current one. */
  nextSceneIndex?: number;
  mergeKey?: string;
  selection?: Selection;
}

function getContent(play: Play, includesView: boolean): EditableFields {
  const { name, format, courtSide, defence, options, scenes } = play;
  return { name, format, defence, options, scenes, ...(includesView && { courtSide }) };
}

/** Returns the index of the current scene after an edit that may have moved or removed it. */
function findSceneIndexAfterEdit(play: Play, editedPlay: Play, sceneIndex: number): number {
  const index = editedPlay.scenes.findIndex(({ id }) => id === play.scenes[sceneIndex]?.id);
  return index === -1 ? Math.min(sceneIndex, editedPlay.scenes.length - 1) : index;
}

/** Applies `applyEdit` to the open play as one undo step, unless the result exceeds a limit. */
export function editPlay(
  applyEdit: (play: Play, sceneIndex: number) => Play,
  { nextSceneIndex, mergeKey, selection }: EditOptions = {},
): AppThunk {
  return (dispatch, getState, { notifications }) => {
    const play = selectOpenPlay(getState());
    if (!play) return;
    const { sceneIndex, draftPlay } = getState().board;
    const editedPlay = applyEdit(play, sceneIndex);
    if (editedPlay === play) return;

    const limitMessage = findExceededLimit(editedPlay);
    if (limitMessage) {
      notifications.showNotice({ kind: 'warning', title: 'Limit reached', message: limitMessage });
      return;
    }
    const hasCourtChanged =
      editedPlay.format !== play.format || editedPlay.courtSide !== play.courtSide;
    const before = { content: getContent(play, hasCourtChanged), sceneIndex };
    const after = {
      content: getContent(editedPlay, hasCourtChanged),
      sceneIndex: nextSceneIndex ?? findSceneIndexAfterEdit(play, editedPlay, sceneIndex),
    };
    if (draftPlay) dispatch(playAdded(draftPlay));
    dispatch(editApplied(play.id, { before, after, mergeKey }, selection));
  };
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
