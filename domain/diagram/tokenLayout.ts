import { convertToView, type CourtView } from '@/domain/court/courtView';
import { translatePoint } from '@/domain/geometry/points';
import { createSceneState, type SceneState } from '@/domain/play/sceneState';
import type { Point, TokenKind, TokenSnapshot } from '@/domain/schemas/play';

// View units, at a `symbolScale` of 1.
const PLAYER_RADIUS = 11.5;
const BALL_RADIUS = 5.8;
const SHOULDER_OFFSET = 9;

export function getTokenRadius(kind: TokenKind, view: CourtView): number {
  'worklet';
  return (kind === 'BALL' ? BALL_RADIUS : PLAYER_RADIUS) * view.symbolScale;
}

/** A held ball has its holder's position, and is drawn up and to the right of it in every view. */
export function getBallOffsetDirection(state: SceneState): Point {
  return state.holderIndex === null ? [0, 0] : [1, -1];
}

export function projectTokens(
  positions: Point[],
  ballIndex: number | null,
  ballOffsetDirection: Point,
  view: CourtView,
): Point[] {
  'worklet';
  return positions.map((position, index) => {
    const viewPosition = convertToView(position, view);
    if (index !== ballIndex) return viewPosition;
    return translatePoint(viewPosition, ballOffsetDirection, SHOULDER_OFFSET * view.symbolScale);
  });
}

/** Returns where each token is drawn and touched, in view units. */
export function getViewPositions(tokens: readonly TokenSnapshot[], view: CourtView): Point[] {
  const state = createSceneState(tokens);
  return projectTokens(state.positions, state.ballIndex, getBallOffsetDirection(state), view);
}

/** A token on the other half is hidden as soon as the edge of the view would cut it. */
export function isTokenVisible(kind: TokenKind, viewPosition: Point, view: CourtView): boolean {
  'worklet';
  return viewPosition[1] + getTokenRadius(kind, view) <= view.height;
}
