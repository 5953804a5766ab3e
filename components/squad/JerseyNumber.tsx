import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { getContrastColour } from '@/domain/contrast';

interface JerseyNumberProps {
  number: number | null;
  /** A #rrggbb fill. */
  colour: string;
}

export function JerseyNumber({ number, colour }: JerseyNumberProps): ReactElement {
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full"
      style={{ backgroundColor: colour }}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ color: getContrastColour(colour) }}
      >
        {number ?? '?'}
      </Text>
    </View>
  );
}
