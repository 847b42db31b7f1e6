import { onlineManager } from '@tanstack/react-query';
import { useExternalStore } from '../../../ui/use-external-store.ts';

/** Whether the phone has a network. The API can still be unreachable. */
export function useIsOnline(): boolean {
  return useExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}
