import { expect, test } from './fixtures.ts';

test('unknown link', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/no-such-route' });
  await expect(page.getByText('That link leads nowhere')).toBeVisible();
  await captureScreen('not-found');
});

test('account that cannot be loaded', async ({ page, openApp, captureScreen }) => {
  await page.route('**/v1/profile', (route) => route.abort());
  await openApp();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('account-offline', { hasVariants: true });
});
