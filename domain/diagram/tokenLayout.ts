import { getItem } from '@/domain/arrays';
import { convertToView, type CourtView } from '@/domain/court/courtView';
import { translatePoint } from '@/domain/geometry/points';
import { createSceneState, findPlayerAt, type SceneState } from '@/domain/play/sceneState';
import type { Point, TokenKind, TokenSnapshot } from '@/domain/schemas/play';

// View units, at a `symbolScale` of 1.
const PLAYER_RADIUS = 11.5;
const BALL_RADIUS = 5.8;

// In metres.
const SHOULDER_OFFSETS: Point[] = [
  [0.45, 0.45],
  [0.45, -0.45],
  [-0.45, 0.45],
  [-0.45, -0.45],
];
const BALL_CLEARANCE = 0.65;

export function getTokenRadius(kind: TokenKind, view: CourtView): number {
  'worklet';
  return (kind === 'BALL' ? BALL_RADIUS : PLAYER_RADIUS) * view.symbolScale;
}

/**
 * A held ball has its holder's position, and is drawn at the first shoulder at which it hides no
 * other player's number. Returns that offset in metres, or no offset for a loose ball.
 */
export function getBallOffset(state: SceneState): Point {
  const { holderIndex } = state;
  if (holderIndex === null) return [0, 0];
  const isShoulderFree = (offset: Point): boolean => {
    const ballCentre = translatePoint(getItem(state.positions, holderIndex), offset);
    return (
      findPlayerAt(state, ballCentre, BALL_CLEARANCE, (_, index) => index !== holderIndex) === null
    );
  };
  return SHOULDER_OFFSETS.find(isShoulderFree) ?? getItem(SHOULDER_OFFSETS, 0);
}

export function projectTokens(
  positions: Point[],
  ballIndex: number | null,
  ballOffset: Point,
  view: CourtView,
): Point[] {
  'worklet';
  return positions.map((position, index) =>
    convertToView(
      index === ballIndex ? translatePoint(position, ballOffset, view.symbolScale) : position,
      view,
    ),
  );
}

/** Returns where each token is drawn and touched, in view units. */
export function getViewPositions(tokens: readonly TokenSnapshot[], view: CourtView): Point[] {
  const state = createSceneState(tokens);
  return projectTokens(state.positions, state.ballIndex, getBallOffset(state), view);
}

/** A token on the other half is hidden as soon as the edge of the view would cut it. */
export function isTokenVisible(kind: TokenKind, viewPosition: Point, view: CourtView): boolean {
  'worklet';
  return viewPosition[1] + getTokenRadius(kind, view) <= view.height;
}
