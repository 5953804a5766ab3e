import { type HuddleArea, layOutHuddle } from '@/components/huddle/huddleLayout';
import { UNITS_PER_METRE } from '@/domain/court/courtView';
import { CENTRE_X, COURT_WIDTH } from '@/domain/court/dimensions';
import { addOption } from '@/domain/play/optionEdits';
import type { Play } from '@/domain/schemas/play';
import { buildHornsPlay, buildPickAndRoll, buildPressBreak } from '@/tests/support/teachingPlays';

// The safe areas of a 390 × 844 screen, and of a 320 × 568 one.
const PORTRAIT = { width: 390, height: 844 - 47 - 34, fontScale: 1 };
const LANDSCAPE = { width: 844 - 2 * 47, height: 390 - 21, fontScale: 1 };
const SMALL = { width: 320, height: 568 - 20, fontScale: 1 };

function getSidelineDistance(play: Play, area: HuddleArea) {
  return layOutHuddle(play, area, true).scale * UNITS_PER_METRE * COURT_WIDTH;
}

it('keeps a full court 270 pt wide, with options and in a collection', () => {
  expect(getSidelineDistance(addOption(buildPressBreak(), 0), PORTRAIT)).toBeGreaterThanOrEqual(
    270,
  );
});

it('keeps a play within 10 m of the baseline 440 pt wide in landscape, with players out of bounds', () => {
  const play = buildHornsPlay({
    players: { 1: [10, 0], 2: 'left sideline inbound', 3: 'right baseline inbound' },
    scenes: [],
  });

  expect(getSidelineDistance(play, LANDSCAPE)).toBeGreaterThanOrEqual(440);
});

it('shows the whole half where there is room for it', () => {
  const { view } = layOutHuddle(buildPickAndRoll(), PORTRAIT, false);

  expect(view.playableBounds.minX).toBe(CENTRE_X);
});

it('crops the unused floor on a small screen', () => {
  const { view } = layOutHuddle(buildPickAndRoll(), SMALL, false);

  expect(view.playableBounds.minX).toBeGreaterThan(18);
});
