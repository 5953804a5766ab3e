import { getItem } from '@/domain/arrays';
import { COURT_WIDTH, getCourtBounds } from '@/domain/court/dimensions';
import {
  clampPoint,
  getDistance,
  isInsideBounds,
  isSamePoint,
  roundToCentimetre,
  translatePoint,
} from '@/domain/geometry/points';
import { getPolylineLength } from '@/domain/geometry/polylines';
import type { Drawing, Point, Scene } from '@/domain/schemas/play';

import { reattachArrows, setTokenPositions, stretchPolyline } from './attachments';
import { isArrowType, MIN_ARROW_LENGTH } from './drawingTypes';
import {
  createSceneState,
  getEndState,
  getMovedPlayerIndices,
  getTokenPosition,
} from './sceneState';
import { transformScene } from './transformPlay';

const HALF_COURT_BOUNDS = getCourtBounds('THREE');
// In metres.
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

/** Clamping can flatten a drawing that is wholly outside the court into a point. */
function isCollapsed({ type, points }: Drawing): boolean {
  const length = getPolylineLength(points);
  return isArrowType(type) ? length < MIN_ARROW_LENGTH : length === 0;
}

/** Stretches the player's last movement, if they have one, to `end`. */
function setMovementEnd(scene: Scene, playerIndex: number, end: Point): Scene {
  const movement = scene.drawings[getMovedPlayerIndices(scene).lastIndexOf(playerIndex)];
  if (!movement) return scene;
  const start = getItem(movement.points, 0);
  const points = stretchPolyline(movement.points, start, end, HALF_COURT_BOUNDS);
  const drawings = scene.drawings.map((other) =>
    other === movement ? { ...other, points } : other,
  );
  return reattachArrows(scene, { ...scene, drawings }, HALF_COURT_BOUNDS, movement.id);
}

function clampScene(scene: Scene, nextScene: Scene | undefined): Scene {
  let clampedScene = reattachArrows(
    scene,
    setTokenPositions(transformScene(scene, clampToHalfCourt), getClampedPositions(scene)),
    HALF_COURT_BOUNDS,
  );

  // A movement that led to a player's position in the next scene follows them along the border.
  if (nextScene) {
    const nextPositions = getClampedPositions(nextScene);
    for (const [index, end] of getEndState(scene).positions.entries()) {
      const isContinued = isSamePoint(end, getTokenPosition(getItem(nextScene.tokens, index)));
      if (isContinued && !isInsideBounds(end, HALF_COURT_BOUNDS)) {
        clampedScene = setMovementEnd(clampedScene, index, getItem(nextPositions, index));
      }
    }
  }
  return {
    ...clampedScene,
    drawings: clampedScene.drawings.filter((drawing) => !isCollapsed(drawing)),
  };
}

/** Moves everything outside the 3x3 court to its border. Each token is counted once. */
export function clampScenes(scenes: Scene[]): { scenes: Scene[]; clampedTokenCount: number } {
  const clampedTokens = scenes
    .flatMap((scene) => scene.tokens)
    .filter((token) => !isInsideBounds(getTokenPosition(token), HALF_COURT_BOUNDS));
  return {
    scenes: scenes.map((scene, index) => clampScene(scene, scenes[index + 1])),
    clampedTokenCount: new Set(clampedTokens.map((token) => token.id)).size,
  };
}
