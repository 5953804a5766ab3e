import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddToCollectionSheet } from '@/components/collection/AddToCollectionSheet';
import { ExportSheet } from '@/components/export/ExportSheet';
import { DeletePlaysDialog } from '@/components/playbook/DeletePlaysDialog';
import { TagSheet } from '@/components/playbook/TagSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { getPressableClassName } from '@/components/ui/pressableClassName';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { appendPlayIds } from '@/domain/playbook/collections';
import type { Play } from '@/domain/schemas/play';
import { useServices } from '@/hooks/useServices';

interface SelectionActionsProps {
  plays: Play[];
  /** Called once an action has been applied. */
  onFinish: () => void;
}

const MIN_BOTTOM_MARGIN = 8;

/** The bar of actions on the selected plays, with their sheets. It replaces the tab bar. */
export function SelectionActions({ plays, onFinish }: SelectionActionsProps): ReactElement {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [openOverlay, setOpenOverlay] = useState<
    'collection' | 'tags' | 'export' | 'delete' | null
  >(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const playIds = plays.map((play) => play.id);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return (): void => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  function openCollectionSheet(): void {
    const result = appendPlayIds([], playIds);
    if (result.ok) setOpenOverlay('collection');
    else notifications.showNotice({ kind: 'warning', title: result.failure });
  }

  const actions: { label: string; icon: IconName; onPress: () => void }[] = [
    { label: 'Collection', icon: 'folder-plus-outline', onPress: openCollectionSheet },
    { label: 'Tag', icon: 'tag-outline', onPress: () => setOpenOverlay('tags') },
    { label: 'Export', icon: 'file-pdf-box', onPress: () => setOpenOverlay('export') },
    { label: 'Delete', icon: 'trash-can-outline', onPress: () => setOpenOverlay('delete') },
  ];

  return (
    <View
      role="toolbar"
      className="mx-4 mt-2 flex-row rounded-card bg-brand"
      style={{ marginBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
    >
      {actions.map(({ label, icon, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={plays.length === 0}
          onPress={onPress}
          className={`min-h-[52px] grow items-center justify-center py-1 ${getPressableClassName(plays.length === 0)}`}
        >
          <Icon name={icon} colour="card" />
          <Text
            variant="footnote"
            weight="semibold"
            colour="card"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        </Pressable>
      ))}
      {openOverlay === 'collection' && (
        <AddToCollectionSheet playIds={playIds} onClose={closeOverlay} onAdded={onFinish} />
      )}
      {openOverlay === 'tags' && (
        <TagSheet plays={plays} onClose={closeOverlay} onSaved={onFinish} />
      )}
      {openOverlay === 'export' && (
        <ExportSheet plays={plays} title="Playbook" onClose={closeOverlay} />
      )}
      {openOverlay === 'delete' && (
        <DeletePlaysDialog plays={plays} onClose={closeOverlay} onDeleted={onFinish} />
      )}
    </View>
  );
}
