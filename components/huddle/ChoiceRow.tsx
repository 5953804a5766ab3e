import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { splitIntoChunks } from '@/domain/arrays';

interface Choice {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
}

interface ChoiceRowProps {
  /** What a screen reader calls the group. */
  label: string;
  choices: Choice[];
  /** A row with no icon stretches its chips to its width. */
  icon?: IconName;
  isNarrow: boolean;
  /** Arranges each six chips in two rows. */
  isGrid?: boolean;
}

const GRID_CELL_COUNT = 6;

function DarkChip({ choice, className }: { choice: Choice; className: string }): ReactElement {
  const { label, accessibilityLabel = label, isSelected, onPress } = choice;
  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`h-11 min-w-12 max-w-48 px-0.5 py-1 active:opacity-60 ${className}`}
    >
      <View
        className={`flex-1 items-center justify-center rounded-full px-2.5 ${isSelected ? 'bg-card' : 'bg-dark-control'}`}
      >
        <Text
          variant="label"
          colour={isSelected ? 'foreground' : 'card'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** A grid is narrower than the side panel, so that the edge of the next one shows. */
function ChipGrids({ choices }: { choices: Choice[] }): ReactElement[] {
  return splitIntoChunks(choices, GRID_CELL_COUNT).map((gridChoices, gridIndex) => (
    <View key={gridIndex} className="w-[212px] flex-row flex-wrap self-start">
      {gridChoices.map((choice, index) => (
        <DarkChip key={index} choice={choice} className="w-[70px]" />
      ))}
    </View>
  ));
}

/** One choice of several, in a row that scrolls. */
export function ChoiceRow({
  label,
  choices,
  icon,
  isNarrow,
  isGrid,
}: ChoiceRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className={`grow-0 ${isNarrow ? 'ml-2' : ''}`}
      contentContainerClassName={`grow items-center ${isNarrow ? '' : 'px-3.5'}`}
    >
      {icon && (
        <View className="mr-1">
          <Icon name={icon} size={20} colour="dark-foreground-secondary" />
        </View>
      )}
      {isGrid ? (
        <ChipGrids choices={choices} />
      ) : (
        choices.map((choice, index) => (
          <DarkChip key={index} choice={choice} className={icon ? '' : 'grow'} />
        ))
      )}
    </ScrollView>
  );
}
