import { addDays, isPast, parseISO } from 'date-fns';

import type { BillingResult } from '@/services/billing/billing';
import { flushAutosave } from '@/store/persistence/autosave';
import type { AppThunk } from '@/store/store';

import {
  entitlementVerified,
  pendingPurchaseExpired,
  purchaseDeferred,
  selectIsPurchasePending,
} from './entitlementSlice';

/** Neither store sends an event for a pending purchase that is declined or never paid. */
const PENDING_PURCHASE_EXPIRY_DAYS = 3;

export function buyPro(): AppThunk<Promise<BillingResult<null>>> {
  return async (dispatch, _getState, { billing }) => dispatch(recordPurchase(await billing.buy()));
}

export function restorePro(): AppThunk<Promise<BillingResult<null>>> {
  return async (dispatch, _getState, { billing }) =>
    dispatch(recordPurchase(await billing.restore()));
}

/** Asks the store whether Pro is owned. Without a definite answer the cached entitlement stays. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const { pendingSince } = getState().entitlement;
    if (pendingSince && isPast(addDays(parseISO(pendingSince), PENDING_PURCHASE_EXPIRY_DAYS))) {
      dispatch(pendingPurchaseExpired());
    }

    const entitlementBefore = getState().entitlement;
    const ownership = await billing.isPro();
    if (!ownership.ok) return;
    // Closing the payment sheet starts a refresh, whose "no" can arrive after the purchase.
    const isStale = getState().entitlement !== entitlementBefore;

    if (ownership.value) {
      await dispatch(grantPro());
    } else if (!isStale) {
      dispatch(entitlementVerified({ pro: false, verifiedAt: new Date().toISOString() }));
    }
  };
}

/** Grants Pro when a pending purchase completes. Returns the function that unsubscribes. */
export function watchPurchases(): AppThunk<() => void> {
  return (dispatch, _getState, { billing }) =>
    billing.subscribeToPurchases(() => void dispatch(grantPro()));
}

/** Stores a completed or pending purchase, and passes `result` on. */
function recordPurchase(result: BillingResult<null>): AppThunk<Promise<BillingResult<null>>> {
  return async (dispatch) => {
    if (result.ok) {
      await dispatch(grantPro());
    } else if (result.failure.kind === 'pending') {
      dispatch(purchaseDeferred({ deferredAt: new Date().toISOString() }));
    }
    return result;
  };
}

function grantPro(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, notifications }) => {
    if (selectIsPurchasePending(getState())) {
      notifications.showNotice({
        kind: 'success',
        title: 'Purchase approved',
        message: 'Pindown Pro is active.',
      });
    }
    dispatch(entitlementVerified({ pro: true, verifiedAt: new Date().toISOString() }));
    // If either step fails, the purchase stays unfinished until the next `refreshEntitlement`.
    const isSaved = await dispatch(flushAutosave());
    if (isSaved) await billing.finishPurchases();
  };
}
