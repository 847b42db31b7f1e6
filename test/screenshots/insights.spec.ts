import { DEMO_EMAILS } from '@food-journal/demo/fill-demo.ts';
import { generateJournal, storeJournal } from '@food-journal/demo/journal.ts';
import { DEFAULT_DEMO_PHOTO_DIRECTORY, loadDemoPhotos } from '@food-journal/demo/photos.ts';
import type { Locator } from '@playwright/test';
import { getButton } from '../support/browser/get-button.ts';
import { SERVER_ERROR_RESPONSE } from '../support/browser/server-error-response.ts';
import { expect, test } from './fixtures.ts';

async function scrollToTopOf(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('a full week', async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.journaler, '/insights');
  await getButton(page, 'Previous week').click();
  await expect(page.getByText('over 7 days')).toBeVisible();
  await captureScreen('week-full', { hasVariants: true });

  await getButton(page, /^Wednesday: Mood/).click();
  await captureScreen('week-selected-day');

  await scrollToTopOf(page.getByText('Glucose around meals'));
  await captureScreen('week-glucose', { hasVariants: true });
});

test('three days without glucose', async ({ page, server, openApp, captureScreen }) => {
  const user = await server.createUser();
  const entries = generateJournal(server.dependencies.clock, user.id, 3);
  await storeJournal(
    server.dependencies,
    user.id,
    entries,
    await loadDemoPhotos(DEFAULT_DEMO_PHOTO_DIRECTORY),
  );
  await openApp({ user, path: '/insights' });
  await expect(page.getByText('Mood and meals')).toBeVisible();
  await captureScreen('week-three-days');

  await scrollToTopOf(page.getByText('Glucose around meals'));
  await captureScreen('week-no-glucose');

  await page.getByRole('tab', { name: 'Patterns' }).click();
  await expect(page.getByText('Favourite meals', { exact: true })).toBeVisible();
  await captureScreen('patterns-three-days');

  await scrollToTopOf(page.getByText('What to log next'));
  await captureScreen('patterns-what-to-log');
});

test('no data', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/insights' });
  await expect(page.getByText('Nothing logged this week')).toBeVisible();
  await captureScreen('week-empty');

  await page.getByRole('tab', { name: 'Patterns' }).click();
  await expect(page.getByText('Patterns take a few weeks')).toBeVisible();
  await captureScreen('patterns-empty', { hasVariants: true });
});

test('patterns of the demo journal', async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.journaler, '/insights?section=patterns');
  await expect(page.getByText('You have more energy after longer nights')).toBeVisible();
  await captureScreen('patterns', { hasVariants: true });

  await scrollToTopOf(page.getByText('From the last 30 days'));
  await captureScreen('patterns-descriptive', { hasVariants: true });

  await scrollToTopOf(page.getByText('Meal times'));
  await captureScreen('patterns-descriptive-end');

  await getButton(page, 'See the days: Sleep and energy').click();
  await expect(page.getByText('The days behind it')).toBeVisible();
  await captureScreen('pattern-days', { hasVariants: true });
});

test('loading, error and offline', async ({ page, context, openApp, captureScreen }) => {
  await page.route('**/v1/users/*/patterns', () => undefined);
  await openApp({ path: '/insights?section=patterns' });
  await expect(page.getByRole('tab', { name: 'Patterns' })).toBeVisible();
  await captureScreen('patterns-loading');

  await page.route('**/v1/users/*/patterns', (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('patterns-error');

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Week' }).click();
  await getButton(page, 'Previous week').click({ clickCount: 3 });
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('week-offline');
});
