import { canAct } from '@/domain/actions/sceneState';
import { CENTRE_X, type CourtHalf } from '@/domain/court/dimensions';
import type { PlayContent } from '@/domain/schemas/play';

/** Counts player positions on one half of a full court, over all scenes. */
function countPlayersOnHalf(play: PlayContent, half: CourtHalf): number {
  return play.scenes
    .flatMap((scene) => scene.tokens)
    .filter((token) => canAct(token) && (token.x < CENTRE_X ? 'LEFT' : 'RIGHT') === half).length;
}

/** Returns the half with more player positions. A tie is the right half. */
function getOccupiedHalf(play: PlayContent): CourtHalf {
  return countPlayersOnHalf(play, 'LEFT') > countPlayersOnHalf(play, 'RIGHT') ? 'LEFT' : 'RIGHT';
}

/** Returns true if the view shows one half and every player is on the other. */
export function isViewedHalfEmpty(play: PlayContent): boolean {
  if (play.format === 'THREE' || play.courtSide === 'FULL') return false;
  return (
    countPlayersOnHalf(play, play.courtSide) === 0 &&
    countPlayersOnHalf(play, getOccupiedHalf(play)) > 0
  );
}

/** Returns the half that the play is drawn on: the one in view, unless the players are elsewhere. */
export function getActiveHalf(play: PlayContent): CourtHalf {
  if (play.format === 'THREE') return 'RIGHT';
  return play.courtSide === 'FULL' || isViewedHalfEmpty(play)
    ? getOccupiedHalf(play)
    : play.courtSide;
}
