import { memo, type ReactElement, useMemo } from 'react';

import { resolveSceneForPicture } from '@/domain/actions/resolvePlay';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import type { PlayContent } from '@/domain/schemas/play';

import { DiagramView } from './DiagramView';

interface ThumbnailProps {
  width: number;
  height: number;
  /** Leaves out the floor that the scene does not use. */
  isCropped?: boolean;
}

export const ResolvedSceneThumbnail = memo(function ResolvedSceneThumbnail({
  resolved,
  width,
  height,
  isCropped,
}: ThumbnailProps & { resolved: ResolvedScene }): ReactElement {
  const view = createFittedView(resolved.start, [resolved], { isThumbnail: true, isCropped });
  return <DiagramView diagram={buildSceneDiagram(resolved, view)} width={width} height={height} />;
});

interface PlayThumbnailProps extends ThumbnailProps {
  play: Pick<PlayContent, 'format' | 'defence' | 'scenes'>;
  sceneIndex?: number;
}

export function PlayThumbnail({
  play,
  sceneIndex = 0,
  ...thumbnailProps
}: PlayThumbnailProps): ReactElement {
  const { format, defence } = play;
  const scene = getItem(play.scenes, sceneIndex);
  const resolved = useMemo(
    () => resolveSceneForPicture({ format, defence }, scene),
    [defence, format, scene],
  );
  return <ResolvedSceneThumbnail resolved={resolved} {...thumbnailProps} />;
}
