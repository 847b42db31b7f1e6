import type { IncompletePurchaseStatus } from '../../dependencies/billing-provider.ts';

const STATUS_BY_ERROR_CODE = new Map<unknown, IncompletePurchaseStatus>([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
  ['already-owned', 'already_owned'],
  ['duplicate-purchase', 'already_owned'],
  ['billing-unavailable', 'unavailable'],
  ['iap-not-available', 'unavailable'],
  ['item-unavailable', 'unavailable'],
  ['sku-not-found', 'unavailable'],
  ['sku-offer-mismatch', 'unavailable'],
]);

/** Classifies an expo-iap error by its `code`. Any other error is `failed`, which the user can retry. */
export function getErrorStatus(error: unknown): IncompletePurchaseStatus {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
  return STATUS_BY_ERROR_CODE.get(code) ?? 'failed';
}
