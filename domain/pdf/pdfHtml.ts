import { sumValues, getItem } from '@/domain/arrays';
import { escapeMarkup } from '@/domain/diagram/svgMarkup';
import { getThumbnailSceneIndex } from '@/domain/playbook/playList';
import type { Result } from '@/domain/result';
import type { Play, Scene } from '@/domain/schemas/play';
import {
  mapInTimeSlices,
  type ProgressListener,
  scaleProgress,
  yieldToEventLoop,
} from '@/domain/timeSlices';

import { renderCall, renderCallSheetPages } from './callSheetPages';
import { renderLegendSymbols } from './pageMarkup';
import type { Paper } from './paper';
import { buildPdfStyles } from './pdfStyles';
import { listPlayPages, renderContents, renderCourtSymbols } from './playbookPages';

export type PdfLayout = 'playbook' | 'callSheet';

interface PdfDocument {
  plays: readonly Play[];
  title: string;
  layout: PdfLayout;
  paper: Paper;
}

/** Android's WebView loads HTML as a base64 URL of at most 20 MiB, and ignores a longer one. */
const MAX_HTML_BYTES = 15_700_000;
/** Typical sizes of the markup. */
const ESTIMATED_BYTES = { court: 1400, scene: 1450, token: 230, drawing: 250, drawingPoint: 14 };

function estimateSceneBytes({ tokens, drawings }: Scene): number {
  return drawings.reduce(
    (total, { points }) =>
      total + ESTIMATED_BYTES.drawing + points.length * ESTIMATED_BYTES.drawingPoint,
    ESTIMATED_BYTES.scene + tokens.length * ESTIMATED_BYTES.token,
  );
}

/** Estimates how many of the first `plays` one PDF can hold, without building anything. */
export function countFittingPlays(plays: readonly Play[], layout: PdfLayout): number {
  let byteCount = 0;
  for (const [playIndex, play] of plays.entries()) {
    const scenes =
      layout === 'playbook' ? play.scenes : [getItem(play.scenes, getThumbnailSceneIndex(play))];
    for (const scene of scenes) byteCount += estimateSceneBytes(scene);
    // A call sheet crops each court, so it cannot share one.
    if (layout === 'callSheet') byteCount += ESTIMATED_BYTES.court;
    if (byteCount > MAX_HTML_BYTES) return playIndex;
  }
  return plays.length;
}

/** Each play starts a new page. Two or more plays are numbered, and follow a contents page. */
async function renderPlaybook(
  { plays, title }: PdfDocument,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const hasContents = plays.length > 1;
  const contents = hasContents ? [renderContents(plays, title)] : [];
  const pagesByPlay = await mapInTimeSlices(
    plays,
    (play, index) => listPlayPages(play, hasContents ? index + 1 : null),
    scaleProgress(onProgress, 0, 0.3),
  );
  await yieldToEventLoop();
  const pages = await mapInTimeSlices(
    pagesByPlay.flat(),
    (renderPlayPage) => renderPlayPage(),
    scaleProgress(onProgress, 0.3, 1),
  );
  return [renderCourtSymbols(), ...contents, ...pages];
}

async function renderCallSheet(
  { plays, title }: PdfDocument,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const calls = await mapInTimeSlices(
    plays,
    (play, index) => renderCall(play, index + 1),
    onProgress,
  );
  return renderCallSheetPages(calls, title);
}

/** Builds the printable document in time slices. An error thrown by `onProgress` stops the work. */
export async function buildPdfHtml(
  document: PdfDocument,
  onProgress?: ProgressListener,
): Promise<Result<string, { kind: 'pdfTooLarge' }>> {
  const renderPages = document.layout === 'playbook' ? renderPlaybook : renderCallSheet;
  const parts = [
    `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeMarkup(document.title)}</title>
<style>${buildPdfStyles(document.paper)}</style>
</head>
<body>${renderLegendSymbols()}`,
    ...(await renderPages(document, onProgress)),
    '</body></html>',
  ];
  await yieldToEventLoop();
  const encoder = new TextEncoder();
  const byteCounts = await mapInTimeSlices(parts, (part) => encoder.encode(part).length);
  if (sumValues(byteCounts) > MAX_HTML_BYTES) {
    return { ok: false, failure: { kind: 'pdfTooLarge' } };
  }
  await yieldToEventLoop();
  return { ok: true, value: parts.join('') };
}
