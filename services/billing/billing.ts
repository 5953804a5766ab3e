export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** Each promise rejects when the store is unreachable or gives no definite answer. */
export interface Billing {
  /** Resolves to the store's localised price of Pro. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  /** Resolves to true if the store account owns Pro. The store may ask the user to sign in. */
  restore(): Promise<boolean>;
  /** Like `restore`, but never shows a prompt. */
  isPro(): Promise<boolean>;
  /** Confirms delivery of Pro to the store. Call it only after the entitlement is saved. */
  finishPurchases(): Promise<void>;
  /**
   * Calls `listener` whenever a purchase of Pro completes, which for a pending one can be long
   * after `buy`. Returns the function that unsubscribes.
   */
  subscribeToPurchases(listener: () => void): () => void;
}
