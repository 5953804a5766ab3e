import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PlayThumbnail } from '@/components/diagram/PlayThumbnail';
import { getStarterPlay } from '@/domain/starterPlays/starterPlays';

/** The size of each scene, as a fraction of the window's width. */
const SCENE_SIZE_FRACTIONS = [0.235, 0.34, 0.235];
const MAX_REFERENCE_WIDTH = 640;
/** In a shorter window the picture would push the benefits out of view. */
const MIN_WINDOW_HEIGHT = 640;

export function PaywallIllustration(): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const [play] = useState(getStarterPlay('horns-pin-down').createPlay);
  if (height < MIN_WINDOW_HEIGHT) return null;

  return (
    <View
      aria-hidden
      className="flex-row items-center justify-center gap-2 rounded-sheet bg-foreground py-5"
    >
      {SCENE_SIZE_FRACTIONS.map((fraction, sceneIndex) => {
        const size = Math.round(fraction * Math.min(width, MAX_REFERENCE_WIDTH));
        return (
          <PlayThumbnail
            key={sceneIndex}
            play={play}
            sceneIndex={sceneIndex}
            width={size}
            height={size}
          />
        );
      })}
    </View>
  );
}
