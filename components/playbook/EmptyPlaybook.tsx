import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { RestoreOffer } from '@/components/settings/BackupOffers';
import { EmptyCard } from '@/components/shared/EmptyPlaceholder';
import { AddFromLinkSheet } from '@/components/sharing/copy/AddFromLinkSheet';
import { StarterPlayTile, useTileLayout } from '@/components/starterPlays/StarterPlayTile';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getThumbnailSceneIndex } from '@/domain/playbook/playList';
import { getPreviewPlay, listFeaturedStarterPlays } from '@/domain/playbook/starterPlayPreviews';

interface EmptyPlaybookProps {
  onCreatePlay: () => void;
  onShowStarterPlays: () => void;
}

/** In a lower window, the illustration would push the starter plays out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 740;

function Illustration(): ReactElement {
  const play = getPreviewPlay('horns');
  return (
    <PlayThumbnail play={play} sceneIndex={getThumbnailSceneIndex(play)} width={140} height={128} />
  );
}

export function EmptyPlaybook({
  onCreatePlay,
  onShowStarterPlays,
}: EmptyPlaybookProps): ReactElement {
  const { height } = useWindowDimensions();
  const { columnCount, tileWidth } = useTileLayout();
  const [isAddingFromLink, setIsAddingFromLink] = useState(false);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="px-4 pb-4 pt-2">
      <EmptyCard
        illustration={height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && <Illustration />}
        title="No plays yet"
        message="Draw your first set on a full court or a 3x3 half court. It stays on this phone."
        action={{ label: 'New play', icon: 'plus', onPress: onCreatePlay }}
      />
      <RestoreOffer />
      <View className="-mr-2 flex-row items-center justify-between">
        <Text role="heading" variant="overline" colour="foreground-secondary" className="shrink">
          Or start from a classic
        </Text>
        <Button
          label="See all"
          accessibilityLabel="See all starter plays"
          variant="text"
          onPress={onShowStarterPlays}
        />
      </View>
      <View className="flex-row gap-2">
        {listFeaturedStarterPlays(columnCount).map((starterPlay) => (
          <StarterPlayTile key={starterPlay.id} starterPlay={starterPlay} width={tileWidth} />
        ))}
      </View>
      <Button
        label="Add from a link"
        icon="link-variant-plus"
        variant="text"
        onPress={() => setIsAddingFromLink(true)}
        className="mt-2"
      />
      {isAddingFromLink && <AddFromLinkSheet onClose={() => setIsAddingFromLink(false)} />}
    </ScrollView>
  );
}
