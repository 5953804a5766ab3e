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

export interface Playback<LoadedTimeline extends Timeline | null = Timeline> {
  timeline: LoadedTimeline;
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
 * The Board passes a null `timeline` while it is editing. `initialSettings` is read once.
 */
export function usePlayback<LoadedTimeline extends Timeline | null>(
  timeline: LoadedTimeline,
  initialSettings?: Partial<Clock>,
): Playback<LoadedTimeline> {
  const [clock, setClock] = useState(() => createClock(initialSettings));
  const liveClock = useSharedValue(clock);
  const boundariesMs = useMemo(() => (timeline ? listBoundaries(timeline) : []), [timeline]);
  const durationMs = timeline?.durationMs ?? 0;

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
  const isRunning = clock.isPlaying && timeline !== null;
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  return useMemo(
    () => ({ timeline, clock, liveClock, updateClock, setLiveClock }),
    [clock, liveClock, setLiveClock, timeline, updateClock],
  );
}
