import { bendPoints } from '@/domain/actions/actionPath';
import {
  ARROW_LEGEND,
  type ArrowType,
  isArrowType,
  isBallArrowType,
} from '@/domain/actions/drawingTypes';
import { findAction, getStateBefore } from '@/domain/actions/resolveScene';
import { canAct, isHolder } from '@/domain/actions/sceneState';
import { removeDuplicates, getItem, getLastItem, replaceItem } from '@/domain/arrays';
import { layOutDrawings } from '@/domain/diagram/drawingLayout';
import { roundToCentimetre } from '@/domain/geometry/points';
import { getPolylineLength } from '@/domain/geometry/polylines';
import { updateDrawing } from '@/domain/play/drawingEdits';
import { updateScene } from '@/domain/play/sceneStarts';
import type { Play, Point } from '@/domain/schemas/play';

import { createArrowTool, drawSketch } from './arrowTool';
import { findActorInState } from './dragActor';
import { type Drag, findReceiver, findStandingTeammate } from './dragEnd';
import { insertAction } from './insertAction';
import {
  fitToView,
  getResolvedToolScene,
  getScene,
  MIN_ARROW_LENGTH,
  type ToolContext,
} from './tool';
import { listVacatedPoints } from './touchedPlayers';

// What the action bar offers for an arrow, and what choosing does.

export type ArrowChoice = ArrowType | 'SKETCH';

/** Returns the drag that would draw an arrow as it now is, or undefined if it starts on nobody. */
function findEquivalentDrag(context: ToolContext, drawingIndex: number): Drag | undefined {
  const resolved = getResolvedToolScene(context);
  const { points } = getItem(resolved.scene.drawings, drawingIndex);
  const state = getStateBefore(resolved, drawingIndex);
  const action = findAction(resolved, drawingIndex);
  const actor = action
    ? { tokenIndex: action.actorIndex, point: getItem(action.path, 0) }
    : findActorInState(context, state, 'AUTO', getItem(points, 0), listVacatedPoints(state));
  if (!actor) return undefined;
  const stroke = bendPoints(points, actor.point, action?.aim ?? getLastItem(points), state.format);
  return { state, view: context.view, actor, stroke };
}

function listActionTypes(drag: Drag): ArrowType[] {
  const { state, actor } = drag;
  const { tokenIndex } = actor;
  const token = getItem(state.tokens, tokenIndex);
  if (!canAct(token)) return ['ARROW_DASHED', 'ARROW_DOTTED'];
  if (isHolder(state, tokenIndex)) {
    if (findReceiver(drag)) return ['ARROW_DASHED', 'HANDOFF', 'DRIBBLE', 'ARROW_DOTTED'];
    // A receiver's drag can also be their cut to meet the pass.
    const isReceiver = state.tokens.every(({ holderId }) => holderId !== token.id);
    return isReceiver
      ? ['DRIBBLE', 'ARROW_SOLID', 'ARROW_DASHED', 'ARROW_DOTTED']
      : ['DRIBBLE', 'ARROW_DASHED', 'ARROW_DOTTED'];
  }
  const teammate = findStandingTeammate(drag);
  return teammate && isHolder(state, teammate.tokenIndex)
    ? ['SCREEN', 'HANDOFF', 'ARROW_SOLID']
    : ['SCREEN', 'ARROW_SOLID'];
}

/**
 * Returns what an arrow is, then what else its drag could be. A sketch that starts on nobody can
 * only be drawn in another line style, so its choices are the arrow types.
 */
export function listArrowChoices(context: ToolContext, drawingIndex: number): ArrowChoice[] {
  const { type, action } = getItem(getScene(context).drawings, drawingIndex);
  if (!isArrowType(type)) return [];
  const drag = findEquivalentDrag(context, drawingIndex);
  const choices: ArrowChoice[] = drag
    ? [action ? type : 'SKETCH', ...listActionTypes(drag), 'SKETCH']
    : [type, ...ARROW_LEGEND.map((entry) => entry.type)];
  return removeDuplicates(choices);
}

/**
 * Applies a choice to the arrow that has just been drawn. `context.play` is the play before the
 * drag, and `drawnType` is the type that the drag was first given.
 */
export function redrawArrow(
  context: ToolContext,
  stroke: Point[],
  drawnType: ArrowType,
  choice: ArrowChoice,
): Play {
  return choice === 'SKETCH'
    ? drawSketch(context, drawnType, stroke)
    : createArrowTool(choice).applyStroke(context, stroke);
}

/** The sketch reaches the action's target, so that it can become the same action again. */
function getSketchPoints(context: ToolContext, drawingIndex: number, { stroke }: Drag): Point[] {
  if (getPolylineLength(stroke) >= MIN_ARROW_LENGTH) return stroke;
  // A standing action has no length, and keeps the stub that it is painted as.
  const layouts = layOutDrawings(getResolvedToolScene(context), context.view);
  return getItem(layouts, drawingIndex).outline.map((point) => fitToView(point, context.view));
}

function replaceWithAction(
  context: ToolContext,
  drawingIndex: number,
  type: ArrowType,
  { actor, stroke }: Drag,
): Play {
  const { play, sceneIndex } = context;
  const drawing = getItem(getScene(context).drawings, drawingIndex);
  const otherDrawings = getScene(context).drawings.filter((other) => other !== drawing);
  const drawings = insertAction(
    {
      ...context,
      play: updateScene(play, sceneIndex, { drawings: otherDrawings }),
      style: drawing,
    },
    { toolId: type, actor, stroke, index: drawingIndex },
  );
  const newIndex = drawings.findLastIndex(
    ({ id }) => !otherDrawings.some((other) => other.id === id),
  );
  const arrow = getItem(drawings, newIndex);
  const action = arrow.action && { ...arrow.action, timing: drawing.action?.timing ?? 'AUTO' };
  return updateScene(play, sceneIndex, {
    drawings: replaceItem(drawings, newIndex, { ...arrow, action, id: drawing.id }),
  });
}

/** Applies a choice to an arrow that was drawn earlier. It keeps its id, style and timing. */
export function convertArrow(
  context: ToolContext,
  drawingIndex: number,
  choice: ArrowChoice,
): Play {
  const { play, sceneIndex } = context;
  const drawing = getItem(getScene(context).drawings, drawingIndex);
  const drag = findEquivalentDrag(context, drawingIndex);
  if (choice === 'SKETCH') {
    if (!drawing.action) return play;
    const points = drag
      ? getSketchPoints(context, drawingIndex, drag).map(roundToCentimetre)
      : drawing.points;
    return updateDrawing(play, sceneIndex, drawing.id, () => ({ action: null, points }));
  }
  if (drag) return replaceWithAction(context, drawingIndex, choice, drag);

  const ends = [getItem(drawing.points, 0), getLastItem(drawing.points)];
  const points = isBallArrowType(choice) ? ends : drawing.points;
  return updateDrawing(play, sceneIndex, drawing.id, () => ({ type: choice, points }));
}
