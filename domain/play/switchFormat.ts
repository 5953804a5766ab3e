import { getItem } from '@/domain/arrays';
import {
  COURT_LENGTHS,
  COURT_WIDTH,
  getCourtBounds,
  rotateToOtherEnd,
} from '@/domain/court/dimensions';
import { LINEUP_SIZES } from '@/domain/format';
import {
  clampPoint,
  getDistance,
  isInsideBounds,
  roundToCentimetre,
  translatePoint,
} from '@/domain/geometry/points';
import { getPolylineLength } from '@/domain/geometry/polylines';
import type { Format } from '@/domain/schemas/common';
import type { Play, Point, Scene } from '@/domain/schemas/play';

import { reattachArrows, setTokenPositions } from './attachments';
import { isArrowType, MIN_ARROW_LENGTH } from './drawingTypes';
import { getActiveHalf } from './occupiedHalf';
import { createSceneState, getTokenPosition } from './sceneState';
import { transformPlay, transformScene } from './transformPlay';

const HALF_COURT_BOUNDS = getCourtBounds('THREE');
// In metres.
const HALF_COURT_OFFSET = COURT_LENGTHS.FIVE - COURT_LENGTHS.THREE;
const MIN_PLAYER_SPACING = 1;
const BORDER_SEARCH_STEP = 0.05;

function clampToHalfCourt(point: Point): Point {
  return clampPoint(point, HALF_COURT_BOUNDS);
}

/** Returns the point of the border nearest to `borderPoint` that is clear of `otherPlayers`. */
function findFreeBorderPoint(borderPoint: Point, otherPlayers: Point[]): Point {
  const isOnEndLine =
    borderPoint[0] === HALF_COURT_BOUNDS.minX || borderPoint[0] === HALF_COURT_BOUNDS.maxX;
  const borderDirection: Point = isOnEndLine ? [0, 1] : [1, 0];
  for (let distance = 0; distance <= COURT_WIDTH; distance += BORDER_SEARCH_STEP) {
    for (const signedDistance of [distance, -distance]) {
      const candidate = roundToCentimetre(
        clampToHalfCourt(translatePoint(borderPoint, borderDirection, signedDistance)),
      );
      if (otherPlayers.every((other) => getDistance(other, candidate) >= MIN_PLAYER_SPACING)) {
        return candidate;
      }
    }
  }
  return borderPoint;
}

function getClampedPositions(scene: Scene): Point[] {
  const { positions, ballIndex, holderIndex } = createSceneState(scene.tokens);
  const placedPlayers = positions.filter(
    (position, index) => index !== ballIndex && isInsideBounds(position, HALF_COURT_BOUNDS),
  );
  const clampedPositions = positions.map((position, index) => {
    if (index === ballIndex || isInsideBounds(position, HALF_COURT_BOUNDS)) {
      return clampToHalfCourt(position);
    }
    const borderPoint = findFreeBorderPoint(clampToHalfCourt(position), placedPlayers);
    placedPlayers.push(borderPoint);
    return borderPoint;
  });
  if (
    ballIndex !== null &&
    holderIndex !== null &&
    !isInsideBounds(getItem(positions, holderIndex), HALF_COURT_BOUNDS)
  ) {
    clampedPositions[ballIndex] = getItem(clampedPositions, holderIndex);
  }
  return clampedPositions;
}

function clampScene(scene: Scene): Scene {
  const clampedScene = setTokenPositions(
    transformScene(scene, clampToHalfCourt),
    getClampedPositions(scene),
  );
  const { drawings } = reattachArrows(scene, clampedScene, HALF_COURT_BOUNDS);
  return {
    ...clampedScene,
    drawings: drawings.filter(
      ({ type, points }) => !isArrowType(type) || getPolylineLength(points) >= MIN_ARROW_LENGTH,
    ),
  };
}

/** Moves a play to the court of `format`, keeping every position relative to the basket. */
export function switchFormat(
  play: Play,
  format: Format,
): { play: Play; clampedTokenCount: number } {
  if (format === play.format) return { play, clampedTokenCount: 0 };
  if (format === 'FIVE') {
    const { scenes } = transformPlay(play, ([x, y]) => [x + HALF_COURT_OFFSET, y]);
    return { play: { ...play, format, courtSide: 'RIGHT', scenes }, clampedTokenCount: 0 };
  }

  const isLeftHalf = getActiveHalf(play) === 'LEFT';
  const { scenes } = transformPlay(play, ([x, y]) =>
    isLeftHalf ? rotateToOtherEnd([x, y], 'THREE') : [x - HALF_COURT_OFFSET, y],
  );
  const clampedTokens = scenes
    .flatMap((scene) => scene.tokens)
    .filter((token) => !isInsideBounds(getTokenPosition(token), HALF_COURT_BOUNDS));
  return {
    play: { ...play, format, courtSide: 'RIGHT', scenes: scenes.map(clampScene) },
    clampedTokenCount: new Set(clampedTokens.map((token) => token.id)).size,
  };
}

/** Returns true if either side has more tokens than the play's format puts on court. */
export function hasExtraPlayers(play: Play): boolean {
  const { tokens } = getItem(play.scenes, 0);
  return ['OFFENCE', 'DEFENCE'].some(
    (kind) => tokens.filter((token) => token.kind === kind).length > LINEUP_SIZES[play.format],
  );
}
