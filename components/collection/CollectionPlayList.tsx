import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { ReorderableFlatList } from '@/components/shared/reorderableList/ReorderableFlatList';
import {
  getAccessibilityActionProps,
  SwipeableRow,
  type RowAction,
} from '@/components/shared/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { moveItem } from '@/domain/arrays';
import { FORMAT_LABELS } from '@/domain/format';
import { formatPlaySize, getThumbnailSceneIndex } from '@/domain/playbook/playList';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { collectionChanged, playRemovedFromCollection } from '@/store/collections/collectionsSlice';

interface PlaySummaryProps {
  play: Play;
  actions: readonly RowAction<Play>[];
}

const PlaySummary = memo(function PlaySummary({ play, actions }: PlaySummaryProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const details = [FORMAT_LABELS[play.format], formatPlaySize(play)];
  return (
    <Pressable
      role="button"
      testID="collection-play"
      aria-label={play.name}
      aria-valuetext={details.join(', ')}
      {...getAccessibilityActionProps(actions, play)}
      onPress={() => navigation.navigate('Board', { playId: play.id })}
      className="flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {!isLargeText && (
        <PlayThumbnail
          play={play}
          sceneIndex={getThumbnailSceneIndex(play)}
          width={72}
          height={66}
        />
      )}
      <View className="flex-1">
        <Text variant="heading-sm" numberOfLines={2}>
          {play.name}
        </Text>
        <Text colour="foreground-secondary">{details.join(' · ')}</Text>
      </View>
    </Pressable>
  );
});

interface CollectionPlayListProps {
  collectionId: string;
  plays: Play[];
}

export function CollectionPlayList({ collectionId, plays }: CollectionPlayListProps): ReactElement {
  const dispatch = useAppDispatch();
  const [swipedPlayId, setSwipedPlayId] = useState<string | null>(null);
  const actions = useMemo(
    (): RowAction<Play>[] => [
      {
        name: 'remove',
        label: 'Remove',
        icon: 'playlist-remove',
        onPress: (play) => dispatch(playRemovedFromCollection({ collectionId, playId: play.id })),
      },
    ],
    [collectionId, dispatch],
  );

  function movePlay(fromIndex: number, toIndex: number): void {
    const playIds = moveItem(plays, fromIndex, toIndex).map((play) => play.id);
    dispatch(collectionChanged({ id: collectionId, playIds }));
  }

  return (
    <ReorderableFlatList
      items={plays}
      getKey={(play) => play.id}
      getLabel={(play) => play.name}
      onReorder={movePlay}
      renderItem={(play, index, dragHandle) => (
        <View className="px-4 pb-2">
          <SwipeableRow
            item={play}
            actions={actions}
            isOpen={play.id === swipedPlayId}
            setOpenId={setSwipedPlayId}
          >
            <View className="flex-row items-center rounded-card border border-divider bg-card">
              <Text
                aria-hidden
                weight="semibold"
                colour="foreground-secondary"
                className="min-w-7 px-1 text-center"
              >
                {index + 1}
              </Text>
              <PlaySummary play={play} actions={actions} />
              {dragHandle}
            </View>
          </SwipeableRow>
        </View>
      )}
    />
  );
}
