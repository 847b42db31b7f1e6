import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { linkClient, listClients, sendMessage } from '@food-journal/test/support/server/coaching.ts';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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

test('reacts and moves to the next client in two taps', async () => {
  const { coach, ada } = await createCoachWithClients();
  await renderApp({ user: coach, path: `/clients/${ada.linkId}` });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Like Porridge' }));
  await pressButton('Next client');

  expect(await screen.findByText('Ramen')).toBeOnTheScreen();
  await waitFor(async () => {
    expect(await listClients(coach)).toMatchObject([{ name: 'Ben' }, { name: 'Ada', newEntryCount: 0 }]);
    const range = { userId: ada.client.id, from: ada.meal.localDate, to: ada.meal.localDate };
    expect((await ada.client.callEndpoint('getCoachFeedback', range)).reactions).toHaveLength(1);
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

test("stores nothing of a client's journal on the phone", async () => {
  const { coach, ada } = await createCoachWithClients();
  const { dependencies } = await renderApp({ user: coach, path: `/clients/${ada.linkId}` });
  await screen.findByText('Porridge');

  const keys = await dependencies.storage.getAllKeys();
  const values = await Promise.all(keys.map((key) => dependencies.storage.getItem(key)));

  expect(values.join()).not.toMatch(new RegExp(`Porridge|${ada.client.id}`));
});

test("hides nutrition by the coach's own setting", async () => {
  const { coach, ada } = await createCoachWithClients();
  await ada.client.callEndpoint('updateProfile', { showMacros: true });

  await renderApp({ user: coach, path: `/clients/${ada.linkId}` });

  await screen.findByText('Porridge');
  expect(screen.queryByText(/520/)).toBeNull();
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

test('cancels an invite', async () => {
  const coach = await createUser({ isCoach: true });
  const { code } = await coach.callEndpoint('createInvite');
  await renderApp({ user: coach, path: '/invites' });

  await pressButton(`Cancel invite ${code}`);

  expect(await screen.findByText(/None at the moment/)).toBeOnTheScreen();
});
