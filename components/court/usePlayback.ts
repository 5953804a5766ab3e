import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { advanceClock, type Clock, createClock, seekClock } from '@/domain/playback/clock';
import type { Timeline } from '@/domain/playback/timeline';
import { findBoundaryIndex, listBoundaries } from '@/domain/playback/timePoints';

/** What the UI thread needs in order to set the clock. */
interface ClockDriver {
  liveClock: SharedValue<Clock>;
  liveCommandCount: SharedValue<number>;
  boundariesMs: number[];
  receiveReport: (clock: Clock, commandCount: number) => void;
}

export interface Playback {
  timeline: Timeline;
  /** The clock at the last command or boundary. React renders this one. */
  clock: Clock;
  /** The clock at the current frame. */
  liveClock: SharedValue<Clock>;
  /** Applies a command, such as `togglePlaying`, from the JavaScript thread. */
  updateClock: (update: (clock: Clock) => Clock) => void;
  driver: ClockDriver;
}

/** Sets the clock on the UI thread, and reports it to React if it crossed a boundary or stopped. */
function setLiveClock(driver: ClockDriver, nextClock: Clock): void {
  'worklet';
  const { liveClock, liveCommandCount, boundariesMs } = driver;
  const { timeMs, isPlaying } = liveClock.get();
  liveClock.set(nextClock);
  const crossesBoundary =
    findBoundaryIndex(boundariesMs, nextClock.timeMs) !== findBoundaryIndex(boundariesMs, timeMs);
  if (crossesBoundary || nextClock.isPlaying !== isPlaying) {
    scheduleOnRN(driver.receiveReport, nextClock, liveCommandCount.get());
  }
}

/** Pauses at `timeMs`, from a gesture on the UI thread. */
export function seekLiveClock(driver: ClockDriver, timeMs: number): void {
  'worklet';
  setLiveClock(driver, seekClock(driver.liveClock.get(), timeMs));
}

/**
 * Runs the clock on the UI thread, and renders only when it crosses a boundary, starts or stops.
 * `initialSettings` is read once.
 */
export function usePlayback(timeline: Timeline, initialSettings?: Partial<Clock>): Playback {
  const [clock, setClock] = useState(() => createClock(initialSettings));
  const liveClock = useSharedValue(clock);
  const { durationMs } = timeline;

  // A report that left the UI thread before a command arrived there must not undo that command.
  const commandCount = useRef(0);
  const liveCommandCount = useSharedValue(0);
  const receiveReport = useCallback((reportedClock: Clock, reportedCommandCount: number) => {
    if (reportedCommandCount === commandCount.current) setClock(reportedClock);
  }, []);

  const updateClock = useCallback(
    (update: (clock: Clock) => Clock) => {
      const nextClock = update(liveClock.get());
      commandCount.current += 1;
      liveCommandCount.set(commandCount.current);
      liveClock.set(nextClock);
      setClock(nextClock);
    },
    [liveClock, liveCommandCount],
  );

  const driver = useMemo(
    () => ({ liveClock, liveCommandCount, boundariesMs: listBoundaries(timeline), receiveReport }),
    [liveClock, liveCommandCount, receiveReport, timeline],
  );

  // Playback is content, so it uses a frame callback: Reduce Motion would skip an animation.
  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      setLiveClock(driver, advanceClock(liveClock.get(), durationMs, timeSincePreviousFrame ?? 0));
    },
    [driver, durationMs, liveClock],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);
  useEffect(() => frameCallback.setActive(clock.isPlaying), [frameCallback, clock.isPlaying]);

  return useMemo(
    () => ({ timeline, clock, liveClock, updateClock, driver }),
    [clock, driver, liveClock, timeline, updateClock],
  );
}
