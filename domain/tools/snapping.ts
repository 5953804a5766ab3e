import { getItem } from '@/domain/arrays';
import { convertToCourt, UNITS_PER_METRE } from '@/domain/court/courtView';
import { getNearestBasket } from '@/domain/court/dimensions';
import { getTokenRadius, getViewPositions } from '@/domain/diagram/tokenLayout';
import { findNearestIndex, getDistance } from '@/domain/geometry/points';
import { type ArrowType, isBallArrowType } from '@/domain/play/drawingTypes';
import {
  createSceneState,
  findPlayerAt,
  getBallPosition,
  isBallAt,
  type SceneState,
} from '@/domain/play/sceneState';
import type { Point } from '@/domain/schemas/play';

import { getScene, type ToolContext } from './tool';

/** In metres. */
export const SNAP_RADIUS = 1;

/** Returns where each token is drawn, in metres: a held ball is at its holder's shoulder. */
export function getDrawnPositions(context: ToolContext): Point[] {
  const { view } = context;
  return getViewPositions(getScene(context).tokens, view).map((point) =>
    convertToCourt(point, view),
  );
}

/** A touch on a held ball counts as a touch on its holder. */
function redirectBallTouch(context: ToolContext, touch: Point): Point {
  const { positions, ballIndex, holderIndex } = createSceneState(getScene(context).tokens);
  if (ballIndex === null || holderIndex === null) return touch;
  const radius = (2 * getTokenRadius('BALL', context.view)) / UNITS_PER_METRE;
  const isOnBall = findNearestIndex(getDrawnPositions(context), touch, radius) === ballIndex;
  return isOnBall ? getItem(positions, holderIndex) : touch;
}

/**
 * Returns the point to which an arrow that starts at `touch` snaps, or null. `state` is the scene
 * after its existing arrows.
 */
export function findStartSnap(
  context: ToolContext,
  state: SceneState,
  type: ArrowType,
  touch: Point,
): Point | null {
  const point = redirectBallTouch(context, touch);
  if (isBallArrowType(type) && isBallAt(state, point, SNAP_RADIUS)) return getBallPosition(state);

  const candidates = [state, createSceneState(state.tokens)].flatMap((candidateState) => {
    const playerIndex = findPlayerAt(candidateState, point, SNAP_RADIUS);
    return playerIndex === null ? [] : [getItem(candidateState.positions, playerIndex)];
  });
  const nearestIndex = findNearestIndex(candidates, point, SNAP_RADIUS);
  return nearestIndex === null ? null : getItem(candidates, nearestIndex);
}

/** Returns the teammate of the player at `playerIndex` who is within snapping range of `point`. */
export function findTeammateAt(
  state: SceneState,
  playerIndex: number,
  point: Point,
): number | null {
  const { kind } = getItem(state.tokens, playerIndex);
  return findPlayerAt(
    state,
    point,
    SNAP_RADIUS,
    (token, index) => token.kind === kind && index !== playerIndex,
  );
}

/** A teammate wins over their defender. A pass to a cutter's token goes to the end of their cut. */
function findReceiver(state: SceneState, start: Point, end: Point): number | null {
  const passerIndex = findPlayerAt(state, start, SNAP_RADIUS);
  if (passerIndex === null) return findPlayerAt(state, end, SNAP_RADIUS);
  return (
    findTeammateAt(state, passerIndex, end) ??
    findTeammateAt(createSceneState(state.tokens), passerIndex, end) ??
    findPlayerAt(state, end, SNAP_RADIUS)
  );
}

/** Returns the point to which an arrow from `start` that ends at `end` snaps, or null. */
export function findEndSnap(
  context: ToolContext,
  state: SceneState,
  type: ArrowType,
  start: Point,
  end: Point,
): Point | null {
  if (type === 'ARROW_DASHED') {
    const receiverIndex = findReceiver(state, start, end);
    return receiverIndex === null ? null : getItem(state.positions, receiverIndex);
  }
  if (type === 'ARROW_DOTTED') {
    const basket = getNearestBasket(end, context.play.format);
    return getDistance(basket, end) <= SNAP_RADIUS ? basket : null;
  }
  const collectsBall =
    type === 'ARROW_SOLID' && state.holderIndex === null && isBallAt(state, end, SNAP_RADIUS);
  return collectsBall ? getBallPosition(state) : null;
}
