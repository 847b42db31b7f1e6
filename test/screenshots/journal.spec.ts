import type { Page } from '@playwright/test';
import { getButton } from '../support/browser/get-button.ts';
import { SERVER_ERROR_RESPONSE } from '../support/browser/server-error-response.ts';
import { expect, pickPhoto, test } from './fixtures.ts';

const JOURNAL_ROUTE = '**/v1/users/*/journal*';

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

test('Today and Quick Add with the demo journal', async ({ page, openDemo, captureScreen }) => {
  await openDemo('journaler@example.com');
  await expect(page.getByRole('list', { name: 'Timeline' })).toBeVisible();
  await captureScreen('today', { hasVariants: true });

  await getButton(page, 'Add entry').click();
  await expect(page.getByText('Have it again')).toBeVisible();
  await captureScreen('quick-add', { hasVariants: true });

  await page.goBack();
  await getButton(page, 'Previous day').click();
  await captureScreen('today-past-day');

  await scrollDown(page, 600);
  await expect(page.getByRole('heading', { name: 'Wednesday 13 January' })).toBeVisible();
  await captureScreen('today-scrolled', { hasVariants: true });

  await page.getByRole('img', { name: 'Meal photo' }).first().click();
  await expect(page.getByText('Your meal')).toBeVisible();
  await captureScreen('meal', { hasVariants: true });

  await scrollDown(page, 2000);
  await captureScreen('meal-scrolled');

  await getButton(page, 'More options').click();
  await captureScreen('meal-menu');
});

test('Today without entries', async ({ page, openApp, captureScreen }) => {
  await page.route(JOURNAL_ROUTE, () => {});
  await openApp({ cameraPermission: 'denied' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('today-loading');

  await page.route(JOURNAL_ROUTE, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('today-error');

  await page.route(JOURNAL_ROUTE, (route) => route.abort());
  await getButton(page, 'Try again').click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('today-uncached-week');

  await page.unroute(JOURNAL_ROUTE);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
  await captureScreen('today-empty', { hasVariants: true });

  await getButton(page, 'Add entry').click();
  await getButton(page, 'Meal photo').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen('quick-add-camera-denied');
});

test('Today with long content and nutrition', async ({ page, server, openApp, captureScreen }) => {
  const user = await server.createUser({ showMacros: true, volumeUnit: 'fl_oz' });
  await user.createEntry('sleep', { qualityRating: 4, endedAt: '2027-01-14T09:45:00.000Z' });
  await user.createEntry('movement', {
    kind: 'Walking the long way round the reservoir',
    durationMinutes: 145,
  });
  await user.createEntry('water', { volumeMl: 2461, occurredAt: '2027-01-14T13:00:00.000Z' });
  await user.createEntry('water', { volumeMl: 500, occurredAt: '2027-01-14T13:30:00.000Z' });
  await user.createEntry('mood', {
    occurredAt: '2027-01-14T14:00:00.000Z',
    tags: ['Calm', 'Focused', 'Grateful', 'Social'],
    note: 'A slow morning, then a really good conversation over lunch that stayed with me all afternoon.',
  });
  await user.createEntry('meal', {
    occurredAt: '2027-01-14T15:00:00.000Z',
    items: [
      { name: 'Slow-roasted aubergine with tahini, pomegranate and toasted almonds', portion: '2 halves' },
      { name: 'Flatbread', portion: '' },
    ],
    kcal: 1240,
    proteinGrams: 31.5,
    carbsGrams: 128,
    fatGrams: 64,
    reason: 'social',
    location: 'restaurant',
    tasteRating: 5,
    feelingAfter: 'Pleasantly full, and ready for a walk',
  });
  await openApp({ user });
  await getButton(page, /2 drinks/).click();
  await scrollDown(page, 2000);
  await captureScreen('today-long-content-end', { hasVariants: true });

  await scrollDown(page, -2000);
  await captureScreen('today-long-content', { hasVariants: true });

  await getButton(page, /Slow-roasted/).click();
  await expect(page.getByText('Your meal')).toBeVisible();
  await captureScreen('meal-without-photo', { hasVariants: true });

  await getButton(page, /^Flatbread/).click();
  await getButton(page, /An estimate/).click();
  await page.getByRole('textbox', { name: 'Calories' }).fill('99999');
  await captureScreen('meal-editing');
});

test('recognition', async ({ page, server, openApp, captureScreen }) => {
  let failRecognition = () => {};
  server.dependencies.mealRecognizer = {
    recognizeMeal: () =>
      new Promise((_, reject) => (failRecognition = () => reject(new Error('Model error')))),
  };
  await openApp();
  await pickPhoto(getButton(page, 'Take a photo'));
  await expect(page.getByText('Your meal')).toBeVisible();
  await captureScreen('meal-recognising');

  await getButton(page, 'Close').click();
  await captureScreen('today-recognising');

  failRecognition();
  await expect(page.getByText(/add items yourself/)).toBeVisible();
  await captureScreen('today-recognition-failed');

  await page.getByRole('img', { name: 'Meal photo' }).click();
  await expect(getButton(page, 'Recognise now')).toBeVisible();
  await captureScreen('meal-recognition-failed');
});

test('pending and rejected entries', async ({ page, context, openApp, captureScreen }) => {
  await openApp();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
  await context.setOffline(true);
  await pickPhoto(getButton(page, 'Take a photo'));
  await getButton(page, 'Close').click();
  await getButton(page, 'Add 250 ml of water').click();
  await captureScreen('today-offline', { hasVariants: true });

  const json = { error: { code: 'entry_in_future', message: 'occurredAt is in the future' } };
  await page.route('**/v1/entries', (route) => route.fulfill({ status: 400, json }));
  await context.setOffline(false);
  await expect(page.getByText('Not saved')).toHaveCount(2);
  await captureScreen('today-rejected');

  await getButton(page, 'Review').click();
  await captureScreen('unsaved-changes');
});

test('entry forms', async ({ page, openApp, captureScreen }) => {
  async function openForm(name: string) {
    await getButton(page, 'Add entry').click();
    await getButton(page, name).click();
  }

  const user = await openApp();
  await openForm('Mood');
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('checkbox', { name: 'Calm' }).click();
  await captureScreen('mood', { hasVariants: true });
  await getButton(page, 'Save').click();

  await openForm('Water');
  await page.getByRole('textbox').fill('6000');
  await captureScreen('water-invalid', { hasVariants: true });
  await getButton(page, '500 ml').click();

  await openForm('Movement');
  await page.getByRole('radio', { name: '30 min' }).click();
  await captureScreen('movement', { hasVariants: true });
  await getButton(page, 'Save').click();

  await openForm('Sleep');
  await captureScreen('sleep', { hasVariants: true });
  await getButton(page, 'Save').click();

  await getButton(page, /Walking/).click();
  await captureScreen('movement-editing');

  await page.goto(`/mood?id=${user.id}`);
  await expect(page.getByText('This entry is gone')).toBeVisible();
  await captureScreen('entry-missing');
});
