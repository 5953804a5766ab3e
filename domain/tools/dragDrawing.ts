import { bendPoints } from '@/domain/actions/actionPath';
import { isArrowType } from '@/domain/actions/drawingTypes';
import { getItem, getLastItem } from '@/domain/arrays';
import { convertToView } from '@/domain/court/courtView';
import type { DrawingLayout } from '@/domain/diagram/drawingLayout';
import { getTouchOutline } from '@/domain/diagram/selectionShapes';
import { getBounds } from '@/domain/geometry/intersection';
import {
  type Bounds,
  clampPoint,
  roundToCentimetre,
  translatePoint,
} from '@/domain/geometry/points';
import { getLengthFractions, getPolylineLength } from '@/domain/geometry/polylines';
import type { DrawingSnapshot, Point } from '@/domain/schemas/play';

import type { DrawingTarget } from './hitTest';
import { type DragPreview, fitToView, MIN_ARROW_LENGTH, type ToolContext } from './tool';

// Dragging a drawing that moves nobody: a sketch, a shape, a freehand line or text.

type Part = DrawingTarget['part'];

/** A circle's start is its centre, so dragging that handle moves the whole circle. */
function isTranslation({ type }: DrawingSnapshot, part: Part): boolean {
  return part === 'body' || (part === 'start' && type === 'CIRCLE');
}

/** Moves `points` by as much of `offset` as takes none of them further outside `bounds`. */
function translateWithinBounds(points: Point[], offset: Point, bounds: Bounds): Point[] {
  const extent = getBounds(points);
  const allowedOffset = clampPoint(offset, {
    minX: Math.min(bounds.minX - extent.minX, 0),
    maxX: Math.max(bounds.maxX - extent.maxX, 0),
    minY: Math.min(bounds.minY - extent.minY, 0),
    maxY: Math.max(bounds.maxY - extent.maxY, 0),
  });
  return points.map((point) => roundToCentimetre(translatePoint(point, allowedOffset)));
}

/** Returns the drawing's new points, which stay in view. */
export function dragDrawing(
  { view }: ToolContext,
  drawing: DrawingSnapshot,
  part: Part,
  offset: Point,
): Point[] {
  const { points } = drawing;
  if (isTranslation(drawing, part)) {
    return translateWithinBounds(points, offset, view.playableBounds);
  }

  const moveEnd = (point: Point, endPart: Part): Point =>
    part === endPart ? fitToView(translatePoint(point, offset), view) : point;
  const start = moveEnd(getItem(points, 0), 'start');
  const end = moveEnd(getLastItem(points), 'end');
  const bentPoints = bendPoints(points, start, end, view.format).map(roundToCentimetre);
  return getPolylineLength(bentPoints) < MIN_ARROW_LENGTH ? points : bentPoints;
}

export function getDrawingDragPreview(
  { view }: ToolContext,
  layout: DrawingLayout,
  part: Part,
): DragPreview {
  const { drawing } = layout;
  const points = getTouchOutline(layout, view).map((point) => convertToView(point, view));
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
