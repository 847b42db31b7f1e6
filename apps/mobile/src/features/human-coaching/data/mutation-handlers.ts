import { hasErrorCode } from '../../../api/request-error.ts';
import type { MutationHandlers } from '../../../outbox/mutation.ts';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { CLIENT_FEEDBACK_KEY, CLIENTS_KEY, getThreadKey } from './query-keys.ts';

type CoachingMutationName = 'createCoachMessage' | 'setReaction' | 'markClientReviewed';

/** Each handler awaits the refetch, so that its change is cached before the mutation leaves the outbox. */
export function createCoachingMutationHandlers({
  api,
  queryClient,
}: AccountScope): MutationHandlers<CoachingMutationName> {
  return {
    createCoachMessage: {
      async send({ input: { newMessage } }) {
        await api.callEndpoint('createCoachMessage', newMessage);
        await Promise.all([
          queryClient.invalidateQueries({ queryKey: getThreadKey(newMessage.linkId) }),
          queryClient.invalidateQueries({ queryKey: CLIENT_FEEDBACK_KEY }),
        ]);
      },
    },

    setReaction: {
      async send({ input: { hasReaction, ...target } }) {
        await api
          .callEndpoint(hasReaction ? 'addReaction' : 'removeReaction', target)
          .catch(ignoreMissingTarget);
        await queryClient.invalidateQueries({ queryKey: CLIENT_FEEDBACK_KEY });
      },
    },

    markClientReviewed: {
      async send({ input }) {
        await api.callEndpoint('markClientReviewed', input).catch(ignoreMissingTarget);
        await queryClient.invalidateQueries({ queryKey: CLIENTS_KEY });
      },
    },
  };
}

// The entry or link no longer exists for the coach, and the mutation holds no text that could be lost.
function ignoreMissingTarget(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
