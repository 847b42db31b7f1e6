import { createTestDependencies } from '@food-journal/test/support/phone/create-test-dependencies.ts';
import { pickDateTime } from '@food-journal/test/support/phone/fake-date-time-picker.tsx';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { resumeApp } from '@food-journal/test/support/phone/resume-app.ts';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { createTestClock } from '@food-journal/test/support/test-clock.ts';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openForm(name: string): Promise<void> {
  await pressButton('Add entry');
  await pressButton(name);
}

function waitForEntries(
  user: Awaited<ReturnType<typeof createUser>>,
  expectedEntries: Record<string, unknown>[],
) {
  return waitFor(async () => expect(await user.listEntries()).toMatchObject(expectedEntries));
}

test('shows an entry from another time zone at its original date and time', async () => {
  const user = await createUser();
  await user.createEntry('meal', { occurredAt: '2027-01-13T02:00:00.000Z', utcOffsetMinutes: -300 });

  await renderApp({ user, path: '/?date=2027-01-12' });

  expect(await screen.findByText('21:00')).toBeOnTheScreen();
});

test('a day change replaces the timeline', async () => {
  const user = await createUser();
  await user.createEntry('movement', { kind: 'Rowing', occurredAt: '2027-01-13T09:00:00.000Z' });
  await user.createEntry('movement', { kind: 'Cycling', occurredAt: '2027-01-14T09:00:00.000Z' });
  await renderApp({ user });
  await screen.findByText(/Cycling/);

  await pressButton('Previous day');

  expect(screen.getByText(/Rowing/)).toBeVisible();
  expect(screen.queryByText(/Cycling/)).toBeNull();
});

test('logs water on the new date after resuming past midnight', async () => {
  const clock = createTestClock('2027-01-13T23:50:00.000Z');
  const { user } = await renderApp({ dependencies: { ...createTestDependencies(), clock } });
  await screen.findByRole('tab', { name: 'Wednesday 13 January', selected: true });

  clock.setTime('2027-01-14T07:30:00.000Z');
  resumeApp();
  await pressButton('Add 250 ml of water');

  expect(screen.getByRole('tab', { name: /Thursday 14 January/ })).toBeSelected();
  await waitForEntries(user, [{ localDate: '2027-01-14', volumeMl: 250 }]);
});

test('saves a meal to the date that is being viewed', async () => {
  const { user } = await renderApp();

  await pressButton('Previous day');
  await openForm('Meal without photo');
  await pressButton(/^Time: Yesterday/);
  await pickDateTime(new Date('2027-01-13T19:00:00.000Z'));
  await pressButton('Save');

  await waitForEntries(user, [{ type: 'meal', occurredAt: '2027-01-13T19:00:00.000Z' }]);
});

test.each([
  ['the link of a reminder', '/', /Thursday 14 January/],
  ['a repeated link to a date', '/?date=2027-01-12', /Tuesday 12 January/],
])('%s replaces the selected date', async (_description, path, expectedDate) => {
  const { dependencies } = await renderApp({ path });
  await pressButton('Previous day');

  act(() => dependencies.notifications.tapNotification(path));

  expect(await screen.findByRole('tab', { name: expectedDate, selected: true })).toBeOnTheScreen();
});

test('pressing the Today tab selects the current date', async () => {
  await renderApp();
  await pressButton('Previous day');

  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  expect(screen.getByRole('tab', { name: /Thursday 14 January/ })).toBeSelected();
});

test('offers the last amount of water after a break of three weeks', async () => {
  const clock = createTestClock('2026-12-21T12:00:00.000Z');
  const user = await createUser();
  await user.createEntry('water', { occurredAt: '2026-12-21T09:00:00.000Z', volumeMl: 330 });
  await renderApp({ user, dependencies: { ...createTestDependencies(), clock } });
  await screen.findByRole('button', { name: 'Water: 330 ml' });

  clock.setTime('2027-01-14T20:00:00.000Z');
  resumeApp();

  await screen.findByRole('tab', { name: 'Thursday 14 January', selected: true });
  expect(screen.getByRole('button', { name: 'Add 330 ml of water' })).toBeOnTheScreen();
});

test('stores 16,9 fl oz as 500 ml', async () => {
  const { user } = await renderApp({ user: await createUser({ volumeUnit: 'fl_oz' }), path: '/water' });

  fireEvent.changeText(await screen.findByLabelText('Or another amount'), '16,9');
  await pressButton('Save');

  await waitForEntries(user, [{ volumeMl: 500 }]);
});

test('states the water range in the unit of the user', async () => {
  await renderApp({ user: await createUser({ volumeUnit: 'fl_oz' }), path: '/water' });

  fireEvent.changeText(await screen.findByLabelText('Or another amount'), '200');

  expect(await screen.findByText('Enter an amount between 0.1 and 169 fl oz.')).toBeOnTheScreen();
});

test('blocks a movement of more than 600 minutes', async () => {
  await renderApp({ path: '/movement' });

  fireEvent.changeText(await screen.findByLabelText('Minutes'), '601');

  expect(await screen.findByText(/between 1 and 600 minutes/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('blocks a sleep of more than 16 hours', async () => {
  await renderApp({ path: '/sleep' });

  await pressButton('Bedtime: 23:00');
  await pickDateTime(new Date('2027-01-13T14:00:00.000Z'));

  expect(screen.getByText(/at most 16 hours/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('blocks a wake time in the future', async () => {
  await renderApp({ path: '/sleep' });

  await pressButton('Woke up: 7:00');
  await pickDateTime(new Date('2027-01-14T23:30:00.000Z'));

  expect(screen.getByText(/wake time is still to come/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an edit sends only the changed fields', async () => {
  const user = await createUser();
  const { id } = await user.createEntry('mood', { moodRating: 4 });
  await renderApp({ user });
  await pressButton(/Feeling good/);
  await user.callEndpoint('updateEntry', { id, note: 'From another phone' });

  fireEvent.press(await screen.findByRole('radio', { name: 'Great' }));
  await pressButton('Save');

  await waitForEntries(user, [{ moodRating: 5, note: 'From another phone' }]);
});

test('Undo restores a deleted entry', async () => {
  const user = await createUser();
  await user.createEntry('movement', { kind: 'Rowing' });
  await renderApp({ user });
  await pressButton(/Rowing/);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await screen.findByText('Rowing · 30 min')).toBeOnTheScreen();
});

test('correcting a rejected entry saves it', async () => {
  const clock = createTestClock('2027-01-14T23:00:00.000Z');
  const { user } = await renderApp({ dependencies: { ...createTestDependencies(), clock } });
  await pressButton('Add 250 ml of water');
  await pressButton(/Not saved/);

  await pressButton(/^Time:/);
  await pickDateTime(new Date('2027-01-14T19:00:00.000Z'));
  await pressButton('Save');

  await waitForEntries(user, [{ occurredAt: '2027-01-14T19:00:00.000Z' }]);
});

test('keeps the form and its values when the phone cannot store the entry', async () => {
  const { dependencies } = await renderApp({ path: '/water' });
  fireEvent.changeText(await screen.findByLabelText('Or another amount'), '330');
  dependencies.storage.setItem = () => Promise.reject(new Error('Storage is full'));

  await pressButton('Save');

  expect(await screen.findByText(/couldn’t be saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Or another amount')).toHaveDisplayValue('330');
});
