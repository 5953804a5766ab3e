import { colours } from '@/constants/theme';
import type { Box, Picture } from '@/domain/picture/picture';
import { mapInTimeSlices } from '@/domain/timeSlices';

import { blendColours, type Palette, parseColour, TRANSPARENT_INDEX } from './palette';
import type { Layer } from './sceneLayers';
import type { Bitmap } from './sprites';

/** In pixels. A frame is painted again only in the square tiles that a changed layer touches. */
const TILE_SIZE = 16;
const BACKGROUND_COLOUR = parseColour(colours.card);

/** Returns the `layers` that `otherLayers` lacks. */
function subtractLayers(layers: Layer[], otherLayers: Layer[]): Layer[] {
  return layers.filter(
    ({ sprite, x, y, opacity }) =>
      !otherLayers.some(
        (other) =>
          other.sprite === sprite && other.x === x && other.y === y && other.opacity === opacity,
      ),
  );
}

/** Paints consecutive frames as palette indices. */
export class Compositor {
  private previousLayers: Layer[] = [];
  /** What a GIF viewer shows after the previous frame. */
  private readonly shownIndices: Uint8Array;
  /** The tile being painted, as 0xRRGGBB. */
  private readonly tileColours = new Int32Array(TILE_SIZE * TILE_SIZE);

  constructor(
    private readonly width: number,
    private readonly height: number,
    private readonly bitmaps: Map<Picture, Bitmap>,
    private readonly palette: Palette,
  ) {
    this.shownIndices = new Uint8Array(width * height).fill(TRANSPARENT_INDEX);
  }

  /**
   * Returns the frame's rows, from the top to the last that can differ from the previous frame.
   * An unchanged pixel is transparent.
   */
  async composeFrame(layers: Layer[]): Promise<Uint8Array> {
    const tiles = this.listTiles([
      ...subtractLayers(layers, this.previousLayers),
      ...subtractLayers(this.previousLayers, layers),
    ]);
    this.previousLayers = layers;
    const rowCount = Math.max(1, ...tiles.map(({ y, height }) => y + height));
    const indices = new Uint8Array(this.width * rowCount).fill(TRANSPARENT_INDEX);
    await mapInTimeSlices(tiles, (tile) => {
      this.tileColours.fill(BACKGROUND_COLOUR);
      for (const layer of layers) this.paintLayer(layer, tile);
      this.writeChangedPixels(tile, indices);
    });
    return indices;
  }

  private listTiles(layers: Layer[]): Box[] {
    const tilesByOffset = new Map<number, Box>();
    for (const layer of layers) {
      const left = Math.max(0, layer.x - (layer.x % TILE_SIZE));
      const top = Math.max(0, layer.y - (layer.y % TILE_SIZE));
      const right = Math.min(layer.x + layer.sprite.width, this.width);
      const bottom = Math.min(layer.y + layer.sprite.height, this.height);
      for (let y = top; y < bottom; y += TILE_SIZE) {
        for (let x = left; x < right; x += TILE_SIZE) {
          const width = Math.min(TILE_SIZE, this.width - x);
          const height = Math.min(TILE_SIZE, this.height - y);
          tilesByOffset.set(y * this.width + x, { x, y, width, height });
        }
      }
    }
    return [...tilesByOffset.values()];
  }

  private paintLayer({ sprite, x, y, opacity }: Layer, tile: Box): void {
    const left = Math.max(x, tile.x);
    const columnCount = Math.min(x + sprite.width, tile.x + tile.width) - left;
    if (columnCount <= 0) return;
    const bitmap = this.bitmaps.get(sprite);
    if (!bitmap) throw new Error('bitmaps has no entry for layer.sprite');

    const { tileColours } = this;
    const { colours: spriteColours, alphas } = bitmap;
    // Maps an alpha of 0 to 255 onto the 0 to 256 of `blendColours`.
    const alphaScale = Math.round(opacity * 258);
    const bottom = Math.min(y + sprite.height, tile.y + tile.height);
    for (let row = Math.max(y, tile.y); row < bottom; row += 1) {
      let source = (row - y) * sprite.width + left - x;
      let target = (row - tile.y) * TILE_SIZE + left - tile.x;
      for (const end = source + columnCount; source < end; source += 1, target += 1) {
        const alpha = ((alphas[source] ?? 0) * alphaScale) >> 8;
        if (alpha === 0) continue;
        const colour = spriteColours[source] ?? 0;
        tileColours[target] =
          alpha === 256 ? colour : blendColours(tileColours[target] ?? 0, colour, alpha);
      }
    }
  }

  private writeChangedPixels(tile: Box, indices: Uint8Array): void {
    const { tileColours, shownIndices, palette } = this;
    // Neighbouring pixels are mostly equal, so the last look-up is kept.
    let lastColour = -1;
    let paletteIndex = 0;
    for (let row = 0; row < tile.height; row += 1) {
      let source = row * TILE_SIZE;
      let target = (tile.y + row) * this.width + tile.x;
      for (const end = source + tile.width; source < end; source += 1, target += 1) {
        const colour = tileColours[source] ?? 0;
        if (colour !== lastColour) {
          lastColour = colour;
          paletteIndex = palette.findIndex(colour);
        }
        if (shownIndices[target] !== paletteIndex) {
          shownIndices[target] = paletteIndex;
          indices[target] = paletteIndex;
        }
      }
    }
  }
}
