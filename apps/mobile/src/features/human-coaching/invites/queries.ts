import type { NewInvite } from '@food-journal/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { entitlementQueryKey } from '../../billing/queries.ts';
import { INVITES_KEY } from '../data/query-keys.ts';

export function useInvitesQuery() {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: INVITES_KEY,
    async queryFn() {
      // The seats change with the invites: the first starts the trial, and a redeemed one takes a seat.
      void queryClient.invalidateQueries({ queryKey: entitlementQueryKey });
      return (await api.callEndpoint('listInvites', {})).invites;
    },
    staleTime: 0,
  });
}

export function useCreateInvite() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (newInvite: NewInvite) => api.callEndpoint('createInvite', newInvite),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INVITES_KEY }),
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
