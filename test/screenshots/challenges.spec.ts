import { DEMO_EMAILS } from '@food-journal/demo/fill-demo.ts';
import { getButton } from '../support/browser/get-button.ts';
import { expect, test } from './fixtures.ts';

const CHALLENGES_PATH = '/insights?section=challenges';

test('an active and a past challenge', async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.journaler, CHALLENGES_PATH);
  await expect(page.getByText('day streak')).toBeVisible();
  await captureScreen('active', { hasVariants: true });

  await getButton(page, /^Water goal/).click();
  await page
    .getByText('longest streak')
    .last()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen('past');
});

test('marks on meals', async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.journaler);
  const badge = page.getByLabel('Home cooking: On track').filter({ visible: true }).first();
  await badge.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('mark-on-card');

  await badge.click();
  await page.getByRole('radiogroup', { name: 'Home cooking' }).scrollIntoViewIfNeeded();
  await captureScreen('mark-in-meal-entry', { hasVariants: true });
});

test('starting a challenge', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: CHALLENGES_PATH });
  await expect(page.getByText('Try one small thing')).toBeVisible();
  await captureScreen('empty', { hasVariants: true });

  await getButton(page, 'Start Water goal').click();
  await getButton(page, 'Start challenge').click();
  await expect(page.getByText(/Enter an amount between/)).toBeVisible();
  await captureScreen('start-water-goal-invalid', { hasVariants: true });

  await page.getByRole('textbox', { name: 'Amount each day' }).fill('1500');
  await getButton(page, 'Start challenge').click();
  await getButton(page, 'Start Your own').click();
  await page
    .getByRole('textbox', { name: 'Your habit' })
    .fill('Have something to eat with my morning coffee before I open the laptop');
  await captureScreen('start-custom');

  await getButton(page, 'Start challenge').click();
  await expect(page.getByText('day streak')).toHaveCount(2);
  await captureScreen('just-started', { hasVariants: true });
});
