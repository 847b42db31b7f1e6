import type { Profile } from '@food-journal/core';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { filterMutationsByName, type Mutation } from '../../outbox/mutation.ts';
import { clearPendingDeletion } from './data/pending-deletion.ts';
import { applyPendingProfileChanges, PROFILE_QUERY_KEY } from './profile-cache.ts';
import { useAccount } from './scope/account-provider.tsx';

/** The server's profile. The signed-in layout waits for it, so screens use `useProfile`. */
export function useProfileQuery() {
  const scope = useAccount();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    async queryFn() {
      const profile = await scope.api.callEndpoint('getProfile', {});
      await clearPendingDeletion(scope);
      return profile;
    },
  });
}

/** The profile with the user's unsent changes applied. */
export function useProfile(): Profile {
  const { data: profile } = useProfileQuery();
  const { outbox } = useAccount();
  // A string compares by value, so the many components that read the profile ignore every other mutation.
  const mutationsJson = useSyncExternalStore(outbox.subscribe, () =>
    JSON.stringify(filterMutationsByName(outbox.getMutations(), 'updateProfile')),
  );
  if (profile === undefined) throw new Error('useProfile requires useProfileQuery to have data');
  return applyPendingProfileChanges(profile, JSON.parse(mutationsJson) as Mutation[]);
}
