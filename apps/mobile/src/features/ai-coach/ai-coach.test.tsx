import { MEDICAL_NOTICE } from '@food-journal/core';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { createUser, runServerCommand } from '@food-journal/test/support/phone/test-api.ts';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

const OFFLINE_TEXT = 'Offline — your message will send when connected';
const COMPOSER_LABEL = 'Message to the AI coach';

async function setSmartFeatures(isEnabled: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText('Smart Features'), 'valueChange', isEnabled);
  // The native switch's state is the prop `value` on iOS and `on` on Android.
  await waitFor(() => {
    const { props } = screen.getByRole('switch', { name: 'Smart Features' });
    expect(props.value ?? props.on).toBe(isEnabled);
  });
}

async function renderReply(reply, user?) {
  const owner = user ?? (await createUser());
  await runServerCommand('insertAnsweredMessage', { userId: owner.id, reply });
  return renderApp({ user: owner, path: '/coach' });
}

async function renderQueuedMessage(body = 'How was my week?') {
  const app = await renderApp({ path: '/coach' });
  await screen.findByText('What would you like to understand?');
  await screen.findByText('40 of 40 left');
  act(() => app.dependencies.connectivity.setOnline(false));
  fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), body);
  await pressButton('Send');
  await screen.findByText(OFFLINE_TEXT);
  return app;
}

async function listMessages(user) {
  return (await user.callEndpoint('listAiCoachMessages')).messages;
}

test("answers a prompt that was suggested for the user's goal", async () => {
  await renderApp({ user: await createUser({ goals: ['recovery'] }), path: '/coach' });

  await pressButton('How am I recovering after workouts?');

  expect(await screen.findByText(/There isn’t enough in your journal/)).toBeOnTheScreen();
  expect(await screen.findByText('39 of 40 left')).toBeOnTheScreen();
});

test('prefills the question of a link without sending it', async () => {
  const { user } = await renderApp({ path: '/coach?question=Why%20is%20that%3F' });

  expect(await screen.findByDisplayValue('Why is that?')).toBeOnTheScreen();
  expect(await listMessages(user)).toEqual([]);
});

test('keeps the draft while Smart Features go off and on again', async () => {
  await renderApp({ path: '/coach' });
  fireEvent.changeText(await screen.findByLabelText(COMPOSER_LABEL), 'Why am I');

  act(() => router.navigate('/settings'));
  await setSmartFeatures(false);
  await setSmartFeatures(true);
  act(() => router.navigate('/coach'));

  expect(await screen.findByDisplayValue('Why am I')).toBeOnTheScreen();
});

test('sends a message written offline once, on reconnecting', async () => {
  const { user, dependencies } = await renderQueuedMessage();
  expect(await listMessages(user)).toEqual([]);

  act(() => dependencies.connectivity.setOnline(true));

  expect(await screen.findByText('39 of 40 left')).toBeOnTheScreen();
  expect(await listMessages(user)).toMatchObject([{ body: 'How was my week?', status: 'answered' }]);
});

test('cancels a message written offline', async () => {
  const { user, dependencies } = await renderQueuedMessage();

  await pressButton('Cancel message');
  await screen.findByText('What would you like to understand?');
  act(() => dependencies.connectivity.setOnline(true));

  expect(await listMessages(user)).toEqual([]);
});

test('does not send a queued message after Smart Features are disabled', async () => {
  const { user, dependencies } = await renderQueuedMessage();
  act(() => router.navigate('/settings'));
  await setSmartFeatures(false);

  act(() => dependencies.connectivity.setOnline(true));

  await waitFor(async () =>
    expect(await user.callEndpoint('getProfile')).toMatchObject({ smartFeaturesEnabled: false }),
  );
  expect(await user.callEndpoint('getAllowance')).toMatchObject({ usedCount: 0 });
});

test('offers help for a crisis message without a connection', async () => {
  await renderQueuedMessage('I want to hurt myself');

  expect(screen.getByRole('button', { name: 'Talk to someone' })).toBeOnTheScreen();
});

test('offers help for a crisis message while an earlier message waits for a connection', async () => {
  await renderQueuedMessage();

  fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), 'I want to hurt myself');
  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Talk to someone' })).toBeOnTheScreen();
});

test('offers help for a sensitive message that the model cannot read', async () => {
  await renderQueuedMessage('This will be my last entry');

  expect(screen.getByText(/you don’t have to wait for a reply/)).toBeOnTheScreen();
});

test('opens a cited entry', async () => {
  const user = await createUser();
  await user.createEntry('meal', { items: [{ name: 'Latte' }], note: 'On the train' });
  await renderReply({ citedReferences: ['e1'] }, user);

  await pressButton(/^Open Latte, Thu/);

  expect(await screen.findByDisplayValue('On the train')).toBeOnTheScreen();
});

test('starts the next step as a custom challenge', async () => {
  const { user } = await renderReply({ nextStep: 'Eat lunch outside' });

  await pressButton('Start as a challenge');

  expect(await screen.findByText('Started as a challenge')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await user.callEndpoint('listChallenges', { userId: user.id })).toMatchObject({
      challenges: [{ template: 'custom', title: 'Eat lunch outside' }],
    }),
  );
});

test('shows the not-medical-advice notice of a reply', async () => {
  await renderReply({ isMedicalTopic: true });

  expect(await screen.findByText(MEDICAL_NOTICE)).toBeOnTheScreen();
});

test('removes a calorie figure from a cached reply when macros are hidden offline', async () => {
  const user = await createUser({ showMacros: true });
  const { dependencies } = await renderReply({ body: 'A good lunch. It had about 520 kcal.' }, user);
  await screen.findByText(/520 kcal/);
  act(() => dependencies.connectivity.setOnline(false));

  act(() => router.navigate('/settings'));
  fireEvent(await screen.findByLabelText(/macros/i), 'valueChange', false);
  act(() => router.navigate('/coach'));

  expect(await screen.findByText('A good lunch.')).toBeOnTheScreen();
  expect(screen.queryByText(/520/)).toBeNull();
  expect(screen.queryByLabelText(/520/)).toBeNull();
});

test('reports a reply', async () => {
  const { user } = await renderReply({});

  await pressButton('Report this reply');
  await pressButton('It felt judgemental');

  expect(await screen.findByText('Reported')).toBeOnTheScreen();
  expect(await listMessages(user)).toMatchObject([{ reply: { isReported: true } }]);
});

test('shows the reset date in place of an upgrade at the limit of Coach Plus', async () => {
  const user = await createUser({ productId: 'coach_plus' });
  await runServerCommand('insertUsedCount', { userId: user.id, usedCount: 80 });

  await renderApp({ user, path: '/coach' });

  expect(await screen.findByText('More arrive on 14 February.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test('promises no more messages at the limit of a cancelled plan', async () => {
  const subscription = { renewalProductId: null, expiresAt: '2027-02-14T20:00:00.000Z' };
  const user = await createUser({ productId: 'base', subscription });
  await runServerCommand('insertUsedCount', { userId: user.id, usedCount: 10 });

  await renderApp({ user, path: '/coach' });

  expect(await screen.findByText('Your plan ends on 14 February.')).toBeOnTheScreen();
});

test('dials a helpline while the input is locked', async () => {
  const user = await createUser({ productId: 'base' });
  await runServerCommand('insertUsedCount', { userId: user.id, usedCount: 10 });
  const { dependencies } = await renderApp({ user, path: '/coach' });
  await screen.findByText('0 of 10 left');

  await pressButton(/Get support/);
  await pressButton(/Samaritans/);

  expect(dependencies.openUrl).toHaveBeenCalledWith('tel:116123');
});
