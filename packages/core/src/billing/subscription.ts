import { DAY_MS } from '../time/duration.ts';
import { compareProductTiers, type ProductId, type Store } from './products.ts';

/** `grace_period` and `on_hold` both follow a failed payment; only the former grants access. */
export const SUBSCRIPTION_STATUSES = ['trial', 'active', 'grace_period', 'on_hold', 'expired'] as const;

export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

/** A store subscription as last verified by the server. */
export interface Subscription<Product extends ProductId = ProductId> {
  store: Store;
  productId: Product;
  status: SubscriptionStatus;
  /** The start of the trial, or of the first paid period. Allowance periods are counted from it. */
  periodAnchorAt: string;
  /** The end of the trial, paid period or grace period. */
  expiresAt: string;
  /** The product of the next period: a lower tier after a downgrade, and `null` after a cancellation. */
  renewalProductId: ProductId | null;
}

/** A store can report a renewal hours after `expiresAt`; a paying user keeps access until then. */
export const RENEWAL_REPORT_TOLERANCE_MS = DAY_MS;

export function isSubscriptionActive(
  { status, expiresAt, renewalProductId }: Pick<Subscription, 'status' | 'expiresAt' | 'renewalProductId'>,
  now: Date,
): boolean {
  if (status === 'on_hold' || status === 'expired') return false;
  const isRenewalExpected = renewalProductId !== null && status !== 'grace_period';
  return now.getTime() < Date.parse(expiresAt) + (isRenewalExpected ? RENEWAL_REPORT_TOLERANCE_MS : 0);
}

/** Returns the active subscription of the highest tier in a group, or else the one that ended last. */
export function findCurrentSubscription<Product extends ProductId>(
  subscriptions: Subscription[],
  isInGroup: (productId: ProductId) => productId is Product,
  now: Date,
): Subscription<Product> | null {
  const latestFirst = subscriptions
    .filter((subscription): subscription is Subscription<Product> => isInGroup(subscription.productId))
    .sort((first, second) => Date.parse(second.expiresAt) - Date.parse(first.expiresAt));
  const highestActiveFirst = latestFirst
    .filter((subscription) => isSubscriptionActive(subscription, now))
    .sort((first, second) => compareProductTiers(second.productId, first.productId));
  return highestActiveFirst[0] ?? latestFirst[0] ?? null;
}
