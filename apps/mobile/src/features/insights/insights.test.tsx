import { randomUUID } from 'node:crypto';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { selectMenuItem } from '@food-journal/test/support/phone/select-menu-item.ts';
import { createUser, runServerCommand } from '@food-journal/test/support/phone/test-api.ts';
import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

const PATTERNS_PATH = '/insights?section=patterns';
const CHALLENGES_PATH = '/insights?section=challenges';

function disconnectPhone({ connectivity }): void {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  act(() => connectivity.setOnline(false));
}

/** Fails the requests whose URL ends with `pathSuffix`, and returns the mock that receives them. */
function failRequests(pathSuffix: string) {
  const sendRequest = globalThis.fetch;
  const failRequest = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      String(url).endsWith(pathSuffix) ? failRequest() : sendRequest(url, options),
    );
  return failRequest;
}

afterEach(() => {
  jest.spyOn(globalThis, 'fetch').mockRestore();
});

describe('week', () => {
  test('averages water over the days that have some', async () => {
    const user = await createUser();
    await user.createEntry('water', { occurredAt: '2027-01-11T12:00:00Z', volumeMl: 1000 });
    await user.createEntry('water', { occurredAt: '2027-01-13T12:00:00Z', volumeMl: 2000 });

    await renderApp({ user, path: '/insights' });

    expect(await screen.findByText('1.5 L avg · 2 days')).toBeOnTheScreen();
  });

  test('opens a touched day in the journal', async () => {
    const user = await createUser();
    await user.createEntry('mood', { occurredAt: '2027-01-12T12:00:00Z', moodRating: 5 });
    await renderApp({ user, path: '/insights' });

    await pressButton('Tuesday: Mood great · Energy steady');
    await pressButton('Open this day');

    expect(await screen.findByText('Feeling great')).toBeOnTheScreen();
  });

  test('includes a pending entry while offline', async () => {
    const { dependencies } = await renderApp();
    await screen.findByText('Nothing logged yet — start with one photo.');
    disconnectPhone(dependencies);

    await pressButton('Add 250 ml of water');
    act(() => router.navigate('/insights'));

    expect(await screen.findByText('250 ml avg · 1 day')).toBeOnTheScreen();
  });
});

describe('patterns', () => {
  async function renderPatterns(profile = {}) {
    const user = await createUser(profile);
    await runServerCommand('insertGeneratedJournal', { userId: user.id, dayCount: 180 });
    await renderApp({ user, path: PATTERNS_PATH });
    await screen.findByText('You have more energy after longer nights');
  }

  test('shows what to log when the data is insufficient', async () => {
    const user = await createUser();
    await user.createEntry('mood');
    await user.createEntry('sleep');

    await renderApp({ user, path: PATTERNS_PATH });

    expect(await screen.findByText('1 day with a mood so far')).toBeOnTheScreen();
  });

  test('shows the last cards after a restart without a connection', async () => {
    const user = await createUser();
    await user.createEntry('mood');
    const { dependencies } = await renderApp({ user, path: PATTERNS_PATH });
    await screen.findByText('1 day so far');
    screen.unmount();
    disconnectPhone(dependencies);

    await renderApp({ user, dependencies, path: PATTERNS_PATH });

    expect(await screen.findByText('1 day so far')).toBeOnTheScreen();
  });

  test('includes an entry that was added on another tab', async () => {
    const user = await createUser();
    await user.createEntry('mood');
    await renderApp({ user, path: PATTERNS_PATH });
    await screen.findByText('1 day so far');

    act(() => router.navigate('/'));
    await pressButton('Add 250 ml of water');
    act(() => router.navigate(PATTERNS_PATH));

    expect(await screen.findByText('1 day with a mood so far')).toBeOnTheScreen();
  });

  test('lists the source days of a card', async () => {
    await renderPatterns();

    await pressButton('See the days: Sleep and energy');

    expect(await screen.findAllByText(/^Energy \d\.\d$/)).not.toHaveLength(0);
  });

  test('opens a favourite meal', async () => {
    const user = await createUser();
    await user.createEntry('meal', {
      items: [{ name: 'Soup', portion: '' }],
      tasteRating: 5,
      note: 'With dill',
    });
    await renderApp({ user, path: PATTERNS_PATH });

    await pressButton('Soup');

    expect(await screen.findByDisplayValue('With dill')).toBeOnTheScreen();
  });

  test("prefills the coach's question", async () => {
    await renderPatterns();

    await pressButton('Ask the coach: Sleep and energy');

    expect(await screen.findByDisplayValue(/I have more energy after longer nights/)).toBeOnTheScreen();
  });

  test('does not offer the coach while Smart Features are off', async () => {
    await renderPatterns({ smartFeaturesEnabled: false });

    expect(screen.queryByText('Ask the coach')).toBeNull();
  });
});

describe('challenges', () => {
  const homeCooking = { template: 'home_cooking', title: 'Home cooking', startedOn: '2026-12-01' };

  async function createUserWithChallenge(fields = {}) {
    const user = await createUser();
    const challenge = await user.callEndpoint('startChallenge', {
      ...homeCooking,
      ...fields,
      id: randomUUID(),
    });
    return { user, challenge };
  }

  async function listChallenges(user) {
    return (await user.callEndpoint('listChallenges', { userId: user.id })).challenges;
  }

  test('stores a water goal that was typed in fluid ounces', async () => {
    const { user } = await renderApp({
      user: await createUser({ volumeUnit: 'fl_oz' }),
      path: CHALLENGES_PATH,
    });
    await pressButton('Start Water goal');

    fireEvent.changeText(await screen.findByLabelText('Amount each day'), '64');
    await pressButton('Start challenge');

    await waitFor(async () => expect(await listChallenges(user)).toMatchObject([{ waterGoalMl: 1893 }]));
  });

  test("shows today's water on a water goal", async () => {
    const { user } = await createUserWithChallenge({ template: 'water_goal', waterGoalMl: 2000 });
    await user.createEntry('water', { occurredAt: '2027-01-13T12:00:00Z', volumeMl: 500 });
    await user.createEntry('water', { volumeMl: 750 });

    await renderApp({ user, path: CHALLENGES_PATH });

    expect(await screen.findByText('750 ml')).toBeOnTheScreen();
  });

  test('asks for a name before it starts a custom challenge', async () => {
    await renderApp({ path: CHALLENGES_PATH });
    await pressButton('Start Your own');

    await pressButton('Start challenge');

    expect(await screen.findByText('Give your habit a name.')).toBeOnTheScreen();
  });

  test('moves a stopped challenge to the past ones', async () => {
    const { user } = await createUserWithChallenge();
    await renderApp({ user, path: CHALLENGES_PATH });

    await pressButton('Options for Home cooking');
    await selectMenuItem('Stop challenge');

    expect(await screen.findByText('Past challenges')).toBeOnTheScreen();
    await waitFor(async () => expect(await listChallenges(user)).toMatchObject([{ endedOn: '2027-01-14' }]));
  });

  test('removes a mark when it is chosen again', async () => {
    const { user, challenge } = await createUserWithChallenge();
    const meal = await user.createEntry('meal', {
      challengeMarks: [{ challengeId: challenge.id, mark: 'off' }],
    });
    await renderApp({ user, path: `/meal?id=${meal.id}` });

    fireEvent.press(await screen.findByRole('radio', { name: 'Off track', checked: true }));
    await pressButton('Save');

    await waitFor(async () => expect((await user.getEntry(meal.id)).challengeMarks).toEqual([]));
  });

  test('counts a pending mark on a day several weeks ago', async () => {
    const { user } = await createUserWithChallenge();
    const { dependencies } = await renderApp({ user, path: CHALLENGES_PATH });
    await screen.findByLabelText('0 days on track');
    disconnectPhone(dependencies);

    act(() => router.push('/meal?date=2026-12-02'));
    fireEvent.press(await screen.findByRole('radio', { name: 'On track' }));
    await pressButton('Save');

    expect(await screen.findByLabelText('1 day on track')).toBeOnTheScreen();
  });

  test('counts a sent mark on a day several weeks ago while the challenges cannot be read', async () => {
    const { user } = await createUserWithChallenge();
    await renderApp({ user, path: CHALLENGES_PATH });
    await screen.findByLabelText('0 days on track');
    const failedRequest = failRequests('/challenges');

    act(() => router.push('/meal?date=2026-12-02'));
    fireEvent.press(await screen.findByRole('radio', { name: 'On track' }));
    await pressButton('Save');
    await waitFor(() => expect(failedRequest).toHaveBeenCalled());

    expect(screen.getByLabelText('1 day on track')).toBeOnTheScreen();
  });
});
