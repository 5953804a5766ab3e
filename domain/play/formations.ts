import type { Format } from '@/domain/schemas/common';
import type { CourtSide } from '@/domain/schemas/play';

/** Metres from the attacked end line, and from the left sideline with that basket at the top. */
export type FormationPoint = readonly [depth: number, sidelineDistance: number];

export interface Formation {
  id: string;
  label: string;
  courtSide: CourtSide;
  /** The positions of attackers 1, 2, 3 and so on. */
  points: FormationPoint[];
  /** The index in `points` of the attacker who has the ball. */
  holderIndex: number;
}

function defineFormation(
  id: string,
  label: string,
  points: FormationPoint[],
  options: Partial<Pick<Formation, 'courtSide' | 'holderIndex'>> = {},
): Formation {
  return { id, label, points, courtSide: 'RIGHT', holderIndex: 0, ...options };
}

const EMPTY_FORMATION = defineFormation('empty', 'Empty court', []);

/** The first formation of each format is its default. */
// prettier-ignore
export const FORMATIONS: Record<Format, [Formation, ...Formation[]]> = {
  FIVE: [
    defineFormation('5-out', '5-out',
      [[9.3, 7.5], [6.8, 13], [6.8, 2], [1.4, 0.45], [1.4, 14.55]]),
    defineFormation('4-out-1-in', '4-out 1-in',
      [[8.9, 4.9], [8.9, 10.1], [3.8, 0.6], [3.8, 14.4], [3, 10.5]]),
    defineFormation('horns', 'Horns',
      [[9.8, 7.5], [1.4, 0.45], [1.4, 14.55], [6, 4.9], [6, 10.1]]),
    defineFormation('1-4-high', '1-4 high',
      [[9.8, 7.5], [6, 13.6], [6, 1.4], [6, 5.05], [6, 9.95]]),
    defineFormation('box-inbound', 'Box inbound',
      [[5.8, 5], [5.8, 10], [-0.5, 11], [2.6, 4.8], [2.6, 10.2]], { holderIndex: 2 }),
    defineFormation('sideline-inbound', 'Side inbound',
      [[2.8, 10.4], [2.8, 4.6], [8.3, 15.5], [6, 4.9], [6, 10.1]], { holderIndex: 2 }),
    defineFormation('press-break', 'Press break',
      [[23.5, 5.5], [22, 11.5], [15, 2], [28.5, 10.5], [12, 9.5]], { holderIndex: 3, courtSide: 'FULL' }),
    EMPTY_FORMATION,
  ],
  THREE: [
    defineFormation('top-and-wings', 'Top and wings', [[9.2, 7.5], [6.6, 13], [6.6, 2]]),
    defineFormation('high-post', 'High post', [[9.2, 7.5], [4.5, 0.8], [5.8, 10]]),
    defineFormation('low-post', 'Low post', [[9.2, 7.5], [6.6, 13], [3, 4.4]]),
    EMPTY_FORMATION,
  ],
};
