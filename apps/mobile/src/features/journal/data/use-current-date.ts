import { getLocalDate, MINUTE_MS, type Clock, type LocalDate } from '@food-journal/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';

/** Today's date on this phone. It advances at midnight, and when the app resumes on a later date. */
export function useCurrentDate(): LocalDate {
  const { clock } = useDependencies();
  return useSyncExternalStore(
    (listener) => subscribeToDateChanges(clock, listener),
    () => getDeviceDate(clock.getCurrentTime()),
  );
}

function getDeviceDate(time: Date): LocalDate {
  return getLocalDate(time.toISOString(), -time.getTimezoneOffset());
}

// Checking at the start of each minute also notices a change of the device's clock or time zone.
function subscribeToDateChanges(clock: Clock, listener: () => void): () => void {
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
