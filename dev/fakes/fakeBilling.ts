import type { Billing, PurchaseOutcome } from '@/services/billing/billing';

/** An in-memory store account. By default `buy` grants Pro at once. */
export class FakeBilling implements Billing {
  price = '£9.99';
  /** What the next `buy` calls resolve to. */
  purchaseOutcome: PurchaseOutcome = 'purchased';
  /** While false, every store request rejects. */
  isReachable = true;
  ownsPro: boolean;
  hasUnfinishedPurchase = false;

  private readonly listeners = new Set<() => void>();

  constructor({ ownsPro = false }: { ownsPro?: boolean } = {}) {
    this.ownsPro = ownsPro;
  }

  async getPrice(): Promise<string> {
    this.assertReachable();
    return this.price;
  }

  async buy(): Promise<PurchaseOutcome> {
    this.assertReachable();
    if (this.purchaseOutcome === 'purchased') this.completePurchase();
    return this.purchaseOutcome;
  }

  restore(): Promise<boolean> {
    return this.isPro();
  }

  async isPro(): Promise<boolean> {
    this.assertReachable();
    return this.ownsPro;
  }

  async finishPurchases(): Promise<void> {
    this.assertReachable();
    this.hasUnfinishedPurchase = false;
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

  private assertReachable(): void {
    if (!this.isReachable) throw new Error('FakeBilling.isReachable is false');
  }
}
