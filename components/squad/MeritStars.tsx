import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { MAX_MERIT } from '@/domain/limits';

const MERIT_VALUES = Array.from({ length: MAX_MERIT }, (_, index) => index + 1);

export function MeritStars({ merit }: { merit: number }): ReactElement {
  return (
    <View className="flex-row">
      {MERIT_VALUES.map((value) => (
        <Icon key={value} name="star" size={15} colour={value <= merit ? 'ball' : 'divider'} />
      ))}
    </View>
  );
}

interface MeritFieldProps {
  merit: number;
  onChange: (merit: number) => void;
}

export function MeritField({ merit, onChange }: MeritFieldProps): ReactElement {
  return (
    <Field label="Merit (only used by Pick by merit)">
      <View role="radiogroup" aria-label="Merit" className="-ml-2 flex-row">
        {MERIT_VALUES.map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-label={`Merit ${value} of ${MAX_MERIT}`}
            aria-checked={value === merit}
            onPress={() => onChange(value)}
            className="h-11 w-11 items-center justify-center active:opacity-60"
          >
            <Icon
              name={value <= merit ? 'star' : 'star-outline'}
              size={32}
              colour={value <= merit ? 'ball' : 'input-outline'}
            />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
