import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { HuddleButton } from '@/components/playbook/HuddleButton';
import { SharedBadge, useIsCollectionShared } from '@/components/sharing/SharedBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getThumbnailSceneIndex } from '@/domain/playbook/playList';
import type { Collection } from '@/domain/schemas/collection';
import { formatCount } from '@/domain/text';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectCollectionPlays } from '@/store/collections/collectionSelectors';

const THUMBNAIL_SIZE = { width: 72, height: 64 };

export const CollectionCard = memo(function CollectionCard({
  collection,
}: {
  collection: Collection;
}): ReactElement {
  const { id: collectionId, name } = collection;
  const navigation = useNavigation();
  const plays = useFocusedSelector(
    (state) => selectCollectionPlays(state, collectionId),
    shallowEqual,
  );
  const isShared = useIsCollectionShared(collectionId);
  const [firstPlay] = plays;
  const playCountText = formatCount(plays.length, 'play');

  return (
    <View className="flex-row items-center overflow-hidden rounded-card border border-divider bg-card pr-2">
      <Pressable
        role="button"
        testID="collection-card"
        aria-label={name}
        aria-valuetext={isShared ? `${playCountText}, Shared` : playCountText}
        onPress={() => navigation.navigate('Collection', { collectionId })}
        className="flex-1 flex-row items-center gap-3 p-2.5 pr-1 active:opacity-60"
      >
        {firstPlay ? (
          <PlayThumbnail
            play={firstPlay}
            sceneIndex={getThumbnailSceneIndex(firstPlay)}
            {...THUMBNAIL_SIZE}
          />
        ) : (
          <View
            className="items-center justify-center rounded-control bg-brand-soft"
            style={THUMBNAIL_SIZE}
          >
            <Icon name="folder-outline" size={28} colour="brand" />
          </View>
        )}
        <View className="flex-1">
          <Text variant="heading-sm" numberOfLines={2}>
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text colour="foreground-secondary">{playCountText}</Text>
            {isShared && <SharedBadge />}
          </View>
          {firstPlay && (
            <Text variant="footnote" colour="foreground-secondary" numberOfLines={1}>
              {plays.map((play) => play.name).join(', ')}
            </Text>
          )}
        </View>
      </Pressable>
      {firstPlay && <HuddleButton name={name} subject={{ collectionId }} />}
    </View>
  );
});
