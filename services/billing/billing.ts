import type { Result } from '@/domain/result';

export interface BillingFailure {
  /** `unreachable` covers every request that the store leaves without a definite answer. */
  kind: 'unreachable' | 'pending' | 'cancelled' | 'refused' | 'notOwned' | 'signInCancelled';
}

export type BillingResult<Value> = Result<Value, BillingFailure>;

/** Requests never reject: each failure is a `BillingResult`. */
export interface Billing {
  /** Returns the store's localised price of Pro. */
  getPrice(): Promise<BillingResult<string>>;
  buy(): Promise<BillingResult<null>>;
  /** Succeeds if the store account owns Pro. The store may ask the user to sign in. */
  restore(): Promise<BillingResult<null>>;
  /** Returns whether the store account owns Pro, and never shows a prompt. */
  isPro(): Promise<BillingResult<boolean>>;
  /** Confirms delivery of Pro to the store. Call it only after the entitlement is saved. */
  finishPurchases(): Promise<BillingResult<null>>;
  /**
   * Calls `listener` whenever a purchase of Pro completes, which for a pending one can be long
   * after `buy`. Returns the function that unsubscribes.
   */
  subscribeToPurchases(listener: () => void): () => void;
}

export function createBillingFailure(kind: BillingFailure['kind']): BillingResult<never> {
  return { ok: false, failure: { kind } };
}
