import { getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import type { SceneSnapshot, TokenKind, TokenSnapshot } from '@/domain/schemas/play';

import { buildCourtShapes } from './courtShapes';
import { buildDrawingShapes } from './drawingShapes';
import type { Diagram, Shape } from './shapes';
import { getViewPositions, isTokenVisible } from './tokenLayout';
import { buildTokenShapes } from './tokenShapes';

const PAINT_LAYERS: Record<TokenKind, number> = { DEFENCE: 0, OFFENCE: 1, BALL: 2 };

/** Returns token indices from bottom to top: defenders, attackers, then the ball. */
export function getPaintOrder(tokens: readonly TokenSnapshot[]): number[] {
  const getLayer = (index: number): number => PAINT_LAYERS[getItem(tokens, index).kind];
  return tokens
    .map((_, index) => index)
    .sort((first, second) => getLayer(first) - getLayer(second) || first - second);
}

/** Returns a still picture of a scene: the court, its drawings and its tokens. */
export function buildSceneDiagram(
  scene: Pick<SceneSnapshot, 'tokens' | 'drawings'>,
  view: CourtView,
): Diagram {
  const viewPositions = getViewPositions(scene.tokens, view);
  const tokenShapes = getPaintOrder(scene.tokens).flatMap((index): Shape[] => {
    const token = getItem(scene.tokens, index);
    const origin = getItem(viewPositions, index);
    if (!isTokenVisible(token.kind, origin, view)) return [];
    return [{ kind: 'group', origin, shapes: buildTokenShapes(token, view) }];
  });
  return {
    width: view.width,
    height: view.height,
    shapes: [...buildCourtShapes(view), ...buildDrawingShapes(scene, view), ...tokenShapes],
  };
}
