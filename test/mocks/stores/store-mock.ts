import {
  DAY_MS,
  TRIAL_DAY_COUNT,
  type ProductId,
  type Store,
  type SubscriptionStatus,
} from '@food-journal/core';
import type { ReceiptVerifier } from '@food-journal/server/features/billing/receipt-verifier.ts';

export const BILLING_PERIOD_MS = 30 * DAY_MS;
export const GRACE_PERIOD_MS = 6 * DAY_MS;

/** A subscription in the store's own records. Tests change it, and each mock serves it in its store's format. */
export interface MockSubscription {
  id: string;
  productId: ProductId;
  purchaserId: string | null;
  status: SubscriptionStatus;
  startedAtMs: number;
  periodStartMs: number;
  periodEndMs: number;
  refundedAtMs: number | null;
  renewalProductId: ProductId | null;
}

export interface PurchaseOptions {
  purchaserId: string | null;
  productId?: ProductId;
  isTrial?: boolean;
}

export interface NotificationRequest {
  body: object;
  headers: Record<string, string>;
}

export interface SignatureOptions {
  /** Whether to sign with a key that is not the store's. */
  isForged?: boolean;
}

export interface StoreMock {
  store: Store;
  /** The production adapter, addressed to this mock. */
  verifier: ReceiptVerifier;
  /** Makes every subscription request fail with `statusCode`, until it is set to `null`. */
  setFailure(statusCode: number | null): void;
  purchaseSubscription(options: PurchaseOptions): MockSubscription;
  /** Returns the subscription that has the new product, which only Google Play issues under a new id. */
  upgradeSubscription(subscription: MockSubscription, productId: ProductId): MockSubscription;
  createReceipt(subscription: MockSubscription, options?: SignatureOptions): string;
  /** Without a subscription, it creates the store's test notification. */
  createNotification(subscription: MockSubscription | null, options?: SignatureOptions): NotificationRequest;
  stop(): Promise<void>;
}

export function buildSubscription(
  id: string,
  { purchaserId, productId = 'base', isTrial = false }: PurchaseOptions,
  now: Date,
): MockSubscription {
  return {
    id,
    productId,
    purchaserId,
    status: isTrial ? 'trial' : 'active',
    startedAtMs: now.getTime(),
    periodStartMs: now.getTime(),
    periodEndMs: now.getTime() + (isTrial ? TRIAL_DAY_COUNT * DAY_MS : BILLING_PERIOD_MS),
    refundedAtMs: null,
    renewalProductId: productId,
  };
}

export function renewSubscription(subscription: MockSubscription): void {
  subscription.status = 'active';
  subscription.productId = subscription.renewalProductId ?? subscription.productId;
  subscription.periodStartMs = subscription.periodEndMs;
  subscription.periodEndMs += BILLING_PERIOD_MS;
}

export function expireSubscription(subscription: MockSubscription): void {
  subscription.status = 'expired';
  subscription.renewalProductId = null;
}

export function refundSubscription(subscription: MockSubscription, now: Date): void {
  expireSubscription(subscription);
  subscription.refundedAtMs = now.getTime();
}
