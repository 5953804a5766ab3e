import { findMinimumIndex, getItem, getLastItem } from '@/domain/arrays';
import { convertToView, UNITS_PER_METRE } from '@/domain/court/courtView';
import { getTokenRadius, isTokenVisible } from '@/domain/diagram/tokenLayout';
import { findNearestIndex, getDistance } from '@/domain/geometry/points';
import { getDistanceToPolyline } from '@/domain/geometry/polylines';
import { getDrawingOutline } from '@/domain/play/drawingOutline';
import type { Drawing, Point } from '@/domain/schemas/play';

import type { DrawingPart } from './dragDrawing';
import { getDrawnPositions } from './snapping';
import { getScene, type ToolContext } from './tool';

type TouchTarget =
  { kind: 'token'; tokenIndex: number } | { kind: 'drawing'; drawing: Drawing; part: DrawingPart };

/** Returns the ends that can be dragged while `drawing` is selected. */
export function getHandlePoints({ type, points }: Drawing): Point[] {
  return type === 'FREEHAND' ? [] : [getItem(points, 0), getLastItem(points)];
}

/** Returns the index of the nearest visible token whose touch target contains `touch`, or null. */
export function findTokenAt(context: ToolContext, touch: Point): number | null {
  const { view, touchRadius } = context;
  const { tokens } = getScene(context);
  return findMinimumIndex(getDrawnPositions(context), (position, index) => {
    const { kind } = getItem(tokens, index);
    const discRadius = getTokenRadius(kind, view) / UNITS_PER_METRE;
    const distance = getDistance(position, touch);
    const isTouched =
      distance <= Math.max(touchRadius, discRadius) &&
      isTokenVisible(kind, convertToView(position, view), view);
    // Measured to the disc's edge, so that a ball at the shoulder leaves its holder easy to grab.
    return isTouched ? distance - discRadius : Infinity;
  });
}

function findDrawingAt(context: ToolContext, touch: Point): Drawing | null {
  const { drawings } = getScene(context);
  const index = findMinimumIndex(drawings, (drawing) => {
    const distance = getDistanceToPolyline(touch, getDrawingOutline(drawing));
    return distance <= context.touchRadius ? distance : Infinity;
  });
  return index === null ? null : getItem(drawings, index);
}

/** A handle of the selected drawing wins over a token, and a token over a drawing. */
export function findTouchTarget(context: ToolContext, touch: Point): TouchTarget | null {
  const selectedDrawing = getScene(context).drawings.find(
    ({ id }) => id === context.selectedDrawingId,
  );
  if (selectedDrawing) {
    const handleIndex = findNearestIndex(
      getHandlePoints(selectedDrawing),
      touch,
      context.touchRadius,
    );
    if (handleIndex !== null) {
      return {
        kind: 'drawing',
        drawing: selectedDrawing,
        part: handleIndex === 0 ? 'start' : 'end',
      };
    }
  }
  const tokenIndex = findTokenAt(context, touch);
  if (tokenIndex !== null) return { kind: 'token', tokenIndex };
  const drawing = findDrawingAt(context, touch);
  return drawing && { kind: 'drawing', drawing, part: 'body' };
}
