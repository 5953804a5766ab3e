import { findPreviousSceneIndex } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import { addOption, removeOption } from '@/domain/play/optionEdits';
import { canMoveScene, moveScene, removeScene } from '@/domain/play/sceneEdits';
import type { Play } from '@/domain/schemas/play';
import type { AppThunk } from '@/store/store';

import { selectOpenPlay, selectShownSceneIndices } from './boardSelectors';
import { optionSelected, sceneSelected, sheetOpened } from './boardSlice';
import { editPlay } from './editThunks';

/** Applies an edit that inserts a scene after the current one, and shows the new scene. */
export function insertNextScene(insertScene: (play: Play, sceneIndex: number) => Play): AppThunk {
  return (dispatch, getState) =>
    dispatch(editPlay(insertScene, { nextSceneIndex: getState().board.sceneIndex + 1 }));
}

export function reorderScene(fromIndex: number, toIndex: number): AppThunk {
  return editPlay((play) => moveScene(play, fromIndex, toIndex), { nextSceneIndex: toIndex });
}

/** Moves a scene of the strip as far towards `toStripIndex` as it can go. */
export function moveShownScene(fromStripIndex: number, toStripIndex: number): AppThunk {
  return (dispatch, getState) => {
    const play = selectOpenPlay(getState());
    const fromIndex = selectShownSceneIndices(getState())[fromStripIndex];
    if (!play || fromIndex === undefined) return;
    let toIndex = fromIndex + toStripIndex - fromStripIndex;
    while (toIndex !== fromIndex && !canMoveScene(play, fromIndex, toIndex)) {
      toIndex += Math.sign(fromIndex - toIndex);
    }
    dispatch(reorderScene(fromIndex, toIndex));
  };
}

/** Shows a scene of the strip, or opens its sheet if it is already being edited. */
export function pressScene(stripIndex: number): AppThunk {
  return (dispatch, getState) => {
    const { board } = getState();
    const sceneIndex = getItem(selectShownSceneIndices(getState()), stripIndex);
    const isEdited = sceneIndex === board.sceneIndex && board.playbackStatus === 'stopped';
    dispatch(isEdited ? sheetOpened({ kind: 'scene' }) : sceneSelected(sceneIndex));
  };
}

/** Shows the next scene of the same option afterwards, or else the previous scene. */
export function deleteCurrentScene(): AppThunk {
  return (dispatch, getState) => {
    const play = selectOpenPlay(getState());
    if (!play) return;
    const { sceneIndex } = getState().board;
    const hasNext = play.scenes[sceneIndex + 1]?.optionId === play.scenes[sceneIndex]?.optionId;
    const nextSceneIndex = hasNext ? sceneIndex : (findPreviousSceneIndex(play, sceneIndex) ?? 0);
    dispatch(editPlay(removeScene, { nextSceneIndex }));
  };
}

/** Adds an option, and shows the first of the empty scenes that this appends. */
export function startOption(): AppThunk {
  return (dispatch, getState) =>
    dispatch(editPlay(addOption, { nextSceneIndex: selectOpenPlay(getState())?.scenes.length }));
}

/** Shows the last shared scene afterwards. */
export function deleteOption(optionId: string): AppThunk {
  return (dispatch, getState) => {
    const scenes = selectOpenPlay(getState())?.scenes;
    const nextSceneIndex = scenes?.findLastIndex((scene) => scene.optionId === null);
    dispatch(editPlay((play) => removeOption(play, optionId), { nextSceneIndex }));
  };
}

/** Shows the first scene of an option. */
export function showOption(optionId: string): AppThunk {
  return (dispatch, getState) => {
    const scenes = selectOpenPlay(getState())?.scenes ?? [];
    const sceneIndex = scenes.findIndex((scene) => scene.optionId === optionId);
    dispatch(optionSelected({ optionId, sceneIndex: Math.max(sceneIndex, 0) }));
  };
}
