import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Connectivity } from '../dependencies/connectivity.ts';

/** Keeps TanStack Query's online and focus states current. They are global, so they outlive each session. */
export function useQueryManagers(connectivity: Connectivity): void {
  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
