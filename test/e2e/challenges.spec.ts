import type { Page } from '@playwright/test';
import { getButton } from '../support/browser/get-button.ts';
import { expect, test } from './fixtures.ts';

const CHALLENGES_PATH = '/insights?section=challenges';

async function logMarkedMeal(page: Page, mark: 'On track' | 'Off track'): Promise<void> {
  await getButton(page, 'Add entry').click();
  await getButton(page, 'Meal without photo').click();
  await page.getByRole('radio', { name: mark }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, new RegExp(`Home cooking: ${mark}`))).toBeVisible();
}

async function openTab(page: Page, name: 'Today' | 'Insights'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

test('acceptance 7: three on-track days give a streak of 3, and an off-track meal resets it', async ({
  page,
  openApp,
}) => {
  await openApp({ path: CHALLENGES_PATH });
  await getButton(page, 'Start Home cooking').click();
  await getButton(page, 'Start date: Today').click();
  await page.getByLabel('Start date', { exact: true }).and(page.locator('input')).fill('2027-01-12');
  await getButton(page, 'Done').click();
  await getButton(page, 'Start challenge').click();

  for (const day of [12, 13, 14]) {
    await getButton(page, new RegExp(`${day}.*: Not marked`)).click();
    await logMarkedMeal(page, 'On track');
    await openTab(page, 'Insights');
  }
  await expect(page.getByLabel('3 day streak')).toBeVisible();

  await openTab(page, 'Today');
  await logMarkedMeal(page, 'Off track');
  await openTab(page, 'Insights');
  await expect(page.getByLabel('0 day streak')).toBeVisible();
  await expect(page.getByLabel('2 longest streak')).toBeVisible();
});

test('a challenge and its mark from an offline phone count at once and reach the server', async ({
  page,
  context,
  openApp,
}) => {
  const user = await openApp({ path: CHALLENGES_PATH });
  await expect(page.getByText('Try one small thing')).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Start Home cooking').click();
  await getButton(page, 'Start challenge').click();
  await openTab(page, 'Today');
  await logMarkedMeal(page, 'On track');
  await openTab(page, 'Insights');
  await expect(page.getByLabel('1 day streak')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => user.callEndpoint('listChallenges', { userId: user.id }))
    .toMatchObject({ challenges: [{ days: { '2027-01-14': 'on' } }] });
});
