import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';
import {
  advanceTime,
  BUY_LABEL,
  openTab,
  pressButton,
  setAppState,
} from '@/tests/support/appActions';
import {
  buildPurchase,
  buildStoreError,
  createFakeIapModule,
  mockPurchaseError,
  mockPurchaseEvent,
} from '@/tests/support/fakeIapModule';
import { renderApp } from '@/tests/support/renderApp';

// These tests run the app, the real billing service and expo-iap's JavaScript together.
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

beforeEach(() => {
  mockIap = createFakeIapModule();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

async function navigateToPaywall() {
  await openTab('Settings');
  await pressButton('Get Pindown Pro');
}

async function renderPaywall() {
  const app = await renderApp({
    services: { ...createFakeServices(), billing: createStoreBilling() },
  });
  await navigateToPaywall();
  return app;
}

async function startPendingPurchase() {
  if (isIos) mockPurchaseError(mockIap, 'deferred-payment');
  else mockPurchaseEvent(mockIap, buildPurchase({ purchaseState: 'pending' }));
  await pressButton(BUY_LABEL);
}

it('shows the price when the first request precedes the connection', async () => {
  mockIap.getAvailableItems.mockRejectedValue(buildStoreError('service-error'));
  mockIap.fetchProducts.mockRejectedValueOnce(buildStoreError('query-product'));

  await renderPaywall();
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

it('keeps Pro when an offline store lists no purchase', async () => {
  const app = await renderPaywall();
  mockPurchaseEvent(mockIap, buildPurchase());
  await pressButton(BUY_LABEL);
  mockIap.fetchProducts.mockRejectedValue(buildStoreError('network-error'));

  await app.relaunchApp();
  await advanceTime(10_000);

  expect(selectIsPro(app.getState())).toBe(true);
});

if (isIos) {
  it("reports a cancelled restore when the coach closes Apple's sign-in", async () => {
    await renderPaywall();
    mockIap.syncIOS.mockRejectedValue(buildStoreError('user-cancelled'));

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/Restore cancelled/);
  });
}

describe('a store that never answers', () => {
  it('times out the price', async () => {
    mockIap.initConnection.mockReturnValue(new Promise(() => {}));
    await renderPaywall();

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it.each([BUY_LABEL, 'Restore purchase'])('times out %s', async (buttonLabel) => {
    await renderPaywall();
    mockIap.syncIOS.mockReturnValue(new Promise(() => {}));
    mockIap.getAvailableItems.mockReturnValue(new Promise(() => {}));

    await pressButton(buttonLabel);
    await advanceTime(30_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach the store/);
  });

  it('has no timeout while its payment sheet covers the app', async () => {
    await renderPaywall();
    await pressButton(BUY_LABEL);

    await setAppState('inactive');
    await advanceTime(60_000);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  it('is still shown on the Paywall after a relaunch', async () => {
    const app = await renderPaywall();
    await startPendingPurchase();

    await app.relaunchApp();
    await navigateToPaywall();

    expect(screen.getByRole('alert')).toHaveTextContent(/Purchase pending/);
  });

  it('is announced when it is approved after the Paywall has closed', async () => {
    const { services } = await renderPaywall();
    await startPendingPurchase();
    await pressButton('Close');

    await act(async () => mockIap.events.emit('purchase-updated', buildPurchase()));

    expect(services.notifications.notices).toMatchObject([{ title: 'Purchase approved' }]);
  });

  it('is announced at launch when it was approved while the app was closed', async () => {
    const app = await renderPaywall();
    await startPendingPurchase();
    mockIap.getAvailableItems.mockResolvedValue([buildPurchase()]);

    await app.relaunchApp();

    expect(app.services.notifications.notices).toMatchObject([{ title: 'Purchase approved' }]);
  });
});
