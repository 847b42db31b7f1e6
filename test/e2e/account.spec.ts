import { readFile } from 'node:fs/promises';
import { APP_LINK_PREFIX } from '@food-journal/core';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { completeOnboarding, signUpInBrowser, waitForMail } from '../support/browser/account.ts';
import { getButton } from '../support/browser/get-button.ts';
import { generateEmail } from '../support/server/accounts.ts';
import { expect, test } from './fixtures.ts';

async function completeOnboardingAndStartTrial(page: Page) {
  await completeOnboarding(page, 'Ada');
  await getButton(page, 'Start 7-day free trial').click();
  await getButton(page, 'Confirm').click();
}

/** Opens the landing page of `link`, then the route that its button would open in the phone app. */
async function followMailedLink(page: Page, link: string) {
  await page.goto(link);
  const appLink = await page.getByRole('link', { name: 'Open the app' }).getAttribute('href');
  await page.goto(appLink.replace(APP_LINK_PREFIX, '/'));
}

test('a new user reaches Today with a password, through onboarding and a trial', async ({
  page,
  openApp,
}) => {
  await openApp({ user: null });

  await signUpInBrowser(page, generateEmail());
  await completeOnboardingAndStartTrial(page);

  await expect(page.getByText('Nothing logged yet — start with one photo.')).toBeVisible();
});

test('a new user reaches Today with a mailed link, through onboarding and a trial', async ({
  page,
  server,
  openApp,
}) => {
  const email = generateEmail();
  await openApp({ user: null });

  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await getButton(page, 'E-mail me a sign-in link').click();
  await followMailedLink(page, (await waitForMail(server, email)).link);
  await completeOnboardingAndStartTrial(page);

  await expect(page.getByText('Nothing logged yet — start with one photo.')).toBeVisible();
});

test('the link from sign-up confirms the address in the same session', async ({ page, server, openApp }) => {
  const email = generateEmail();
  await openApp({ user: null });
  await signUpInBrowser(page, email);

  await followMailedLink(page, (await waitForMail(server, email)).link);

  await expect(page.getByText('Your e-mail address is confirmed.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
});

test('the ZIP export has the journal and the photo of a meal', async ({ page, server, openApp }) => {
  const user = await server.createUser();
  const meal = await user.createPhotoMeal();
  await openApp({ user, path: '/export' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export ZIP').click(),
  ]);

  const files = unzipSync(await readFile(await download.path()));
  expect(Object.keys(files)).toEqual(['journal.json', `photos/${meal.id}.jpg`]);
});
