import { resolvePlay } from '@/domain/actions/resolvePlay';
import { getItem, listIndices, splitIntoChunks } from '@/domain/arrays';
import { getSceneHeading, getSceneText } from '@/domain/captions/sceneText';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import { escapeMarkup, renderDiagram } from '@/domain/diagram/svgMarkup';
import { FORMAT_LABELS } from '@/domain/format';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';

import { type PageRenderer, renderPage } from './pageMarkup';
import { fitCaption, fitNote, selectLayout } from './pagination';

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
    return `<figure>${renderDiagram(buildSceneDiagram(getItem(scenes, sceneIndex), view))}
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
