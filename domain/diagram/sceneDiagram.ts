import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { translatePoint } from '@/domain/geometry/points';
import type { Token, TokenKind } from '@/domain/schemas/play';

import { buildCourtShapes } from './courtShapes';
import { buildDrawingShapes } from './drawingShapes';
import { buildLabelShape, type Label, layOutNames, layOutTexts } from './labels';
import { buildOrderLetterShapes } from './orderLetters';
import { type Diagram, mergePaths, type Shape } from './shapes';
import { getViewPositions, isTokenVisible } from './tokenLayout';
import { buildTokenBody, buildTokenShapes } from './tokenShapes';

const PAINT_LAYERS: Record<TokenKind, number> = {
  CONE: 0,
  DEFENCE: 1,
  COACH: 2,
  OFFENCE: 3,
  BALL: 4,
};

/** Returns token indices from bottom to top. */
export function getPaintOrder(tokens: readonly Token[]): number[] {
  const getLayer = (index: number): number => PAINT_LAYERS[getItem(tokens, index).kind];
  return tokens
    .map((_, index) => index)
    .sort((first, second) => getLayer(first) - getLayer(second) || first - second);
}

/** Returns the names and the text labels at the start of a scene, in view coordinates. */
export function layOutLabels(resolved: ResolvedScene, view: CourtView): Label[] {
  const { tokens, drawings } = resolved.scene;
  const viewPositions = getViewPositions(resolved, view);
  const names = layOutNames(resolved, view).flatMap((name, index) => {
    const origin = getItem(viewPositions, index);
    if (!name || !isTokenVisible(getItem(tokens, index).kind, origin, view)) return [];
    return [{ ...name, centre: translatePoint(origin, name.centre) }];
  });
  return [...names, ...layOutTexts(drawings, view)];
}

/** Returns what is painted on the court. */
export function buildSceneShapes(
  resolved: ResolvedScene,
  view: CourtView,
  { hasLabels = true } = {},
): Shape[] {
  const { tokens } = resolved.scene;
  const viewPositions = getViewPositions(resolved, view);
  const visibleTokens = getPaintOrder(tokens)
    .map((index) => ({
      index,
      token: getItem(tokens, index),
      origin: getItem(viewPositions, index),
    }))
    .filter(({ token, origin }) => isTokenVisible(token.kind, origin, view));
  if (view.isThumbnail) {
    const bodies = visibleTokens.map(({ token, origin }) => buildTokenBody(token, view, origin));
    return [...buildDrawingShapes(resolved, view), ...mergePaths(bodies)];
  }

  return [
    ...(hasLabels ? layOutLabels(resolved, view).map(buildLabelShape) : []),
    ...buildDrawingShapes(resolved, view),
    ...buildOrderLetterShapes(resolved, view),
    ...visibleTokens.map(({ token, origin }): Shape => ({
      kind: 'group',
      origin,
      shapes: buildTokenShapes(token, view),
    })),
  ];
}

/** Returns a still picture of a scene. A thumbnail has no text, and one shape for each style. */
export function buildSceneDiagram(resolved: ResolvedScene, view: CourtView): Diagram {
  return {
    width: view.width,
    height: view.height,
    shapes: [...buildCourtShapes(view), ...buildSceneShapes(resolved, view)],
  };
}
