import { getItem, getLastItem } from '@/domain/arrays';
import { smoothPolyline } from '@/domain/geometry/curves';
import { getDistance } from '@/domain/geometry/points';
import type { DrawingSnapshot, Point } from '@/domain/schemas/play';

import { isBallArrowType } from './drawingTypes';

const CIRCLE_SEGMENT_COUNT = 64;

export function getRectangleOutline(corner: Point, oppositeCorner: Point): Point[] {
  'worklet';
  return [
    corner,
    [oppositeCorner[0], corner[1]],
    oppositeCorner,
    [corner[0], oppositeCorner[1]],
    corner,
  ];
}

export function getCircleOutline(centre: Point, edgePoint: Point): Point[] {
  'worklet';
  const radius = getDistance(centre, edgePoint);
  const outline: Point[] = [];
  for (let index = 0; index <= CIRCLE_SEGMENT_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    outline.push([centre[0] + radius * Math.cos(angle), centre[1] + radius * Math.sin(angle)]);
  }
  return outline;
}

/** Returns the polyline, in metres, along which a drawing is painted, touched and played. */
export function getDrawingOutline({
  type,
  points,
}: Pick<DrawingSnapshot, 'type' | 'points'>): Point[] {
  const start = getItem(points, 0);
  const end = getLastItem(points);
  if (type === 'RECT') return getRectangleOutline(start, end);
  if (type === 'CIRCLE') return getCircleOutline(start, end);
  return isBallArrowType(type) ? [start, end] : smoothPolyline(points);
}
