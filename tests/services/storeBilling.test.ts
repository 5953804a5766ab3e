import { Platform } from 'react-native';

import { createStoreBilling } from '@/services/billing/storeBilling';
import { buildPurchase, createFakeIapModule } from '@/tests/support/fakeIapModule';

let mockIap = createFakeIapModule();

jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockIap;
  },
  getNativeModule: () => mockIap,
  NATIVE_ERROR_CODES: {},
}));

const isIos = Platform.OS === 'ios';
const billing = createStoreBilling();

beforeEach(() => {
  mockIap = createFakeIapModule();
});

function mockPurchaseEvent(purchase: object) {
  mockIap.requestPurchase.mockImplementation(async () => {
    mockIap.events.emit('purchase-updated', purchase);
  });
}

/** Both platforms send the event. Only iOS is certain to reject the request as well. */
function mockPurchaseError(code: string) {
  mockIap.requestPurchase.mockImplementation(async () => {
    mockIap.events.emit('purchase-error', { code, message: code });
    if (isIos) throw Object.assign(new Error(code), { code });
    return [];
  });
}

function mockUnfinishedPurchase(purchase: object) {
  mockIap.getAvailableItems.mockResolvedValue([purchase]);
  mockIap.getPendingTransactionsIOS.mockResolvedValue([purchase]);
}

describe('getPrice', () => {
  it('resolves to the localised price', async () => {
    mockIap.fetchProducts.mockResolvedValue([
      { id: 'pindown_pro', platform: Platform.OS, displayPrice: '9,99 €' },
    ]);

    await expect(billing.getPrice()).resolves.toBe('9,99 €');
  });

  it('rejects when the store does not list the product', async () => {
    await expect(billing.getPrice()).rejects.toThrow('pindown_pro');
  });

  it('connects again after a failed connection', async () => {
    mockIap.initConnection.mockRejectedValueOnce(new Error('Not connected'));

    await Promise.allSettled([billing.getPrice(), billing.getPrice()]);

    expect(mockIap.fetchProducts).toHaveBeenCalledTimes(1);
  });
});

describe('buy', () => {
  it.each(['purchased', 'pending'])('resolves to the state %s of the purchase', async (state) => {
    mockPurchaseEvent(buildPurchase({ purchaseState: state }));

    await expect(billing.buy()).resolves.toBe(state);
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['billing-unavailable', 'refused'],
    ['iap-not-available', 'refused'],
    ['item-unavailable', 'refused'],
    ['purchase-error', 'refused'],
  ])('resolves the error %s to %s', async (code, expectedOutcome) => {
    mockPurchaseError(code);

    await expect(billing.buy()).resolves.toBe(expectedOutcome);
  });

  it.each(['purchased', 'pending'])(
    'resolves the error already-owned to the state %s of the earlier purchase',
    async (state) => {
      mockIap.getAvailableItems.mockResolvedValue([buildPurchase({ purchaseState: state })]);
      mockPurchaseError('already-owned');

      await expect(billing.buy()).resolves.toBe(state);
    },
  );

  it.each(['network-error', 'service-timeout'])('rejects on the error %s', async (code) => {
    mockPurchaseError(code);

    await expect(billing.buy()).rejects.toMatchObject({ code });
  });

  it('rejects when the connection fails with no event', async () => {
    mockIap.initConnection.mockRejectedValue(new Error('Not connected'));

    await expect(billing.buy()).rejects.toThrow('Not connected');
  });

  it('resolves when the store repeats a transaction that it has already sent', async () => {
    mockPurchaseEvent(buildPurchase());
    await billing.buy();

    await expect(billing.buy()).resolves.toBe('purchased');
  });

  it('receives a purchase that the store sends while it connects', async () => {
    mockIap.initConnection.mockImplementation(async () =>
      mockIap.events.emit('purchase-updated', buildPurchase()),
    );

    await expect(billing.buy()).resolves.toBe('purchased');
  });

  it('leaves the purchase unfinished', async () => {
    mockPurchaseEvent(buildPurchase());

    await billing.buy();

    expect(mockIap.finishPurchase).not.toHaveBeenCalled();
  });

  it('removes its listeners', async () => {
    mockPurchaseError('user-cancelled');

    await billing.buy();

    expect(mockIap.events.eventNames()).toEqual([]);
  });
});

describe('restore', () => {
  it('resolves to true when the account owns Pro', async () => {
    mockIap.getAvailableItems.mockResolvedValue([buildPurchase()]);

    await expect(billing.restore()).resolves.toBe(true);
  });

  it('resolves to false when the account has no purchase', async () => {
    await expect(billing.restore()).resolves.toBe(false);
  });

  if (isIos) {
    it('finds a purchase that StoreKit lists only after a sync', async () => {
      mockIap.syncIOS.mockImplementation(async () => {
        mockIap.getAvailableItems.mockResolvedValue([buildPurchase()]);
        return true;
      });

      await expect(billing.restore()).resolves.toBe(true);
    });
  }
});

describe('isPro', () => {
  it('resolves to true when the account owns Pro', async () => {
    mockIap.getAvailableItems.mockResolvedValue([buildPurchase()]);

    await expect(billing.isPro()).resolves.toBe(true);
  });

  it('rejects when the purchases cannot be read', async () => {
    mockIap.getAvailableItems.mockRejectedValue(new Error('Service unavailable'));

    await expect(billing.isPro()).rejects.toThrow('Service unavailable');
  });

  if (isIos) {
    it('rejects when StoreKit has no transaction, since its cache can be empty', async () => {
      await expect(billing.isPro()).rejects.toThrow('no transaction');
    });

    it('resolves to false when the transaction is revoked', async () => {
      mockIap.getAllTransactionsIOS.mockResolvedValue([
        buildPurchase({ revocationDateIOS: 1_800_000_100_000 }),
      ]);

      await expect(billing.isPro()).resolves.toBe(false);
    });
  } else {
    it('resolves to false when Google Play lists no purchase, as after a refund', async () => {
      await expect(billing.isPro()).resolves.toBe(false);
    });

    it('resolves to false while the purchase is pending', async () => {
      mockIap.getAvailableItems.mockResolvedValue([buildPurchase({ purchaseState: 'pending' })]);

      await expect(billing.isPro()).resolves.toBe(false);
    });
  }
});

describe('finishPurchases', () => {
  it('finishes a completed purchase', async () => {
    mockUnfinishedPurchase(buildPurchase());

    await billing.finishPurchases();

    expect(mockIap.finishPurchase).toHaveBeenCalledTimes(1);
  });

  it('leaves a pending purchase unfinished', async () => {
    mockUnfinishedPurchase(buildPurchase({ purchaseState: 'pending' }));

    await billing.finishPurchases();

    expect(mockIap.finishPurchase).not.toHaveBeenCalled();
  });

  it('does not finish a purchase again', async () => {
    mockIap.getAvailableItems.mockResolvedValue([buildPurchase({ isAcknowledgedAndroid: true })]);

    await billing.finishPurchases();

    expect(mockIap.finishPurchase).not.toHaveBeenCalled();
  });
});

describe('subscribeToPurchases', () => {
  it.each([
    [1, 'purchased'],
    [0, 'pending'],
  ])('calls the listener %i times for a purchase in state %s', (expectedCount, purchaseState) => {
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);

    mockIap.events.emit('purchase-updated', buildPurchase({ purchaseState }));

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});
