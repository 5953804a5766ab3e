import { type HuddleArea, layOutHuddle } from '@/components/huddle/huddleLayout';
import { resolvePlay } from '@/domain/actions/resolvePlay';
import { UNITS_PER_METRE } from '@/domain/court/courtView';
import { COURT_WIDTH } from '@/domain/court/dimensions';
import { createFittedView } from '@/domain/diagram/fittedView';
import type { Play } from '@/domain/schemas/play';
import { buildHornsPlay, buildPressBreak } from '@/tests/support/teachingPlays';

// The safe area of a 390 × 844 screen.
const PORTRAIT = { width: 390, height: 844 - 47 - 34, fontScale: 1 };
const LANDSCAPE = { width: 844 - 2 * 47, height: 390 - 21, fontScale: 1 };

function getSidelineDistance(play: Play, area: HuddleArea, choiceRowCount: number) {
  const orientation = area.width > area.height ? 'landscape' : 'portrait';
  const view = createFittedView(play, resolvePlay(play), { orientation, isCropped: true });
  return layOutHuddle(area, view, choiceRowCount).scale * UNITS_PER_METRE * COURT_WIDTH;
}

it.each([0, 1, 2])('keeps a full court 270 pt wide with %d rows of choices', (choiceRowCount) => {
  expect(getSidelineDistance(buildPressBreak(), PORTRAIT, choiceRowCount)).toBeGreaterThanOrEqual(
    270,
  );
});

it('keeps a play within 10 m of the baseline 440 pt wide in landscape, with players out of bounds', () => {
  const play = buildHornsPlay({
    players: { 1: [10, 0], 2: 'left sideline inbound', 3: 'right baseline inbound' },
    scenes: [],
  });

  expect(getSidelineDistance(play, LANDSCAPE, 2)).toBeGreaterThanOrEqual(440);
});
