import type { Page } from '@playwright/test';
import { getButton } from '../support/browser/get-button.ts';
import { MEAL_RESPONSE_SAMPLES } from '../support/glucose.ts';
import { expect, test } from './fixtures.ts';

const YESTERDAY = { from: '2027-01-13', to: '2027-01-13' };
const READINGS_PER_DAY = 288;

async function answerDialog(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonName, exact: true }).click();
}

async function requestHealthAccess(page: Page, answer: 'Allow' | 'Don’t Allow'): Promise<void> {
  await getButton(page, /^Apple Health/).click();
  await getButton(page, 'Connect Apple Health').click();
  await answerDialog(page, answer);
}

async function returnToToday(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Today' }).click();
}

test('acceptance 8: a glucose line appears beside meals, and reopening does not duplicate it', async ({
  page,
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.createEntry('meal');
  await openApp({ user, path: '/settings' });
  const glucoseLine = page.getByRole('img', { name: /^Glucose line: .* beside 1 meal$/ });

  await requestHealthAccess(page, 'Allow');
  await expect(getButton(page, 'Sync now')).toBeEnabled();
  await returnToToday(page);
  await expect(glucoseLine).toBeVisible();

  await page.goto('/health-store');
  await expect(getButton(page, 'Sync now')).toBeEnabled();
  await page.goto('/');

  await expect(glucoseLine).toHaveCount(1);
  const journal = await user.callEndpoint('getJournal', { userId: user.id, ...YESTERDAY });
  expect(journal.glucoseReadings).toHaveLength(READINGS_PER_DAY);
});

test('acceptance 9: a denied permission shows off, with a settings link', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });

  await requestHealthAccess(page, 'Don’t Allow');

  await expect(page.getByText('Off · no readings found').filter({ visible: true })).toBeVisible();
  await getButton(page, 'Open settings').click();
  await expect(page.getByRole('alertdialog', { name: 'Health Settings' })).toBeVisible();
});

test('touching the glucose line shows the value at that time', async ({ page, server, openApp }) => {
  const user = await server.createUser({ glucoseUnit: 'mg_dl' });
  await user.callEndpoint('importGlucoseReadings', { readings: MEAL_RESPONSE_SAMPLES });
  await openApp({ user });

  await page.getByRole('img', { name: /^Glucose line/ }).click();

  await expect(page.getByText(/^\d+ at 1[2-4]:\d\d$/)).toBeVisible();
});

test('a connected strap adds sleep to Today with its source', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });

  await getButton(page, /^WHOOP strap/).click();
  await getButton(page, 'Agree and connect').click();
  await answerDialog(page, 'Allow');
  await returnToToday(page);

  await expect(page.getByRole('listitem').filter({ hasText: 'Slept' })).toContainText(/strap|WHOOP/i);
});
