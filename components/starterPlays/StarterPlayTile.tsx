import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { Text } from '@/components/ui/Text';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/constants/layout';
import { courtColours } from '@/constants/theme';
import { FORMAT_LABELS } from '@/domain/format';
import { getThumbnailSceneIndex } from '@/domain/playbook/playList';
import { getPreviewPlay } from '@/domain/playbook/starterPlayPreviews';
import { LEVEL_LABELS } from '@/domain/starterPlays/playScript';
import type { StarterPlay } from '@/domain/starterPlays/starterPlays';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** In points. */
const TILE_GAP = 8;
const BORDER_WIDTH = 1;
const MIN_TILE_WIDTH = 140;
const MIN_LARGE_TEXT_TILE_WIDTH = 220;
const THUMBNAIL_ASPECT_RATIO = 4 / 3;

/** Returns the columns of tiles that fill the width of a `Screen`. */
export function useTileLayout(): { columnCount: number; tileWidth: number } {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minTileWidth = useIsLargeText() ? MIN_LARGE_TEXT_TILE_WIDTH : MIN_TILE_WIDTH;
  const screenWidth = Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH);
  const rowWidth = screenWidth - 2 * SCREEN_PADDING + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minTileWidth + TILE_GAP)));
  return { columnCount, tileWidth: rowWidth / columnCount - TILE_GAP };
}

interface StarterPlayTileProps {
  starterPlay: StarterPlay;
  width: number;
}

export const StarterPlayTile = memo(function StarterPlayTile({
  starterPlay: { id, name, format, level },
  width,
}: StarterPlayTileProps): ReactElement {
  const navigation = useNavigation();
  const play = getPreviewPlay(id);
  const details = [FORMAT_LABELS[format], LEVEL_LABELS[level]];
  const thumbnailWidth = width - 2 * BORDER_WIDTH;

  function openStarterPlay(): void {
    Keyboard.dismiss();
    navigation.navigate('StarterPlay', { starterPlayId: id });
  }

  return (
    <Pressable
      role="button"
      testID="starter-play-tile"
      aria-label={name}
      aria-valuetext={details.join(', ')}
      onPress={openStarterPlay}
      className="overflow-hidden rounded-card border-divider bg-card active:opacity-60"
      style={{ width, borderWidth: BORDER_WIDTH }}
    >
      <View style={{ backgroundColor: courtColours[format].margin }}>
        <PlayThumbnail
          play={play}
          sceneIndex={getThumbnailSceneIndex(play)}
          width={thumbnailWidth}
          height={thumbnailWidth / THUMBNAIL_ASPECT_RATIO}
          isCropped
        />
      </View>
      <View className="px-2.5 py-2">
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="footnote" colour="foreground-secondary">
          {details.join(' · ')}
        </Text>
      </View>
    </Pressable>
  );
});
