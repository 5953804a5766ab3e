import type { Point } from '@/domain/schemas/play';

/** Strokes have round caps and joins. An absent `fill` or `stroke` is not painted. */
export interface PathShape {
  kind: 'path';
  pathData: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dashArray?: number[];
  opacity?: number;
}

/** Bold text, centred on `x`, with its baseline at `y`. */
export interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  fontSize: number;
  fill: string;
}

/** Shapes whose coordinates are relative to `origin`. */
export interface GroupShape {
  kind: 'group';
  origin: Point;
  shapes: Shape[];
}

export type Shape = PathShape | TextShape | GroupShape;

/** Shapes in paint order, in a `width` × `height` coordinate space. */
export interface Diagram {
  width: number;
  height: number;
  shapes: Shape[];
}
