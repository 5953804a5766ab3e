import { getItem } from '@/domain/arrays';
import type { Defence, Point } from '@/domain/schemas/play';

// Points in this file are in metres: the depth from the protected end line, then the offset from the
// line between the baskets, which is positive to the right as the attack faces the basket.

/** A ball position, then the position of each of the five slots. */
type Row = [ball: Point, ...slots: Point[]];

interface ZoneTable {
  /** For each slot, the slot that has its role when the ball is on the other side. */
  mirroredSlots: number[];
  shifts: { ball: Point; slots: Point[] }[];
}

// The rows of a zone: top, wing, corner, high post, low post, basket.

/** Slots: left guard, right guard, left forward, right forward, centre. */
// prettier-ignore
const ZONE_2_3: Row[] = [
  [[9.3, 0],   [7.1, -2],   [7.1, 2],   [3.4, -3.8], [3.4, 3.8], [2.9, 0]],
  [[6.8, 5.6], [5.9, 0.9],  [5.9, 4.6], [2.7, -1.7], [3, 4.4],   [3, 1.5]],
  [[1.4, 7],   [5, 0.4],    [4.9, 4],   [2.3, -1],   [1.5, 5.7], [2, 2.7]],
  [[5.8, 0],   [6.9, -2.1], [6.9, 2.1], [2.4, -2.3], [2.4, 2.3], [4.5, 0]],
  [[2.6, 3],   [5, -0.3],   [4.8, 2.9], [2, -1],     [2, 4.8],   [2.2, 1.8]],
  [[1.6, 0],   [4.8, -1.5], [4.8, 1.5], [1.8, -1.8], [1.8, 1.8], [2.9, 0]],
];

/** Slots: top, right wing, left wing, left post, right post. */
// prettier-ignore
const ZONE_3_2: Row[] = [
  [[9.3, 0],   [8, 0],     [6.1, 3.7], [6.1, -3.7], [2.7, -2],   [2.7, 2]],
  [[6.8, 5.6], [5.9, 1.4], [5.9, 4.6], [4.3, -1.8], [2.2, -0.4], [2.7, 3.2]],
  [[1.4, 7],   [5.2, 1.5], [4.7, 4.7], [3, -1.5],   [2.1, 2.4],  [1.5, 5.7]],
  [[5.8, 0],   [4.6, 0],   [5.6, 2.6], [5.6, -2.6], [2.4, -1.7], [2.4, 1.7]],
  [[2.6, 3],   [5, 0.8],   [4.4, 3.9], [4, -1.9],   [1.9, -0.5], [2.2, 1.8]],
  [[1.6, 0],   [4.8, 0],   [3.8, 2.4], [3.8, -2.4], [1.9, -1.3], [1.9, 1.3]],
];

/** Slots: top, right wing, left wing, baseline, middle. */
// prettier-ignore
const ZONE_1_3_1: Row[] = [
  [[9.3, 0],   [8, 0],     [5.7, 4.4], [5.7, -4.4], [2.2, 0],   [5.1, 0]],
  [[6.8, 5.6], [7.4, 2.2], [5.9, 4.6], [3.2, -1.7], [2, 3.2],   [4.5, 2]],
  [[1.4, 7],   [6, 1.8],   [4.3, 5.4], [2.6, -1.2], [1.5, 5.7], [2.5, 2.6]],
  [[5.8, 0],   [7.8, 0],   [4.4, 3.1], [4.4, -3.1], [2.2, 0],   [4.6, 0]],
  [[2.6, 3],   [5.7, 1],   [4, 4.5],   [2.4, -1.3], [1.9, 1.9], [3.9, 1.6]],
  [[1.6, 0],   [5.5, 0],   [2.7, 2.2], [2.7, -2.2], [2.5, 0],   [3.9, 0]],
];

// The rows of a press: inbound, first catch at the side and in the middle, the side and the middle
// before half court, and the side beyond it. The rows of a zone follow, so that it falls back.

/** Slots: point, right wing, left wing, safety, interceptor. */
// prettier-ignore
const PRESS_1_2_1_1: Row[] = [
  [[28.5, 3], [27.2, 2.7], [23.3, 4.3], [23.3, -3],   [10.5, 0],   [18, 0.8]],
  [[25, 5.5], [25.2, 4.1], [23.7, 5.9], [22.5, 0],    [10.5, 1.5], [17.5, 4.5]],
  [[24, 0],   [22.7, 0],   [21, 3.8],   [21, -3.8],   [9.5, 0],    [16, 0]],
  [[18, 5.8], [18.3, 4.4], [16.7, 6],   [15.5, -0.3], [6, 1],      [11.5, 4]],
  [[16, 0],   [14.7, 0],   [12, 3.8],   [12, -3.8],   [4.5, 0],    [9, 0]],
  [[12, 5.8], [11, 3],     [10.8, 5.3], [7.5, -2],    [3, 1.5],    [6.3, 2]],
  ...ZONE_1_3_1,
];

/** Slots: left guard, right guard, left forward, right forward, safety. */
// prettier-ignore
const PRESS_2_2_1: Row[] = [
  [[28.5, 3], [22.8, -2.2], [22.8, 3.2], [15.5, -3.2], [15.5, 4],   [8.5, 0]],
  [[25, 5.5], [22.3, 0],    [23.9, 4.8], [15.5, -1],   [17, 5.2],   [9, 2]],
  [[24, 0],   [22.4, -1.8], [22.4, 1.8], [15.5, -3.7], [15.5, 3.7], [8.5, 0]],
  [[17, 6],   [16.5, 0.5],  [17.3, 4.6], [10.5, -0.5], [15.7, 6.3], [8, 3.5]],
  [[16, 0],   [14.3, -1.8], [14.3, 1.8], [9, -3.6],    [9, 3.6],    [4.5, 0]],
  [[12, 5.8], [9.5, 0.8],   [10.9, 5],   [4.5, -2],    [6, 4.6],    [3.5, 1]],
  ...ZONE_2_3,
];

function mirrorPoint([depth, offset]: Point): Point {
  return [depth, -offset];
}

/** `rows` have the ball in the middle or on the right. Adds the mirror image of the latter. */
function createZoneTable(rows: Row[], mirroredSlots: number[]): ZoneTable {
  const shifts = rows.map(([ball, ...slots]) => ({ ball, slots }));
  const leftShifts = shifts
    .filter(({ ball }) => ball[1] > 0)
    .map(({ ball, slots }) => ({
      ball: mirrorPoint(ball),
      slots: mirroredSlots.map((slotIndex) => mirrorPoint(getItem(slots, slotIndex))),
    }));
  return { mirroredSlots, shifts: [...shifts, ...leftShifts] };
}

const TABLE_3_2 = createZoneTable(ZONE_3_2, [0, 2, 1, 4, 3]);

export const ZONE_TABLES: Record<Defence['defenceId'], ZoneTable> = {
  // In man-to-man, a defender with nobody to guard helps from a slot of the 3-2.
  man: TABLE_3_2,
  '2-3': createZoneTable(ZONE_2_3, [1, 0, 3, 2, 4]),
  '3-2': TABLE_3_2,
  '1-3-1': createZoneTable(ZONE_1_3_1, [0, 2, 1, 3, 4]),
  '1-2-1-1': createZoneTable(PRESS_1_2_1_1, [0, 2, 1, 3, 4]),
  '2-2-1': createZoneTable(PRESS_2_2_1, [1, 0, 3, 2, 4]),
};
