import type { ProductId, Store } from '@food-journal/core';

export interface StoreProduct {
  id: ProductId;
  /** The monthly price, formatted by the store in the customer's currency. */
  displayPrice: string;
  /** `false` once the store account has had the trial. */
  hasFreeTrial: boolean;
}

export interface StorePurchase {
  receipt: string;
  /** Call only after the server has stored the purchase. The store keeps delivering it until then. */
  finish(): Promise<void>;
}

export interface PurchaseRequest {
  productId: ProductId;
  /** The store records it, which binds the purchase to the account. */
  userId: string;
  /** The active product that this purchase upgrades or downgrades. */
  replacedProductId: ProductId | null;
}

export type IncompletePurchaseStatus =
  | 'cancelled'
  | 'pending'
  | 'already_owned'
  /** The replaced product belongs to a store account other than the phone's. */
  | 'wrong_store_account'
  | 'unavailable'
  | 'failed';

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: IncompletePurchaseStatus };

export interface BillingProvider {
  store: Store;
  /** Omits the products that the store does not sell on this phone. Rejects when the store cannot be reached. */
  fetchProducts(productIds: readonly ProductId[]): Promise<StoreProduct[]>;
  requestPurchase(request: PurchaseRequest): Promise<PurchaseResult>;
  /** Can ask for the store password, so only a user action may call it. */
  restorePurchases(): Promise<StorePurchase[]>;
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Reports a purchase made outside `requestPurchase`, such as an approved one. Returns the unsubscribe function. */
  subscribeToPurchases(listener: () => void): () => void;
  openSubscriptionManagement(productId: ProductId): Promise<void>;
}
