import type { ComponentProps, ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/ui/Button';

import { usePaywall, type PurchaseStatus } from './usePaywall';

const BANNERS: Partial<Record<PurchaseStatus, ComponentProps<typeof Banner>>> = {
  pending: {
    tone: 'info',
    title: 'Purchase pending',
    message: 'Pro turns on as soon as the payment is approved.',
  },
  cancelled: { tone: 'info', message: "Purchase cancelled. You weren't charged." },
  refused: {
    tone: 'danger',
    title: 'The store refused the purchase',
    message: 'Check the payment settings of your store account.',
  },
  unreachable: {
    tone: 'danger',
    title: "Can't reach the store",
    message: "Check your connection and that you're signed in to the store.",
  },
  notOwned: {
    tone: 'warning',
    title: 'No purchase to restore',
    message: 'Sign in to the store account that bought Pro.',
  },
};

/** The Buy and Restore buttons, below the outcome of the last store request. */
export function PaywallActions(): ReactElement {
  const { price, purchaseStatus, reloadPrice, startPurchase, startRestore } = usePaywall();
  const hasPriceFailed = price.status === 'failed';
  const banner = BANNERS[purchaseStatus] ?? (hasPriceFailed ? BANNERS.unreachable : undefined);

  return (
    <>
      {banner && <Banner {...banner} />}
      <ButtonRow>
        {hasPriceFailed ? (
          <Button
            label="Try again"
            icon="refresh"
            isDisabled={purchaseStatus === 'restoring'}
            onPress={reloadPrice}
            className="grow basis-64"
          />
        ) : (
          <Button
            label={price.status === 'loaded' ? `Buy Pro · ${price.text}` : 'Loading price…'}
            isLoading={price.status === 'loading' || purchaseStatus === 'buying'}
            isDisabled={purchaseStatus === 'restoring'}
            onPress={startPurchase}
            className="grow basis-64"
          />
        )}
        <Button
          label="Restore purchase"
          variant="text"
          isLoading={purchaseStatus === 'restoring'}
          isDisabled={purchaseStatus === 'buying'}
          onPress={startRestore}
          className="grow basis-64"
        />
      </ButtonRow>
    </>
  );
}
