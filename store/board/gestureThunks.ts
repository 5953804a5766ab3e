import { getItem, getLastItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { getDistance } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';
import { findTokenAt, findTouchTarget } from '@/domain/tools/hitTest';
import { findFreePoint, placeToken } from '@/domain/tools/placeToken';
import { type DragPreview, fitToView, getScene, type ToolContext } from '@/domain/tools/tool';
import { TOOLS } from '@/domain/tools/toolRegistry';
import type { RootState } from '@/store/rootReducer';
import type { AppThunk } from '@/store/store';

import { selectDragToolId, selectOpenPlay } from './boardSelectors';
import { drawingSelected, type PlacementKind, sheetOpened } from './boardSlice';
import { editPlay } from './editThunks';
import { createArrowSelection } from './selectionThunks';

// Every point in this module is in court metres.

/** How the court is shown on this screen. */
type Viewport = Pick<ToolContext, 'view' | 'touchRadius'>;

function getToolContext(state: RootState, viewport: Viewport): ToolContext | undefined {
  const play = selectOpenPlay(state);
  const { sceneIndex, style, selection } = state.board;
  const selectedDrawingId = selection?.drawingId ?? null;
  return play && { ...viewport, play, sceneIndex, style, selectedDrawingId };
}

function addToCourt(context: ToolContext, kind: PlacementKind, point: Point): AppThunk {
  return (dispatch, _getState, { device }) => {
    if (kind === 'TEXT') {
      dispatch(sheetOpened({ kind: 'newText', centre: fitToView(point, context.view) }));
      return;
    }
    const play = placeToken(context, kind, point);
    if (play === context.play) return;
    dispatch(editPlay(() => play));
    device.playLightHaptic();
  };
}

/** Does what a tap on open floor does in Add to court mode. */
export function addNearCentre(view: CourtView): AppThunk {
  return (dispatch, getState) => {
    const context = getToolContext(getState(), { view, touchRadius: 0 });
    const { placementKind } = getState().board;
    if (context && placementKind) {
      dispatch(addToCourt(context, placementKind, findFreePoint(context)));
    }
  };
}

/** Applies a stroke with the current tool, and returns whether it changed anything. */
function applyStroke(context: ToolContext, stroke: Point[]): AppThunk<boolean> {
  return (dispatch, getState, { device }) => {
    const play = TOOLS[selectDragToolId(getState())].applyStroke(context, stroke);
    if (play === context.play) return false;
    dispatch(editPlay(() => play, { selection: createArrowSelection(context, stroke, play) }));

    const { drawings } = getScene(context);
    const hasSnapped = getScene({ ...context, play }).drawings.some(
      (drawing) => drawing.action?.isAnchored && !drawings.includes(drawing),
    );
    if (hasSnapped) device.playLightHaptic();
    return true;
  };
}

function openTokenSheet(context: ToolContext, tokenIndex: number): AppThunk {
  return (dispatch) => {
    const tokenId = getItem(getScene(context).tokens, tokenIndex).id;
    dispatch(sheetOpened({ kind: 'token', tokenId }));
  };
}

/** Returns what the current tool shows under the pointer. */
export function beginStroke(viewport: Viewport, start: Point): AppThunk<DragPreview> {
  return (_dispatch, getState, { device }) => {
    const context = getToolContext(getState(), viewport);
    if (!context) return { kind: 'none' };
    const preview = TOOLS[selectDragToolId(getState())].getPreview(context, start);
    if (preview.kind === 'tokens' || ('snappedStart' in preview && preview.snappedStart)) {
      device.playLightHaptic();
    }
    return preview;
  };
}

/** In Add to court mode, a drag from open floor counts as a tap where it ends. */
export function finishStroke(viewport: Viewport, stroke: Point[]): AppThunk {
  return (dispatch, getState) => {
    const context = getToolContext(getState(), viewport);
    if (!context) return;
    const { placementKind } = getState().board;
    if (placementKind && !findTouchTarget(context, getItem(stroke, 0))) {
      dispatch(addToCourt(context, placementKind, getLastItem(stroke)));
    } else dispatch(applyStroke(context, stroke));
  };
}

/** A tap that the tool has no use for selects a drawing. With Move, it also edits a token. */
export function tapCourt(viewport: Viewport, point: Point): AppThunk {
  return (dispatch, getState) => {
    const context = getToolContext(getState(), viewport);
    if (!context) return;
    const { toolId, placementKind, selection } = getState().board;
    if (placementKind) {
      dispatch(addToCourt(context, placementKind, point));
      return;
    }
    const isSecondTap = selection?.drag?.stroke.every(
      (strokePoint) => getDistance(strokePoint, point) < viewport.touchRadius / 2,
    );
    if (isSecondTap) return;
    if (toolId !== 'MOVE' && dispatch(applyStroke(context, [point, point]))) return;

    const target = findTouchTarget(context, point);
    const { drawings } = getScene(context);
    const drawing = target?.kind === 'drawing' ? drawings[target.drawingIndex] : undefined;
    dispatch(drawingSelected(drawing?.id ?? null));
    if (toolId === 'MOVE' && target?.kind === 'token') {
      dispatch(openTokenSheet(context, target.tokenIndex));
    }
  };
}

/** Edits the token at `point`, with any tool. On open floor, a long press is a tap. */
export function longPressCourt(viewport: Viewport, point: Point): AppThunk {
  return (dispatch, getState) => {
    const context = getToolContext(getState(), viewport);
    if (!context) return;
    const tokenIndex = findTokenAt(context, point);
    dispatch(tokenIndex === null ? tapCourt(viewport, point) : openTokenSheet(context, tokenIndex));
  };
}
