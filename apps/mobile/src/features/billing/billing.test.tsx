import { DAY_MS, HOUR_MS } from '@food-journal/core';
import {
  createFakeBillingProvider,
  type FakeStoreScenario,
} from '@food-journal/fakes/phone/billing-provider.ts';
import {
  createTestDependencies,
  type TestDependencies,
} from '@food-journal/test/support/phone/create-test-dependencies.ts';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const RENEWING = { expiresAt: '2027-02-03T12:00:00.000Z' };

async function renderPaywall(scenario?: FakeStoreScenario) {
  const dependencies = createTestDependencies();
  dependencies.billingProvider = createFakeBillingProvider({ ...dependencies, scenario });
  return renderApp({ user: await createUser({ productId: null }), dependencies });
}

function findAddButton() {
  return screen.findByRole('button', { name: 'Add entry' });
}

function purchaseInStore({ billingProvider }: TestDependencies, userId: string) {
  return billingProvider.requestPurchase({ productId: 'base', userId, replacedProductId: null });
}

describe('Paywall', () => {
  test('finishes the store purchase once the server has verified it', async () => {
    const { dependencies } = await renderPaywall();

    await pressButton('Start 7-day free trial');

    await findAddButton();
    expect(await dependencies.billingProvider.listUnfinishedPurchases()).toEqual([]);
  });

  test('leaves the purchase unfinished when the server cannot verify it', async () => {
    const dependencies = createTestDependencies();
    // The test server has no Google Play verifier.
    dependencies.billingProvider.store = 'google_play';
    await renderApp({ user: await createUser({ productId: null }), dependencies });

    await pressButton('Start 7-day free trial');

    expect(await screen.findByText(/There’s no need to pay again/)).toBeOnTheScreen();
    expect(await dependencies.billingProvider.listUnfinishedPurchases()).toHaveLength(1);
  });

  test('clears the failure message when the next purchase is cancelled', async () => {
    const { dependencies } = await renderPaywall('declined');
    await pressButton('Start 7-day free trial');
    await screen.findByText('The purchase didn’t go through. Please try again.');
    dependencies.dialogs.shouldConfirm = false;

    await pressButton('Start 7-day free trial');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('offers no trial to a store account that has had one', async () => {
    await renderPaywall('trial_used');

    expect(await screen.findByRole('button', { name: 'Subscribe for $9.99 a month' })).toBeOnTheScreen();
    expect(screen.queryByText(/free|trial/)).toBeNull();
  });

  test('promises no trial before the store has answered', async () => {
    await renderPaywall('loading');

    await screen.findByText('The full photo journal, on every plan');
    expect(screen.queryByText(/free|trial/)).toBeNull();
  });

  test('says when purchases are unavailable', async () => {
    await renderPaywall('unavailable');

    expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen();
  });

  test('restores a purchase', async () => {
    const { user, dependencies } = await renderPaywall();
    await screen.findByRole('button', { name: 'Start 7-day free trial' });
    await purchaseInStore(dependencies, user.id);

    await pressButton('Restore');

    expect(await findAddButton()).toBeOnTheScreen();
  });

  test('does not restore the purchase of another account', async () => {
    const { dependencies } = await renderPaywall();
    await purchaseInStore(dependencies, (await createUser()).id);

    await pressButton('Restore');

    expect(
      await screen.findByText('This purchase belongs to another Food Journal account.'),
    ).toBeOnTheScreen();
  });

  test('finishes the unfinished purchase of another account', async () => {
    const dependencies = createTestDependencies();
    await purchaseInStore(dependencies, (await createUser()).id);

    await renderApp({ user: await createUser({ productId: null }), dependencies });

    await waitFor(async () =>
      expect(await dependencies.billingProvider.listUnfinishedPurchases()).toEqual([]),
    );
  });
});

describe('cached entitlement', () => {
  async function restartOfflineAfter(durationMs: number) {
    const { user, dependencies } = await renderApp();
    await findAddButton();
    await screen.unmountAsync();
    const restartTime = new Date(dependencies.clock.getCurrentTime().getTime() + durationMs);
    dependencies.connectivity.setOnline(false);
    return renderApp({
      user,
      dependencies: { ...dependencies, clock: { getCurrentTime: () => restartTime } },
    });
  }

  test('opens the journal for 3 days without the server', async () => {
    await restartOfflineAfter(3 * DAY_MS - HOUR_MS);

    expect(await findAddButton()).toBeOnTheScreen();
  });

  test('asks for a connection after 3 days', async () => {
    await restartOfflineAfter(3 * DAY_MS + HOUR_MS);

    expect(await screen.findByText('Confirm your plan')).toBeOnTheScreen();
  });

  test('opens the journal again on reconnect', async () => {
    const { dependencies } = await restartOfflineAfter(3 * DAY_MS + HOUR_MS);
    await screen.findByText('Confirm your plan');

    act(() => dependencies.connectivity.setOnline(true));

    expect(await findAddButton()).toBeOnTheScreen();
  });
});

describe('plan management', () => {
  test('applies an upgrade at once', async () => {
    await renderApp({ user: await createUser({ productId: 'base' }), path: '/plan?intent=upgrade' });

    await pressButton('Upgrade to Coach');

    expect(await screen.findByText('Coach plan')).toBeOnTheScreen();
  });

  test('applies a downgrade at the renewal', async () => {
    await renderApp({
      user: await createUser({ productId: 'coach', subscription: RENEWING }),
      path: '/plan',
    });
    fireEvent.press(await screen.findByRole('radio', { name: /Base/ }));

    await pressButton('Switch to Base');

    expect(await screen.findByText(/^Changes to Base on/)).toBeOnTheScreen();
  });

  test('offers no purchase for a subscription of the other store', async () => {
    await renderApp({ user: await createUser({ subscription: { store: 'google_play' } }), path: '/plan' });

    expect(await screen.findByText(/You subscribed through Google Play/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('lets a coach buy seats', async () => {
    await renderApp({ user: await createUser({ isCoach: true, productId: null }), path: '/seats' });
    fireEvent.press(await screen.findByRole('radio', { name: /20 seats/ }));

    await pressButton('Subscribe for $89.99 a month');

    expect(await screen.findByText('0 of 20 in use')).toBeOnTheScreen();
  });

  test('clears the unconfirmed notice when a background retry verifies the purchase', async () => {
    const dependencies = createTestDependencies();
    dependencies.billingProvider.store = 'google_play';
    await renderApp({
      user: await createUser({ isCoach: true, productId: null }),
      dependencies,
      path: '/seats',
    });
    await pressButton('Subscribe for $29.99 a month');
    await screen.findByText(/There’s no need to pay again/);
    dependencies.billingProvider.store = 'app_store';

    act(() => dependencies.connectivity.setOnline(false));
    act(() => dependencies.connectivity.setOnline(true));

    await screen.findByText('0 of 5 in use');
    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('warns a coach whose seats end within 3 days', async () => {
    const subscription = { expiresAt: '2027-01-16T12:00:00.000Z', renewalProductId: null };

    await renderApp({ user: await createUser({ isCoach: true, subscription }), path: '/coach' });

    expect(await screen.findByText('Your seats end on 16 January')).toBeOnTheScreen();
  });
});
