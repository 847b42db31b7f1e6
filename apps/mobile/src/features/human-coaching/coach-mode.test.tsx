import { addDays } from '@food-journal/core';
import { TEST_WEEK } from '@food-journal/test/support/entries.ts';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { linkClient, listClients, sendMessage } from '@food-journal/test/support/server/coaching.ts';
import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

afterEach(() => {
  jest.spyOn(globalThis, 'fetch').mockRestore();
});

function failRequests(shouldFail: (url: string, method: string) => boolean): void {
  const sendRequest = globalThis.fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      shouldFail(String(url), options.method)
        ? Promise.reject(new TypeError('Network request failed'))
        : sendRequest(url, options),
    );
}

/** Links a client who has one new meal, named `dishName`. */
async function addClient(coach, displayName: string, dishName: string) {
  const client = await createUser({ displayName });
  const link = await linkClient(coach, client);
  const meal = await client.createEntry('meal', { items: [{ name: dishName, portion: '' }], kcal: 520 });
  return { client, linkId: link.id, meal };
}

async function createCoachWithClients() {
  const coach = await createUser({ isCoach: true });
  return {
    coach,
    ada: await addClient(coach, 'Ada', 'Porridge'),
    ben: await addClient(coach, 'Ben', 'Ramen'),
  };
}

async function listReactions(client) {
  return (await client.callEndpoint('getCoachFeedback', { userId: client.id, ...TEST_WEEK })).reactions;
}

test('sends a reaction in one tap', async () => {
  const coach = await createUser({ isCoach: true });
  const { client, linkId } = await addClient(coach, 'Ada', 'Porridge');
  await renderApp({ user: coach, path: `/clients/${linkId}` });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Like Porridge' }));

  await waitFor(async () => expect(await listReactions(client)).toHaveLength(1));
});

test('removes the reaction on an earlier drink from the row that groups the drinks', async () => {
  const coach = await createUser({ isCoach: true });
  const client = await createUser();
  const link = await linkClient(coach, client);
  const earlierDrink = await client.createEntry('water', { occurredAt: '2027-01-14T09:00:00.000Z' });
  await client.createEntry('water', { occurredAt: '2027-01-14T10:00:00.000Z' });
  await coach.callEndpoint('addReaction', { linkId: link.id, entryId: earlierDrink.id });
  await renderApp({ user: coach, path: `/clients/${link.id}` });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Like 2 drinks', checked: true }));

  await waitFor(async () => expect(await listReactions(client)).toEqual([]));
});

test('marks the client reviewed and opens the next one', async () => {
  const { coach, ada } = await createCoachWithClients();
  await renderApp({ user: coach, path: `/clients/${ada.linkId}` });
  await screen.findByText('Porridge');

  await pressButton('Next client');

  expect(await screen.findByText('Ramen')).toBeOnTheScreen();
  await waitFor(async () => {
    expect(await listClients(coach)).toMatchObject([{ name: 'Ben' }, { name: 'Ada', newEntryCount: 0 }]);
  });
});

test('returns to the list after the last client with new entries', async () => {
  const coach = await createUser({ isCoach: true });
  await addClient(coach, 'Ada', 'Porridge');
  await renderApp({ user: coach, path: '/coach' });
  await pressButton(/Ada/);
  await screen.findByText('Porridge');

  await pressButton('Finish review');

  expect(await screen.findByRole('radio', { name: 'New entries 0' })).toBeOnTheScreen();
});

/** Links a client with one new meal on each of 6 days, which is one day more than a page. */
async function addClientWithTwoPages(coach) {
  const ada = await addClient(coach, 'Ada', 'Porridge');
  for (const ageDays of [1, 2, 3, 4, 5]) {
    await ada.client.createEntry('meal', {
      occurredAt: `${addDays(ada.meal.localDate, -ageDays)}T12:00:00.000Z`,
      items: [{ name: `Dish ${ageDays}`, portion: '' }],
    });
  }
  return ada;
}

test('offers to finish a review only on its last page', async () => {
  const coach = await createUser({ isCoach: true });
  const ada = await addClientWithTwoPages(coach);
  await renderApp({ user: coach, path: `/clients/${ada.linkId}` });
  await screen.findByText('Dish 4');
  expect(screen.queryByText('Finish review')).not.toBeOnTheScreen();

  await pressButton('Review 1 more day');

  expect(await screen.findByText('Dish 5')).toBeOnTheScreen();
  expect(screen.getByText('Finish review')).toBeOnTheScreen();
});

test('offers the other new days when the journal opens on one date', async () => {
  const coach = await createUser({ isCoach: true });
  const ada = await addClientWithTwoPages(coach);

  await renderApp({ user: coach, path: `/clients/${ada.linkId}?date=${ada.meal.localDate}` });

  expect(await screen.findByText('Review 5 more days')).toBeOnTheScreen();
});

test('disables "Next client" when a day with new entries fails to load', async () => {
  const { coach, ada } = await createCoachWithClients();
  failRequests((url) => url.includes(ada.client.id));

  await renderApp({ user: coach, path: `/clients/${ada.linkId}` });

  await screen.findByText('Connect to see this day.');
  expect(screen.getByRole('button', { name: 'Next client' })).toBeDisabled();
});

async function readStoredText(storage): Promise<string> {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
}

test("stores nothing of a client's thread on the phone", async () => {
  const { coach, ben } = await createCoachWithClients();
  await sendMessage(ben.client, ben.linkId, { body: 'Can we talk?' });

  const { dependencies } = await renderApp({ user: coach, path: `/threads/${ben.linkId}` });

  await screen.findByText('Can we talk?');
  expect(await readStoredText(dependencies.storage)).not.toContain('Can we talk?');
});

test("stores nothing of a client's journal on the phone", async () => {
  const { coach, ada } = await createCoachWithClients();

  const { dependencies } = await renderApp({ user: coach, path: `/clients/${ada.linkId}` });

  await screen.findByText('Porridge');
  expect(await readStoredText(dependencies.storage)).not.toMatch(new RegExp(`Porridge|${ada.client.id}`));
});

test("hides nutrition by the coach's own setting", async () => {
  const { coach, ada } = await createCoachWithClients();
  await ada.client.callEndpoint('updateProfile', { showMacros: true });

  await renderApp({ user: coach, path: `/clients/${ada.linkId}` });

  await screen.findByText('Porridge');
  expect(screen.queryByText(/520/)).toBeNull();
});

test('offers no week before the first shared date', async () => {
  const coach = await createUser({ isCoach: true });
  const link = await linkClient(coach, await createUser(), { sharingScope: 'from_today' });
  await renderApp({ user: coach, path: `/clients/${link.id}` });

  fireEvent.press(await screen.findByRole('tab', { name: 'Week' }));

  expect(await screen.findByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('filters the clients by unread messages', async () => {
  const { coach, ben } = await createCoachWithClients();
  await sendMessage(ben.client, ben.linkId);
  await renderApp({ user: coach, path: '/coach' });

  fireEvent.press(await screen.findByRole('radio', { name: 'Unread 1' }));

  expect(screen.getByText('Ben')).toBeOnTheScreen();
  expect(screen.queryByText('Ada')).toBeNull();
});

test('opens the thread of a tapped notification', async () => {
  const { coach, ben } = await createCoachWithClients();
  await sendMessage(ben.client, ben.linkId, { body: 'Can we talk?' });
  const { dependencies } = await renderApp({ user: coach });
  await screen.findByRole('tab', { name: 'Clients, 1 unread' });

  act(() => dependencies.notifications.tapNotification(`/threads/${ben.linkId}`));

  expect(await screen.findByText('Can we talk?')).toBeOnTheScreen();
});

test('shares the code of a new invite', async () => {
  const { user: coach, dependencies } = await renderApp({
    user: await createUser({ isCoach: true }),
    path: '/invites',
  });

  await pressButton('Create code');
  await pressButton(/^Share/);

  const { invites } = await coach.callEndpoint('listInvites');
  expect(dependencies.textSharing.shareText).toHaveBeenCalledWith(expect.stringContaining(invites[0].code));
});

test('shows a new code when the list of invites cannot be fetched', async () => {
  const coach = await createUser({ isCoach: true });
  await renderApp({ user: coach, path: '/invites' });
  await screen.findByText(/None at the moment/);
  failRequests((url, method) => url.endsWith('/v1/invites') && method === 'GET');

  await pressButton('Create code');

  expect(await screen.findByText(/^[A-Z0-9]{6}$/)).toBeOnTheScreen();
});

test('cancels an invite', async () => {
  const coach = await createUser({ isCoach: true });
  const { code } = await coach.callEndpoint('createInvite');
  await renderApp({ user: coach, path: '/invites' });

  await pressButton(`Cancel invite ${code}`);

  expect(await screen.findByText(/None at the moment/)).toBeOnTheScreen();
});
