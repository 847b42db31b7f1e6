import { describe, expect, jest, test } from '@jest/globals';
import * as Haptics from 'expo-haptics';
import * as Localization from 'expo-localization';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Alert } from 'react-native';
import { connectivity } from './connectivity.ts';
import { getDeviceLocale } from './device-locale.ts';
import { dialogs } from './dialogs.ts';
import { haptics } from './haptics.ts';
import { createTokenStore } from './token-store.ts';

jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

describe('connectivity', () => {
  function subscribeWithInitialState(initialState: Network.NetworkState) {
    const initialStateRead = Promise.resolve(initialState);
    const subscription = { remove: jest.fn() };
    jest.mocked(Network.getNetworkStateAsync).mockReturnValue(initialStateRead);
    jest.mocked(Network.addNetworkStateListener).mockReturnValue(subscription);
    const listener = jest.fn();
    const unsubscribe = connectivity.subscribe(listener);
    const [emitState] = jest.mocked(Network.addNetworkStateListener).mock.lastCall;
    return { listener, unsubscribe, emitState, initialStateRead, subscription };
  }

  test('reports a network without internet access as online', async () => {
    const { listener, initialStateRead } = subscribeWithInitialState({
      isConnected: true,
      isInternetReachable: false,
    });

    await initialStateRead;

    expect(listener.mock.calls).toEqual([[true]]);
  });

  test('drops the initial state when a change arrives before it', async () => {
    const { listener, emitState, initialStateRead } = subscribeWithInitialState({ isConnected: true });

    emitState({ isConnected: false });
    await initialStateRead;

    expect(listener.mock.calls).toEqual([[false]]);
  });

  test('reports nothing after unsubscribing', async () => {
    const { listener, unsubscribe, initialStateRead, subscription } = subscribeWithInitialState({
      isConnected: true,
    });

    unsubscribe();
    await initialStateRead;

    expect(listener).not.toHaveBeenCalled();
    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('dialogs', () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, 'alert');
    const answer = dialogs.requestConfirmation({
      title: 'Delete this meal?',
      message: 'Its photo is deleted too.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    const [, , buttons, options] = alert.mock.lastCall;
    return { answer, buttons, options };
  }

  test.each([
    ['destructive', true],
    ['cancel', false],
  ])('resolves the %s button to %s', async (buttonStyle, expectedAnswer) => {
    const { answer, buttons } = openDialog();

    buttons.find(({ style }) => style === buttonStyle).onPress();

    expect(await answer).toBe(expectedAnswer);
  });

  test('resolves a dismissal to false', async () => {
    const { answer, options } = openDialog();

    options.onDismiss();

    expect(await answer).toBe(false);
  });
});

describe('tokenStore', () => {
  const tokenStore = createTokenStore('session');

  test('reads the token that was written', async () => {
    await tokenStore.writeToken('secret');

    expect(await tokenStore.readToken()).toBe('secret');
  });

  test('reads null after deletion', async () => {
    await tokenStore.writeToken('secret');

    await tokenStore.deleteToken();

    expect(await tokenStore.readToken()).toBeNull();
  });

  test('restricts the token to this device', async () => {
    await tokenStore.writeToken('secret');

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'secret', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

test('getDeviceLocale returns the preferred locale and its calendar settings', () => {
  jest.mocked(Localization.getLocales).mockReturnValue([
    { languageTag: 'en-US', regionCode: 'US' },
    { languageTag: 'de-DE', regionCode: 'DE' },
  ]);
  jest
    .mocked(Localization.getCalendars)
    .mockReturnValue([{ uses24hourClock: false, timeZone: 'America/New_York' }]);

  expect(getDeviceLocale()).toEqual({
    languageTag: 'en-US',
    regionCode: 'US',
    uses24HourClock: false,
    timeZone: 'America/New_York',
  });
});

test('haptics plays the system’s success pattern', () => {
  haptics.playSuccess();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});
