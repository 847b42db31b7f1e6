import { addDays } from '@food-journal/core';
import { DEMO_EMAILS } from '@food-journal/demo/fill-demo.ts';
import { getButton } from '../support/browser/get-button.ts';
import { SERVER_ERROR_RESPONSE } from '../support/browser/server-error-response.ts';
import { TEST_WEEK } from '../support/entries.ts';
import { linkClient, listClients, sendMessage } from '../support/server/coaching.ts';
import { expect, pickPhoto, test } from './fixtures.ts';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

test('the client list', async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.coach, '/coach');
  await expect(page.getByText('Maya O.')).toBeVisible();
  await captureScreen('clients', { hasVariants: true });

  await page.getByRole('radio', { name: /Inactive/ }).click();
  await captureScreen('clients-inactive');

  await getButton(page, 'Search clients').click();
  await page.getByRole('textbox', { name: 'Search by name' }).fill('Zed');
  await captureScreen('clients-no-match');
});

test("a client's journal", async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.coach, '/coach');
  await getButton(page, /Maya O\./).click();
  await expect(page.getByText('So much colour.')).toBeVisible();
  await captureScreen('client-day', { hasVariants: true });

  await getButton(page, /Add a comment on/)
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('That looks really satisfying.');
  await captureScreen('comment', { hasVariants: true });
  await getButton(page, 'Send').click();

  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(page.getByText('Mood and meals')).toBeVisible();
  await captureScreen('client-week', { hasVariants: true });

  await page
    .getByRole('heading', { name: 'Challenges', exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('client-challenges');

  await page.getByRole('tab', { name: 'Patterns' }).click();
  await captureScreen('client-patterns');

  await getButton(page, /^Messages/).click();
  await expect(page.getByText('Could we talk about breakfasts')).toBeVisible();
  await captureScreen('thread-of-coach', { hasVariants: true });
});

test('a review of several pages', async ({ page, server, openApp, captureScreen }) => {
  const coach = await server.createUser({ isCoach: true });
  const client = await server.createUser({ displayName: 'Sam L.' });
  const link = await linkClient(coach, client);
  for (const ageDays of [1, 2, 3, 4, 5, 6, 7]) {
    await client.createEntry('mood', { occurredAt: `${addDays(TEST_WEEK.from, -ageDays)}T12:00:00.000Z` });
  }

  await openApp({ user: coach, path: `/clients/${link.id}` });
  await expect(getButton(page, 'Review 2 more days')).toBeEnabled();
  await captureScreen('client-first-page', { hasVariants: true });

  await getButton(page, 'Review 2 more days').click();
  await expect(getButton(page, 'Finish review')).toBeEnabled();
  await captureScreen('client-last-page');

  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(page.getByText('No challenges yet')).toBeVisible();
  await captureScreen('client-week-empty');
});

test('feedback on a row of drinks', async ({ page, server, openApp, captureScreen }) => {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana Whitfield' });
  const client = await server.createUser({ displayName: 'Sam L.' });
  const link = await linkClient(coach, client);
  const drink = await client.createEntry('water', { occurredAt: '2027-01-14T09:00:00.000Z' });
  await client.createEntry('water', { occurredAt: '2027-01-14T10:00:00.000Z' });
  await client.createEntry('mood', { occurredAt: '2027-01-14T11:00:00.000Z', isPrivate: true });
  await coach.callEndpoint('addReaction', { linkId: link.id, entryId: drink.id });
  await sendMessage(coach, link.id, { entryId: drink.id, body: 'A good start to the day.' });

  await openApp({ user: coach, path: `/clients/${link.id}` });
  await getButton(page, /^500/).click();
  await expect(page.getByText('A good start')).toBeVisible();
  await captureScreen('client-water', { hasVariants: true });

  await openApp({ user: client });
  await expect(page.getByText('A good start')).toBeVisible();
  await captureScreen('today-with-water-comment', { hasVariants: true });
});

test('a new coach', async ({ page, server, openApp, captureScreen }) => {
  await openApp({ user: await server.createUser({ isCoach: true, productId: null }), path: '/coach' });
  await expect(page.getByText('No clients yet')).toBeVisible();
  await captureScreen('clients-empty');

  await getButton(page, 'Invite your first client').click();
  await captureScreen('invites-empty');

  await page.getByRole('textbox', { name: /Client’s name/ }).fill('Maya');
  await getButton(page, 'Create code').click();
  await expect(getButton(page, /^Copy/)).toBeVisible();
  await captureScreen('invite-created', { hasVariants: true });

  await getButton(page, 'Invite someone else').click();
  await captureScreen('invites', { hasVariants: true });
});

test("the coach's loading, error, offline and ended states", async ({
  page,
  server,
  openApp,
  captureScreen,
}) => {
  const coach = await server.createUser({ isCoach: true });
  await linkClient(coach, await server.createUser({ displayName: LONG_NAME }), {
    sharingScope: 'from_today',
  });
  const [{ linkId }] = await listClients(coach);

  await page.route('**/v1/clients', () => {});
  await openApp({ user: coach, path: '/coach' });
  await expect(page.getByRole('heading', { name: 'Clients' })).toBeVisible();
  await captureScreen('clients-loading');

  await page.route('**/v1/clients', (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await page.reload();
  await expect(page.getByText('We couldn’t load your clients.')).toBeVisible();
  await captureScreen('clients-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen('clients-offline');
  await getButton(page, new RegExp(LONG_NAME)).click();
  await captureScreen('client-day-offline');

  await page.context().setOffline(false);
  await expect(page.getByText('No entries on this day')).toBeVisible();
  await captureScreen('client-day-empty', { hasVariants: true });

  await coach.callEndpoint('endCoachLink', { linkId });
  await page.reload();
  await expect(page.getByText('This coaching has ended')).toBeVisible();
  await captureScreen('client-ended');
});

test('joining', async ({ page, server, openApp, captureScreen }) => {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana Whitfield' });
  const { code } = await coach.callEndpoint('createInvite');
  const codeField = page.getByRole('textbox', { name: 'Invite code' });

  await openApp({ user: null });
  await getButton(page, 'I have a code from my coach').click();
  await codeField.fill('000000');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen('code-refused', { hasVariants: true });

  await codeField.fill(code);
  await getButton(page, 'Continue').click();
  await page.getByText('to connect with Dana Whitfield').scrollIntoViewIfNeeded();
  await captureScreen('welcome-with-code');

  await getButton(page, /Create an account/).click();
  await expect(page.getByRole('heading', { name: 'Start your journal' })).toBeVisible();
  await captureScreen('create-account-with-code');

  await openApp({ user: await server.createUser({ productId: null }), path: '/join-coach' });
  await codeField.fill(code);
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Agree and connect')).toBeVisible();
  await captureScreen('consent', { hasVariants: true });

  await getButton(page, 'Agree and connect').click();
  await page.getByRole('tab', { name: 'Coach' }).click();
  await expect(page.getByText('Say hello to Dana Whitfield')).toBeVisible();
  await captureScreen('thread-empty');
});

test("a client's side", async ({ page, openDemo, captureScreen }) => {
  await openDemo(DEMO_EMAILS.client);
  await page.getByText('So much colour.').scrollIntoViewIfNeeded();
  await captureScreen('today-with-comment');

  await page.getByRole('tab', { name: /^Coach/ }).click();
  await expect(page.getByText('Could we talk about breakfasts')).toBeVisible();
  await captureScreen('thread-of-client', { hasVariants: true });

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('On the train, more later');
  await getButton(page, 'Send').click();
  await captureScreen('thread-offline');
  await page.context().setOffline(false);

  await getButton(page, 'Dana Whitfield').click();
  await captureScreen('my-coach', { hasVariants: true });
});

test('onboarding of a client', async ({ page, server, openApp, captureScreen }) => {
  const user = await server.createUser({ productId: null, onboardingStep: 'preferences' });
  await linkClient(await server.createUser({ isCoach: true, displayName: 'Dana Whitfield' }), user);
  await openApp({ user });
  await expect(page.getByText('Make it yours')).toBeVisible();
  await captureScreen('onboarding-of-client');
});

test('onboarding of a coach', async ({ page, server, openApp, captureScreen }) => {
  await openApp({ user: await server.createUser({ isCoach: true, onboardingStep: 'preferences' }) });
  await expect(page.getByText('Make it yours')).toBeVisible();
  await captureScreen('onboarding-of-coach');
});

test('a linked journaler', async ({ page, server, openApp, captureScreen }) => {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana Whitfield' });
  const user = await server.createUser();
  const link = await linkClient(coach, user, { coversBilling: false });
  await sendMessage(coach, link.id, { body: 'Welcome! Log whatever feels useful.' });

  await openApp({ user });
  await getButton(page, 'Add entry').click();
  await pickPhoto(getButton(page, 'Meal photo'));
  await expect(page.getByRole('switch', { name: 'Share with your coach' })).toBeChecked();
  await expect(getButton(page, /Herbed salmon/)).toBeVisible();
  await captureScreen('meal-sharing');

  await openApp({ user, path: '/coach' });
  await expect(page.getByText('Welcome!')).toBeVisible();
  await captureScreen('both-threads', { hasVariants: true });

  await page.getByRole('tab', { name: 'AI coach' }).click();
  await expect(page.getByText('What would you like to understand?')).toBeVisible();
  await captureScreen('both-threads-ai');
  await page.getByRole('tab', { name: 'Your coach' }).click();

  await coach.callEndpoint('endCoachLink', { linkId: link.id });
  await expect(page.getByText('This coaching has ended.')).toBeVisible();
  await captureScreen('thread-ended');

  await getButton(page, 'Dana Whitfield').click();
  await captureScreen('my-coach-ended');
});
