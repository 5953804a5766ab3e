import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { CompactFontScale, Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';

interface DetailHeaderProps {
  title: string | ReactElement;
  /** Replaces going back to the previous screen. */
  onBack?: () => void;
  /** The trailing actions. */
  children?: ReactNode;
}

/** The header of a screen that is pushed over the tabs. */
export function DetailHeader({ title, onBack, children }: DetailHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="min-h-12 flex-row items-center pr-1.5">
      <IconButton
        icon="chevron-left"
        iconSize={30}
        label="Back"
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <CompactFontScale>{children}</CompactFontScale>
    </View>
  );
}
