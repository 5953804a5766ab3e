import { type ReactElement, useMemo } from 'react';

import { getItem } from '@/domain/arrays';
import { createCourtView } from '@/domain/court/courtView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import type { PlaySnapshot } from '@/domain/schemas/play';

import { DiagramView } from './DiagramView';

interface PlayThumbnailProps {
  play: Pick<PlaySnapshot, 'format' | 'courtSide' | 'scenes'>;
  sceneIndex?: number;
  width: number;
  height: number;
}

export function PlayThumbnail({
  play,
  sceneIndex = 0,
  width,
  height,
}: PlayThumbnailProps): ReactElement {
  const { format, courtSide } = play;
  const { tokens, drawings } = getItem(play.scenes, sceneIndex);
  const diagram = useMemo(
    () =>
      buildSceneDiagram(
        { tokens, drawings },
        createCourtView({ format, courtSide }, { isThumbnail: true }),
      ),
    [tokens, drawings, format, courtSide],
  );
  return <DiagramView diagram={diagram} width={width} height={height} />;
}
