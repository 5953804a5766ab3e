import { createSelector } from '@reduxjs/toolkit';

import { listSceneIndices, resolvePlay } from '@/domain/actions/resolvePlay';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import type { Drawing, Play } from '@/domain/schemas/play';
import type { ToolId } from '@/domain/tools/tool';
import type { RootState } from '@/store/rootReducer';

export function selectOpenPlay({ board, plays }: RootState): Play | undefined {
  return board.playId === null ? undefined : (board.draftPlay ?? plays[board.playId]);
}

export type PlayMetadata = Pick<Play, 'id' | 'name' | 'format' | 'courtSide' | 'options'>;

/** Compared with `shallowEqual`, it stays the same through an edit to the scenes. */
export function selectPlayMetadata(state: RootState): PlayMetadata | undefined {
  const play = selectOpenPlay(state);
  if (!play) return undefined;
  const { id, name, format, courtSide, options } = play;
  return { id, name, format, courtSide, options };
}

export function selectIsDraft({ board }: RootState): boolean {
  return board.draftPlay !== null;
}

/** Returns undefined for a play that has no options. */
export function selectCurrentOption(state: RootState): Play['options'][number] | undefined {
  const options = selectOpenPlay(state)?.options;
  return options?.find(({ id }) => id === state.board.optionId) ?? options?.[0];
}

/** Returns the indices of the scenes in the strip: the shared ones, then the current option's. */
export const selectShownSceneIndices = createSelector(
  [selectOpenPlay, (state: RootState): string | null => state.board.optionId],
  (play, optionId) => (play ? listSceneIndices(play, optionId) : []),
);

/** Returns the index of the current scene among the shown ones. */
export function selectStripIndex(state: RootState): number {
  return selectShownSceneIndices(state).indexOf(state.board.sceneIndex);
}

export function selectSceneTitle(state: RootState): string {
  return `Scene ${selectStripIndex(state) + 1} of ${selectShownSceneIndices(state).length}`;
}

export const selectResolvedScenes = createSelector([selectOpenPlay], (play) =>
  play ? resolvePlay(play) : [],
);

export function selectCurrentResolvedScene(state: RootState): ResolvedScene | undefined {
  return selectResolvedScenes(state)[state.board.sceneIndex];
}

export function selectSelectedDrawing(state: RootState): Drawing | undefined {
  const { sceneIndex, selection } = state.board;
  const scene = selectOpenPlay(state)?.scenes[sceneIndex];
  return scene?.drawings.find(({ id }) => id === selection?.drawingId);
}

/** In Add to court mode, a drag moves what is already there. */
export function selectDragToolId({ board }: RootState): ToolId {
  return board.placementKind === null ? board.toolId : 'MOVE';
}
