import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { getItem } from '@/domain/arrays';
import { PLAYBACK_SPEEDS } from '@/domain/playback/timeline';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { playbackSpeedChanged } from '@/store/board/boardSlice';
import { togglePlayback } from '@/store/board/togglePlayback';

export const PlaybackButtons = memo(function PlaybackButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector((state) => state.board.playbackStatus === 'playing');
  const speed = useAppSelector((state) => state.board.playbackSpeed);
  const nextSpeed = getItem(
    PLAYBACK_SPEEDS,
    (PLAYBACK_SPEEDS.indexOf(speed) + 1) % PLAYBACK_SPEEDS.length,
  );

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => dispatch(togglePlayback())}
        className="h-12 w-12 items-center justify-center rounded-full bg-accent active:opacity-60"
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={28} colour="card" />
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Speed ${speed}×`}
        accessibilityHint={`Changes to ${nextSpeed}×`}
        onPress={() => dispatch(playbackSpeedChanged(nextSpeed))}
        className="h-11 w-11 items-center justify-center rounded-full bg-control active:opacity-60"
      >
        <Text weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{`${speed}×`}</Text>
      </Pressable>
    </View>
  );
});
