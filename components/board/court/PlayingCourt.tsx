import { type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { PlaybackCourt } from '@/components/court/PlaybackCourt';
import { usePlayback } from '@/components/court/usePlayback';
import { Chip } from '@/components/ui/Chip';
import type { CourtView } from '@/domain/court/courtView';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { getSceneTimelineAt } from '@/domain/playback/sampleTimeline';
import { getSceneStartMs } from '@/domain/playback/timePoints';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { playbackEnded, playbackSceneReached, playbackStopped } from '@/store/board/boardSlice';

import { MIN_DRAG_DISTANCE } from './useCourtGesture';

interface PlayingCourtProps {
  play: Play;
  /** The scene to start from. Read once, on mount. */
  sceneIndex: number;
  view: CourtView;
  /** Points per view unit. */
  scale: number;
}

/**
 * Replaces the editable court from Play until playback stops. The players are not where the scene
 * stores them, so a drag does nothing, and a tap returns to editing.
 */
export function PlayingCourt({ play, sceneIndex, view, scale }: PlayingCourtProps): ReactElement {
  const dispatch = useAppDispatch();
  const optionId = useAppSelector((state) => state.board.optionId);
  const isPlaying = useAppSelector((state) => state.board.playbackStatus === 'playing');
  const speed = useAppSelector((state) => state.board.playbackSpeed);
  const timeline = useMemo(() => buildTimeline(play, optionId), [optionId, play]);
  const timeMs = getSceneStartMs(timeline, sceneIndex);
  const playback = usePlayback(timeline, { timeMs, isPlaying, speed });
  const { clock, updateClock } = playback;
  const reachedSceneIndex = getSceneTimelineAt(timeline, clock.timeMs).sceneIndex;

  useEffect(
    () => updateClock((currentClock) => ({ ...currentClock, isPlaying, speed })),
    [isPlaying, speed, updateClock],
  );
  useEffect(() => {
    dispatch(playbackSceneReached(reachedSceneIndex));
  }, [dispatch, reachedSceneIndex]);
  useEffect(() => {
    if (!clock.isPlaying) dispatch(playbackEnded());
  }, [clock.isPlaying, dispatch]);

  const tap = useMemo(() => {
    const stopPlayback = (): void => void dispatch(playbackStopped());
    return Gesture.Tap()
      .withTestId('playback-tap')
      .maxDistance(MIN_DRAG_DISTANCE)
      .onEnd((_event, isCompleted) => {
        if (isCompleted) scheduleOnRN(stopPlayback);
      });
  }, [dispatch]);

  return (
    <>
      <GestureDetector gesture={tap}>
        <View collapsable={false}>
          <PlaybackCourt play={play} playback={playback} view={view} scale={scale} />
        </View>
      </GestureDetector>
      {!isPlaying && (
        <View className="absolute bottom-0 self-center">
          <Chip
            icon="pencil-outline"
            label="Back to editing"
            onPress={() => dispatch(playbackStopped())}
          />
        </View>
      )}
    </>
  );
}
