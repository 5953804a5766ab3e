import fc from 'fast-check';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { captureSprites } from '@/domain/gif/sprites';

const SIZE = 24;
const sprite = { width: SIZE, height: SIZE, diagrams: [], lines: [] };
const colours = fc.sample(fc.noBias(fc.nat(0xffffff)), { numRuns: SIZE * SIZE, seed: 1 });

/** Encodes `colours` with pngjs, each as a square of `scale` pixels. */
function encodePng({ scale = 1, bitDepth = 8, alpha = 255, ...options }) {
  const side = SIZE * scale;
  const channels = Array.from({ length: side * side }, (_, index) => {
    const x = Math.floor((index % side) / scale);
    const y = Math.floor(index / side / scale);
    const colour = colours[y * SIZE + x];
    return [colour >> 16, (colour >> 8) & 0xff, colour & 0xff, alpha];
  }).flat();
  const samples =
    bitDepth === 8 ? Uint8Array.from(channels) : Uint16Array.from(channels, (value) => value << 8);
  const image = { width: side, height: side, data: Buffer.from(samples.buffer) };
  return PNG.sync.write(image, { bitDepth, ...options }).toString('base64');
}

async function captureBitmap(png: string) {
  const bitmaps = await captureSprites(
    [sprite],
    async () => png,
    () => {},
  );
  return bitmaps.get(sprite)!;
}

describe('captureSprites', () => {
  it.each([
    { filterType: 0 },
    { filterType: 1 },
    { filterType: 2 },
    { filterType: 3 },
    { filterType: 4 },
    { colorType: 2 },
    { bitDepth: 16, filterType: 4 },
    { scale: 3 },
  ])('reads the colours of a PNG with %j', async (options) => {
    const bitmap = await captureBitmap(encodePng(options));

    expect([...bitmap.colours]).toEqual(colours);
  });

  it('reads transparency', async () => {
    const bitmap = await captureBitmap(encodePng({ alpha: 100 }));

    expect(new Set(bitmap.alphas)).toEqual(new Set([100]));
  });

  it('rejects a greyscale PNG', async () => {
    await expect(captureBitmap(encodePng({ colorType: 0 }))).rejects.toThrow('colour type 0');
  });
});
