import { CENTRE_Y, getCourtBounds } from '@/domain/court/dimensions';
import {
  type Bounds,
  clampPoint,
  expandBounds,
  getDistance,
  interpolatePoint,
  isInsideBounds,
  translatePoint,
} from '@/domain/geometry/points';
import type { Format } from '@/domain/schemas/common';
import type { Point } from '@/domain/schemas/play';

// In metres.
/** A little more than the width of a drawn player. */
const PLAYER_SPACING = 1.2;
/** Absorbs the rounding of stored positions to the centimetre. */
const SPACING_TOLERANCE = 0.02;
const LINE_MARGIN = 0.3;

/** In radians. */
const SEARCH_ANGLE_STEP = Math.PI / 18;
/** Bounds the search in a crowd that has no room anyway. */
const MAX_NEIGHBOUR_COUNT = 10;

/** Returns the area in which the centre of a reacting defender stays. */
export function getDefenderBounds(format: Format): Bounds {
  return expandBounds(getCourtBounds(format), -LINE_MARGIN);
}

/** Returns the point that is `maxDistance` from `from` towards `to`, or `to` if that is nearer. */
export function moveTowards(from: Point, to: Point, maxDistance: number): Point {
  const distance = getDistance(from, to);
  return distance <= maxDistance ? to : interpolatePoint(from, to, maxDistance / distance);
}

function isClear(point: Point, players: Point[]): boolean {
  for (const player of players) {
    if (getDistance(player, point) < PLAYER_SPACING - SPACING_TOLERANCE) return false;
  }
  return true;
}

/** Returns the point in `bounds` nearest to `target` that is `PLAYER_SPACING` from all `players`. */
export function findClearPoint(target: Point, players: Point[], bounds: Bounds): Point {
  const origin = clampPoint(target, bounds);
  if (isClear(origin, players)) return origin;

  // The result is on the circle round one of the players. Walk each circle outwards from its point
  // nearest to `origin`, in an order that is mirrored when the play is.
  const neighbours = players
    .filter((player) => getDistance(player, origin) < 2 * PLAYER_SPACING)
    .slice(0, MAX_NEIGHBOUR_COUNT);
  const turnSigns = origin[1] < CENTRE_Y ? [1, -1] : [-1, 1];
  let nearestPoint = origin;
  let nearestDistance = Infinity;
  for (const player of neighbours) {
    const startAngle = Math.atan2(origin[1] - player[1], origin[0] - player[0]);
    for (const turnSign of turnSigns) {
      for (let turn = 0; turn <= Math.PI; turn += SEARCH_ANGLE_STEP) {
        const angle = startAngle + turnSign * turn;
        const point = translatePoint(player, [Math.cos(angle), Math.sin(angle)], PLAYER_SPACING);
        const distance = getDistance(point, origin);
        if (distance > nearestDistance - SPACING_TOLERANCE) break;
        if (isInsideBounds(point, bounds) && isClear(point, players)) {
          nearestPoint = point;
          nearestDistance = distance;
        }
      }
    }
  }
  return nearestPoint;
}
