import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Sets buttons side by side, and stacks them when their labels do not fit. Give each `grow`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
