import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Play, Scene } from '@/domain/schemas/play';

export const THUMBNAIL_HEIGHT = 44;
/** The selection border and its padding on both sides, in points. */
export const THUMBNAIL_FRAME_WIDTH = 8;

interface SceneThumbnailProps extends Pick<Play, 'format' | 'courtSide'> {
  scene: Scene;
  sceneIndex: number;
  width: number;
  isCurrent: boolean;
  /** False for a scene that is scrolled out of view, which only reserves its space. */
  isDrawn: boolean;
  onPress: (sceneIndex: number) => void;
}

export const SceneThumbnail = memo(function SceneThumbnail({
  format,
  courtSide,
  scene,
  sceneIndex,
  width,
  isCurrent,
  isDrawn,
  onPress,
}: SceneThumbnailProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Scene ${sceneIndex + 1}`}
      aria-selected={isCurrent}
      accessibilityHint={isCurrent ? 'Opens the scene menu' : undefined}
      onPress={() => onPress(sceneIndex)}
      className={`rounded-control border-2 p-0.5 active:opacity-60 ${isCurrent ? 'border-brand' : 'border-transparent'}`}
    >
      {isDrawn ? (
        <PlayThumbnail
          play={{ format, defence: null, scenes: [scene] }}
          width={width}
          height={THUMBNAIL_HEIGHT}
        />
      ) : (
        <View style={{ width, height: THUMBNAIL_HEIGHT }} />
      )}
      <View
        className={`absolute bottom-0.5 left-0.5 h-4 min-w-4 flex-row items-center justify-center rounded-full px-1 ${isCurrent ? 'bg-brand' : 'bg-card'}`}
      >
        <Text variant="caption" colour={isCurrent ? 'card' : 'foreground'} allowFontScaling={false}>
          {sceneIndex + 1}
        </Text>
        {isCurrent && <Icon name="chevron-up" size={12} colour="card" />}
      </View>
    </Pressable>
  );
});
