import { type ReactElement, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { resolvePlay } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import { buildPlaybackShapes } from '@/domain/playback/emphasis';
import { getSceneTimelineAt, sampleFrame } from '@/domain/playback/sampleTimeline';
import type { PlayContent } from '@/domain/schemas/play';

import { Court, type CourtProps } from './Court';
import { ShapeLayer } from './ShapeLayer';
import type { Playback } from './usePlayback';

interface PlaybackCourtProps extends Omit<CourtProps, 'resolved' | 'frame' | 'children'> {
  play: PlayContent;
  playback: Playback;
}

/** A read-only court that shows `play` at the playback's time. */
export function PlaybackCourt({ play, playback, ...courtProps }: PlaybackCourtProps): ReactElement {
  const { view, scale, focus } = courtProps;
  const { timeline, liveClock } = playback;
  const { timeMs } = playback.clock;
  const resolvedScenes = useMemo(() => resolvePlay(play), [play]);
  const resolved = getItem(resolvedScenes, getSceneTimelineAt(timeline, timeMs).sceneIndex);
  const frame = useDerivedValue(() => sampleFrame(timeline, liveClock.get().timeMs, view));
  const shapes = useMemo(
    () => buildPlaybackShapes(resolved, view, timeline, timeMs, focus),
    [focus, resolved, timeMs, timeline, view],
  );

  return (
    <Court resolved={resolved} frame={frame} {...courtProps}>
      <ShapeLayer shapes={shapes} view={view} scale={scale} />
    </Court>
  );
}
