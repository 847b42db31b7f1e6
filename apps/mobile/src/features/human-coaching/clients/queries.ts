import { MINUTE_MS } from '@food-journal/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getLoadStatus } from '../../../api/query-client.ts';
import { useAccount, useQueuedMutations } from '../../account/scope/account-provider.tsx';
import { applyQueuedReviews } from '../data/apply-pending-mutations.ts';
import { CLIENTS_KEY } from '../data/query-keys.ts';

/** The coach's clients in review order. They are fetched again whenever the screen gains focus. */
export function useClients() {
  const { api } = useAccount();
  const mutations = useQueuedMutations();
  const query = useQuery({
    queryKey: CLIENTS_KEY,
    queryFn: () => api.callEndpoint('listClients', {}),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
  return {
    clients: applyQueuedReviews(query.data?.clients ?? [], mutations),
    status: getLoadStatus(query),
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}
