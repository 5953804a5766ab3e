import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedReaction,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { PlaybackCourt } from '@/components/court/PlaybackCourt';
import type { Playback } from '@/components/court/usePlayback';
import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { colours } from '@/constants/theme';
import { canAct, findTokenIndex } from '@/domain/actions/sceneState';
import { getOptionalItem, getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { getStrokeWidth } from '@/domain/diagram/drawingShapes';
import { getTokenRadius } from '@/domain/diagram/tokenLayout';
import { findNearestIndex } from '@/domain/geometry/points';
import { listFollowablePlayers } from '@/domain/playback/emphasis';
import { sampleFrame } from '@/domain/playback/sampleTimeline';
import type { Point } from '@/domain/schemas/play';

import type { HuddleState } from './useHuddle';
import { useHuddleGesture } from './useHuddleGesture';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const INK_WIDTH = 3;
export const EMPTY_INK = 'M0 0';

interface HuddleCourtProps {
  huddle: HuddleState;
  playback: Playback;
  /** Path data, in view units. */
  ink: SharedValue<string>;
  view: CourtView;
  /** Points per view unit. */
  scale: number;
}

function InkLayer({
  ink,
  view,
  scale,
}: Omit<HuddleCourtProps, 'huddle' | 'playback'>): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: ink.get() }));
  return (
    <View aria-hidden className="pointer-events-none absolute">
      <Svg
        width={view.width * scale}
        height={view.height * scale}
        viewBox={`0 0 ${view.width} ${view.height}`}
      >
        <AnimatedPath
          testID="ink"
          animatedProps={animatedProps}
          fill="none"
          stroke={colours.marker}
          strokeWidth={getStrokeWidth(INK_WIDTH, view)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** A tap follows a player, and a drag is temporary ink. */
export function HuddleCourt({
  huddle,
  playback,
  ink,
  view,
  scale,
}: HuddleCourtProps): ReactElement {
  const { play, focus, toggleFollowing } = huddle;
  const { timeline, liveClock } = playback;
  const { tokens } = getItem(play.scenes, 0);

  // Ink belongs to the frame that it was drawn on.
  useEffect(() => ink.set(EMPTY_INK), [ink, timeline, view]);
  useAnimatedReaction(
    () => liveClock.get().timeMs,
    (timeMs, previousTimeMs) => {
      if (timeMs !== previousTimeMs) ink.set(EMPTY_INK);
    },
  );

  const followNearestPlayer = useCallback(
    (point: Point) => {
      const { positions } = sampleFrame(timeline, liveClock.get().timeMs, view);
      const players = listFollowablePlayers(tokens, focus.isDefenceHidden);
      const nearestIndex = findNearestIndex(
        players.map(({ tokenIndex }) => getItem(positions, tokenIndex)),
        point,
        Math.max(getTokenRadius('OFFENCE', view), MIN_TOUCH_TARGET / 2 / scale),
      );
      toggleFollowing(getOptionalItem(players, nearestIndex)?.tokenIndex ?? null);
    },
    [focus.isDefenceHidden, liveClock, scale, timeline, toggleFollowing, tokens, view],
  );
  const gesture = useHuddleGesture(playback, ink, scale, followNearestPlayer);

  const tokenAction = useMemo(
    () => ({
      label: 'Follow',
      onActivate(tokenId: string): void {
        const tokenIndex = findTokenIndex(tokens, tokenId);
        if (tokenIndex !== null && canAct(getItem(tokens, tokenIndex))) toggleFollowing(tokenIndex);
      },
    }),
    [toggleFollowing, tokens],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <PlaybackCourt
          key={play.id}
          play={play}
          playback={playback}
          view={view}
          scale={scale}
          focus={focus}
          tokenAction={tokenAction}
          overlay={<InkLayer ink={ink} view={view} scale={scale} />}
        />
      </View>
    </GestureDetector>
  );
}
