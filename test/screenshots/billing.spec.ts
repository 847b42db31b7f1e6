import { DAY_MS } from '@food-journal/core';
import { DEMO_EMAILS } from '@food-journal/demo/fill-demo.ts';
import { startSeatTrial } from '@food-journal/server/features/billing/queries.ts';
import type { Page } from '@playwright/test';
import { getButton } from '../support/browser/get-button.ts';
import { linkClient } from '../support/server/coaching.ts';
import { expect, test } from './fixtures.ts';

const ENDED = { status: 'expired', expiresAt: '2027-01-10T12:00:00.000Z', renewalProductId: null };
const RENEWING = { expiresAt: '2027-02-03T12:00:00.000Z' };

async function startTrial(page: Page): Promise<void> {
  await getButton(page, 'Start 7-day free trial').click();
  await getButton(page, 'Confirm').click();
}

test('Paywall', async ({ page, server, openApp, captureScreen }) => {
  await openApp({ user: await server.createUser({ productId: null }) });
  await expect(page.getByText('$9.99', { exact: true })).toBeVisible();
  await captureScreen('paywall', { hasVariants: true });

  await getButton(page, 'More options').click();
  await captureScreen('paywall-menu');
});

for (const [scenario, expectedText] of [
  ['loading', 'The full photo journal'],
  ['trial_used', 'Subscribe for $9.99 a month'],
  ['unavailable', 'Purchases aren’t available'],
  ['unreachable', 'We couldn’t reach the store'],
]) {
  test(`Paywall with store scenario ${scenario}`, async ({ page, server, openApp, captureScreen }) => {
    await openApp({ user: await server.createUser({ productId: null }), path: `/?store=${scenario}` });
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(`paywall-${scenario}`);
  });
}

for (const [scenario, expectedText] of [
  ['pending', 'waiting for approval'],
  ['declined', 'didn’t go through'],
]) {
  test(`Paywall after a ${scenario} purchase`, async ({ page, server, openApp, captureScreen }) => {
    await openApp({ user: await server.createUser({ productId: null }), path: `/?store=${scenario}` });
    await startTrial(page);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(`paywall-${scenario}`, { hasVariants: true });
  });
}

test('Paywall after a purchase that the server could not confirm', async ({
  page,
  server,
  openApp,
  captureScreen,
}) => {
  server.dependencies.receiptVerifiers = {};
  await openApp({ user: await server.createUser({ productId: null }) });
  await startTrial(page);
  await expect(page.getByText('no need to pay again')).toBeVisible();
  await captureScreen('paywall-unconfirmed');
});

test('Paywall of a lapsed plan, and its read-only journal', async ({
  page,
  server,
  openApp,
  captureScreen,
}) => {
  const user = await server.createUser({ subscription: ENDED });
  await user.createPhotoMeal({ items: [{ name: 'Salmon with broccoli', portion: '1 plate' }] });
  await user.createEntry('mood');
  await openApp({ user, path: '/?store=trial_used' });
  await expect(page.getByText('Subscribe for $9.99 a month')).toBeVisible();
  await captureScreen('paywall-lapsed', { hasVariants: true });

  await getButton(page, 'Read my journal').click();
  await expect(page.getByText('Salmon with broccoli')).toBeVisible();
  await captureScreen('read-only-journal', { hasVariants: true });

  await getButton(page, 'Previous day').click();
  await captureScreen('read-only-journal-empty');

  await page.getByRole('tab', { name: 'Month' }).click();
  await expect(page.getByText('You logged something on 1 day')).toBeVisible();
  await captureScreen('read-only-journal-month', { hasVariants: true });
});

test('Paywall of a former client', async ({ page, server, openApp, captureScreen }) => {
  const user = await server.createUser({ productId: null });
  const link = await linkClient(await server.createUser({ isCoach: true, displayName: 'Dana' }), user);
  await user.callEndpoint('endCoachLink', { linkId: link.id });
  await openApp({ user });
  await expect(page.getByText('Dana no longer covers your plan')).toBeVisible();
  await captureScreen('paywall-former-client');
});

test('Paywall offline', async ({ page, context, server, openApp, captureScreen }) => {
  await openApp({ user: await server.createUser({ productId: null }) });
  await expect(page.getByText('$9.99', { exact: true })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('paywall-offline');
});

test('Paywall after a failed payment', async ({ page, server, openApp, captureScreen }) => {
  const user = await server.createUser({
    subscription: { ...ENDED, status: 'on_hold', renewalProductId: 'coach' },
  });
  await openApp({ user, path: '/?store=trial_used' });
  await expect(page.getByText('Update payment method', { exact: true })).toBeVisible();
  await captureScreen('paywall-on-hold');
});

test('plan that cannot be confirmed', async ({ page, server, openApp, captureScreen }) => {
  await openApp();
  await expect(getButton(page, 'Add entry')).toBeVisible();
  await page.route('**/v1/entitlement', (route) => route.abort());
  await page.clock.setSystemTime(server.dependencies.clock.getCurrentTime().getTime() + 4 * DAY_MS);
  await page.reload();
  await expect(page.getByText('Confirm your plan')).toBeVisible();
  await captureScreen('paywall-unverified', { hasVariants: true });
});

test('plan management', async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.journaler, '/plan');
  await expect(getButton(page, 'Manage subscription')).toBeVisible();
  await captureScreen('plan', { hasVariants: true });

  await page.getByRole('radio', { name: 'Coach Plus' }).click();
  await captureScreen('plan-upgrade');
});

for (const [name, subscription] of Object.entries({
  trial: { status: 'trial', expiresAt: '2027-01-19T12:00:00.000Z' },
  cancelled: { ...RENEWING, renewalProductId: null },
  downgraded: { ...RENEWING, renewalProductId: 'base' },
  'grace-period': { ...RENEWING, status: 'grace_period' },
  'other-store': { ...RENEWING, store: 'google_play' },
})) {
  test(`plan: ${name}`, async ({ page, server, openApp, captureScreen }) => {
    await openApp({ user: await server.createUser({ subscription }), path: '/plan' });
    await expect(page.getByText('Coach plan', { exact: true })).toBeVisible();
    await captureScreen(`plan-${name}`);
  });
}

test('plan of a client who still pays the store', async ({ page, server, openApp, captureScreen }) => {
  const user = await server.createUser();
  await linkClient(await server.createUser({ isCoach: true, displayName: 'Dana' }), user);
  await openApp({ user, path: '/plan' });
  await expect(page.getByText('still renews')).toBeVisible();
  await captureScreen('plan-client', { hasVariants: true });
});

test('seats before the trial, during it and after a purchase', async ({
  page,
  server,
  openApp,
  captureScreen,
}) => {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana', productId: null });
  await openApp({ user: coach, path: '/seats' });
  await expect(page.getByText('Subscribe for $29.99 a month')).toBeVisible();
  await captureScreen('seats-new', { hasVariants: true });

  const { database, clock } = server.dependencies;
  await startSeatTrial(database, coach.id, new Date(clock.getCurrentTime().getTime() - 5 * DAY_MS));
  await linkClient(coach, await server.createUser());
  await page.reload();
  await expect(page.getByText('1 of 3 in use')).toBeVisible();
  await captureScreen('seats-trial');

  await getButton(page, /^Subscribe for/).click();
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('1 of 5 in use')).toBeVisible();
  await captureScreen('seats-subscribed');
});

test('seats of a coach who selects too few', async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.coach, '/seats');
  await page.getByRole('radio', { name: /Only 5 of your \d+ clients/ }).click();
  await captureScreen('seats-downgrade');
});

test('seats that have ended', async ({ page, server, openApp, captureScreen }) => {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana', subscription: ENDED });
  await startSeatTrial(server.dependencies.database, coach.id, new Date('2026-12-01T12:00:00.000Z'));
  await openApp({ user: coach, path: '/coach' });
  await expect(page.getByText('Your seats have ended')).toBeVisible();
  await captureScreen('seats-ended-notice');

  await getButton(page, 'Choose seats').click();
  await captureScreen('seats-ended');
});
