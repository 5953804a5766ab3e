import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { LIST_SPACING_PROPS } from '@/components/layout/listSpacing';
import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import { Button } from '@/components/ui/Button';
import { createCollection } from '@/domain/playbook/collections';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectSortedCollections } from '@/store/collections/collectionSelectors';
import { collectionAdded } from '@/store/collections/collectionsSlice';

import { CollectionCard } from './CollectionCard';
import { CollectionNameSheet } from './CollectionNameSheet';

export function CollectionList(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const collections = useFocusedSelector(selectSortedCollections);
  const [isCreating, setIsCreating] = useState(false);
  const createAction = {
    label: 'New collection',
    icon: 'plus',
    onPress: (): void => setIsCreating(true),
  } as const;

  function openNewCollection(name: string): void {
    const collection = createCollection(name, []);
    dispatch(collectionAdded(collection));
    navigation.navigate('Collection', { collectionId: collection.id });
  }

  return (
    <>
      {collections.length === 0 ? (
        <EmptyPlaceholder
          icon="folder-multiple-outline"
          title="No collections yet"
          message="Put the plays for a team, a game or a practice in order, then show or share them together."
          action={createAction}
        />
      ) : (
        <FlatList
          data={collections}
          keyExtractor={(collection) => collection.id}
          initialNumToRender={7}
          windowSize={5}
          {...LIST_SPACING_PROPS}
          contentContainerClassName="px-4 pb-4 pt-2"
          ListHeaderComponent={<Button {...createAction} variant="secondary" />}
          renderItem={({ item }) => <CollectionCard collection={item} />}
        />
      )}
      {isCreating && (
        <CollectionNameSheet onSubmit={openNewCollection} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
