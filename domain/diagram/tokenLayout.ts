import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { canAct, findHolder, listHeldBalls } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { convertToView, type CourtView, UNITS_PER_METRE } from '@/domain/court/courtView';
import { getDistance, isSamePoint, translatePoint } from '@/domain/geometry/points';
import type { Point, TokenKind } from '@/domain/schemas/play';

// View units, at a `symbolScale` of 1.
const PLAYER_RADIUS = 11.5;
const BALL_RADIUS = 5.8;
const END_MARKER_RADIUS = 8.6;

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

export function getEndMarkerRadius(view: CourtView): number {
  return END_MARKER_RADIUS * view.symbolScale;
}

/** Returns the radius of a player's disc, in metres. */
export function getDiscRadiusMetres(view: CourtView): number {
  return getTokenRadius('OFFENCE', view) / UNITS_PER_METRE;
}

type SceneEnds = Pick<ResolvedScene, 'start' | 'end'>;

/** Returns the indices of the players who end the scene somewhere else, and so have an end marker. */
export function listMovedPlayers({ start, end }: SceneEnds): number[] {
  return start.tokens.flatMap((token, index) =>
    canAct(token) && !isSamePoint(getItem(start.positions, index), getItem(end.positions, index))
      ? [index]
      : [],
  );
}

/**
 * A held ball has its holder's position, and is drawn at a shoulder at which it hides no other
 * token or end marker. Returns that offset at `start` in metres, or no offset for a loose ball.
 */
export function getBallOffset({ start, end }: SceneEnds, ballIndex: number): Point {
  const holderIndex = findHolder(start, ballIndex);
  if (holderIndex === null) return [0, 0];
  const { tokens, positions } = start;
  const freeOffsets = SHOULDER_OFFSETS.filter((offset) => {
    const ballCentre = translatePoint(getItem(positions, holderIndex), offset);
    return !tokens.some(
      (token, index) =>
        index !== holderIndex &&
        canAct(token) &&
        [start, end].some(
          (state) => getDistance(getItem(state.positions, index), ballCentre) <= BALL_CLEARANCE,
        ),
    );
  });
  const offsets = freeOffsets.length > 0 ? freeOffsets : SHOULDER_OFFSETS;
  return getItem(offsets, listHeldBalls(start, holderIndex).indexOf(ballIndex) % offsets.length);
}

/** Returns where each token is drawn and touched at the start of `scene`, in metres. */
export function getDrawnPositions(scene: SceneEnds, view: CourtView): Point[] {
  return scene.start.positions.map((position, index) =>
    getItem(scene.start.tokens, index).kind === 'BALL'
      ? translatePoint(position, getBallOffset(scene, index), view.symbolScale)
      : position,
  );
}

/** Returns `getDrawnPositions` in view units. */
export function getViewPositions(scene: SceneEnds, view: CourtView): Point[] {
  return getDrawnPositions(scene, view).map((position) => convertToView(position, view));
}

/** A token on the other half is hidden as soon as the edge of the view would cut it. */
export function isTokenVisible(kind: TokenKind, viewPosition: Point, view: CourtView): boolean {
  'worklet';
  return viewPosition[1] + getTokenRadius(kind, view) <= view.height;
}
