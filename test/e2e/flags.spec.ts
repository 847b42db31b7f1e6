import { DEFAULT_FLAGS } from '@food-journal/core';
import { expect, test } from './fixtures.ts';

test('the bundled flags apply when the request for the overrides fails', async ({
  page,
  server,
  openApp,
}) => {
  server.dependencies.flags = { ...DEFAULT_FLAGS, challengeTemplates: [] };
  await page.route('**/v1/flags', (route) => route.abort());
  const failedRequest = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/v1/flags'));

  await openApp({ path: '/insights?section=challenges' });
  await failedRequest;

  await expect(page.getByRole('button', { name: /^Start / })).toHaveCount(
    DEFAULT_FLAGS.challengeTemplates.length,
  );
});
