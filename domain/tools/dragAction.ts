import { isBallArrowType } from '@/domain/actions/drawingTypes';
import type { ResolvedAction } from '@/domain/actions/resolveScene';
import { getItem, getLastItem, listFractions } from '@/domain/arrays';
import { convertToView } from '@/domain/court/courtView';
import { clampValue, translatePoint } from '@/domain/geometry/points';
import { getNearestApproach, samplePolyline } from '@/domain/geometry/polylines';
import type { Drawing, DrawingSnapshot, Point } from '@/domain/schemas/play';

import type { DrawingTarget } from './hitTest';
import { getStrokeOffset } from './previewOutline';
import { readDrag } from './readDrag';
import { simplifyArrow } from './simplifyStroke';
import { type DragPreview, fitToView, type ToolContext } from './tool';

// Dragging an action changes its end or bends it. Its start stays with its actor.

type Part = DrawingTarget['part'];

const SAMPLE_FRACTIONS = listFractions(40);
/** A bend's apex stays this fraction of the length from each end. */
const MIN_APEX_FRACTION = 0.2;

/** A pass is always straight, and a standing screen has no line to bend. */
function isEndDrag({ type, length }: ResolvedAction, part: Part): boolean {
  return part === 'end' || isBallArrowType(type) || length === 0;
}

/** Returns how much of the pointer's displacement each of `SAMPLE_FRACTIONS` follows. */
function getDragWeights(action: ResolvedAction, part: Part, touch: Point): number[] {
  if (isEndDrag(action, part)) return SAMPLE_FRACTIONS;
  const touchFraction = getNearestApproach(action.path, touch).pathLength / action.length;
  const apex = clampValue(touchFraction, MIN_APEX_FRACTION, 1 - MIN_APEX_FRACTION);
  return SAMPLE_FRACTIONS.map(
    (fraction) => 1 - ((fraction - apex) / (fraction < apex ? apex : 1 - apex)) ** 2,
  );
}

export function getActionDragPreview(
  { view }: ToolContext,
  action: ResolvedAction,
  part: Part,
  touch: Point,
): DragPreview {
  const points = samplePolyline(action.path, SAMPLE_FRACTIONS).map((point) =>
    convertToView(point, view),
  );
  return { kind: 'outline', points, weights: getDragWeights(action, part, touch) };
}

/** Returns the changes to `drawing`. A dragged end takes a target as it does when it is drawn. */
export function dragAction(
  { view }: ToolContext,
  drawing: Drawing,
  action: ResolvedAction,
  part: Part,
  pointerPath: Point[],
): Partial<DrawingSnapshot> {
  const { type, timing, path, aim, actorIndex, before } = action;
  const start = getItem(path, 0);
  const offset = getStrokeOffset(pointerPath);
  const weights = getDragWeights(action, part, getItem(pointerPath, 0));
  const draggedPoints = samplePolyline(path, SAMPLE_FRACTIONS)
    .map((point, index) => fitToView(translatePoint(point, offset, getItem(weights, index)), view))
    .slice(1);
  if (!isEndDrag(action, part)) {
    return { points: simplifyArrow([start, ...draggedPoints.slice(0, -1), aim]) };
  }

  const stroke = isBallArrowType(type)
    ? [start, fitToView(getLastItem(pointerPath), view)]
    : [start, ...draggedPoints];
  const drag = { state: before, view, actor: { tokenIndex: actorIndex, point: start }, stroke };
  const [redrawn, secondDrawing] = readDrag(drag, type, drawing);
  if (!redrawn?.action || secondDrawing) return {};
  // A screen that is moved to open floor is still for the same teammate.
  const keptTargetId = type === 'SCREEN' ? drawing.action?.targetId : null;
  const targetId = redrawn.action.targetId ?? keptTargetId ?? null;
  return { points: redrawn.points, action: { ...redrawn.action, targetId, timing } };
}
