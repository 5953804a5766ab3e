import { type Browser, chromium, type Page } from 'playwright-core';
import { PNG } from 'pngjs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createChromiumCapture } from '@/dev/chromiumCapture';
import { findChromium } from '@/dev/findChromium';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { convertToCourt, type CourtView } from '@/domain/court/courtView';
import { createFittedView } from '@/domain/diagram/fittedView';
import { getBounds } from '@/domain/geometry/intersection';
import { getDistance } from '@/domain/geometry/points';
import { buildAnimation, FRAME_INTERVAL_MS } from '@/domain/gif/animation';
import { encodeGif } from '@/domain/gif/encodeGif';
import type { CapturePng } from '@/domain/gif/sprites';
import type { Box } from '@/domain/picture/picture';
import { buildScenePicture } from '@/domain/picture/playCard';
import { addOption } from '@/domain/play/optionEdits';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { sampleTimeline } from '@/domain/playback/sampleTimeline';
import type { Point } from '@/domain/schemas/play';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { buildPlay, buildToken } from '@/tests/support/builders';
import { POST, TOP, WING } from '@/tests/support/sceneBuilders';

const TOKEN_COLOURS = ['#1e88e5', '#22734f', '#6b3fa0'];
/** About two pixels of a GIF. */
const TOLERANCE_METRES = 0.08;

/** Three players, told apart by colour. Each of two options moves a different one. */
function buildColouredPlay() {
  const tokens = [TOP, WING, POST].map(([x, y], index) =>
    buildToken({ x, y, number: index + 1, colour: TOKEN_COLOURS[index] }),
  );
  const sharedPlay = addOption(drawStrokes(buildPlay({ tokens }), 0, [['AUTO', TOP, [21, 2]]]), 0);
  const firstOptionPlay = drawStrokes(sharedPlay, 1, [['AUTO', WING, [26, 13]]]);
  return drawStrokes(firstOptionPlay, 2, [['AUTO', POST, [23, 9]]]);
}

const play = buildColouredPlay();
let browser: Browser;
let page: Page;
let capturePng: CapturePng;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
  page = await browser.newPage();
  // `ImageDecoder` exists only in a secure context.
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('https://pindown.example/');
  capturePng = await createChromiumCapture(page);
});

afterAll(() => browser.close());

function readPng(base64: string) {
  return PNG.sync.read(Buffer.from(base64, 'base64'));
}

/** Decodes a GIF with Chromium, and returns each frame as a PNG. */
function decodeGif(gif: Uint8Array) {
  return page.evaluate(async (base64) => {
    const data = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const decoder = new ImageDecoder({ data, type: 'image/gif' });
    await decoder.tracks.ready;
    const { frameCount, repetitionCount } = decoder.tracks.selectedTrack!;
    const frames = [];
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      const { image } = await decoder.decode({ frameIndex });
      const canvas = document.createElement('canvas');
      canvas.width = image.displayWidth;
      canvas.height = image.displayHeight;
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      frames.push({ png: canvas.toDataURL().split(',')[1], delayMs: image.duration! / 1000 });
      image.close();
    }
    return { frames, repetitionCount };
  }, Buffer.from(gif).toString('base64'));
}

/** Returns the court position of the centre of each token's colour. */
function findTokenPositions(png: string, courtBox: Box, view: CourtView) {
  const { data, width } = readPng(png);
  const scale = courtBox.width / view.width;
  return TOKEN_COLOURS.map((hex) => {
    const colour = parseInt(hex.slice(1), 16);
    const pixels: Point[] = [];
    for (let index = 0; index < data.length / 4; index += 1) {
      if (data.readUIntBE(4 * index, 3) === colour) {
        pixels.push([
          (index % width) + 0.5 - courtBox.x,
          Math.floor(index / width) + 0.5 - courtBox.y,
        ]);
      }
    }
    const { minX, maxX, minY, maxY } = getBounds(pixels);
    return convertToCourt([(minX + maxX) / 2 / scale, (minY + maxY) / 2 / scale], view);
  });
}

function getLargestDistance(positions: Point[], expectedPositions: Point[]) {
  return Math.max(
    ...positions.map((position, index) => getDistance(position, expectedPositions[index])),
  );
}

describe('a picture', () => {
  it('is 1,080 pixels wide', async () => {
    const png = await capturePng(buildScenePicture(play, 0));

    expect(readPng(png).width).toBe(1080);
  });

  it('shows the tokens where the timeline starts the scene', async () => {
    const picture = buildScenePicture(play, 1);
    const view = createFittedView(play, [getResolvedScene(play, 1)], { isCropped: true });
    const timeline = buildTimeline(play);

    const positions = findTokenPositions(await capturePng(picture), picture.diagrams[0], view);

    const expectedPositions = sampleTimeline(timeline, timeline.scenes[1].startMs);
    expect(getLargestDistance(positions, expectedPositions)).toBeLessThan(TOLERANCE_METRES);
  });
});

describe('a GIF of the second option', () => {
  const optionId = play.options[1].id;
  let gif: Awaited<ReturnType<typeof decodeGif>>;

  beforeAll(async () => {
    gif = await decodeGif(await encodeGif(play, optionId, capturePng, () => {}));
  });

  it('is 480 pixels wide', () => {
    expect(readPng(gif.frames[0].png).width).toBe(480);
  });

  it('loops', () => {
    expect(gif.repetitionCount).toBe(Infinity);
  });

  it('runs at 12.5 frames a second between its pauses', () => {
    expect(new Set(gif.frames.slice(1, -1).map(({ delayMs }) => delayMs))).toEqual(new Set([80]));
  });

  it('reaches the end of the play', () => {
    const lastFrameTimeMs = (gif.frames.length - 1) * FRAME_INTERVAL_MS;

    expect(lastFrameTimeMs).toBeGreaterThanOrEqual(buildTimeline(play, optionId).durationMs);
  });

  it('shows the tokens where the timeline puts them in every frame', async () => {
    const { card, view } = await buildAnimation(play, optionId);
    const timeline = buildTimeline(play, optionId);

    const distances = gif.frames.map(({ png }, frameIndex) =>
      getLargestDistance(
        findTokenPositions(png, card.courtBox, view),
        sampleTimeline(timeline, frameIndex * FRAME_INTERVAL_MS),
      ),
    );

    expect(Math.max(...distances)).toBeLessThan(TOLERANCE_METRES);
  });
});
