import { TEST_WEEK } from '@food-journal/test/support/entries.ts';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { linkClient, sendMessage } from '@food-journal/test/support/server/coaching.ts';
import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

afterEach(() => {
  jest.spyOn(globalThis, 'fetch').mockRestore();
});

async function createLink(inviteOptions = {}, profile = {}) {
  const coach = await createUser({ isCoach: true, displayName: 'Dana' });
  const user = await createUser(profile);
  const link = await linkClient(coach, user, inviteOptions);
  const listSharedEntries = async () =>
    (await coach.callEndpoint('getJournal', { userId: user.id, ...TEST_WEEK })).entries;
  return { coach, user, linkId: link.id, listSharedEntries };
}

async function addPhotoMeal(user): Promise<void> {
  await pressButton('Add entry');
  await pressButton('Meal photo');
  await screen.findByText('Your meal');
  await waitFor(async () => expect(await user.listEntries()).toHaveLength(1));
}

function turnSharingOff(): void {
  fireEvent(screen.getByRole('switch', { name: 'Share with your coach' }), 'valueChange', false);
}

test('shares a new photo meal only when Meal Entry closes', async () => {
  const { user, listSharedEntries } = await createLink();
  await renderApp({ user });
  await addPhotoMeal(user);
  expect(await listSharedEntries()).toEqual([]);

  await pressButton('Close');

  await waitFor(async () => expect(await listSharedEntries()).toHaveLength(1));
});

test('keeps a new photo meal private when the switch is off', async () => {
  const { user, listSharedEntries } = await createLink();
  await renderApp({ user });
  await addPhotoMeal(user);

  turnSharingOff();
  await pressButton('Close');

  await waitFor(() => expect(screen.queryByText('Your meal')).not.toBeOnTheScreen());
  expect(screen.getByText('Private')).toBeOnTheScreen();
  expect(await listSharedEntries()).toEqual([]);
});

test('makes a shared mood private', async () => {
  const { user, listSharedEntries } = await createLink();
  const mood = await user.createEntry('mood');
  await renderApp({ user, path: `/mood?id=${mood.id}` });
  await screen.findByText('How do you feel?');

  turnSharingOff();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  await pressButton('Save');

  await waitFor(async () => expect(await listSharedEntries()).toEqual([]));
});

test('marks a private mood on Today', async () => {
  const { user } = await createLink();
  await user.createEntry('mood', { isPrivate: true });

  await renderApp({ user });

  expect(await screen.findByText('Private')).toBeOnTheScreen();
});

test('shows the comment on an earlier drink while the row of drinks is collapsed', async () => {
  const { coach, user, linkId } = await createLink();
  const earlierDrink = await user.createEntry('water', { occurredAt: '2027-01-14T09:00:00.000Z' });
  await user.createEntry('water', { occurredAt: '2027-01-14T10:00:00.000Z' });
  await sendMessage(coach, linkId, { entryId: earlierDrink.id, body: 'A good start' });

  await renderApp({ user });

  expect(await screen.findByText('A good start')).toBeOnTheScreen();
});

test('clears the unread badges when the thread opens', async () => {
  const { coach, user, linkId } = await createLink();
  await sendMessage(coach, linkId);
  const { dependencies } = await renderApp({ user });

  fireEvent.press(await screen.findByRole('tab', { name: 'Coach, 1 unread' }));

  await waitFor(() => {
    expect(screen.queryByLabelText('Coach, 1 unread')).not.toBeOnTheScreen();
    expect(dependencies.notifications.badgeCount).toBe(0);
  });
});

test('silences the notifications of the open thread', async () => {
  const { coach, user, linkId } = await createLink();
  await sendMessage(coach, linkId);

  const { dependencies } = await renderApp({ user, path: '/coach' });

  await waitFor(() => expect(dependencies.notifications.dismissedPaths).toContain(`/threads/${linkId}`));
  expect(dependencies.notifications.mutedPaths).toEqual([`/threads/${linkId}`]);
});

test('sends a message that was written offline once connected', async () => {
  const { coach, user, linkId } = await createLink();
  const { dependencies } = await renderApp({ user, path: '/coach' });
  await screen.findByText('Say hello to Dana');
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  act(() => dependencies.connectivity.setOnline(false));
  fireEvent.changeText(screen.getByLabelText('Message'), 'On the train');
  await pressButton('Send');
  await screen.findByText(/Waiting for a connection/);

  fetchSpy.mockRestore();
  act(() => dependencies.connectivity.setOnline(true));

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect((await coach.callEndpoint('getThread', { linkId })).messages).toMatchObject([
    { body: 'On the train' },
  ]);
});

async function restartWithoutServer(user, dependencies): Promise<void> {
  await screen.unmountAsync();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await renderApp({ user, dependencies, path: '/coach' });
}

test('shows the thread after a restart without the server', async () => {
  const { coach, user, linkId } = await createLink();
  await sendMessage(coach, linkId, { body: 'See you on Monday' });
  const { dependencies } = await renderApp({ user, path: '/coach' });
  await screen.findByText('See you on Monday');

  await restartWithoutServer(user, dependencies);

  expect(await screen.findByText('See you on Monday')).toBeOnTheScreen();
});

test('keeps an unsent draft across a restart', async () => {
  const { user } = await createLink();
  const { dependencies } = await renderApp({ user, path: '/coach' });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'About breakfast');

  await restartWithoutServer(user, dependencies);

  expect(await screen.findByDisplayValue('About breakfast')).toBeOnTheScreen();
});

test('asks for consent to a code that was entered before a restart', async () => {
  const coach = await createUser({ isCoach: true, displayName: 'Dana' });
  const { code } = await coach.callEndpoint('createInvite');
  const { dependencies } = await renderApp({ user: null });
  await pressButton('I have a code from my coach');
  fireEvent.changeText(await screen.findByLabelText('Invite code'), code);
  await pressButton('Continue');
  await screen.findByText(/to connect with Dana/);

  await screen.unmountAsync();
  await renderApp({ user: await createUser(), dependencies });

  expect(await screen.findByText('Share your journal with Dana?')).toBeOnTheScreen();
});

test('shows a self-paying journaler the human thread with Smart Features off', async () => {
  const { user } = await createLink({ coversBilling: false }, { smartFeaturesEnabled: false });

  await renderApp({ user, path: '/coach' });

  expect(await screen.findByText('Say hello to Dana')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'AI coach' })).toBeOnTheScreen();
});

test('registers the push token once the user allows notifications', async () => {
  const { user } = await createLink();
  const { dependencies } = await renderApp({ user, path: '/coach' });
  const getPushToken = jest.spyOn(dependencies.notifications, 'getPushToken');

  await pressButton(/^Notify me/);

  await waitFor(() => expect(getPushToken).toHaveBeenCalled());
});

test('does not tell a client with a valid store plan that ending the link requires a plan', async () => {
  const { user } = await createLink();
  const { dependencies } = await renderApp({ user, path: '/my-coach' });
  const requestConfirmation = jest
    .spyOn(dependencies.dialogs, 'requestConfirmation')
    .mockResolvedValue(false);

  await pressButton('End coaching');

  expect(requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.not.stringContaining('own plan') }),
  );
});

test('ends the link from Settings', async () => {
  const { user } = await createLink();
  await renderApp({ user, path: '/settings' });

  await pressButton(/^Your coach/);
  await pressButton('End coaching');

  expect(await screen.findByText('Connect a coach')).toBeOnTheScreen();
});
