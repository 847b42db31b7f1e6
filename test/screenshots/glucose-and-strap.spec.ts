import { DEMO_EMAILS } from '@food-journal/demo/fill-demo.ts';
import type { Page } from '@playwright/test';
import { getButton } from '../support/browser/get-button.ts';
import { NARROW_PHONE_VIEWPORT } from '../support/browser/phone.ts';
import { SERVER_ERROR_RESPONSE } from '../support/browser/server-error-response.ts';
import { setTextScale } from '../support/browser/text-scale.ts';
import { waitForText } from '../support/browser/wait-for-text.ts';
import { buildGlucoseSamples, MEAL_RESPONSE_SAMPLES } from '../support/glucose.ts';
import { insertRevokedStrapConnection } from '../support/server/strap-connection.ts';
import { test } from './fixtures.ts';

const YESTERDAY = { from: '2027-01-13', to: '2027-01-13' };
const READINGS_URL = '**/v1/glucose-readings';

async function scrollToChartAtLargeText(page: Page): Promise<void> {
  const chart = page.getByRole('img', { name: /^Glucose (line|around)/ }).last();
  await chart.waitFor();
  await setTextScale(page, 2);
  await chart.evaluate((element) => element.parentElement.scrollIntoView({ block: 'start' }));
}

test('glucose on Today and in Meal Entry', async ({ page, openDemo, captureScreen }) => {
  const user = await openDemo(DEMO_EMAILS.journaler, `/?date=${YESTERDAY.from}`);
  await page.getByRole('img', { name: /^Glucose line/ }).hover();
  await captureScreen('day', { hasVariants: true });

  await page.getByRole('img', { name: /^Glucose line/ }).hover();
  await page.mouse.down();
  await captureScreen('day-touched');

  const meal = (await user.listEntries(YESTERDAY)).find((entry) => entry.type === 'meal');
  await page.goto(`/meal?id=${meal.id}`);
  await page.getByRole('img', { name: /^Glucose around this meal/ }).scrollIntoViewIfNeeded();
  await captureScreen('meal-response', { hasVariants: true });
});

test('the charts at 200% text', async ({ page, server, openApp, captureScreen }) => {
  const user = await server.createUser();
  await user.callEndpoint('importGlucoseReadings', { readings: MEAL_RESPONSE_SAMPLES });
  const meal = await user.createPhotoMeal();
  await page.setViewportSize(NARROW_PHONE_VIEWPORT);
  await openApp({ user });
  await scrollToChartAtLargeText(page);
  await captureScreen('day-chart-large-text');

  await page.goto(`/meal?id=${meal.id}`);
  await scrollToChartAtLargeText(page);
  await captureScreen('meal-chart-large-text');
});

test('incomplete readings', async ({ page, server, openApp, captureScreen }) => {
  const user = await server.createUser({ glucoseUnit: 'mg_dl' });
  const readings = [
    ...buildGlucoseSamples('2027-01-14T00:00:00Z', [98, 95, 91, 88, 84, 85, 89, 92, 90, 87, 88, 91, 93]),
    ...buildGlucoseSamples('2027-01-14T05:00:00Z', [94]),
    ...MEAL_RESPONSE_SAMPLES.slice(0, 9),
  ];
  await user.callEndpoint('importGlucoseReadings', { readings });
  const meal = await user.createPhotoMeal({ items: [{ name: 'Tomato soup' }] });
  await user.createEntry('meal', { occurredAt: '2027-01-14T14:15:00Z', items: [{ name: 'Apple' }] });
  await openApp({ user });
  await waitForText(page, 'Readings can take up to 3 hours to arrive.');
  await captureScreen('day-with-gaps');

  await page.goto(`/meal?id=${meal.id}`);
  await page.getByText(/^Another meal falls/).scrollIntoViewIfNeeded();
  await captureScreen('meal-response-incomplete');
});

test('the health store', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/health-store' });
  await waitForText(page, 'See glucose beside your meals');
  await captureScreen('health-off', { hasVariants: true });

  await getButton(page, 'Connect Apple Health').click();
  await getButton(page, 'Don’t Allow').click();
  await waitForText(page, 'Off · no readings found');
  await captureScreen('health-no-readings', { hasVariants: true });

  await page.route(READINGS_URL, (route) => route.abort());
  await getButton(page, 'Open settings').click();
  await getButton(page, 'Allow').click();
  await waitForText(page, 'Waiting for a connection');
  await captureScreen('health-error');

  // Only the first page is answered, which holds the import at partial progress.
  await page.route(READINGS_URL, () => {});
  await page.route(READINGS_URL, (route) => route.continue(), { times: 1 });
  await getButton(page, 'Try again').click();
  await waitForText(page, /days · [1-9]\d%/);
  await captureScreen('health-importing');

  await page.unrouteAll();
  await page.reload();
  await waitForText(page, /^Connected/);
  await captureScreen('health-connected');
});

test('the health store on Android', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/health-store?health=android' });
  await getButton(page, 'Connect Health Connect').click();
  await getButton(page, 'Don’t Allow').click();
  await waitForText(page, 'Off · access not allowed');
  await captureScreen('health-denied');

  await openApp({ path: '/health-store?health=unavailable' });
  await getButton(page, 'Connect Health Connect').click();
  await waitForText(page, 'Off · not available');
  await captureScreen('health-unavailable');
});

test('the health store with readings from another phone', async ({
  page,
  server,
  openApp,
  captureScreen,
}) => {
  const user = await server.createUser();
  await user.callEndpoint('importGlucoseReadings', { readings: MEAL_RESPONSE_SAMPLES });
  await openApp({ user, path: '/settings' });
  await page.getByText('readings kept').scrollIntoViewIfNeeded();
  await captureScreen('health-earlier-readings-in-settings');

  await page.goto('/health-store');
  await waitForText(page, 'Your earlier readings are kept');
  await captureScreen('health-earlier-readings', { hasVariants: true });

  await getButton(page, 'Connect Apple Health').click();
  await getButton(page, 'Don’t Allow').click();
  await waitForText(page, 'Off · no readings found');
  await page.goto('/');
  await waitForText(page, /aren’t syncing/);
  await captureScreen('health-no-access-on-today');
});

test('the strap', async ({ page, server, openApp, captureScreen }) => {
  const user = await openApp({ path: '/strap' });
  await waitForText(page, 'Agree and connect');
  await captureScreen('strap-off', { hasVariants: true });

  await page.route('**/v1/strap{,/syncs}', () => {});
  await getButton(page, 'Agree and connect').click();
  await getButton(page, 'Allow').click();
  await waitForText(page, 'Connecting…');
  await captureScreen('strap-connecting');

  await page.unrouteAll();
  await page.reload();
  await waitForText(page, /^Connected · synced/);
  await captureScreen('strap-connected');

  await insertRevokedStrapConnection(server.dependencies, user.id);
  await page.goto('/');
  await waitForText(page, /stopped syncing/);
  await captureScreen('strap-error-on-today');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Needs reconnecting').scrollIntoViewIfNeeded();
  await captureScreen('strap-error-in-settings');

  await page.goto('/strap');
  await waitForText(page, 'Needs reconnecting');
  await captureScreen('strap-error');

  await getButton(page, 'Disconnect').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Disconnect' }).click();
  await getButton(page, 'Keep').click();
  await waitForText(page, 'Remove imported entries');
  await captureScreen('strap-entries-kept');
});

test('the strap in a deployment without credentials', async ({ page, server, openApp, captureScreen }) => {
  server.dependencies.strapSource = null;
  await openApp({ path: '/strap' });
  await waitForText(page, 'Not available');
  await captureScreen('strap-unavailable');
});

test('the strap before its status has loaded', async ({ page, openApp, captureScreen }) => {
  await page.route('**/v1/strap', () => {});
  await openApp({ path: '/strap' });
  await waitForText(page, 'WHOOP strap');
  await captureScreen('strap-loading');

  await page.route('**/v1/strap', (route) => route.abort());
  await page.reload();
  await waitForText(page, 'You’re offline');
  await captureScreen('strap-offline');

  await page.route('**/v1/strap', (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await getButton(page, 'Try again').click();
  await waitForText(page, 'That didn’t load');
  await captureScreen('strap-load-error');
});
