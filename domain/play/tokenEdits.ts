import { getItem } from '@/domain/arrays';
import { getPlayableBounds, rotateToOtherEnd } from '@/domain/court/dimensions';
import { findNearestIndex, isSamePoint } from '@/domain/geometry/points';
import type { Play, Point, Scene, Token, TokenKind } from '@/domain/schemas/play';

import { moveTokens } from './attachments';
import { getSpotPosition } from './createPlay';
import { createToken } from './createToken';
import type { FormationSpot } from './formations';
import { getActiveHalf } from './occupiedHalf';
import { replaceScene } from './replaceScene';
import {
  createSceneState,
  getBallPosition,
  getEndState,
  getMovedPlayerIndices,
  getTokenPosition,
  placeToken,
} from './sceneState';

export type TokenDetails = Pick<Token, 'colour' | 'number' | 'label' | 'position'>;

/** In metres. */
const NEW_TOKEN_CLEARANCE = 1.3;
/** Rows from the top of the arc to the basket, each filled from the middle outwards. */
const NEW_TOKEN_SPOTS = [10, 8, 6, 4, 2.5].flatMap((depth) =>
  [7.5, 9.5, 5.5, 11.5, 3.5, 13.5, 1.5].map((across): FormationSpot => [depth, across]),
);

function findFreePosition(play: Play, sceneIndex: number): Point {
  const isLeftHalf = getActiveHalf(play) === 'LEFT';
  const candidates = NEW_TOKEN_SPOTS.map((spot) => {
    const position = getSpotPosition(spot, play.format);
    return isLeftHalf ? rotateToOtherEnd(position, play.format) : position;
  });
  const findCandidate = (scenes: Scene[]): Point | undefined => {
    const takenPositions = scenes.flatMap((scene) => scene.tokens.map(getTokenPosition));
    return candidates.find(
      (candidate) => findNearestIndex(takenPositions, candidate, NEW_TOKEN_CLEARANCE) === null,
    );
  };
  return (
    findCandidate(play.scenes) ??
    findCandidate([getItem(play.scenes, sceneIndex)]) ??
    getItem(candidates, 0)
  );
}

function mapSceneTokens(play: Play, mapTokens: (tokens: Token[]) => Token[]): Play {
  return {
    ...play,
    scenes: play.scenes.map((scene) => ({ ...scene, tokens: mapTokens(scene.tokens) })),
  };
}

function addPlayer(play: Play, sceneIndex: number, kind: TokenKind): Play {
  const teammates = getItem(play.scenes, 0).tokens.filter((token) => token.kind === kind);
  let number = 1;
  while (teammates.some((teammate) => teammate.number === number)) number += 1;
  const token = createToken(kind, findFreePosition(play, sceneIndex), number);
  const player = { ...token, colour: teammates[0]?.colour ?? token.colour };
  return mapSceneTokens(play, (tokens) => [...tokens, player]);
}

export function hasBall(play: Play): boolean {
  return getItem(play.scenes, 0).tokens.some((token) => token.kind === 'BALL');
}

/** Gives the ball to the first attacker, and follows its possession through the scenes. */
function addBall(play: Play): Play {
  if (hasBall(play)) return play;
  const ball = createToken('BALL', findFreePosition(play, 0), null);
  let holderIndex = getItem(play.scenes, 0).tokens.findIndex((token) => token.kind === 'OFFENCE');
  let loosePosition = getTokenPosition(ball);
  const scenes = play.scenes.map((scene) => {
    const holder = scene.tokens[holderIndex];
    const [x, y] = holder ? getTokenPosition(holder) : loosePosition;
    const sceneWithBall = { ...scene, tokens: [...scene.tokens, { ...ball, x, y }] };
    const endState = getEndState(sceneWithBall);
    holderIndex = endState.holderIndex ?? -1;
    loosePosition = getBallPosition(endState) ?? loosePosition;
    return sceneWithBall;
  });
  return { ...play, scenes };
}

/** Adds a token to every scene, on a spot that is free in the scene at `sceneIndex`. */
export function addToken(play: Play, sceneIndex: number, kind: TokenKind): Play {
  return kind === 'BALL' ? addBall(play) : addPlayer(play, sceneIndex, kind);
}

function removeTokenFromScene(scene: Scene, tokenId: string): Scene {
  const tokenIndex = scene.tokens.findIndex((token) => token.id === tokenId);
  const movedPlayerIndices = getMovedPlayerIndices(scene);
  return {
    ...scene,
    tokens: scene.tokens.filter((_, index) => index !== tokenIndex),
    drawings: scene.drawings.filter((_, index) => movedPlayerIndices[index] !== tokenIndex),
  };
}

/** Removes a token from every scene, with its cuts, dribbles and screens. Passes and shots stay. */
export function removeToken(play: Play, tokenId: string): Play {
  return { ...play, scenes: play.scenes.map((scene) => removeTokenFromScene(scene, tokenId)) };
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
  return mapSceneTokens(play, (tokens) =>
    tokens.map((token) => (token.id === tokenId ? { ...token, ...details } : token)),
  );
}

/** Moves one token in one scene, with the ball that it holds and its attached arrow ends. */
export function moveToken(
  play: Play,
  sceneIndex: number,
  tokenIndex: number,
  position: Point,
): Play {
  const scene = getItem(play.scenes, sceneIndex);
  const state = createSceneState(scene.tokens);
  if (isSamePoint(getItem(state.positions, tokenIndex), position)) return play;
  const { positions } = placeToken(state, tokenIndex, position);
  return replaceScene(
    play,
    sceneIndex,
    moveTokens(scene, positions, getPlayableBounds(play.format)),
  );
}
