import { getButton } from '../support/browser/get-button.ts';
import { linkClient } from '../support/server/coaching.ts';
import { expect, test } from './fixtures.ts';

const ENDED = { status: 'expired', expiresAt: '2027-01-10T12:00:00.000Z', renewalProductId: null };

test('a trial bought on the Paywall leads to Today and is stored on the server', async ({
  page,
  server,
  openApp,
}) => {
  const user = await openApp({ user: await server.createUser({ productId: null }) });

  await page.getByRole('radio', { name: 'Coach Plus' }).click();
  await getButton(page, 'Start 7-day free trial').click();
  await getButton(page, 'Confirm').click();

  await expect(getButton(page, 'Add entry')).toBeVisible();
  expect(await user.callEndpoint('getEntitlement')).toMatchObject({
    plan: 'coach_plus',
    subscription: { status: 'trial' },
  });
});

test('a pending purchase that the store approves starts the plan at the next launch', async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ user: await server.createUser({ productId: null }), path: '/?store=pending' });
  await getButton(page, 'Start 7-day free trial').click();
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Your purchase is waiting for approval')).toBeVisible();

  await page.goto('/');

  await expect(getButton(page, 'Add entry')).toBeVisible();
});

test('a user with a lapsed plan can read the journal', async ({ page, server, openApp }) => {
  const user = await server.createUser({ subscription: ENDED });
  await user.createEntry('meal', { items: [{ name: 'Lentil soup', portion: '1 bowl' }] });
  await openApp({ user });

  await getButton(page, 'Read my journal').click();

  await expect(page.getByText('Lentil soup')).toBeVisible();
  await expect(getButton(page, 'Add entry')).toBeHidden();
});

test('a user with a lapsed plan opens an earlier day from the month view', async ({
  page,
  server,
  openApp,
}) => {
  const user = await server.createUser({ subscription: ENDED });
  const items = [{ name: 'Lentil soup', portion: '1 bowl' }];
  await user.createEntry('meal', { items, occurredAt: '2027-01-04T12:00:00.000Z' });
  await openApp({ user });
  await getButton(page, 'Read my journal').click();

  await page.getByRole('tab', { name: 'Month' }).click();
  await getButton(page, /4 January, 1 entry/).click();

  await expect(page.getByText('Lentil soup')).toBeVisible();
});

test('a user with a lapsed plan can export the journal', async ({ page, server, openApp }) => {
  await openApp({ user: await server.createUser({ subscription: ENDED }) });
  await getButton(page, 'Export').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export ZIP').click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/\.zip$/);
});

test('a linked user without a plan reaches the coach link from the Paywall', async ({
  page,
  server,
  openApp,
}) => {
  const user = await server.createUser({ productId: null });
  await linkClient(await server.createUser({ isCoach: true, displayName: 'Dana' }), user, {
    coversBilling: false,
  });
  await openApp({ user });

  await getButton(page, 'More options').click();
  await page.getByRole('menuitem', { name: 'My coach and messages' }).click();

  await expect(getButton(page, 'End coaching')).toBeVisible();
});
