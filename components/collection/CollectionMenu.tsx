import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { OptionsSheet, type SheetOption } from '@/components/shared/OptionsSheet';
import { LinkSheet } from '@/components/sharing/LinkSheet';
import { useIsCollectionShared } from '@/components/sharing/SharedBadge';
import { IconButton } from '@/components/ui/IconButton';
import type { Collection } from '@/domain/schemas/collection';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { collectionChanged } from '@/store/collections/collectionsSlice';
import { deleteCollection } from '@/store/plays/playThunks';

import { CollectionNameSheet } from './CollectionNameSheet';

interface CollectionMenuProps {
  collection: Collection;
  plays: Play[];
}

export function CollectionMenu({
  collection: { id, name },
  plays,
}: CollectionMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isShared = useIsCollectionShared(id);
  const [openOverlay, setOpenOverlay] = useState<
    'options' | 'rename' | 'link' | 'export' | 'delete' | null
  >(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const linkWarning = isShared ? ', and its shared link will stop working' : '';
  const linkOption: SheetOption = {
    icon: 'link-variant',
    label: 'Shared link',
    onPress: () => setOpenOverlay('link'),
  };

  function handleDelete(): void {
    navigation.goBack();
    void dispatch(deleteCollection(id));
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Collection options"
        onPress={() => setOpenOverlay('options')}
      />
      <OptionsSheet
        isOpen={openOverlay === 'options'}
        title={name}
        onClose={closeOverlay}
        options={[
          { icon: 'pencil-outline', label: 'Rename', onPress: () => setOpenOverlay('rename') },
          {
            icon: 'playlist-remove',
            label: 'Add or remove plays',
            onPress: () => navigation.navigate('CollectionPlays', { collectionId: id }),
          },
          ...(isShared ? [linkOption] : []),
          {
            icon: 'file-pdf-box',
            label: 'Export PDF',
            description: 'A playbook or a call sheet',
            isDisabled: plays.length === 0,
            onPress: () => setOpenOverlay('export'),
          },
          {
            icon: 'trash-can-outline',
            label: 'Delete collection',
            isDestructive: true,
            onPress: () => setOpenOverlay('delete'),
          },
        ]}
      />
      {openOverlay === 'rename' && (
        <CollectionNameSheet
          savedName={name}
          onSubmit={(nextName) => dispatch(collectionChanged({ id, name: nextName }))}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'link' && (
        <LinkSheet subject={{ kind: 'collection', id }} onClose={closeOverlay} />
      )}
      {openOverlay === 'export' && (
        <ExportSheet plays={plays} title={name} onClose={closeOverlay} />
      )}
      <ConfirmDialog
        isOpen={openOverlay === 'delete'}
        title="Delete collection?"
        message={`“${name}” will be deleted${linkWarning}. Its plays stay in My plays.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onCancel={closeOverlay}
      />
    </>
  );
}
