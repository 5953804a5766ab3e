import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { RootScreenProps } from '@/app/navigation/routes';
import { CollectionMenu } from '@/components/collection/CollectionMenu';
import { CollectionPlayList } from '@/components/collection/CollectionPlayList';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import { ShareCollectionButton } from '@/components/sharing/ShareButton';
import { SharedBadge, useIsCollectionShared } from '@/components/sharing/SharedBadge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/text';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectCollectionPlays } from '@/store/collections/collectionSelectors';

export function CollectionScreen({
  navigation,
  route,
}: RootScreenProps<'Collection'>): ReactElement | null {
  const { collectionId } = route.params;
  const collection = useFocusedSelector((state) => state.collections[collectionId]);
  const plays = useFocusedSelector(
    (state) => selectCollectionPlays(state, collectionId),
    shallowEqual,
  );
  const isShared = useIsCollectionShared(collectionId);
  // The screen of a deleted collection stays mounted while it closes.
  if (!collection) return null;

  const choosePlays = (): void => navigation.navigate('CollectionPlays', { collectionId });

  return (
    <Screen>
      <DetailHeader title={collection.name}>
        {plays.length > 0 && <Button label="Add plays" variant="text" onPress={choosePlays} />}
        <CollectionMenu collection={collection} plays={plays} />
      </DetailHeader>
      {plays.length === 0 ? (
        <EmptyPlaceholder
          icon="folder-outline"
          title="Nothing in it yet"
          message="Choose from your plays, then drag them into the order that you call them."
          action={{ label: 'Add plays', icon: 'plus', onPress: choosePlays }}
        />
      ) : (
        <>
          <View className="flex-row items-center justify-between px-4 pb-2">
            <Text colour="foreground-secondary">{formatCount(plays.length, 'play')}</Text>
            {isShared && <SharedBadge />}
          </View>
          <CollectionPlayList collectionId={collectionId} plays={plays} />
          <ScreenFooter>
            <ButtonRow>
              <Button
                label="Huddle"
                icon="fullscreen"
                variant="secondary"
                onPress={() => navigation.navigate('Huddle', { collectionId })}
                className="grow"
              />
              <ShareCollectionButton
                collectionId={collectionId}
                playCount={plays.length}
                className="grow-[2]"
              />
            </ButtonRow>
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
