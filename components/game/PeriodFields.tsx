import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import type { PeriodSettings } from '@/domain/game/gameSettings';
import { MAX_BLOCK_COUNT, MAX_PERIOD_COUNT, MAX_PERIOD_MINUTES } from '@/domain/limits';
import { formatMinutes } from '@/domain/rotation/minutes';

interface PeriodFieldsProps {
  settings: PeriodSettings;
  onChange: (changes: Partial<PeriodSettings>) => void;
}

export function PeriodFields({ settings, onChange }: PeriodFieldsProps): ReactElement {
  return (
    <View className="gap-2">
      <Stepper
        label="Periods"
        value={settings.periods}
        min={1}
        max={MAX_PERIOD_COUNT}
        onChange={(periods) => onChange({ periods })}
      />
      <Stepper
        label="Minutes per period"
        value={settings.periodMinutes}
        min={1}
        max={MAX_PERIOD_MINUTES}
        onChange={(periodMinutes) => onChange({ periodMinutes })}
      />
      <Stepper
        label="Blocks per period"
        value={settings.blockCount}
        min={1}
        max={MAX_BLOCK_COUNT}
        onChange={(blockCount) => onChange({ blockCount })}
      />
      <Text variant="footnote" colour="foreground-secondary">
        Each block has its own lineup: subs every{' '}
        {formatMinutes(settings.periodMinutes / settings.blockCount)} min.
      </Text>
    </View>
  );
}
