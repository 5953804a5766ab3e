import type { fontFamilies } from '@/constants/theme';
import type { Label } from '@/domain/diagram/labels';
import type { Diagram } from '@/domain/diagram/shapes';

/** In pixels. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One line of text, centred vertically in its box. */
export interface TextLine extends Box {
  text: string;
  colour: string;
  fontSize: number;
  weight: keyof typeof fontFamilies;
  align: 'left' | 'center';
}

/** The description of a bitmap, in pixels. `lines` are painted above `diagrams`. */
export interface Picture {
  width: number;
  height: number;
  /** Absent for a transparent background. */
  backgroundColour?: string;
  diagrams: (Box & { diagram: Diagram })[];
  lines: TextLine[];
}

export function translateBoxes<Item extends Box>(items: Item[], x: number, y: number): Item[] {
  return items.map((item) => ({ ...item, x: item.x + x, y: item.y + y }));
}

/** A label's size is an estimate, so its box is larger by this factor. */
const LABEL_BOX_RATIO = 1.5;

/** `scale` is in pixels per view unit. */
export function convertLabelToLine(label: Label, scale: number): TextLine {
  const width = Math.ceil(LABEL_BOX_RATIO * label.width * scale);
  const height = Math.ceil(LABEL_BOX_RATIO * label.height * scale);
  return {
    text: label.text,
    colour: label.colour,
    fontSize: label.fontSize * scale,
    weight: 'bold',
    align: 'center',
    x: label.centre[0] * scale - width / 2,
    y: label.centre[1] * scale - height / 2,
    width,
    height,
  };
}
