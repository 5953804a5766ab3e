import { getItem } from '@/domain/arrays';
import { translatePoint } from '@/domain/geometry/points';
import { createSceneState, findPlayerAt } from '@/domain/play/sceneState';
import { moveToken } from '@/domain/play/tokenEdits';
import type { Play, Point } from '@/domain/schemas/play';

import { dragDrawing, getDrawingDragPreview } from './dragDrawing';
import { findTouchTarget } from './hitTest';
import { getStrokeOffset } from './previewOutline';
import { getDrawnPositions, SNAP_RADIUS } from './snapping';
import { fitToView, getScene, type Tool, type ToolContext } from './tool';

function dragToken(context: ToolContext, tokenIndex: number, offset: Point): Play {
  const state = createSceneState(getScene(context).tokens);
  const dropPoint = fitToView(
    translatePoint(getItem(getDrawnPositions(context), tokenIndex), offset),
    context.view,
  );
  const receiverIndex =
    tokenIndex === state.ballIndex ? findPlayerAt(state, dropPoint, SNAP_RADIUS) : null;
  const position = receiverIndex === null ? dropPoint : getItem(state.positions, receiverIndex);
  return moveToken(context.play, context.sceneIndex, tokenIndex, position);
}

export const moveTool: Tool = {
  getPreview(context, start) {
    const target = findTouchTarget(context, start);
    if (!target) return { kind: 'none' };
    if (target.kind === 'drawing') {
      return getDrawingDragPreview(context, target.drawing, target.part);
    }
    const { tokenIndex } = target;
    const { ballIndex, holderIndex } = createSceneState(getScene(context).tokens);
    const carriesBall = tokenIndex === holderIndex && ballIndex !== null;
    return { kind: 'tokens', tokenIndices: carriesBall ? [tokenIndex, ballIndex] : [tokenIndex] };
  },

  applyStroke(context, stroke) {
    const start = getItem(stroke, 0);
    const target = findTouchTarget(context, start);
    if (!target) return context.play;
    const offset = getStrokeOffset(stroke);
    return target.kind === 'token'
      ? dragToken(context, target.tokenIndex, offset)
      : dragDrawing(context, target.drawing, target.part, offset);
  },
};
