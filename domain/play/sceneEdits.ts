import { getItem } from '@/domain/arrays';
import { createId } from '@/domain/ids';
import type { Play, Scene } from '@/domain/schemas/play';

import { setTokenPositions } from './attachments';
import { getEndState } from './sceneState';

function setScenes(play: Play, scenes: Scene[]): Play {
  return {
    ...play,
    scenes: scenes.map((scene, order) => (scene.order === order ? scene : { ...scene, order })),
  };
}

function insertScene(scenes: Scene[], index: number, scene: Scene): Scene[] {
  return [...scenes.slice(0, index), scene, ...scenes.slice(index)];
}

/** Inserts a scene after `sceneIndex` that starts where that scene's movements end. */
export function addScene(play: Play, sceneIndex: number): Play {
  const scene = getItem(play.scenes, sceneIndex);
  const nextScene = {
    ...setTokenPositions(scene, getEndState(scene).positions),
    id: createId(),
    note: '',
    drawings: [],
  };
  return setScenes(play, insertScene(play.scenes, sceneIndex + 1, nextScene));
}

export function duplicateScene(play: Play, sceneIndex: number): Play {
  const copy = { ...getItem(play.scenes, sceneIndex), id: createId() };
  return setScenes(play, insertScene(play.scenes, sceneIndex + 1, copy));
}

/** Removes a scene, unless it is the only one. */
export function removeScene(play: Play, sceneIndex: number): Play {
  if (play.scenes.length === 1) return play;
  return setScenes(
    play,
    play.scenes.filter((_, index) => index !== sceneIndex),
  );
}

export function moveScene(play: Play, fromIndex: number, toIndex: number): Play {
  if (fromIndex === toIndex) return play;
  const otherScenes = play.scenes.filter((_, index) => index !== fromIndex);
  return setScenes(play, insertScene(otherScenes, toIndex, getItem(play.scenes, fromIndex)));
}

export function setSceneDetails(
  play: Play,
  sceneIndex: number,
  details: Pick<Scene, 'note' | 'durationMs'>,
): Play {
  const { note, durationMs } = getItem(play.scenes, sceneIndex);
  if (details.note === note && details.durationMs === durationMs) return play;
  return setScenes(
    play,
    play.scenes.map((scene, index) => (index === sceneIndex ? { ...scene, ...details } : scene)),
  );
}
