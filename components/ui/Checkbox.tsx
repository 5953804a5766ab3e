import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { getPressableClassName } from './pressableClassName';

interface CheckboxProps {
  /** What a screen reader announces. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  /** Shown beside the box, inside the touch target. */
  children?: ReactNode;
  className?: string;
}

/** The box alone, for a control that has the checkbox role itself. */
export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const className = isChecked ? 'border-brand bg-brand' : 'border-foreground-secondary bg-card';
  return (
    <View className={`mx-2.5 h-6 w-6 items-center justify-center rounded-md border-2 ${className}`}>
      {isChecked && <Icon name="check" size={18} colour="card" />}
    </View>
  );
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isDisabled = false,
  children,
  className = '',
}: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={`min-h-11 flex-row items-center ${getPressableClassName(isDisabled)} ${className}`}
    >
      <CheckboxIndicator isChecked={isChecked} />
      {children}
    </Pressable>
  );
}
