import { getItem } from '@/domain/arrays';
import { getPlayableBounds } from '@/domain/court/dimensions';
import { isSamePoint } from '@/domain/geometry/points';
import type { Play, Point, Scene } from '@/domain/schemas/play';

import { moveTokens } from './attachments';
import { createSceneState, getEndState, type SceneState } from './sceneState';

/** Returns a scene's new start positions, given how the scene before it used to end and ends now. */
function getPropagatedPositions(
  start: SceneState,
  oldEnd: SceneState,
  newEnd: SceneState,
): Point[] {
  const positions = start.positions.map((position, index) =>
    isSamePoint(position, getItem(oldEnd.positions, index))
      ? getItem(newEnd.positions, index)
      : position,
  );
  const { ballIndex, holderIndex } = start;
  if (ballIndex === null) return positions;

  // The ball follows possession, not coordinates: its holder may have been dragged elsewhere.
  const isPossessionContinued =
    holderIndex === null
      ? isSamePoint(getItem(start.positions, ballIndex), getItem(oldEnd.positions, ballIndex))
      : holderIndex === oldEnd.holderIndex;
  const newHolderIndex = isPossessionContinued ? newEnd.holderIndex : holderIndex;
  if (newHolderIndex !== null) positions[ballIndex] = getItem(positions, newHolderIndex);
  else if (isPossessionContinued) positions[ballIndex] = getItem(newEnd.positions, ballIndex);
  return positions;
}

/**
 * Replaces the scene at `sceneIndex` with an edited one that has the same tokens. In each following
 * scene, a token that started where it ended the previous scene still does.
 */
export function replaceScene(play: Play, sceneIndex: number, editedScene: Scene): Play {
  const bounds = getPlayableBounds(play.format);
  const scenes = play.scenes.slice();
  scenes[sceneIndex] = editedScene;
  for (let index = sceneIndex + 1; index < scenes.length; index += 1) {
    const scene = getItem(scenes, index);
    const start = createSceneState(scene.tokens);
    const oldEnd = getEndState(getItem(play.scenes, index - 1));
    const positions = getPropagatedPositions(
      start,
      oldEnd,
      getEndState(getItem(scenes, index - 1)),
    );
    if (
      positions.every((position, tokenIndex) =>
        isSamePoint(position, getItem(start.positions, tokenIndex)),
      )
    ) {
      break;
    }
    scenes[index] = moveTokens(scene, positions, bounds);
  }
  return { ...play, scenes };
}
