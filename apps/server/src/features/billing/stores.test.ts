import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@food-journal/core';
import { startAppStoreMock } from '@food-journal/test/mocks/stores/app-store.ts';
import { startGooglePlayMock } from '@food-journal/test/mocks/stores/google-play.ts';
import {
  expireSubscription,
  refundSubscription,
  renewSubscription,
} from '@food-journal/test/mocks/stores/store-mock.ts';
import { setUpStore } from '@food-journal/test/support/server/stores.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';

const server = setUpTestServer();

describe.each([
  ['App Store', startAppStoreMock],
  ['Google Play', startGooglePlayMock],
])('%s', (_name, startMock) => {
  const store = setUpStore(server, startMock);

  describe('notifications', () => {
    test('a repeated notification changes nothing', async () => {
      const { user, subscription } = await store.createSubscriber({ isTrial: true });
      server.clock.advanceTime(7 * DAY_MS);
      renewSubscription(subscription);
      const notification = store.mock.createNotification(subscription);
      await store.deliverNotification(notification);
      const expectedEntitlement = await user.callEndpoint('getEntitlement');
      server.clock.advanceTime(HOUR_MS);

      await store.deliverNotification(notification);

      expect(await user.callEndpoint('getEntitlement')).toEqual(expectedEntitlement);
    });

    test('an earlier notification that arrives last does not restore the plan', async () => {
      const { user, subscription } = await store.createSubscriber();
      const earlierNotification = store.mock.createNotification(subscription);
      expireSubscription(subscription);
      await store.sendNotification(subscription);

      await store.deliverNotification(earlierNotification);

      expect(await user.callEndpoint('getEntitlement')).toMatchObject({ plan: 'none' });
    });

    test('a notification that precedes the receipt grants the plan to the purchaser', async () => {
      const user = await server.createUser({ productId: null });

      await store.sendNotification(store.mock.purchaseSubscription({ purchaserId: user.id }));

      expect(await user.callEndpoint('getEntitlement')).toMatchObject({ plan: 'base' });
    });

    test('a notification for a deleted account is acknowledged', async () => {
      const response = await store.sendNotification(
        store.mock.purchaseSubscription({ purchaserId: randomUUID() }),
      );

      expect(response.statusCode).toBe(204);
    });

    test('a test notification is acknowledged', async () => {
      expect((await store.sendNotification(null)).statusCode).toBe(204);
    });

    test('a forged notification is rejected', async () => {
      const { subscription } = await store.createSubscriber();

      expect((await store.sendNotification(subscription, { isForged: true })).statusCode).toBe(400);
    });

    test('a malformed notification is rejected', async () => {
      const { headers } = store.mock.createNotification(null);

      const response = await store.deliverNotification({
        headers,
        body: { signedPayload: 1, message: { data: 'x' } },
      });

      expect(response.statusCode).toBe(400);
    });

    test('a store outage asks for redelivery and keeps the plan', async () => {
      const { user, subscription } = await store.createSubscriber();
      store.mock.setFailure(500);

      const response = await store.sendNotification(subscription);

      expect(response.statusCode).toBe(503);
      expect(await user.callEndpoint('getEntitlement')).toMatchObject({ plan: 'base' });
    });
  });

  describe('receipts', () => {
    test('a forged receipt is rejected', async () => {
      const user = await server.createUser({ productId: null });
      const subscription = store.mock.purchaseSubscription({ purchaserId: user.id });

      const response = await store.sendReceipt(user, subscription, { isForged: true });

      expect(response.body.error.code).toBe('invalid_receipt');
    });

    test('a receipt from before a refund grants nothing', async () => {
      const { user, subscription } = await store.createSubscriber();
      const receipt = store.mock.createReceipt(subscription);
      refundSubscription(subscription, server.clock.getCurrentTime());

      const entitlement = await user.callEndpoint('verifyPurchase', { store: store.mock.store, receipt });

      expect(entitlement.plan).toBe('none');
    });

    test('a receipt of another account is rejected', async () => {
      const { subscription } = await store.createSubscriber();
      const otherUser = await server.createUser({ productId: null });

      const response = await store.sendReceipt(otherUser, subscription);

      expect(response.body.error.code).toBe('purchase_taken');
      expect(await otherUser.callEndpoint('getEntitlement')).toMatchObject({ plan: 'none' });
    });

    test('a receipt of a deleted account moves to the account that restores it', async () => {
      const { user, subscription } = await store.createSubscriber();
      await user.callEndpoint('deleteAccount');
      await server.runJobs();

      const response = await store.sendReceipt(await server.createUser({ productId: null }), subscription);

      expect(response.body.plan).toBe('base');
    });

    test('a receipt that is restored before the erasure job stays with the new account', async () => {
      const { user, subscription } = await store.createSubscriber();
      const newUser = await server.createUser({ productId: null });
      await user.callEndpoint('deleteAccount');

      await store.sendReceipt(newUser, subscription);
      await server.runJobs();

      expect(await newUser.callEndpoint('getEntitlement')).toMatchObject({ plan: 'base' });
    });

    test('one of two concurrent claims gets a purchase that names no account', async () => {
      const subscription = store.mock.purchaseSubscription({ purchaserId: null });
      const claimants = [await server.createUser(), await server.createUser()];

      const responses = await Promise.all(claimants.map((user) => store.sendReceipt(user, subscription)));

      expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
    });
  });
});
