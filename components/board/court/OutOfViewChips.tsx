import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { getViewPositions, isTokenVisible } from '@/domain/diagram/tokenLayout';
import { isViewedHalfEmpty } from '@/domain/play/occupiedHalf';
import { moveToOtherHalf } from '@/domain/play/transformPlay';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { editPlay } from '@/store/board/editThunks';
import { viewChanged } from '@/store/plays/playsSlice';

interface OutOfViewChipsProps {
  play: Play;
  sceneIndex: number;
  view: CourtView;
}

export function OutOfViewChips({
  play,
  sceneIndex,
  view,
}: OutOfViewChipsProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { tokens } = getItem(play.scenes, sceneIndex);
  const hiddenTokenCount = getViewPositions(getResolvedScene(play, sceneIndex), view).filter(
    (position, index) => !isTokenVisible(getItem(tokens, index).kind, position, view),
  ).length;
  if (hiddenTokenCount === 0) return null;

  return (
    <View className="absolute bottom-0 items-center self-center">
      {isViewedHalfEmpty(play) && (
        <Chip
          isSelected
          icon="swap-vertical"
          label="Move the play here"
          onPress={() => dispatch(editPlay(moveToOtherHalf))}
        />
      )}
      <Chip
        icon="arrow-expand-vertical"
        label={`${hiddenTokenCount} out of view`}
        accessibilityLabel={`${hiddenTokenCount} out of view. Show the full court`}
        onPress={() => dispatch(viewChanged({ playId: play.id, courtSide: 'FULL' }))}
      />
    </View>
  );
}
