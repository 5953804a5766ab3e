import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { getItem } from '@/domain/arrays';
import { createCourtView } from '@/domain/court/courtView';
import type { Drawing, Play } from '@/domain/schemas/play';

import { Court } from './Court';
import { OutOfViewChips } from './OutOfViewChips';
import { TokenSheet } from './TokenSheet';

interface CourtAreaProps {
  play: Play;
  sceneIndex: number;
  selectedDrawing: Drawing | undefined;
}

/** Scales the court to fit the space that the bars leave. */
export function CourtArea({ play, sceneIndex, selectedDrawing }: CourtAreaProps): ReactElement {
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const [editedTokenId, setEditedTokenId] = useState<string | null>(null);
  const { format, courtSide, scenes } = play;
  // On a short phone the space between the bars is wider than it is high, even in portrait.
  const orientation = area && area.width > area.height ? 'landscape' : 'portrait';
  const view = useMemo(
    () => createCourtView({ format, courtSide }, { orientation }),
    [courtSide, format, orientation],
  );
  const scale = area ? Math.min(area.width / view.width, area.height / view.height) : 0;
  const editedToken = getItem(scenes, sceneIndex).tokens.find(({ id }) => id === editedTokenId);

  return (
    <View
      testID="court-area"
      className="m-1 flex-1 items-center justify-center"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <View className="absolute">
          <Court
            play={play}
            sceneIndex={sceneIndex}
            selectedDrawing={selectedDrawing}
            view={view}
            scale={scale}
            onEditToken={setEditedTokenId}
          />
          <OutOfViewChips play={play} sceneIndex={sceneIndex} view={view} />
        </View>
      )}
      {editedToken && <TokenSheet token={editedToken} onClose={() => setEditedTokenId(null)} />}
    </View>
  );
}
