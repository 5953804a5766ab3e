import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaybackControls } from '@/components/court/PlaybackControls';
import { Scrubber } from '@/components/court/Scrubber';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { getItem } from '@/domain/arrays';
import type { Play } from '@/domain/schemas/play';

import { HuddleCaption } from './HuddleCaption';
import { HuddleChoices } from './HuddleChoices';
import { EMPTY_INK, HuddleCourt } from './HuddleCourt';
import { HuddleHeader } from './HuddleHeader';
import { layOutHuddle } from './huddleLayout';
import { type HuddleStart, useHuddle } from './useHuddle';

/** In points. */
const MIN_BOTTOM_PADDING = 8;
const PLAY_BUTTON_SIZES = { regular: 60, side: 52, compact: 48 };

interface HuddleProps {
  /** One play, or a collection's. */
  plays: Play[];
  start: HuddleStart;
  onClose: () => void;
}

/** A deep link can open a light screen above Huddle, which stays mounted. */
function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

export function Huddle({ plays, start, onClose }: HuddleProps): ReactElement {
  const { huddle, playback } = useHuddle(getItem(plays, 0), start);
  const { play } = huddle;
  const ink = useSharedValue(EMPTY_INK);
  const clearInk = useCallback(() => ink.set(EMPTY_INK), [ink]);

  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - paddingBottom;
  const fontScale = Math.min(window.fontScale, MAX_COMPACT_FONT_SCALE);
  const layout = useMemo(
    () => layOutHuddle(play, { width, height, fontScale }, plays.length > 1),
    [fontScale, height, play, plays, width],
  );
  const hasSidePanel = layout.kind === 'side';

  const header = (
    <HuddleHeader
      huddle={huddle}
      isInSidePanel={hasSidePanel}
      onClearInk={clearInk}
      onClose={onClose}
    />
  );
  return (
    <View
      className={`flex-1 bg-dark-background ${hasSidePanel ? 'flex-row' : ''}`}
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom,
      }}
    >
      <LightStatusBar />
      {!hasSidePanel && header}
      <View className="items-center justify-center">
        <HuddleCourt
          huddle={huddle}
          playback={playback}
          ink={ink}
          view={layout.view}
          scale={layout.scale}
        />
      </View>
      <View className="flex-1">
        {hasSidePanel && header}
        <HuddleCaption huddle={huddle} playback={playback} layout={layout} />
        <HuddleChoices plays={plays} huddle={huddle} layout={layout} />
        <View className={hasSidePanel && !layout.isTablet ? 'pl-2' : 'px-4'}>
          <View className={layout.kind === 'regular' ? '' : '-my-2'}>
            <Scrubber play={play} playback={playback} tone="dark" />
          </View>
          <PlaybackControls
            play={play}
            playback={playback}
            playButtonSize={PLAY_BUTTON_SIZES[layout.kind]}
            tone="dark"
          />
        </View>
      </View>
    </View>
  );
}
