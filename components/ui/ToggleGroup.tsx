import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';

import { Text } from './Text';

interface ToggleGroupProps<Value> {
  /** What a screen reader announces for the group. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function ToggleGroup<Value>({
  label,
  options,
  value,
  onChange,
  className = '',
}: ToggleGroupProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-[10px] bg-control ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const stateClassName = isSelected ? 'border-divider bg-card' : 'border-transparent';
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            className="min-h-11 min-w-11 shrink grow p-[3px] active:opacity-60"
          >
            <View className={`grow justify-center rounded-control border px-0.5 ${stateClassName}`}>
              <Text
                weight="semibold"
                colour={isSelected ? 'foreground' : 'foreground-secondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
