import type { ReactElement } from 'react';
import { Switch as NativeSwitch, Pressable, View } from 'react-native';

import { colours } from '@/constants/theme';

interface SwitchProps {
  /** What a screen reader announces. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The platform's switch is about 30 pt high, so a 44 pt target around it takes the touches. */
export function Switch({ label, value, onChange, isDisabled = false }: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <View aria-hidden className="pointer-events-none">
        <NativeSwitch
          value={value}
          disabled={isDisabled}
          thumbColor={colours.card}
          trackColor={{ false: colours['input-outline'], true: colours.brand }}
          ios_backgroundColor={colours['input-outline']}
        />
      </View>
    </Pressable>
  );
}
