import { memo, type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { DiagramView } from '@/components/diagram/DiagramView';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { buildDrawingShapes } from '@/domain/diagram/drawingShapes';
import { getPaintOrder } from '@/domain/diagram/sceneDiagram';
import { buildSelectionShapes } from '@/domain/diagram/selectionShapes';
import type { Shape } from '@/domain/diagram/shapes';
import { getViewPositions } from '@/domain/diagram/tokenLayout';
import { buildEndMarkerShapes } from '@/domain/diagram/tokenShapes';
import type { Drawing, Play } from '@/domain/schemas/play';
import { useAppSelector } from '@/hooks/storeHooks';

import { LiveStrokeLayer } from './LiveStrokeLayer';
import { PlaybackClock } from './PlaybackClock';
import { TokenView } from './TokenView';
import { useCourtInput } from './useCourtInput';

interface ShapeLayerProps {
  shapes: Shape[];
  view: CourtView;
  /** Points per view unit. */
  scale: number;
}

const ShapeLayer = memo(function ShapeLayer({
  shapes,
  view: { width, height },
  scale,
}: ShapeLayerProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute">
      <DiagramView
        diagram={{ width, height, shapes }}
        width={width * scale}
        height={height * scale}
      />
    </View>
  );
});

interface CourtProps extends Omit<ShapeLayerProps, 'shapes'> {
  play: Play;
  sceneIndex: number;
  selectedDrawing: Drawing | undefined;
  onEditToken: (tokenId: string) => void;
}

/** Android redraws a whole `<Svg>` on any change, so each part that changes has its own layer. */
export function Court({
  play,
  sceneIndex,
  selectedDrawing,
  view,
  scale,
  onEditToken,
}: CourtProps): ReactElement {
  const isEditing = useAppSelector((state) => state.board.playbackStatus === 'stopped');
  const { tokens, drawings } = getItem(play.scenes, sceneIndex);
  const resolved = getResolvedScene(play, sceneIndex);

  const courtShapes = useMemo(() => buildCourtShapes(view), [view]);
  const drawingShapes = useMemo(
    () => [
      ...buildDrawingShapes(resolved, view),
      ...(isEditing ? buildEndMarkerShapes(resolved, view) : []),
    ],
    [isEditing, resolved, view],
  );
  const storedPositions = useMemo(() => getViewPositions(resolved.start, view), [resolved, view]);
  const tokenPositions = useSharedValue(storedPositions);
  useEffect(() => {
    if (isEditing) tokenPositions.set(storedPositions);
  }, [isEditing, storedPositions, tokenPositions]);
  const { gesture, ...liveDrag } = useCourtInput({ view, scale, tokenPositions, onEditToken });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="court"
        collapsable={false}
        className="overflow-hidden"
        style={{ width: view.width * scale, height: view.height * scale }}
      >
        <ShapeLayer shapes={courtShapes} view={view} scale={scale} />
        <ShapeLayer shapes={drawingShapes} view={view} scale={scale} />
        <View aria-hidden className="pointer-events-none absolute">
          <LiveStrokeLayer view={view} scale={scale} {...liveDrag} />
        </View>
        {getPaintOrder(tokens).map((tokenIndex) => {
          const token = getItem(tokens, tokenIndex);
          return (
            <TokenView
              key={token.id}
              token={token}
              tokenIndex={tokenIndex}
              view={view}
              scale={scale}
              tokenPositions={tokenPositions}
              onEdit={onEditToken}
              {...liveDrag}
            />
          );
        })}
        {selectedDrawing && (
          <ShapeLayer
            shapes={buildSelectionShapes(resolved, drawings.indexOf(selectedDrawing), view)}
            view={view}
            scale={scale}
          />
        )}
        {!isEditing && (
          <PlaybackClock
            play={play}
            initialSceneIndex={sceneIndex}
            view={view}
            tokenPositions={tokenPositions}
          />
        )}
      </View>
    </GestureDetector>
  );
}
