import type { GameRecord } from '@/domain/schemas/game';
import type { PlayerId } from '@/domain/schemas/squad';

import { getFairShareMinutes, getPlayerMinutes } from './minutes';
import { getPlanState } from './planState';

/** Deltas are rounded to a millionth of a minute, so floating-point error never breaks a tie. */
const DELTA_SCALE = 1e6;

/**
 * Sums each player's minutes minus the fair share over the squad's fully planned games up to the
 * date of `game`. Games have no time of day, so another game on the same date counts as earlier.
 */
export function getSeasonMinuteDeltas(
  game: Pick<GameRecord, 'id' | 'squadId' | 'date'>,
  allGames: GameRecord[],
): Record<PlayerId, number> {
  const earlierGames = allGames.filter(
    (other) =>
      other.id !== game.id &&
      other.squadId === game.squadId &&
      other.date <= game.date &&
      getPlanState(other).type === 'complete',
  );

  const deltas: Record<PlayerId, number> = {};
  for (const earlierGame of earlierGames) {
    const fairShare = getFairShareMinutes(earlierGame);
    for (const id of earlierGame.availableIds) {
      deltas[id] = (deltas[id] ?? 0) + getPlayerMinutes(earlierGame, id) - fairShare;
    }
  }
  for (const [id, delta] of Object.entries(deltas)) {
    deltas[id] = Math.round(delta * DELTA_SCALE) / DELTA_SCALE;
  }
  return deltas;
}

export function describeSeasonDelta(deltaMinutes: number): string {
  const magnitude = Math.round(Math.abs(deltaMinutes));
  if (magnitude === 0) return 'Even so far';
  return `${magnitude} min ${deltaMinutes > 0 ? 'ahead' : 'behind'}`;
}
