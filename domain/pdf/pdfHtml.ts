import { colours } from '@/constants/theme';
import { ARROW_LEGEND } from '@/domain/actions/drawingTypes';
import { getResolvedScene, resolvePlay } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { buildArrowIcon } from '@/domain/diagram/arrowShapes';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import { escapeMarkup, renderDiagram } from '@/domain/diagram/svgMarkup';
import { FORMAT_LABELS } from '@/domain/format';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';

import { paginateScenes } from './pagination';
import { PDF_STYLES } from './pdfStyles';

/** Android's WebView loads HTML as a base64 URL of at most 20 MiB, and ignores a longer one. */
const MAX_HTML_BYTES = 15_700_000;

export function isPdfHtmlTooLarge(html: string): boolean {
  return new TextEncoder().encode(html).length > MAX_HTML_BYTES;
}

/**
 * Builds the printable document of `plays`. Each play starts a new page. Two or more plays are
 * numbered, and follow a contents page headed `title`.
 */
export function buildPdfHtml(plays: readonly Play[], title: string): string {
  const hasContents = plays.length > 1;
  const footer = renderFooter();
  const playPages = plays.map((play, index) =>
    renderPlayPages(play, hasContents ? index + 1 : null, footer),
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeMarkup(title)}</title>
<style>${PDF_STYLES}</style>
</head>
<body>${hasContents ? renderContents(plays, title) : ''}${playPages.join('')}</body>
</html>`;
}

function renderContents(plays: readonly Play[], title: string): string {
  const entries = plays.map(
    (play, index) => `<div class="row"><div class="entry">
<span class="play-number">${index + 1}</span>
<b>${escapeMarkup(play.name)}</b>
${renderPlayDetails(play)}
</div></div>`,
  );
  return `<section>
<header><hgroup>
<h1>${escapeMarkup(title)}</h1>
<p class="details">${formatCount(plays.length, 'play')}</p>
</hgroup></header>
${entries.join('')}
</section>`;
}

/** Every page repeats the header and the legend, so that it can be handed out alone. */
function renderPlayPages(play: Play, playNumber: number | null, footer: string): string {
  const view = createFittedView(play, resolvePlay(play));
  const header = `<header>
<hgroup><h2>${escapeMarkup(play.name)}</h2>${renderPlayDetails(play)}</hgroup>
<span class="play-number">${playNumber ?? ''}</span>
</header>`;

  const pages = paginateScenes(play.scenes.length, view).map(({ layout, rows }) => {
    const sceneRows = rows.map((sceneIndices) => {
      const figures = sceneIndices.map((sceneIndex) => renderScene(play, sceneIndex, view));
      return `<div class="row"><div class="scenes ${layout}">${figures.join('')}</div></div>`;
    });
    return `<section>${header}${sceneRows.join('')}${footer}</section>`;
  });
  return pages.join('');
}

function renderPlayDetails({ format, scenes, tags }: Play): string {
  const details = [FORMAT_LABELS[format], formatCount(scenes.length, 'scene'), ...tags];
  return `<p class="details">${escapeMarkup(details.join(' · '))}</p>`;
}

function renderScene(play: Play, sceneIndex: number, view: CourtView): string {
  const { scenes } = play;
  const scene = getItem(scenes, sceneIndex);
  const heading = scenes.length > 1 ? `<b>Scene ${sceneIndex + 1}</b>` : '';
  return `<figure>${renderDiagram(buildSceneDiagram(getResolvedScene(play, sceneIndex), view))}
<figcaption>${heading}<p dir="auto">${escapeMarkup(scene.note)}</p></figcaption>
</figure>`;
}

function renderFooter(): string {
  const legend = ARROW_LEGEND.map(
    ({ type, label }) =>
      `${renderDiagram(buildArrowIcon(type, colours.foreground))}<span>${label}</span>`,
  );
  return `<div class="row"><footer>${legend.join('')}<p>Drawn with Pindown</p></footer></div>`;
}
