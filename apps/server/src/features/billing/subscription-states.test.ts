import { DAY_MS, HOUR_MS } from '@food-journal/core';
import { startAppStoreMock } from '@food-journal/test/mocks/stores/app-store.ts';
import { startGooglePlayMock } from '@food-journal/test/mocks/stores/google-play.ts';
import {
  BILLING_PERIOD_MS,
  GRACE_PERIOD_MS,
  refundSubscription,
  renewSubscription,
} from '@food-journal/test/mocks/stores/store-mock.ts';
import { setUpStore } from '@food-journal/test/support/server/stores.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { TEST_START_TIME } from '@food-journal/test/support/test-clock.ts';
import { describe, expect, test } from 'vitest';
import { refreshOverdueSubscriptionsJob } from './refresh-jobs.ts';

const TRIAL_END = '2027-01-21T20:00:00.000Z';

const server = setUpTestServer();

describe.each([
  ['App Store', startAppStoreMock],
  ['Google Play', startGooglePlayMock],
])('%s', (_name, startMock) => {
  const store = setUpStore(server, startMock);

  test('a trial grants the plan with 40 messages', async () => {
    const { user } = await store.createSubscriber({ productId: 'base', isTrial: true });

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({
      plan: 'base',
      trialEndsAt: TRIAL_END,
      allowanceTerms: { messageLimit: 40, periodAnchorAt: TEST_START_TIME },
    });
  });

  test('the first renewal starts the paid allowance at the end of the trial', async () => {
    const { user, subscription } = await store.createSubscriber({ productId: 'base', isTrial: true });
    server.clock.advanceTime(7 * DAY_MS + HOUR_MS);
    renewSubscription(subscription);

    await store.sendNotification(subscription);

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({
      trialEndsAt: null,
      allowanceTerms: { messageLimit: 10, periodAnchorAt: TRIAL_END },
    });
  });

  test('a later renewal extends the plan and keeps the anchor', async () => {
    const { user, subscription } = await store.createSubscriber();
    server.clock.advanceTime(BILLING_PERIOD_MS);
    renewSubscription(subscription);

    await store.sendNotification(subscription);

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({
      expiresAt: '2027-03-15T20:00:00.000Z',
      allowanceTerms: { periodAnchorAt: TEST_START_TIME },
    });
  });

  test('a grace period keeps the plan', async () => {
    const { user, subscription } = await store.createSubscriber();
    server.clock.advanceTime(BILLING_PERIOD_MS + GRACE_PERIOD_MS - HOUR_MS);
    subscription.status = 'grace_period';

    await store.sendNotification(subscription);

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({
      plan: 'base',
      subscription: { status: 'grace_period' },
    });
  });

  test.each(['on_hold', 'expired'] as const)('status %s ends the plan', async (status) => {
    const { user, subscription } = await store.createSubscriber();
    server.clock.advanceTime(BILLING_PERIOD_MS);
    subscription.status = status;

    await store.sendNotification(subscription);

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({
      plan: 'none',
      subscription: { status },
    });
  });

  test('a cancellation keeps the plan for the paid period', async () => {
    const { user, subscription } = await store.createSubscriber();
    subscription.renewalProductId = null;

    await store.sendNotification(subscription);

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({
      plan: 'base',
      subscription: { renewalProductId: null },
    });
  });

  test('a refund ends the plan at once', async () => {
    const { user, subscription } = await store.createSubscriber();
    refundSubscription(subscription, server.clock.getCurrentTime());

    await store.sendNotification(subscription);

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({ plan: 'none' });
  });

  test('an upgrade raises the limit at once and keeps the anchor', async () => {
    const { user, subscription } = await store.createSubscriber({ productId: 'base' });
    server.clock.advanceTime(5 * DAY_MS);

    const response = await store.sendReceipt(
      user,
      store.mock.upgradeSubscription(subscription, 'coach_plus'),
    );

    expect(response.body.allowanceTerms).toEqual({ messageLimit: 80, periodAnchorAt: TEST_START_TIME });
  });

  test('a downgrade waits for the renewal', async () => {
    const { user, subscription } = await store.createSubscriber({ productId: 'coach' });
    subscription.renewalProductId = 'base';

    const response = await store.sendReceipt(user, subscription);

    expect(response.body).toMatchObject({ plan: 'coach', subscription: { renewalProductId: 'base' } });
  });

  test('the scheduled refresh finds a renewal whose notification was lost', async () => {
    const { user, subscription } = await store.createSubscriber();
    server.clock.advanceTime(BILLING_PERIOD_MS + 2 * DAY_MS);
    renewSubscription(subscription);

    await refreshOverdueSubscriptionsJob.run(server.dependencies, {});
    await server.runJobs();

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({ plan: 'base' });
  });

  test('the scheduled refresh finds the end of a hold whose notification was lost', async () => {
    const { user, subscription } = await store.createSubscriber();
    server.clock.advanceTime(BILLING_PERIOD_MS);
    subscription.status = 'on_hold';
    await store.sendNotification(subscription);
    renewSubscription(subscription);

    await refreshOverdueSubscriptionsJob.run(server.dependencies, {});
    await server.runJobs();

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({ plan: 'base' });
  });

  test('an unreported conversion keeps the trial allowance', async () => {
    const { user } = await store.createSubscriber({ productId: 'coach_plus', isTrial: true });

    server.clock.advanceTime(7 * DAY_MS + HOUR_MS);

    expect((await user.callEndpoint('getEntitlement')).allowanceTerms).toEqual({
      messageLimit: 40,
      periodAnchorAt: TEST_START_TIME,
    });
  });

  test('a cancelled trial ends at its expiry without a notification', async () => {
    const { user, subscription } = await store.createSubscriber({ isTrial: true });
    subscription.renewalProductId = null;
    await store.sendNotification(subscription);

    server.clock.advanceTime(7 * DAY_MS);

    expect(await user.callEndpoint('getEntitlement')).toMatchObject({ plan: 'none' });
  });
});
