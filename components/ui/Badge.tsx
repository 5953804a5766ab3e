import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColourName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  brand: { className: 'bg-brand-soft', colour: 'brand' },
  warning: { className: 'bg-warning-soft', colour: 'warning' },
  success: { className: 'bg-success-soft', colour: 'success' },
  neutral: { className: 'bg-control', colour: 'foreground-secondary' },
} satisfies Record<string, { className: string; colour: ColourName }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Badge({ label, tone = 'brand', icon }: BadgeProps): ReactElement {
  const { className, colour } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-[9px] py-[3px] ${className}`}>
      {icon && <Icon name={icon} size={13} colour={colour} />}
      <Text variant="footnote" weight="semibold" colour={colour}>
        {label}
      </Text>
    </View>
  );
}
