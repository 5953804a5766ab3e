import { useEffect, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { LIST_SPACING_PROPS } from '@/components/layout/listSpacing';
import { Screen } from '@/components/layout/Screen';
import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import { SharedLinkItem } from '@/components/sharing/SharedLinkItem';
import { StopSharingDialog } from '@/components/sharing/StopSharingDialog';
import { Text } from '@/components/ui/Text';
import { SCREEN_PADDING } from '@/constants/layout';
import type { Link } from '@/domain/schemas/link';
import { sortNewestFirst } from '@/domain/sharing/links';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { retryPendingStops } from '@/store/sharing/stopLinks';

export function SharedLinksScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const links = sortNewestFirst(Object.values(useAppSelector((state) => state.links)));
  const [linkToStop, setLinkToStop] = useState<Link | null>(null);
  const closeDialog = (): void => setLinkToStop(null);

  useEffect(() => {
    void dispatch(retryPendingStops());
  }, [dispatch]);

  return (
    <Screen>
      <DetailHeader title="Shared links" />
      {links.length === 0 ? (
        <EmptyPlaceholder
          icon="link-variant"
          title="No shared links"
          message="Open a play or a collection and tap Share. Its link is then listed here."
        />
      ) : (
        <FlatList
          data={links}
          keyExtractor={(link) => link.editSecret}
          renderItem={({ item }) => (
            <SharedLinkItem link={item} onStop={() => setLinkToStop(item)} />
          )}
          ListHeaderComponent={
            <Text colour="foreground-secondary" className="pb-1">
              Anyone with one of these links can watch it until you stop it.
            </Text>
          }
          {...LIST_SPACING_PROPS}
          contentContainerStyle={{
            paddingHorizontal: SCREEN_PADDING,
            paddingBottom: insets.bottom + SCREEN_PADDING,
          }}
        />
      )}
      {linkToStop && (
        <StopSharingDialog links={[linkToStop]} onConfirm={closeDialog} onCancel={closeDialog} />
      )}
    </Screen>
  );
}
