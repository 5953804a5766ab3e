import { getItem } from '@/domain/arrays';
import { BASKET_DEPTH, CENTRE_Y, getBasket } from '@/domain/court/dimensions';
import { getDistance } from '@/domain/geometry/points';
import type { Format } from '@/domain/schemas/common';
import type { Defence, Point } from '@/domain/schemas/play';

import { ZONE_TABLES } from './zoneTables';

/** In metres to the fourth power. Keeps a row's weight finite when the ball is exactly on it. */
const WEIGHT_SMOOTHING = 0.1;

/**
 * Returns the court position of each of a defence's five slots: the rows of its table, blended by
 * inverse distance weighting. With no `ball`, returns its starting alignment.
 */
export function getSlotPositions(defence: Defence, format: Format, ball?: Point): Point[] {
  const { shifts, mirroredSlots } = ZONE_TABLES[defence.defenceId];
  const attackSign = defence.basketSide === 'RIGHT' ? 1 : -1;
  const endLineX = getBasket(defence.basketSide, format)[0] + attackSign * BASKET_DEPTH;
  const tableBall: Point = ball
    ? [attackSign * (endLineX - ball[0]), attackSign * (ball[1] - CENTRE_Y)]
    : [getItem(shifts, 0).ball[0], 0];

  const sums = mirroredSlots.map((_, slotIndex) => ({ slotIndex, depth: 0, offset: 0 }));
  let totalWeight = 0;
  for (const shift of shifts) {
    const weight = 1 / (getDistance(shift.ball, tableBall) ** 4 + WEIGHT_SMOOTHING);
    totalWeight += weight;
    for (const sum of sums) {
      const slot = getItem(shift.slots, sum.slotIndex);
      sum.depth += weight * slot[0];
      sum.offset += weight * slot[1];
    }
  }
  const scale = attackSign / totalWeight;
  return sums.map(({ depth, offset }) => [endLineX - scale * depth, CENTRE_Y + scale * offset]);
}
