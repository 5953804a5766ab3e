import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactFontScale } from '@/components/ui/Text';

const MIN_BOTTOM_PADDING = 12;

/** Holds a screen's main actions at its bottom edge, above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-divider bg-background px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <CompactFontScale>{children}</CompactFontScale>
    </View>
  );
}
