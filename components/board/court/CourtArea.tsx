import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { type CourtView, createCourtView } from '@/domain/court/courtView';
import type { Play } from '@/domain/schemas/play';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectOpenPlay } from '@/store/board/boardSelectors';

import { EditableCourt } from './EditableCourt';
import { OutOfViewChips } from './OutOfViewChips';
import { PlayingCourt } from './PlayingCourt';

function CurrentCourt({ view, scale }: { view: CourtView; scale: number }): ReactElement | null {
  const play = useAppSelector(selectOpenPlay);
  const sceneIndex = useAppSelector((state) => state.board.sceneIndex);
  const isEditing = useAppSelector((state) => state.board.playbackStatus === 'stopped');
  if (!play) return null;
  const props = { play, sceneIndex, view };
  if (!isEditing) return <PlayingCourt {...props} scale={scale} />;
  return (
    <>
      <EditableCourt view={view} scale={scale} />
      <OutOfViewChips {...props} />
    </>
  );
}

/** Scales the court to fit the space that the bars leave. */
export function CourtArea({ format, courtSide }: Pick<Play, 'format' | 'courtSide'>): ReactElement {
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  // On a short phone the space between the bars is wider than it is high, even in portrait.
  const orientation = area && area.width > area.height ? 'landscape' : 'portrait';
  const view = useMemo(
    () => createCourtView({ format, courtSide }, { orientation }),
    [courtSide, format, orientation],
  );
  const scale = area ? Math.min(area.width / view.width, area.height / view.height) : 0;

  return (
    <View
      testID="court-area"
      className="m-1 flex-1 items-center justify-center"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <View className="absolute">
          <CurrentCourt view={view} scale={scale} />
        </View>
      )}
    </View>
  );
}
