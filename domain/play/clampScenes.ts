import { isBallArrowType } from '@/domain/actions/drawingTypes';
import { findPreviousSceneIndex } from '@/domain/actions/resolvePlay';
import { canAct, getTokenPosition } from '@/domain/actions/sceneState';
import { getOptionalItem, getLastItem } from '@/domain/arrays';
import { COURT_WIDTH, getCourtBounds } from '@/domain/court/dimensions';
import { getBounds } from '@/domain/geometry/intersection';
import {
  clampPoint,
  getDistance,
  isInsideBounds,
  roundToCentimetre,
  translatePoint,
} from '@/domain/geometry/points';
import { getPolylineLength } from '@/domain/geometry/polylines';
import type { Drawing, Point, Scene, Token } from '@/domain/schemas/play';

import { setTokenPosition } from './sceneStarts';

const HALF_COURT_BOUNDS = getCourtBounds('THREE');
// In metres.
const MIN_PLAYER_SPACING = 1;
const BORDER_SEARCH_STEP = 0.25;
const MIN_VISIBLE_LENGTH = 0.5;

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

function isOffCourt(point: Point): boolean {
  return !isInsideBounds(point, HALF_COURT_BOUNDS);
}

/** Where each player is at one point of the clamped play, by token id. */
type PlayerPositions = Map<string, Point>;

/** Records that a player goes to `point`, or to a free point of the border, and returns where. */
function placePlayer(positions: PlayerPositions, playerId: string, point: Point): Point {
  positions.delete(playerId);
  const position = isOffCourt(point)
    ? findFreeBorderPoint(clampToHalfCourt(point), [...positions.values()])
    : point;
  positions.set(playerId, position);
  return position;
}

/** `setScenes` derives every start but those of the first scene and the overridden ones. */
function clampTokens(tokens: Token[], positions: PlayerPositions): Token[] {
  const placedPlayers = tokens.filter(
    (token) =>
      canAct(token) &&
      (token.hasPositionOverride || !(token.assignment || positions.has(token.id))),
  );
  for (const player of placedPlayers) positions.set(player.id, getTokenPosition(player));
  return tokens.map((token) => {
    const point = getTokenPosition(token);
    return setTokenPosition(
      token,
      placedPlayers.includes(token)
        ? placePlayer(positions, token.id, point)
        : clampToHalfCourt(point),
    );
  });
}

/** Moves `points`, which are wholly outside the court, just inside its border. */
function translateOntoCourt(points: Point[]): Point[] {
  const { minX, maxX, minY, maxY } = getBounds(points);
  const offset = clampPoint([0, 0], {
    minX: HALF_COURT_BOUNDS.minX - minX,
    maxX: HALF_COURT_BOUNDS.maxX - maxX,
    minY: HALF_COURT_BOUNDS.minY - minY,
    maxY: HALF_COURT_BOUNDS.maxY - maxY,
  });
  return points.map((point) => roundToCentimetre(clampToHalfCourt(translatePoint(point, offset))));
}

function clampDrawing(drawing: Drawing, positions: PlayerPositions): Drawing {
  const { type, action } = drawing;
  const points = drawing.points.map(clampToHalfCourt);
  if (!action) {
    const isFlattened = getPolylineLength(points) < MIN_VISIBLE_LENGTH;
    return { ...drawing, points: isFlattened ? translateOntoCourt(drawing.points) : points };
  }
  if (isBallArrowType(type) || action.isAnchored) return { ...drawing, points };
  const end = placePlayer(positions, action.actorId, getLastItem(drawing.points));
  return { ...drawing, points: [...points.slice(0, -1), end] };
}

/** Moves everything outside the 3x3 court to its border, with players clear of each other. */
export function clampScenes(scenes: Scene[]): Scene[] {
  const endPositions: PlayerPositions[] = [];
  return scenes.map((scene, sceneIndex) => {
    const positions = new Map(
      getOptionalItem(endPositions, findPreviousSceneIndex({ scenes }, sceneIndex)),
    );
    endPositions.push(positions);
    const tokens = clampTokens(scene.tokens, positions);
    const drawings = scene.drawings.map((drawing) => clampDrawing(drawing, positions));
    return { ...scene, tokens, drawings };
  });
}

export interface ClampCounts {
  clampedTokenCount: number;
  /** The clamped tokens that are not balls or cones. */
  clampedPlayerCount: number;
  clampedDrawingCount: number;
}

/** Counts what `clampScenes` moves. A token counts once, and an assigned defender not at all. */
export function countClampedItems(scenes: Scene[]): ClampCounts {
  const tokens = scenes
    .flatMap((scene) => scene.tokens)
    .filter((token) => !token.assignment && isOffCourt(getTokenPosition(token)));
  return {
    clampedTokenCount: new Set(tokens.map(({ id }) => id)).size,
    clampedPlayerCount: new Set(tokens.filter(canAct).map(({ id }) => id)).size,
    clampedDrawingCount: scenes
      .flatMap((scene) => scene.drawings)
      .filter(({ points }) => points.some(isOffCourt)).length,
  };
}
