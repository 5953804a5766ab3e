import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import type { CourtSide, Play } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { placementKindSelected } from '@/store/board/boardSlice';
import { viewChanged } from '@/store/plays/playsSlice';

import { FormatToggle } from './FormatToggle';

const SIDE_OPTIONS: { value: CourtSide; label: string }[] = [
  { value: 'LEFT', label: 'Left' },
  { value: 'FULL', label: 'Full' },
  { value: 'RIGHT', label: 'Right' },
];

export interface CourtControlsProps extends Pick<Play, 'format' | 'courtSide'> {
  playId: string;
}

/** The format toggle, the side selector and Add to court. */
export function CourtControls({ playId, format, courtSide }: CourtControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const isPlacing = useAppSelector((state) => state.board.placementKind !== null);

  return (
    <>
      <View className="flex-1 flex-row gap-1.5">
        <FormatToggle format={format} />
        {format === 'FIVE' && (
          <ToggleGroup
            label="Court side"
            options={SIDE_OPTIONS}
            value={courtSide}
            onChange={(side) => dispatch(viewChanged({ playId, courtSide: side }))}
            className="max-w-[184px] shrink grow-[3]"
          />
        )}
      </View>
      <IconButton
        icon={isPlacing ? 'account-plus' : 'account-plus-outline'}
        label="Add to court"
        variant="soft"
        onPress={() => dispatch(placementKindSelected(isPlacing ? null : 'OFFENCE'))}
      />
    </>
  );
}
