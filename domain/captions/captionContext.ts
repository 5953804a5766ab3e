import { listSceneIndices, resolvePlay } from '@/domain/actions/resolvePlay';
import type { ResolvedAction, ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import { inferAttackedHalf } from '@/domain/play/attackedHalf';
import type { PlayContent } from '@/domain/schemas/play';

import type { AttackedEnd } from './courtAreas';

/** A screen, the run that uses it and the roll can each have a scene of their own. */
const PREVIOUS_SCENE_COUNT = 2;

/** A scene, with what its wording needs from the rest of the play. */
export interface CaptionContext extends AttackedEnd {
  resolved: ResolvedScene;
  /** The scene that the players run on into. */
  next: ResolvedScene | undefined;
  /** The unblocked actions of this scene and its neighbours, in order. */
  nearbyActions: ResolvedAction[];
}

/** `optionId` chooses the scene that follows the last shared one. */
export function createCaptionContext(
  play: PlayContent,
  sceneIndex: number,
  optionId?: string | null,
): CaptionContext {
  const resolvedScenes = resolvePlay(play);
  const resolved = getItem(resolvedScenes, sceneIndex);
  const sequence = listSceneIndices(play, resolved.scene.optionId ?? optionId).map((index) =>
    getItem(resolvedScenes, index),
  );
  const index = sequence.indexOf(resolved);
  let firstIndex = index;
  while (
    firstIndex > Math.max(index - PREVIOUS_SCENE_COUNT, 0) &&
    !getItem(sequence, firstIndex).scene.startsWithFade
  ) {
    firstIndex -= 1;
  }
  const next = sequence[index + 1]?.scene.startsWithFade ? undefined : sequence[index + 1];
  return {
    format: play.format,
    attackedHalf: play.defence?.basketSide ?? inferAttackedHalf(play, false),
    resolved,
    next,
    nearbyActions: [...sequence.slice(firstIndex, index), resolved, next]
      .flatMap((scene) => scene?.actions ?? [])
      .filter(({ isBlocked }) => !isBlocked),
  };
}
