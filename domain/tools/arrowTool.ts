import { getItem, getLastItem } from '@/domain/arrays';
import { convertToView } from '@/domain/court/courtView';
import { getDistance, roundToCentimetre } from '@/domain/geometry/points';
import {
  getDistanceToSegment,
  getPolylineLength,
  resamplePolyline,
} from '@/domain/geometry/polylines';
import { addDrawing } from '@/domain/play/drawingEdits';
import { type ArrowType, isBallArrowType, MIN_ARROW_LENGTH } from '@/domain/play/drawingTypes';
import {
  ATTACH_RADIUS,
  findPlayerAt,
  getEndState,
  type SceneState,
} from '@/domain/play/sceneState';
import type { Play, Point } from '@/domain/schemas/play';

import { simplifyStroke } from './simplifyStroke';
import { findEndSnap, findStartSnap, SNAP_RADIUS } from './snapping';
import { type DragPreview, fitToView, getScene, type Tool, type ToolContext } from './tool';

// In metres.
const SIMPLIFY_TOLERANCE = 0.16;
const MIN_STRAIGHT_TOLERANCE = 0.25;
/** One centimetre more than 1 m, so that the clearance survives rounding. */
const SCREEN_CLEARANCE = 1.01;
const SCREEN_SEARCH_STEP = 0.05;
/** A longer drag may stray further, by this fraction of its length, and still count as straight. */
const STRAIGHT_TOLERANCE_RATIO = 0.05;

function simplifyArrow(points: Point[]): Point[] {
  const start = getItem(points, 0);
  const end = getLastItem(points);
  const tolerance = Math.max(
    MIN_STRAIGHT_TOLERANCE,
    STRAIGHT_TOLERANCE_RATIO * getDistance(start, end),
  );
  const isNearlyStraight = points.every(
    (point) => getDistanceToSegment(point, start, end) <= tolerance,
  );
  return isNearlyStraight ? [start, end] : simplifyStroke(points, SIMPLIFY_TOLERANCE);
}

/** Starts `points` at `snap`, and drops the points near it, which would leave a hook. */
function snapFirstPoint(points: Point[], snap: Point | null): Point[] {
  if (!snap) return points;
  const firstClearIndex = points.findIndex(
    (point, index) => index > 0 && getDistance(point, snap) > SNAP_RADIUS,
  );
  return firstClearIndex === -1
    ? [snap, getLastItem(points)]
    : [snap, ...points.slice(firstClearIndex)];
}

/** Shortens a screen until its end is clear of every player but the screener. */
function stopClearOfPlayers(points: Point[], state: SceneState): Point[] {
  const screenerIndex = findPlayerAt(state, getItem(points, 0), ATTACH_RADIUS);
  const samples = resamplePolyline(
    points,
    Math.ceil(getPolylineLength(points) / SCREEN_SEARCH_STEP),
  );
  const lastClearIndex = samples.findLastIndex(
    (sample) =>
      findPlayerAt(state, sample, SCREEN_CLEARANCE, (_, index) => index !== screenerIndex) === null,
  );
  return samples.slice(0, Math.max(lastClearIndex, 1) + 1);
}

function buildArrowPoints(context: ToolContext, type: ArrowType, stroke: Point[]): Point[] {
  const state = getEndState(getScene(context));
  const fittedStroke = stroke.map((point) => fitToView(point, context.view));
  const fromStart = snapFirstPoint(
    fittedStroke,
    findStartSnap(context, state, type, getItem(stroke, 0)),
  );
  const endSnap = findEndSnap(context, state, type, getItem(fromStart, 0), getLastItem(fromStart));
  const points = snapFirstPoint([...fromStart].reverse(), endSnap).reverse();
  if (isBallArrowType(type)) return [getItem(points, 0), getLastItem(points)];
  return simplifyArrow(type === 'SCREEN' ? stopClearOfPlayers(points, state) : points);
}

export function createArrowTool(type: ArrowType): Tool {
  return {
    getPreview(context, start): DragPreview {
      const snap = findStartSnap(context, getEndState(getScene(context)), type, start);
      return {
        kind: isBallArrowType(type) ? 'line' : 'curve',
        snappedStart: snap ? convertToView(snap, context.view) : undefined,
      };
    },

    applyStroke(context, stroke): Play {
      const points = buildArrowPoints(context, type, stroke).map(roundToCentimetre);
      const length = Math.min(getPolylineLength(stroke), getPolylineLength(points));
      if (length < MIN_ARROW_LENGTH) return context.play;
      return addDrawing(context.play, context.sceneIndex, { type, ...context.style, points });
    },
  };
}
