import { isProductId, type ProductId } from '@food-journal/core';
import type * as ExpoIap from 'expo-iap';
import type { StoreProduct } from '../../dependencies/billing-provider.ts';

function listPricingPhases(offer: ExpoIap.SubscriptionOffer): ExpoIap.PricingPhaseAndroid[] {
  return offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function isTrialOffer(offer: ExpoIap.SubscriptionOffer): boolean {
  return listPricingPhases(offer).some(({ priceAmountMicros }) => priceAmountMicros === '0');
}

/** Google Play lists only the offers that the store account is eligible for. A base plan has a single phase. */
export function findGoogleOffer(
  product: ExpoIap.ProductSubscription,
  { canUseTrial }: { canUseTrial: boolean },
) {
  const offers = product.subscriptionOffers ?? [];
  const basePlan = offers.find((offer) => listPricingPhases(offer).length === 1);
  return (canUseTrial ? offers.find(isTrialOffer) : undefined) ?? basePlan;
}

export function parseGoogleProduct(product: ExpoIap.ProductSubscriptionAndroid, id: ProductId): StoreProduct {
  const offer = findGoogleOffer(product, { canUseTrial: true });
  return {
    id,
    // The product's own displayPrice can be that of the first phase, which is free in a trial.
    displayPrice: (offer && listPricingPhases(offer).at(-1)?.formattedPrice) ?? product.displayPrice,
    hasFreeTrial: offer !== undefined && isTrialOffer(offer),
  };
}

export function isAppSubscription(
  product: ExpoIap.ProductOrSubscription,
): product is ExpoIap.ProductSubscription & { id: ProductId } {
  return product.type === 'subs' && isProductId(product.id);
}
