import { DAY_MS, TRIAL_DAY_COUNT, type Clock } from '@food-journal/core';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
  type StoreSubscription,
} from '@food-journal/server/features/billing/receipt-verifier.ts';
import { formatFakeReceipt, parseFakeReceipt, type FakePurchase } from '../fake-receipt.ts';

const BILLING_PERIOD_MS = 30 * DAY_MS;

type Period = Pick<StoreSubscription, 'productId' | 'status' | 'expiresAt'>;

function getCurrentPeriod(
  { productId, renewalProductId, startedAt, hasTrial }: FakePurchase,
  now: Date,
): Period {
  const firstPeriodEnd = new Date(
    Date.parse(startedAt) + (hasTrial ? TRIAL_DAY_COUNT * DAY_MS : BILLING_PERIOD_MS),
  );
  const firstPeriod = { productId, expiresAt: firstPeriodEnd.toISOString() };
  if (now < firstPeriodEnd) return { ...firstPeriod, status: hasTrial ? 'trial' : 'active' };
  if (renewalProductId === null) return { ...firstPeriod, status: 'expired' };

  const renewalCount = Math.floor((now.getTime() - firstPeriodEnd.getTime()) / BILLING_PERIOD_MS) + 1;
  const periodEnd = new Date(firstPeriodEnd.getTime() + renewalCount * BILLING_PERIOD_MS);
  return { productId: renewalProductId, status: 'active', expiresAt: periodEnd.toISOString() };
}

function getFakeSubscription(purchase: FakePurchase, now: Date): StoreSubscription {
  return {
    ...getCurrentPeriod(purchase, now),
    startedAt: purchase.startedAt,
    renewalProductId: purchase.renewalProductId,
    purchaserId: purchase.purchaserId,
    predecessorExternalId: purchase.predecessor ? formatFakeReceipt(purchase.predecessor) : null,
    needsAcknowledgement: false,
  };
}

/** Accepts the fake store's receipts, and renews each subscription as `clock` advances. */
export function createFakeReceiptVerifier(clock: Clock): ReceiptVerifier {
  return {
    verifyReceipt: (receipt) => Promise.resolve({ externalId: receipt, isSandbox: true }),
    verifyNotification: () =>
      Promise.reject(new InvalidReceiptError('The fake store sends no notifications')),
    fetchSubscription({ externalId }) {
      const purchase = parseFakeReceipt(externalId);
      return purchase === null
        ? Promise.reject(new InvalidReceiptError('receipt was not issued by the fake store'))
        : Promise.resolve(getFakeSubscription(purchase, clock.getCurrentTime()));
    },
  };
}
