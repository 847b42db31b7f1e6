import type { Page } from '@playwright/test';
import { getButton } from '../support/browser/get-button.ts';
import {
  createBlockedCoachModel,
  createFailingCoachModel,
  createFixedCoachModel,
  insertUsedCount,
  MODEL_REPLY,
} from '../support/server/ai-coach.ts';
import { expect, pickPhoto, test } from './fixtures.ts';

function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message to the AI coach' });
}

async function sendMessage(page: Page): Promise<void> {
  await getComposer(page).fill('How was my week?');
  await getButton(page, 'Send').click();
}

test('acceptance 2: with Smart Features off, a photo is not analysed and the coach is off', async ({
  page,
  server,
  openApp,
}) => {
  let recognitionCount = 0;
  const { recognizeMeal } = server.dependencies.mealRecognizer;
  server.dependencies.mealRecognizer = {
    recognizeMeal(jpeg) {
      recognitionCount += 1;
      return recognizeMeal(jpeg);
    },
  };
  const user = await openApp({ path: '/settings' });

  await page.getByRole('switch', { name: 'Smart Features' }).uncheck();
  await page.getByRole('tab', { name: 'Today' }).click();
  await getButton(page, 'Add entry').click();
  await pickPhoto(getButton(page, 'Meal photo'));
  await page.getByRole('textbox', { name: 'Item' }).fill('Lentil soup');
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Coach' }).click();

  await expect(page.getByText('AI Coach is off — enable in Settings')).toBeVisible();
  await expect
    .poll(() => user.listEntries())
    .toMatchObject([
      { items: [{ name: 'Lentil soup' }], photoId: expect.any(String), recognitionStatus: 'none' },
    ]);
  expect(recognitionCount).toBe(0);
});

test('acceptance 4: at 10 messages on Base, the input is locked and offers an upgrade', async ({
  page,
  server,
  openApp,
}) => {
  const user = await server.createUser({ productId: 'base' });
  await insertUsedCount(server.dependencies, { userId: user.id, usedCount: 9 });
  await openApp({ user, path: '/coach' });

  await sendMessage(page);

  await expect(page.getByText('0 of 10 left')).toBeVisible();
  await expect(getComposer(page)).not.toBeEditable();
  await getButton(page, 'Upgrade').click();
  await expect(page).toHaveURL(/\/plan/);
});

test('acceptance 5: a trial has 40 coach messages', async ({ page, server, openApp }) => {
  await openApp({ user: await server.createUser({ productId: null }) });

  await page.getByRole('radio', { name: /^Base/ }).click();
  await getButton(page, 'Start 7-day free trial').click();
  await getButton(page, 'Confirm').click();
  await page.getByRole('tab', { name: 'Coach' }).click();

  await expect(page.getByText('40 of 40 left')).toBeVisible();
});

test('a failed message stays failed across a restart, until the user retries it', async ({
  page,
  server,
  openApp,
}) => {
  server.dependencies.coachModel = createFailingCoachModel();
  await openApp({ path: '/coach' });
  await sendMessage(page);
  await expect(page.getByText('Coach is busy, try again')).toBeVisible();
  server.dependencies.coachModel = createFixedCoachModel();

  await page.reload();
  await getButton(page, 'Try again').click();

  await expect(page.getByText(MODEL_REPLY.body)).toBeVisible();
  await expect(page.getByText('39 of 40 left')).toBeVisible();
});

test('a reply that finishes while the app is closed is there on return', async ({
  page,
  server,
  openApp,
}) => {
  const model = createBlockedCoachModel();
  server.dependencies.coachModel = model;
  await openApp({ path: '/coach' });
  await sendMessage(page);
  await model.firstCall;

  await page.goto('about:blank');
  model.finishCalls();
  await page.goto('/coach');

  await expect(page.getByText(MODEL_REPLY.body)).toBeVisible();
  await expect(page.getByText('39 of 40 left')).toBeVisible();
});
