import {
  canAct,
  getTokenPosition,
  isLooseBall,
  type SceneState,
} from '@/domain/actions/sceneState';
import { getOptionalItem, findMinimumIndex, getItem } from '@/domain/arrays';
import { getDistance, isSamePoint } from '@/domain/geometry/points';
import type { Point, Token } from '@/domain/schemas/play';

/** In metres. A drag that starts or ends this near to a player is on that player. */
export const SNAP_RADIUS = 1;

/** A point at which a touch means a token: where it now is, or the token that a player vacated. */
export interface TouchPoint {
  tokenIndex: number;
  point: Point;
}

export function hasMoved({ tokens, positions }: SceneState, tokenIndex: number): boolean {
  return !isSamePoint(
    getTokenPosition(getItem(tokens, tokenIndex)),
    getItem(positions, tokenIndex),
  );
}

function listCurrentPoints(state: SceneState): TouchPoint[] {
  return state.positions.map((point, tokenIndex) => ({ tokenIndex, point }));
}

export function listPlayerPoints(state: SceneState): TouchPoint[] {
  return listCurrentPoints(state).filter(({ tokenIndex }) =>
    canAct(getItem(state.tokens, tokenIndex)),
  );
}

export function listLooseBallPoints(state: SceneState): TouchPoint[] {
  return listCurrentPoints(state).filter(({ tokenIndex }) => isLooseBall(state, tokenIndex));
}

/** A vacated token takes no touch while another player stands on it. */
export function listVacatedPoints(state: SceneState): TouchPoint[] {
  const playerPoints = listPlayerPoints(state);
  return playerPoints
    .filter(({ tokenIndex }) => hasMoved(state, tokenIndex))
    .map(({ tokenIndex }) => ({
      tokenIndex,
      point: getTokenPosition(getItem(state.tokens, tokenIndex)),
    }))
    .filter(({ tokenIndex, point }) =>
      playerPoints.every(
        (other) => other.tokenIndex === tokenIndex || getDistance(other.point, point) > SNAP_RADIUS,
      ),
    );
}

export function filterByToken(
  touchPoints: TouchPoint[],
  { tokens }: SceneState,
  isCandidate: (token: Token) => boolean,
): TouchPoint[] {
  return touchPoints.filter(({ tokenIndex }) => isCandidate(getItem(tokens, tokenIndex)));
}

export function findNearestTouchPoint(
  touchPoints: TouchPoint[],
  touch: Point,
  radius = SNAP_RADIUS,
): TouchPoint | undefined {
  const index = findMinimumIndex(touchPoints, ({ point }) => {
    const distance = getDistance(point, touch);
    return distance <= radius ? distance : Infinity;
  });
  return getOptionalItem(touchPoints, index);
}
