import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { GamesScreen } from '@/app/games/GamesScreen';
import { PlaybookScreen } from '@/app/playbook/PlaybookScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { SquadsScreen } from '@/app/squads/SquadsScreen';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colours, fontFamilies, typeScale } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Playbook: 'strategy',
  Squads: 'account-group',
  Games: 'calendar-month',
  Settings: 'cog',
};

function getTabOptions(tabName: keyof TabParamList): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarButtonTestID: `tab-${tabName}`,
    tabBarActiveTintColor: colours.brand,
    tabBarInactiveTintColor: colours['foreground-secondary'],
    tabBarIconStyle: { height: 24 },
    tabBarLabelStyle: {
      fontFamily: fontFamilies.semibold,
      fontWeight: 'normal',
      fontSize: typeScale.caption[0],
      lineHeight: typeScale.caption[1],
    },
    tabBarAllowFontScaling: false,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={TAB_ICONS[tabName]}
        size={24}
        colour={focused ? 'brand' : 'foreground-secondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { device } = useServices();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => getTabOptions(route.name)}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenListeners={({ navigation }) => ({
        tabPress: (): void => {
          if (!navigation.isFocused()) device.playLightHaptic();
        },
      })}
    >
      <Tab.Screen name="Playbook" component={PlaybookScreen} />
      <Tab.Screen name="Squads" component={SquadsScreen} />
      <Tab.Screen name="Games" component={GamesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
