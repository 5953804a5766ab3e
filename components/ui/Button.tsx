import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colours, type ColourName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { getPressableClassName } from './pressableClassName';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-brand px-4', colour: 'card' },
  secondary: { className: 'border border-input-outline bg-card px-4', colour: 'brand' },
  text: { className: 'px-2', colour: 'brand' },
  danger: { className: 'bg-danger px-4', colour: 'card' },
  'danger-secondary': { className: 'border border-input-outline bg-card px-4', colour: 'danger' },
  'danger-text': { className: 'px-2', colour: 'danger' },
} satisfies Record<string, { className: string; colour: ColourName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colour, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center justify-center gap-1.5 rounded-control py-2 ${variantClassName} ${getPressableClassName(isDisabled)} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colours[colour]} />}
      {!isLoading && icon && <Icon name={icon} size={20} colour={colour} />}
      <Text variant="label" colour={colour} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
