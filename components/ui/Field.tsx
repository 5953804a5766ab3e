import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string | null;
  /** Shown below the control while there is no error. */
  hint?: string;
  className?: string;
}

/** Lays out a form control with its label above it, and its error or hint below it. */
export function Field({
  label,
  error,
  hint,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="footnote" weight="medium" colour="foreground-secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="footnote" weight="medium" colour="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="footnote" colour="foreground-secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
