import { MINUTE_MS, SECOND_MS } from '@food-journal/core';
import { QueryClient, type QueryObserverBaseResult } from '@tanstack/react-query';
import { hasErrorCode, isPermanentFailure } from './request-error.ts';

export type LoadStatus = 'loading' | 'ready' | 'offline' | 'error';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        retry: (failureCount, error) => failureCount < 1 && !isPermanentFailure(error),
        retryDelay: 500,
      },
      mutations: {
        // A write outside the outbox fails at once when offline; the default would pause it without feedback.
        networkMode: 'always',
        // A mutation's variables can hold a password, which must not stay in memory after its screen closes.
        gcTime: SECOND_MS,
      },
    },
  });
}

/** Selects the state that a screen shows for `query`. Cached data is `ready` even when its refresh failed. */
export function getLoadStatus(
  query: Pick<QueryObserverBaseResult, 'data' | 'error' | 'fetchStatus'>,
): LoadStatus {
  if (query.data !== undefined) return 'ready';
  if (query.fetchStatus === 'paused' || hasErrorCode(query.error, 'network_error')) return 'offline';
  return query.error === null ? 'loading' : 'error';
}
