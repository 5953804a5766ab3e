import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';

interface Choice {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
}

interface ChipRowProps {
  /** What a screen reader calls the group. */
  label: string;
  choices: Choice[];
  /** A row with no icon stretches its chips to its width. */
  icon?: IconName;
  isNarrow: boolean;
}

/** One choice of several, in a row that scrolls. */
export function ChipRow({ label, choices, icon, isNarrow }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className="h-11 grow-0"
      contentContainerClassName={`grow items-center ${isNarrow ? 'pl-1.5' : 'px-3.5'}`}
    >
      {icon && (
        <View className="mr-1">
          <Icon name={icon} size={20} colour="dark-foreground-secondary" />
        </View>
      )}
      {choices.map((choice, index) => (
        <Pressable
          key={index}
          role="radio"
          aria-label={choice.accessibilityLabel ?? choice.label}
          aria-checked={choice.isSelected}
          onPress={() => choice.onPress()}
          className={`h-11 max-w-48 px-0.5 py-1 active:opacity-60 ${icon ? '' : 'grow'} ${isNarrow ? 'min-w-11' : 'min-w-14'}`}
        >
          <View
            className={`flex-1 items-center justify-center rounded-full px-3 ${choice.isSelected ? 'bg-card' : 'bg-dark-control'}`}
          >
            <Text
              variant="label"
              colour={choice.isSelected ? 'foreground' : 'card'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {choice.label}
            </Text>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}
