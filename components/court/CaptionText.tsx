import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colours, fontFamilies } from '@/constants/theme';
import type { Caption } from '@/domain/captions/caption';

import { type Tone, TONE_COLOURS } from './tones';

interface CaptionTextProps extends Omit<ComponentProps<typeof Text>, 'children' | 'colour'> {
  caption: Caption;
  tone?: Tone;
}

/** Shows players in bold, and dims the actions that are not happening now. */
export function CaptionText({
  caption,
  tone = 'light',
  ...textProps
}: CaptionTextProps): ReactElement {
  const { foreground, secondary } = TONE_COLOURS[tone];
  return (
    <Text colour={foreground} {...textProps}>
      {caption.map(({ text, isBold, isDimmed }, index) =>
        isBold || isDimmed ? (
          <NativeText
            key={index}
            cssInterop={false}
            style={[
              isBold && { fontFamily: fontFamilies.bold },
              isDimmed && { color: colours[secondary] },
            ]}
          >
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
