import { type ReactElement, useMemo } from 'react';

import { resolveSceneForPicture } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import type { PlayContent } from '@/domain/schemas/play';

import { DiagramView } from './DiagramView';

interface PlayThumbnailProps {
  play: Pick<PlayContent, 'format' | 'defence' | 'scenes'>;
  sceneIndex?: number;
  width: number;
  height: number;
  /** Leaves out the floor that the scene does not use. */
  isCropped?: boolean;
}

export function PlayThumbnail({
  play,
  sceneIndex = 0,
  width,
  height,
  isCropped,
}: PlayThumbnailProps): ReactElement {
  const { format, defence } = play;
  const scene = getItem(play.scenes, sceneIndex);
  const diagram = useMemo(() => {
    const resolved = resolveSceneForPicture({ format, defence }, scene);
    const view = createFittedView({ format, defence }, [resolved], {
      isThumbnail: true,
      isCropped,
    });
    return buildSceneDiagram(resolved, view);
  }, [defence, format, isCropped, scene]);
  return <DiagramView diagram={diagram} width={width} height={height} />;
}
