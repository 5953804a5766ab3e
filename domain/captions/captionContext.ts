import { listSceneIndices, resolvePlay } from '@/domain/actions/resolvePlay';
import type { ResolvedAction, ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem, getLastItem } from '@/domain/arrays';
import { CENTRE_X, type CourtHalf } from '@/domain/court/dimensions';
import type { PlayContent } from '@/domain/schemas/play';

import type { AttackedEnd } from './courtAreas';

/** In metres. An attacker who waits this far behind the centre line is only a safety. */
const SAFETY_DEPTH = 3;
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

function getHalf(x: number): CourtHalf {
  return x < CENTRE_X ? 'LEFT' : 'RIGHT';
}

/** The defence shows which basket is attacked, or else the next shot, or else where the play goes. */
function getAttackedHalf({ format, defence, scenes }: PlayContent, sceneIndex: number): CourtHalf {
  if (format === 'THREE') return 'RIGHT';
  if (defence) return defence.basketSide;
  for (const { drawings } of [...scenes.slice(sceneIndex), ...scenes.slice(0, sceneIndex)]) {
    const shot = drawings.find(({ type, action }) => action && type === 'ARROW_DOTTED');
    if (shot) return getHalf(getLastItem(shot.points)[0]);
  }
  const openingTokens = getItem(scenes, 0).tokens;
  const origin = openingTokens.find(({ kind }) => kind === 'BALL') ?? openingTokens[0];
  const openingHalf = getHalf(origin?.x ?? CENTRE_X);
  const isInOtherHalf = (x: number): boolean =>
    getHalf(x) !== openingHalf && Math.abs(x - CENTRE_X) > SAFETY_DEPTH;
  const crossesCourt = scenes.some(
    ({ tokens, drawings }) =>
      tokens.some(({ kind, x }) => kind === 'OFFENCE' && isInOtherHalf(x)) ||
      drawings.some(({ action, points }) => action && isInOtherHalf(getLastItem(points)[0])),
  );
  if (!crossesCourt) return openingHalf;
  return openingHalf === 'LEFT' ? 'RIGHT' : 'LEFT';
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
    attackedHalf: getAttackedHalf(play, sceneIndex),
    resolved,
    next,
    nearbyActions: [...sequence.slice(firstIndex, index), resolved, next]
      .flatMap((scene) => scene?.actions ?? [])
      .filter(({ isBlocked }) => !isBlocked),
  };
}
