import { isReleaseType, type ArrowType } from '@/domain/actions/drawingTypes';
import { isHolder, type SceneState } from '@/domain/actions/sceneState';
import { getItem, getLastItem } from '@/domain/arrays';
import { layOutDrawings } from '@/domain/diagram/drawingLayout';
import { getDiscRadiusMetres } from '@/domain/diagram/tokenLayout';
import { getDistance } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

import { getResolvedToolScene, type ToolContext } from './tool';
import {
  findNearestTouchPoint,
  listLooseBallPoints,
  listPlayerPoints,
  listVacatedPoints,
  SNAP_RADIUS,
  type TouchPoint,
} from './touchedPlayers';

export type ArrowToolId = ArrowType | 'AUTO';

/** The bar of a screen that ends a player's part in the scene is beside their end marker. */
function listScreenBarPoints(context: ToolContext): TouchPoint[] {
  const resolved = getResolvedToolScene(context);
  return layOutDrawings(resolved, context.view).flatMap(({ action, outline }) => {
    const isAtEndMarker =
      action?.type === 'SCREEN' &&
      action.length > 2 * getDiscRadiusMetres(context.view) &&
      getLastItem(action.path) === resolved.end.positions[action.actorIndex];
    return isAtEndMarker ? [{ tokenIndex: action.actorIndex, point: getLastItem(outline) }] : [];
  });
}

/** Where two players have met, no touch can tell them apart, so a pass or shot is the holder's. */
function preferHolder(
  touched: TouchPoint,
  state: SceneState,
  toolId: ArrowToolId,
  { view }: ToolContext,
): TouchPoint {
  if (toolId !== 'AUTO' && !isReleaseType(toolId)) return touched;
  const isVacated = getDistance(touched.point, getItem(state.positions, touched.tokenIndex)) > 0;
  if (isVacated || isHolder(state, touched.tokenIndex)) return touched;
  const holderPoints = listPlayerPoints(state).filter(({ tokenIndex }) =>
    isHolder(state, tokenIndex),
  );
  return (
    findNearestTouchPoint(holderPoints, touched.point, getDiscRadiusMetres(view) / 2) ?? touched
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
  // Defenders stand close to attackers and are seldom drawn, so a near miss goes to the attacker.
  const likelyPoints = touchPoints.filter(
    ({ tokenIndex, point }) =>
      getItem(state.tokens, tokenIndex).kind !== 'DEFENCE' ||
      getDistance(point, touch) <= getDiscRadiusMetres(context.view),
  );
  const touched =
    findNearestTouchPoint(likelyPoints, touch) ??
    findNearestTouchPoint(touchPoints, touch, Math.max(SNAP_RADIUS, context.touchRadius));
  return touched && preferHolder(touched, state, toolId, context);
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
