import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { PaywallIllustration } from './PaywallIllustration';

export function ProBenefits(): ReactElement {
  return (
    <View className="gap-3.5">
      <PaywallIllustration />
      <View className="gap-1">
        <Text role="heading" variant="heading-lg">
          Pindown Pro
        </Text>
        <Text variant="body" colour="foreground-secondary">
          Show the whole play, then put it in every player’s pocket.
        </Text>
      </View>
      <Card hasDividers>
        <ListItem
          icon="animation-play-outline"
          title="Multi-scene plays"
          subtitle="Build a play step by step and replay it"
        />
        <ListItem
          icon="link-variant"
          title="Share links"
          subtitle="Open in any browser, no app needed"
        />
        <ListItem
          icon="file-pdf-box"
          title="Printable playbook"
          subtitle="One play or all of them, as a PDF"
        />
      </Card>
      <Text colour="foreground-secondary" className="text-center">
        One payment. No account, no ads, no tracking.
      </Text>
    </View>
  );
}
