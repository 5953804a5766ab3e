import { Platform } from 'react-native';

import { createBillingFailure } from '@/services/billing/billing';
import { createStoreBilling } from '@/services/billing/storeBilling';
import {
  buildPurchase,
  createFakeIapModule,
  mockPurchaseError,
  mockPurchaseEvent,
} from '@/tests/support/fakeIapModule';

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

const SUCCESS = { ok: true, value: null };
const UNREACHABLE = createBillingFailure('unreachable');
const RESULTS_BY_PURCHASE_STATE = [
  ['purchased', SUCCESS],
  ['pending', createBillingFailure('pending')],
];

beforeEach(() => {
  mockIap = createFakeIapModule();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

/** Runs the retry and timeout timers of `request`. */
async function settleRequest(request: Promise<unknown>) {
  await jest.runAllTimersAsync();
  return request;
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

    await expect(billing.getPrice()).resolves.toEqual({ ok: true, value: '9,99 €' });
  });

  it('fails when the store does not list the product', async () => {
    mockIap.fetchProducts.mockResolvedValue([]);

    expect(await settleRequest(billing.getPrice())).toEqual(UNREACHABLE);
  });

  it('connects again after a failed connection', async () => {
    mockIap.initConnection.mockRejectedValueOnce(new Error('Not connected'));

    expect(await settleRequest(billing.getPrice())).toMatchObject({ ok: true });
  });
});

describe('buy', () => {
  it.each(RESULTS_BY_PURCHASE_STATE)(
    'resolves to the state %s of the purchase',
    async (state, expectedResult) => {
      mockPurchaseEvent(mockIap, buildPurchase({ purchaseState: state }));

      await expect(billing.buy()).resolves.toEqual(expectedResult);
    },
  );

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['billing-unavailable', 'refused'],
    ['iap-not-available', 'refused'],
    ['item-unavailable', 'refused'],
    ['purchase-error', 'refused'],
  ])('resolves the error %s to %s', async (code, expectedKind) => {
    mockPurchaseError(mockIap, code);

    await expect(billing.buy()).resolves.toEqual(createBillingFailure(expectedKind));
  });

  it.each(RESULTS_BY_PURCHASE_STATE)(
    'resolves the error already-owned to the state %s of the earlier purchase',
    async (state, expectedResult) => {
      mockIap.getAvailableItems.mockResolvedValue([buildPurchase({ purchaseState: state })]);
      mockPurchaseError(mockIap, 'already-owned');

      await expect(billing.buy()).resolves.toEqual(expectedResult);
    },
  );

  it.each(['network-error', 'service-timeout'])('fails on the error %s', async (code) => {
    mockPurchaseError(mockIap, code);

    expect(await settleRequest(billing.buy())).toEqual(UNREACHABLE);
  });

  it('fails when the connection fails with no event', async () => {
    mockIap.initConnection.mockRejectedValue(new Error('Not connected'));

    expect(await settleRequest(billing.buy())).toEqual(UNREACHABLE);
  });

  it('resolves when the store repeats a transaction that it has already sent', async () => {
    mockPurchaseEvent(mockIap, buildPurchase());
    await billing.buy();

    await expect(billing.buy()).resolves.toEqual(SUCCESS);
  });

  it('receives a purchase that the store sends while it connects', async () => {
    mockIap.initConnection.mockImplementation(async () =>
      mockIap.events.emit('purchase-updated', buildPurchase()),
    );

    await expect(billing.buy()).resolves.toEqual(SUCCESS);
  });

  it('leaves the purchase unfinished', async () => {
    mockPurchaseEvent(mockIap, buildPurchase());

    await billing.buy();

    expect(mockIap.finishPurchase).not.toHaveBeenCalled();
  });

  it('removes its listeners', async () => {
    mockPurchaseError(mockIap, 'user-cancelled');

    await billing.buy();

    expect(mockIap.events.eventNames()).toEqual([]);
  });
});

describe('restore', () => {
  it('resolves to true when the account owns Pro', async () => {
    mockIap.getAvailableItems.mockResolvedValue([buildPurchase()]);

    await expect(billing.restore()).resolves.toEqual(SUCCESS);
  });

  it('resolves to false when the account has no purchase', async () => {
    await expect(billing.restore()).resolves.toEqual(createBillingFailure('notOwned'));
  });

  if (isIos) {
    it('finds a purchase that StoreKit lists only after a sync', async () => {
      mockIap.syncIOS.mockImplementation(async () => {
        mockIap.getAvailableItems.mockResolvedValue([buildPurchase()]);
        return true;
      });

      await expect(billing.restore()).resolves.toEqual(SUCCESS);
    });
  }
});

describe('isPro', () => {
  it('resolves to true when the account owns Pro', async () => {
    mockIap.getAvailableItems.mockResolvedValue([buildPurchase()]);

    await expect(billing.isPro()).resolves.toEqual({ ok: true, value: true });
  });

  it('fails when the purchases cannot be read', async () => {
    mockIap.getAvailableItems.mockRejectedValue(new Error('Service unavailable'));

    expect(await settleRequest(billing.isPro())).toEqual(UNREACHABLE);
  });

  if (isIos) {
    it('fails when StoreKit has no transaction, since its cache can be empty', async () => {
      expect(await settleRequest(billing.isPro())).toEqual(UNREACHABLE);
    });

    it('resolves to false when the transaction is revoked', async () => {
      mockIap.getAllTransactionsIOS.mockResolvedValue([
        buildPurchase({ revocationDateIOS: 1_800_000_100_000 }),
      ]);

      await expect(billing.isPro()).resolves.toEqual({ ok: true, value: false });
    });
  } else {
    it('resolves to false when Google Play lists no purchase, as after a refund', async () => {
      await expect(billing.isPro()).resolves.toEqual({ ok: true, value: false });
    });

    it('resolves to false while the purchase is pending', async () => {
      mockIap.getAvailableItems.mockResolvedValue([buildPurchase({ purchaseState: 'pending' })]);

      await expect(billing.isPro()).resolves.toEqual({ ok: true, value: false });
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
