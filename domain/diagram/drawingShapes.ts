import { colours } from '@/constants/theme';
import { isArrowType } from '@/domain/actions/drawingTypes';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { convertToView, type CourtView } from '@/domain/court/courtView';

import { buildArrowShapes } from './arrowShapes';
import { type DrawingLayout, layOutDrawings } from './drawingLayout';
import { formatPolyline } from './pathData';
import { mergePaths, type PathShape } from './shapes';

const THUMBNAIL_STROKE_SCALE = 1.6;
const SKETCH_OPACITY = 0.45;

/** Overrides how one drawing is painted. An `opacity` of 0 leaves it out. */
interface Emphasis {
  opacity?: number;
  colour?: string;
}

export function getStrokeWidth(drawingWidth: number, view: CourtView): number {
  return drawingWidth * view.symbolScale * (view.isThumbnail ? THUMBNAIL_STROKE_SCALE : 1);
}

function buildLineShapes(
  { drawing, outline }: DrawingLayout,
  stroke: string,
  view: CourtView,
): PathShape[] {
  const points = outline.map((point) => convertToView(point, view));
  const strokeWidth = getStrokeWidth(drawing.width, view);
  return isArrowType(drawing.type)
    ? buildArrowShapes(drawing.type, points, stroke, strokeWidth)
    : [{ kind: 'path', pathData: formatPolyline(points), stroke, strokeWidth }];
}

/** Returns every drawing but text, as one path for each style. */
export function buildDrawingShapes(
  resolved: ResolvedScene,
  view: CourtView,
  getEmphasis?: (layout: DrawingLayout) => Emphasis,
): PathShape[] {
  const shapes = layOutDrawings(resolved, view).flatMap((layout) => {
    const { drawing, action } = layout;
    const isLightSketch =
      !action && isArrowType(drawing.type) && resolved.actions.length > 0 && !view.isThumbnail;
    const {
      opacity = isLightSketch ? SKETCH_OPACITY : 1,
      colour = action?.isBlocked ? colours.warning : drawing.colour,
    } = getEmphasis?.(layout) ?? {};
    if (opacity === 0 || drawing.type === 'TEXT') return [];
    const lineShapes = buildLineShapes(layout, colour, view);
    return opacity === 1 ? lineShapes : lineShapes.map((shape) => ({ ...shape, opacity }));
  });
  return mergePaths(shapes);
}
