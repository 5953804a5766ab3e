import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const TOPICS: { icon: IconName; title: string; paragraphs: string[] }[] = [
  {
    icon: 'link-variant',
    title: 'When you share a play or collection',
    paragraphs: [
      "Its name, court, drawings and notes go to Pindown's server, with each player's number, position and colour. Players' names go only if you choose to show them.",
      'With numbers only, the names in the play and in your squads are also taken out of notes, text and titles.',
      'Anyone with the link can watch it and save a copy, until you stop sharing or delete it. A copy that they have saved stays theirs.',
      "A collection's link holds its own copies of its plays. Settings lists every link, under Shared links.",
    ],
  },
  {
    icon: 'cloud-upload-outline',
    title: 'When you back up',
    paragraphs: [
      "All your plays, squads and games go to Pindown's server, with players' names and merit ratings, and the keys that let you change your shared links. The backup isn't end-to-end encrypted.",
      'Anyone with your backup code can read it, until you delete the cloud backup.',
    ],
  },
  {
    icon: 'file-pdf-box',
    title: 'When you send a picture, GIF or PDF',
    paragraphs: ['It is made on this phone, and goes only where you send it.'],
  },
  {
    icon: 'star-outline',
    title: 'When Pindown checks for Pro',
    paragraphs: [
      'Each time you open Pindown, it asks your app store whether you own Pro. The store handles the purchase, and Pindown never sees your name or payment details.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <DetailHeader title="Privacy" />
      <ScreenScrollView hasBottomInset>
        <Text role="heading" variant="heading-md" className="pt-2">
          No account, no ads, no tracking
        </Text>
        <Text variant="body" colour="foreground-secondary">
          Your plays, squads and games stay on this phone until you share them or back them up.
        </Text>

        <SectionTitle title="What leaves this phone" />
        <Card hasDividers>
          {TOPICS.map(({ icon, title, paragraphs }) => (
            <View key={title} className="flex-row gap-3 p-3">
              <View className="h-9 w-9 items-center justify-center rounded-control bg-brand-soft">
                <Icon name={icon} size={20} colour="brand" />
              </View>
              <View className="flex-1 gap-1.5 py-1.5">
                <Text role="heading" variant="heading-sm">
                  {title}
                </Text>
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph} colour="foreground-secondary">
                    {paragraph}
                  </Text>
                ))}
              </View>
            </View>
          ))}
        </Card>
        <Text variant="footnote" colour="foreground-secondary" className="px-1">
          Pindown’s server uses your internet address only to limit abuse. Its logs hold no
          addresses, codes or content.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
