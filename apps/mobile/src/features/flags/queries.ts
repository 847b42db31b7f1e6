import { DEFAULT_FLAGS, HOUR_MS, type Flags } from '@food-journal/core';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/scope/account-provider.tsx';

/** The server's flags, or the bundled defaults while they cannot be fetched. */
export function useFlags(): Flags {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ['flags'],
    queryFn: () => api.callEndpoint('getFlags', {}),
    staleTime: HOUR_MS,
  });
  // An older server lacks the flags that this build adds.
  return { ...DEFAULT_FLAGS, ...data };
}
