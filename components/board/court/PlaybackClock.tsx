import { useCallback, useEffect, useMemo } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { getSceneTimelineAt, sampleFrame } from '@/domain/playback/sampleTimeline';
import type { Play, Point } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { playbackSceneReached, playbackStopped } from '@/store/board/boardSlice';

/** How long the final positions stay on screen before the Board returns to editing. */
const END_HOLD_MS = 1000;
/** Limits the first frame after the app returns from the background. */
const MAX_FRAME_MS = 100;

interface PlaybackClockProps {
  play: Play;
  /** Read once, on mount. */
  initialSceneIndex: number;
  view: CourtView;
  tokenPositions: SharedValue<Point[]>;
}

/** Mounted from Play until playback stops. Writes `tokenPositions` on the UI thread each frame. */
export function PlaybackClock({
  play,
  initialSceneIndex,
  view,
  tokenPositions,
}: PlaybackClockProps): null {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector((state) => state.board.playbackStatus === 'playing');
  const speed = useAppSelector((state) => state.board.playbackSpeed);
  const timeline = useMemo(() => buildTimeline(play), [play]);
  const timeMs = useSharedValue(getItem(timeline.scenes, initialSceneIndex).startMs);
  // Deactivating a frame callback is asynchronous, so it can run once more after playback stops.
  const isRunning = useSharedValue(false);

  const reportScene = useCallback(
    (sceneIndex: number) => dispatch(playbackSceneReached(sceneIndex)),
    [dispatch],
  );
  const stopPlayback = useCallback(() => dispatch(playbackStopped()), [dispatch]);
  const advanceFrame = useCallback(
    (frame: FrameInfo) => {
      'worklet';
      if (!isRunning.get()) return;
      const previousMs = timeMs.get();
      const currentMs =
        previousMs + speed * Math.min(frame.timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
      timeMs.set(currentMs);
      tokenPositions.set(sampleFrame(timeline, currentMs, view).positions);

      const sceneIndex = getSceneTimelineAt(timeline, currentMs).sceneIndex;
      if (sceneIndex !== getSceneTimelineAt(timeline, previousMs).sceneIndex) {
        scheduleOnRN(reportScene, sceneIndex);
      }
      const stopMs = timeline.durationMs + END_HOLD_MS;
      if (previousMs < stopMs && currentMs >= stopMs) scheduleOnRN(stopPlayback);
    },
    [isRunning, reportScene, speed, stopPlayback, timeMs, timeline, tokenPositions, view],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);

  useEffect(() => {
    isRunning.set(isPlaying);
    frameCallback.setActive(isPlaying);
    // A paused frame is projected again when the phone rotates.
    if (!isPlaying) tokenPositions.set(sampleFrame(timeline, timeMs.get(), view).positions);
    return (): void => isRunning.set(false);
  }, [frameCallback, isPlaying, isRunning, timeMs, timeline, tokenPositions, view]);

  return null;
}
