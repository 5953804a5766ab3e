import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { BUY_LABEL, openTab, pressButton, setAppState } from '@/tests/support/appActions';
import { renderApp } from '@/tests/support/renderApp';

async function openPaywall(services = createFakeServices()) {
  const app = await renderApp({ services });
  await openTab('Settings');
  await pressButton('Get Pindown Pro');
  return app;
}

describe('the price', () => {
  it("is the store's", async () => {
    const services = createFakeServices();
    services.billing.price = '1.299 ¥';

    await openPaywall(services);

    expect(screen.getByRole('button', { name: 'Buy Pro · 1.299 ¥' })).toBeEnabled();
  });

  it('must load before Pro can be bought', async () => {
    const services = createFakeServices();
    jest.spyOn(services.billing, 'getPrice').mockReturnValue(new Promise(() => {}));

    await openPaywall(services);

    expect(screen.getByRole('button', { name: 'Loading price…' })).toBeDisabled();
  });

  it('is replaced by an error when the store is unreachable', async () => {
    const services = createFakeServices();
    services.billing.isReachable = false;

    await openPaywall(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach the store/);
  });

  it('loads on Try again', async () => {
    const services = createFakeServices();
    services.billing.isReachable = false;
    await openPaywall(services);
    services.billing.isReachable = true;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('Buy', () => {
  it('returns to Settings with Pro active', async () => {
    await openPaywall();

    await pressButton(BUY_LABEL);

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('cannot be pressed again while the store answers', async () => {
    const { services } = await openPaywall();
    jest.spyOn(services.billing, 'buy').mockReturnValue(new Promise(() => {}));

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  it.each([
    ['refused', /The store refused the purchase/],
    ['cancelled', /Purchase cancelled/],
    ['pending', /Purchase pending/],
  ] as const)('says so when the purchase is %s', async (kind, expectedText) => {
    const { services } = await openPaywall();
    services.billing.purchaseFailureKind = kind;

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('says so when the store is unreachable', async () => {
    const { services } = await openPaywall();
    services.billing.isReachable = false;

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach the store/);
  });

  it('returns to Settings with Pro active when a pending purchase is approved', async () => {
    const { services } = await openPaywall();
    services.billing.purchaseFailureKind = 'pending';
    await pressButton(BUY_LABEL);

    await act(async () => services.billing.approvePendingPurchase());

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  it('returns to Settings with Pro active when the account owns it', async () => {
    const { services } = await openPaywall();
    services.billing.ownsPro = true;

    await pressButton('Restore purchase');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('says so when the account does not own Pro', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/No purchase to restore/);
  });
});

describe('the Pro status in Settings', () => {
  it('stays active after a relaunch with the store unreachable', async () => {
    const app = await openPaywall();
    await pressButton(BUY_LABEL);
    app.services.billing.isReachable = false;

    await app.relaunchApp();
    await openTab('Settings');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('offers Pro again at the first launch after a refund', async () => {
    const app = await renderApp({ isPro: true });
    app.services.billing.refundPurchase();

    await app.relaunchApp();
    await openTab('Settings');

    expect(screen.getByRole('button', { name: 'Get Pindown Pro' })).toBeOnTheScreen();
  });

  it('offers Pro again when the app returns to the foreground after a refund', async () => {
    const { services } = await renderApp({ isPro: true });
    await openTab('Settings');
    await setAppState('background');
    services.billing.refundPurchase();

    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Get Pindown Pro' })).toBeOnTheScreen();
  });
});
