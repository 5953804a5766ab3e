import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/storeHooks';
import {
  buyPro,
  fetchProPrice,
  restorePro,
  type BuyOutcome,
  type RestoreOutcome,
} from '@/store/entitlement/entitlementThunks';

type Price = { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; text: string };

/** The store request in flight, or the outcome of the last one. */
export type PurchaseStatus = 'idle' | 'buying' | 'restoring' | BuyOutcome | RestoreOutcome;

interface Paywall {
  price: Price;
  purchaseStatus: PurchaseStatus;
  reloadPrice: () => void;
  startPurchase: () => void;
  startRestore: () => void;
}

export function usePaywall(): Paywall {
  const dispatch = useAppDispatch();
  const [price, setPrice] = useState<Price>({ status: 'loading' });
  const [purchaseStatus, setPurchaseStatus] = useState<PurchaseStatus>('idle');

  useEffect(() => {
    if (price.status !== 'loading') return;
    void dispatch(fetchProPrice()).then((text) =>
      setPrice(text === null ? { status: 'failed' } : { status: 'loaded', text }),
    );
  }, [dispatch, price.status]);

  function reloadPrice(): void {
    setPurchaseStatus('idle');
    setPrice({ status: 'loading' });
  }

  function startPurchase(): void {
    setPurchaseStatus('buying');
    void dispatch(buyPro()).then(setPurchaseStatus);
  }

  function startRestore(): void {
    setPurchaseStatus('restoring');
    void dispatch(restorePro()).then(setPurchaseStatus);
  }

  return { price, purchaseStatus, reloadPrice, startPurchase, startRestore };
}
