import { listHeldBalls } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { type DrawingLayout, layOutDrawings } from '@/domain/diagram/drawingLayout';
import { getDrawnPositions } from '@/domain/diagram/tokenLayout';
import { translatePoint } from '@/domain/geometry/points';
import { updateDrawing } from '@/domain/play/drawingEdits';
import { moveToken } from '@/domain/play/tokenEdits';

import { dragAction, getActionDragPreview } from './dragAction';
import { dragDrawing, getDrawingDragPreview } from './dragDrawing';
import { findTouchTarget } from './hitTest';
import { getStrokeOffset } from './previewOutline';
import { fitToView, getResolvedToolScene, getScene, type Tool, type ToolContext } from './tool';

function getLayout(context: ToolContext, drawingIndex: number): DrawingLayout {
  return getItem(layOutDrawings(getResolvedToolScene(context), context.view), drawingIndex);
}

export const moveTool: Tool = {
  getPreview(context, touch) {
    const target = findTouchTarget(context, touch);
    if (!target) return { kind: 'none' };
    if (target.kind === 'token') {
      const heldBalls = listHeldBalls(getResolvedToolScene(context).start, target.tokenIndex);
      return { kind: 'tokens', tokenIndices: [target.tokenIndex, ...heldBalls] };
    }
    const layout = getLayout(context, target.drawingIndex);
    return layout.action
      ? getActionDragPreview(context, layout.action, target.part, touch)
      : getDrawingDragPreview(context, layout, target.part);
  },

  applyStroke(context, stroke) {
    const { play, sceneIndex, view } = context;
    const target = findTouchTarget(context, getItem(stroke, 0));
    if (!target) return play;
    const offset = getStrokeOffset(stroke);
    if (target.kind === 'token') {
      const positions = getDrawnPositions(getResolvedToolScene(context), view);
      const dropPoint = translatePoint(getItem(positions, target.tokenIndex), offset);
      return moveToken(play, sceneIndex, target.tokenIndex, fitToView(dropPoint, view));
    }

    const { action } = getLayout(context, target.drawingIndex);
    const { id } = getItem(getScene(context).drawings, target.drawingIndex);
    return updateDrawing(play, sceneIndex, id, (drawing) =>
      action
        ? dragAction(context, drawing, action, target.part, stroke)
        : { points: dragDrawing(context, drawing, target.part, offset) },
    );
  },
};
