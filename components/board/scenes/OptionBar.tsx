import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { selectCurrentOption } from '@/store/board/boardSelectors';
import { sheetOpened } from '@/store/board/boardSlice';
import { showOption, startOption } from '@/store/board/sceneThunks';

/** A tap shows an option, and a tap on the option in view edits it. */
export const OptionBar = memo(function OptionBar({ options }: Pick<Play, 'options'>): ReactElement {
  const dispatch = useAppDispatch();
  const runGatedAction = useProGate();
  const currentOption = useAppSelector(selectCurrentOption);

  return (
    <View className="flex-row items-center">
      <Icon name="source-branch" size={20} colour="foreground-secondary" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="ml-1.5 shrink grow-0"
        contentContainerClassName="gap-1.5"
      >
        {options.map(({ id, name }) =>
          id === currentOption?.id ? (
            <Chip
              key={id}
              isSelected
              icon="pencil-outline"
              label={name}
              accessibilityLabel={`Edit ${name}`}
              onPress={() => dispatch(sheetOpened({ kind: 'option', optionId: id }))}
            />
          ) : (
            <Chip key={id} label={name} onPress={() => dispatch(showOption(id))} />
          ),
        )}
      </ScrollView>
      <IconButton
        icon="plus"
        label="Add option"
        colour="brand"
        onPress={() => runGatedAction({ type: 'addOption' }, () => dispatch(startOption()))}
      />
    </View>
  );
});
