import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colours, type ColourName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { getPressableClassName } from './pressableClassName';

const VARIANTS = {
  plain: { className: '', colour: 'foreground' },
  soft: { className: 'bg-brand-soft', colour: 'brand' },
  control: { className: 'bg-control', colour: 'foreground' },
} satisfies Record<string, { className: string; colour: ColourName }>;

interface IconButtonProps {
  icon: IconName;
  iconSize?: number;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  colour?: ColourName;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
}

export function IconButton({
  icon,
  iconSize = 24,
  label,
  onPress,
  variant = 'plain',
  colour = VARIANTS[variant].colour,
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-control ${VARIANTS[variant].className} ${getPressableClassName(isDisabled)}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        <Icon name={icon} size={iconSize} colour={colour} />
      )}
    </Pressable>
  );
}
