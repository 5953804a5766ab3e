import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { createBillingFailure, type Billing, type BillingResult } from './billing';
import { promptStore, queryStore } from './storeRequests';

/** The id of the non-consumable product in App Store Connect and in the Play Console. */
const PRO_PRODUCT_ID = 'pindown_pro';

/** Billing through the App Store or Google Play. */
export function createStoreBilling(): Billing {
  return {
    getPrice: () => fetchPrice().catch(reportUnreachable),
    buy: () => buyPro().catch(interpretPurchaseError).catch(reportUnreachable),
    restore: () => restorePro().catch(reportUnreachable),
    isPro: () => verifyOwnership().catch(reportUnreachable),
    finishPurchases: () => finishPurchases().catch(reportUnreachable),

    subscribeToPurchases(listener): () => void {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (isCompletedProPurchase(purchase)) listener();
      });
      return () => subscription.remove();
    },
  };
}

function reportUnreachable(error: unknown): BillingResult<never> {
  console.warn('A store request failed', error);
  return createBillingFailure('unreachable');
}

async function fetchPrice(): Promise<BillingResult<string>> {
  const products = await queryStore(() =>
    fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' }),
  );
  const price = products?.[0]?.displayPrice;
  if (!price) throw new Error(`The store has no price for product ${PRO_PRODUCT_ID}`);
  return { ok: true, value: price };
}

/** Opens the store's payment sheet. Its result arrives as an event, not from `requestPurchase`. */
async function buyPro(): Promise<BillingResult<null>> {
  const subscriptions: { remove(): void }[] = [];
  const purchaseEvent = new Promise<Purchase>((resolve, reject) => {
    subscriptions.push(
      // Buying an owned product repeats its transaction, which by default sends no event.
      purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
      purchaseErrorListener(reject),
    );
  });
  const request = { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } };
  try {
    const prompt = promptStore(() =>
      requestPurchase({ type: 'in-app', request }).then(() => purchaseEvent),
    );
    // An event can also arrive while the store connects.
    return checkProPurchases([await Promise.race([purchaseEvent, prompt])]);
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** Rethrows `error` if it is a failure to reach the store and not an answer from it. */
async function interpretPurchaseError(error: unknown): Promise<BillingResult<null>> {
  // An error event is a plain object, not an Error.
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;

  switch (code) {
    case ErrorCode.AlreadyOwned:
      // Google Play also gives this answer while an earlier purchase is still unpaid.
      return (await queryProPurchases()).ok
        ? { ok: true, value: null }
        : createBillingFailure('pending');
    case ErrorCode.UserCancelled:
      return createBillingFailure('cancelled');
    case ErrorCode.DeferredPayment:
      return createBillingFailure('pending');
    case ErrorCode.BillingUnavailable:
    case ErrorCode.IapNotAvailable:
    case ErrorCode.ItemUnavailable:
    case ErrorCode.PurchaseError:
      return createBillingFailure('refused');
    default:
      throw error;
  }
}

async function restorePro(): Promise<BillingResult<null>> {
  try {
    // On Android, `restorePurchases` is only the query below.
    if (Platform.OS === 'ios') await promptStore(restorePurchases);
  } catch (error) {
    // The error has this code only with the patch of expo-iap in patches/.
    if (isUserCancelledError(error)) return createBillingFailure('signInCancelled');
    throw error;
  }
  return queryProPurchases();
}

/** Both stores list purchases from a cache that can be empty, so an empty list needs confirming. */
async function verifyOwnership(): Promise<BillingResult<boolean>> {
  if ((await queryProPurchases()).ok) return { ok: true, value: true };

  if (Platform.OS === 'ios') {
    const isRevoked = (await queryStore(getAllTransactionsIOS)).some(isRevokedPurchase);
    return isRevoked ? { ok: true, value: false } : createBillingFailure('unreachable');
  }
  // Google Play lists no refunds. A price shows that it is online, so the next list is current.
  await fetchPrice();
  return { ok: true, value: (await queryProPurchases()).ok };
}

async function finishPurchases(): Promise<BillingResult<null>> {
  const purchases = await queryStore(getUnfinishedPurchases);
  for (const purchase of purchases.filter(isCompletedProPurchase)) {
    await queryStore(() => finishTransaction({ purchase, isConsumable: false }));
  }
  return { ok: true, value: null };
}

async function queryProPurchases(): Promise<BillingResult<null>> {
  return checkProPurchases(await queryStore(() => getAvailablePurchases()));
}

/** Succeeds if `purchases` has a completed purchase of Pro. */
function checkProPurchases(purchases: Purchase[]): BillingResult<null> {
  if (purchases.some(isCompletedProPurchase)) return { ok: true, value: null };
  const isPending = purchases.some((purchase) => purchase.purchaseState === 'pending');
  return createBillingFailure(isPending ? 'pending' : 'notOwned');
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
