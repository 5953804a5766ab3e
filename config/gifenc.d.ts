/** gifenc ships no types. These cover what `domain/gif` uses. */
declare module 'gifenc' {
  /** Red, green and blue, from 0 to 255. */
  export type Colour = [number, number, number];

  interface FrameOptions {
    /** Required on the first frame, where it becomes the global colour table. */
    palette?: Colour[];
    /** In milliseconds. */
    delay: number;
    transparent: boolean;
    transparentIndex: number;
    dispose: number;
  }

  interface Encoder {
    /** Writes a frame whose top left corner is that of the image. */
    writeFrame(indices: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    bytes(): Uint8Array<ArrayBuffer>;
  }

  export function GIFEncoder(): Encoder;
  export function nearestColorIndex(palette: Colour[], colour: Colour): number;
}
