import { colours } from '@/constants/theme';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem, getLastItem } from '@/domain/arrays';
import { convertToCourt, convertToView, type CourtView } from '@/domain/court/courtView';
import type { Point } from '@/domain/schemas/play';

import { type DrawingLayout, layOutDrawings } from './drawingLayout';
import { getStrokeWidth } from './drawingShapes';
import { layOutText } from './labels';
import { formatCircle, formatPolyline } from './pathData';
import { mergePaths, type PathShape } from './shapes';

// View units, at a `symbolScale` of 1.
const HIGHLIGHT_WIDTH = 12;
/** A handle is a ring that fits around a player, so that it hides no number. */
const HANDLE_RADIUS = 15;

/** Returns the line, in metres, that a touch or the eraser must reach: for text, its midline. */
export function getTouchOutline({ drawing, outline }: DrawingLayout, view: CourtView): Point[] {
  if (drawing.type !== 'TEXT') return outline;
  const { centre, width } = layOutText(drawing, view);
  return [-width / 2, width / 2].map((x) => convertToCourt([centre[0] + x, centre[1]], view));
}

/** Returns the start and the end of a shape or a sketch, which can be dragged while it is selected. */
export function getHandlePoints({ drawing: { type, points }, action }: DrawingLayout): Point[] {
  const hasHandles = !action && type !== 'FREEHAND' && type !== 'TEXT';
  return hasHandles ? [getItem(points, 0), getLastItem(points)] : [];
}

/** Returns a highlight along the selected drawing, and its handles if they can be dragged. */
export function buildSelectionShapes(
  resolved: ResolvedScene,
  drawingIndex: number,
  view: CourtView,
  hasHandles = true,
): PathShape[] {
  const layout = getItem(layOutDrawings(resolved, view), drawingIndex);
  const highlight: PathShape = {
    kind: 'path',
    pathData: formatPolyline(
      getTouchOutline(layout, view).map((point) => convertToView(point, view)),
    ),
    stroke: colours.ball,
    strokeWidth: getStrokeWidth(HIGHLIGHT_WIDTH, view),
    opacity: 0.35,
  };
  if (!hasHandles) return [highlight];
  const handles = getHandlePoints(layout).map((point): PathShape => ({
    kind: 'path',
    pathData: formatCircle(convertToView(point, view), HANDLE_RADIUS * view.symbolScale),
    stroke: colours.accent,
    strokeWidth: getStrokeWidth(2, view),
  }));
  return [highlight, ...mergePaths(handles)];
}
