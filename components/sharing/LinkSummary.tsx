import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { LinkKind } from '@/domain/schemas/link';
import { removeUrlScheme } from '@/domain/sharing/linkAddress';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { describeLinkFailure } from './linkFailureText';
import { QrCode } from './QrCode';
import type { LinkStatus } from './useLinkStatus';

interface LinkSummaryProps {
  url: string;
  kind: LinkKind;
  status: LinkStatus;
}

const AUDIENCE_MESSAGE = 'Anyone with the link can watch it in a browser. No app needed.';

function describeStatus(
  status: LinkStatus,
  kind: LinkKind,
): ComponentProps<typeof Badge> & { message: string } {
  switch (status.kind) {
    case 'checking':
      return { label: 'Checking the link…', tone: 'neutral', message: AUDIENCE_MESSAGE };
    case 'updating':
      return { label: 'Updating the link…', tone: 'neutral', message: AUDIENCE_MESSAGE };
    case 'checkFailed':
      return {
        label: "Can't check the link",
        tone: 'warning',
        message: describeLinkFailure(status.failure, kind),
      };
    case 'checked':
      return status.comparison.isUpToDate
        ? { label: 'Link is up to date', tone: 'success', message: AUDIENCE_MESSAGE }
        : {
            label: 'Differs from this phone',
            tone: 'warning',
            message: `The link shows the ${kind} as it was last shared.`,
          };
  }
}

export function LinkSummary({ url, kind, status }: LinkSummaryProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { message, ...badgeProps } = describeStatus(status, kind);
  return (
    <View className={`items-center gap-4 pb-1 ${isLargeText ? '' : 'flex-row'}`}>
      <QrCode url={url} />
      <View className={`items-start gap-2 ${isLargeText ? 'self-stretch' : 'flex-1'}`}>
        <Badge {...badgeProps} />
        <Text colour="foreground-secondary">{message}</Text>
        <Text weight="semibold" className="max-w-full">
          {removeUrlScheme(url)}
        </Text>
      </View>
    </View>
  );
}
