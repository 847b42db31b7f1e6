import {
  compareProductTiers,
  isStorePlan,
  TRIAL_DAY_COUNT,
  type Clock,
  type ProductId,
} from '@food-journal/core';
import type {
  BillingProvider,
  PurchaseRequest,
  StorePurchase,
} from '@food-journal/mobile/dependencies/billing-provider.ts';
import type { Dialogs } from '@food-journal/mobile/dependencies/dialogs.ts';
import type { KeyValueStorage } from '@food-journal/mobile/dependencies/key-value-storage.ts';
import { formatFakeReceipt, type FakePurchase } from '../fake-receipt.ts';

/** docs/billing.md describes each scenario. */
const SCENARIOS = [
  'default',
  'trial_used',
  'pending',
  'declined',
  'unavailable',
  'unreachable',
  'loading',
] as const;
const STORAGE_KEY = 'fake-store';
const PRICES: Record<ProductId, string> = {
  base: '$4.99',
  coach: '$9.99',
  coach_plus: '$14.99',
  seats_5: '$29.99',
  seats_20: '$89.99',
  seats_50: '$179.99',
};

export type FakeStoreScenario = (typeof SCENARIOS)[number];

interface FakeStoreOptions {
  clock: Clock;
  dialogs: Dialogs;
  storage: KeyValueStorage;
  scenario?: FakeStoreScenario;
}

/** The store account: its latest purchase. */
interface StoreAccount {
  purchase: FakePurchase;
  isFinished: boolean;
}

export function parseFakeStoreScenario(name: string | null | undefined): FakeStoreScenario {
  return SCENARIOS.find((scenario) => scenario === name) ?? 'default';
}

export function createFakeBillingProvider({
  clock,
  dialogs,
  storage,
  scenario,
}: FakeStoreOptions): BillingProvider {
  const listeners = new Set<() => void>();

  async function readAccount(): Promise<StoreAccount | null> {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? null : (JSON.parse(json) as StoreAccount);
  }

  function writeAccount(account: StoreAccount): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify(account));
  }

  function createStorePurchase(purchase: FakePurchase): StorePurchase {
    return {
      receipt: formatFakeReceipt(purchase),
      finish: () => writeAccount({ purchase, isFinished: true }),
    };
  }

  function hasFreeTrial(productId: ProductId): boolean {
    return isStorePlan(productId) && scenario !== 'trial_used';
  }

  async function buildPurchase({
    productId,
    userId,
    replacedProductId,
  }: PurchaseRequest): Promise<FakePurchase> {
    const latestPurchase = (await readAccount())?.purchase;
    const predecessor = latestPurchase?.purchaserId === userId ? latestPurchase : undefined;
    const isDowngrade = replacedProductId !== null && compareProductTiers(productId, replacedProductId) < 0;
    return {
      purchaserId: userId,
      productId: isDowngrade ? replacedProductId : productId,
      startedAt: clock.getCurrentTime().toISOString(),
      hasTrial: replacedProductId === null && hasFreeTrial(productId),
      renewalProductId: productId,
      predecessor,
    };
  }

  return {
    store: 'app_store',

    fetchProducts(productIds) {
      if (scenario === 'loading') return new Promise(() => {});
      if (scenario === 'unreachable') return Promise.reject(new Error('The fake store is unreachable'));
      const products = productIds.map((id) => ({
        id,
        displayPrice: PRICES[id],
        hasFreeTrial: hasFreeTrial(id),
      }));
      return Promise.resolve(scenario === 'unavailable' ? [] : products);
    },

    async requestPurchase(request) {
      const purchase = await buildPurchase(request);
      const trialText = purchase.hasTrial ? `${TRIAL_DAY_COUNT} days free, then ` : '';
      const isConfirmed = await dialogs.requestConfirmation({
        title: 'Confirm subscription',
        message: `${trialText}${PRICES[request.productId]} a month. This is a test store, so nothing is charged.`,
        confirmLabel: 'Confirm',
        cancelLabel: 'Cancel',
      });
      if (!isConfirmed) return { status: 'cancelled' };
      if (scenario === 'declined') return { status: 'failed' };

      await writeAccount({ purchase, isFinished: false });
      return scenario === 'pending'
        ? { status: 'pending' }
        : { status: 'purchased', purchase: createStorePurchase(purchase) };
    },

    async restorePurchases() {
      const account = await readAccount();
      return account === null || scenario === 'pending' ? [] : [createStorePurchase(account.purchase)];
    },

    async listUnfinishedPurchases() {
      const account = await readAccount();
      return account?.isFinished === false && scenario !== 'pending'
        ? [createStorePurchase(account.purchase)]
        : [];
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async openSubscriptionManagement() {
      const predecessor = (await readAccount())?.purchase;
      const isConfirmed = await dialogs.requestConfirmation({
        title: 'Subscriptions',
        message: 'This is a test store. It can cancel a subscription that was bought on this device.',
        confirmLabel: 'Cancel subscription',
        cancelLabel: 'Done',
        isDestructive: true,
      });
      if (!isConfirmed || predecessor === undefined) return;

      await writeAccount({
        purchase: { ...predecessor, renewalProductId: null, predecessor },
        isFinished: false,
      });
      listeners.forEach((listener) => listener());
    },
  };
}
