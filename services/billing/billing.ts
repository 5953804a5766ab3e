export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** Each method rejects when the store is unreachable or gives no definite answer. */
export interface Billing {
  /** Resolves to the store's localised price of Pro. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  /** Resolves to true if the store account owns Pro. */
  restore(): Promise<boolean>;
  isPro(): Promise<boolean>;
}
