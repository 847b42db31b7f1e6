import { SECOND_MS, type Invite, type NewInvite } from '@food-journal/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { ENTITLEMENT_QUERY_KEY } from '../../billing/queries.ts';
import { INVITES_KEY } from '../data/query-keys.ts';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Polls while an invite is open, because a client often redeems a code while the coach is showing it. */
export function useInvitesQuery() {
  const { api, queryClient } = useAccount();
  const query = useQuery({
    queryKey: INVITES_KEY,
    queryFn: async () => (await api.callEndpoint('listInvites', {})).invites,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.length ? POLL_INTERVAL_MS : false),
  });

  // The seats change with the invites: the first starts the trial, and a redeemed one takes a seat.
  useEffect(() => {
    if (query.data) void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
  }, [query.data, queryClient]);

  return query;
}

export function useCreateInvite() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (newInvite: NewInvite) => api.callEndpoint('createInvite', newInvite),
    onSuccess(invite) {
      // The code must appear even when the refetch fails.
      queryClient.setQueryData<Invite[]>(INVITES_KEY, (invites = []) => [
        invite,
        ...invites.filter(({ id }) => id !== invite.id),
      ]);
      void queryClient.invalidateQueries({ queryKey: INVITES_KEY });
    },
  });
}

export function useCancelInvite() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (inviteId: string) => api.callEndpoint('cancelInvite', { inviteId }),
    // Cancelling also fails when the invite was redeemed, which removes it from the list.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: INVITES_KEY }),
  });
}
