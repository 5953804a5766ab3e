import type { ViewStyle } from 'react-native';
import { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { CourtView } from '@/domain/court/courtView';
import { isTokenVisible } from '@/domain/diagram/tokenLayout';
import type { Frame } from '@/domain/playback/sampleTimeline';
import type { TokenKind } from '@/domain/schemas/play';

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
