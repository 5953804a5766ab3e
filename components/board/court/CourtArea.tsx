import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { createCourtView } from '@/domain/court/courtView';
import type { Play } from '@/domain/schemas/play';
import { useAppSelector } from '@/hooks/storeHooks';

import { EditableCourt } from './EditableCourt';
import { OutOfViewChips } from './OutOfViewChips';
import { PlayingCourt } from './PlayingCourt';

/** Scales the court to fit the space that the bars leave. */
export function CourtArea({ play, sceneIndex }: { play: Play; sceneIndex: number }): ReactElement {
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const isEditing = useAppSelector((state) => state.board.playbackStatus === 'stopped');
  const { format, courtSide } = play;
  // On a short phone the space between the bars is wider than it is high, even in portrait.
  const orientation = area && area.width > area.height ? 'landscape' : 'portrait';
  const view = useMemo(
    () => createCourtView({ format, courtSide }, { orientation }),
    [courtSide, format, orientation],
  );
  const scale = area ? Math.min(area.width / view.width, area.height / view.height) : 0;
  const CurrentCourt = isEditing ? EditableCourt : PlayingCourt;

  return (
    <View
      testID="court-area"
      className="m-1 flex-1 items-center justify-center"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <View className="absolute">
          <CurrentCourt play={play} sceneIndex={sceneIndex} view={view} scale={scale} />
          {isEditing && <OutOfViewChips play={play} sceneIndex={sceneIndex} view={view} />}
        </View>
      )}
    </View>
  );
}
