import { fontFamilies } from '@/constants/theme';
import type { PathShape, Shape } from '@/domain/diagram/shapes';
import type { Picture, TextLine } from '@/domain/picture/picture';
import type { Capture } from '@/services/capture/capture';

function paintPath(context: CanvasRenderingContext2D, shape: PathShape): void {
  const path = new Path2D(shape.pathData);
  context.globalAlpha = shape.opacity ?? 1;
  if (shape.fill) {
    context.fillStyle = shape.fill;
    context.fill(path);
  }
  if (shape.stroke) {
    context.strokeStyle = shape.stroke;
    context.lineWidth = shape.strokeWidth ?? 1;
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.setLineDash(shape.dashArray ?? []);
    context.stroke(path);
  }
}

function paintShapes(context: CanvasRenderingContext2D, shapes: Shape[]): void {
  for (const shape of shapes) {
    context.save();
    if (shape.kind === 'path') {
      paintPath(context, shape);
    } else if (shape.kind === 'group') {
      context.translate(...shape.origin);
      paintShapes(context, shape.shapes);
    } else {
      context.font = `${shape.fontSize}px ${fontFamilies.bold}`;
      context.fillStyle = shape.fill;
      context.textAlign = 'center';
      context.fillText(shape.text, shape.x, shape.y);
    }
    context.restore();
  }
}

function paintLine(context: CanvasRenderingContext2D, line: TextLine): void {
  context.font = `${line.fontSize}px ${fontFamilies[line.weight]}`;
  context.fillStyle = line.colour;
  context.textAlign = line.align;
  context.textBaseline = 'middle';
  const x = line.align === 'center' ? line.x + line.width / 2 : line.x;
  context.fillText(line.text, x, line.y + line.height / 2);
}

async function capturePng(picture: Picture): Promise<string> {
  await Promise.all(
    Object.values(fontFamilies).map((family) => document.fonts.load(`1em ${family}`)),
  );
  const canvas = document.createElement('canvas');
  canvas.width = picture.width;
  canvas.height = picture.height;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');
  context.textRendering = 'geometricPrecision';

  context.fillStyle = picture.backgroundColour ?? 'transparent';
  context.fillRect(0, 0, picture.width, picture.height);
  for (const { diagram, x, y, width } of picture.diagrams) {
    const scale = width / diagram.width;
    context.save();
    context.setTransform(scale, 0, 0, scale, x, y);
    context.beginPath();
    context.rect(0, 0, diagram.width, diagram.height);
    context.clip();
    paintShapes(context, diagram.shapes);
    context.restore();
  }
  for (const line of picture.lines) paintLine(context, line);
  return canvas.toDataURL().replace('data:image/png;base64,', '');
}

/** Paints pictures on a canvas, where the native app captures a view. */
export const canvasCapture: Capture = { Host: () => null, capturePng };
