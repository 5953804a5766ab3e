import { strToU8 } from 'fflate';

import { getLastItem, listIndices } from '@/domain/arrays';
import { type Picture, translateBoxes } from '@/domain/picture/picture';
import { mapInTimeSlices, type ProgressListener, yieldToEventLoop } from '@/domain/timeSlices';

import { decodePng, type PngImage } from './decodePng';

/** Resolves to a PNG of `picture`, in base64. The PNG may be scaled. */
export type CapturePng = (picture: Picture) => Promise<string>;

/** The pixels of a sprite, in rows. */
export interface Bitmap {
  /** As 0xRRGGBB. */
  colours: Int32Array;
  alphas: Uint8Array;
}

interface AtlasEntry {
  sprite: Picture;
  x: number;
  y: number;
}

// In pixels. An atlas fits on any phone's screen, because iOS captures a larger view blank.
const MAX_ATLAS_HEIGHT = 640;
const SPRITE_GAP = 2;

/** Packs `sprites`, tallest first, in rows. Returns the entries of each atlas. */
function packSprites(sprites: Picture[], atlasWidth: number): AtlasEntry[][] {
  const atlases: AtlasEntry[][] = [];
  let x = Infinity;
  let y = 0;
  let nextRowY = Infinity;
  for (const sprite of [...sprites].sort((first, second) => second.height - first.height)) {
    if (x + sprite.width > atlasWidth) {
      const isAtlasFull = nextRowY + sprite.height > MAX_ATLAS_HEIGHT;
      if (isAtlasFull) atlases.push([]);
      x = 0;
      y = isAtlasFull ? 0 : nextRowY;
      nextRowY = y + sprite.height + SPRITE_GAP;
    }
    getLastItem(atlases).push({ sprite, x, y });
    x += sprite.width + SPRITE_GAP;
  }
  return atlases;
}

function buildAtlasPicture(entries: AtlasEntry[], width: number): Picture {
  return {
    width,
    height: Math.max(...entries.map(({ sprite, y }) => y + sprite.height)),
    diagrams: entries.flatMap(({ sprite, x, y }) => translateBoxes(sprite.diagrams, x, y)),
    lines: entries.flatMap(({ sprite, x, y }) => translateBoxes(sprite.lines, x, y)),
  };
}

/** `scale` is the image's pixels per atlas pixel. */
async function readBitmap(image: PngImage, entry: AtlasEntry, scale: number): Promise<Bitmap> {
  const { data, bytesPerRow, bytesPerPixel, bytesPerChannel, hasAlpha } = image;
  const { width, height } = entry.sprite;
  const colours = new Int32Array(width * height);
  const alphas = new Uint8Array(width * height);
  const columnOffsets = listIndices(width).map(
    (x) => 1 + Math.floor((entry.x + x + 0.5) * scale) * bytesPerPixel,
  );
  await mapInTimeSlices(listIndices(height), (y) => {
    const rowOffset = Math.floor((entry.y + y + 0.5) * scale) * bytesPerRow;
    for (let x = 0; x < width; x += 1) {
      const offset = rowOffset + (columnOffsets[x] ?? 0);
      const alpha = hasAlpha ? (data[offset + 3 * bytesPerChannel] ?? 0) : 255;
      if (alpha === 0) continue;
      alphas[y * width + x] = alpha;
      colours[y * width + x] =
        ((data[offset] ?? 0) << 16) |
        ((data[offset + bytesPerChannel] ?? 0) << 8) |
        (data[offset + 2 * bytesPerChannel] ?? 0);
    }
  });
  return { colours, alphas };
}

/** Captures `sprites`, many to a picture, and returns the bitmap of each. */
export async function captureSprites(
  sprites: Picture[],
  capturePng: CapturePng,
  onProgress: ProgressListener,
): Promise<Map<Picture, Bitmap>> {
  const atlasWidth = Math.max(...sprites.map(({ width }) => width));
  const atlases = packSprites(sprites, atlasWidth);
  const bitmaps = new Map<Picture, Bitmap>();
  for (const [atlasIndex, entries] of atlases.entries()) {
    onProgress(atlasIndex / atlases.length);
    const base64 = await capturePng(buildAtlasPicture(entries, atlasWidth));
    const image = await decodePng(strToU8(atob(base64), true));
    for (const entry of entries) {
      // Once for each row of sprites.
      if (entry.x === 0) await yieldToEventLoop();
      bitmaps.set(entry.sprite, await readBitmap(image, entry, image.width / atlasWidth));
    }
  }
  return bitmaps;
}
