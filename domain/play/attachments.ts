import { getItem, getLastItem } from '@/domain/arrays';
import {
  type Bounds,
  clampPoint,
  getOffset,
  interpolatePoint,
  isSamePoint,
  roundToCentimetre,
  translatePoint,
} from '@/domain/geometry/points';
import { getLengthFractions, getPolylineLength } from '@/domain/geometry/polylines';
import type { Drawing, Point, Scene } from '@/domain/schemas/play';

import { isArrowType, isBallArrowType, MIN_ARROW_LENGTH } from './drawingTypes';
import {
  applyDrawing,
  ATTACH_RADIUS,
  createSceneState,
  findMovedToken,
  findPlayerAt,
  isBallAt,
  type SceneState,
} from './sceneState';

/** Moves a polyline's ends to `start` and `end`, and bends the points between them to suit. */
export function stretchPolyline(
  points: Point[],
  start: Point,
  end: Point,
  bounds: Bounds,
): Point[] {
  const startOffset = getOffset(getItem(points, 0), start);
  const endOffset = getOffset(getLastItem(points), end);
  const fractions = getLengthFractions(points);
  return points.map((point, index) => {
    const offset = interpolatePoint(startOffset, endOffset, getItem(fractions, index));
    return roundToCentimetre(clampPoint(translatePoint(point, offset), bounds));
  });
}

/** Returns the token at an arrow's end: a pass's receiver, or the loose ball that a cut collects. */
function findEndToken(state: SceneState, arrow: Drawing): number | null {
  const end = getLastItem(arrow.points);
  if (arrow.type === 'ARROW_DASHED') return findPlayerAt(state, end, ATTACH_RADIUS);
  const collectsBall =
    !isBallArrowType(arrow.type) &&
    state.holderIndex === null &&
    isBallAt(state, end, ATTACH_RADIUS);
  return collectsBall ? state.ballIndex : null;
}

/** The same moment of a scene, before and after an edit. */
interface StatePair {
  before: SceneState;
  after: SceneState;
}

/** Returns the new position of the token that `point` is attached to, or `point` if it has none. */
function followToken(point: Point, tokenIndex: number | null, { before, after }: StatePair): Point {
  if (tokenIndex === null) return point;
  const position = getItem(after.positions, tokenIndex);
  return isSamePoint(position, getItem(before.positions, tokenIndex)) ? point : position;
}

function reattachArrow(
  original: Drawing,
  edited: Drawing,
  atSceneStart: StatePair,
  atArrow: StatePair,
  bounds: Bounds,
): Drawing {
  const originalStart = getItem(original.points, 0);
  const editedStart = getItem(edited.points, 0);
  const editedEnd = getLastItem(edited.points);
  const startTokenIndex =
    findMovedToken(atArrow.before, original) ??
    findPlayerAt(atArrow.before, originalStart, ATTACH_RADIUS);
  // A second option starts where its player began the scene, although they have moved on.
  const start =
    startTokenIndex === null
      ? followToken(
          editedStart,
          findPlayerAt(atSceneStart.before, originalStart, ATTACH_RADIUS),
          atSceneStart,
        )
      : followToken(editedStart, startTokenIndex, atArrow);
  const end = followToken(editedEnd, findEndToken(atArrow.before, original), atArrow);
  if (start === editedStart && end === editedEnd) return edited;

  const points = stretchPolyline(edited.points, start, end, bounds);
  // An arrow that would collapse stays where it is, detached, so that it is not lost from sight.
  return getPolylineLength(points) < MIN_ARROW_LENGTH ? edited : { ...edited, points };
}

/**
 * Returns `edited` with each arrow end that was attached to a token in `original` still attached
 * to it. Both scenes have the same tokens and drawings, in the same order. The drawing with
 * `fixedDrawingId` keeps its edited points.
 */
export function reattachArrows(
  original: Scene,
  edited: Scene,
  bounds: Bounds,
  fixedDrawingId?: string,
): Scene {
  const atSceneStart = {
    before: createSceneState(original.tokens),
    after: createSceneState(edited.tokens),
  };
  let atArrow = atSceneStart;
  const drawings = edited.drawings.map((editedDrawing, index) => {
    if (!isArrowType(editedDrawing.type)) return editedDrawing;
    const originalDrawing = getItem(original.drawings, index);
    const drawing =
      editedDrawing.id === fixedDrawingId
        ? editedDrawing
        : reattachArrow(originalDrawing, editedDrawing, atSceneStart, atArrow, bounds);
    atArrow = {
      before: applyDrawing(atArrow.before, originalDrawing),
      after: applyDrawing(atArrow.after, drawing),
    };
    return drawing;
  });
  return { ...edited, drawings };
}

/** Returns `scene` with its tokens at `positions`, and its drawings unchanged. */
export function setTokenPositions(scene: Scene, positions: Point[]): Scene {
  const tokens = scene.tokens.map((token, index) => {
    const [x, y] = getItem(positions, index);
    return token.x === x && token.y === y ? token : { ...token, x, y };
  });
  return { ...scene, tokens };
}

/** Returns `scene` with its tokens at `positions`, and the attached arrow ends moved with them. */
export function moveTokens(scene: Scene, positions: Point[], bounds: Bounds): Scene {
  return reattachArrows(scene, setTokenPositions(scene, positions), bounds);
}
