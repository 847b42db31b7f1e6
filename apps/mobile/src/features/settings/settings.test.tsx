import { createTestDependencies } from '@food-journal/test/support/phone/create-test-dependencies.ts';
import { pickDateTime } from '@food-journal/test/support/phone/fake-date-time-picker.tsx';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { resumeApp } from '@food-journal/test/support/phone/resume-app.ts';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { waitForProfile } from '@food-journal/test/support/phone/wait-for-profile.ts';
import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getFailureText } from '../../api/error-text.ts';
import { listStoredUserIds } from '../../storage/account-storage.ts';

async function turnOnSwitch(name: string) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', true);
}

async function createDependenciesWithReminder() {
  const dependencies = createTestDependencies();
  const trigger = { type: 'daily', hour: 18, minute: 0 } as const;
  await dependencies.notifications.replaceSchedule([
    { id: 'daily', title: '', body: '', path: '/', trigger },
  ]);
  return dependencies;
}

const realFetch = globalThis.fetch;

/** Fails the next deletion request with a network error, before or after the server has handled it. */
function failNextDeletion(failure: 'request_lost' | 'response_lost') {
  globalThis.fetch = async (url, request) => {
    if (request.method !== 'DELETE') return realFetch(url, request);
    globalThis.fetch = realFetch;
    if (failure === 'response_lost') await realFetch(url, request);
    throw new TypeError('Network request failed');
  };
}

afterEach(() => {
  globalThis.fetch = realFetch;
});

describe('preferences', () => {
  test('turning Smart Features on for the first time asks for consent', async () => {
    const user = await createUser({ smartFeaturesEnabled: false, hasAiConsent: false });
    const { dependencies } = await renderApp({ user, path: '/settings' });

    await turnOnSwitch('Smart Features');

    await waitForProfile(user, { smartFeaturesEnabled: true, hasAiConsent: true });
    expect(dependencies.dialogs.requests[0].message).toContain('Anthropic');
  });

  test('saves the water unit', async () => {
    const { user } = await renderApp({ path: '/settings' });

    fireEvent.press(await screen.findByRole('radio', { name: 'fl oz' }));

    await waitForProfile(user, { volumeUnit: 'fl_oz' });
  });

  test('saves the time zone of the device', async () => {
    const { user } = await renderApp({ user: await createUser({ timeZone: 'Asia/Tokyo' }) });

    await waitForProfile(user, { timeZone: 'UTC' });
  });
});

describe('reminders', () => {
  test('schedules the picked time', async () => {
    const { dependencies } = await renderApp({ path: '/reminders' });

    await pressButton(/Morning time/);
    await pickDateTime(new Date(2027, 0, 14, 7, 45));

    await waitFor(() =>
      expect(dependencies.notifications.schedule).toMatchObject([{ trigger: { hour: 7, minute: 45 } }]),
    );
  });

  test('schedules one 18:00 reminder again after a flight across 8 time zones', async () => {
    const dependencies = createTestDependencies();
    const deviceLocale = dependencies.getDeviceLocale();
    dependencies.getDeviceLocale = () => ({ ...deviceLocale });
    await renderApp({ dependencies, path: '/reminders' });
    await turnOnSwitch('Evening');
    await waitFor(() => expect(dependencies.notifications.schedule).toHaveLength(1));
    const replaceSchedule = jest.spyOn(dependencies.notifications, 'replaceSchedule');

    deviceLocale.timeZone = 'America/Los_Angeles';
    resumeApp();

    const expectedReminder = expect.objectContaining({ trigger: { type: 'daily', hour: 18, minute: 0 } });
    await waitFor(() => expect(replaceSchedule).toHaveBeenCalledWith([expectedReminder]));
  });

  test('the after-meal reminder opens its meal', async () => {
    const user = await createUser();
    const dependencies = createTestDependencies();
    await user.createEntry('meal', {
      occurredAt: dependencies.clock.getCurrentTime().toISOString(),
      note: 'By the river',
    });
    await renderApp({ user, dependencies, path: '/reminders' });
    await turnOnSwitch('How do you feel?');
    await waitFor(() => expect(dependencies.notifications.schedule).toHaveLength(1));

    dependencies.notifications.tapNotification(dependencies.notifications.schedule[0].path);

    expect(await screen.findByDisplayValue('By the river')).toBeOnTheScreen();
  });

  test('stop when the plan has lapsed', async () => {
    const dependencies = await createDependenciesWithReminder();

    await renderApp({ user: await createUser({ productId: null }), dependencies });

    await waitFor(() => expect(dependencies.notifications.schedule).toEqual([]));
  });

  test('stop when the account was deleted on another device', async () => {
    const user = await createUser();
    const dependencies = await createDependenciesWithReminder();
    await user.callEndpoint('deleteAccount');

    await renderApp({ user, dependencies });

    await waitFor(() => expect(dependencies.notifications.schedule).toEqual([]));
  });

  test('links to the system settings after a denied permission', async () => {
    const { dependencies } = await renderApp({ path: '/reminders' });
    dependencies.dialogs.shouldConfirm = false;

    await turnOnSwitch('Evening');
    await pressButton('Open settings');

    expect(dependencies.openSystemSettings).toHaveBeenCalled();
  });
});

describe('leaving', () => {
  test('signing out removes the token, the data and the reminders from the phone', async () => {
    const { user, dependencies } = await renderApp({ path: '/reminders' });
    await turnOnSwitch('Evening');
    await waitFor(() => expect(dependencies.notifications.schedule).toHaveLength(1));
    await pressButton('Back');
    fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

    await pressButton('Sign out');

    await waitFor(async () => expect((await user.sendRequest('getProfile')).statusCode).toBe(401));
    expect(await dependencies.tokenStore.readToken()).toBeNull();
    expect(await dependencies.storage.getAllKeys()).toEqual([]);
    expect(dependencies.clearImageCache).toHaveBeenCalled();
    expect(dependencies.notifications.schedule).toEqual([]);
  });

  test('signing out offline ends the server session on reconnect', async () => {
    const { user, dependencies } = await renderApp({ path: '/settings' });
    await screen.findByRole('button', { name: 'Sign out' });
    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
    await pressButton('Sign out');
    await waitFor(async () =>
      expect(await dependencies.signedOutTokenStore.readToken()).toContain(user.token),
    );

    globalThis.fetch = realFetch;
    act(() => dependencies.connectivity.setOnline(true));

    await waitFor(async () => expect(await dependencies.signedOutTokenStore.readToken()).toBeNull());
    expect((await user.sendRequest('getProfile')).statusCode).toBe(401);
  });

  test('a deletion whose response is lost erases the account from the phone', async () => {
    const { user, dependencies } = await renderApp({ path: '/delete-account' });
    failNextDeletion('response_lost');

    await pressButton('Delete my account');

    await screen.findByText('Your account has been deleted.');
    expect(await listStoredUserIds(dependencies.storage)).not.toContain(user.id);
  });

  test('a session that expires after a failed deletion keeps the account on the phone', async () => {
    const { user, dependencies } = await renderApp({ path: '/delete-account' });
    failNextDeletion('request_lost');
    await pressButton('Delete my account');
    await screen.findByText(getFailureText('network_error'));
    await waitFor(async () =>
      expect(await dependencies.storage.getItem(`account/${user.id}/pending-deletion`)).toBeNull(),
    );
    await user.callEndpoint('deleteSession', {});

    await pressButton('Delete my account');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await listStoredUserIds(dependencies.storage)).toContain(user.id);
  });

  test('signing out with a pending entry warns first', async () => {
    const { dependencies } = await renderApp();
    await screen.findByText('Nothing logged yet — start with one photo.');
    dependencies.dialogs.shouldConfirm = false;
    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
    await pressButton('Add 250 ml of water');
    await screen.findByRole('button', { name: 'Undo' });
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

    await pressButton('Sign out');

    await waitFor(() =>
      expect(dependencies.dialogs.requests).toMatchObject([{ title: 'Sign out before syncing?' }]),
    );
    expect(await dependencies.tokenStore.readToken()).not.toBeNull();
  });

  test('the export reaches the share sheet with the session token', async () => {
    const { user, dependencies } = await renderApp({ path: '/export' });

    await pressButton('Export JSON');

    await waitFor(() =>
      expect(dependencies.fileSharing.sharedFiles).toMatchObject([
        { fileName: 'food-journal-2027-01-14.json', headers: { Authorization: `Bearer ${user.token}` } },
      ]),
    );
  });

  test('deleting the account ends the session and returns to Welcome', async () => {
    const { user } = await renderApp({ path: '/delete-account' });

    await pressButton('Delete my account');

    expect(await screen.findByText('Notice how food makes you feel')).toBeOnTheScreen();
    expect((await user.sendRequest('getProfile')).statusCode).toBe(401);
  });
});
