import { formatPoint } from './pathData';
import type { Diagram, Shape } from './shapes';

/** Escapes text for HTML or SVG content and for quoted attribute values. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderAttribute(name: string, value: string | number | undefined): string {
  return value === undefined ? '' : ` ${name}="${escapeMarkup(String(value))}"`;
}

function renderShape(shape: Shape): string {
  switch (shape.kind) {
    case 'group':
      return `<g transform="translate(${formatPoint(shape.origin)})">${shape.shapes.map(renderShape).join('')}</g>`;
    case 'text': {
      const attributes = `x="${shape.x}" y="${shape.y}" font-size="${shape.fontSize}"`;
      return `<text ${attributes}${renderAttribute('fill', shape.fill)}>${escapeMarkup(shape.text)}</text>`;
    }
    case 'path': {
      const attributes =
        renderAttribute('fill', shape.fill) +
        renderAttribute('stroke', shape.stroke) +
        renderAttribute('stroke-width', shape.strokeWidth) +
        renderAttribute('stroke-dasharray', shape.dashArray?.join(' ')) +
        renderAttribute('opacity', shape.opacity);
      return `<path d="${shape.pathData}"${attributes}/>`;
    }
  }
}

/** Returns one SVG `<g>` element. Text inherits its font family from the page. */
export function renderShapes(shapes: Shape[]): string {
  const defaults =
    'fill="none" stroke-linecap="round" stroke-linejoin="round" text-anchor="middle" font-weight="700"';
  return `<g ${defaults}>${shapes.map(renderShape).join('')}</g>`;
}

/** Returns an `<svg>` element for use inside HTML. */
export function renderDiagram({ width, height, shapes }: Diagram): string {
  return `<svg viewBox="0 0 ${width} ${height}">${renderShapes(shapes)}</svg>`;
}
