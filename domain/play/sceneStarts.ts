import { findPreviousSceneIndex, resolveStoredScene } from '@/domain/actions/resolvePlay';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import {
  createSceneState,
  findHolder,
  getTokenPosition,
  isHolder,
  type SceneState,
} from '@/domain/actions/sceneState';
import { getOptionalItem, getItem, replaceItem } from '@/domain/arrays';
import { getDefenderPositions } from '@/domain/defence/defenderPositions';
import { roundToCentimetre } from '@/domain/geometry/points';
import type { Play, Point, Scene, Token } from '@/domain/schemas/play';

import { getAssignmentKey } from './defences';

// Each function here returns its input when nothing changes. Undo, autosave and rendering compare
// scenes and tokens by reference.

export function setTokenPosition(token: Token, position: Point): Token {
  const x = position[0];
  const y = position[1];
  return token.x === x && token.y === y ? token : { ...token, x, y };
}

function inheritStart(token: Token, index: number, scene: Scene, previousEnd: SceneState): Token {
  const assignment = scene.startsWithFade
    ? token.assignment
    : getItem(previousEnd.assignments, index);
  const assignedToken =
    getAssignmentKey(assignment) === getAssignmentKey(token.assignment)
      ? token
      : { ...token, assignment };
  const isReacting = assignment !== null && !isHolder(previousEnd, index);
  if (token.hasPositionOverride || isReacting) return assignedToken;
  const position = getItem(previousEnd.positions, index);
  if (token.kind !== 'BALL') return setTokenPosition(assignedToken, position);

  const holderId = getOptionalItem(scene.tokens, findHolder(previousEnd, index))?.id ?? null;
  const ball = holderId === token.holderId ? token : { ...token, holderId };
  return holderId === null ? setTokenPosition(ball, position) : ball;
}

function moveBallsToHolders(tokens: Token[]): Token[] {
  return tokens.map((token) => {
    const holder = token.holderId && tokens.find(({ id }) => id === token.holderId);
    return holder ? setTokenPosition(token, getTokenPosition(holder)) : token;
  });
}

function positionDefenders(play: Play, tokens: Token[]): Token[] {
  if (!play.defence) return tokens;
  const positions = getDefenderPositions(createSceneState(play, tokens));
  const positionedTokens = tokens.map((token, index) => {
    const position = positions[index];
    return position ? setTokenPosition(token, roundToCentimetre(position)) : token;
  });
  // A defender can hold a ball too.
  return moveBallsToHolders(positionedTokens);
}

interface StartSources extends Pick<Scene, 'startsWithFade'>, Pick<Play, 'defence'> {
  previousEnd: SceneState | undefined;
}

/** What each scene's tokens were last derived from, so that an edit skips those that it spares. */
const sourcesByTokens = new WeakMap<Token[], StartSources>();

function deriveTokens(play: Play, scene: Scene, previousEnd?: SceneState): Token[] {
  const { startsWithFade } = scene;
  const sources = sourcesByTokens.get(scene.tokens);
  if (
    sources?.defence === play.defence &&
    sources.previousEnd === previousEnd &&
    sources.startsWithFade === startsWithFade
  ) {
    return scene.tokens;
  }
  const inheritedTokens = previousEnd
    ? scene.tokens.map((token, index) => inheritStart(token, index, scene, previousEnd))
    : scene.tokens;
  const derivedTokens = positionDefenders(play, moveBallsToHolders(inheritedTokens));
  const hasSameTokens = derivedTokens.every((token, index) => token === scene.tokens[index]);
  const tokens = hasSameTokens ? scene.tokens : derivedTokens;
  sourcesByTokens.set(tokens, { previousEnd, startsWithFade, defence: play.defence });
  return tokens;
}

/**
 * Returns `play` with `scenes`, numbered, and with each token's stored start equal to its derived
 * one. Every edit ends here.
 */
export function setScenes(play: Play, scenes: Scene[]): Play {
  const resolvedScenes: ResolvedScene[] = [];
  const derivedScenes = scenes.map((scene, sceneIndex) => {
    const previous = getOptionalItem(
      resolvedScenes,
      findPreviousSceneIndex({ scenes }, sceneIndex),
    );
    const tokens = deriveTokens(play, scene, previous?.end);
    const isUnchanged = tokens === scene.tokens && sceneIndex === scene.order;
    const derivedScene = isUnchanged ? scene : { ...scene, order: sceneIndex, tokens };
    resolvedScenes.push(resolveStoredScene(play, derivedScene, previous));
    return derivedScene;
  });
  return { ...play, scenes: derivedScenes };
}

export function updateScene(play: Play, sceneIndex: number, changes: Partial<Scene>): Play {
  const scene = { ...getItem(play.scenes, sceneIndex), ...changes };
  return setScenes(play, replaceItem(play.scenes, sceneIndex, scene));
}

/** Applies `mapTokens` to the tokens of every scene. */
export function updateTokens(play: Play, mapTokens: (tokens: Token[]) => Token[]): Play {
  return setScenes(
    play,
    play.scenes.map((scene) => ({ ...scene, tokens: mapTokens(scene.tokens) })),
  );
}
