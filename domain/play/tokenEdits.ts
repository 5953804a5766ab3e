import { isReleaseType } from '@/domain/actions/drawingTypes';
import { resolvePlay } from '@/domain/actions/resolvePlay';
import { findAction, type ResolvedScene } from '@/domain/actions/resolveScene';
import { canAct, getTokenPosition } from '@/domain/actions/sceneState';
import { findMinimumIndex, getItem, replaceItem } from '@/domain/arrays';
import { getDistance } from '@/domain/geometry/points';
import type { Drawing, Play, Point, Scene, Token, TokenKind } from '@/domain/schemas/play';

import { createNextPlayer, createToken } from './createToken';
import { repairMatchUps } from './defenceEdits';
import { detachFromTarget } from './drawingEdits';
import { setScenes, setTokenPosition, updateScene, updateTokens } from './sceneStarts';

export type TokenDetails = Pick<Token, 'colour' | 'number' | 'label' | 'position'>;

// In metres.
/** A ball that is dropped this near to a player is theirs. */
const CATCH_RADIUS = 1;
/** A token that is dropped this near to its derived position returns to it. */
const RETURN_RADIUS = 0.4;

function findCatcherId(tokens: Token[], position: Point): string | null {
  const index = findMinimumIndex(tokens, (token) => {
    const distance = getDistance(getTokenPosition(token), position);
    return canAct(token) && distance <= CATCH_RADIUS ? distance : Infinity;
  });
  return index === null ? null : getItem(tokens, index).id;
}

function createNextToken(tokens: Token[], kind: TokenKind, position: Point): Token {
  if (kind === 'OFFENCE' || kind === 'DEFENCE') return createNextPlayer(tokens, kind, position);
  const holderId = kind === 'BALL' ? findCatcherId(tokens, position) : null;
  return { ...createToken(kind, position, null), holderId };
}

/** Appends a token to every scene. A ball on a player of scene `sceneIndex` is theirs. */
export function addToken(play: Play, sceneIndex: number, kind: TokenKind, position: Point): Play {
  const token = createNextToken(getItem(play.scenes, sceneIndex).tokens, kind, position);
  const extendedPlay = updateTokens(play, (tokens) => [...tokens, token]);
  return repairMatchUps(extendedPlay, token.id);
}

function removeTokenFromScene(scene: Scene, resolved: ResolvedScene, tokenId: string): Scene {
  const tokens = scene.tokens
    .filter(({ id }) => id !== tokenId)
    .map((token) => (token.holderId === tokenId ? { ...token, holderId: null } : token));
  const drawings = scene.drawings.flatMap((drawing, drawingIndex): Drawing[] => {
    if (drawing.action?.actorId === tokenId) return [];
    const action = findAction(resolved, drawingIndex);
    if (!action || drawing.action?.targetId !== tokenId) return [drawing];
    const isPassOrHandoff = isReleaseType(action.type) && action.type !== 'ARROW_DOTTED';
    return isPassOrHandoff ? [] : [detachFromTarget(drawing, action, null)];
  });
  return { ...scene, tokens, drawings };
}

/** Removes a token from every scene, with its actions and the passes and hand-offs to it. */
export function removeToken(play: Play, tokenId: string): Play {
  const resolvedScenes = resolvePlay(play);
  const scenes = play.scenes.map((scene, index) =>
    removeTokenFromScene(scene, getItem(resolvedScenes, index), tokenId),
  );
  return repairMatchUps(setScenes(play, scenes));
}

function hasDetails(token: Token, { colour, number, label, position }: TokenDetails): boolean {
  return (
    token.colour === colour &&
    token.number === number &&
    token.label === label &&
    token.position === position
  );
}

export function setTokenDetails(play: Play, tokenId: string, details: TokenDetails): Play {
  const currentToken = getItem(play.scenes, 0).tokens.find((token) => token.id === tokenId);
  if (!currentToken || hasDetails(currentToken, details)) return play;
  return updateTokens(play, (tokens) =>
    tokens.map((token) => (token.id === tokenId ? { ...token, ...details } : token)),
  );
}

/**
 * Sets where a token starts one scene, or every scene for a cone. A ball that is dropped on a player
 * is theirs. Returning a token to its derived position clears its override.
 */
export function moveToken(
  play: Play,
  sceneIndex: number,
  tokenIndex: number,
  position: Point,
): Play {
  const { tokens } = getItem(play.scenes, sceneIndex);
  const token = getItem(tokens, tokenIndex);
  const holderId = token.kind === 'BALL' ? findCatcherId(tokens, position) : null;
  const isAtDropPoint = (candidate: Token, radius: number): boolean =>
    candidate.holderId === holderId &&
    (holderId !== null || getDistance(getTokenPosition(candidate), position) <= radius);
  if (isAtDropPoint(token, 0)) return play;

  const movedToken = { ...setTokenPosition(token, position), holderId };
  if (token.kind === 'CONE') {
    return updateTokens(play, (sceneTokens) => replaceItem(sceneTokens, tokenIndex, movedToken));
  }
  const applyMove = (hasPositionOverride: boolean): Play =>
    updateScene(play, sceneIndex, {
      tokens: replaceItem(tokens, tokenIndex, { ...movedToken, hasPositionOverride }),
    });
  const hasDerivedPosition = sceneIndex > 0 || token.assignment !== null;
  if (!hasDerivedPosition) return applyMove(false);

  if (token.hasPositionOverride) {
    const derivedPlay = applyMove(false);
    const derivedToken = getItem(getItem(derivedPlay.scenes, sceneIndex).tokens, tokenIndex);
    if (isAtDropPoint(derivedToken, RETURN_RADIUS)) return derivedPlay;
  }
  return applyMove(true);
}
