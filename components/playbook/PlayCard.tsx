import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { FormatBadge } from '@/components/shared/FormatBadge';
import { getAccessibilityActionProps, type RowAction } from '@/components/shared/SwipeableRow';
import { SharedBadge } from '@/components/sharing/SharedBadge';
import { CheckboxIndicator } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { FORMAT_LABELS } from '@/domain/format';
import { formatUpdateDay, getThumbnailSceneIndex } from '@/domain/playbook/playList';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { HuddleButton } from './HuddleButton';

export interface PlayCardProps {
  play: Play;
  today: Date;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  actions: readonly RowAction<Play>[];
  onPress: (play: Play) => void;
  onLongPress?: (play: Play) => void;
}

export function PlayCard({
  play,
  today,
  isSelected,
  actions,
  onPress,
  onLongPress,
}: PlayCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isShared = play.publicId !== null;
  const details = [
    formatCount(play.scenes.length, 'scene'),
    formatUpdateDay(play.updatedAt, today),
  ];
  const accessibilityDetails = [
    FORMAT_LABELS[play.format],
    ...details,
    ...(isShared ? ['Shared'] : []),
    ...play.tags,
  ];

  return (
    <View className="justify-center">
      <Pressable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        testID="play-card"
        aria-label={play.name}
        aria-checked={isSelected}
        aria-valuetext={accessibilityDetails.join(', ')}
        {...getAccessibilityActionProps(actions, play)}
        onPress={() => onPress(play)}
        onLongPress={onLongPress && ((): void => onLongPress(play))}
        className={`gap-3 rounded-card border bg-card p-2.5 pr-14 active:bg-brand-soft ${isSelected ? 'border-brand' : 'border-divider'} ${isLargeText ? '' : 'flex-row items-center'}`}
      >
        <PlayThumbnail
          play={play}
          sceneIndex={getThumbnailSceneIndex(play)}
          width={88}
          height={78}
        />
        <View className={isLargeText ? '' : 'flex-1'}>
          <Text variant="heading-sm" numberOfLines={2}>
            {play.name}
          </Text>
          <Text colour="foreground-secondary">{details.join(' · ')}</Text>
          <View className="mt-1.5 flex-row items-center gap-2">
            <FormatBadge format={play.format} />
            {isShared && <SharedBadge />}
            {play.tags.length > 0 && (
              <Text
                variant="footnote"
                colour="foreground-secondary"
                numberOfLines={1}
                className="flex-1"
              >
                {play.tags.join(', ')}
              </Text>
            )}
          </View>
        </View>
      </Pressable>
      {/* A screen reader cannot reach a button inside another. */}
      {isSelected === undefined ? (
        <View className="absolute right-2">
          <HuddleButton name={play.name} subject={{ playId: play.id }} />
        </View>
      ) : (
        <View className="pointer-events-none absolute right-2">
          <CheckboxIndicator isChecked={isSelected} />
        </View>
      )}
    </View>
  );
}
