import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** Lifts the width limit that keeps lists and forms readable on a tablet. */
  isFullWidth?: boolean;
}

/** Applies the top and side insets. The tab bar or the screen's footer applies the bottom one. */
export function Screen({ children, isFullWidth = false }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className={`w-full flex-1 ${isFullWidth ? '' : 'max-w-content'}`}>{children}</View>
    </View>
  );
}
