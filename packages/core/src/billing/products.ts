export const STORES = ['app_store', 'google_play'] as const;

/** A journaler's plans, from the lowest tier to the highest. Each name is also the product id in both stores. */
export const STORE_PLANS = ['base', 'coach', 'coach_plus'] as const;
/** A health coach's seat products, from the lowest tier to the highest: the second subscription group. */
export const SEAT_PRODUCT_IDS = ['seats_5', 'seats_20', 'seats_50'] as const;
export const PRODUCT_IDS = [...STORE_PLANS, ...SEAT_PRODUCT_IDS] as const;

export type Store = (typeof STORES)[number];
export type StorePlan = (typeof STORE_PLANS)[number];
export type SeatProductId = (typeof SEAT_PRODUCT_IDS)[number];
export type ProductId = StorePlan | SeatProductId;

export const TRIAL_DAY_COUNT = 7;
export const TRIAL_MESSAGE_LIMIT = 40;
export const TRIAL_SEAT_COUNT = 3;
export const MONTHLY_MESSAGE_LIMITS: Record<StorePlan, number> = { base: 10, coach: 40, coach_plus: 80 };
export const SEAT_COUNTS: Record<SeatProductId, number> = { seats_5: 5, seats_20: 20, seats_50: 50 };

export function isProductId(value: unknown): value is ProductId {
  return PRODUCT_IDS.some((productId) => productId === value);
}

export function isStorePlan(productId: ProductId): productId is StorePlan {
  return STORE_PLANS.some((plan) => plan === productId);
}

export function isSeatProductId(productId: ProductId): productId is SeatProductId {
  return !isStorePlan(productId);
}

/** Positive when `first` is a higher tier than `second`. Both must be in one subscription group. */
export function compareProductTiers(first: ProductId, second: ProductId): number {
  return PRODUCT_IDS.indexOf(first) - PRODUCT_IDS.indexOf(second);
}
