import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className="flex-row justify-between gap-2">
        <Text variant="footnote" weight="medium" colour="foreground-secondary" className="shrink">
          {label}
        </Text>
        <Text variant="footnote" weight="medium" colour="foreground-secondary">
          {percent}%
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-brand-soft">
        <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
