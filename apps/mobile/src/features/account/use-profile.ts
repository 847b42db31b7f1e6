import type { Profile } from '@food-journal/core';
import { useQuery } from '@tanstack/react-query';
import { applyPendingProfileChanges, PROFILE_QUERY_KEY } from './profile-cache.ts';
import { useAccount, useQueuedMutations } from './scope/account-provider.tsx';

/** The server's profile. The signed-in layout waits for it, so screens use `useProfile`. */
export function useProfileQuery() {
  const { api } = useAccount();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => api.callEndpoint('getProfile', {}) });
}

/** The profile with the user's unsent changes applied. */
export function useProfile(): Profile {
  const { data: profile } = useProfileQuery();
  const mutations = useQueuedMutations();
  if (profile === undefined) throw new Error('useProfile requires useProfileQuery to have data');
  return applyPendingProfileChanges(profile, mutations);
}
