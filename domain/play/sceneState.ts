import { findMinimumIndex, getItem, getLastItem } from '@/domain/arrays';
import { getDistance, isSamePoint } from '@/domain/geometry/points';
import type { DrawingSnapshot, Point, SceneSnapshot, TokenSnapshot } from '@/domain/schemas/play';

import { isArrowType, isBallArrowType } from './drawingTypes';

/** In metres. An arrow end or a ball this close to a player belongs to that player. */
export const ATTACH_RADIUS = 0.3;

/** Where the tokens of a scene are after some of its drawings. Indices are token indices. */
export interface SceneState {
  tokens: readonly TokenSnapshot[];
  positions: Point[];
  ballIndex: number | null;
  holderIndex: number | null;
}

export function getTokenPosition(token: TokenSnapshot): Point {
  return [token.x, token.y];
}

type PlayerFilter = (token: TokenSnapshot, index: number) => boolean;
type TokenLayout = Pick<SceneState, 'tokens' | 'positions'>;

function findNearestPlayer(
  { tokens, positions }: TokenLayout,
  point: Point,
  radius: number,
  isCandidate?: PlayerFilter,
): number | null {
  return findMinimumIndex(positions, (position, index) => {
    const distance = getDistance(position, point);
    if (distance > radius) return Infinity;
    const token = getItem(tokens, index);
    return token.kind === 'BALL' || isCandidate?.(token, index) === false ? Infinity : distance;
  });
}

/**
 * Returns the index of the player nearest to `point` within `radius`, or null. Where a player has
 * cut to the spot on which a teammate still stands, the teammate wins.
 */
export function findPlayerAt(
  layout: TokenLayout,
  point: Point,
  radius: number,
  isCandidate?: PlayerFilter,
): number | null {
  const nearestIndex = findNearestPlayer(layout, point, radius, isCandidate);
  if (nearestIndex === null) return null;

  const { kind } = getItem(layout.tokens, nearestIndex);
  const spot = getItem(layout.positions, nearestIndex);
  const isUnmovedTeammate: PlayerFilter = (token, index) =>
    token.kind === kind &&
    isSamePoint(getTokenPosition(token), getItem(layout.positions, index)) &&
    isCandidate?.(token, index) !== false;
  return findNearestPlayer(layout, spot, ATTACH_RADIUS, isUnmovedTeammate) ?? nearestIndex;
}

export function getBallPosition(state: SceneState): Point | null {
  return state.ballIndex === null ? null : getItem(state.positions, state.ballIndex);
}

export function isBallAt(state: SceneState, point: Point, radius: number): boolean {
  const ballPosition = getBallPosition(state);
  return ballPosition !== null && getDistance(ballPosition, point) <= radius;
}

export function createSceneState(
  tokens: readonly TokenSnapshot[],
  positions: Point[] = tokens.map(getTokenPosition),
): SceneState {
  const ballIndex = tokens.findIndex((token) => token.kind === 'BALL');
  if (ballIndex === -1) return { tokens, positions, ballIndex: null, holderIndex: null };
  const holderIndex = findNearestPlayer(
    { tokens, positions },
    getItem(positions, ballIndex),
    ATTACH_RADIUS,
  );
  return { tokens, positions, ballIndex, holderIndex };
}

/** Returns the index of the token that `drawing` moves, or null if it is only a drawing. */
export function findMovedToken(state: SceneState, drawing: DrawingSnapshot): number | null {
  if (!isArrowType(drawing.type)) return null;
  const start = getItem(drawing.points, 0);
  if (!isBallArrowType(drawing.type)) return findPlayerAt(state, start, ATTACH_RADIUS);
  return isBallAt(state, start, ATTACH_RADIUS) ? state.ballIndex : null;
}

/** Returns the state with the token at `tokenIndex` at `position`. A holder carries the ball. */
export function placeToken(state: SceneState, tokenIndex: number, position: Point): SceneState {
  const positions = state.positions.slice();
  positions[tokenIndex] = position;
  if (state.ballIndex !== null && tokenIndex === state.holderIndex) {
    positions[state.ballIndex] = position;
  }
  const canHolderChange = state.holderIndex === null || tokenIndex === state.ballIndex;
  return canHolderChange ? createSceneState(state.tokens, positions) : { ...state, positions };
}

export function applyDrawing(state: SceneState, drawing: DrawingSnapshot): SceneState {
  const tokenIndex = findMovedToken(state, drawing);
  return tokenIndex === null ? state : placeToken(state, tokenIndex, getLastItem(drawing.points));
}

/** Returns, for each drawing, the index of the player whom it moves, or null. */
export function getMovedPlayerIndices(scene: SceneSnapshot): (number | null)[] {
  let state = createSceneState(scene.tokens);
  return scene.drawings.map((drawing) => {
    const playerIndex = isBallArrowType(drawing.type) ? null : findMovedToken(state, drawing);
    state = applyDrawing(state, drawing);
    return playerIndex;
  });
}

/** Returns the state after all of the scene's movements. */
export function getEndState(scene: SceneSnapshot): SceneState {
  return scene.drawings.reduce(applyDrawing, createSceneState(scene.tokens));
}
