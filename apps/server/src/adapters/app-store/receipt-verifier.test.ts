import { startAppStoreMock, type AppStoreMockOptions } from '@food-journal/test/mocks/stores/app-store.ts';
import { createTestClock } from '@food-journal/test/support/test-clock.ts';
import { expect, onTestFinished, test } from 'vitest';
import { InvalidReceiptError } from '../../features/billing/receipt-verifier.ts';

async function startStoreWithPurchase(options: AppStoreMockOptions = {}) {
  const mock = await startAppStoreMock(createTestClock(), options);
  onTestFinished(() => mock.stop());
  const subscription = mock.purchaseSubscription({ purchaserId: null });
  return { mock, subscription, verifier: mock.verifier, receipt: mock.createReceipt(subscription) };
}

test('reads a sandbox purchase from the sandbox host', async () => {
  const { verifier, receipt } = await startStoreWithPurchase({ environment: 'Sandbox' });

  const key = await verifier.verifyReceipt(receipt);

  expect(await verifier.fetchSubscription(key)).toMatchObject({ status: 'active' });
});

test('accepts a sandbox notification, which has no appAppleId', async () => {
  const { mock, subscription, verifier } = await startStoreWithPurchase({ environment: 'Sandbox' });
  const { body } = mock.createNotification(subscription);

  const key = await verifier.verifyNotification({ body, authorization: undefined });

  expect(key).toEqual({ externalId: subscription.id, isSandbox: true });
});

test.each([{ environment: 'Xcode' }, { bundleId: 'com.example.other' }] as const)(
  'rejects a receipt signed for %j',
  async (options) => {
    const { verifier, receipt } = await startStoreWithPurchase(options);

    await expect(verifier.verifyReceipt(receipt)).rejects.toThrow(InvalidReceiptError);
  },
);

test('rejects a receipt whose payload was replaced after signing', async () => {
  const { mock, subscription, verifier, receipt } = await startStoreWithPurchase();
  const [header, , signature] = receipt.split('.');
  const [, otherPayload] = mock.createReceipt({ ...subscription, productId: 'coach_plus' }).split('.');

  await expect(verifier.verifyReceipt([header, otherPayload, signature].join('.'))).rejects.toThrow(
    InvalidReceiptError,
  );
});

test('rejects text that is not a JWS', async () => {
  const { verifier } = await startStoreWithPurchase();

  await expect(verifier.verifyReceipt('receipt')).rejects.toThrow(InvalidReceiptError);
});

test('rejects a transaction id that is unknown to the store', async () => {
  const { verifier } = await startStoreWithPurchase();

  await expect(verifier.fetchSubscription({ externalId: '1', isSandbox: false })).rejects.toThrow(
    InvalidReceiptError,
  );
});
