import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

async function createUserWithOldMeal() {
  const user = await createUser();
  await user.createEntry('meal', { occurredAt: '2026-12-09T12:00:00Z', items: [{ name: 'Crème brûlée' }] });
  return user;
}

test('a search result from an uncached week opens its meal', async () => {
  await renderApp({ user: await createUserWithOldMeal(), path: '/search' });

  fireEvent.changeText(await screen.findByLabelText('Search your journal'), 'creme');
  fireEvent.press(await screen.findByText('Crème brûlée'));

  expect(await screen.findByText('Your meal')).toBeOnTheScreen();
});

test('a day in the calendar opens its timeline', async () => {
  await renderApp({ user: await createUserWithOldMeal(), path: '/calendar' });

  fireEvent.press(await screen.findByLabelText('Previous month'));
  fireEvent.press(await screen.findByLabelText(/9 December, 1 entry/));

  expect(await screen.findByText('Crème brûlée')).toBeOnTheScreen();
});
