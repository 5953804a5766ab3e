import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/shared/BottomSheet';
import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { appendPlayIds, createCollection } from '@/domain/playbook/collections';
import type { Collection } from '@/domain/schemas/collection';
import { formatCount } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { selectSortedCollections } from '@/store/collections/collectionSelectors';
import { collectionAdded, collectionChanged } from '@/store/collections/collectionsSlice';

import { CollectionNameSheet } from './CollectionNameSheet';

interface AddToCollectionSheetProps {
  /** No more than one collection holds. */
  playIds: string[];
  onAdded: () => void;
  onClose: () => void;
}

export function AddToCollectionSheet({
  playIds,
  onAdded,
  onClose,
}: AddToCollectionSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const collections = useAppSelector(selectSortedCollections);
  const [isCreating, setIsCreating] = useState(collections.length === 0);

  function reportAdded(collectionName: string): void {
    notifications.showNotice({ kind: 'success', title: `Added to ${collectionName}` });
    onAdded();
  }

  function addToNewCollection(name: string): void {
    dispatch(collectionAdded(createCollection(name, playIds)));
    reportAdded(name);
  }

  function renderCollection(collection: Collection): ReactElement {
    const result = appendPlayIds(collection.playIds, playIds);
    return (
      <ListItem
        key={collection.id}
        icon="folder-outline"
        title={collection.name}
        subtitle={result.ok ? formatCount(collection.playIds.length, 'play') : result.failure}
        trailing={null}
        isDisabled={!result.ok}
        onPress={() => {
          if (!result.ok) return;
          dispatch(collectionChanged({ id: collection.id, playIds: result.value }));
          reportAdded(collection.name);
        }}
      />
    );
  }

  if (isCreating) return <CollectionNameSheet onSubmit={addToNewCollection} onClose={onClose} />;
  return (
    <BottomSheet isOpen title={`Add ${formatCount(playIds.length, 'play')} to`} onClose={onClose}>
      <Card hasDividers>
        <ListItem icon="plus" title="New collection" onPress={() => setIsCreating(true)} />
        {collections.map(renderCollection)}
      </Card>
    </BottomSheet>
  );
}
