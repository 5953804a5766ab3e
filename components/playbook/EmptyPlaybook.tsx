import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import { createIllustrationPlay } from '@/domain/play/illustrationPlay';

/** In a lower window, the illustration would push the button out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 560;

export function EmptyPlaybook({ onCreatePlay }: { onCreatePlay: () => void }): ReactElement {
  const [illustrationPlay] = useState(createIllustrationPlay);
  const { height } = useWindowDimensions();
  return (
    <EmptyPlaceholder
      illustration={
        height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && (
          <PlayThumbnail play={illustrationPlay} sceneIndex={1} width={172} height={162} />
        )
      }
      title="No plays yet"
      message="Draw your first set on a full court or a 3x3 half court. It stays on this phone."
      action={{ label: 'New play', icon: 'plus', onPress: onCreatePlay }}
    />
  );
}
