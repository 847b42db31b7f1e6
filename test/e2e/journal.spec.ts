import { readdir } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getButton } from '../support/browser/get-button.ts';
import { expect, pickPhoto, test } from './fixtures.ts';

const NUTRITION_PATTERN = /kcal|calorie|protein|carbs|\bfat\b|\b520\b/i;

function getCard(page: Page, text: string) {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('button', { name: text });
}

async function openForm(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add entry').click();
  await getButton(page, name).click();
}

async function addPhotoMeal(page: Page): Promise<void> {
  await getButton(page, 'Add entry').click();
  await pickPhoto(getButton(page, 'Meal photo'));
  await expect(page.getByRole('heading', { name: 'Your meal' })).toBeVisible();
}

test('acceptance 1: a meal photo shows "Recognising…", then editable items', async ({
  page,
  server,
  openApp,
}) => {
  let finishRecognition = () => {};
  const recognitionGate = new Promise<void>((resolve) => (finishRecognition = resolve));
  const { recognizeMeal } = server.dependencies.mealRecognizer;
  server.dependencies.mealRecognizer = {
    recognizeMeal: (jpeg) => recognitionGate.then(() => recognizeMeal(jpeg)),
  };
  const user = await openApp();

  await addPhotoMeal(page);
  await getButton(page, 'Close').click();
  await expect(getCard(page, 'Recognising…')).toBeVisible();
  finishRecognition();
  await getCard(page, 'Herbed salmon').click();
  await getButton(page, 'Quinoa 1 cup').click();
  await page.getByRole('textbox', { name: 'Item' }).fill('Couscous');
  await getButton(page, 'Save').click();

  await expect(getCard(page, 'Couscous')).toBeVisible();
  await expect
    .poll(async () => (await user.listEntries())[0].items[1])
    .toEqual({ name: 'Couscous', portion: '1 cup' });
});

test('acceptance 3: with macros off, a recognised meal shows no nutrition', async ({
  page,
  server,
  openApp,
}) => {
  const user = await openApp({ user: await server.createUser({ showMacros: false }) });

  await addPhotoMeal(page);
  await expect(getButton(page, 'Quinoa 1 cup')).toBeVisible();
  const mealEntryContent = await page.locator('body').ariaSnapshot();
  await getButton(page, 'Close').click();
  await expect(getCard(page, 'Herbed salmon')).toBeVisible();
  const todayContent = await page.locator('body').ariaSnapshot();

  expect(await user.listEntries()).toMatchObject([{ kcal: 520 }]);
  expect(mealEntryContent).not.toMatch(NUTRITION_PATTERN);
  expect(todayContent).not.toMatch(NUTRITION_PATTERN);
});

test('acceptance 10: water logged offline is pending at once, and syncs on reconnect', async ({
  page,
  context,
  openApp,
}) => {
  const user = await openApp();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
  await context.setOffline(true);

  await openForm(page, 'Water');
  await getButton(page, '250 ml').click();
  await expect(getCard(page, '250 ml')).toContainText('Pending');
  await context.setOffline(false);

  await expect(getCard(page, '250 ml')).not.toContainText('Pending');
  expect(await user.listEntries()).toMatchObject([{ type: 'water', volumeMl: 250 }]);
});

test('acceptance 11: 6000 ml of water blocks Save with a range message', async ({ page, openApp }) => {
  await openApp();

  await openForm(page, 'Water');
  await page.getByRole('textbox', { name: 'Or another amount' }).fill('6000');

  await expect(page.getByText('Enter an amount between 1 and 5000 ml.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('acceptance 12: a deleted meal and its photo are absent after a refresh', async ({
  page,
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const meal = await user.createPhotoMeal({ items: [{ name: 'Ramen', portion: '' }] });
  await openApp({ user });

  await getCard(page, 'Ramen').click();
  await getButton(page, 'More options').click();
  await page.getByRole('menuitem', { name: 'Delete meal' }).click();
  await expect(page.getByText('Meal deleted')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Nothing logged yet — start with one photo.')).toBeVisible();
  await expect.poll(() => user.listEntries()).toEqual([]);
  await expect.poll(() => readdir(`${server.photoDirectory}/${user.id}`)).toEqual([]);
  expect((await page.request.get(meal.photoUrl)).status()).toBe(404);
});

test('logs water in 1 tap, a repeated meal in 2, a mood in 4 and a photo meal in 2', async ({
  page,
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.createPhotoMeal({
    occurredAt: '2027-01-13T08:00:00.000Z',
    items: [{ name: 'Porridge', portion: '' }],
  });
  await openApp({ user });

  await test.step('water', async () => {
    await getButton(page, 'Add 250 ml of water').click();
    await expect(getCard(page, '250 ml')).toBeVisible();
  });
  await test.step('repeated meal', async () => {
    await getButton(page, 'Add entry').click();
    await getButton(page, 'Have it again: Porridge').click();
    await expect(getCard(page, 'Porridge')).toBeVisible();
  });
  await test.step('mood', async () => {
    await getButton(page, 'Add entry').click();
    await getButton(page, 'Mood').click();
    await page.getByRole('radio', { name: 'Good' }).click();
    await getButton(page, 'Save').click();
    await expect(getCard(page, 'Feeling good')).toBeVisible();
  });
  await test.step('photo meal', async () => {
    await getButton(page, 'Add entry').click();
    await pickPhoto(getButton(page, 'Meal photo'));
  });

  await expect
    .poll(() => user.listEntries({ from: '2027-01-14', to: '2027-01-14' }))
    .toMatchObject([
      { type: 'meal', photoId: expect.any(String) },
      { type: 'mood', moodRating: 4, energyRating: 3 },
      { type: 'meal', photoId: expect.any(String), items: [{ name: 'Porridge' }] },
      { type: 'water', volumeMl: 250 },
    ]);
});

test('with the API down, a cold start accepts every kind of write and later syncs each once', async ({
  page,
  server,
  openApp,
}) => {
  const user = await server.createUser({ smartFeaturesEnabled: false });
  await user.createEntry('meal', { items: [{ name: 'Soup', portion: '' }] });
  await user.createEntry('movement', { kind: 'Rowing' });
  await openApp({ user });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Rowing');
  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();

  await getCard(page, 'Soup').click();
  await page.getByRole('radio', { name: 'Hungry', exact: true }).click();
  await getButton(page, 'Save').click();
  await getCard(page, 'Rowing').click();
  await getButton(page, 'Delete').click();
  await openForm(page, 'Sleep');
  await getButton(page, 'Save').click();
  await openForm(page, 'Movement');
  await page.getByRole('radio', { name: '15 min' }).click();
  await getButton(page, 'Save').click();
  await openForm(page, 'Mood');
  await page.getByRole('radio', { name: 'Great' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Add 250 ml of water').click();
  await addPhotoMeal(page);
  await getButton(page, 'Save').click();
  await page.reload();
  await expect(getCard(page, 'Pending')).toHaveCount(6);
  await page.unroute('**/v1/**');
  await page.reload();

  await expect
    .poll(() => user.listEntries())
    .toMatchObject([
      { type: 'meal', photoId: expect.any(String) },
      { type: 'water', volumeMl: 250 },
      { type: 'mood', moodRating: 5 },
      { type: 'movement', kind: 'Walking', durationMinutes: 15 },
      { type: 'meal', items: [{ name: 'Soup' }], reason: 'hungry' },
      { type: 'sleep', occurredAt: '2027-01-13T23:00:00.000Z', endedAt: '2027-01-14T07:00:00.000Z' },
    ]);
  await expect(getCard(page, 'Pending')).toHaveCount(0);
});

for (const { screenName, path, searchText, expectedText } of [
  {
    screenName: 'an uncached week',
    path: '/?date=2026-11-04',
    expectedText: 'This week needs a connection.',
  },
  { screenName: 'search', path: '/search', searchText: 'soup', expectedText: 'Search needs a connection.' },
  { screenName: 'the calendar', path: '/calendar', expectedText: 'The calendar needs a connection.' },
]) {
  test(`with the API down, ${screenName} says that it needs a connection`, async ({ page, openApp }) => {
    await openApp();
    await expect(getButton(page, 'Take a photo')).toBeVisible();
    await page.route('**/v1/**', (route) => route.abort());

    await page.goto(path);
    if (searchText) await page.getByRole('searchbox').fill(searchText);

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
