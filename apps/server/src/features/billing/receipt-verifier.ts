import type { Store, Subscription } from '@food-journal/core';
import { ApiError } from '../../http/api-error.ts';

/** Identifies a subscription in its store. */
export interface SubscriptionKey {
  /** The App Store's `originalTransactionId`, or Google Play's purchase token. */
  externalId: string;
  /** App Review and testers buy in the App Store's sandbox, which has its own API host. */
  isSandbox: boolean;
}

export interface StoreSubscription extends Omit<Subscription, 'store' | 'periodAnchorAt'> {
  /** When the latest transaction (App Store) or the purchase token (Google Play) took effect. */
  startedAt: string;
  /** The user id that the app passed with the purchase. A purchase made outside the app can lack it. */
  purchaserId: string | null;
  /** The subscription that this one replaces. Google Play issues a new token for each plan change. */
  predecessorExternalId: string | null;
  needsAcknowledgement: boolean;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/**
 * One store's server API. Receipts and notifications only identify a subscription. Its state always comes from
 * `fetchSubscription`, so a replayed or reordered message cannot restore an old state.
 *
 * Every method throws `InvalidReceiptError` for input that is not the store's, and `StoreUnavailableError` when a
 * retry can succeed.
 */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<SubscriptionKey>;
  /** Resolves to `null` for an authentic notification that concerns no subscription. */
  verifyNotification(notification: StoreNotification): Promise<SubscriptionKey | null>;
  /** Resolves to `null` when the subscription is not paid yet, or ended too long ago for the store to report it. */
  fetchSubscription(key: SubscriptionKey): Promise<StoreSubscription | null>;
  /** Implemented by a store that reports `needsAcknowledgement`. */
  acknowledgeSubscription?(key: SubscriptionKey, subscription: StoreSubscription): Promise<void>;
}

/** A deployment can have one store, both or neither. */
export type ReceiptVerifiers = Partial<Record<Store, ReceiptVerifier>>;

export class InvalidReceiptError extends ApiError {
  constructor(message: string) {
    super('invalid_receipt', message);
  }
}

export class StoreUnavailableError extends ApiError {
  constructor(message: string, options?: ErrorOptions) {
    super('store_unavailable', message, options);
  }
}

export function requireVerifier(verifiers: ReceiptVerifiers, store: Store): ReceiptVerifier {
  const verifier = verifiers[store];
  if (verifier === undefined)
    throw new StoreUnavailableError(`store ${store} is not configured on this server`);
  return verifier;
}
