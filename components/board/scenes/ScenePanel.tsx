import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SelectionBar } from '@/components/board/toolbar/SelectionBar';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import type { Drawing, Play } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { playbackStopped } from '@/store/board/boardSlice';

import { PlaybackButtons } from './PlaybackButtons';
import { SceneNoteCard } from './SceneNoteCard';
import { SceneSheet } from './SceneSheet';
import { SceneStrip } from './SceneStrip';

// In points. The note's height is fixed, so that the court keeps its size from scene to scene.
const NOTE_HEIGHT = 76;
const COMPACT_NOTE_HEIGHT = 46;
const MIN_FULL_NOTE_WINDOW_HEIGHT = 700;

interface ScenePanelProps {
  play: Play;
  sceneIndex: number;
  selectedDrawing: Drawing | undefined;
  isLandscape: boolean;
}

/** The note of the current scene, the playback buttons and the scene strip. */
export function ScenePanel({
  play,
  sceneIndex,
  selectedDrawing,
  isLandscape,
}: ScenePanelProps): ReactElement {
  const dispatch = useAppDispatch();
  const { height, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCourtUpright = play.format === 'FIVE' && play.courtSide === 'FULL' && !isLandscape;
  const isCompact = isCourtUpright || height < MIN_FULL_NOTE_WINDOW_HEIGHT;
  const noteHeight =
    (isCompact ? COMPACT_NOTE_HEIGHT : NOTE_HEIGHT) *
    Math.max(1, Math.min(fontScale, MAX_COMPACT_FONT_SCALE));

  const openSheet = useCallback(() => {
    dispatch(playbackStopped());
    setIsSheetOpen(true);
  }, [dispatch]);

  return (
    <View className={`gap-1 pb-1 ${isLandscape ? 'px-1' : 'px-3'}`}>
      <View style={{ height: noteHeight }}>
        {selectedDrawing ? (
          <SelectionBar drawing={selectedDrawing} />
        ) : (
          <SceneNoteCard
            scenes={play.scenes}
            sceneIndex={sceneIndex}
            isCompact={isCompact}
            onPress={openSheet}
          />
        )}
      </View>
      <View className={isLandscape ? 'flex-col-reverse gap-1' : 'flex-row items-center gap-2'}>
        <PlaybackButtons />
        <SceneStrip play={play} sceneIndex={sceneIndex} onOpenSceneMenu={openSheet} />
      </View>
      {isSheetOpen && (
        <SceneSheet
          scenes={play.scenes}
          sceneIndex={sceneIndex}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
