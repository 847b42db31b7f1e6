import { SECOND_MS, type ThreadPage } from '@food-journal/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorCode } from '../../../api/request-error.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { getNewestThreadPageKey, getThreadKey } from '../data/query-keys.ts';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Polls a thread until its link ends. A client's phone stores the newest page, for reading offline. */
export function useThreadQuery(linkId: string, isEnabled: boolean) {
  const { api, queryClient } = useAccount();
  const isCoach = useProfile().role === 'coach';
  const query = useInfiniteQuery({
    queryKey: getThreadKey(linkId),
    queryFn: ({ pageParam }) => api.callEndpoint('getThread', { linkId, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: ThreadPage) => page.nextCursor,
    initialData() {
      const storedPage = queryClient.getQueryData<ThreadPage>(getNewestThreadPageKey(linkId));
      return storedPage && { pages: [storedPage], pageParams: [undefined] };
    },
    staleTime: 0,
    enabled: isEnabled,
    refetchInterval({ state }) {
      const hasEnded =
        state.data?.pages[0]?.linkStatus === 'revoked' || hasErrorCode(state.error, 'not_found');
      return hasEnded ? false : POLL_INTERVAL_MS;
    },
  });

  // Persisting the query itself would write every loaded page to storage on each poll.
  const newestPage = query.data?.pages[0];
  useEffect(() => {
    if (newestPage && !isCoach) queryClient.setQueryData(getNewestThreadPageKey(linkId), newestPage);
  }, [newestPage, isCoach, linkId, queryClient]);

  return query;
}
