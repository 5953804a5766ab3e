import { getItem, insertItem, moveItem } from '@/domain/arrays';
import { createSequentialId } from '@/domain/ids';
import type { Play, Scene, Token } from '@/domain/schemas/play';

import { setScenes, updateScene } from './sceneStarts';

function setPositionOverride(token: Token, hasPositionOverride: boolean): Token {
  return token.hasPositionOverride === hasPositionOverride
    ? token
    : { ...token, hasPositionOverride };
}

/** Returns an empty scene that will start where `scene` ends. */
export function createFollowingScene({ order, durationMs, optionId, tokens }: Scene): Scene {
  return {
    id: createSequentialId(),
    order: order + 1,
    durationMs,
    note: '',
    optionId,
    startsWithFade: false,
    tokens: tokens.map((token) => setPositionOverride(token, false)),
    drawings: [],
  };
}

/** Inserts a scene after `sceneIndex`, in the same option, that starts where that scene ends. */
export function addScene(play: Play, sceneIndex: number): Play {
  const scene = createFollowingScene(getItem(play.scenes, sceneIndex));
  return setScenes(play, insertItem(play.scenes, sceneIndex + 1, scene));
}

/** An assigned defender's override means that they were dragged, so it is kept as it is. */
function setStartOverrides(tokens: Token[], hasPositionOverride: boolean): Token[] {
  return tokens.map((token) =>
    token.assignment ? token : setPositionOverride(token, hasPositionOverride),
  );
}

export function duplicateScene(play: Play, sceneIndex: number): Play {
  const scene = getItem(play.scenes, sceneIndex);
  const tokens = setStartOverrides(scene.tokens, true);
  const copy = { ...scene, id: createSequentialId(), startsWithFade: true, tokens };
  return setScenes(play, insertItem(play.scenes, sceneIndex + 1, copy));
}

/** A play keeps at least one shared scene. */
export function canRemoveScene({ scenes }: Play, sceneIndex: number): boolean {
  return sceneIndex > 0 || scenes[1]?.optionId === null;
}

/** Keeps `scenes`, and the options that still have one. A single option is no longer an option. */
export function keepScenes(play: Play, scenes: Scene[]): Play {
  const options = play.options.filter(({ id }) => scenes.some((scene) => scene.optionId === id));
  if (options.length > 1) return setScenes({ ...play, options }, scenes);
  return setScenes(
    { ...play, options: [] },
    scenes.map((scene) => (scene.optionId === null ? scene : { ...scene, optionId: null })),
  );
}

/** Removing the first scene leaves the next as it looks. */
export function removeScene(play: Play, sceneIndex: number): Play {
  if (!canRemoveScene(play, sceneIndex)) return play;
  const scenes = play.scenes.filter((_, index) => index !== sceneIndex);
  if (sceneIndex === 0) {
    const scene = getItem(scenes, 0);
    scenes[0] = { ...scene, startsWithFade: false, tokens: setStartOverrides(scene.tokens, false) };
  }
  return keepScenes(play, scenes);
}

/** A scene moves among the shared scenes, or within its own option. */
export function canMoveScene({ scenes }: Play, fromIndex: number, toIndex: number): boolean {
  return fromIndex !== toIndex && getItem(scenes, fromIndex).optionId === scenes[toIndex]?.optionId;
}

/** If another scene comes first, the two exchange their starts, so the opening positions stay. */
export function moveScene(play: Play, fromIndex: number, toIndex: number): Play {
  if (!canMoveScene(play, fromIndex, toIndex)) return play;
  const scenes = moveItem(play.scenes, fromIndex, toIndex);
  const oldFirst = getItem(play.scenes, 0);
  const newFirst = getItem(scenes, 0);
  if (newFirst !== oldFirst) {
    const { tokens, startsWithFade } = newFirst;
    scenes[scenes.indexOf(oldFirst)] = { ...oldFirst, tokens, startsWithFade };
    scenes[0] = { ...newFirst, tokens: oldFirst.tokens, startsWithFade: false };
  }
  return setScenes(play, scenes);
}

export function setSceneDetails(
  play: Play,
  sceneIndex: number,
  details: Partial<Pick<Scene, 'note' | 'durationMs'>>,
): Play {
  const scene = getItem(play.scenes, sceneIndex);
  const { note, durationMs } = { ...scene, ...details };
  if (note === scene.note && durationMs === scene.durationMs) return play;
  return updateScene(play, sceneIndex, { note, durationMs });
}
