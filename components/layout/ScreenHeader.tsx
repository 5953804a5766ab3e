import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CompactFontScale, Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';

interface ScreenHeaderProps {
  title: string;
  /** The trailing actions, which wrap below the title when both do not fit. */
  children?: ReactNode;
}

/** The header of a tab. */
export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-3 pt-2">
      <Text role="heading" variant="heading-lg" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </Text>
      <View className="min-h-11 flex-row items-center gap-1">
        <CompactFontScale>{children}</CompactFontScale>
      </View>
    </View>
  );
}
