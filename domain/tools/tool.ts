import { colourSwatches } from '@/constants/theme';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem, getLastItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { clampPoint, roundToCentimetre } from '@/domain/geometry/points';
import type { Drawing, DrawingType, Play, Point, Scene } from '@/domain/schemas/play';

export type ToolId = 'MOVE' | 'AUTO' | 'ERASER' | Exclude<DrawingType, 'TEXT'>;

/** In metres. A shorter sketch is dropped, and a shorter drag with Screen is a standing screen. */
export const MIN_ARROW_LENGTH = 0.5;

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

/** What follows the pointer while a drag is in progress. Points are in view units. */
export type DragPreview =
  | { kind: 'none' }
  | { kind: 'curve' | 'line' | 'rectangle' | 'circle'; snappedStart?: Point }
  | { kind: 'tokens'; tokenIndices: number[] }
  /** Each point moves by its weight, from 0 to 1, times the pointer's displacement. */
  | { kind: 'outline'; points: Point[]; weights: number[] };

export interface Tool {
  /** `start` is where the pointer went down, in metres. */
  getPreview(context: ToolContext, start: Point): DragPreview;
  /** `stroke` is the pointer's path in metres: for a tap, one point twice. Returns `context.play` if nothing changes. */
  applyStroke(context: ToolContext, stroke: Point[]): Play;
}

export function getScene({ play, sceneIndex }: ToolContext): Scene {
  return getItem(play.scenes, sceneIndex);
}

export function getResolvedToolScene({ play, sceneIndex }: ToolContext): ResolvedScene {
  return getResolvedScene(play, sceneIndex);
}

/** Returns the nearest point that can be stored: in view, and to the centimetre. */
export function fitToView(point: Point, view: CourtView): Point {
  return roundToCentimetre(clampPoint(point, view.playableBounds));
}
