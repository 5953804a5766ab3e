import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { HuddleButton } from '@/components/playbook/HuddleButton';
import { PlayPreview } from '@/components/playbook/PlayPreview';
import { AddStarterPlayButton } from '@/components/starterPlays/AddStarterPlayButton';
import { StarterPlayDetails } from '@/components/starterPlays/StarterPlayDetails';
import { getPreviewPlay } from '@/domain/playbook/starterPlayPreviews';
import { getStarterPlay } from '@/domain/starterPlays/starterPlays';

export function StarterPlayScreen({ route }: RootScreenProps<'StarterPlay'>): ReactElement {
  const { starterPlayId } = route.params;
  const starterPlay = getStarterPlay(starterPlayId);
  return (
    <Screen>
      <DetailHeader title={starterPlay.name}>
        <HuddleButton name={starterPlay.name} subject={{ starterPlayId }} />
      </DetailHeader>
      <PlayPreview
        key={starterPlayId}
        play={getPreviewPlay(starterPlayId)}
        footer={
          <ScreenFooter>
            <AddStarterPlayButton starterPlay={starterPlay} />
          </ScreenFooter>
        }
      >
        <StarterPlayDetails starterPlay={starterPlay} />
      </PlayPreview>
    </Screen>
  );
}
