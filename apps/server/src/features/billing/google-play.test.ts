import { DAY_MS } from '@food-journal/core';
import { startGooglePlayMock } from '@food-journal/test/mocks/stores/google-play.ts';
import { retryFailedJobs } from '@food-journal/test/support/server/jobs.ts';
import { setUpStore } from '@food-journal/test/support/server/stores.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { TEST_START_TIME } from '@food-journal/test/support/test-clock.ts';
import { expect, test } from 'vitest';

const server = setUpTestServer();
const store = setUpStore(server, startGooglePlayMock);

function countAcknowledgements(purchaseToken: string): number {
  return store.mock.acknowledgedTokens.filter((token) => token === purchaseToken).length;
}

test('acknowledges a purchase that is reported twice only once', async () => {
  const { subscription } = await store.createSubscriber();
  await store.sendNotification(subscription);

  await server.runJobs();

  expect(countAcknowledgements(subscription.id)).toBe(1);
});

test('does not acknowledge a purchase that the app has acknowledged', async () => {
  const { subscription } = await store.createSubscriber();
  store.mock.acknowledgedTokens.push(subscription.id);

  await server.runJobs();

  expect(countAcknowledgements(subscription.id)).toBe(1);
});

test('retries the acknowledgement after an outage', async () => {
  const { subscription } = await store.createSubscriber();
  store.mock.setFailure(503);
  await server.runJobs();
  store.mock.setFailure(null);

  await retryFailedJobs(server);

  expect(countAcknowledgements(subscription.id)).toBe(1);
});

test('keeps the anchor when the replaced token expires before the upgrade is reported', async () => {
  const { user, subscription } = await store.createSubscriber();
  server.clock.advanceTime(5 * DAY_MS);
  const upgrade = store.mock.upgradeSubscription(subscription, 'coach');
  await store.sendNotification(subscription);

  const response = await store.sendReceipt(user, upgrade);

  expect(response.body.allowanceTerms.periodAnchorAt).toBe(TEST_START_TIME);
});

test('does not fall back to a replaced token whose expiry was never reported', async () => {
  const { user, subscription } = await store.createSubscriber();
  const upgrade = store.mock.upgradeSubscription(subscription, 'coach');
  upgrade.status = 'expired';

  const response = await store.sendReceipt(user, upgrade);

  expect(response.body.plan).toBe('none');
});

test('treats a token that the store no longer reports as expired', async () => {
  const { user, subscription } = await store.createSubscriber();
  store.mock.setFailure(410);

  expect((await store.sendReceipt(user, subscription)).body.plan).toBe('none');
});

test('reports a missing Play Console permission as a server fault', async () => {
  const { user, subscription } = await store.createSubscriber();
  store.mock.setFailure(401);

  expect((await store.sendReceipt(user, subscription)).body.error.code).toBe('store_unavailable');
});

test('does not log the purchase token of a failed request', async () => {
  const { user, subscription } = await store.createSubscriber();
  store.mock.setFailure(500);

  await store.sendReceipt(user, subscription);

  expect(server.logLines.join('')).not.toContain(subscription.id);
});

test('answers store_unavailable for the store that is not configured', async () => {
  const user = await server.createUser();

  const response = await user.sendRequest('verifyPurchase', { store: 'app_store', receipt: 'receipt' });

  expect(response.body.error.code).toBe('store_unavailable');
});
