import { getWeekRange, type ClientSummary, type LocalDate } from '@food-journal/core';
import { useQueries, useQuery, type Query } from '@tanstack/react-query';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { createWeekQuery } from '../../journal/data/week-query.ts';

/** What is new in a client's journal. It is fetched each time the journal opens. */
export function useClientReviewQuery({ linkId, userId }: ClientSummary) {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: ['client-review', linkId],
    async queryFn() {
      const review = await api.callEndpoint('getClientReview', { linkId });
      // "Next client" marks this snapshot as reviewed, so the screen must show no older copy of the journal.
      const isAboutClient = (query: Query) => query.queryKey.includes(userId);
      queryClient.removeQueries({ predicate: isAboutClient, type: 'inactive' });
      await queryClient.invalidateQueries({ predicate: isAboutClient }, { throwOnError: true });
      return review;
    },
    gcTime: 0,
    // A background refetch would add entries to days that the coach has already passed.
    staleTime: Infinity,
  });
}

/** Whether the client's entries have loaded for each of `dates`. */
export function useHasLoadedDays(clientId: string, dates: LocalDate[]): boolean {
  const scope = useAccount();
  const weekStarts = [...new Set(dates.map((date) => getWeekRange(date).from))];
  const weeks = useQueries({
    queries: weekStarts.map((weekStart) => createWeekQuery(scope, clientId, getWeekRange(weekStart))),
  });
  return weeks.every((week) => week.data !== undefined);
}
