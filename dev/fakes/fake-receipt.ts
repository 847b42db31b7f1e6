import type { ProductId } from '@food-journal/core';

/**
 * A subscription of the fake store. Its JSON is both the receipt and the external id, so the fake verifier needs no
 * state. As on Google Play, each change issues a new one that names its predecessor.
 */
export interface FakePurchase {
  purchaserId: string;
  productId: ProductId;
  startedAt: string;
  hasTrial: boolean;
  /** The product after the first period, or `null` if the subscription ends then. */
  renewalProductId: ProductId | null;
  predecessor?: FakePurchase;
}

const RECEIPT_PREFIX = 'fake-store:';

export function formatFakeReceipt(purchase: FakePurchase): string {
  return RECEIPT_PREFIX + JSON.stringify(purchase);
}

export function parseFakeReceipt(receipt: string): FakePurchase | null {
  return receipt.startsWith(RECEIPT_PREFIX)
    ? (JSON.parse(receipt.slice(RECEIPT_PREFIX.length)) as FakePurchase)
    : null;
}
