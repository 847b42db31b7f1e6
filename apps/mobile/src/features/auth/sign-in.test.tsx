import { randomUUID } from 'node:crypto';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { selectMenuItem } from '@food-journal/test/support/phone/select-menu-item.ts';
import { createClient, createUser, runServerCommand } from '@food-journal/test/support/phone/test-api.ts';
import { waitForProfile } from '@food-journal/test/support/phone/wait-for-profile.ts';
import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

const PASSWORD = 'correct horse battery';

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function waitForMail(email: string): Promise<{ code: string; token: string }> {
  return waitFor(async () => {
    const mails = await runServerCommand('listMails', { to: email });
    expect(mails).not.toEqual([]);
    const { text } = mails.at(-1);
    return { code: /^\d+$/m.exec(text)[0], token: /token=(\S+)/.exec(text)[1] };
  });
}

async function signUp() {
  const email = `${randomUUID()}@example.com`;
  const session = await createClient().callEndpoint('createAccount', { email, password: PASSWORD });
  return { ...createClient(session), email };
}

describe('Welcome', () => {
  test('explains an incorrect password', async () => {
    await renderApp({ user: null });

    await enterText('E-mail', `${randomUUID()}@example.com`);
    await enterText('Password', 'incorrect');
    await pressButton('Sign in');

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
  });

  test('keeps the typed address for a new account', async () => {
    await renderApp({ user: null });
    await enterText('E-mail', 'ada@example.com');

    await pressButton(/Create an account/);

    await screen.findByText('Start your journal');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ada@example.com');
  });

  test('signs in with the mailed code', async () => {
    const { email } = await createUser();
    await renderApp({ user: null });

    await enterText('E-mail', email);
    await pressButton('E-mail me a sign-in link');
    await enterText('6-digit code', (await waitForMail(email)).code);

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('offers a new journal for the code of an unconfirmed account', async () => {
    const { email, ...firstUser } = await signUp();
    await renderApp({ user: null, path: `/check-email?email=${email}` });

    await enterText('6-digit code', (await waitForMail(email)).code);
    await pressButton('Start a new journal');

    expect(await screen.findByText('Make it yours')).toBeOnTheScreen();
    await waitForProfile(firstUser, { email: null });
  });

  test('sends the entry that an expired session left pending, after the next sign-in', async () => {
    const user = await createUser();
    await user.callEndpoint('changePassword', { newPassword: PASSWORD });
    const otherDevice = createClient(
      await createClient().callEndpoint('createSession', { email: user.email, password: PASSWORD }),
    );
    await renderApp({ user });
    await screen.findByText('Nothing logged yet — start with one photo.');
    await user.callEndpoint('deleteSession');
    await pressButton('Add 250 ml of water');
    await screen.findByText('Please sign in again');

    await enterText('E-mail', user.email);
    await enterText('Password', PASSWORD);
    await pressButton('Sign in');

    await waitFor(async () => expect(await otherDevice.listEntries()).toMatchObject([{ volumeMl: 250 }]));
  });
});

describe('a link opened while the app runs', () => {
  test('signs in from Welcome', async () => {
    const { email } = await createUser();
    await renderApp({ user: null });
    await enterText('E-mail', email);
    await pressButton('E-mail me a sign-in link');
    await screen.findByText('Check your inbox');
    const { token } = await waitForMail(email);

    act(() => router.navigate(`/sign-in?token=${token}`));

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('returns a confirmed user to the screen that was open when the link has expired', async () => {
    await renderApp();
    await screen.findByRole('tab', { name: 'Today' });

    act(() => router.navigate('/sign-in?token=used'));

    await screen.findByText(/link or code isn’t right/);
    await waitFor(() => expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen());
  });

  test('confirms the address and returns to the screen that was open', async () => {
    const user = await signUp();
    await renderApp({ user });
    await enterText('Your name', 'Ada');
    const { token } = await waitForMail(user.email);

    act(() => router.navigate(`/sign-in?token=${token}`));

    await screen.findByText('Your e-mail address is confirmed.');
    expect(await screen.findByDisplayValue('Ada')).toBeOnTheScreen();
  });
});

test('a mailed code replaces a forgotten password', async () => {
  const user = await createUser();
  await user.callEndpoint('changePassword', { newPassword: 'forgotten password' });
  await renderApp({ user, path: '/password' });

  await pressButton('Forgotten it? Send me a code');
  await enterText('6-digit code', (await waitForMail(user.email)).code);
  await enterText('New password', PASSWORD);
  await pressButton('Save password');

  await screen.findByText('Your new password is saved.');
  const response = await createClient().sendRequest('createSession', {
    email: user.email,
    password: PASSWORD,
  });
  expect(response.statusCode).toBe(200);
});

test('signing out warns an account that has lost its address', async () => {
  const user = await signUp();
  await user.callEndpoint('updateProfile', { onboardingStep: 'complete' });
  const { token } = await waitForMail(user.email);
  await createClient().callEndpoint('createMailSession', { token, shouldCreateNewAccount: true });
  const { dependencies } = await renderApp({ user });

  await pressButton('More options');
  await selectMenuItem('Sign out');

  await waitFor(() =>
    expect(dependencies.dialogs.requests).toMatchObject([{ title: 'Sign out without an e-mail address?' }]),
  );
});

test('an export that fails because the session has ended returns to Welcome', async () => {
  const { user, dependencies } = await renderApp({ path: '/export' });
  await screen.findByText('Journal only');
  await user.callEndpoint('deleteSession');
  dependencies.fileSharing.shareRemoteFile = () => Promise.reject(new Error('Response has status 401'));

  await pressButton('Export JSON');

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});

describe('onboarding', () => {
  test.each([true, false])('records hasAiConsent %s when Smart Features has that value', async (isOn) => {
    const user = await createUser({ onboardingStep: 'preferences', hasAiConsent: false });
    await renderApp({ user });

    fireEvent(await screen.findByRole('switch', { name: 'Smart Features' }), 'valueChange', isOn);
    await pressButton('Continue');

    await waitForProfile(user, { onboardingStep: 'goals', hasAiConsent: isOn });
  });

  test('resumes at the saved step', async () => {
    const user = await createUser({ onboardingStep: 'goals', goals: ['sleep'] });

    await renderApp({ user });

    expect(await screen.findByRole('checkbox', { name: 'Better sleep', checked: true })).toBeOnTheScreen();
  });

  test('goes back from a resumed step', async () => {
    await renderApp({ user: await createUser({ onboardingStep: 'goals' }) });

    await pressButton('Back');

    expect(await screen.findByText('Make it yours')).toBeOnTheScreen();
  });
});
