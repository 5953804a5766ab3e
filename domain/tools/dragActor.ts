import { isReleaseType, type ArrowType } from '@/domain/actions/drawingTypes';
import { areTeammates, isHolder, type SceneState } from '@/domain/actions/sceneState';
import { getItem, getLastItem } from '@/domain/arrays';
import { layOutDrawings } from '@/domain/diagram/drawingLayout';
import { getDiscRadiusMetres } from '@/domain/diagram/tokenLayout';
import { isSamePoint } from '@/domain/geometry/points';
import { getPolylineLength } from '@/domain/geometry/polylines';
import type { Point } from '@/domain/schemas/play';

import { getResolvedToolScene, type ToolContext } from './tool';
import {
  filterByToken,
  findNearestTouchPoint,
  hasMoved,
  listLooseBallPoints,
  listPlayerPoints,
  listVacatedPoints,
  SNAP_RADIUS,
  type TouchPoint,
} from './touchedPlayers';

export type ArrowToolId = ArrowType | 'AUTO';

/** Returns the bars that are drawn behind an end marker. One ahead of it is on the target's disc. */
function listScreenBarPoints(context: ToolContext): TouchPoint[] {
  const resolved = getResolvedToolScene(context);
  return layOutDrawings(resolved, context.view).flatMap(({ action, outline }) => {
    const isAtEndMarker =
      action?.type === 'SCREEN' &&
      getPolylineLength(outline) < action.length &&
      getLastItem(action.path) === resolved.end.positions[action.actorIndex];
    return isAtEndMarker ? [{ tokenIndex: action.actorIndex, point: getLastItem(outline) }] : [];
  });
}

/**
 * Where two players have met, no touch can tell them apart. A pass or shot is the holder's, and any
 * other drag belongs to the one who has yet to leave.
 */
function chooseAmongMetPlayers(
  touched: TouchPoint,
  state: SceneState,
  toolId: ArrowToolId,
  { view }: ToolContext,
): TouchPoint {
  const isVacated = !isSamePoint(touched.point, getItem(state.positions, touched.tokenIndex));
  if (isVacated) return touched;
  const findMetPlayer = (isCandidate: (tokenIndex: number) => boolean): TouchPoint | undefined =>
    findNearestTouchPoint(
      listPlayerPoints(state).filter(({ tokenIndex }) => isCandidate(tokenIndex)),
      touched.point,
      getDiscRadiusMetres(view) / 2,
    );
  const canRelease = toolId === 'AUTO' || isReleaseType(toolId);
  const touchedToken = getItem(state.tokens, touched.tokenIndex);
  const isWaitingTeammate = (tokenIndex: number): boolean =>
    hasMoved(state, touched.tokenIndex) &&
    !hasMoved(state, tokenIndex) &&
    areTeammates(touchedToken, getItem(state.tokens, tokenIndex));
  return (
    findMetPlayer((tokenIndex) => canRelease && isHolder(state, tokenIndex)) ??
    findMetPlayer(isWaitingTeammate) ??
    touched
  );
}

/** Returns the player or loose ball that is at `touch` in `state`, or on one of `extraPoints`. */
export function findActorInState(
  context: ToolContext,
  state: SceneState,
  toolId: ArrowToolId,
  touch: Point,
  extraPoints: TouchPoint[] = [],
): TouchPoint | undefined {
  const canMoveBall = toolId === 'AUTO' || toolId === 'ARROW_DASHED' || toolId === 'ARROW_DOTTED';
  const touchPoints = [
    ...listPlayerPoints(state),
    ...extraPoints,
    ...(canMoveBall ? listLooseBallPoints(state) : []),
  ];
  // Defenders stand close to attackers, and under their end markers, and are seldom drawn. So an
  // overlap or a near miss goes to the attacker.
  const attackerPoints = filterByToken(touchPoints, state, ({ kind }) => kind !== 'DEFENCE');
  const unassignedPoints = filterByToken(touchPoints, state, ({ assignment }) => !assignment);
  const discRadius = getDiscRadiusMetres(context.view);
  const touched =
    findNearestTouchPoint(unassignedPoints, touch, discRadius) ??
    findNearestTouchPoint(touchPoints, touch, discRadius) ??
    findNearestTouchPoint(attackerPoints, touch) ??
    findNearestTouchPoint(touchPoints, touch, Math.max(SNAP_RADIUS, context.touchRadius));
  return touched && chooseAmongMetPlayers(touched, state, toolId, context);
}

/** Returns whose drag starts at `touch`: on their token, their end marker or their screen's bar. */
export function findActor(
  context: ToolContext,
  toolId: ArrowToolId,
  touch: Point,
): TouchPoint | undefined {
  const { end } = getResolvedToolScene(context);
  const extraPoints = [...listVacatedPoints(end), ...listScreenBarPoints(context)];
  return findActorInState(context, end, toolId, touch, extraPoints);
}
