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
          subtitle="Scene by scene, with an option for each read"
        />
        <ListItem
          icon="book-open-variant"
          title="Every starter play"
          subtitle="Add any of them, and make it your own"
        />
        <ListItem
          icon="link-variant"
          title="Share links"
          subtitle="A play or a whole collection, in any browser"
        />
        <ListItem
          icon="file-image-outline"
          title="Pictures, GIFs and PDFs"
          subtitle="For the team chat, or a call sheet for the bench"
        />
      </Card>
      <Text colour="foreground-secondary" className="text-center">
        One payment. No account, no ads, no tracking.
      </Text>
    </View>
  );
}
