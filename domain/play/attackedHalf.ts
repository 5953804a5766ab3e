import { resolvePlay } from '@/domain/actions/resolvePlay';
import { getItem, getLastItem } from '@/domain/arrays';
import { CENTRE_X, type CourtHalf } from '@/domain/court/dimensions';
import type { PlayContent } from '@/domain/schemas/play';

import { getActiveHalf } from './occupiedHalf';

function getHalf(x: number): CourtHalf {
  return x < CENTRE_X ? 'LEFT' : 'RIGHT';
}

/** Returns the half whose basket the play attacks, which a play does not store. */
export function inferAttackedHalf(play: PlayContent, isAgainstPress: boolean): CourtHalf {
  if (play.format === 'THREE') return 'RIGHT';
  const resolvedScenes = resolvePlay(play);
  const shot = resolvedScenes
    .flatMap(({ actions }) => actions)
    .find(({ type }) => type === 'ARROW_DOTTED');
  if (shot) return getHalf(shot.aim[0]);

  const { tokens } = getItem(play.scenes, 0);
  const ballIndex = tokens.findIndex(({ kind }) => kind === 'BALL');
  const ball = tokens[ballIndex];
  if (!ball || (play.courtSide !== 'FULL' && !isAgainstPress)) return getActiveHalf(play);

  const startHalf = getHalf(ball.x);
  const endHalf = getHalf(getItem(getLastItem(resolvedScenes).end.positions, ballIndex)[0]);
  const centreDistance = Math.abs(ball.x - CENTRE_X);
  const hasAttackerInOtherHalf = tokens.some(
    ({ kind, x }) => kind === 'OFFENCE' && getHalf(x) !== startHalf,
  );
  const startsInBackCourt =
    endHalf !== startHalf ||
    (hasAttackerInOtherHalf && centreDistance > CENTRE_X / 2) ||
    (isAgainstPress && centreDistance >= CENTRE_X);
  if (!startsInBackCourt) return getActiveHalf(play);
  return startHalf === 'LEFT' ? 'RIGHT' : 'LEFT';
}
