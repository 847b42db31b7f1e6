import { MINUTE_MS, type Clock } from '@food-journal/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from './app-dependencies.ts';

/** Returns `select` of the current time, and renders again when it changes. It must return a primitive. */
export function useTimeSelector<Value extends boolean | number | string | null>(
  select: (now: Date) => Value,
): Value {
  const { clock } = useDependencies();
  return useSyncExternalStore(
    (listener) => subscribeToTimeChanges(clock, listener),
    () => select(clock.getCurrentTime()),
  );
}

// Checking at the start of each minute also notices a change of the device's clock or time zone.
function subscribeToTimeChanges(clock: Clock, listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleCheck() {
    const msUntilNextMinute = MINUTE_MS - (clock.getCurrentTime().getTime() % MINUTE_MS);
    timeoutId = setTimeout(() => {
      listener();
      scheduleCheck();
    }, msUntilNextMinute);
  }

  scheduleCheck();
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timeoutId);
    appStateSubscription.remove();
  };
}
