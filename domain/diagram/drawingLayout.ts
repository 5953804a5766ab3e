import { getDrawingOutline } from '@/domain/actions/drawingOutline';
import { isArrowType, isRunType } from '@/domain/actions/drawingTypes';
import { findAction, type ResolvedAction, type ResolvedScene } from '@/domain/actions/resolveScene';
import { canAct } from '@/domain/actions/sceneState';
import { getOptionalItem, getItem, getLastItem } from '@/domain/arrays';
import { type CourtView, UNITS_PER_METRE } from '@/domain/court/courtView';
import {
  getDirection,
  getDistance,
  getPerpendicular,
  isSamePoint,
  translatePoint,
} from '@/domain/geometry/points';
import {
  getDistanceToSegment,
  getPolylineLength,
  stretchPolyline,
  truncatePolyline,
} from '@/domain/geometry/polylines';
import type { DrawingSnapshot, Point } from '@/domain/schemas/play';

import { getDiscRadiusMetres, getEndMarkerRadius, listMovedPlayers } from './tokenLayout';

// In metres, at a `symbolScale` of 1.
const TIP_GAP = 0.1;
const SHARED_END_GAP = 0.3;
const LANE_WIDTH = 0.5;
/** How far an arrow must extend beyond its actor's disc for its head to show. */
const HEAD_LENGTH = 0.45;
/** In metres. Two arrow ends this close together are on one point. */
const SAME_END_RADIUS = 0.4;
/** In metres. A shorter arrow can lie near another without being parallel to it. */
const MIN_LANE_LENGTH = 1.5;

export interface DrawingLayout {
  drawing: DrawingSnapshot;
  action: ResolvedAction | undefined;
  /** The polyline, in metres, along which the drawing is painted and touched. */
  outline: Point[];
}

interface Disc {
  centre: Point;
  radius: number;
}

function isSameEnd(first: Point, second: Point): boolean {
  return getDistance(first, second) <= SAME_END_RADIUS;
}

/** Returns true if both actions are straight, and `inner` lies along `outer`. */
function isAlong(inner: ResolvedAction, outer: ResolvedAction): boolean {
  return (
    inner.path.length === 2 &&
    outer.path.length === 2 &&
    inner.length > MIN_LANE_LENGTH &&
    inner.path.every(
      (point) => getDistanceToSegment(point, getItem(outer.path, 0), outer.aim) <= SAME_END_RADIUS,
    )
  );
}

/** Moves straight actions along one line, such as a pass and its return, side by side. */
function moveToLane(action: ResolvedAction, actions: ResolvedAction[], view: CourtView): Point[] {
  const { path } = action;
  const parallelActions = actions.filter(
    (other) => isAlong(action, other) || isAlong(other, action),
  );
  const laneIndex = parallelActions.indexOf(action);
  if (laneIndex === -1 || parallelActions.length === 1) return path;

  const firstAction = getItem(parallelActions, 0);
  const normal = getPerpendicular(getDirection(getItem(firstAction.path, 0), firstAction.aim));
  const offset = (laneIndex - (parallelActions.length - 1) / 2) * LANE_WIDTH * view.symbolScale;
  return path.map((point) => translatePoint(point, normal, offset));
}

/** A player who stands still faces their target. */
function getFacingDirection({ path, aim, targetIndex, before }: ResolvedAction): Point {
  const start = getItem(path, 0);
  const focus = [aim, getOptionalItem(before.positions, targetIndex)].find(
    (point) => point && !isSamePoint(point, start),
  );
  return focus ? getDirection(start, focus) : [-1, 0];
}

function layOutAction(
  action: ResolvedAction,
  outline: Point[],
  coveredLength: number,
  view: CourtView,
): Point[] {
  const clearance = getDiscRadiusMetres(view) + TIP_GAP * view.symbolScale;
  const { type, length } = action;
  // A screen's bar is clear of the disc that arrives: behind it, or ahead if there is no room.
  if (type === 'SCREEN' || (type === 'HANDOFF' && length < clearance)) {
    if (length >= 2 * clearance) return truncatePolyline(outline, length - clearance);
    const extension = type === 'SCREEN' ? clearance : clearance + TIP_GAP * 2 * view.symbolScale;
    return [
      getItem(outline, 0),
      translatePoint(getLastItem(outline), getFacingDirection(action), extension),
    ];
  }
  const minLength = getDiscRadiusMetres(view) + HEAD_LENGTH * view.symbolScale;
  if (length >= minLength) {
    return truncatePolyline(outline, Math.max(length - coveredLength, minLength));
  }
  return [
    getItem(outline, 0),
    translatePoint(getItem(outline, 0), getFacingDirection(action), minLength),
  ];
}

function listDiscs(resolved: ResolvedScene, view: CourtView): Disc[] {
  const { start, end } = resolved;
  const tokenDiscs = start.positions
    .filter((_, index) => canAct(getItem(start.tokens, index)))
    .map((centre) => ({ centre, radius: getDiscRadiusMetres(view) }));
  const markerDiscs = listMovedPlayers(resolved).map((index) => ({
    centre: getItem(end.positions, index),
    radius: getEndMarkerRadius(view) / UNITS_PER_METRE,
  }));
  return [...tokenDiscs, ...markerDiscs];
}

function buildLayouts(resolved: ResolvedScene, view: CourtView): DrawingLayout[] {
  const discs = listDiscs(resolved, view);
  const layouts = resolved.scene.drawings.map((drawing, drawingIndex) => {
    const action = findAction(resolved, drawingIndex);
    const outline = action
      ? moveToLane(action, resolved.actions, view)
      : getDrawingOutline(drawing);
    return { drawing, action, outline, end: getLastItem(action?.path ?? outline) };
  });
  const arrows = layouts.filter(({ drawing }) => isArrowType(drawing.type));

  return layouts.map((layout) => {
    const { drawing, action, outline, end } = layout;
    if (!isArrowType(drawing.type)) return layout;
    const isEndShared = arrows.some((other) => other !== layout && isSameEnd(other.end, end));
    const coveredLength = Math.max(
      isEndShared ? SHARED_END_GAP * view.symbolScale : 0,
      ...discs.map((disc) => disc.radius + TIP_GAP - getDistance(disc.centre, end)),
    );
    if (action) {
      return { drawing, action, outline: layOutAction(action, outline, coveredLength, view) };
    }
    const length = getPolylineLength(outline);
    const visibleLength = Math.max(length - coveredLength, length / 2);
    return { drawing, action, outline: truncatePolyline(outline, visibleLength) };
  });
}

/** A bar is drawn clear of the screener's position, so their next run is bent to start at it. */
function startAtScreenBar(layout: DrawingLayout, earlierLayouts: DrawingLayout[]): DrawingLayout {
  const { action, outline } = layout;
  if (!action || !isRunType(action.type)) return layout;
  const previous = earlierLayouts.findLast(
    (other) => other.action?.actorIndex === action.actorIndex,
  );
  if (previous?.action?.type !== 'SCREEN' || previous.action.length === 0) return layout;
  const barCentre = getLastItem(previous.outline);
  return { ...layout, outline: stretchPolyline(outline, barCentre, getLastItem(outline)) };
}

/** The arrows, the letters, the names and each touch all need a scene's layout. */
const lastLayoutsByScene = new WeakMap<
  ResolvedScene,
  { symbolScale: number; layouts: DrawingLayout[] }
>();

/** Returns, in drawing order, where each drawing is painted so that no head or bar is hidden. */
export function layOutDrawings(resolved: ResolvedScene, view: CourtView): DrawingLayout[] {
  const lastResult = lastLayoutsByScene.get(resolved);
  if (lastResult?.symbolScale === view.symbolScale) return lastResult.layouts;
  const layouts = buildLayouts(resolved, view).map((layout, index, allLayouts) =>
    startAtScreenBar(layout, allLayouts.slice(0, index)),
  );
  lastLayoutsByScene.set(resolved, { symbolScale: view.symbolScale, layouts });
  return layouts;
}
