import { MINUTE_MS, type EndpointInput, type Entitlement } from '@food-journal/core';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { getEntitlement as getUserEntitlement } from './get-entitlement.ts';
import { requireVerifier } from './receipt-verifier.ts';
import { syncSubscription } from './sync-subscription.ts';

// Each verification uses the app's quota at the store.
const VERIFICATION_LIMIT: RateLimit = {
  name: 'purchase verification',
  maxAttemptCount: 60,
  windowMs: 10 * MINUTE_MS,
};

export function getEntitlement({ database, userId, clock }: RequestContext): Promise<Entitlement> {
  return getUserEntitlement(database, userId, clock.getCurrentTime());
}

export async function verifyPurchase(
  context: RequestContext,
  { store, receipt }: EndpointInput<'verifyPurchase'>,
): Promise<Entitlement> {
  await enforceRateLimit(context, VERIFICATION_LIMIT, context.userId);
  const key = await requireVerifier(context.receiptVerifiers, store).verifyReceipt(receipt);
  const ownerId = await syncSubscription(context, { ...key, store, claimantId: context.userId });
  if (ownerId !== null && ownerId !== context.userId) {
    throw new ApiError('purchase_taken', 'receipt belongs to another account');
  }
  return getEntitlement(context);
}
