import { colours } from '@/constants/theme';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { getSceneText, type SceneText } from '@/domain/captions/sceneText';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneShapes, layOutLabels } from '@/domain/diagram/sceneDiagram';
import type { Diagram } from '@/domain/diagram/shapes';
import { compactText, wrapText } from '@/domain/diagram/textLayout';
import type { PlayContent } from '@/domain/schemas/play';

import {
  type Box,
  convertLabelToLine,
  type Picture,
  type TextLine,
  translateBoxes,
} from './picture';

const PICTURE_WIDTH = 1080;

interface TextStyle extends Pick<TextLine, 'colour' | 'fontSize' | 'weight'> {
  maxLineCount: number;
}

// Sizes are in pixels of a card that is `BASE_WIDTH` wide.
const BASE_WIDTH = 480;
const PADDING = 12;
const TEXT_INSET = 16;
const PARAGRAPH_GAP = 4;
const LINE_HEIGHT_RATIO = 1.3;
const SECONDARY_COLOUR = colours['foreground-secondary'];
const TEXT_STYLES = {
  title: { fontSize: 24, weight: 'bold', colour: colours.foreground, maxLineCount: 4 },
  heading: { fontSize: 13, weight: 'semibold', colour: SECONDARY_COLOUR, maxLineCount: 1 },
  caption: { fontSize: 18, weight: 'medium', colour: colours.foreground, maxLineCount: 6 },
  note: { fontSize: 15, weight: 'medium', colour: SECONDARY_COLOUR, maxLineCount: 11 },
  credit: { fontSize: 11, weight: 'medium', colour: SECONDARY_COLOUR, maxLineCount: 1 },
} satisfies Record<string, TextStyle>;

/** Stacks wrapped paragraphs on a transparent picture that is `width` pixels wide. */
function buildTextPicture(paragraphs: [text: string, style: TextStyle][], width: number): Picture {
  const scale = width / BASE_WIDTH;
  const lines: TextLine[] = [];
  let y = 0;
  for (const [paragraph, { fontSize, weight, colour, maxLineCount }] of paragraphs) {
    if (y > 0 && paragraph !== '') y += Math.round(PARAGRAPH_GAP * scale);
    const maxWidth = (BASE_WIDTH - 2 * TEXT_INSET) / fontSize;
    const height = Math.round(LINE_HEIGHT_RATIO * fontSize * scale);
    const compactParagraph = compactText(paragraph, maxWidth, maxLineCount);
    for (const text of wrapText(compactParagraph, maxWidth, maxLineCount)) {
      // The box reaches the right edge, for a line that is wider than its estimate.
      const box = { x: TEXT_INSET * scale, y, width: width - TEXT_INSET * scale, height };
      lines.push({ ...box, text, colour, weight, fontSize: fontSize * scale, align: 'left' });
      y += height;
    }
  }
  return { width, height: y, diagrams: [], lines };
}

export function buildSceneTextPicture(
  { heading, caption, note }: SceneText,
  width: number,
): Picture {
  return buildTextPicture(
    [
      [heading, TEXT_STYLES.heading],
      [caption, TEXT_STYLES.caption],
      [note, TEXT_STYLES.note],
    ],
    width,
  );
}

/** The layout that a picture and a GIF share: the play's name, its court, and room for text. */
export interface PlayCard {
  picture: Picture;
  courtBox: Box;
  /** Pixels per view unit. */
  courtScale: number;
  /** The top of the room for a scene's text. */
  textY: number;
}

export function buildPlayCard(
  name: string,
  diagram: Diagram,
  width: number,
  textHeight: number,
): PlayCard {
  const padding = Math.round((PADDING * width) / BASE_WIDTH);
  const title = buildTextPicture([[name, TEXT_STYLES.title]], width);
  const credit = buildTextPicture([['Drawn with Pindown', TEXT_STYLES.credit]], width);
  const courtScale = (width - 2 * padding) / diagram.width;
  const courtBox = {
    x: padding,
    y: title.height + 2 * padding,
    width: diagram.width * courtScale,
    height: diagram.height * courtScale,
  };
  const textY = Math.ceil(courtBox.y + courtBox.height) + padding;
  const creditY = textY + textHeight + (textHeight > 0 ? padding : 0);
  const picture: Picture = {
    width,
    height: creditY + credit.height + padding,
    backgroundColour: colours.card,
    diagrams: [{ ...courtBox, diagram }],
    lines: [
      ...translateBoxes(title.lines, 0, padding),
      ...translateBoxes(credit.lines, 0, creditY),
    ],
  };
  return { picture, courtBox, courtScale, textY };
}

export function buildScenePicture(play: PlayContent, sceneIndex: number): Picture {
  const resolved = getResolvedScene(play, sceneIndex);
  const view = createFittedView(play, [resolved], { isCropped: true });
  const text = buildSceneTextPicture(getSceneText(play, sceneIndex), PICTURE_WIDTH);
  // Labels are lines and not shapes, because Android's SVG text breaks Arabic.
  const shapes = [
    ...buildCourtShapes(view),
    ...buildSceneShapes(resolved, view, { hasLabels: false }),
  ];
  const diagram = { width: view.width, height: view.height, shapes };
  const card = buildPlayCard(play.name, diagram, PICTURE_WIDTH, text.height);
  const labelLines = layOutLabels(resolved, view).map((label) =>
    convertLabelToLine(label, card.courtScale),
  );
  return {
    ...card.picture,
    lines: [
      ...card.picture.lines,
      ...translateBoxes(labelLines, card.courtBox.x, card.courtBox.y),
      ...translateBoxes(text.lines, 0, card.textY),
    ],
  };
}
