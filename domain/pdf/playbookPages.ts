import { resolvePlay } from '@/domain/actions/resolvePlay';
import { getItem, listIndices, splitIntoChunks } from '@/domain/arrays';
import { getSceneHeading, getSceneText } from '@/domain/captions/sceneText';
import { type CourtView, createCourtView } from '@/domain/court/courtView';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneShapes } from '@/domain/diagram/sceneDiagram';
import { escapeMarkup, renderShapes } from '@/domain/diagram/svgMarkup';
import { FORMAT_LABELS } from '@/domain/format';
import { courtSideSchema, type Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';

import { fitCaption, fitNote, selectLayout } from './pageLayout';
import { type PageRenderer, renderPage } from './pageMarkup';

function getCourtId({ format, courtSide }: CourtView): string {
  return `${format}-${courtSide}`;
}

/** Defines each court once for the whole document. */
export function renderCourtSymbols(): string {
  const views = [
    ...courtSideSchema.options.map((courtSide) =>
      createCourtView({ format: 'FIVE', courtSide }, { isPrinted: true }),
    ),
    createCourtView({ format: 'THREE', courtSide: 'RIGHT' }, { isPrinted: true }),
  ];
  const symbols = views.map(
    (view) => `<symbol id="${getCourtId(view)}">${renderShapes(buildCourtShapes(view))}</symbol>`,
  );
  return `<svg class="symbols">${symbols.join('')}</svg>`;
}

function renderPlayDetails({ format, scenes, tags }: Play, extraDetails: string[] = []): string {
  const details = [FORMAT_LABELS[format], formatCount(scenes.length, 'scene'), ...tags];
  return `<p class="details">${escapeMarkup([...details, ...extraDetails].join(' · '))}</p>`;
}

/** The only section that flows over as many pages as it needs. */
export function renderContents(plays: readonly Play[], title: string): string {
  const entries = plays.map(
    (play, index) => `<div class="row"><div class="entry">
<span class="play-number">${index + 1}</span>
<b>${escapeMarkup(play.name)}</b>
${renderPlayDetails(play)}
</div></div>`,
  );
  return `<section class="contents">
<header><hgroup>
<h1>${escapeMarkup(title)}</h1>
<p class="details">${formatCount(plays.length, 'play')}</p>
</hgroup></header>
${entries.join('')}
</section>`;
}

/** Lays out the shared scenes and then each option's, with their notes or else their captions. */
export function listPlayPages(play: Play, playNumber: number | null): PageRenderer[] {
  const scenes = resolvePlay(play);
  const view = createFittedView(play, scenes, { isPrinted: true });
  const texts = play.scenes.map(
    ({ note }, sceneIndex) => fitNote(note) || fitCaption(getSceneText(play, sceneIndex).caption),
  );
  const layout = selectLayout(texts, view);
  const pages = splitIntoChunks(listIndices(scenes.length), layout.columnCount * layout.rowCount);

  function renderScene(sceneIndex: number): string {
    // A caption is English, even if it starts with a right-to-left name.
    const direction = getItem(play.scenes, sceneIndex).note ? 'auto' : 'ltr';
    return `<figure><svg viewBox="0 0 ${view.width} ${view.height}"><use href="#${getCourtId(view)}"/>
${renderShapes(buildSceneShapes(getItem(scenes, sceneIndex), view))}</svg>
<figcaption><b>${escapeMarkup(getSceneHeading(play, sceneIndex))}</b>
<p dir="${direction}">${escapeMarkup(getItem(texts, sceneIndex))}</p></figcaption></figure>`;
  }

  return pages.map((sceneIndices, pageIndex) => (): string => {
    const pageDetails = pages.length > 1 ? [`Page ${pageIndex + 1} of ${pages.length}`] : [];
    const header = `<hgroup><h2>${escapeMarkup(play.name)}</h2>${renderPlayDetails(play, pageDetails)}</hgroup>
<span class="play-number">${playNumber ?? ''}</span>`;
    return renderPage(header, sceneIndices.map(renderScene), layout);
  });
}
