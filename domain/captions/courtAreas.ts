import { BASKET_DEPTH, CENTRE_Y, COURT_LENGTHS, type CourtHalf } from '@/domain/court/dimensions';
import { roundToCentimetre } from '@/domain/geometry/points';
import type { Format } from '@/domain/schemas/common';
import type { Point } from '@/domain/schemas/play';

/** The basket that the attack faces. */
export interface AttackedEnd {
  format: Format;
  attackedHalf: CourtHalf;
}

/** A court point as the attack sees it. Lengths are in metres. */
export interface CourtLocation {
  /** From the attacked end line. */
  depth: number;
  /** To the right of the basket. */
  lateralOffset: number;
  ringDistance: number;
  isOutOfBounds: boolean;
  /** True at half court and in the back court. */
  isBeyondAttack: boolean;
  /** With its article: "the left wing", "half court". */
  area: string;
}

// In metres.
const BASKET_RADIUS = 2.1;
/** Just beyond the far line of a 3x3 court, which has no half court. */
const ATTACK_DEPTH = 11.1;

/** The first row whose maximum depth and lateral distance, in metres, hold a point names it. */
const AREAS: [maxDepth: number, maxLateralDistance: number, name: string][] = [
  [5, 1.9, 'the key'],
  [4.8, 3.6, 'the SIDE block'],
  [3.5, 5.6, 'the SIDE short corner'],
  [3.5, Infinity, 'the SIDE corner'],
  [7.2, 1.5, 'the high post'],
  [7.2, 3.6, 'the SIDE elbow'],
  [ATTACK_DEPTH, 2, 'the top'],
  [ATTACK_DEPTH, 3.6, 'the top SIDE'],
  [ATTACK_DEPTH, Infinity, 'the SIDE wing'],
  [16, Infinity, 'half court'],
  [Infinity, 2.5, 'the middle of the back court'],
];

function getAreaName(depth: number, lateralOffset: number): string {
  const row = AREAS.find(
    ([maxDepth, maxLateralDistance]) =>
      depth < maxDepth && Math.abs(lateralOffset) < maxLateralDistance,
  );
  const name = row?.[2] ?? 'the SIDE side of the back court';
  return name.replace('SIDE', lateralOffset < 0 ? 'left' : 'right');
}

export function locatePoint(point: Point, { format, attackedHalf }: AttackedEnd): CourtLocation {
  const courtLength = COURT_LENGTHS[format];
  // Rounding gives a point on an area's edge the same name after a flip or on the other half.
  const [depth, lateralOffset] = roundToCentimetre(
    attackedHalf === 'RIGHT' || format === 'THREE'
      ? [courtLength - point[0], point[1] - CENTRE_Y]
      : [point[0], CENTRE_Y - point[1]],
  );
  const ringDistance = Math.hypot(depth - BASKET_DEPTH, lateralOffset);
  return {
    depth,
    lateralOffset,
    ringDistance,
    isOutOfBounds: depth < 0 || depth > courtLength || Math.abs(lateralOffset) > CENTRE_Y,
    isBeyondAttack: depth >= ATTACK_DEPTH,
    area: ringDistance <= BASKET_RADIUS ? 'the basket' : getAreaName(depth, lateralOffset),
  };
}

/** Returns " to the left wing" or " into the key". */
export function describeDestination({ area, isOutOfBounds }: CourtLocation): string {
  if (isOutOfBounds) return ' out of bounds';
  return ` ${area === 'the key' ? 'into' : 'to'} ${area}`;
}

/** Returns " on the left wing", " in the key" or " at the top". */
export function describePosition({ area, isOutOfBounds }: CourtLocation): string {
  if (isOutOfBounds) return ' out of bounds';
  if (/key|corner|middle/.test(area)) return ` in ${area}`;
  return ` ${/wing|block|back/.test(area) ? 'on' : 'at'} ${area}`;
}
