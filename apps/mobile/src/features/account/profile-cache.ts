import type { Profile, ProfileChanges } from '@food-journal/core';
import { filterMutationsByName, type Mutation, type MutationHandlers } from '../../outbox/mutation.ts';
import { createPersistedKey } from '../../storage/query-persister.ts';
import type { AccountScope } from './scope/account-scope.ts';
import { storeResponse } from './scope/store-response.ts';

export const PROFILE_QUERY_KEY = createPersistedKey('profile');
export const PROFILE_ORDERING_KEY = 'profile';

export function applyPendingProfileChanges(profile: Profile, mutations: readonly Mutation[]): Profile {
  return filterMutationsByName(mutations, 'updateProfile')
    .filter((mutation) => mutation.rejectionCode === undefined)
    .reduce((changedProfile, { input }) => ({ ...changedProfile, ...input }), profile);
}

/** The profile as the user sees it, or `undefined` before it has been fetched once. */
export function getCurrentProfile({ queryClient, outbox }: AccountScope): Profile | undefined {
  const profile = queryClient.getQueryData<Profile>(PROFILE_QUERY_KEY);
  return profile && applyPendingProfileChanges(profile, outbox.getMutations());
}

export function updateProfile({ outbox, generateId }: AccountScope, changes: ProfileChanges): Promise<void> {
  return outbox.enqueue({
    id: generateId(),
    name: 'updateProfile',
    input: changes,
    orderingKeys: [PROFILE_ORDERING_KEY],
  });
}

export function createProfileMutationHandlers(scope: AccountScope): MutationHandlers<'updateProfile'> {
  return {
    updateProfile: {
      async send({ id, input }) {
        const profile = await scope.api.callEndpoint('updateProfile', input, { idempotencyKey: id });
        await storeResponse(scope, PROFILE_QUERY_KEY, profile);
      },
    },
  };
}
