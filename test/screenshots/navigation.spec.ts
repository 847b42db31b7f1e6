import { expect, test } from './fixtures.ts';

test('unknown link', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/no-such-route' });
  await expect(page.getByText('That link leads nowhere')).toBeVisible();
  await captureScreen('not-found', { hasVariants: true });
});
