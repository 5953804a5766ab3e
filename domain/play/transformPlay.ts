import { rotateToOtherEnd } from '@/domain/court/dimensions';
import { clampValue } from '@/domain/geometry/points';
import { MAX_COORDINATE, MIN_COORDINATE } from '@/domain/limits';
import type { Play, Scene } from '@/domain/schemas/play';

import { mirrorPlay } from './mirrorPlay';
import { setScenes } from './sceneStarts';
import { transformScenes } from './transformScenes';

function clampCoordinate(coordinate: number): number {
  return clampValue(coordinate, MIN_COORDINATE, MAX_COORDINATE);
}

/** A copied play can have points far off the court, which a transform takes past the stored range. */
export function setTransformedScenes(play: Play, scenes: Scene[]): Play {
  return setScenes(
    play,
    transformScenes(scenes, ([x, y]) => [clampCoordinate(x), clampCoordinate(y)]),
  );
}

/** Applies `mirrorPlay` as an edit. */
export function flipPlay(play: Play): Play {
  return setTransformedScenes(play, mirrorPlay(play).scenes);
}

/** Moves the play to the other basket. A right wing stays a right wing. */
export function moveToOtherHalf(play: Play): Play {
  const basketSide = play.defence?.basketSide === 'LEFT' ? 'RIGHT' : 'LEFT';
  return setTransformedScenes(
    { ...play, defence: play.defence && { ...play.defence, basketSide } },
    transformScenes(play.scenes, (point) => rotateToOtherEnd(point, play.format)),
  );
}
