import { getItem } from '@/domain/arrays';
import type { Point, Token } from '@/domain/schemas/play';
import { findTokenAt, findTouchTarget } from '@/domain/tools/hitTest';
import { type DragPreview, getScene, type ToolContext } from '@/domain/tools/tool';
import { TOOLS } from '@/domain/tools/toolRegistry';
import type { RootState } from '@/store/rootReducer';
import type { AppThunk } from '@/store/store';

import { selectOpenPlay } from './boardSelectors';
import { drawingSelected, playbackStopped } from './boardSlice';
import { editPlay } from './editThunks';

// Every point in this module is in court metres.

/** How the court is shown on this screen. */
type Viewport = Pick<ToolContext, 'view' | 'touchRadius'>;

function getToolContext(state: RootState, viewport: Viewport): ToolContext | undefined {
  const play = selectOpenPlay(state);
  const { sceneIndex, style, selectedDrawingId } = state.board;
  return play && { ...viewport, play, sceneIndex, style, selectedDrawingId };
}

/** Stops playback, and returns what the current tool shows under the finger. */
export function beginStroke(viewport: Viewport, start: Point): AppThunk<DragPreview> {
  return (dispatch, getState, { device }) => {
    if (getState().board.playbackStatus !== 'stopped') dispatch(playbackStopped());
    const context = getToolContext(getState(), viewport);
    if (!context) return { kind: 'none' };
    const preview = TOOLS[getState().board.toolId].getPreview(context, start);
    if (preview.kind === 'tokens' || ('snappedStart' in preview && preview.snappedStart)) {
      device.playLightHaptic();
    }
    return preview;
  };
}

export function finishStroke(viewport: Viewport, stroke: Point[]): AppThunk {
  return (dispatch, getState, { device }) => {
    const context = getToolContext(getState(), viewport);
    if (!context) return;
    const play = TOOLS[getState().board.toolId].applyStroke(context, stroke);
    dispatch(editPlay(() => play));

    const { drawings } = getScene(context);
    const hasSnapped = getScene({ ...context, play }).drawings.some(
      (drawing) => drawing.action?.isAnchored && !drawings.includes(drawing),
    );
    if (hasSnapped) device.playLightHaptic();
  };
}

export function findTouchedToken(viewport: Viewport, point: Point): AppThunk<Token | null> {
  return (_dispatch, getState) => {
    const context = getToolContext(getState(), viewport);
    if (!context) return null;
    const tokenIndex = findTokenAt(context, point);
    return tokenIndex === null ? null : getItem(getScene(context).tokens, tokenIndex);
  };
}

/** A tap erases with the eraser, and selects with Move. Returns the token that Move tapped. */
export function tapCourt(viewport: Viewport, point: Point): AppThunk<Token | null> {
  return (dispatch, getState) => {
    const { toolId } = getState().board;
    if (toolId === 'ERASER') dispatch(finishStroke(viewport, [point, point]));
    const context = getToolContext(getState(), viewport);
    if (toolId !== 'MOVE' || !context) return null;

    const target = findTouchTarget(context, point);
    dispatch(
      drawingSelected(
        target?.kind === 'drawing'
          ? getItem(getScene(context).drawings, target.drawingIndex).id
          : null,
      ),
    );
    return target?.kind === 'token' ? getItem(getScene(context).tokens, target.tokenIndex) : null;
  };
}
