import { isProductId, type ProductId, type SubscriptionStatus } from '@food-journal/core';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { InvalidReceiptError, type StoreSubscription } from '../../features/billing/receipt-verifier.ts';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

/** After a deferred downgrade, `lineItems` has both products. The one in effect expires last. */
function findCurrentItem(lineItems: LineItem[]) {
  return lineItems
    .flatMap((item) => (item.expiryTime ? [{ ...item, expiry: new Date(item.expiryTime) }] : []))
    .toSorted((first, second) => second.expiry.getTime() - first.expiry.getTime())
    .at(0);
}

function isTrial({ offerPhase }: LineItem): boolean {
  return (
    offerPhase?.freeTrial !== undefined ||
    offerPhase?.prorationPeriod?.originalOfferPhaseType === 'FREE_TRIAL'
  );
}

function getStatus({ subscriptionState }: Purchase, item: LineItem): SubscriptionStatus {
  switch (subscriptionState) {
    // A cancelled subscription runs until its expiryTime.
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_CANCELED':
      return isTrial(item) ? 'trial' : 'active';
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'grace_period';
    case 'SUBSCRIPTION_STATE_ON_HOLD':
      return 'on_hold';
    default:
      return 'expired';
  }
}

function getRenewalProductId(
  { subscriptionState }: Purchase,
  item: LineItem,
  productId: ProductId,
): ProductId | null {
  if (subscriptionState === 'SUBSCRIPTION_STATE_CANCELED') return null;
  const replacementProductId = item.deferredItemReplacement?.productId;
  if (isProductId(replacementProductId)) return replacementProductId;
  return item.autoRenewingPlan?.autoRenewEnabled ? productId : null;
}

function isUnpaid({ subscriptionState }: Purchase): boolean {
  return (
    subscriptionState === 'SUBSCRIPTION_STATE_PENDING' ||
    subscriptionState === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'
  );
}

/** Returns `null` for a purchase that was never paid, so that it does not replace its predecessor. */
export function parseSubscription(purchase: Purchase): StoreSubscription | null {
  const item = findCurrentItem(purchase.lineItems ?? []);
  if (isUnpaid(purchase) || !purchase.startTime || item === undefined) return null;
  if (!isProductId(item.productId)) {
    throw new InvalidReceiptError(
      `Google Play product ${String(item.productId)} is not a subscription of this app`,
    );
  }

  // A resubscription made in the Play Store names only the expired purchase and its account.
  const { expiredExternalAccountIdentifiers, expiredPurchaseToken } = purchase.outOfAppPurchaseContext ?? {};
  const accountIdentifiers = purchase.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
  const status = getStatus(purchase, item);
  return {
    productId: item.productId,
    status,
    startedAt: new Date(purchase.startTime).toISOString(),
    expiresAt: item.expiry.toISOString(),
    renewalProductId: getRenewalProductId(purchase, item, item.productId),
    purchaserId: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    predecessorExternalId: purchase.linkedPurchaseToken ?? expiredPurchaseToken ?? null,
    needsAcknowledgement:
      status !== 'expired' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
