import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { GamePlanScreen } from '@/app/games/GamePlanScreen';
import { SeasonScreen } from '@/app/games/SeasonScreen';
import { BoardScreen } from '@/app/playbook/BoardScreen';
import { CollectionPlaysScreen } from '@/app/playbook/CollectionPlaysScreen';
import { CollectionScreen } from '@/app/playbook/CollectionScreen';
import { HuddleScreen } from '@/app/playbook/HuddleScreen';
import { SaveCopyScreen } from '@/app/playbook/SaveCopyScreen';
import { StarterPlayScreen } from '@/app/playbook/StarterPlayScreen';
import { PaywallScreen } from '@/app/settings/PaywallScreen';
import { PrivacyScreen } from '@/app/settings/PrivacyScreen';
import { SharedLinksScreen } from '@/app/settings/SharedLinksScreen';
import { RosterPasteScreen } from '@/app/squads/RosterPasteScreen';
import { SquadEditScreen } from '@/app/squads/SquadEditScreen';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { useBlockTouches } from '@/components/ui/TouchBlocker';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** iOS 26 goes back on a swipe anywhere, which competes with a scrubber or a swipeable row. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** No screen is presented as a native modal, which would cover sheets, dialogs and notices. */
export function RootNavigator(): ReactElement {
  const blockTouches = useBlockTouches();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ blur: blockTouches, beforeRemove: blockTouches }}
      screenLayout={({ children, navigation, route }) => (
        <ErrorBoundary onBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
          {children}
        </ErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* A stroke on the court can start at the edge of the screen. */}
      <Stack.Screen name="Board" component={BoardScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen
        name="Huddle"
        component={HuddleScreen}
        options={{ gestureEnabled: false, animation: 'fade' }}
      />
      <Stack.Screen name="StarterPlay" component={StarterPlayScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="Collection" component={CollectionScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="CollectionPlays" component={CollectionPlaysScreen} />
      <Stack.Screen name="SaveCopy" component={SaveCopyScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="SquadEdit" component={SquadEditScreen} />
      <Stack.Screen name="RosterPaste" component={RosterPasteScreen} />
      <Stack.Screen name="GamePlan" component={GamePlanScreen} />
      <Stack.Screen name="Season" component={SeasonScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="SharedLinks" component={SharedLinksScreen} />
    </Stack.Navigator>
  );
}
