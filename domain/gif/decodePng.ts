import { Unzlib } from 'fflate';

import { listIndices } from '@/domain/arrays';
import { mapInTimeSlices, yieldToEventLoop } from '@/domain/timeSlices';

// No library fits: fast-png asks Expo's TextDecoder for Latin-1 as it loads, pngjs needs Node, and
// neither can yield to the event loop. This reads only what a screen capture can be.

/** Pixels in rows, with straight alpha. */
export interface PngImage {
  width: number;
  height: number;
  /** Each row starts with its filter byte. */
  data: Uint8Array;
  bytesPerRow: number;
  bytesPerPixel: number;
  /** 2 from an iPhone with a wide-colour screen. The first byte is the more significant. */
  bytesPerChannel: number;
  hasAlpha: boolean;
}

// From the PNG specification. Offsets are in bytes.
const FIRST_CHUNK_OFFSET = 8;
const HEADER_OFFSETS = { width: 16, height: 20, bitDepth: 24, colourType: 25, interlace: 28 };
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_CHECKSUM_LENGTH = 4;
/** "IDAT" */
const DATA_CHUNK_TYPE = 0x49444154;
const COLOUR_TYPES = { rgb: 2, rgba: 6 };
const FILTER_TYPES = { sub: 1, up: 2, average: 3, paeth: 4 };

/** Flat colour inflates up to a thousandfold, so the input is pushed in short parts. */
const INFLATE_PART_LENGTH = 1024;

function listCompressedParts(png: Uint8Array, view: DataView): Uint8Array[] {
  const parts: Uint8Array[] = [];
  let chunkOffset = FIRST_CHUNK_OFFSET;
  while (chunkOffset < png.length) {
    const start = chunkOffset + CHUNK_HEADER_LENGTH;
    const end = start + view.getUint32(chunkOffset);
    if (view.getUint32(chunkOffset + 4) === DATA_CHUNK_TYPE) {
      for (let offset = start; offset < end; offset += INFLATE_PART_LENGTH) {
        parts.push(png.subarray(offset, Math.min(offset + INFLATE_PART_LENGTH, end)));
      }
    }
    chunkOffset = end + CHUNK_CHECKSUM_LENGTH;
  }
  return parts;
}

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  // A shortcut for flat colour.
  if (above === aboveLeft) return left;
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}

/** Reverses a row's filter in place. A byte outside the image reads as 0. */
function unfilterRow({ data, bytesPerRow, bytesPerPixel }: PngImage, rowIndex: number): void {
  const start = rowIndex * bytesPerRow;
  const row = data.subarray(start + 1, start + bytesPerRow);
  const previousRow = data.subarray(Math.max(0, start + 1 - bytesPerRow), start);
  const filterType = data[start];
  const { sub, up, average, paeth } = FILTER_TYPES;
  for (let index = 0; index < bytesPerRow - 1; index += 1) {
    const left = row[index - bytesPerPixel] ?? 0;
    const above = previousRow[index] ?? 0;
    let prediction = 0;
    if (filterType === sub) prediction = left;
    else if (filterType === up) prediction = above;
    else if (filterType === average) prediction = (left + above) >> 1;
    else if (filterType === paeth) {
      prediction = predictPaeth(left, above, previousRow[index - bytesPerPixel] ?? 0);
    }
    row[index] = (row[index] ?? 0) + prediction;
  }
}

/** Decodes a non-interlaced RGB or RGBA PNG of 8 or 16 bits a channel, in time slices. */
export async function decodePng(png: Uint8Array): Promise<PngImage> {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const colourType = view.getUint8(HEADER_OFFSETS.colourType);
  const interlace = view.getUint8(HEADER_OFFSETS.interlace);
  if (!Object.values(COLOUR_TYPES).includes(colourType) || interlace !== 0) {
    throw new Error(`Unsupported PNG: colour type ${colourType}, interlace method ${interlace}`);
  }
  const width = view.getUint32(HEADER_OFFSETS.width);
  const height = view.getUint32(HEADER_OFFSETS.height);
  const hasAlpha = colourType === COLOUR_TYPES.rgba;
  const bytesPerChannel = view.getUint8(HEADER_OFFSETS.bitDepth) / 8;
  const bytesPerPixel = (hasAlpha ? 4 : 3) * bytesPerChannel;
  const bytesPerRow = 1 + width * bytesPerPixel;
  const data = new Uint8Array(height * bytesPerRow);
  const image = { width, height, data, bytesPerRow, bytesPerPixel, bytesPerChannel, hasAlpha };

  let inflatedLength = 0;
  const inflater = new Unzlib((bytes) => {
    data.set(bytes, inflatedLength);
    inflatedLength += bytes.length;
  });
  const parts = listCompressedParts(png, view);
  await mapInTimeSlices(parts, (part, index) => inflater.push(part, index === parts.length - 1));
  await yieldToEventLoop();
  await mapInTimeSlices(listIndices(height), (rowIndex) => unfilterRow(image, rowIndex));
  return image;
}
