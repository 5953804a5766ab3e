import { describe, expect, it } from 'vitest';

import { moveToken } from '@/domain/play/tokenEdits';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import {
  advanceClock,
  createClock,
  cycleSpeed,
  END_HOLD_MS,
  stepBackward,
  stepForward,
  switchOption,
  togglePlaying,
} from '@/domain/playback/clock';
import {
  convertFractionToTime,
  convertTimeToFraction,
  listSceneBoundaries,
} from '@/domain/playback/timePoints';
import { buildHornsPlay, buildPickAndRoll } from '@/tests/support/teachingPlays';

const play = buildPickAndRoll();
const timeline = buildTimeline(play);
const { durationMs } = timeline;
const [, dribble, roll] = timeline.scenes[0].actions;
const optionStartMs = timeline.scenes[1].startMs;

describe('a frame', () => {
  it('advances the time by the speed', () => {
    const clock = createClock({ isPlaying: true, speed: 2 });

    expect(advanceClock(clock, durationMs, 16).timeMs).toBe(32);
  });

  it('leaves a paused clock unchanged', () => {
    expect(advanceClock(createClock(), durationMs, 16)).toEqual(createClock());
  });

  it('skips nothing after a minute in the background', () => {
    const clock = createClock({ isPlaying: true });

    expect(advanceClock(clock, durationMs, 60_000).timeMs).toBeLessThanOrEqual(100);
  });

  it('holds the final positions before it loops', () => {
    const clock = createClock({ isPlaying: true, isLooping: true, timeMs: durationMs });

    expect(advanceClock(clock, durationMs, 16).timeMs).toBe(durationMs + 16);
  });

  it('starts again after the hold when looping', () => {
    const clock = createClock({
      isPlaying: true,
      isLooping: true,
      timeMs: durationMs + END_HOLD_MS,
    });

    expect(advanceClock(clock, durationMs, 16)).toMatchObject({ timeMs: 0, isPlaying: true });
  });

  it('stops at the end after the hold when not looping', () => {
    const clock = createClock({ isPlaying: true, timeMs: durationMs + END_HOLD_MS });

    expect(advanceClock(clock, durationMs, 16)).toMatchObject({
      timeMs: durationMs,
      isPlaying: false,
    });
  });
});

it('plays from the start when Play is pressed at the end', () => {
  const clock = togglePlaying(createClock({ timeMs: durationMs }), timeline);

  expect(clock).toMatchObject({ timeMs: 0, isPlaying: true });
});

it('goes from the fastest speed to the slowest', () => {
  expect(cycleSpeed(createClock({ speed: 2 })).speed).toBe(0.5);
});

describe('stepping', () => {
  it('plays forward until the next action starts', () => {
    const clock = { ...stepForward(createClock(), timeline), timeMs: dribble.startMs - 1 };

    expect(advanceClock(clock, durationMs, 16)).toMatchObject({
      timeMs: dribble.startMs,
      isPlaying: false,
    });
  });

  it('skips the rest of a step that is still playing', () => {
    const clock = stepForward(stepForward(createClock(), timeline), timeline);

    expect(clock).toMatchObject({ timeMs: dribble.startMs, stepEndMs: roll.startMs });
  });

  it('stays at the end', () => {
    const clock = createClock({ timeMs: durationMs });

    expect(stepForward(clock, timeline)).toEqual(clock);
  });

  it('goes back to the start of the running action', () => {
    expect(stepBackward(createClock({ timeMs: roll.startMs + 500 }), timeline).timeMs).toBe(
      roll.startMs,
    );
  });

  it('goes back from the start of a scene to the last action of the one before', () => {
    expect(stepBackward(createClock({ timeMs: optionStartMs }), timeline).timeMs).toBe(
      roll.startMs,
    );
  });
});

describe('a change of option', () => {
  it('keeps the time in a shared scene', () => {
    const clock = createClock({ timeMs: roll.startMs });

    expect(switchOption(clock, play, timeline, play.options[1].id)).toEqual(clock);
  });

  it('plays the option from its start once the shared scenes have ended', () => {
    const clock = switchOption(
      createClock({ timeMs: durationMs }),
      play,
      timeline,
      play.options[1].id,
    );

    expect(clock).toMatchObject({ timeMs: optionStartMs, isPlaying: true });
  });

  it('goes to the later start of an option that first moves a player', () => {
    const movedPlay = moveToken(play, 2, 0, [16, 2]);
    const optionId = movedPlay.options[1].id;

    const clock = switchOption(createClock({ timeMs: durationMs }), movedPlay, timeline, optionId);

    expect(clock.timeMs).toBe(buildTimeline(movedPlay, optionId).scenes[1].startMs);
  });
});

describe('the scrubber', () => {
  const sceneBoundariesMs = listSceneBoundaries(timeline);

  it('gives each scene an equal share', () => {
    expect(convertTimeToFraction(sceneBoundariesMs, optionStartMs)).toBe(0.5);
  });

  it.each([
    [-0.2, 0],
    [0.25, optionStartMs / 2],
    [1.2, durationMs],
  ])('converts the fraction %d to a time within the play', (fraction, expectedMs) => {
    expect(convertFractionToTime(sceneBoundariesMs, fraction)).toBe(expectedMs);
  });

  it('is full for a play in which nobody moves', () => {
    const staticTimeline = buildTimeline(buildHornsPlay({ scenes: [] }));

    expect(convertTimeToFraction(listSceneBoundaries(staticTimeline), 0)).toBe(1);
  });
});
