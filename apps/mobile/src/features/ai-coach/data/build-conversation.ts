import { hideReplyNutrition, type AiCoachMessage } from '@food-journal/core';
import type { FailureCode } from '../../../api/request-error.ts';
import { filterMutationsByName, type Mutation } from '../../../outbox/mutation.ts';

export interface ConversationMessage extends AiCoachMessage {
  /** Whether the message is in the outbox. */
  isQueued: boolean;
  /** Why the status is `failed`. */
  failureCode: FailureCode | null;
}

/** Returns the queued messages followed by the stored ones, newest first. */
export function buildConversation(
  storedMessages: readonly AiCoachMessage[],
  mutations: readonly Mutation[],
  showMacros: boolean,
): ConversationMessage[] {
  const answeredIds = new Set(storedMessages.filter(({ reply }) => reply !== null).map(({ id }) => id));
  const queuedMessages = filterMutationsByName(mutations, 'createAiCoachMessage')
    .filter(({ id }) => !answeredIds.has(id))
    .map(convertMutationToMessage)
    .reverse();
  const queuedIds = new Set(queuedMessages.map(({ id }) => id));

  return [
    ...queuedMessages,
    ...storedMessages
      .filter(({ id }) => !queuedIds.has(id))
      .map((message): ConversationMessage => ({
        ...message,
        // The cached reply can be older than the macros setting.
        reply: message.reply === null || showMacros ? message.reply : hideReplyNutrition(message.reply),
        isQueued: false,
        failureCode: message.status === 'failed' ? 'coach_busy' : null,
      })),
  ];
}

function convertMutationToMessage({
  id,
  input,
  rejectionCode,
}: Mutation<'createAiCoachMessage'>): ConversationMessage {
  return {
    id,
    body: input.message.body,
    createdAt: input.createdAt,
    status: rejectionCode === undefined ? 'pending' : 'failed',
    reply: null,
    isQueued: true,
    failureCode: rejectionCode ?? null,
  };
}
