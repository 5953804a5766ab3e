import { type ArrowType, isBallArrowType } from '@/domain/actions/drawingTypes';
import { getItem, getLastItem } from '@/domain/arrays';
import { convertToView } from '@/domain/court/courtView';
import { getPolylineLength } from '@/domain/geometry/polylines';
import { addDrawing } from '@/domain/play/drawingEdits';
import { updateScene } from '@/domain/play/sceneStarts';
import type { Play, Point } from '@/domain/schemas/play';

import { type ArrowToolId, findActor } from './dragActor';
import { insertAction, type Insertion } from './insertAction';
import { findRepairInsertion } from './repairInsertion';
import { simplifyArrow } from './simplifyStroke';
import {
  type DragPreview,
  fitToView,
  getScene,
  MIN_ARROW_LENGTH,
  type Tool,
  type ToolContext,
} from './tool';

/** Adds an arrow that moves nobody, wherever it starts. */
export function drawSketch(context: ToolContext, type: ArrowType, stroke: Point[]): Play {
  const { play, sceneIndex, view, style } = context;
  const curve = simplifyArrow(stroke.map((point) => fitToView(point, view)));
  const points = isBallArrowType(type) ? [getItem(curve, 0), getLastItem(curve)] : curve;
  if (getPolylineLength(points) < MIN_ARROW_LENGTH) return play;
  return addDrawing(play, sceneIndex, { type, ...style, points });
}

/** Adds an action. It replaces one of its actor's erased actions, wherever it goes in the list. */
function drawAction(context: ToolContext, insertion: Insertion): Play {
  const { tokens, erasedActorIds = [] } = getScene(context);
  const replacedIndex = erasedActorIds.indexOf(getItem(tokens, insertion.actor.tokenIndex).id);
  return updateScene(context.play, context.sceneIndex, {
    drawings: insertAction(context, insertion),
    ...(replacedIndex !== -1 && {
      erasedActorIds: erasedActorIds.filter((_, index) => index !== replacedIndex),
    }),
  });
}

export function createArrowTool(toolId: ArrowToolId): Tool {
  return {
    getPreview(context, start): DragPreview {
      const actor = findActor(context, toolId, start);
      return {
        kind: toolId !== 'AUTO' && isBallArrowType(toolId) ? 'line' : 'curve',
        snappedStart: actor && convertToView(actor.point, context.view),
      };
    },

    applyStroke(context, pointerPath): Play {
      const { play, view } = context;
      const isTap = getPolylineLength(pointerPath) === 0;
      if (isTap && toolId !== 'SCREEN' && toolId !== 'ARROW_DOTTED') return play;

      const stroke = pointerPath.map((point) => fitToView(point, view));
      const actor = findActor(context, toolId, getItem(pointerPath, 0));
      const insertion =
        findRepairInsertion(context, toolId, stroke) ??
        (actor && { toolId, actor, stroke, index: getScene(context).drawings.length });
      if (!insertion) {
        return drawSketch(context, toolId === 'AUTO' ? 'ARROW_SOLID' : toolId, stroke);
      }
      return drawAction(context, insertion);
    },
  };
}
