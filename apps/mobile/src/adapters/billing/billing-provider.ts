import { compareProductTiers, isProductId, isStorePlan, type ProductId } from '@food-journal/core';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type {
  BillingProvider,
  PurchaseRequest,
  PurchaseResult,
  StoreProduct,
  StorePurchase,
} from '../../dependencies/billing-provider.ts';
import { getErrorStatus } from './purchase-errors.ts';
import { findGoogleOffer, isAppSubscription, parseGoogleProduct } from './store-products.ts';

/** Does nothing when connected. Every operation calls it, because Google Play drops idle connections. */
async function connectToStore(): Promise<void> {
  await Iap.initConnection();
}

async function fetchSubscriptions(productIds: readonly ProductId[]) {
  const products: Iap.ProductOrSubscription[] | null = await Iap.fetchProducts({
    skus: [...productIds],
    type: 'subs',
  });
  return (products ?? []).filter(isAppSubscription);
}

async function parseProduct(product: Iap.ProductSubscription & { id: ProductId }): Promise<StoreProduct> {
  if (product.platform === 'android') return parseGoogleProduct(product, product.id);
  const { id, displayPrice, introductoryPricePaymentModeIOS, subscriptionGroupIdIOS } = product;
  const hasFreeTrial =
    introductoryPricePaymentModeIOS === 'free-trial' &&
    typeof subscriptionGroupIdIOS === 'string' &&
    (await Iap.isEligibleForIntroOfferIOS(subscriptionGroupIdIOS));
  return { id, displayPrice, hasFreeTrial };
}

function parsePaidPurchases(purchases: Iap.Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase) =>
    purchase.purchaseState === 'purchased' && purchase.purchaseToken
      ? [
          {
            receipt: purchase.purchaseToken,
            finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
          },
        ]
      : [],
  );
}

function getPurchaseResult(reportedPurchase: Iap.Purchase): PurchaseResult {
  const [purchase] = parsePaidPurchases([reportedPurchase]);
  return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
}

function isInSameGroup(purchase: Iap.Purchase, productId: ProductId): boolean {
  return isProductId(purchase.productId) && isStorePlan(purchase.productId) === isStorePlan(productId);
}

/** The outcome can arrive through a listener, the promise or both. The first report counts. */
async function waitForPurchase(
  productId: ProductId,
  request: Iap.RequestSubscriptionPropsByPlatforms,
): Promise<PurchaseResult> {
  const listeners: { remove: () => void }[] = [];
  try {
    return await new Promise<PurchaseResult>((resolve, reject) => {
      function handlePurchase(purchase: Iap.Purchase): void {
        // A downgrade is reported with the product that stays in effect, so only the group has to match.
        if (isInSameGroup(purchase, productId)) resolve(getPurchaseResult(purchase));
      }

      listeners.push(Iap.purchaseUpdatedListener(handlePurchase), Iap.purchaseErrorListener(reject));
      Iap.requestPurchase({ type: 'subs', request }).then(
        (result) => [result ?? []].flat().forEach(handlePurchase),
        reject,
      );
    });
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}

async function purchaseFromGoogle({
  productId,
  userId,
  replacedProductId,
}: PurchaseRequest): Promise<PurchaseResult> {
  const [product] = await fetchSubscriptions([productId]);
  const offerToken =
    product && findGoogleOffer(product, { canUseTrial: replacedProductId === null })?.offerTokenAndroid;
  if (!offerToken) return { status: 'unavailable' };

  const google = {
    skus: [productId],
    obfuscatedAccountId: userId,
    subscriptionOffers: [{ sku: productId, offerToken }],
  };
  if (replacedProductId === null) return waitForPurchase(productId, { google });

  // Without the replaced purchase's token, Google Play would bill both subscriptions.
  const purchases = await Iap.getAvailablePurchases();
  const purchaseToken = purchases.find((purchase) => purchase.productId === replacedProductId)?.purchaseToken;
  if (!purchaseToken) return { status: 'wrong_store_account' };

  const isUpgrade = compareProductTiers(productId, replacedProductId) > 0;
  return waitForPurchase(productId, {
    google: {
      ...google,
      purchaseToken,
      subscriptionProductReplacementParams: {
        oldProductId: replacedProductId,
        replacementMode: isUpgrade ? 'charge-prorated-price' : 'deferred',
      },
    },
  });
}

async function purchaseFromApple({
  productId,
  userId,
  replacedProductId,
}: PurchaseRequest): Promise<PurchaseResult> {
  // The App Store replaces a group's active product by itself, but only within one store account.
  if (replacedProductId !== null) {
    const purchases = await Iap.getAvailablePurchases();
    if (!purchases.some((purchase) => isInSameGroup(purchase, productId)))
      return { status: 'wrong_store_account' };
  }
  return waitForPurchase(productId, { apple: { sku: productId, appAccountToken: userId } });
}

export function createBillingProvider(androidPackageName: string | undefined): BillingProvider {
  const isIos = Platform.OS === 'ios';

  return {
    store: isIos ? 'app_store' : 'google_play',

    async fetchProducts(productIds) {
      try {
        await connectToStore();
        return await Promise.all((await fetchSubscriptions(productIds)).map(parseProduct));
      } catch (error) {
        if (getErrorStatus(error) === 'unavailable') return [];
        throw error;
      }
    },

    async requestPurchase(request) {
      try {
        await connectToStore();
        return await (isIos ? purchaseFromApple(request) : purchaseFromGoogle(request));
      } catch (error) {
        return { status: getErrorStatus(error) };
      }
    },

    async restorePurchases() {
      await connectToStore();
      await Iap.restorePurchases().catch((error: unknown) => {
        // After a dismissed password prompt, the purchases that the phone already has are still valid.
        if (getErrorStatus(error) !== 'cancelled') throw error;
      });
      return parsePaidPurchases(await Iap.getAvailablePurchases());
    },

    async listUnfinishedPurchases() {
      await connectToStore();
      if (isIos) return parsePaidPurchases(await Iap.getPendingTransactionsIOS());
      const purchases = await Iap.getAvailablePurchases();
      return parsePaidPurchases(
        purchases.filter(
          (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
        ),
      );
    },

    subscribeToPurchases(listener) {
      const subscription = Iap.purchaseUpdatedListener(listener);
      return () => subscription.remove();
    },

    async openSubscriptionManagement(productId) {
      await connectToStore();
      await Iap.deepLinkToSubscriptions({ skuAndroid: productId, packageNameAndroid: androidPackageName });
    },
  };
}
