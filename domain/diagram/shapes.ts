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

/** From the middle of a digit to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35;

export function buildTextShape(
  text: string,
  centre: Point,
  fontSize: number,
  fill: string,
): TextShape {
  return {
    kind: 'text',
    text,
    x: centre[0],
    y: centre[1] + fontSize * BASELINE_OFFSET,
    fontSize,
    fill,
  };
}

/** Joins the paths of each style into the first of them. On Android each shape is costly to mount. */
export function mergePaths(shapes: PathShape[]): PathShape[] {
  const shapesByStyle = new Map<string, PathShape>();
  for (const shape of shapes) {
    const { fill, stroke, strokeWidth, dashArray, opacity } = shape;
    const style = [fill, stroke, strokeWidth, dashArray?.join(), opacity].join(' ');
    const pathData = (shapesByStyle.get(style)?.pathData ?? '') + shape.pathData;
    shapesByStyle.set(style, { ...shape, pathData });
  }
  return [...shapesByStyle.values()];
}
