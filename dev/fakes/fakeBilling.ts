import {
  createBillingFailure,
  type Billing,
  type BillingFailure,
  type BillingResult,
} from '@/services/billing/billing';

const UNREACHABLE = createBillingFailure('unreachable');

/** An in-memory store account. By default `buy` grants Pro at once. */
export class FakeBilling implements Billing {
  price = '£9.99';
  /** While set, `buy` fails with it. */
  purchaseFailureKind: BillingFailure['kind'] | null = null;
  /** While false, every store request fails. */
  isReachable = true;
  ownsPro: boolean;
  hasUnfinishedPurchase = false;

  private readonly listeners = new Set<() => void>();

  constructor({ ownsPro = false }: { ownsPro?: boolean } = {}) {
    this.ownsPro = ownsPro;
  }

  async getPrice(): Promise<BillingResult<string>> {
    return this.isReachable ? { ok: true, value: this.price } : UNREACHABLE;
  }

  async buy(): Promise<BillingResult<null>> {
    if (!this.isReachable) return UNREACHABLE;
    if (this.purchaseFailureKind) return createBillingFailure(this.purchaseFailureKind);
    this.completePurchase();
    return { ok: true, value: null };
  }

  async restore(): Promise<BillingResult<null>> {
    if (!this.isReachable) return UNREACHABLE;
    return this.ownsPro ? { ok: true, value: null } : createBillingFailure('notOwned');
  }

  async isPro(): Promise<BillingResult<boolean>> {
    return this.isReachable ? { ok: true, value: this.ownsPro } : UNREACHABLE;
  }

  async finishPurchases(): Promise<BillingResult<null>> {
    if (!this.isReachable) return UNREACHABLE;
    this.hasUnfinishedPurchase = false;
    return { ok: true, value: null };
  }

  subscribeToPurchases(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  approvePendingPurchase(): void {
    this.completePurchase();
  }

  /** As in the real stores, a refund sends no event. */
  refundPurchase(): void {
    this.ownsPro = false;
  }

  private completePurchase(): void {
    this.ownsPro = true;
    this.hasUnfinishedPurchase = true;
    this.listeners.forEach((listener) => listener());
  }
}
