import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  /** Reserves room for a value in words, so that the buttons stay put as it changes. */
  hasWideValue?: boolean;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  hasWideValue = false,
  onChange,
}: StepperProps): ReactElement {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View className="flex-row items-center gap-1">
      <Text variant="body" weight="medium" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        variant="soft"
        isDisabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <Text
        variant="heading-sm"
        className={`text-center ${hasWideValue ? 'min-w-28' : 'min-w-16'}`}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        variant="soft"
        isDisabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </View>
  );
}
