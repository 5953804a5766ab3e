import { getItem, getLastItem } from '@/domain/arrays';
import { convertToView } from '@/domain/court/courtView';
import { getPlayableBounds } from '@/domain/court/dimensions';
import { getViewOutline } from '@/domain/diagram/drawingShapes';
import { getBounds } from '@/domain/geometry/intersection';
import {
  type Bounds,
  clampPoint,
  roundToCentimetre,
  translatePoint,
} from '@/domain/geometry/points';
import { getLengthFractions, getPolylineLength } from '@/domain/geometry/polylines';
import { reattachArrows, stretchPolyline } from '@/domain/play/attachments';
import { isArrowType, MIN_ARROW_LENGTH } from '@/domain/play/drawingTypes';
import { replaceScene } from '@/domain/play/replaceScene';
import { getEndState } from '@/domain/play/sceneState';
import type { Drawing, Play, Point } from '@/domain/schemas/play';

import { findEndSnap, findStartSnap } from './snapping';
import { type DragPreview, fitToView, getScene, type ToolContext } from './tool';

export type DrawingPart = 'body' | 'start' | 'end';

/** A circle's start is its centre, so dragging that handle moves the whole circle. */
function isTranslation(drawing: Drawing, part: DrawingPart): boolean {
  return part === 'body' || (part === 'start' && drawing.type === 'CIRCLE');
}

/** Moves `points` by as much of `offset` as keeps them all inside `bounds`. */
function translateWithinBounds(points: Point[], offset: Point, bounds: Bounds): Point[] {
  const extent = getBounds(points);
  const allowedOffset = clampPoint(offset, {
    minX: bounds.minX - extent.minX,
    maxX: bounds.maxX - extent.maxX,
    minY: bounds.minY - extent.minY,
    maxY: bounds.maxY - extent.maxY,
  });
  return points.map((point) => roundToCentimetre(translatePoint(point, allowedOffset)));
}

/** Returns where a dragged end lands. An arrow's end snaps as it does while it is drawn. */
function getDroppedEnd(
  context: ToolContext,
  drawing: Drawing,
  part: DrawingPart,
  offset: Point,
): Point {
  const { type, points } = drawing;
  const start = getItem(points, 0);
  const point = fitToView(
    translatePoint(part === 'start' ? start : getLastItem(points), offset),
    context.view,
  );
  if (!isArrowType(type)) return point;
  const scene = getScene(context);
  const state = getEndState({
    ...scene,
    drawings: scene.drawings.slice(0, scene.drawings.indexOf(drawing)),
  });
  const snap =
    part === 'start'
      ? findStartSnap(context, state, type, point)
      : findEndSnap(context, state, type, start, point);
  return snap ?? point;
}

export function dragDrawing(
  context: ToolContext,
  drawing: Drawing,
  part: DrawingPart,
  offset: Point,
): Play {
  const { play, sceneIndex } = context;
  const scene = getScene(context);
  const bounds = getPlayableBounds(play.format);
  const setPoints = (points: Point[]): typeof scene => ({
    ...scene,
    drawings: scene.drawings.map((other) => (other === drawing ? { ...drawing, points } : other)),
  });
  if (isTranslation(drawing, part)) {
    return replaceScene(
      play,
      sceneIndex,
      setPoints(translateWithinBounds(drawing.points, offset, bounds)),
    );
  }

  const droppedEnd = getDroppedEnd(context, drawing, part, offset);
  const start = part === 'start' ? droppedEnd : getItem(drawing.points, 0);
  const end = part === 'end' ? droppedEnd : getLastItem(drawing.points);
  const points = stretchPolyline(drawing.points, start, end, bounds);
  if (getPolylineLength(points) < MIN_ARROW_LENGTH) return play;
  return replaceScene(
    play,
    sceneIndex,
    reattachArrows(scene, setPoints(points), bounds, drawing.id),
  );
}

export function getDrawingDragPreview(
  { view }: ToolContext,
  drawing: Drawing,
  part: DrawingPart,
): DragPreview {
  const points = getViewOutline(drawing, view);
  if (isTranslation(drawing, part)) {
    return { kind: 'outline', points, weights: points.map(() => 1) };
  }
  if (isArrowType(drawing.type)) {
    const weights = getLengthFractions(points).map((fraction) =>
      part === 'end' ? fraction : 1 - fraction,
    );
    return { kind: 'outline', points, weights };
  }
  const fixedEnd = part === 'end' ? getItem(drawing.points, 0) : getLastItem(drawing.points);
  return {
    kind: drawing.type === 'RECT' ? 'rectangle' : 'circle',
    snappedStart: convertToView(fixedEnd, view),
  };
}
