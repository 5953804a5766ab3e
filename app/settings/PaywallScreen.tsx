import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PaywallActions } from '@/components/pro/PaywallActions';
import { ProBenefits } from '@/components/pro/ProBenefits';
import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { notifications } = useServices();
  const isPro = useAppSelector(selectIsPro);

  // Covers a purchase, a restore, and a pending purchase that is approved while the screen is open.
  useEffect(() => {
    if (!isPro) return;
    notifications.showNotice({ kind: 'success', title: 'Pindown Pro is active' });
    navigation.goBack();
  }, [isPro, navigation, notifications]);

  return (
    <Screen>
      <View className="items-end pr-1.5">
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      </View>
      <ScreenScrollView>
        <ProBenefits />
      </ScreenScrollView>
      <ScreenFooter>
        <PaywallActions />
      </ScreenFooter>
    </Screen>
  );
}
