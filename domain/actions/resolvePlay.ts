import { getOptionalItem, getItem } from '@/domain/arrays';
import { isSamePoint } from '@/domain/geometry/points';
import type { PlayContent, SceneSnapshot } from '@/domain/schemas/play';

import { type ResolvedScene, resolveScene } from './resolveScene';
import { createSceneState, getTokenPosition, type PendingScreen } from './sceneState';

type Court = Pick<PlayContent, 'format' | 'defence'>;
type SceneList = Pick<PlayContent, 'scenes'>;

/** Scenes are immutable, so an edit resolves only those that it changed. */
const lastResultByScene = new WeakMap<SceneSnapshot, ResolvedScene>();
/** A scene that was only renumbered, or given another note or pace, has the same actions. */
const lastResultByTokens = new WeakMap<SceneSnapshot['tokens'], ResolvedScene>();

/** Returns the index of the scene that plays before `sceneIndex`, or null for the first. */
export function findPreviousSceneIndex({ scenes }: SceneList, sceneIndex: number): number | null {
  const { optionId } = getItem(scenes, sceneIndex);
  for (let index = sceneIndex - 1; index >= 0; index -= 1) {
    const candidateOptionId = getItem(scenes, index).optionId;
    if (candidateOptionId === null || candidateOptionId === optionId) return index;
  }
  return null;
}

/** Returns the indices of the shared scenes and of one option's, by default the first option's. */
export function listSceneIndices(
  { scenes, options }: Pick<PlayContent, 'scenes' | 'options'>,
  optionId?: string | null,
): number[] {
  const option = options.find(({ id }) => id === optionId) ?? options[0];
  return scenes.flatMap((scene, index) =>
    scene.optionId === null || scene.optionId === option?.id ? [index] : [],
  );
}

/** An unused screen counts in the next scene, if the screener starts where they set it. */
function listCarriedScreens(previous: ResolvedScene, scene: SceneSnapshot): PendingScreen[] {
  const { pendingScreens, positions } = previous.end;
  return pendingScreens
    .filter(
      ({ screenerIndex, drawingIndex }) =>
        drawingIndex !== null &&
        !scene.startsWithFade &&
        isSamePoint(
          getItem(positions, screenerIndex),
          getTokenPosition(getItem(scene.tokens, screenerIndex)),
        ),
    )
    .map((screen) => ({ ...screen, drawingIndex: null }));
}

/** Resolves `scene` from its stored start. `previous` supplies the screens that are still set. */
export function resolveStoredScene(
  court: Court,
  scene: SceneSnapshot,
  previous?: ResolvedScene,
): ResolvedScene {
  const pendingScreens = previous ? listCarriedScreens(previous, scene) : [];
  const lastResult = lastResultByScene.get(scene) ?? lastResultByTokens.get(scene.tokens);
  const isReusable =
    lastResult?.scene.drawings === scene.drawings &&
    lastResult.start.format === court.format &&
    lastResult.start.defence === court.defence &&
    JSON.stringify(lastResult.start.pendingScreens) === JSON.stringify(pendingScreens);
  if (isReusable && lastResult.scene === scene) return lastResult;

  const result = isReusable
    ? { ...lastResult, scene }
    : resolveScene(scene, createSceneState(court, scene.tokens, pendingScreens));
  lastResultByScene.set(scene, result);
  lastResultByTokens.set(scene.tokens, result);
  return result;
}

/** Screens from the previous scene change no path, so a picture needs no other scene resolved. */
export function resolveSceneForPicture(court: Court, scene: SceneSnapshot): ResolvedScene {
  return resolveScene(scene, createSceneState(court, scene.tokens));
}

/** Returns one result for each of `play.scenes`. An unchanged scene keeps its result's identity. */
export function resolvePlay(play: Court & SceneList): ResolvedScene[] {
  const results: ResolvedScene[] = [];
  play.scenes.forEach((scene, sceneIndex) => {
    const previous = getOptionalItem(results, findPreviousSceneIndex(play, sceneIndex));
    results.push(resolveStoredScene(play, scene, previous));
  });
  return results;
}

export function getResolvedScene(play: Court & SceneList, sceneIndex: number): ResolvedScene {
  const previousIndex = findPreviousSceneIndex(play, sceneIndex);
  const previous = previousIndex === null ? undefined : getResolvedScene(play, previousIndex);
  return resolveStoredScene(play, getItem(play.scenes, sceneIndex), previous);
}
