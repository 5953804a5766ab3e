import { GIFEncoder } from 'gifenc';

import type { Picture } from '@/domain/picture/picture';
import type { PlayContent } from '@/domain/schemas/play';
import { type ProgressListener, scaleProgress, yieldToEventLoop } from '@/domain/timeSlices';

import { buildAnimation, FRAME_INTERVAL_MS } from './animation';
import { Compositor } from './compositor';
import { createPalette, TRANSPARENT_INDEX } from './palette';
import { type CapturePng, captureSprites } from './sprites';

// The loop pauses on the starting and the final positions.
const FIRST_FRAME_DELAY_MS = 640;
const LAST_FRAME_DELAY_MS = 1200;
/** The GIF disposal method that leaves a frame in place beneath the next. */
const DO_NOT_DISPOSE = 1;
const CAPTURE_PROGRESS_FRACTION = 0.25;

function getFrameDelayMs(frameIndex: number, frameCount: number): number {
  if (frameIndex === 0) return FIRST_FRAME_DELAY_MS;
  return frameIndex === frameCount - 1 ? LAST_FRAME_DELAY_MS : FRAME_INTERVAL_MS;
}

/** Encodes one option of `play` as a looping GIF. An error thrown by `onProgress` stops the work. */
export async function encodeGif(
  play: PlayContent,
  optionId: string | null,
  capturePng: CapturePng,
  onProgress: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  const { card, frames } = await buildAnimation(play, optionId);
  const { width, height } = card.picture;
  const sprites = new Set<Picture>();
  for (const layers of frames) layers.forEach(({ sprite }) => sprites.add(sprite));
  const bitmaps = await captureSprites(
    [...sprites],
    capturePng,
    scaleProgress(onProgress, 0, CAPTURE_PROGRESS_FRACTION),
  );

  const onEncodeProgress = scaleProgress(onProgress, CAPTURE_PROGRESS_FRACTION, 1);
  const palette = createPalette(play);
  const compositor = new Compositor(width, height, bitmaps, palette);
  const encoder = GIFEncoder();
  for (const [frameIndex, layers] of frames.entries()) {
    onEncodeProgress(frameIndex / frames.length);
    await yieldToEventLoop();
    const indices = await compositor.composeFrame(layers);
    encoder.writeFrame(indices, width, indices.length / width, {
      palette: frameIndex === 0 ? palette.table : undefined,
      delay: getFrameDelayMs(frameIndex, frames.length),
      transparent: true,
      transparentIndex: TRANSPARENT_INDEX,
      dispose: DO_NOT_DISPOSE,
    });
  }
  encoder.finish();
  return encoder.bytes();
}
