import { DEFAULT_FLAGS } from '@food-journal/core';
import { getButton } from '../support/browser/get-button.ts';
import { insertAnsweredMessage } from '../support/server/ai-coach.ts';
import { expect, test } from './fixtures.ts';

const CHALLENGES_PATH = '/insights?section=challenges';

test('the list has only the templates that the flags enable', async ({ page, server, openApp }) => {
  server.dependencies.flags = { ...DEFAULT_FLAGS, challengeTemplates: ['more_veg'] };

  await openApp({ path: CHALLENGES_PATH });

  await expect(getButton(page, /^Start /)).toHaveCount(1);
  await expect(getButton(page, 'Start More veg')).toBeVisible();
});

test("the AI coach's next step cannot start a challenge while the flags disable custom ones", async ({
  page,
  server,
  openApp,
}) => {
  server.dependencies.flags = { ...DEFAULT_FLAGS, challengeTemplates: ['more_veg'] };
  const user = await server.createUser();
  await insertAnsweredMessage(server.dependencies, {
    userId: user.id,
    body: 'What could I try?',
    reply: { body: 'Weekdays have little water.', nextStep: 'Have water with lunch' },
  });

  await openApp({ user, path: '/coach' });

  await expect(page.getByText('Have water with lunch')).toBeVisible();
  await expect(getButton(page, 'Start as a challenge')).toBeHidden();
});

test('the bundled flags apply when the request for the overrides fails', async ({
  page,
  server,
  openApp,
}) => {
  server.dependencies.flags = { ...DEFAULT_FLAGS, challengeTemplates: [] };
  await page.route('**/v1/flags', (route) => route.abort());
  const failedRequest = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/v1/flags'));

  await openApp({ path: CHALLENGES_PATH });
  await failedRequest;

  await expect(getButton(page, /^Start /)).toHaveCount(DEFAULT_FLAGS.challengeTemplates.length);
});
