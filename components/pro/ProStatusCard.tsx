import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListItem } from '@/components/shared/ListItem';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectIsPro, selectIsPurchasePending } from '@/store/entitlement/entitlementSlice';

export function ProStatusCard(): ReactElement {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const isPurchasePending = useAppSelector(selectIsPurchasePending);

  return (
    <Card>
      {isPro ? (
        <ListItem
          icon="star-outline"
          title="Pindown Pro"
          subtitle="Multi-scene plays, links and exports"
          trailing={<Badge label="Active" tone="success" />}
        />
      ) : (
        <ListItem
          icon="star-outline"
          title="Get Pindown Pro"
          subtitle={
            isPurchasePending
              ? 'Your purchase is waiting for approval'
              : 'Unlock multi-scene plays, links and exports'
          }
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}
