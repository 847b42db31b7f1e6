import { getButton } from '../support/browser/get-button.ts';
import { SERVER_ERROR_RESPONSE } from '../support/browser/server-error-response.ts';
import { expect, test } from './fixtures.ts';

const SEARCH_ROUTE = '**/v1/entries?*';
const CALENDAR_ROUTE = '**/v1/calendar?*';

test('search', async ({ page, openDemo, captureScreen }) => {
  const searchBox = page.getByRole('searchbox');
  await openDemo('journaler@example.com', '/search');
  await expect(page.getByText('From your recent entries')).toBeVisible();
  await captureScreen('search-suggestions');

  await page.route(SEARCH_ROUTE, () => {});
  await searchBox.fill('soup');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('search-loading');

  await page.unroute(SEARCH_ROUTE);
  await searchBox.fill('sa');
  await expect(page.getByRole('button', { name: 'Satisfied' }).first()).toBeVisible();
  await captureScreen('search-results', { hasVariants: true });

  await searchBox.fill('marmalade');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen('search-empty');

  await page.route(SEARCH_ROUTE, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await searchBox.fill('rice');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('search-error');

  await page.route(SEARCH_ROUTE, (route) => route.abort());
  await searchBox.fill('toast');
  await expect(page.getByText('Search needs a connection.')).toBeVisible();
  await captureScreen('search-offline');
});

test('calendar', async ({ page, openDemo, captureScreen }) => {
  const previousMonthButton = getButton(page, 'Previous month');
  await openDemo('journaler@example.com', '/calendar');
  await expect(page.getByText('You logged something on 14 days.')).toBeVisible();
  await captureScreen('calendar');

  await previousMonthButton.click();
  await expect(page.getByText('You logged something on 31 days.')).toBeVisible();
  await captureScreen('calendar-full', { hasVariants: true });

  await page.route(CALENDAR_ROUTE, () => {});
  await previousMonthButton.click();
  await captureScreen('calendar-loading');

  await page.route(CALENDAR_ROUTE, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await previousMonthButton.click();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('calendar-error');

  await page.route(CALENDAR_ROUTE, (route) => route.abort());
  await previousMonthButton.click();
  await expect(page.getByText('The calendar needs a connection.')).toBeVisible();
  await captureScreen('calendar-offline');
});

test('a new journal', async ({ page, openApp, captureScreen }) => {
  const user = await openApp({ path: '/search' });
  await expect(page.getByText('Look back')).toBeVisible();
  await captureScreen('search-new-journal');

  await openApp({ user, path: '/calendar' });
  await expect(page.getByText('Nothing logged this month.')).toBeVisible();
  await captureScreen('calendar-empty');
});
