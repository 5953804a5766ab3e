import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import { createCourtView, type CourtView } from '@/domain/court/courtView';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { buildDrawingShapes } from '@/domain/diagram/drawingShapes';
import { getPaintOrder } from '@/domain/diagram/sceneDiagram';
import { renderShapes } from '@/domain/diagram/svgMarkup';
import { isTokenVisible } from '@/domain/diagram/tokenLayout';
import { buildTokenShapes } from '@/domain/diagram/tokenShapes';
import { sampleFrame } from '@/domain/playback/sampleTimeline';
import type { PlaySnapshot } from '@/domain/schemas/play';

import { getElement } from './getElement';
import type { Playback } from './playback';

/** Draws each scene once. A frame changes only the transforms of the tokens. */
export function mountCourt(play: PlaySnapshot, playback: Playback): void {
  const court = getElement('court', HTMLElement);
  const courtLayer = getElement('court-layer', SVGElement);
  const tokenLayer = getElement('token-layer', SVGElement);
  const portraitQuery = matchMedia('(orientation: portrait)');
  let view = createView();

  function createView(): CourtView {
    return createCourtView(play, { orientation: portraitQuery.matches ? 'portrait' : 'landscape' });
  }

  function drawScene(): void {
    const scene = getItem(play.scenes, playback.sceneIndex);
    document.body.style.setProperty('--court-aspect-ratio', String(view.width / view.height));
    court.setAttribute('aria-label', `Court diagram, scene ${playback.sceneIndex + 1}`);
    for (const layer of [courtLayer, tokenLayer]) {
      layer.setAttribute('viewBox', `0 0 ${view.width} ${view.height}`);
    }
    courtLayer.innerHTML = renderShapes([
      ...buildCourtShapes(view),
      ...buildDrawingShapes(getResolvedScene(play, playback.sceneIndex), view),
    ]);
    tokenLayer.innerHTML = getPaintOrder(scene.tokens)
      .map((tokenIndex) => renderShapes(buildTokenShapes(getItem(scene.tokens, tokenIndex), view)))
      .join('');
  }

  function positionTokens(): void {
    const { tokens } = getItem(play.scenes, playback.sceneIndex);
    const { positions } = sampleFrame(playback.timeline, playback.timeMs, view);
    const elements = Array.from(tokenLayer.children);
    getPaintOrder(tokens).forEach((tokenIndex, paintIndex) => {
      const position = getItem(positions, tokenIndex);
      const isVisible = isTokenVisible(getItem(tokens, tokenIndex).kind, position, view);
      const element = getItem(elements, paintIndex);
      element.setAttribute('transform', `translate(${position.join(' ')})`);
      element.setAttribute('visibility', isVisible ? 'visible' : 'hidden');
    });
  }

  playback.subscribeToScene(drawScene);
  playback.subscribe(positionTokens);
  portraitQuery.addEventListener('change', () => {
    view = createView();
    drawScene();
    positionTokens();
  });
}
