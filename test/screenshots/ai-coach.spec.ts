import { DEMO_EMAILS } from '@food-journal/demo/fill-demo.ts';
import type { Page } from '@playwright/test';
import { getButton } from '../support/browser/get-button.ts';
import { SERVER_ERROR_RESPONSE } from '../support/browser/server-error-response.ts';
import {
  createBlockedCoachModel,
  createFailingCoachModel,
  insertAnsweredMessage,
  insertUsedCount,
} from '../support/server/ai-coach.ts';
import { expect, test } from './fixtures.ts';

const QUESTION = 'Why do I run out of energy in the afternoon?';

async function sendMessage(page: Page, body = QUESTION): Promise<void> {
  await page.getByRole('textbox', { name: 'Message to the AI coach' }).fill(body);
  await getButton(page, 'Send').click();
}

test('conversation', async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.journaler, '/coach');
  await expect(page.getByText('37 of 40 left')).toBeVisible();
  await captureScreen('conversation', { hasVariants: true });

  await getButton(page, 'Report this reply').first().click();
  await expect(page.getByText('It felt judgemental')).toBeVisible();
  await captureScreen('report');
});

test('locked', async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.base, '/coach');
  await expect(getButton(page, 'Upgrade')).toBeVisible();
  await captureScreen('locked', { hasVariants: true });

  await page.getByRole('button', { name: 'Get support' }).click();
  await expect(page.getByText('Samaritans')).toBeVisible();
  await captureScreen('helplines', { hasVariants: true });
});

test('locked on Coach Plus, with a started step and the medical notice', async ({
  page,
  server,
  openApp,
  captureScreen,
}) => {
  const user = await server.createUser({ productId: 'coach_plus' });
  await insertUsedCount(server.dependencies, { userId: user.id, usedCount: 79 });
  await insertAnsweredMessage(server.dependencies, {
    userId: user.id,
    body: 'Why do I get headaches at work?',
    reply: {
      body: 'I can’t say what causes them, but your journal has little water on weekdays.',
      nextStep: 'Have a glass of water with lunch',
    },
  });
  await openApp({ user, path: '/coach' });

  await getButton(page, 'Start as a challenge').click();
  await expect(page.getByText('Started as a challenge')).toBeVisible();
  await captureScreen('locked-coach-plus');
});

test('empty, typing and support', async ({ page, server, openApp, captureScreen }) => {
  const model = createBlockedCoachModel();
  server.dependencies.coachModel = model;
  await openApp({ path: '/coach' });
  await expect(page.getByText(QUESTION)).toBeVisible();
  await captureScreen('empty', { hasVariants: true });

  await sendMessage(page);
  await model.firstCall;
  await captureScreen('typing');

  model.finishCalls();
  await sendMessage(page, 'I make myself sick after dinner');
  await expect(getButton(page, 'Talk to someone')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen('support');
});

test('busy and offline', async ({ page, context, server, openApp, captureScreen }) => {
  server.dependencies.coachModel = createFailingCoachModel();
  await openApp({ path: '/coach' });
  await sendMessage(page);
  await expect(page.getByText('Coach is busy, try again')).toBeVisible();
  await captureScreen('busy', { hasVariants: true });

  await context.setOffline(true);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Cancel message')).toBeVisible();
  await page
    .getByRole('textbox')
    .fill('I also wanted to ask about my evenings, because I often snack after dinner and then sleep badly.');
  await captureScreen('offline');
});

test('busy, with a sensitive message', async ({ page, server, openApp, captureScreen }) => {
  server.dependencies.coachModel = createFailingCoachModel();
  await openApp({ path: '/coach' });
  await sendMessage(page, 'Everything feels dark at the moment');
  await expect(getButton(page, 'Talk to someone')).toBeVisible();
  await captureScreen('support-offer', { hasVariants: true });
});

test('loading and error', async ({ page, openApp, captureScreen }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route('**/v1/ai-coach-messages', async (route) => {
    await failure;
    await route.fulfill(SERVER_ERROR_RESPONSE);
  });
  await openApp({ path: '/coach' });
  await expect(page.getByText('40 of 40 left')).toBeVisible();
  await captureScreen('loading');

  failRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('error');
});

test('Smart Features off', async ({ page, server, openApp, captureScreen }) => {
  await openApp({ user: await server.createUser({ smartFeaturesEnabled: false }), path: '/coach' });
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen('off', { hasVariants: true });
});
