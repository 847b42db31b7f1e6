import { useCallback, useSyncExternalStore } from 'react';

/**
 * `useSyncExternalStore` that also reads the store on each subscription. A hidden `Activity` unsubscribes, and
 * React 19.2 can miss a change made before it subscribes again.
 */
export function useExternalStore<Snapshot>(
  subscribe: (listener: () => void) => () => void,
  getSnapshot: () => Snapshot,
): Snapshot {
  const subscribeAndNotify = useCallback(
    (listener: () => void) => {
      listener();
      return subscribe(listener);
    },
    [subscribe],
  );
  return useSyncExternalStore(subscribeAndNotify, getSnapshot);
}
