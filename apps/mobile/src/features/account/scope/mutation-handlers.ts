import { RequestError } from '../../../api/request-error.ts';
import type { MutationHandlers } from '../../../outbox/mutation.ts';
import { createAiCoachMutationHandlers } from '../../ai-coach/data/mutation-handlers.ts';
import { createChallengeMutationHandlers } from '../../challenges/data/challenge-mutations.ts';
import { createCoachingMutationHandlers } from '../../human-coaching/data/mutation-handlers.ts';
import { createJournalMutationHandlers } from '../../journal/data/mutation-handlers.ts';
import { createProfileMutationHandlers } from '../profile-cache.ts';
import type { AccountScope } from './account-scope.ts';

export function createMutationHandlers(scope: AccountScope): MutationHandlers {
  return {
    ...createAiCoachMutationHandlers(scope),
    ...createChallengeMutationHandlers(scope),
    ...createCoachingMutationHandlers(scope),
    ...createJournalMutationHandlers(scope),
    ...createProfileMutationHandlers(scope),
    unreadableRecord: {
      send: ({ id }) =>
        Promise.reject(new RequestError('unreadable_record', `Mutation ${id} cannot be parsed`)),
    },
  };
}
