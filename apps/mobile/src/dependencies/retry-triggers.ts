import { AppState } from 'react-native';
import type { Connectivity } from './connectivity.ts';

/**
 * Calls `listener` when a failed request is worth repeating: now if the phone is online, on reconnect and on
 * foreground. Returns the unsubscribe function.
 */
export function subscribeToRetryTriggers(connectivity: Connectivity, listener: () => void): () => void {
  const unsubscribeConnectivity = connectivity.subscribe((isOnline) => {
    if (isOnline) listener();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => {
    unsubscribeConnectivity();
    appStateSubscription.remove();
  };
}
