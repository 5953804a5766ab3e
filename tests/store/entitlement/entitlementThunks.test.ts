import { afterEach, describe, expect, it, vi } from 'vitest';

import { createBillingFailure } from '@/services/billing/billing';
import { selectIsPro, selectIsPurchasePending } from '@/store/entitlement/entitlementSlice';
import {
  buyPro,
  refreshEntitlement,
  restorePro,
  watchPurchases,
} from '@/store/entitlement/entitlementThunks';
import { createTestStore } from '@/tests/support/createTestStore';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('buyPro', () => {
  it('grants Pro', async () => {
    const { store } = await createTestStore();

    await store.dispatch(buyPro());

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('finishes the purchase', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(buyPro());

    expect(services.billing).toMatchObject({ ownsPro: true, hasUnfinishedPurchase: false });
  });

  it('saves the entitlement before it finishes the purchase', async () => {
    const { store, services } = await createTestStore();
    let wasProSaved = false;
    vi.spyOn(services.billing, 'finishPurchases').mockImplementation(async () => {
      const nextLaunch = await createTestStore({ services });
      wasProSaved = selectIsPro(nextLaunch.store.getState());
    });

    await store.dispatch(buyPro());

    expect(wasProSaved).toBe(true);
  });

  it('leaves the purchase unfinished when the entitlement cannot be saved', async () => {
    const { store, services } = await createTestStore();
    vi.useFakeTimers();
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    services.storage.failWrites();

    await store.dispatch(buyPro());

    expect(services.billing.hasUnfinishedPurchase).toBe(true);
  });

  it('succeeds when only finishing the purchase fails', async () => {
    const { store, services } = await createTestStore();
    vi.spyOn(services.billing, 'finishPurchases').mockResolvedValue(
      createBillingFailure('unreachable'),
    );

    expect(await store.dispatch(buyPro())).toMatchObject({ ok: true });
  });

  it.each(['pending', 'cancelled', 'refused'] as const)(
    'leaves Pro off when the purchase is %s',
    async (kind) => {
      const { store, services } = await createTestStore();
      services.billing.purchaseFailureKind = kind;

      await store.dispatch(buyPro());

      expect(selectIsPro(store.getState())).toBe(false);
    },
  );

  it('reports an unreachable store', async () => {
    const { store, services } = await createTestStore();
    services.billing.isReachable = false;

    expect(await store.dispatch(buyPro())).toEqual(createBillingFailure('unreachable'));
  });
});

describe('restorePro', () => {
  it('grants Pro to an account that owns it', async () => {
    const { store, services } = await createTestStore();
    services.billing.ownsPro = true;

    await store.dispatch(restorePro());

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('reports an account that does not own Pro', async () => {
    const { store } = await createTestStore();

    expect(await store.dispatch(restorePro())).toEqual(createBillingFailure('notOwned'));
  });

  it('reports an unreachable store', async () => {
    const { store, services } = await createTestStore();
    services.billing.isReachable = false;

    expect(await store.dispatch(restorePro())).toEqual(createBillingFailure('unreachable'));
  });
});

describe('refreshEntitlement', () => {
  it.each([true, false])('updates verifiedAt when the store answers %s', async (isPro) => {
    const { store } = await createTestStore({ isPro });
    vi.useFakeTimers({ now: new Date('2027-02-01T09:00:00.000Z') });

    await store.dispatch(refreshEntitlement());

    expect(store.getState().entitlement.verifiedAt).toBe('2027-02-01T09:00:00.000Z');
  });

  it('turns Pro off after a refund', async () => {
    const { store, services } = await createTestStore({ isPro: true });
    services.billing.refundPurchase();

    await store.dispatch(refreshEntitlement());

    expect(selectIsPro(store.getState())).toBe(false);
  });

  it('keeps the cached entitlement when the store is unreachable', async () => {
    const { store, services } = await createTestStore({ isPro: true });
    const cachedEntitlement = store.getState().entitlement;
    services.billing.isReachable = false;

    await store.dispatch(refreshEntitlement());

    expect(store.getState().entitlement).toEqual(cachedEntitlement);
  });

  it('finishes a purchase that an earlier launch left unfinished', async () => {
    const { store, services } = await createTestStore({ isPro: true });
    services.billing.hasUnfinishedPurchase = true;

    await store.dispatch(refreshEntitlement());

    expect(services.billing.hasUnfinishedPurchase).toBe(false);
  });

  it('expires a purchase that has been pending for over three days', async () => {
    const { store, services } = await createTestStore();
    vi.useFakeTimers({ now: new Date('2027-02-01T09:00:00.000Z') });
    services.billing.purchaseFailureKind = 'pending';
    await store.dispatch(buyPro());
    vi.setSystemTime(new Date('2027-02-04T09:01:00.000Z'));

    await store.dispatch(refreshEntitlement());

    expect(selectIsPurchasePending(store.getState())).toBe(false);
  });

  it('ignores a negative answer that arrives after a purchase', async () => {
    const { store, services } = await createTestStore();
    vi.spyOn(services.billing, 'isPro').mockImplementation(async () => {
      await store.dispatch(buyPro());
      return { ok: true, value: false };
    });

    await store.dispatch(refreshEntitlement());

    expect(selectIsPro(store.getState())).toBe(true);
  });
});

describe('watchPurchases', () => {
  it('grants Pro when a pending purchase is approved', async () => {
    const { store, services } = await createTestStore();
    store.dispatch(watchPurchases());

    services.billing.approvePendingPurchase();

    expect(selectIsPro(store.getState())).toBe(true);
  });
});
