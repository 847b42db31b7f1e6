import { HOUR_MS } from '@food-journal/core';

/** Query options that run a sync on open, on resume, on reconnection and every 4 hours in the foreground. */
export const SYNC_TRIGGERS = {
  refetchOnMount: 'always',
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
  refetchInterval: 4 * HOUR_MS,
} as const;
