import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { colours } from '@/constants/theme';

interface SwitchProps {
  /** What a screen reader announces. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled = false }: SwitchProps): ReactElement {
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={8}
      thumbColor={colours.card}
      trackColor={{ false: colours['input-outline'], true: colours.brand }}
      ios_backgroundColor={colours['input-outline']}
    />
  );
}
