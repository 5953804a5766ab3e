import { resolvePlay } from '@/domain/actions/resolvePlay';
import { getItem, listIndices } from '@/domain/arrays';
import { getSceneText } from '@/domain/captions/sceneText';
import type { CourtView } from '@/domain/court/courtView';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildPlayCard, buildSceneTextPicture, type PlayCard } from '@/domain/picture/playCard';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { getSceneTimelineAt, sampleFrame } from '@/domain/playback/sampleTimeline';
import type { PlayContent } from '@/domain/schemas/play';
import { mapInTimeSlices, yieldToEventLoop } from '@/domain/timeSlices';

import { createSceneLayerSampler, type Layer, type LayerContext } from './sceneLayers';

/** In pixels. */
const GIF_WIDTH = 480;
export const FRAME_INTERVAL_MS = 80;

interface Animation {
  card: PlayCard;
  view: CourtView;
  /** The layers of each frame, in paint order and at whole pixels. */
  frames: Layer[][];
}

/** Samples the timeline of one option every `FRAME_INTERVAL_MS`, and at its end. */
export async function buildAnimation(
  play: PlayContent,
  optionId: string | null,
): Promise<Animation> {
  const timeline = buildTimeline(play, optionId);
  await yieldToEventLoop();
  const resolvedScenes = resolvePlay(play);
  const scenes = timeline.scenes.map(({ sceneIndex }) => getItem(resolvedScenes, sceneIndex));
  const view = createFittedView(play, scenes, { isCropped: true });
  const textSprites = await mapInTimeSlices(timeline.scenes, ({ sceneIndex }) => {
    const { heading, caption, note } = getSceneText(play, sceneIndex, optionId);
    // A scene passes too quickly for both a caption and a note to be read.
    return buildSceneTextPicture({ heading, caption: caption || note, note: '' }, GIF_WIDTH);
  });
  const card = buildPlayCard(
    play.name,
    { width: view.width, height: view.height, shapes: buildCourtShapes(view) },
    GIF_WIDTH,
    Math.max(...textSprites.map(({ height }) => height)),
  );
  const context: LayerContext = { view, scale: card.courtScale, tokenLayers: new Map() };
  const samplers = await mapInTimeSlices(timeline.scenes, (sceneTimeline, index) =>
    createSceneLayerSampler(getItem(scenes, index), sceneTimeline, context),
  );
  await yieldToEventLoop();

  function listLayers(timeMs: number): Layer[] {
    const sceneTimeline = getSceneTimelineAt(timeline, timeMs);
    const index = timeline.scenes.indexOf(sceneTimeline);
    const sampleLayers = getItem(samplers, index);
    const courtLayers = sampleLayers(
      sampleFrame(timeline, timeMs, view),
      timeMs - sceneTimeline.startMs,
    );
    return [
      { sprite: card.picture, x: 0, y: 0, opacity: 1 },
      { sprite: getItem(textSprites, index), x: 0, y: card.textY, opacity: 1 },
      ...courtLayers.map((layer) => ({
        ...layer,
        x: Math.round(card.courtBox.x + layer.x),
        y: Math.round(card.courtBox.y + layer.y),
      })),
    ].filter(({ sprite, opacity }) => opacity > 0 && sprite.height > 0);
  }

  const frameCount = Math.ceil(timeline.durationMs / FRAME_INTERVAL_MS) + 1;
  const frames = await mapInTimeSlices(listIndices(frameCount), (frameIndex) =>
    listLayers(Math.min(frameIndex * FRAME_INTERVAL_MS, timeline.durationMs)),
  );
  return { card, view, frames };
}
