import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { buildScenePicture } from '@/domain/picture/playCard';
import type { Play } from '@/domain/schemas/play';
import { listNameablePlayers } from '@/domain/sharing/formerPlayers';
import { removePlayerNames } from '@/domain/sharing/playerNames';
import { useAppSelector } from '@/hooks/storeHooks';

import { PictureView } from './PictureView';

// As fractions of the window.
const MAX_WIDTH_RATIO = 0.8;
const HEIGHT_RATIO = 0.3;
// In points.
const PADDING = 8;
/** A shorter window, such as a phone's in landscape, has room only for the choices. */
const MIN_WINDOW_HEIGHT = 500;

interface ScenePreviewProps {
  play: Play;
  sceneIndex: number;
  isShowingNames: boolean;
}

/** Shows a scene as it is exported. Its height is fixed, so the sheet does not move with a choice. */
export const ScenePreview = memo(function ScenePreview({
  play,
  sceneIndex,
  isShowingNames,
}: ScenePreviewProps): ReactElement | null {
  const squads = useAppSelector((state) => state.squads);
  const window = useWindowDimensions();
  if (window.height < MIN_WINDOW_HEIGHT) return null;

  const shownPlay = isShowingNames
    ? play
    : removePlayerNames(play, listNameablePlayers(squads, [play]));
  const picture = buildScenePicture(shownPlay, sceneIndex);
  const height = HEIGHT_RATIO * window.height;
  const scale = Math.min(height / picture.height, (MAX_WIDTH_RATIO * window.width) / picture.width);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-card bg-control"
      style={{ height: height + 2 * PADDING }}
    >
      <PictureView picture={picture} scale={scale} />
    </View>
  );
});
