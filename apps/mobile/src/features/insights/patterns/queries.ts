import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { PERSISTED_DERIVED_FROM_JOURNAL_KEY } from '../../journal/data/journal-cache.ts';

const OWN_PATTERNS_KEY = [...PERSISTED_DERIVED_FROM_JOURNAL_KEY, 'patterns'] as const;

/** The cards of the signed-in user, or of the client `clientId`, which are never persisted. */
export function usePatternReportQuery(clientId: string | undefined) {
  const { api, userId } = useAccount();
  return useQuery({
    queryKey: clientId === undefined ? OWN_PATTERNS_KEY : ['client-patterns', clientId],
    queryFn: () => api.callEndpoint('getPatterns', { userId: clientId ?? userId }),
    // A tab stays mounted, so each write on another tab would otherwise cause a request.
    subscribed: useIsFocused(),
  });
}
