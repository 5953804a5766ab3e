import { getItem, getLastItem } from '@/domain/arrays';
import { convertToView, type CourtView, UNITS_PER_METRE } from '@/domain/court/courtView';
import { getDistance } from '@/domain/geometry/points';
import { getPolylineLength, truncatePolyline } from '@/domain/geometry/polylines';
import { getDrawingOutline } from '@/domain/play/drawingOutline';
import { isArrowType } from '@/domain/play/drawingTypes';
import { createSceneState, findPlayerAt, type SceneState } from '@/domain/play/sceneState';
import type { DrawingSnapshot, Point, SceneSnapshot } from '@/domain/schemas/play';

import { buildArrowShapes } from './arrowShapes';
import { formatPolyline } from './pathData';
import type { Shape } from './shapes';
import { getTokenRadius } from './tokenLayout';

const ARROWHEAD_GAP = 2;
const THUMBNAIL_STROKE_SCALE = 1.6;

export function getViewOutline(drawing: DrawingSnapshot, view: CourtView): Point[] {
  return getDrawingOutline(drawing).map((point) => convertToView(point, view));
}

export function getStrokeWidth(drawingWidth: number, view: CourtView): number {
  return drawingWidth * view.symbolScale * (view.isThumbnail ? THUMBNAIL_STROKE_SCALE : 1);
}

/** Returns the length, in view units, of an arrow's end that a player's disc would cover. */
function getCoveredLength(end: Point, state: SceneState, view: CourtView): number {
  const clearance = getTokenRadius('OFFENCE', view) + ARROWHEAD_GAP;
  const playerIndex = findPlayerAt(state, end, clearance / UNITS_PER_METRE);
  if (playerIndex === null) return 0;
  return clearance - getDistance(end, getItem(state.positions, playerIndex)) * UNITS_PER_METRE;
}

export function buildDrawingShapes(
  scene: Pick<SceneSnapshot, 'tokens' | 'drawings'>,
  view: CourtView,
): Shape[] {
  const state = createSceneState(scene.tokens);
  return scene.drawings.flatMap((drawing): Shape[] => {
    const outline = getViewOutline(drawing, view);
    const strokeWidth = getStrokeWidth(drawing.width, view);
    if (!isArrowType(drawing.type)) {
      return [
        { kind: 'path', pathData: formatPolyline(outline), stroke: drawing.colour, strokeWidth },
      ];
    }
    const length = getPolylineLength(outline);
    const visibleLength = Math.max(
      length - getCoveredLength(getLastItem(drawing.points), state, view),
      length / 2,
    );
    return buildArrowShapes(
      drawing.type,
      truncatePolyline(outline, visibleLength),
      drawing.colour,
      strokeWidth,
    );
  });
}
