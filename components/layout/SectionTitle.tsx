import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface SectionTitleProps {
  title: string;
  /** Shown at the end of the row, such as a count. */
  detail?: string;
}

export function SectionTitle({ title, detail }: SectionTitleProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-2">
      <Text role="heading" variant="overline" colour="foreground-secondary">
        {title}
      </Text>
      {detail ? <Text colour="foreground-secondary">{detail}</Text> : null}
    </View>
  );
}
