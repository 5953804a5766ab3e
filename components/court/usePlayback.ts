import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { advanceClock, type Clock, createClock } from '@/domain/playback/clock';
import type { Timeline } from '@/domain/playback/timeline';
import { findBoundaryIndex, listBoundaries } from '@/domain/playback/timePoints';

export interface Playback {
  timeline: Timeline;
  /** The clock at the last command or boundary. React renders this one. */
  clock: Clock;
  /** The clock at the current frame. */
  liveClock: SharedValue<Clock>;
  /** Applies a command, such as `togglePlaying`, from the JavaScript thread. */
  updateClock: (update: (clock: Clock) => Clock) => void;
  /** A worklet. Sets the clock from the UI thread. */
  setLiveClock: (clock: Clock) => void;
}

/**
 * Runs the clock on the UI thread, and renders only when it crosses a boundary, starts or stops.
 * `initialSettings` is read once.
 */
export function usePlayback(timeline: Timeline, initialSettings?: Partial<Clock>): Playback {
  const [clock, setClock] = useState(() => createClock(initialSettings));
  const liveClock = useSharedValue(clock);
  const boundariesMs = useMemo(() => listBoundaries(timeline), [timeline]);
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

  const setLiveClock = useCallback(
    (nextClock: Clock) => {
      'worklet';
      const { timeMs, isPlaying } = liveClock.get();
      liveClock.set(nextClock);
      const crossesBoundary =
        findBoundaryIndex(boundariesMs, nextClock.timeMs) !==
        findBoundaryIndex(boundariesMs, timeMs);
      if (crossesBoundary || nextClock.isPlaying !== isPlaying) {
        scheduleOnRN(receiveReport, nextClock, liveCommandCount.get());
      }
    },
    [boundariesMs, liveClock, liveCommandCount, receiveReport],
  );

  // Playback is content, so it uses a frame callback: Reduce Motion would skip an animation.
  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      setLiveClock(advanceClock(liveClock.get(), durationMs, timeSincePreviousFrame ?? 0));
    },
    [durationMs, liveClock, setLiveClock],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);
  useEffect(() => frameCallback.setActive(clock.isPlaying), [frameCallback, clock.isPlaying]);

  return useMemo(
    () => ({ timeline, clock, liveClock, updateClock, setLiveClock }),
    [clock, liveClock, setLiveClock, timeline, updateClock],
  );
}
