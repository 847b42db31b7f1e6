import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';
import { createBillingProvider } from './billing-provider.ts';

jest.mock('expo-iap', () => ({
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  deepLinkToSubscriptions: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const iap = jest.mocked(ExpoIap);
const provider = createBillingProvider('com.example.foodjournal');
const REQUEST = { productId: 'coach', userId: 'user-1', replacedProductId: null } as const;

function buildOffer(
  offerTokenAndroid: string,
  phases: { priceAmountMicros: string; formattedPrice: string }[],
) {
  return {
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList: phases },
  } as ExpoIap.SubscriptionOffer;
}

function stubProduct({ isTrialEligible }: { isTrialEligible: boolean }): void {
  const paidPhase = { priceAmountMicros: '9990000', formattedPrice: '£9.99' };
  const trialOffer = buildOffer('trial', [{ priceAmountMicros: '0', formattedPrice: 'Free' }, paidPhase]);
  const fields = Platform.select<object>({
    ios: {
      displayPrice: '£9.99',
      introductoryPricePaymentModeIOS: 'free-trial',
      subscriptionGroupIdIOS: '1',
    },
    android: {
      displayPrice: 'Free',
      subscriptionOffers: [buildOffer('base-plan', [paidPhase]), ...(isTrialEligible ? [trialOffer] : [])],
    },
  });
  const product = {
    id: 'coach',
    type: 'subs',
    platform: Platform.OS,
    ...fields,
  } as ExpoIap.ProductSubscription;
  iap.fetchProducts.mockResolvedValue([product]);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(isTrialEligible);
}

function buildPurchase(overrides: Partial<ExpoIap.PurchaseAndroid> = {}): ExpoIap.Purchase {
  return {
    productId: 'coach',
    purchaseState: 'purchased',
    purchaseToken: 'token',
    ...overrides,
  } as ExpoIap.Purchase;
}

/** Makes the store answer the next request through the purchase listener only. */
function stubPurchaseEvents(...purchases: ExpoIap.Purchase[]): void {
  iap.requestPurchase.mockImplementation(() => {
    purchases.forEach((purchase) => iap.purchaseUpdatedListener.mock.lastCall?.[0](purchase));
    return Promise.resolve([]);
  });
}

function createStoreError(code: string): ExpoIap.ExpoPurchaseError {
  return Object.assign(new Error(code), { code: code as ExpoIap.ErrorCode });
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  iap.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
  iap.restorePurchases.mockResolvedValue();
  stubProduct({ isTrialEligible: true });
  stubPurchaseEvents(buildPurchase());
});

test.each([true, false])(
  'reports the recurring price when trial eligibility is %s',
  async (isTrialEligible) => {
    stubProduct({ isTrialEligible });

    expect(await provider.fetchProducts(['coach'])).toEqual([
      { id: 'coach', displayPrice: '£9.99', hasFreeTrial: isTrialEligible },
    ]);
  },
);

test('reports no products when billing is unavailable', async () => {
  iap.initConnection.mockRejectedValue(createStoreError('billing-unavailable'));

  expect(await provider.fetchProducts(['coach'])).toEqual([]);
});

test('rejects the product query after a network error', async () => {
  iap.fetchProducts.mockRejectedValue(createStoreError('network-error'));

  await expect(provider.fetchProducts(['coach'])).rejects.toThrow('network-error');
});

test('returns the receipt without finishing the transaction', async () => {
  const result = await provider.requestPurchase(REQUEST);

  expect(result).toMatchObject({ status: 'purchased', purchase: { receipt: 'token' } });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('ignores a purchase event of the other subscription group', async () => {
  stubPurchaseEvents(buildPurchase({ productId: 'seats_5', purchaseToken: 'other' }), buildPurchase());

  expect(await provider.requestPurchase(REQUEST)).toMatchObject({ purchase: { receipt: 'token' } });
});

test('accepts a purchase that only the promise reports', async () => {
  iap.requestPurchase.mockResolvedValue(buildPurchase());

  expect(await provider.requestPurchase(REQUEST)).toMatchObject({ status: 'purchased' });
});

test('reports an unpaid purchase as pending', async () => {
  stubPurchaseEvents(buildPurchase({ purchaseState: 'pending' }));

  expect(await provider.requestPurchase(REQUEST)).toEqual({ status: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'already_owned'],
  ['sku-not-found', 'unavailable'],
  ['service-timeout', 'failed'],
])('maps %s, reported by both the listener and the promise, to %s', async (code, status) => {
  iap.requestPurchase.mockImplementation(() => {
    iap.purchaseErrorListener.mock.lastCall?.[0](createStoreError(code));
    return Promise.reject(createStoreError(code));
  });

  expect(await provider.requestPurchase(REQUEST)).toEqual({ status });
});

test('starts no second subscription when the store account lacks the replaced one', async () => {
  iap.getAvailablePurchases.mockResolvedValue([]);

  const result = await provider.requestPurchase({ ...REQUEST, replacedProductId: 'base' });

  expect(result).toEqual({ status: 'wrong_store_account' });
  expect(iap.requestPurchase).not.toHaveBeenCalled();
});

test('restores the purchases on the phone when the password prompt is dismissed', async () => {
  iap.restorePurchases.mockRejectedValue(createStoreError('user-cancelled'));
  iap.getAvailablePurchases.mockResolvedValue([buildPurchase()]);

  expect(await provider.restorePurchases()).toMatchObject([{ receipt: 'token' }]);
});

test('restores only paid purchases', async () => {
  iap.getAvailablePurchases.mockResolvedValue([buildPurchase({ purchaseState: 'pending' }), buildPurchase()]);

  expect(await provider.restorePurchases()).toMatchObject([{ receipt: 'token' }]);
});

if (Platform.OS === 'ios') {
  describe('App Store', () => {
    test('passes the user id as the app account token', async () => {
      await provider.requestPurchase(REQUEST);

      expect(iap.requestPurchase.mock.lastCall?.[0].request).toEqual({
        apple: { sku: 'coach', appAccountToken: 'user-1' },
      });
    });

    test('requests a plan change when the store account has the replaced product', async () => {
      iap.getAvailablePurchases.mockResolvedValue([buildPurchase({ productId: 'base' })]);

      const result = await provider.requestPurchase({ ...REQUEST, replacedProductId: 'base' });

      expect(result).toMatchObject({ status: 'purchased' });
    });

    test('finishes an unfinished transaction as a non-consumable', async () => {
      iap.getPendingTransactionsIOS.mockResolvedValue([buildPurchase() as ExpoIap.PurchaseIOS]);
      const [purchase] = await provider.listUnfinishedPurchases();

      await purchase?.finish();

      expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: buildPurchase(), isConsumable: false });
    });
  });
} else {
  describe('Google Play', () => {
    test('requests the trial offer with the user id', async () => {
      await provider.requestPurchase(REQUEST);

      expect(iap.requestPurchase.mock.lastCall?.[0].request.google).toMatchObject({
        obfuscatedAccountId: 'user-1',
        subscriptionOffers: [{ sku: 'coach', offerToken: 'trial' }],
      });
    });

    test.each([
      ['base', 'charge-prorated-price'],
      ['coach_plus', 'deferred'],
    ] as const)('replaces %s in mode %s', async (replacedProductId, replacementMode) => {
      iap.getAvailablePurchases.mockResolvedValue([
        buildPurchase({ productId: replacedProductId, purchaseToken: 'old' }),
      ]);

      await provider.requestPurchase({ ...REQUEST, replacedProductId });

      expect(iap.requestPurchase.mock.lastCall?.[0].request.google).toMatchObject({
        purchaseToken: 'old',
        subscriptionOffers: [{ offerToken: 'base-plan' }],
        subscriptionProductReplacementParams: { oldProductId: replacedProductId, replacementMode },
      });
    });

    test('lists only unacknowledged purchases as unfinished', async () => {
      const acknowledged = buildPurchase({ purchaseToken: 'old', isAcknowledgedAndroid: true });
      iap.getAvailablePurchases.mockResolvedValue([
        acknowledged,
        buildPurchase({ isAcknowledgedAndroid: false }),
      ]);

      expect(await provider.listUnfinishedPurchases()).toMatchObject([{ receipt: 'token' }]);
    });
  });
}
