import { CENTRE_Y, COURT_LENGTHS } from '@/domain/court/dimensions';
import { roundToCentimetre } from '@/domain/geometry/points';
import type { Format } from '@/domain/schemas/common';
import type { Point } from '@/domain/schemas/play';

/** Metres from the attacked end line, and to the right of the basket as the attack faces it. */
type BasketOffset = readonly [depth: number, lateralOffset: number];

// prettier-ignore
const NAMED_POSITIONS = {
  'basket': [2.6, 0],
  'key': [4.1, 0],
  'high post': [5.9, 0],
  'top': [9.3, 0],
  'half court': [13.2, 0],
  'left of the basket': [2.4, -1],      'right of the basket': [2.4, 1],
  'left block': [2.7, -2.7],            'right block': [2.7, 2.7],
  'left mid post': [4.2, -2.8],         'right mid post': [4.2, 2.8],
  'left elbow': [5.9, -2.5],            'right elbow': [5.9, 2.5],
  'left short corner': [1.2, -4.2],     'right short corner': [1.2, 4.2],
  'left corner': [1.4, -7.05],          'right corner': [1.4, 7.05],
  'left wing': [6.4, -5.8],             'right wing': [6.4, 5.8],
  'left slot': [8.8, -2.7],             'right slot': [8.8, 2.7],
  'left baseline inbound': [-0.5, -3.3], 'right baseline inbound': [-0.5, 3.3],
  'left sideline inbound': [8.3, -8],   'right sideline inbound': [8.3, 8],
} as const satisfies Record<string, BasketOffset>;

/** A position by its name, or by its offset where it has none. */
export type CourtPosition = keyof typeof NAMED_POSITIONS | BasketOffset;

export function getCourtPoint(position: CourtPosition, format: Format): Point {
  const [depth, lateralOffset] =
    typeof position === 'string' ? NAMED_POSITIONS[position] : position;
  return roundToCentimetre([COURT_LENGTHS[format] - depth, CENTRE_Y + lateralOffset]);
}
