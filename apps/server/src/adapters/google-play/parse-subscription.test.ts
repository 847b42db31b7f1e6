import { expect, test } from 'vitest';
import { parseSubscription } from './parse-subscription.ts';

const ITEM = {
  productId: 'coach',
  expiryTime: '2027-02-14T20:00:00Z',
  autoRenewingPlan: { autoRenewEnabled: true },
};
const PURCHASE = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  startTime: '2027-01-14T20:00:00Z',
  lineItems: [ITEM],
};

test.each(['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'])(
  'ignores a plan change in state %s',
  (subscriptionState) => {
    expect(parseSubscription({ ...PURCHASE, subscriptionState, linkedPurchaseToken: 'old' })).toBeNull();
  },
);

test('reports no renewal for a subscription that was cancelled after a deferred downgrade', () => {
  const subscription = parseSubscription({
    ...PURCHASE,
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    lineItems: [{ ...ITEM, deferredItemReplacement: { productId: 'base' } }],
  });

  expect(subscription).toMatchObject({ status: 'active', renewalProductId: null });
});

test('takes the purchaser of a Play Store resubscription from the expired purchase', () => {
  const subscription = parseSubscription({
    ...PURCHASE,
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'user-1' } },
  });

  expect(subscription).toMatchObject({ purchaserId: 'user-1' });
});
