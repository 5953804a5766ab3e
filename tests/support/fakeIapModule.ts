import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
let transactionCount = 0;

/** Builds a completed, unfinished purchase of Pro as the native module serialises it. */
export function buildPurchase(overrides: Record<string, unknown> = {}) {
  transactionCount += 1;
  return {
    id: String(transactionCount),
    transactionId: String(transactionCount),
    purchaseToken: `token-${transactionCount}`,
    productId: 'pindown_pro',
    purchaseState: 'purchased',
    store: isIos ? 'apple' : 'google',
    transactionDate: 1_800_000_000_000,
    quantity: 1,
    isAutoRenewing: false,
    ...(isIos ? { revocationDateIOS: null } : { isAcknowledgedAndroid: false }),
    ...overrides,
  };
}

/** Stands in for expo-iap's native module, so that tests run the library's own JavaScript. */
export function createFakeIapModule() {
  const events = new EventEmitter();
  const finishPurchase = jest.fn().mockResolvedValue(true);
  return {
    events,
    addListener(eventName: string, listener: (payload: unknown) => void) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    initConnection: jest.fn().mockResolvedValue(true),
    fetchProducts: jest
      .fn()
      .mockResolvedValue([{ id: 'pindown_pro', platform: Platform.OS, displayPrice: '£9.99' }]),
    requestPurchase: jest.fn().mockResolvedValue([]),
    getAvailableItems: jest.fn().mockResolvedValue([]),
    getAllTransactionsIOS: jest.fn().mockResolvedValue([]),
    getPendingTransactionsIOS: jest.fn().mockResolvedValue([]),
    syncIOS: jest.fn().mockResolvedValue(true),
    /** The mock behind both platforms' names for finishing a non-consumable purchase. */
    finishPurchase,
    finishTransaction: finishPurchase,
    acknowledgePurchaseAndroid: finishPurchase,
  };
}

type FakeIapModule = ReturnType<typeof createFakeIapModule>;

export function buildStoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

export function mockPurchaseEvent(iap: FakeIapModule, purchase: object) {
  iap.requestPurchase.mockImplementation(async () => {
    iap.events.emit('purchase-updated', purchase);
  });
}

/** Both platforms send the event. Only iOS is certain to reject the request as well. */
export function mockPurchaseError(iap: FakeIapModule, code: string) {
  iap.requestPurchase.mockImplementation(async () => {
    iap.events.emit('purchase-error', { code, message: code });
    if (isIos) throw buildStoreError(code);
    return [];
  });
}
