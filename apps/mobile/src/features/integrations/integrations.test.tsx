import { HOUR_MS } from '@food-journal/core';
import { createFakeHealthStore } from '@food-journal/fakes/phone/health-store.ts';
import { MEAL_RESPONSE_SAMPLES } from '@food-journal/test/support/glucose.ts';
import { createTestDependencies } from '@food-journal/test/support/phone/create-test-dependencies.ts';
import { createMemoryStorage } from '@food-journal/test/support/phone/memory-storage.ts';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { resumeApp } from '@food-journal/test/support/phone/resume-app.ts';
import { createUser, runServerCommand } from '@food-journal/test/support/phone/test-api.ts';
import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { HealthStoreProvider } from '../../dependencies/health-store.ts';

const originalFetch = fetch;
const TODAY = { from: '2027-01-14', to: '2027-01-14' };

function createPhone(samples = MEAL_RESPONSE_SAMPLES, provider?: HealthStoreProvider) {
  const dependencies = createTestDependencies();
  const storeOptions = {
    ...dependencies,
    storage: createMemoryStorage(),
    provider,
    listSamples: () => samples,
  };
  return { ...dependencies, healthStore: createFakeHealthStore(storeOptions) };
}

async function countReadings(user): Promise<number> {
  return (await user.callEndpoint('getJournal', { userId: user.id, ...TODAY })).glucoseReadings.length;
}

async function createUserWithMeal(readings = MEAL_RESPONSE_SAMPLES) {
  const user = await createUser();
  await user.callEndpoint('importGlucoseReadings', { readings });
  return { user, meal: await user.createEntry('meal') };
}

/** Returns a function that runs the pending query intervals of `intervalMs`, as if that time had passed. */
function captureQueryIntervals(intervalMs: number): () => void {
  const setIntervalSpy = jest.spyOn(timeoutManager, 'setInterval');
  const clearIntervalSpy = jest.spyOn(timeoutManager, 'clearInterval');
  return () => {
    const { calls, results } = setIntervalSpy.mock;
    const clearedIds = new Set(clearIntervalSpy.mock.calls.flat());
    const pendingCalls = calls.filter(
      ([, delayMs], callIndex) => delayMs === intervalMs && !clearedIds.has(results[callIndex].value),
    );
    act(() => pendingCalls.forEach(([callback]) => callback()));
  };
}

/** Delays the next `method` request for readings until `finish`, which resolves when the server has answered. */
function delayNextRequest(method: 'POST' | 'DELETE') {
  let sendRequest: (() => Promise<void>) | undefined;
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, request) => {
    const isMatch = request.method === method && String(url).endsWith('/v1/glucose-readings');
    if (!isMatch || sendRequest !== undefined) return originalFetch(url, request);
    return new Promise((resolve) => {
      sendRequest = async () => resolve(await originalFetch(url, request));
    });
  });
  return { hasStarted: () => sendRequest !== undefined, finish: () => sendRequest() };
}

afterEach(() => {
  globalThis.fetch = originalFetch;
});

describe('glucose in the journal', () => {
  test('a meal card shows its response in the unit of the region', async () => {
    const { user } = await createUserWithMeal();

    await renderApp({ user });

    expect(await screen.findByText('5.1 → 6.6 mmol/L')).toBeOnTheScreen();
  });

  test('Today explains a line that stops short', async () => {
    const { user } = await createUserWithMeal();

    await renderApp({ user });

    expect(await screen.findByText('Readings can take up to 3 hours to arrive.')).toBeOnTheScreen();
  });

  test('touching the line shows the reading at that time', async () => {
    const { user } = await createUserWithMeal();
    await renderApp({ user });
    const chart = await screen.findByRole('img', { name: /^Glucose line/ });
    const [plot] = chart.findAll((element) => element.props.onResponderGrant !== undefined);
    // At this width, one point is one minute.
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 24 * 60 } } });

    fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 12 * 60 + 44 } });

    expect(screen.getByText('6.6 at 12:45')).toBeOnTheScreen();
  });

  test('Meal Entry notes another meal inside the window', async () => {
    const { user, meal } = await createUserWithMeal();
    await user.createEntry('meal', { occurredAt: '2027-01-14T13:30:00Z' });

    await renderApp({ user, path: `/meal?id=${meal.id}` });

    expect(await screen.findByText(/Another meal falls within these 3 hours/)).toBeOnTheScreen();
  });

  test('Meal Entry shows no peak while the readings end 30 minutes after the meal', async () => {
    const { user, meal } = await createUserWithMeal(MEAL_RESPONSE_SAMPLES.slice(0, 5));

    await renderApp({ user, path: `/meal?id=${meal.id}` });

    await screen.findByText(/Too few readings around this meal/);
    expect(screen.queryByText('Peak')).toBeNull();
  });
});

describe('the health store', () => {
  test('an explicit denial on Android shows off with a settings link', async () => {
    const dependencies = createPhone(MEAL_RESPONSE_SAMPLES, 'health_connect');
    dependencies.dialogs.shouldConfirm = false;
    await renderApp({ dependencies, path: '/health-store' });

    await pressButton('Connect Health Connect');

    expect(await screen.findByText('Off · access not allowed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('a denied connection is switched off without a confirmation', async () => {
    const dependencies = createPhone();
    dependencies.dialogs.shouldConfirm = false;
    await renderApp({ dependencies, path: '/health-store' });
    await pressButton('Connect Apple Health');

    await pressButton('Stop checking');

    expect(await screen.findByRole('button', { name: 'Connect Apple Health' })).toBeOnTheScreen();
  });

  test('resuming the app imports the first readings of an empty store', async () => {
    const samples = [];
    const { user } = await renderApp({ dependencies: createPhone(samples), path: '/health-store' });
    await pressButton('Connect Apple Health');
    await screen.findByText('Off · no readings found');
    samples.push(...MEAL_RESPONSE_SAMPLES);

    resumeApp();

    await screen.findByText(/Connected · synced/);
    expect(await countReadings(user)).toBe(MEAL_RESPONSE_SAMPLES.length);
  });

  test('4 hours in the foreground import the readings written meanwhile', async () => {
    const runIntervals = captureQueryIntervals(4 * HOUR_MS);
    const samples = MEAL_RESPONSE_SAMPLES.slice(0, 1);
    const { user } = await renderApp({ dependencies: createPhone(samples), path: '/health-store' });
    await pressButton('Connect Apple Health');
    await screen.findByRole('button', { name: 'Sync now', disabled: false });
    samples.push(MEAL_RESPONSE_SAMPLES[1]);

    runIntervals();

    await waitFor(async () => expect(await countReadings(user)).toBe(2));
  });

  test('another account on the same phone starts with sync off', async () => {
    const dependencies = createPhone();
    await renderApp({ dependencies, path: '/health-store' });
    await pressButton('Connect Apple Health');
    await screen.findByText(/Connected · synced/);
    screen.unmount();
    const getAccess = jest.spyOn(dependencies.healthStore, 'getAccess');

    await renderApp({ dependencies, path: '/health-store' });

    await screen.findByRole('button', { name: 'Connect Apple Health' });
    expect(getAccess).not.toHaveBeenCalled();
  });

  test('a failed sync can be retried', async () => {
    const dependencies = createPhone();
    const readChanges = jest
      .spyOn(dependencies.healthStore, 'readChanges')
      .mockRejectedValue(new Error('Quota exceeded'));
    await renderApp({ dependencies, path: '/health-store' });
    await pressButton('Connect Apple Health');
    await screen.findByText('Couldn’t sync');
    readChanges.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText(/Connected · synced/)).toBeOnTheScreen();
  });

  test('disconnecting can remove the imported readings', async () => {
    const { user } = await renderApp({ dependencies: createPhone(), path: '/health-store' });
    await pressButton('Connect Apple Health');
    await screen.findByText(/Connected · synced/);

    await pressButton('Disconnect');

    await screen.findByRole('button', { name: 'Connect Apple Health' });
    expect(await countReadings(user)).toBe(0);
  });

  test('disconnecting during an upload also removes that upload', async () => {
    const upload = delayNextRequest('POST');
    const { user } = await renderApp({ dependencies: createPhone(), path: '/health-store' });
    await pressButton('Connect Apple Health');
    await waitFor(() => expect(upload.hasStarted()).toBe(true));
    await pressButton('Disconnect');

    await upload.finish();

    await screen.findByRole('button', { name: 'Connect Apple Health' });
    expect(await countReadings(user)).toBe(0);
  });

  test('resuming the app during a removal starts no sync', async () => {
    const dependencies = createPhone();
    const removal = delayNextRequest('DELETE');
    await renderApp({ dependencies, path: '/health-store' });
    await pressButton('Connect Apple Health');
    await screen.findByText(/Connected · synced/);
    await pressButton('Disconnect');
    await waitFor(() => expect(removal.hasStarted()).toBe(true));
    const getAccess = jest.spyOn(dependencies.healthStore, 'getAccess');

    resumeApp();
    await removal.finish();

    await screen.findByRole('button', { name: 'Connect Apple Health' });
    expect(getAccess).not.toHaveBeenCalled();
  });

  test('Today reports that access has ended', async () => {
    const dependencies = createPhone();
    const { user } = await renderApp({ dependencies, path: '/health-store' });
    await pressButton('Connect Apple Health');
    await screen.findByText(/Connected · synced/);
    screen.unmount();
    jest.spyOn(dependencies.healthStore, 'getAccess').mockResolvedValue('no_readings');

    await renderApp({ user, dependencies });

    expect(await screen.findByText('Glucose readings aren’t syncing on this phone.')).toBeOnTheScreen();
  });

  test('readings from another phone can be removed without connecting', async () => {
    const { user } = await createUserWithMeal();
    await renderApp({ user, path: '/health-store' });

    await pressButton('Remove readings');

    await screen.findByText('See glucose beside your meals');
    expect(await countReadings(user)).toBe(0);
  });
});

describe('the strap', () => {
  test('4 hours in the foreground request a sync', async () => {
    const runIntervals = captureQueryIntervals(4 * HOUR_MS);
    await renderApp({ path: '/strap' });
    await pressButton('Agree and connect');
    await screen.findByText(/Connected · synced/);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    // The sync request that follows connecting can still be running, and would absorb one interval.
    await waitFor(() => {
      runIntervals();
      expect(fetchSpy).toHaveBeenCalledWith(expect.stringContaining('/v1/strap/syncs'), expect.anything());
    });
  });

  test('a redirect without a code reports the failure', async () => {
    const dependencies = createTestDependencies();
    jest
      .spyOn(dependencies.authorizationBrowser, 'openAuthorization')
      .mockResolvedValue('foodjournal://strap?error=server_error');
    await renderApp({ dependencies, path: '/strap' });

    await pressButton('Agree and connect');

    expect(await screen.findByText(/WHOOP didn’t complete the connection/)).toBeOnTheScreen();
  });

  test('Today asks for a reconnection after the grant was revoked', async () => {
    const user = await createUser();
    await runServerCommand('insertRevokedStrapConnection', { userId: user.id });
    await renderApp({ user });
    await pressButton('Reconnect');
    await screen.findByText('Needs reconnecting');

    await pressButton('Reconnect');

    expect(await screen.findByText(/Connected · synced/)).toBeOnTheScreen();
  });
});
