import { colours } from '@/constants/theme';
import { ARROW_LEGEND } from '@/domain/actions/drawingTypes';
import { buildArrowIcon } from '@/domain/diagram/arrowShapes';
import { renderShapes } from '@/domain/diagram/svgMarkup';

import type { PageLayout } from './pageLayout';

/** Renders one page when called, so that a long document can be built in time slices. */
export type PageRenderer = () => string;

/** Defines the legend's icons once for the whole document. */
export function renderLegendSymbols(): string {
  const symbols = ARROW_LEGEND.map(({ type }) => {
    const { width, height, shapes } = buildArrowIcon(type, colours.foreground);
    return `<symbol id="${type}" viewBox="0 0 ${width} ${height}">${renderShapes(shapes)}</symbol>`;
  });
  return `<svg class="symbols">${symbols.join('')}</svg>`;
}

function renderFooter(): string {
  const legend = ARROW_LEGEND.map(
    ({ type, label }) => `<svg><use href="#${type}"/></svg><span>${label}</span>`,
  );
  return `<footer>${legend.join('')}<p>Drawn with Pindown</p></footer>`;
}

/** Every page has a header and the legend, so that it can be handed out alone. */
export function renderPage(header: string, figures: string[], layout: PageLayout): string {
  const style = `--columns: ${layout.columnCount}; --rows: ${layout.rowCount}`;
  return `<section class="page"><header>${header}</header>
<div class="figures ${layout.name}" style="${style}">${figures.join('')}</div>
${renderFooter()}</section>`;
}
