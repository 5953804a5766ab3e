import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';

/** One line of text that grows no more than the grid's fixed row height does. */
export function GridText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...props} />;
}
