import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getOptionalItem, getItem } from '@/domain/arrays';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { buildLabelShape, layOutNames, layOutTexts } from '@/domain/diagram/labels';
import { getPaintOrder } from '@/domain/diagram/sceneDiagram';
import type { Shape } from '@/domain/diagram/shapes';
import { renderShapes } from '@/domain/diagram/svgMarkup';
import { getTokenRadius } from '@/domain/diagram/tokenLayout';
import { buildTokenShapes } from '@/domain/diagram/tokenShapes';
import { findNearestIndex } from '@/domain/geometry/points';
import { buildHaloShapes, buildPlaybackShapes, getTokenOpacity } from '@/domain/playback/emphasis';
import { sampleFrame } from '@/domain/playback/sampleTimeline';

import type { Presentation } from './presentation';
import { getElement, setAttribute, setMarkup } from '../dom';

const SVG_LAYER_IDS = ['court-layer', 'drawing-layer'];
/** In CSS pixels. */
const MIN_TOUCH_RADIUS = 22;

export function drawCourt({ view }: Presentation): void {
  getElement('play').style.setProperty('--court-aspect-ratio', String(view.width / view.height));
  for (const id of SVG_LAYER_IDS) setAttribute(id, 'viewBox', `0 0 ${view.width} ${view.height}`);
  setMarkup('court-layer', renderShapes(buildCourtShapes(view)));
}

/** Draws each token and name at the origin, for `moveTokens` to position. */
export function drawTokens({ view, focus }: Presentation, resolved: ResolvedScene): void {
  const { tokens } = resolved.scene;
  // A sprite's box is 100 view units square, so a translation of 1% is one view unit.
  const spriteSize = `viewBox="0 0 100 100" width="${10_000 / view.width}%" height="${10_000 / view.height}%"`;

  function renderSprite(tokenIndex: number, shapes: Shape[]): string {
    const opacity = getTokenOpacity(getItem(tokens, tokenIndex), tokenIndex, focus);
    if (opacity === 0) return '';
    return `<svg ${spriteSize} data-token="${tokenIndex}" opacity="${opacity}">${renderShapes(shapes)}</svg>`;
  }

  const names = layOutNames(resolved, view).map((name, tokenIndex) =>
    name ? renderSprite(tokenIndex, [buildLabelShape(name)]) : '',
  );
  const tokenSprites = getPaintOrder(tokens).map((tokenIndex) =>
    renderSprite(tokenIndex, [
      ...(tokenIndex === focus.followedIndex ? buildHaloShapes(view) : []),
      ...buildTokenShapes(getItem(tokens, tokenIndex), view),
    ]),
  );
  setMarkup('name-layer', names);
  setMarkup('token-layer', tokenSprites);
}

export function drawDrawings(
  { timeline, view, focus }: Presentation,
  resolved: ResolvedScene,
  timeMs: number,
): void {
  const shapes = [
    ...layOutTexts(resolved.scene.drawings, view).map((label) => buildLabelShape(label)),
    ...buildPlaybackShapes(resolved, view, timeline, timeMs, focus),
  ];
  setMarkup('drawing-layer', renderShapes(shapes));
}

export function moveTokens({ timeline, view }: Presentation, timeMs: number): void {
  const { positions, scales, opacity } = sampleFrame(timeline, timeMs, view);
  for (const layer of [getElement('name-layer'), getElement('token-layer')]) {
    layer.style.opacity = String(opacity);
    layer.querySelectorAll('svg').forEach(({ dataset, style }) => {
      const tokenIndex = Number(dataset.token);
      const [x, y] = getItem(positions, tokenIndex);
      style.transform = `translate(${x}%, ${y}%) scale(${scales[tokenIndex]})`;
    });
  }
}

/** Returns the key of the player under the pointer, or an empty string. */
export function findPlayerKeyAt(
  { timeline, view, players }: Presentation,
  timeMs: number,
  { clientX, clientY }: MouseEvent,
): string {
  const { left, top, width } = getElement('court').getBoundingClientRect();
  const unitsPerPixel = view.width / width;
  const { positions } = sampleFrame(timeline, timeMs, view);
  const playerIndex = findNearestIndex(
    players.map(({ tokenIndex }) => getItem(positions, tokenIndex)),
    [(clientX - left) * unitsPerPixel, (clientY - top) * unitsPerPixel],
    Math.max(getTokenRadius('OFFENCE', view), MIN_TOUCH_RADIUS * unitsPerPixel),
  );
  return getOptionalItem(players, playerIndex)?.key ?? '';
}
