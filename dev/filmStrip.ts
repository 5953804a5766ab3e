import { resolvePlay } from '@/domain/actions/resolvePlay';
import { getItem, listFractions } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { buildDrawingShapes } from '@/domain/diagram/drawingShapes';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneDiagram, getPaintOrder } from '@/domain/diagram/sceneDiagram';
import type { Diagram, Shape } from '@/domain/diagram/shapes';
import { escapeMarkup, renderDiagram } from '@/domain/diagram/svgMarkup';
import { buildTokenShapes } from '@/domain/diagram/tokenShapes';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { getSceneTimelineAt, sampleFrame } from '@/domain/playback/sampleTimeline';
import type { Timeline } from '@/domain/playback/timeline';
import type { PlayContent } from '@/domain/schemas/play';
import { chromium } from 'playwright-core';

import { findChromium } from './findChromium';

const PAGE_WIDTH = 1600;
const ARROW_OPACITY = 0.2;

interface FilmStripOptions {
  frameIntervalMs?: number;
  columnCount?: number;
}

function renderFigure(diagram: Diagram, caption: string): string {
  return `<figure>${renderDiagram(diagram)}<figcaption>${escapeMarkup(caption)}</figcaption></figure>`;
}

function buildFrameDiagram(
  play: PlayContent,
  timeline: Timeline,
  timeMs: number,
  view: CourtView,
): Diagram {
  const resolved = getItem(resolvePlay(play), getSceneTimelineAt(timeline, timeMs).sceneIndex);
  const { tokens } = resolved.scene;
  const { positions } = sampleFrame(timeline, timeMs, view);
  const tokenShapes = getPaintOrder(tokens).map((index): Shape => ({
    kind: 'group',
    origin: getItem(positions, index),
    shapes: buildTokenShapes(getItem(tokens, index), view),
  }));
  const drawingShapes = buildDrawingShapes(resolved, view, () => ({ opacity: ARROW_OPACITY }));
  return { ...view, shapes: [...buildCourtShapes(view), ...drawingShapes, ...tokenShapes] };
}

function renderPlay(play: PlayContent, frameIntervalMs: number): string {
  const scenes = resolvePlay(play);
  const view = createFittedView(play, scenes, { isCropped: true });
  const sceneFigures = scenes.map((resolved, index) => {
    const option = play.options.find(({ id }) => id === resolved.scene.optionId);
    return renderFigure(
      buildSceneDiagram(resolved, view),
      `Scene ${index + 1} ${option?.name ?? ''}`,
    );
  });
  const options = play.options.length > 0 ? play.options : [{ id: null, name: '' }];
  const frameFigures = options.flatMap(({ id, name }, optionIndex) => {
    const timeline = buildTimeline(play, id);
    // The shared scenes are shown once.
    const firstScene = timeline.scenes.find(
      ({ sceneIndex }) => optionIndex === 0 || getItem(play.scenes, sceneIndex).optionId === id,
    );
    const startMs = firstScene?.startMs ?? 0;
    const durationMs = timeline.durationMs - startMs;
    return listFractions(Math.round(durationMs / frameIntervalMs)).map((fraction) => {
      const timeMs = startMs + fraction * durationMs;
      const diagram = buildFrameDiagram(play, timeline, timeMs, view);
      return renderFigure(diagram, `${(timeMs / 1000).toFixed(1)} s ${name}`);
    });
  });
  return `<h3>${escapeMarkup(play.name)}</h3>
<div class="scenes">${sceneFigures.join('')}</div><div class="frames">${frameFigures.join('')}</div>`;
}

/** Saves one PNG with the diagram of every scene of `plays`, and frames of their playback. */
export async function saveFilmStrip(
  plays: PlayContent[],
  filePath: string,
  { frameIntervalMs = 500, columnCount = 8 }: FilmStripOptions = {},
): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: PAGE_WIDTH, height: 100 } });
    await page.setContent(`<style>
body { margin: 4px; font: 12px sans-serif; display: grid; gap: 2px 4px;
  grid-template-columns: repeat(${columnCount}, 1fr) }
h3, figure { margin: 0 }
h3 { grid-column: 1 / -1 }
div { display: contents }
.scenes figure { grid-area: span 2 / span 2 }
</style>${plays.map((play) => renderPlay(play, frameIntervalMs)).join('')}`);
    await page.screenshot({ path: filePath, fullPage: true });
  } finally {
    await browser.close();
  }
}
