import { pickDateTime } from '@food-journal/test/support/phone/fake-date-time-picker.tsx';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function createUserWithOldMeal(options = {}) {
  const user = await createUser(options);
  await user.createEntry('meal', { occurredAt: '2026-12-09T12:00:00Z', items: [{ name: 'Crème brûlée' }] });
  return user;
}

test('a search result from an uncached week opens its meal', async () => {
  await renderApp({ user: await createUserWithOldMeal(), path: '/search' });

  fireEvent.changeText(await screen.findByLabelText('Search your journal'), 'creme');
  fireEvent.press(await screen.findByText('Crème brûlée'));

  expect(await screen.findByText('Your meal')).toBeOnTheScreen();
});

test('without a plan, a search result opens its day in the read-only journal', async () => {
  await renderApp({ user: await createUserWithOldMeal({ productId: null }), path: '/read-only-journal' });
  await pressButton('Search');

  fireEvent.changeText(await screen.findByLabelText('Search your journal'), 'creme');
  fireEvent.press(await screen.findByText('Crème brûlée'));

  expect(await screen.findByText('Read-only · 9 December 2026')).toBeOnTheScreen();
});

test('the calendar goes to the month of a picked date', async () => {
  await renderApp({ path: '/calendar' });

  await pressButton('January 2027');
  await pickDateTime(new Date('2024-03-05T12:00:00Z'));

  expect(await screen.findByText('March 2024')).toBeOnTheScreen();
});

test('a day in the calendar opens its timeline', async () => {
  await renderApp({ user: await createUserWithOldMeal(), path: '/calendar' });

  fireEvent.press(await screen.findByLabelText('Previous month'));
  fireEvent.press(await screen.findByLabelText(/9 December, 1 entry/));

  expect(await screen.findByText('Crème brûlée')).toBeOnTheScreen();
});

test('"Have it again" lists a meal from before the cached weeks', async () => {
  await renderApp({ user: await createUserWithOldMeal(), path: '/quick-add' });

  expect(await screen.findByLabelText('Have it again: Crème brûlée')).toBeOnTheScreen();
});

test('"Have it again" copies the items and not the reflection', async () => {
  const user = await createUser();
  const items = [{ name: 'Porridge', portion: '1 bowl' }];
  await user.createEntry('meal', { items, kcal: 300, reason: 'habit', note: 'Too sweet' });
  await renderApp({ user });

  await pressButton('Add entry');
  await pressButton('Have it again: Porridge');

  await waitFor(async () =>
    expect(await user.listEntries()).toMatchObject([
      { items, kcal: 300, reason: null, note: null },
      { reason: 'habit' },
    ]),
  );
});
