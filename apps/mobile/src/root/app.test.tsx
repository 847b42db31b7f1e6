import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

test('explains a link that matches no route', async () => {
  await renderApp({ path: '/no-such-route' });

  expect(await screen.findByText('That link leads nowhere')).toBeOnTheScreen();
});

test('opens on Today for a user who has completed onboarding', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});
