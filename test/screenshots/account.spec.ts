import { signUpInBrowser, waitForMail } from '../support/browser/account.ts';
import { getButton } from '../support/browser/get-button.ts';
import { waitForText } from '../support/browser/wait-for-text.ts';
import { signUp } from '../support/server/accounts.ts';
import { test } from './fixtures.ts';

test('welcome', async ({ page, openApp, captureScreen }) => {
  await openApp({ user: null });
  await waitForText(page, 'Notice how food');
  await captureScreen('welcome', { hasVariants: true });

  await getButton(page, 'Sign in').click();
  await waitForText(page, 'Enter your password.');
  await captureScreen('welcome-invalid');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('alex@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('incorrect');
  await getButton(page, 'Sign in').click();
  await waitForText(page, 'don’t match');
  await captureScreen('welcome-refused');

  await getButton(page, /Create an account/).click();
  await waitForText(page, 'Start your journal');
  await captureScreen('create-account', { hasVariants: true });
});

test('expired session and link', async ({ page, server, openApp, captureScreen }) => {
  const user = await server.createUser();
  await user.callEndpoint('deleteSession');
  await openApp({ user });
  await waitForText(page, 'Please sign in again');
  await captureScreen('welcome-expired', { hasVariants: true });

  await page.goto('/sign-in?token=used');
  await waitForText(page, 'This link has expired');
  await captureScreen('link-expired');

  await page.route('**/v1/mail-sessions', () => {});
  await page.reload();
  await waitForText(page, 'Signing you in');
  await captureScreen('link-loading');
});

test('sign-in by code', async ({ page, server, openApp, captureScreen }) => {
  const { email } = await signUp(server, 'sam@example.com');
  const { code } = await waitForMail(server, email);
  await openApp({ user: null, path: `/check-email?email=${email}` });
  await waitForText(page, 'Check your inbox');
  await captureScreen('check-email', { hasVariants: true });

  await page.getByLabel('6-digit code').fill(code === '123456' ? '654321' : '123456');
  await waitForText(page, 'isn’t right');
  await captureScreen('check-email-refused');

  await page.getByLabel('6-digit code').fill(code);
  await waitForText(page, 'Is this your journal?');
  await captureScreen('unconfirmed-account', { hasVariants: true });
});

test('onboarding', async ({ page, openApp, captureScreen }) => {
  await openApp({ user: null });
  await signUpInBrowser(page, 'alex.k@example.com');
  await captureScreen('onboarding-preferences', { hasVariants: true });

  await getButton(page, 'Correct it').click();
  await waitForText(page, 'Save and send code');
  await captureScreen('email');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('alex.kim@example.com');
  await getButton(page, 'Save and send code').click();
  await waitForText(page, 'Confirm it’s you');
  await captureScreen('confirm-email');
  await getButton(page, 'Back').click();

  await getButton(page, 'Continue').click();
  for (const name of ['Steadier energy', 'Eating more mindfully', 'Cooking at home']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen('onboarding-goals', { hasVariants: true });

  await getButton(page, 'Continue').click();
  await waitForText(page, 'See the whole picture');
  await captureScreen('onboarding-connections', { hasVariants: true });
});

test('settings', async ({ page, openDemo, captureScreen }) => {
  await openDemo('journaler@example.com', '/settings');
  await waitForText(page, 'Smart Features');
  await captureScreen('settings', { hasVariants: true });

  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen('settings-end', { hasVariants: true });

  await getButton(page, /^Goals/).click();
  await waitForText(page, 'Steadier energy');
  await captureScreen('goals');
  await getButton(page, 'Back').click();

  await getButton(page, /Alex K/).click();
  await waitForText(page, 'Change password');
  await captureScreen('account');

  await getButton(page, 'Change password').click();
  await waitForText(page, 'Current password');
  await captureScreen('password', { hasVariants: true });
  await getButton(page, 'Back').click();

  await getButton(page, /^Name/).click();
  await waitForText(page, 'Your name');
  await captureScreen('name');
});

test('settings of an unconfirmed account with long details', async ({
  page,
  server,
  openApp,
  captureScreen,
}) => {
  const user = await server.createUser({ displayName: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  await user.callEndpoint('changePassword', { newPassword: 'long password' });
  const email = 'maximiliana.featherstonehaugh.cholmondeley@example.com';
  await user.callEndpoint('changeEmail', { email, password: 'long password' });
  await openApp({ user, path: '/settings' });
  await waitForText(page, 'Correct it');
  await captureScreen('settings-long', { hasVariants: true });
});

for (const [state, answer] of [
  ['on', 'Allow'],
  ['denied', 'Don’t allow'],
] as const) {
  test(`reminders ${state}`, async ({ page, openApp, captureScreen }) => {
    await openApp({ path: '/reminders' });
    await page.getByRole('switch', { name: 'Evening' }).click();
    await getButton(page, answer).click();
    await page.getByRole('switch', { name: 'How do you feel?' }).click();
    await waitForText(page, 'Minutes after eating');
    await captureScreen(`reminders-${state}`, { hasVariants: true });
  });
}

test('password without a connection', async ({ page, openApp, captureScreen }) => {
  await page.route('**/v1/password', (route) => route.abort());
  await openApp({ path: '/password' });
  await waitForText(page, 'needs a connection');
  await captureScreen('password-offline');
});

test('export and deletion', async ({ page, context, openApp, captureScreen }) => {
  await openApp({ path: '/delete-account' });
  await waitForText(page, 'What happens');
  await captureScreen('delete-account', { hasVariants: true });

  await getButton(page, /^Export my journal/).click();
  await waitForText(page, 'Journal and photos');
  await captureScreen('export', { hasVariants: true });

  await page.route('**/v1/export', (route) => route.abort());
  await getButton(page, 'Export JSON').click();
  await waitForText(page, 'didn’t finish');
  await captureScreen('export-failed');

  await page.route('**/v1/export.zip', () => {});
  await getButton(page, 'Export ZIP').click();
  await waitForText(page, 'Preparing');
  await captureScreen('export-preparing');

  await page.reload();
  await waitForText(page, 'Journal and photos');
  await context.setOffline(true);
  await waitForText(page, 'You’re offline');
  await captureScreen('export-offline');
});

test('web pages and mail', async ({ page, server, captureScreen }) => {
  for (const name of ['privacy', 'terms', 'sign-in', 'delete-account']) {
    await page.goto(`${server.url}/${name}`);
    await captureScreen(`page-${name}`);
  }
  await page.getByLabel('E-mail').fill('robin@example.com');
  await getButton(page, 'E-mail me a code').click();
  await waitForText(page, 'We’ve sent a code');
  await captureScreen('page-delete-account-code');

  await server.createClient().callEndpoint('requestSignInMail', { email: 'kim@example.com' });
  await waitForMail(server, 'kim@example.com');
  await page.setContent(server.mails.findLast((mail) => mail.to === 'kim@example.com').html);
  await captureScreen('mail');
});
