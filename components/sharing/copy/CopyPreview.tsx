import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { LIST_SPACING_PROPS } from '@/components/layout/listSpacing';
import { PlayPreview } from '@/components/playbook/PlayPreview';
import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getItem } from '@/domain/arrays';
import { FORMAT_LABELS } from '@/domain/format';
import { formatPlaySize, getThumbnailSceneIndex } from '@/domain/playbook/playList';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';
import type { DownloadedCopy } from '@/store/sharing/saveCopy';

interface CopyPreviewProps {
  copy: DownloadedCopy;
  footer: ReactNode;
}

function describePlay(play: Play): string {
  return `${FORMAT_LABELS[play.format]} · ${formatPlaySize(play)}`;
}

function CopyHeading({ name, details }: { name: string; details: string }): ReactElement {
  return (
    <View className="pb-1">
      <Text role="heading" variant="heading-md">
        {name}
      </Text>
      <Text colour="foreground-secondary">{details}</Text>
    </View>
  );
}

function PlayRow({ play }: { play: Play }): ReactElement {
  const sceneIndex = getThumbnailSceneIndex(play);
  return (
    <Card>
      <ListItem
        leading={<PlayThumbnail play={play} sceneIndex={sceneIndex} width={72} height={66} />}
        title={play.name}
        subtitle={describePlay(play)}
      />
    </Card>
  );
}

/** Plays a downloaded play, or lists the plays of a downloaded collection. */
export function CopyPreview({ copy, footer }: CopyPreviewProps): ReactElement {
  if (copy.kind === 'play') {
    const play = getItem(copy.plays, 0);
    return (
      <PlayPreview play={play} footer={footer}>
        <CopyHeading name={play.name} details={describePlay(play)} />
      </PlayPreview>
    );
  }
  const details = `A collection of ${formatCount(copy.plays.length, 'play')}`;
  return (
    <>
      <FlatList
        data={copy.plays}
        keyExtractor={(play) => play.id}
        initialNumToRender={7}
        windowSize={5}
        {...LIST_SPACING_PROPS}
        contentContainerClassName="px-4 pb-4"
        ListHeaderComponent={<CopyHeading name={copy.name} details={details} />}
        renderItem={({ item }) => <PlayRow play={item} />}
      />
      {footer}
    </>
  );
}
