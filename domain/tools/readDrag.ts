import { bendPoints, PLAYER_CLEARANCE } from '@/domain/actions/actionPath';
import { type ArrowType, isBallArrowType } from '@/domain/actions/drawingTypes';
import { isHolder } from '@/domain/actions/sceneState';
import { getOptionalItem, getItem, getLastItem } from '@/domain/arrays';
import { getNearestBasket } from '@/domain/court/dimensions';
import { getDistance, getOffset, roundToCentimetre } from '@/domain/geometry/points';
import { getPolylineLength, stopShortOfEnd } from '@/domain/geometry/polylines';
import { createSequentialId } from '@/domain/ids';
import type { Action, Drawing, Point } from '@/domain/schemas/play';

import type { ArrowToolId } from './dragActor';
import {
  type Drag,
  findCollectedBall,
  findGuardedTeammate,
  findOpponent,
  findReceiver,
  findStandingTeammate,
  inferArrowType,
} from './dragEnd';
import { simplifyArrow } from './simplifyStroke';
import { type DrawingStyle, MIN_ARROW_LENGTH } from './tool';
import { SNAP_RADIUS, type TouchPoint } from './touchedPlayers';

/** Where an arrow ends, and on whom. */
interface ArrowEnd {
  point: Point;
  targetIndex?: number;
  anchorOffset?: Point;
}

function getAnchoredEnd({ state }: Drag, target: TouchPoint | undefined): ArrowEnd | undefined {
  if (!target) return undefined;
  return { point: getItem(state.positions, target.tokenIndex), targetIndex: target.tokenIndex };
}

function findScreenEnd(drag: Drag): ArrowEnd | undefined {
  const { state, stroke } = drag;
  const end = getLastItem(stroke);
  const teammate = findStandingTeammate(drag);
  const defender = findOpponent(drag);
  if (
    !defender ||
    (teammate && getDistance(teammate.point, end) <= getDistance(defender.point, end))
  ) {
    return getAnchoredEnd(drag, teammate);
  }
  const targetIndex = findGuardedTeammate(drag, defender);
  if (targetIndex !== null) {
    const offset = getOffset(getItem(state.positions, targetIndex), defender.point);
    return { point: defender.point, targetIndex, anchorOffset: roundToCentimetre(offset) };
  }
  const path = stopShortOfEnd([...stroke.slice(0, -1), defender.point], PLAYER_CLEARANCE);
  return getAnchoredEnd(drag, teammate) ?? { point: getLastItem(path) };
}

/** Returns undefined if the arrow ends where the drag does. */
function findArrowEnd(drag: Drag, type: ArrowType): ArrowEnd | undefined {
  switch (type) {
    case 'ARROW_DOTTED':
      return { point: getNearestBasket(getLastItem(drag.stroke), drag.state.format) };
    case 'ARROW_DASHED':
      return getAnchoredEnd(drag, findReceiver(drag) ?? findOpponent(drag));
    case 'HANDOFF':
      return getAnchoredEnd(drag, findReceiver(drag, Number.MAX_VALUE));
    case 'SCREEN':
      return findScreenEnd(drag);
    case 'ARROW_SOLID':
      return getAnchoredEnd(drag, findCollectedBall(drag));
    case 'DRIBBLE':
      return undefined;
  }
}

/** Starts `points` at `snap`, and drops the points near it, which would leave a hook. */
function snapFirstPoint(points: Point[], snap: Point): Point[] {
  const radius = Math.max(SNAP_RADIUS, getDistance(getItem(points, 0), snap));
  const firstClearIndex = points.findIndex((point) => getDistance(point, snap) > radius);
  return [snap, ...points.slice(firstClearIndex)];
}

function buildArrowPoints(drag: Drag, type: ArrowType, end: ArrowEnd | undefined): Point[] {
  const { state, actor, stroke } = drag;
  const start = getItem(state.positions, actor.tokenIndex);
  const endPoint = end?.point ?? getLastItem(stroke);
  if (isBallArrowType(type)) return [start, endPoint];

  const fromStart = snapFirstPoint(stroke, actor.point);
  const points = end ? snapFirstPoint(fromStart.reverse(), end.point).reverse() : fromStart;
  return bendPoints(simplifyArrow(points), start, endPoint, state.format);
}

function buildAction(drag: Drag, type: ArrowType, style: DrawingStyle, end?: ArrowEnd): Drawing {
  const { tokens } = drag.state;
  const targetId = getOptionalItem(tokens, end?.targetIndex)?.id ?? null;
  const action: Action = {
    actorId: getItem(tokens, drag.actor.tokenIndex).id,
    targetId,
    isAnchored: targetId !== null,
    ...(end?.anchorOffset && { anchorOffset: end.anchorOffset }),
    timing: 'AUTO',
  };
  const points = buildArrowPoints(drag, type, end).map(roundToCentimetre);
  return {
    type,
    colour: style.colour,
    width: style.width,
    action,
    points,
    id: createSequentialId(),
  };
}

function createStandingDrag(drag: Drag, tokenIndex: number): Drag {
  const point = getItem(drag.state.positions, tokenIndex);
  return { ...drag, actor: { tokenIndex, point }, stroke: [point, point] };
}

/** Returns the action that a tool makes of a drag, or the two that make a hand-off to the actor. */
export function readDrag(drag: Drag, toolId: ArrowToolId, style: DrawingStyle): Drawing[] {
  const { state, actor, stroke } = drag;
  const type = toolId === 'AUTO' ? inferArrowType(drag) : toolId;
  if (toolId === 'SCREEN' && getPolylineLength(stroke) < MIN_ARROW_LENGTH) {
    return [buildAction(createStandingDrag(drag, actor.tokenIndex), type, style)];
  }

  const teammate = type === 'HANDOFF' ? findStandingTeammate(drag) : undefined;
  if (teammate && isHolder(state, teammate.tokenIndex) && !isHolder(state, actor.tokenIndex)) {
    const cut = buildAction(drag, 'ARROW_SOLID', style, getAnchoredEnd(drag, teammate));
    const cutEnd = getLastItem(stopShortOfEnd(cut.points, PLAYER_CLEARANCE));
    const handoffEnd = { point: cutEnd, targetIndex: actor.tokenIndex };
    return [
      cut,
      buildAction(createStandingDrag(drag, teammate.tokenIndex), type, style, handoffEnd),
    ];
  }
  return [buildAction(drag, type, style, findArrowEnd(drag, type))];
}
