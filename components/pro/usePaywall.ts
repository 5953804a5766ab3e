import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import type { BillingFailure, BillingResult } from '@/services/billing/billing';
import { selectIsPurchasePending } from '@/store/entitlement/entitlementSlice';
import { buyPro, restorePro } from '@/store/entitlement/entitlementThunks';

type StoreRequest = 'buy' | 'restore';

interface Paywall {
  /** Null while the price loads. */
  price: BillingResult<string> | null;
  activeRequest: StoreRequest | null;
  /** Why Pro is still off, if a request has said. */
  failure: BillingFailure | null;
  reloadPrice: () => void;
  sendStoreRequest: (request: StoreRequest) => Promise<void>;
}

export function usePaywall(): Paywall {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const isPurchasePending = useAppSelector(selectIsPurchasePending);
  const [price, setPrice] = useState<BillingResult<string> | null>(null);
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [requestFailure, setRequestFailure] = useState<BillingFailure | null>(null);

  useEffect(() => {
    if (price === null) void billing.getPrice().then(setPrice);
  }, [billing, price]);

  function reloadPrice(): void {
    setRequestFailure(null);
    setPrice(null);
  }

  async function sendStoreRequest(request: StoreRequest): Promise<void> {
    setRequestFailure(null);
    setActiveRequest(request);
    const result = await dispatch(request === 'buy' ? buyPro() : restorePro());
    setActiveRequest(null);
    if (!result.ok) setRequestFailure(result.failure);
  }

  function getFailure(): BillingFailure | null {
    if (requestFailure) return requestFailure;
    if (isPurchasePending) return { kind: 'pending' };
    return price?.ok === false ? price.failure : null;
  }

  return { price, activeRequest, failure: getFailure(), reloadPrice, sendStoreRequest };
}
