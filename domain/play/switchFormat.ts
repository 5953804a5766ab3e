import { getItem } from '@/domain/arrays';
import { COURT_LENGTHS, rotateToOtherEnd } from '@/domain/court/dimensions';
import { LINEUP_SIZES } from '@/domain/format';
import type { Format } from '@/domain/schemas/common';
import type { Play } from '@/domain/schemas/play';

import { clampScenes } from './clampScenes';
import { getActiveHalf } from './occupiedHalf';
import { transformPlay } from './transformPlay';

/** In metres. */
const HALF_COURT_OFFSET = COURT_LENGTHS.FIVE - COURT_LENGTHS.THREE;

/** Moves a play to the court of `format`, keeping every position relative to the basket. */
export function switchFormat(
  play: Play,
  format: Format,
): { play: Play; clampedTokenCount: number } {
  if (format === play.format) return { play, clampedTokenCount: 0 };
  if (format === 'FIVE') {
    const { scenes } = transformPlay(play, ([x, y]) => [x + HALF_COURT_OFFSET, y]);
    return { play: { ...play, format, courtSide: 'RIGHT', scenes }, clampedTokenCount: 0 };
  }

  const isLeftHalf = getActiveHalf(play) === 'LEFT';
  const mappedPlay = transformPlay(play, ([x, y]) =>
    isLeftHalf ? rotateToOtherEnd([x, y], 'THREE') : [x - HALF_COURT_OFFSET, y],
  );
  const { scenes, clampedTokenCount } = clampScenes(mappedPlay.scenes);
  return { play: { ...play, format, courtSide: 'RIGHT', scenes }, clampedTokenCount };
}

/** Returns true if either side has more tokens than the play's format puts on court. */
export function hasExtraPlayers(play: Play): boolean {
  const { tokens } = getItem(play.scenes, 0);
  return ['OFFENCE', 'DEFENCE'].some(
    (kind) => tokens.filter((token) => token.kind === kind).length > LINEUP_SIZES[play.format],
  );
}
