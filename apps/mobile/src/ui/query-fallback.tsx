import type { ReactNode } from 'react';
import type { LoadStatus } from '../api/query-client.ts';
import { ErrorState, OfflineState } from './error-state.tsx';

interface QueryFallbackProps {
  status: LoadStatus;
  /** Completes "Connect to see …", such as "your clients". */
  subject: string;
  skeleton: ReactNode;
  onRetry: () => unknown;
}

/** What a screen shows in place of a query's data. */
export function QueryFallback({ status, subject, skeleton, onRetry }: QueryFallbackProps) {
  if (status === 'offline') return <OfflineState message={`Connect to see ${subject}.`} onRetry={onRetry} />;
  if (status === 'error') return <ErrorState message={`We couldn’t load ${subject}.`} onRetry={onRetry} />;
  return skeleton;
}
