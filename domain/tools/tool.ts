import { colourSwatches } from '@/constants/theme';
import { getItem, getLastItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { clampPoint, roundToCentimetre } from '@/domain/geometry/points';
import type { Drawing, DrawingType, Play, Point, Scene } from '@/domain/schemas/play';

export type ToolId = 'MOVE' | 'AUTO' | 'ERASER' | DrawingType;

export type DrawingStyle = Pick<Drawing, 'colour' | 'width'>;

export const DEFAULT_DRAWING_STYLE: DrawingStyle = {
  colour: getLastItem(colourSwatches).hex,
  width: 2,
};

export interface ToolContext {
  play: Play;
  sceneIndex: number;
  view: CourtView;
  style: DrawingStyle;
  selectedDrawingId: string | null;
  /** Half of the minimum touch target, in metres at the current zoom. */
  touchRadius: number;
}

/** What follows the finger while a drag is in progress. Points are in view units. */
export type DragPreview =
  | { kind: 'none' }
  | { kind: 'curve' | 'line' | 'rectangle' | 'circle'; snappedStart?: Point }
  | { kind: 'tokens'; tokenIndices: number[] }
  /** Each point moves by its weight, from 0 to 1, times the finger's displacement. */
  | { kind: 'outline'; points: Point[]; weights: number[] };

export interface Tool {
  /** `start` is where the finger went down, in metres. */
  getPreview(context: ToolContext, start: Point): DragPreview;
  /** `stroke` is the finger's path, in metres. Returns `context.play` if nothing changes. */
  applyStroke(context: ToolContext, stroke: Point[]): Play;
}

export function getScene({ play, sceneIndex }: ToolContext): Scene {
  return getItem(play.scenes, sceneIndex);
}

/** Returns the nearest point that can be stored: in view, and to the centimetre. */
export function fitToView(point: Point, view: CourtView): Point {
  return roundToCentimetre(clampPoint(point, view.playableBounds));
}
