import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';

import { Text } from './Text';

interface SectionTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the sections of one screen. */
export function SectionTabs<Value extends string>({
  options,
  value,
  onChange,
}: SectionTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" className="mx-4 flex-row border-b border-divider">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`-mb-px min-h-11 shrink grow justify-center border-b-2 px-1 active:opacity-60 ${isSelected ? 'border-brand' : 'border-transparent'}`}
          >
            <Text
              variant="label"
              colour={isSelected ? 'brand' : 'foreground-secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
