import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** Drawn 32 pt high, inside a 44 pt touch target. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const colour = isSelected ? 'card' : 'foreground';
  const stateClassName = isSelected ? 'border-brand bg-brand' : 'border-input-outline bg-card';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1 rounded-full border px-3 ${stateClassName}`}
      >
        {icon && <Icon name={icon} size={16} colour={colour} />}
        <Text
          weight="medium"
          colour={colour}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
