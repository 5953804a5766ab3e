import { getItem } from '@/domain/arrays';
import type { PlayContent } from '@/domain/schemas/play';

import { buildTimeline } from './buildTimeline';
import { PLAYBACK_SPEEDS, type Timeline } from './timeline';
import { listStepTimes } from './timePoints';

/** How long the final positions stay on screen before playback loops or stops. */
export const END_HOLD_MS = 1000;
/** Limits the first frame after the app or the page returns from the background. */
const MAX_FRAME_MS = 100;

export interface Clock {
  /** Passes the timeline's duration during the hold at the end. */
  timeMs: number;
  isPlaying: boolean;
  isLooping: boolean;
  speed: number;
  /** The time at which the step that is playing pauses. Null in continuous playback. */
  stepEndMs: number | null;
}

export function createClock(settings: Partial<Clock> = {}): Clock {
  return { timeMs: 0, isPlaying: false, isLooping: false, speed: 1, stepEndMs: null, ...settings };
}

/** Pauses at `timeMs`. */
export function seekClock(clock: Clock, timeMs: number): Clock {
  'worklet';
  return { ...clock, timeMs, isPlaying: false, stepEndMs: null };
}

/** Returns the clock one frame later. `durationMs` is the timeline's. */
export function advanceClock(clock: Clock, durationMs: number, elapsedMs: number): Clock {
  'worklet';
  if (!clock.isPlaying) return clock;
  const timeMs = clock.timeMs + clock.speed * Math.min(elapsedMs, MAX_FRAME_MS);
  if (clock.stepEndMs !== null && timeMs >= clock.stepEndMs) {
    return seekClock(clock, clock.stepEndMs);
  }
  if (timeMs < durationMs + END_HOLD_MS * clock.speed) return { ...clock, timeMs };
  return clock.isLooping ? { ...clock, timeMs: 0 } : seekClock(clock, durationMs);
}

/** Pauses, resumes, or at the end starts again. */
export function togglePlaying(clock: Clock, { durationMs }: Timeline): Clock {
  if (clock.isPlaying) return seekClock(clock, Math.min(clock.timeMs, durationMs));
  return { ...clock, timeMs: clock.timeMs < durationMs ? clock.timeMs : 0, isPlaying: true };
}

/** Plays until the next action is about to start. A step that is still playing is skipped first. */
export function stepForward(clock: Clock, timeline: Timeline): Clock {
  const { durationMs } = timeline;
  const timeMs = clock.stepEndMs ?? clock.timeMs;
  if (timeMs >= durationMs) return seekClock(clock, durationMs);
  const stepEndMs = listStepTimes(timeline).find((stepMs) => stepMs > timeMs) ?? durationMs;
  return { ...clock, timeMs, isPlaying: true, stepEndMs };
}

/** Pauses at the latest start of an action before the current time. */
export function stepBackward(clock: Clock, timeline: Timeline): Clock {
  const timeMs = Math.min(clock.timeMs, timeline.durationMs);
  const earlierTimesMs = listStepTimes(timeline).filter((stepMs) => stepMs < timeMs);
  return seekClock(clock, earlierTimesMs.at(-1) ?? 0);
}

/** Options can start at different times: the last shared scene ends by moving to their starts. */
function getOptionStartMs(play: PlayContent, { scenes, durationMs }: Timeline): number {
  const sharedSceneCount = play.scenes.filter(({ optionId }) => optionId === null).length;
  return scenes[sharedSceneCount]?.startMs ?? durationMs;
}

/**
 * Returns the clock after a change from `timeline` to that of `optionId`. In a shared scene it is
 * unchanged; after them it plays the new option from its start.
 */
export function switchOption(
  clock: Clock,
  play: PlayContent,
  timeline: Timeline,
  optionId: string | undefined,
): Clock {
  if (clock.timeMs < getOptionStartMs(play, timeline)) return clock;
  const timeMs = getOptionStartMs(play, buildTimeline(play, optionId));
  return { ...clock, timeMs, isPlaying: true, stepEndMs: null };
}

export function toggleLooping(clock: Clock): Clock {
  return { ...clock, isLooping: !clock.isLooping };
}

export function cycleSpeed(clock: Clock): Clock {
  const speedIndex = (PLAYBACK_SPEEDS.indexOf(clock.speed) + 1) % PLAYBACK_SPEEDS.length;
  return { ...clock, speed: getItem(PLAYBACK_SPEEDS, speedIndex) };
}
