import { getCircleOutline, getRectangleOutline } from '@/domain/actions/drawingOutline';
import { getItem, getLastItem } from '@/domain/arrays';
import { getOffset, translatePoint } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

import type { DragPreview } from './tool';

/** Returns the vector from where the pointer went down to where it is now. */
export function getStrokeOffset(stroke: Point[]): Point {
  'worklet';
  return stroke.length === 0 ? [0, 0] : getOffset(getItem(stroke, 0), getLastItem(stroke));
}

/** Returns the line to paint while a drag is in progress. All points are in view units. */
export function getPreviewOutline(preview: DragPreview, stroke: Point[]): Point[] {
  'worklet';
  if (stroke.length < 2 || preview.kind === 'none' || preview.kind === 'tokens') return [];
  if (preview.kind === 'outline') {
    const offset = getStrokeOffset(stroke);
    return preview.points.map((point, index) =>
      translatePoint(point, offset, getItem(preview.weights, index)),
    );
  }
  const start = preview.snappedStart ?? getItem(stroke, 0);
  const end = getLastItem(stroke);
  if (preview.kind === 'rectangle') return getRectangleOutline(start, end);
  if (preview.kind === 'circle') return getCircleOutline(start, end);
  return preview.kind === 'line' ? [start, end] : [start].concat(stroke.slice(1));
}
