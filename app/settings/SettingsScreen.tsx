import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { ProStatusCard } from '@/components/pro/ProStatusCard';
import { BackupSection } from '@/components/settings/BackupSection';
import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <SectionTitle title="Pro" />
        <ProStatusCard />

        <SectionTitle title="Backup" />
        <BackupSection />

        <SectionTitle title="Sharing" />
        <Card>
          <ListItem
            icon="link-variant"
            title="Shared links"
            subtitle="See and stop every link"
            onPress={() => navigation.navigate('SharedLinks')}
          />
        </Card>

        <SectionTitle title="About" />
        <Card>
          <ListItem
            icon="shield-check-outline"
            title="Privacy"
            subtitle="What leaves this phone, and when"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <Text variant="footnote" colour="foreground-secondary" className="pt-2 text-center">
          Pindown {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
