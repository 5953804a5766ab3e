import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { splitIntoChunks } from '@/domain/arrays';
import { getSceneText } from '@/domain/captions/sceneText';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import { escapeMarkup, renderDiagram } from '@/domain/diagram/svgMarkup';
import { getThumbnailSceneIndex } from '@/domain/playbook/playList';
import type { Play } from '@/domain/schemas/play';
import { normalizeLine } from '@/domain/text';

import { type PageLayout, shortenText } from './pageLayout';
import { renderPage } from './pageMarkup';

const LAYOUT: PageLayout = { name: 'calls', columnCount: 3, rowCount: 4 };
/** Keeps numbers legible on a court a third of the page wide. */
const SYMBOL_RATIO = 1.15;
/** In ems. */
const CAPTION_WIDTH = 20;
const MAX_CAPTION_LINE_COUNT = 3;

/** Keeps the whole sentences that fit, or else the start of the first. */
function shortenCaption(caption: string): string {
  const shortCaption = shortenText(caption, CAPTION_WIDTH, MAX_CAPTION_LINE_COUNT);
  const sentenceEndIndex = shortCaption === caption ? -1 : shortCaption.search(/\.[ …][^.]*$/);
  return sentenceEndIndex < 0 ? shortCaption : shortCaption.slice(0, sentenceEndIndex + 1);
}

export function renderCall(play: Play, playNumber: number): string {
  const sceneIndex = getThumbnailSceneIndex(play);
  const resolved = getResolvedScene(play, sceneIndex);
  const view = createFittedView(play, [resolved], {
    isCropped: true,
    isPrinted: true,
    symbolRatio: SYMBOL_RATIO,
  });
  const { caption, note } = getSceneText(play, sceneIndex);
  return `<figure><h3>${playNumber}. <bdi>${escapeMarkup(play.name)}</bdi></h3>
${renderDiagram(buildSceneDiagram(resolved, view))}
<figcaption><p>${escapeMarkup(shortenCaption(caption || normalizeLine(note)))}</p></figcaption></figure>`;
}

/** `calls` are results of `renderCall`. */
export function renderCallSheetPages(calls: string[], title: string): string[] {
  const pages = splitIntoChunks(calls, LAYOUT.columnCount * LAYOUT.rowCount);
  return pages.map((pageCalls, pageIndex) => {
    const pageDetails = pages.length > 1 ? ` · ${pageIndex + 1} of ${pages.length}` : '';
    const header = `<hgroup><h1>${escapeMarkup(title)}</h1></hgroup>
<p class="details">Call sheet${pageDetails}</p>`;
    return renderPage(header, pageCalls, LAYOUT);
  });
}
