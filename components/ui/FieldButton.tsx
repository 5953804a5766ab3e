import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FieldButtonProps {
  /** What a screen reader announces before `valueText`. */
  label: string;
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** A form control that shows its value and opens a picker. */
export function FieldButton({
  label,
  valueText,
  icon = 'chevron-down',
  onPress,
}: FieldButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center justify-between gap-1 rounded-control border border-input-outline bg-card pl-3 pr-2.5 active:opacity-60"
    >
      <Text variant="body" numberOfLines={1} className="shrink">
        {valueText}
      </Text>
      <Icon name={icon} size={20} />
    </Pressable>
  );
}
