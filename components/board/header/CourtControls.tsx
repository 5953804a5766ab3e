import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionsSheet } from '@/components/shared/OptionsSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { createCourtView } from '@/domain/court/courtView';
import { FORMAT_OPTIONS } from '@/domain/format';
import { addToken } from '@/domain/play/tokenEdits';
import type { CourtSide, Play, TokenKind } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { changeFormat } from '@/store/board/changeFormat';
import { editPlay } from '@/store/board/editThunks';

const SIDE_OPTIONS: { value: CourtSide; label: string }[] = [
  { value: 'LEFT', label: 'Left' },
  { value: 'FULL', label: 'Full' },
  { value: 'RIGHT', label: 'Right' },
];

type CourtControlsProps = Pick<Play, 'format' | 'courtSide'>;

/** The format toggle, the side selector and Add. */
export const CourtControls = memo(function CourtControls({
  format,
  courtSide,
}: CourtControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  function handleAdd(kind: TokenKind): void {
    dispatch(
      editPlay((play, sceneIndex) =>
        addToken(play, sceneIndex, kind, createCourtView(play).centre),
      ),
    );
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1 flex-row gap-1.5">
        <ToggleGroup
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={(nextFormat) => dispatch(changeFormat(nextFormat))}
          className="max-w-[120px] shrink grow-[2]"
        />
        {format === 'FIVE' && (
          <ToggleGroup
            label="Court side"
            options={SIDE_OPTIONS}
            value={courtSide}
            onChange={(side) => dispatch(editPlay((play) => ({ ...play, courtSide: side })))}
            className="max-w-[184px] shrink grow-[3]"
          />
        )}
      </View>
      <IconButton
        icon="account-plus-outline"
        label="Add to court"
        variant="soft"
        onPress={() => setIsAddSheetOpen(true)}
      />
      <OptionsSheet
        isOpen={isAddSheetOpen}
        title="Add to court"
        onClose={() => setIsAddSheetOpen(false)}
        options={[
          { icon: 'numeric-1-circle', label: 'Attacker', onPress: () => handleAdd('OFFENCE') },
          { icon: 'close-circle-outline', label: 'Defender', onPress: () => handleAdd('DEFENCE') },
          {
            icon: 'basketball',
            label: 'Ball',
            onPress: () => handleAdd('BALL'),
          },
        ]}
      />
    </View>
  );
});
