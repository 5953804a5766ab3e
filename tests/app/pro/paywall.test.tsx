import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { openTab, setAppState } from '@/tests/support/appActions';
import { renderApp } from '@/tests/support/renderApp';

const BUY_LABEL = 'Buy Pro · £9.99';

async function openPaywall(services = createFakeServices()) {
  const app = await renderApp({ services });
  await openTab('Settings');
  await app.user.press(screen.getByRole('button', { name: 'Get Pindown Pro' }));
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
    const { user } = await openPaywall(services);
    services.billing.isReachable = true;

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('Buy', () => {
  it('returns to Settings with Pro active', async () => {
    const { user } = await openPaywall();

    await user.press(screen.getByRole('button', { name: BUY_LABEL }));

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('cannot be pressed again while the store answers', async () => {
    const { user, services } = await openPaywall();
    jest.spyOn(services.billing, 'buy').mockReturnValue(new Promise(() => {}));

    await user.press(screen.getByRole('button', { name: BUY_LABEL }));

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  it.each([
    ['refused', /The store refused the purchase/],
    ['cancelled', /Purchase cancelled/],
    ['pending', /Purchase pending/],
  ] as const)('says so when the purchase is %s', async (outcome, expectedText) => {
    const { user, services } = await openPaywall();
    services.billing.purchaseOutcome = outcome;

    await user.press(screen.getByRole('button', { name: BUY_LABEL }));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('says so when the store is unreachable', async () => {
    const { user, services } = await openPaywall();
    services.billing.isReachable = false;

    await user.press(screen.getByRole('button', { name: BUY_LABEL }));

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach the store/);
  });

  it('returns to Settings with Pro active when a pending purchase is approved', async () => {
    const { user, services } = await openPaywall();
    services.billing.purchaseOutcome = 'pending';
    await user.press(screen.getByRole('button', { name: BUY_LABEL }));

    await act(async () => services.billing.approvePendingPurchase());

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  it('returns to Settings with Pro active when the account owns it', async () => {
    const { user, services } = await openPaywall();
    services.billing.ownsPro = true;

    await user.press(screen.getByRole('button', { name: 'Restore purchase' }));

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('says so when the account does not own Pro', async () => {
    const { user } = await openPaywall();

    await user.press(screen.getByRole('button', { name: 'Restore purchase' }));

    expect(screen.getByRole('alert')).toHaveTextContent(/No purchase to restore/);
  });
});

describe('the Pro status in Settings', () => {
  it('stays active after a relaunch with the store unreachable', async () => {
    const app = await openPaywall();
    await app.user.press(screen.getByRole('button', { name: BUY_LABEL }));
    app.services.billing.isReachable = false;

    await app.relaunch();
    await openTab('Settings');

    expect(screen.getByText('Active')).toBeOnTheScreen();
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
