import { getItem, getLastItem } from '@/domain/arrays';
import { getPlayableBounds } from '@/domain/court/dimensions';
import { clampPoint, isSamePoint, roundToCentimetre } from '@/domain/geometry/points';
import { getPolylineLength, stopShortOfEnd, stretchPolyline } from '@/domain/geometry/polylines';
import type { Format } from '@/domain/schemas/common';
import type { DrawingSnapshot, Point } from '@/domain/schemas/play';

import { getDrawingOutline } from './drawingOutline';

// In metres.
/** How far short of a player a run that was dragged onto them stops. */
export const PLAYER_CLEARANCE = 1.1;
/** A player who is this near to where they would stop stands still. */
const MIN_STEP_LENGTH = 0.05;

export interface ActionPath {
  /** A dense polyline in metres. A standing screen or hand-off has two equal points. */
  path: Point[];
  length: number;
}

interface PathRequest {
  start: Point;
  aim: Point;
  stopsShort: boolean;
  format: Format;
}

/** Smoothing is most of the cost of resolving, and an edit moves the ends of few arrows. */
const lastPathByDrawing = new WeakMap<DrawingSnapshot, PathRequest & ActionPath>();

/** Returns a drawing's stored points, bent to run from `start` to `end`. */
export function bendPoints(points: Point[], start: Point, end: Point, format: Format): Point[] {
  if (isSamePoint(getItem(points, 0), start) && isSamePoint(getLastItem(points), end)) {
    return points;
  }
  const bounds = getPlayableBounds(format);
  const innerPoints = stretchPolyline(points, start, end).slice(1, -1);
  return [start, ...innerPoints.map((point) => clampPoint(point, bounds)), end];
}

function buildPath(drawing: DrawingSnapshot, request: PathRequest): Point[] {
  const { start, aim, stopsShort, format } = request;
  const points = bendPoints(drawing.points, start, aim, format);
  const outline = getDrawingOutline({ type: drawing.type, points });
  if (!stopsShort) return outline;
  const path = stopShortOfEnd(outline, PLAYER_CLEARANCE);
  if (getPolylineLength(path) < MIN_STEP_LENGTH) return [start, start];
  return [...path.slice(0, -1), roundToCentimetre(getLastItem(path))];
}

/** Returns the curve of an arrow from `start` to `aim`, or to `PLAYER_CLEARANCE` short of it. */
export function getActionPath(drawing: DrawingSnapshot, request: PathRequest): ActionPath {
  const lastPath = lastPathByDrawing.get(drawing);
  if (
    lastPath?.stopsShort === request.stopsShort &&
    lastPath.format === request.format &&
    isSamePoint(lastPath.start, request.start) &&
    isSamePoint(lastPath.aim, request.aim)
  ) {
    return lastPath;
  }
  const path = buildPath(drawing, request);
  const actionPath = { ...request, path, length: getPolylineLength(path) };
  lastPathByDrawing.set(drawing, actionPath);
  return actionPath;
}
