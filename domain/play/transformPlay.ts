import { rotateToOtherEnd } from '@/domain/court/dimensions';
import type { Play } from '@/domain/schemas/play';

import { mirrorPlay } from './mirrorPlay';
import { setScenes } from './sceneStarts';
import { transformScenes } from './transformScenes';

/** Applies `mirrorPlay` as an edit. */
export function flipPlay(play: Play): Play {
  return setScenes(play, mirrorPlay(play).scenes);
}

/** Moves the play to the other basket. A right wing stays a right wing. */
export function moveToOtherHalf(play: Play): Play {
  const basketSide = play.defence?.basketSide === 'LEFT' ? 'RIGHT' : 'LEFT';
  return setScenes(
    { ...play, defence: play.defence && { ...play.defence, basketSide } },
    transformScenes(play.scenes, (point) => rotateToOtherEnd(point, play.format)),
  );
}
