import { useEffect, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { ResolvedScene } from '@/domain/actions/resolveScene';
import type { CourtView } from '@/domain/court/courtView';
import { getViewPositions, isTokenVisible } from '@/domain/diagram/tokenLayout';
import { type Frame, sampleFrame } from '@/domain/playback/sampleTimeline';
import type { Timeline } from '@/domain/playback/timeline';
import type { TokenKind } from '@/domain/schemas/play';

import type { Playback } from './usePlayback';

/** What a view needs in order to move with one token. */
export interface TokenMotion {
  frame: Pick<SharedValue<Frame>, 'get'>;
  tokenIndex: number;
  kind: TokenKind;
  opacity: number;
  view: CourtView;
  /** Points per view unit. */
  scale: number;
}

/** Returns where the tokens are: on the playback's timeline, or with none at the scene's start. */
export function useCourtFrame(
  { start }: ResolvedScene,
  view: CourtView,
  { timeline, clock, liveClock }: Playback<Timeline | null>,
): SharedValue<Frame> {
  const startFrame = useMemo((): Frame => {
    const positions = getViewPositions(start, view);
    return { positions, scales: positions.map(() => 1), opacity: 1 };
  }, [start, view]);
  const frame = useSharedValue(timeline ? sampleFrame(timeline, clock.timeMs, view) : startFrame);

  useEffect(() => {
    if (!timeline) frame.set(startFrame);
  }, [frame, startFrame, timeline]);
  useAnimatedReaction(
    () => liveClock.get().timeMs,
    (timeMs) => {
      if (timeline) frame.set(sampleFrame(timeline, timeMs, view));
    },
    [timeline, view],
  );
  return frame;
}

/** Moves a view with a token on the UI thread, so that motion renders nothing in React. */
export function useTokenMotionStyle({
  frame,
  tokenIndex,
  kind,
  opacity,
  view,
  scale,
}: TokenMotion): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => {
    const currentFrame = frame.get();
    // A token that was just added has no position until the effect that follows this render.
    const position = currentFrame.positions[tokenIndex];
    const isVisible = position !== undefined && isTokenVisible(kind, position, view);
    return {
      opacity: isVisible ? opacity * currentFrame.opacity : 0,
      transform: [
        { translateX: (position?.[0] ?? 0) * scale },
        { translateY: (position?.[1] ?? 0) * scale },
        { scale: currentFrame.scales[tokenIndex] ?? 1 },
      ],
    };
  });
}
