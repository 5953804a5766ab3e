import type { ComponentProps, ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/ui/Button';
import type { BillingFailure } from '@/services/billing/billing';

import { usePaywall } from './usePaywall';

const BANNERS: Record<BillingFailure['kind'], ComponentProps<typeof Banner>> = {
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
  signInCancelled: {
    tone: 'info',
    message: 'Restore cancelled. Sign in to the store to restore Pro.',
  },
};

/** The Buy and Restore buttons, below the outcome of the last store request. */
export function PaywallActions(): ReactElement {
  const { price, activeRequest, failure, reloadPrice, sendStoreRequest } = usePaywall();

  return (
    <>
      {failure && <Banner {...BANNERS[failure.kind]} />}
      <ButtonRow>
        {price?.ok === false ? (
          <Button
            label="Try again"
            icon="refresh"
            isDisabled={activeRequest === 'restore'}
            onPress={reloadPrice}
            className="grow basis-64"
          />
        ) : (
          <Button
            label={price ? `Buy Pro · ${price.value}` : 'Loading price…'}
            isLoading={price === null || activeRequest === 'buy'}
            isDisabled={activeRequest === 'restore'}
            onPress={() => void sendStoreRequest('buy')}
            className="grow basis-64"
          />
        )}
        <Button
          label="Restore purchase"
          variant="text"
          isLoading={activeRequest === 'restore'}
          isDisabled={activeRequest === 'buy'}
          onPress={() => void sendStoreRequest('restore')}
          className="grow basis-64"
        />
      </ButtonRow>
    </>
  );
}
