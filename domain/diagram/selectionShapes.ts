import { colours } from '@/constants/theme';
import { convertToView, type CourtView } from '@/domain/court/courtView';
import type { Drawing } from '@/domain/schemas/play';
import { getHandlePoints } from '@/domain/tools/hitTest';

import { getStrokeWidth, getViewOutline } from './drawingShapes';
import { formatCircle, formatPolyline } from './pathData';
import type { Shape } from './shapes';

// View units, at a `symbolScale` of 1.
const HIGHLIGHT_WIDTH = 12;
/** A handle is a ring that fits around a player, so that it hides no number. */
const HANDLE_RADIUS = 15;

/** Returns a highlight along the selected drawing, and a handle at each end that can be dragged. */
export function buildSelectionShapes(drawing: Drawing, view: CourtView): Shape[] {
  const highlight: Shape = {
    kind: 'path',
    pathData: formatPolyline(getViewOutline(drawing, view)),
    stroke: colours.accent,
    strokeWidth: getStrokeWidth(HIGHLIGHT_WIDTH, view),
    opacity: 0.2,
  };
  const handles = getHandlePoints(drawing).map((point): Shape => ({
    kind: 'path',
    pathData: formatCircle(convertToView(point, view), HANDLE_RADIUS * view.symbolScale),
    stroke: colours.accent,
    strokeWidth: getStrokeWidth(2, view),
  }));
  return [highlight, ...handles];
}
