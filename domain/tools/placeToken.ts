import { getTokenPosition } from '@/domain/actions/sceneState';
import { getLastItem } from '@/domain/arrays';
import { getDiscRadiusMetres } from '@/domain/diagram/tokenLayout';
import { getDistance, translatePoint } from '@/domain/geometry/points';
import { addToken } from '@/domain/play/tokenEdits';
import type { Play, Point, Token, TokenKind } from '@/domain/schemas/play';

import { fitToView, getScene, type ToolContext } from './tool';

/** In metres from the centre of the view, nearest first. */
const GRID_OFFSETS = [0, 1.5, -1.5, 3, -3, 4.5, -4.5];

function isOnAnyToken(point: Point, tokens: Token[], { view }: ToolContext): boolean {
  return tokens.some(
    (token) => getDistance(getTokenPosition(token), point) < getDiscRadiusMetres(view),
  );
}

/**
 * Adds a token at a tapped point. Returns `context.play` if it would lie on another, as after the
 * second tap of a double tap. Only a ball can share a player's point.
 */
export function placeToken(context: ToolContext, kind: TokenKind, point: Point): Play {
  const play = addToken(context.play, context.sceneIndex, kind, fitToView(point, context.view));
  const position = getTokenPosition(getLastItem(getScene({ ...context, play }).tokens));
  const obstacles = getScene(context).tokens.filter(
    (token) => (token.kind === 'BALL') === (kind === 'BALL'),
  );
  return isOnAnyToken(position, obstacles, context) ? context.play : play;
}

/** Returns a point near the centre of the view that no token covers. */
export function findFreePoint(context: ToolContext): Point {
  const { centre } = context.view;
  const candidates = GRID_OFFSETS.flatMap((x) =>
    GRID_OFFSETS.map((y) => translatePoint(centre, [x, y])),
  );
  return (
    candidates.find((point) => !isOnAnyToken(point, getScene(context).tokens, context)) ?? centre
  );
}
