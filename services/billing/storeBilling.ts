import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, PurchaseOutcome } from './billing';

/** The id of the non-consumable product in App Store Connect and in the Play Console. */
const PRO_PRODUCT_ID = 'pindown_pro';

/**
 * Billing through the App Store or Google Play.
 *
 * Every request starts with `initConnection`, which returns at once while the connection is open
 * and reopens it after Google Play has closed it.
 */
export function createStoreBilling(): Billing {
  return {
    async getPrice(): Promise<string> {
      await initConnection();
      const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
      const price = products?.[0]?.displayPrice;
      if (!price) throw new Error(`The store has no price for product ${PRO_PRODUCT_ID}`);
      return price;
    },

    async buy(): Promise<PurchaseOutcome> {
      try {
        const purchase = await requestProPurchase();
        return isCompletedProPurchase(purchase) ? 'purchased' : 'pending';
      } catch (error) {
        const outcome = await getErrorOutcome(error);
        if (outcome === null) throw error;
        return outcome;
      }
    },

    async restore(): Promise<boolean> {
      await initConnection();
      await restorePurchases();
      return hasProPurchase();
    },

    async isPro(): Promise<boolean> {
      await initConnection();
      if (await hasProPurchase()) return true;
      // StoreKit answers from a cache that can be empty, so only a revocation is a definite no.
      if (Platform.OS === 'ios' && !(await getAllTransactionsIOS()).some(isRevokedPurchase)) {
        throw new Error(`StoreKit has no transaction for product ${PRO_PRODUCT_ID}`);
      }
      return false;
    },

    async finishPurchases(): Promise<void> {
      await initConnection();
      const purchases = await getUnfinishedPurchases();
      for (const purchase of purchases.filter(isCompletedProPurchase)) {
        await finishTransaction({ purchase, isConsumable: false });
      }
    },

    subscribeToPurchases(listener): () => void {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (isCompletedProPurchase(purchase)) listener();
      });
      return () => subscription.remove();
    },
  };
}

/** Opens the store's payment sheet. Its result arrives as an event, not from `requestPurchase`. */
async function requestProPurchase(): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(
        // Buying an owned product repeats its transaction, which by default sends no event.
        purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
        purchaseErrorListener(reject),
      );
      const request = { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } };
      initConnection()
        .then(() => requestPurchase({ type: 'in-app', request }))
        .catch(reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** Returns null if `error` is a failure to reach the store and not an answer from it. */
async function getErrorOutcome(error: unknown): Promise<PurchaseOutcome | null> {
  // An error event is a plain object, not an Error.
  if (typeof error !== 'object' || error === null || !('code' in error)) return null;

  switch (error.code) {
    case ErrorCode.AlreadyOwned:
      // Google Play also gives this answer while an earlier purchase is still unpaid.
      return (await hasProPurchase()) ? 'purchased' : 'pending';
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
      return 'pending';
    case ErrorCode.BillingUnavailable:
    case ErrorCode.IapNotAvailable:
    case ErrorCode.ItemUnavailable:
    case ErrorCode.PurchaseError:
      return 'refused';
    default:
      return null;
  }
}

async function hasProPurchase(): Promise<boolean> {
  const purchases = await getAvailablePurchases();
  return purchases.some(isCompletedProPurchase);
}

async function getUnfinishedPurchases(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  const purchases = await getAvailablePurchases();
  return purchases.filter((purchase) => !isAcknowledgedPurchase(purchase));
}

function isCompletedProPurchase(purchase: Purchase): boolean {
  return (
    purchase.productId === PRO_PRODUCT_ID &&
    purchase.purchaseState === 'purchased' &&
    !isRevokedPurchase(purchase)
  );
}

function isRevokedPurchase(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
}

function isAcknowledgedPurchase(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}
