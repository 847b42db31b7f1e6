import {
  isStorePlan,
  MONTHLY_MESSAGE_LIMITS,
  SEAT_COUNTS,
  type ProductId,
  type Store,
  type StorePlan,
} from '@food-journal/core';

const PLAN_NAMES: Record<StorePlan, string> = { base: 'Base', coach: 'Coach', coach_plus: 'Coach Plus' };

/** As written inside a sentence. */
export const STORE_NAMES: Record<Store, string> = { app_store: 'the App Store', google_play: 'Google Play' };

export function getProductName(productId: ProductId): string {
  return isStorePlan(productId) ? PLAN_NAMES[productId] : `${SEAT_COUNTS[productId]} seats`;
}

export function describeProduct(productId: ProductId, usedSeatCount: number): string {
  if (isStorePlan(productId)) return `${MONTHLY_MESSAGE_LIMITS[productId]} coach messages a month`;
  const seatCount = SEAT_COUNTS[productId];
  return usedSeatCount > seatCount
    ? `Only ${seatCount} of your ${usedSeatCount} clients`
    : `Covers up to ${seatCount} clients`;
}
