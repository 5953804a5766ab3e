import type { Drawing, Play, Scene } from '@/domain/schemas/play';
import type { DrawingStyle } from '@/domain/tools/tool';
import type { RootState } from '@/store/rootReducer';

export function selectOpenPlay({ board, plays }: RootState): Play | undefined {
  return board.playId === null ? undefined : plays[board.playId];
}

export function selectCurrentScene(state: RootState): Scene | undefined {
  return selectOpenPlay(state)?.scenes[state.board.sceneIndex];
}

export function selectSelectedDrawing(state: RootState): Drawing | undefined {
  return selectCurrentScene(state)?.drawings.find(({ id }) => id === state.board.selectedDrawingId);
}

/** Returns the style of the selected drawing, or else the style of the next one. */
export function selectCurrentStyle(state: RootState): DrawingStyle {
  return selectSelectedDrawing(state) ?? state.board.style;
}
