import { isArrowType, isRunType } from '@/domain/actions/drawingTypes';
import { findMinimumIndex, getItem, getLastItem } from '@/domain/arrays';
import { convertToView, UNITS_PER_METRE } from '@/domain/court/courtView';
import { type DrawingLayout, layOutDrawings } from '@/domain/diagram/drawingLayout';
import { getHandlePoints, getTouchOutline } from '@/domain/diagram/selectionShapes';
import { getDrawnPositions, getTokenRadius, isTokenVisible } from '@/domain/diagram/tokenLayout';
import { findNearestIndex, getDistance } from '@/domain/geometry/points';
import { getNearestApproach } from '@/domain/geometry/polylines';
import type { Point } from '@/domain/schemas/play';

import { getResolvedToolScene, getScene, type ToolContext } from './tool';

export interface DrawingTarget {
  kind: 'drawing';
  drawingIndex: number;
  part: 'body' | 'start' | 'end';
}

type TouchTarget = { kind: 'token'; tokenIndex: number } | DrawingTarget;

/** In metres. A touch this near to the edge of a disc is on it, even where an arrow leaves it. */
const DISC_MARGIN = 0.05;
/** An arrow's head takes touches within this fraction of the touch radius. */
const HEAD_RADIUS_RATIO = 0.75;

/** Measured to each disc's edge, so that a ball at the shoulder leaves its holder easy to grab. */
function listDiscDistances(context: ToolContext, touch: Point): number[] {
  const { view, touchRadius } = context;
  const resolved = getResolvedToolScene(context);
  return getDrawnPositions(resolved, view).map((position, index) => {
    const { kind } = getItem(resolved.start.tokens, index);
    const discRadius = getTokenRadius(kind, view) / UNITS_PER_METRE;
    const distance = getDistance(position, touch);
    const isTouched =
      distance <= Math.max(touchRadius, discRadius) &&
      isTokenVisible(kind, convertToView(position, view), view);
    return isTouched ? distance - discRadius : Infinity;
  });
}

/** Returns the index of the nearest visible token whose touch target contains `touch`, or null. */
export function findTokenAt(context: ToolContext, touch: Point): number | null {
  return findMinimumIndex(listDiscDistances(context, touch), (distance) => distance);
}

/** A run's end is both its arrowhead and the point beyond it, where the end marker is. */
function getHeadDistance({ drawing, action, outline }: DrawingLayout, touch: Point): number {
  if (!isArrowType(drawing.type)) return Infinity;
  const runEnd = getLastItem(action && isRunType(action.type) ? action.path : outline);
  return Math.min(getDistance(getLastItem(outline), touch), getDistance(runEnd, touch));
}

/** A selected drawing's handle wins, then a token's disc, an arrow's head, a token nearby, a line. */
export function findTouchTarget(context: ToolContext, touch: Point): TouchTarget | null {
  const { view, touchRadius, selectedDrawingId } = context;
  const layouts = layOutDrawings(getResolvedToolScene(context), view);
  const findDrawing = (
    getLayoutDistance: (layout: DrawingLayout) => number,
    radius: number,
  ): number | null =>
    findMinimumIndex(layouts.map(getLayoutDistance), (distance) =>
      distance <= radius ? distance : Infinity,
    );

  const selectedIndex = getScene(context).drawings.findIndex(({ id }) => id === selectedDrawingId);
  const selectedLayout = layouts[selectedIndex];
  const handleIndex = selectedLayout
    ? findNearestIndex(getHandlePoints(selectedLayout), touch, touchRadius)
    : null;
  if (handleIndex !== null) {
    return {
      kind: 'drawing',
      drawingIndex: selectedIndex,
      part: handleIndex === 0 ? 'start' : 'end',
    };
  }

  const isOnDisc = listDiscDistances(context, touch).some((distance) => distance <= DISC_MARGIN);
  const headIndex = findDrawing(
    (layout) => getHeadDistance(layout, touch),
    HEAD_RADIUS_RATIO * touchRadius,
  );
  if (!isOnDisc && headIndex !== null) {
    return { kind: 'drawing', drawingIndex: headIndex, part: 'end' };
  }

  const tokenIndex = findTokenAt(context, touch);
  if (tokenIndex !== null) return { kind: 'token', tokenIndex };
  const drawingIndex = findDrawing(
    (layout) => getNearestApproach(getTouchOutline(layout, view), touch).distance,
    touchRadius,
  );
  return drawingIndex === null ? null : { kind: 'drawing', drawingIndex, part: 'body' };
}
