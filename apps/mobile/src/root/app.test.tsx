import { createTestDependencies } from '@food-journal/test/support/phone/create-test-dependencies.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { resumeApp } from '@food-journal/test/support/phone/resume-app.ts';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { afterEach, expect, jest, test } from '@jest/globals';
import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

afterEach(() => {
  jest.restoreAllMocks();
});

function findTodayTab() {
  return screen.findByRole('tab', { name: 'Today', selected: true });
}

test('opens on Today for a user who has completed onboarding', async () => {
  await renderApp();

  expect(await findTodayTab()).toBeOnTheScreen();
});

test('sends a signed-out user from a protected link to Welcome', async () => {
  await renderApp({ user: null, path: '/settings' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('sends a user who has not completed onboarding from a protected link to onboarding', async () => {
  const user = await createUser({ onboardingStep: 'preferences' });

  await renderApp({ user, path: '/settings' });

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('leads from a link that matches no route to Today', async () => {
  await renderApp({ path: '/no-such-route' });

  fireEvent.press(await screen.findByRole('button', { name: 'Back to the start' }));

  expect(await findTodayTab()).toBeOnTheScreen();
});

test('loads the account on retry after a failed first request', async () => {
  const user = await createUser();
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await renderApp({ user });
  await screen.findByText('You’re offline');

  fetchSpy.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await findTodayTab()).toBeOnTheScreen();
});

test('restores the query focus state when the app resumes without a session', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await renderApp({ user: null });
  await screen.findByRole('button', { name: 'Sign in' });
  focusManager.setFocused(false);

  resumeApp();

  expect(focusManager.isFocused()).toBe(true);
});

test('leads from a screen that throws to Today', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const dependencies = createTestDependencies();
  dependencies.sheetPresentation = {
    ...dependencies.sheetPresentation,
    Container() {
      throw new Error('Render failure');
    },
  };
  await renderApp({ dependencies, path: '/water' });
  await screen.findByText('Something went wrong');

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(await findTodayTab()).toBeOnTheScreen();
});
