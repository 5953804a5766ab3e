import { getItem, getLastItem } from '@/domain/arrays';
import { getNearestBasket } from '@/domain/court/dimensions';
import { getDistance } from '@/domain/geometry/points';
import type { ArrowType } from '@/domain/play/drawingTypes';
import { ATTACH_RADIUS, findPlayerAt, getEndState } from '@/domain/play/sceneState';
import type { Point } from '@/domain/schemas/play';

import { createArrowTool } from './arrowTool';
import { findStartSnap, findTeammateAt } from './snapping';
import { fitToView, getScene, type Tool, type ToolContext } from './tool';

/** In metres from the basket. */
const SHOT_RADIUS = 0.5;

function inferArrowType(context: ToolContext, stroke: Point[]): ArrowType {
  const state = getEndState(getScene(context));
  const start = findStartSnap(context, state, 'ARROW_SOLID', getItem(stroke, 0));
  const playerIndex = start && findPlayerAt(state, start, ATTACH_RADIUS);
  if (playerIndex === null) return 'ARROW_SOLID';

  const end = fitToView(getLastItem(stroke), context.view);
  const endsAtTeammate = findTeammateAt(state, playerIndex, end) !== null;
  if (playerIndex === state.holderIndex) {
    if (endsAtTeammate) return 'ARROW_DASHED';
    const endsAtBasket =
      getDistance(end, getNearestBasket(end, context.play.format)) <= SHOT_RADIUS;
    return endsAtBasket ? 'ARROW_DOTTED' : 'DRIBBLE';
  }
  const isAttacker = getItem(state.tokens, playerIndex).kind === 'OFFENCE';
  return isAttacker && endsAtTeammate ? 'SCREEN' : 'ARROW_SOLID';
}

/** Picks the arrow type from who the drag starts on and where it ends. */
export const autoTool: Tool = {
  getPreview: (context, start) => createArrowTool('ARROW_SOLID').getPreview(context, start),
  applyStroke: (context, stroke) =>
    createArrowTool(inferArrowType(context, stroke)).applyStroke(context, stroke),
};
