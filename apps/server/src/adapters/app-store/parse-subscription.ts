import {
  AutoRenewStatus,
  OfferDiscountType,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { isProductId, type SubscriptionStatus } from '@food-journal/core';
import { InvalidReceiptError, type StoreSubscription } from '../../features/billing/receipt-verifier.ts';

interface VerifiedStatus {
  status: number | undefined;
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
}

const STATUSES = new Map<number | undefined, SubscriptionStatus>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'grace_period'],
  [Status.BILLING_RETRY, 'on_hold'],
]);

function getStatus(verifiedStatus: VerifiedStatus): SubscriptionStatus {
  const status = STATUSES.get(verifiedStatus.status) ?? 'expired';
  const isTrial = verifiedStatus.transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
  return status === 'active' && isTrial ? 'trial' : status;
}

export function parseSubscription(verifiedStatus: VerifiedStatus): StoreSubscription {
  const { transaction, renewal } = verifiedStatus;
  const { productId, purchaseDate, expiresDate } = transaction;
  if (!isProductId(productId) || purchaseDate === undefined || expiresDate === undefined) {
    throw new InvalidReceiptError(`App Store product ${String(productId)} is not a subscription of this app`);
  }

  const status = getStatus(verifiedStatus);
  const gracePeriodEndMs = status === 'grace_period' ? renewal.gracePeriodExpiresDate : undefined;
  const nextProductId = isProductId(renewal.autoRenewProductId) ? renewal.autoRenewProductId : productId;
  return {
    productId,
    status,
    startedAt: new Date(purchaseDate).toISOString(),
    expiresAt: new Date(transaction.revocationDate ?? gracePeriodEndMs ?? expiresDate).toISOString(),
    renewalProductId: renewal.autoRenewStatus === AutoRenewStatus.ON ? nextProductId : null,
    purchaserId: transaction.appAccountToken ?? null,
    predecessorExternalId: null,
    needsAcknowledgement: false,
  };
}
