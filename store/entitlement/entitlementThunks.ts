import type { PurchaseOutcome } from '@/services/billing/billing';
import { flushAutosave } from '@/store/persistence/flushAutosave';
import type { AppThunk } from '@/store/store';

import { entitlementVerified } from './entitlementSlice';

export type BuyOutcome = PurchaseOutcome | 'unreachable';
export type RestoreOutcome = 'restored' | 'notOwned' | 'unreachable';

/** Resolves to the price of Pro, or to null if the store is unreachable. */
export function fetchProPrice(): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, { billing }) => getAnswerOrNull(billing.getPrice());
}

export function buyPro(): AppThunk<Promise<BuyOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const outcome = await getAnswerOrNull(billing.buy());
    if (outcome === 'purchased') await dispatch(grantPro());
    return outcome ?? 'unreachable';
  };
}

export function restorePro(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const ownsPro = await getAnswerOrNull(billing.restore());
    if (ownsPro === null) return 'unreachable';
    if (!ownsPro) return 'notOwned';
    await dispatch(grantPro());
    return 'restored';
  };
}

/** Asks the store whether Pro is owned. Without a definite answer the cached entitlement stays. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const entitlementBefore = getState().entitlement;
    const ownsPro = await getAnswerOrNull(billing.isPro());
    // Closing the payment sheet starts a refresh, whose "no" can arrive after the purchase.
    const isStale = getState().entitlement !== entitlementBefore;

    if (ownsPro === true) {
      await dispatch(grantPro());
    } else if (ownsPro === false && !isStale) {
      dispatch(entitlementVerified({ pro: false, verifiedAt: new Date().toISOString() }));
    }
  };
}

/** Grants Pro when a pending purchase completes. Returns the function that unsubscribes. */
export function watchPurchases(): AppThunk<() => void> {
  return (dispatch, _getState, { billing }) =>
    billing.subscribeToPurchases(() => void dispatch(grantPro()));
}

function grantPro(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    dispatch(entitlementVerified({ pro: true, verifiedAt: new Date().toISOString() }));
    // If either step fails, the purchase stays unfinished until the next `refreshEntitlement`.
    const isSaved = await dispatch(flushAutosave());
    if (isSaved) await getAnswerOrNull(billing.finishPurchases());
  };
}

/** A `Billing` request rejects when the store gives no answer, which is routine when offline. */
function getAnswerOrNull<T>(request: Promise<T>): Promise<T | null> {
  return request.catch(() => null);
}
