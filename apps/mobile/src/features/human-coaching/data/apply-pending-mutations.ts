import { compareClients, type ClientSummary, type CoachMessage } from '@food-journal/core';
import { filterMutationsByName, type Mutation } from '../../../outbox/mutation.ts';

export interface ThreadMessage extends CoachMessage {
  /** Set while the message is in the outbox. */
  mutation?: Mutation<'createCoachMessage'>;
}

/** Returns the messages of `senderId` that are in the outbox and not in `storedMessages`, oldest first. */
export function listQueuedMessages(
  mutations: readonly Mutation[],
  senderId: string,
  storedMessages: readonly CoachMessage[],
): ThreadMessage[] {
  return filterMutationsByName(mutations, 'createCoachMessage')
    .filter((mutation) => !storedMessages.some(({ id }) => id === mutation.id))
    .map((mutation) => {
      const { newMessage, queuedAt } = mutation.input;
      return {
        ...newMessage,
        entryId: newMessage.entryId ?? null,
        senderId,
        createdAt: queuedAt,
        readAt: null,
        mutation,
      };
    });
}

/** Returns the outcome of the entry's last queued reaction change, or `undefined` without one. */
export function findQueuedReaction(mutations: readonly Mutation[], entryId: string): boolean | undefined {
  const changes = filterMutationsByName(mutations, 'setReaction').filter(
    ({ input }) => input.entryId === entryId,
  );
  return changes.at(-1)?.input.hasReaction;
}

export function applyQueuedReviews(
  clients: ClientSummary[],
  mutations: readonly Mutation[],
): ClientSummary[] {
  const reviewedLinkIds = filterMutationsByName(mutations, 'markClientReviewed').map(
    ({ input }) => input.linkId,
  );
  return clients
    .map((client) => (reviewedLinkIds.includes(client.linkId) ? { ...client, newEntryCount: 0 } : client))
    .sort(compareClients);
}
