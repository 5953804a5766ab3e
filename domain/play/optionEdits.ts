import { getItem, moveItem } from '@/domain/arrays';
import { createId } from '@/domain/ids';
import { MAX_OPTION_COUNT } from '@/domain/limits';
import type { Play } from '@/domain/schemas/play';

import { createFollowingScene, keepScenes } from './sceneEdits';
import { setScenes } from './sceneStarts';

type Option = Play['options'][number];

function createOption(options: Option[]): Option {
  let number = options.length + 1;
  while (options.some(({ name }) => name === `Option ${number}`)) number += 1;
  return { id: createId(), name: `Option ${number}` };
}

function getLastSharedSceneIndex({ scenes }: Play): number {
  return scenes.findLastIndex((scene) => scene.optionId === null);
}

/** All of a play's options branch after the same scene. */
export function canAddOption(play: Play, sceneIndex: number): boolean {
  if (play.options.length === 0) return true;
  return play.options.length < MAX_OPTION_COUNT && sceneIndex === getLastSharedSceneIndex(play);
}

function appendEmptyOption(play: Play): Play {
  const option = createOption(play.options);
  const lastSharedScene = getItem(play.scenes, getLastSharedSceneIndex(play));
  const scene = { ...createFollowingScene(lastSharedScene), optionId: option.id };
  return setScenes({ ...play, options: [...play.options, option] }, [...play.scenes, scene]);
}

/** Makes the scenes after `sceneIndex` the first option. */
function createFirstOption(play: Play, sceneIndex: number): Play {
  if (sceneIndex === play.scenes.length - 1) return appendEmptyOption(play);
  const option = createOption([]);
  const scenes = play.scenes.map((scene, index) =>
    index > sceneIndex ? { ...scene, optionId: option.id } : scene,
  );
  return { ...play, options: [option], scenes };
}

/**
 * Appends an option with one empty scene. A play with no options branches after `sceneIndex`, and
 * so gains two.
 */
export function addOption(play: Play, sceneIndex: number): Play {
  return appendEmptyOption(play.options.length === 0 ? createFirstOption(play, sceneIndex) : play);
}

export function renameOption(play: Play, optionId: string, name: string): Play {
  if (!play.options.some((option) => option.id === optionId && option.name !== name)) return play;
  const options = play.options.map((option) =>
    option.id === optionId ? { ...option, name } : option,
  );
  return { ...play, options };
}

/** Keeps the shared scenes, and then the scenes of each of `options` in order. */
function setOptions(play: Play, options: Option[]): Play {
  const scenes = [null, ...options.map(({ id }) => id)].flatMap((optionId) =>
    play.scenes.filter((scene) => scene.optionId === optionId),
  );
  return keepScenes({ ...play, options }, scenes);
}

export function moveOption(play: Play, fromIndex: number, toIndex: number): Play {
  return fromIndex === toIndex
    ? play
    : setOptions(play, moveItem(play.options, fromIndex, toIndex));
}

/**
 * Gives a play from outside the app the structure that edits rely on, which its schema does not
 * check. It drops repeated and empty options, and the scenes that no option shows.
 */
export function normalizeOptions(play: Play): Play {
  const uniqueOptions = play.options.filter(
    (option) => play.options.find(({ id }) => id === option.id) === option,
  );
  return setOptions(play, uniqueOptions);
}

/** Removes an option with its scenes. */
export function removeOption(play: Play, optionId: string): Play {
  return keepScenes(
    play,
    play.scenes.filter((scene) => scene.optionId !== optionId),
  );
}
