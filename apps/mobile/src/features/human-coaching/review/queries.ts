import type { ClientSummary } from '@food-journal/core';
import { useQuery, type Query } from '@tanstack/react-query';
import { useAccount } from '../../account/scope/account-provider.tsx';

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
      await queryClient.invalidateQueries({ predicate: isAboutClient });
      return review;
    },
    gcTime: 0,
  });
}
