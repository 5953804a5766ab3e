import { useCallback, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { PlayFilterBar } from '@/components/playbook/PlayFilterBar';
import { PlayList } from '@/components/playbook/PlayList';
import { usePlayList } from '@/components/playbook/usePlayList';
import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { appendPlayIds } from '@/domain/playbook/collections';
import { EMPTY_FILTER } from '@/domain/playbook/playFilter';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';
import { useAppSelector, useAppStore } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { collectionChanged, playRemovedFromCollection } from '@/store/collections/collectionsSlice';

/** Chooses the plays of a collection. Each tap is saved at once. */
export function CollectionPlaysScreen({
  navigation,
  route,
}: RootScreenProps<'CollectionPlays'>): ReactElement | null {
  const { collectionId } = route.params;
  const store = useAppStore();
  const { notifications } = useServices();
  const collection = useAppSelector((state) => state.collections[collectionId]);
  const { allPlays, matchingPlays, tags, filter, setFilter } = usePlayList();

  // It reads the store, and so stays the same function: a tap renders only its own card.
  const togglePlay = useCallback(
    ({ id: playId }: Play) => {
      const playIds = store.getState().collections[collectionId]?.playIds ?? [];
      if (playIds.includes(playId)) {
        store.dispatch(playRemovedFromCollection({ collectionId, playId }));
        return;
      }
      const result = appendPlayIds(playIds, [playId]);
      if (result.ok) store.dispatch(collectionChanged({ id: collectionId, playIds: result.value }));
      else notifications.showNotice({ kind: 'warning', title: result.failure });
    },
    [collectionId, notifications, store],
  );

  if (!collection) return null;
  return (
    <Screen>
      <DetailHeader title={collection.name}>
        <Text aria-live="polite" colour="foreground-secondary" className="px-2.5">
          {formatCount(collection.playIds.length, 'play')}
        </Text>
      </DetailHeader>
      {allPlays.length === 0 ? (
        <EmptyPlaceholder
          icon="strategy"
          title="No plays to add"
          message="In the Playbook, draw a play or add a starter play to My plays. Then choose it here."
        />
      ) : (
        <PlayList
          plays={matchingPlays}
          header={<PlayFilterBar filter={filter} tags={tags} setFilter={setFilter} />}
          selectedIds={collection.playIds}
          onPress={togglePlay}
          onClearFilter={() => setFilter(EMPTY_FILTER)}
        />
      )}
      <ScreenFooter>
        <Button label="Done" onPress={() => navigation.popTo('Collection', { collectionId })} />
      </ScreenFooter>
    </Screen>
  );
}
