import {
  allowsAiProcessing,
  SECOND_MS,
  type AiCoachMessage,
  type NewAiCoachMessage,
} from '@food-journal/core';
import { onlineManager } from '@tanstack/react-query';
import { hasErrorCode, RequestError } from '../../../api/request-error.ts';
import type { MutationHandlers } from '../../../outbox/mutation.ts';
import { getCurrentProfile } from '../../account/profile-cache.ts';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { ALLOWANCE_QUERY_KEY, MESSAGES_QUERY_KEY, storeNewestMessage } from './message-cache.ts';

/** Longer than the server's reservation, within which it always answers. */
const REPLY_TIMEOUT_MS = 50 * SECOND_MS;

export function createAiCoachMutationHandlers(scope: AccountScope): MutationHandlers<'createAiCoachMessage'> {
  return {
    createAiCoachMessage: {
      async send({ input: { message, createdAt } }) {
        // Smart Features can go off after the message was queued, and that change is sent after it.
        const profile = getCurrentProfile(scope);
        if (profile !== undefined && !allowsAiProcessing(profile)) {
          throw new RequestError('smart_features_off', `Message ${message.id} requires Smart Features`);
        }
        // The screen offers to cancel the message while offline, so no request may start then.
        if (!onlineManager.isOnline()) throw new RequestError('network_error', 'The phone is offline');
        try {
          const outcome = await requestReply(scope, message);
          await storeNewestMessage(scope, { id: message.id, body: message.body, createdAt, ...outcome });
          void scope.queryClient.invalidateQueries({ queryKey: MESSAGES_QUERY_KEY });
        } finally {
          void scope.queryClient.invalidateQueries({ queryKey: ALLOWANCE_QUERY_KEY });
        }
      },
    },
  };
}

/** Resolves when the server has stored the message, so that the outbox never retries a model failure. */
async function requestReply(
  { api }: AccountScope,
  message: NewAiCoachMessage,
): Promise<Pick<AiCoachMessage, 'status' | 'reply'>> {
  try {
    const reply = await api.callEndpoint('createAiCoachMessage', message, { timeoutMs: REPLY_TIMEOUT_MS });
    return { status: 'answered', reply };
  } catch (error) {
    if (hasErrorCode(error, 'reply_pending')) return { status: 'pending', reply: null };
    if (hasErrorCode(error, 'coach_busy') || hasErrorCode(error, 'rate_limited'))
      return { status: 'failed', reply: null };
    // The model may have been called. Without a status code, the outbox waits for the user to retry.
    if (hasErrorCode(error, 'internal_error')) {
      throw new RequestError('coach_busy', `Message ${message.id} failed on the server`, { cause: error });
    }
    throw error;
  }
}
