import { type Colour, nearestColorIndex } from 'gifenc';

import { colours, courtColours } from '@/constants/theme';
import { listFractions } from '@/domain/arrays';
import type { PlayContent } from '@/domain/schemas/play';

/** The last entry of the colour table. It marks a pixel that the previous frame still shows. */
export const TRANSPARENT_INDEX = 255;

export interface Palette {
  /** Has an entry for every index up to `TRANSPARENT_INDEX`. */
  table: Colour[];
  /** Returns the index of the entry nearest to a 0xRRGGBB colour. */
  findIndex: (colour: number) => number;
}

/** Converts "#rrggbb" to 0xRRGGBB. */
export function parseColour(hex: string): number {
  return parseInt(hex.slice(1), 16);
}

/** Paints `foreground` on `background`, both 0xRRGGBB, with an `alpha` from 0 to 256. */
export function blendColours(background: number, foreground: number, alpha: number): number {
  const redBlue = (foreground & 0xff00ff) * alpha + (background & 0xff00ff) * (256 - alpha);
  const green = (foreground & 0xff00) * alpha + (background & 0xff00) * (256 - alpha);
  return ((redBlue >>> 8) & 0xff00ff) | ((green >>> 8) & 0xff00);
}

function splitChannels(colour: number): Colour {
  return [colour >> 16, (colour >> 8) & 0xff, colour & 0xff];
}

/** Returns the play's flat colours, then the blends that smooth edges and faded arrows produce. */
function listColours({ format, scenes }: PlayContent): number[] {
  const { floor, key, margin, lines } = courtColours[format];
  const backgrounds = [colours.card, floor, key].map(parseColour);
  const foregroundHexes = new Set([
    lines,
    colours.foreground,
    colours['foreground-secondary'],
    colours.accent,
    ...scenes
      .flatMap(({ tokens, drawings }) => [...tokens, ...drawings])
      .map(({ colour }) => colour),
  ]);
  const foregrounds = [...foregroundHexes].map(parseColour);
  const flatColours = [...backgrounds, parseColour(margin), ...foregrounds];
  const blendCount = Math.floor(
    (TRANSPARENT_INDEX - flatColours.length) / (backgrounds.length * foregrounds.length),
  );
  const alphas = listFractions(blendCount + 1)
    .slice(1, -1)
    .map((fraction) => Math.round(256 * fraction));
  const blends = backgrounds.flatMap((background) =>
    foregrounds.flatMap((foreground) =>
      alphas.map((alpha) => blendColours(background, foreground, alpha)),
    ),
  );
  return [...flatColours, ...blends].slice(0, TRANSPARENT_INDEX);
}

/** Derives the palette from the play. Quantising pixels would block the thread and shift colours. */
export function createPalette(play: PlayContent): Palette {
  const entries = listColours(play).map(splitChannels);
  const indexByColour = new Map<number, number>();
  return {
    table: Array.from({ length: TRANSPARENT_INDEX + 1 }, (_, index) => entries[index] ?? [0, 0, 0]),
    findIndex(colour): number {
      let index = indexByColour.get(colour);
      if (index === undefined) {
        index = nearestColorIndex(entries, splitChannels(colour));
        indexByColour.set(colour, index);
      }
      return index;
    },
  };
}
