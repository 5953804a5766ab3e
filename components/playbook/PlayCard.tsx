import type { ReactElement } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { FormatBadge } from '@/components/shared/FormatBadge';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FORMAT_LABELS } from '@/domain/format';
import { formatUpdateDay, getThumbnailSceneIndex } from '@/domain/playbook/playList';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export interface PlayCardProps {
  play: Play;
  today: Date;
  onOpen: (play: Play) => void;
  onDuplicate: (play: Play) => void;
  onDelete: (play: Play) => void;
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'duplicate', label: 'Duplicate' },
  { name: 'delete', label: 'Delete' },
];

export function PlayCard({
  play,
  today,
  onOpen,
  onDuplicate,
  onDelete,
}: PlayCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isShared = play.publicId !== null;
  const details = [
    formatCount(play.scenes.length, 'scene'),
    formatUpdateDay(play.updatedAt, today),
  ];
  const spokenDetails = [
    FORMAT_LABELS[play.format],
    ...details,
    ...(isShared ? ['Shared'] : []),
    ...play.tags,
  ];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'duplicate') onDuplicate(play);
    if (nativeEvent.actionName === 'delete') onDelete(play);
  }

  return (
    <Pressable
      role="button"
      testID="play-card"
      aria-label={play.name}
      aria-valuetext={spokenDetails.join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => onOpen(play)}
      className={`gap-3 rounded-card border border-divider bg-card p-2.5 active:bg-brand-soft ${isLargeText ? '' : 'flex-row items-center'}`}
    >
      <PlayThumbnail play={play} sceneIndex={getThumbnailSceneIndex(play)} width={88} height={78} />
      <View className={isLargeText ? '' : 'flex-1'}>
        <Text variant="heading-sm" numberOfLines={2}>
          {play.name}
        </Text>
        <Text colour="foreground-secondary">{details.join(' · ')}</Text>
        <View className="mt-1.5 flex-row items-center gap-2">
          <FormatBadge format={play.format} />
          {isShared && <Badge label="Shared" tone="success" icon="link-variant" />}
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
      {!isLargeText && <Icon name="chevron-right" colour="foreground-secondary" />}
    </Pressable>
  );
}
