import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ChipBarProps {
  title: string;
  isWarning?: boolean;
  /** Puts `buttons` beside the chips, and not beside the title. */
  isCompact: boolean;
  buttons: ReactNode;
  /** The row returns to its first chip when this changes. */
  rowKey?: unknown;
  children: ReactElement[];
}

/** A title above a scrolling row of chips. */
export function ChipBar({
  title,
  isWarning = false,
  isCompact,
  buttons,
  rowKey,
  children: chips,
}: ChipBarProps): ReactElement {
  const rowRef = useRef<ScrollView>(null);
  useEffect(() => rowRef.current?.scrollTo({ x: 0, animated: false }), [rowKey]);
  useAnnouncement(title);
  const hasSmallTitle = isCompact && chips.length > 0;

  return (
    <Card className="flex-1 justify-center">
      <View className={`flex-row items-center pl-3 ${hasSmallTitle ? '-mb-0.5 pt-1' : ''}`}>
        <Text
          variant={hasSmallTitle ? 'footnote' : 'label'}
          weight="semibold"
          colour={isWarning ? 'warning' : 'foreground'}
          numberOfLines={hasSmallTitle ? 1 : 2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </Text>
        {!hasSmallTitle && buttons}
      </View>
      {chips.length > 0 && (
        <View className="flex-row items-center">
          <ScrollView
            ref={rowRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-1.5 px-3"
          >
            {chips}
          </ScrollView>
          {hasSmallTitle && buttons}
        </View>
      )}
    </Card>
  );
}
