import { hideConversationNutrition, type AiCoachMessage } from '@food-journal/core';
import type { FailureCode } from '../../../api/request-error.ts';
import { filterMutationsByName, type Mutation } from '../../../outbox/mutation.ts';

export interface ConversationMessage extends AiCoachMessage {
  /** Whether the message is in the outbox. */
  isQueued: boolean;
  /** Why the status is `failed`. */
  failureCode: FailureCode | null;
}

/** Returns the stored and the queued messages, newest first. */
export function buildConversation(
  storedMessages: readonly AiCoachMessage[],
  mutations: readonly Mutation[],
  showMacros: boolean,
): ConversationMessage[] {
  const answeredIds = new Set(storedMessages.filter(({ reply }) => reply !== null).map(({ id }) => id));
  const queuedMessages = filterMutationsByName(mutations, 'createAiCoachMessage')
    .filter(({ id }) => !answeredIds.has(id))
    .map(convertMutationToMessage);
  const queuedIds = new Set(queuedMessages.map(({ id }) => id));

  // A cached reply can be older than the macros setting.
  const visibleMessages = showMacros ? storedMessages : hideConversationNutrition(storedMessages);
  const conversation = visibleMessages.filter(({ id }) => !queuedIds.has(id)).map(convertStoredMessage);
  for (const message of queuedMessages) {
    conversation.splice(findInsertionIndex(conversation, message), 0, message);
  }
  return conversation;
}

/** A rejected message stays in the outbox, but must not remain the newest one as the conversation continues. */
function findInsertionIndex(conversation: ConversationMessage[], message: ConversationMessage): number {
  if (message.status === 'pending') return 0;
  const index = conversation.findIndex(({ createdAt }) => createdAt <= message.createdAt);
  return index === -1 ? conversation.length : index;
}

function convertStoredMessage(message: AiCoachMessage): ConversationMessage {
  return {
    ...message,
    isQueued: false,
    failureCode: message.status === 'failed' ? 'coach_busy' : null,
  };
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
