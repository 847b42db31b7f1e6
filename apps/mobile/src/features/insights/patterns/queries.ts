import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { DERIVED_FROM_JOURNAL_KEY } from '../../journal/data/journal-cache.ts';

function getPatternsQueryKey(ownerId: string) {
  return [...DERIVED_FROM_JOURNAL_KEY, 'patterns', ownerId] as const;
}

/** The cards of the signed-in user, or of the client `clientId`. */
export function usePatternReportQuery(clientId: string | undefined) {
  const { api, queryClient, userId } = useAccount();
  const ownerId = clientId ?? userId;

  // A tab stays mounted, so entries that were added on another tab would not cause a request.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: getPatternsQueryKey(ownerId), stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, ownerId]),
  );

  return useQuery({
    queryKey: getPatternsQueryKey(ownerId),
    queryFn: () => api.callEndpoint('getPatterns', { userId: ownerId }),
  });
}
