import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { QrCode } from './QrCode';

interface LinkSummaryProps {
  url: string;
  isUpToDate: boolean;
}

export function LinkSummary({ url, isUpToDate }: LinkSummaryProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={`items-center gap-4 pb-1 ${isLargeText ? '' : 'flex-row'}`}>
      <QrCode url={url} />
      <View className={`items-start gap-2 ${isLargeText ? 'self-stretch' : 'flex-1'}`}>
        {isUpToDate ? (
          <Badge label="Link is up to date" tone="success" />
        ) : (
          <Badge label="Edited since sharing" tone="warning" />
        )}
        <Text colour="foreground-secondary">
          {isUpToDate
            ? 'Anyone with the link can watch it in a browser. No app needed.'
            : 'The link shows the play as it was when you last shared it.'}
        </Text>
        <Text weight="semibold" className="max-w-full">
          {url.replace(/^https?:\/\//, '')}
        </Text>
      </View>
    </View>
  );
}
