import { expect, it } from 'vitest';

import { describeAction } from '@/domain/captions/actionCaption';
import { formatCaption } from '@/domain/captions/caption';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import {
  getCaptionAtTime,
  describeStep,
  dropFinishedSentences,
  dropUpcomingSentences,
} from '@/domain/playback/narration';
import { listStepTimes } from '@/domain/playback/timePoints';
import { BASKETBALL_SETS, drawSet, type SetName } from '@/tests/support/basketballSets';

const spain = drawSet('Spain');
const timeline = buildTimeline(spain);
const [, , , , pop, pass] = timeline.scenes[0].actions;

function getCurrentText(timeMs: number, followedIndex: number | null = null) {
  const caption = getCaptionAtTime(spain, timeline, timeMs, followedIndex);
  return formatCaption(caption.filter(({ isDimmed }) => !isDimmed));
}

it('dims the actions that are not running', () => {
  expect(getCurrentText(0)).toBe('5 sets a ball screen for 1');
});

it("highlights the followed player's running action", () => {
  expect(getCurrentText(pop.startMs, 3)).toBe('Then pop to the top');
});

it('highlights the next action of a followed player who is waiting', () => {
  expect(getCurrentText(0, 3)).toBe('Set a back screen for 5. ');
});

it('dims nothing once every action has ended', () => {
  const caption = getCaptionAtTime(spain, timeline, timeline.durationMs);

  expect(caption.filter(({ isDimmed }) => isDimmed)).toEqual([]);
});

it('ends a two-line caption with the sentence that is happening', () => {
  const caption = dropUpcomingSentences(getCaptionAtTime(spain, timeline, 0, 3));

  expect(formatCaption(caption).trim()).toBe('Set a back screen for 5.');
});

it('starts a short caption at the sentence that is happening', () => {
  const caption = dropFinishedSentences(getCaptionAtTime(spain, timeline, pass.endMs));

  expect(formatCaption(caption)).toBe('1 passes to 4, who shoots a three.');
});

it.each(Object.keys(BASKETBALL_SETS) as SetName[])('announces each action of %s once', (name) => {
  const play = drawSet(name);
  const setTimeline = buildTimeline(play);

  const announcedLines = listStepTimes(setTimeline).flatMap((timeMs) =>
    describeStep(play, setTimeline, timeMs).slice(0, -1).split(', and '),
  );

  const lines = play.scenes[0].drawings.map((_, index) => describeAction(play, 0, index));
  expect(announcedLines.sort()).toEqual(lines.sort());
});
