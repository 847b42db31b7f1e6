import type { SearchCursor } from '@food-journal/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useAccount, useQueuedMutations } from '../../account/scope/account-provider.tsx';
import { useIsOnline } from '../../account/scope/use-is-online.ts';
import { applyPendingMutations } from '../data/apply-pending-mutations.ts';
import { DERIVED_FROM_JOURNAL_KEY } from '../data/journal-cache.ts';

/** The entries that match `text`, with the user's unsent edits and deletions applied. */
export function useSearchResults(text: string) {
  const { api } = useAccount();
  const mutations = useQueuedMutations();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey: [...DERIVED_FROM_JOURNAL_KEY, 'search', text],
    queryFn: ({ pageParam }) => api.callEndpoint('searchEntries', { text, ...pageParam }),
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    // The previous results stay during a request, unless that request is waiting for a connection.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  const matches = query.data?.pages.flatMap((page) => page.entries) ?? [];
  const matchingIds = new Set(matches.map((entry) => entry.id));
  return {
    query,
    entries: applyPendingMutations(matches, mutations).filter(({ id }) => matchingIds.has(id)),
  };
}
