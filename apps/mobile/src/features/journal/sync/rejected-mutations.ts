import { applyEntryChanges, buildEntry, type Entry } from '@food-journal/core';
import type { FailureCode } from '../../../api/request-error.ts';
import type { Mutation } from '../../../outbox/mutation.ts';
import { useQueuedMutations } from '../../account/scope/account-provider.tsx';

export type RejectedMutation = Mutation & { rejectionCode: FailureCode };

/** Omits messages to the AI coach, which the Coach tab shows. */
export function useRejectedMutations(): RejectedMutation[] {
  return useQueuedMutations().filter(
    (mutation): mutation is RejectedMutation =>
      mutation.rejectionCode !== undefined && mutation.name !== 'createAiCoachMessage',
  );
}

/** Returns the subject of the sentence "… wasn’t saved". */
export function describeMutation(mutation: Mutation): string {
  switch (mutation.name) {
    case 'createEntry':
      return `Your ${mutation.input.newEntry.type} entry`;
    case 'updateEntry':
      return `A change to your ${mutation.input.baseEntry.type} entry`;
    case 'deleteEntry':
      return 'A deletion';
    case 'uploadPhoto':
      return 'A meal photo';
    case 'startChallenge':
      return `Your challenge “${mutation.input.title}”`;
    case 'stopChallenge':
      return 'The end of a challenge';
    case 'createCoachMessage':
      return `Your message “${mutation.input.newMessage.body}”`;
    case 'setReaction':
      return 'A reaction';
    case 'markClientReviewed':
      return 'A client review';
    case 'updateProfile':
      return 'A change to your settings';
    default:
      return 'A change';
  }
}

/** Returns the entry as `mutation` would store it, or `null` when the mutation holds no entry. */
export function getRejectedEntry(mutation: Mutation): Entry | null {
  if (mutation.name === 'createEntry') return buildEntry(mutation.input.newEntry);
  if (mutation.name === 'updateEntry')
    return applyEntryChanges(mutation.input.baseEntry, mutation.input.changes);
  return null;
}

/** Returns the entry whose form can correct `mutation`, or `null` when there is none. */
export function getEditableEntry(mutation: Mutation): Pick<Entry, 'id' | 'type'> | null {
  switch (mutation.name) {
    case 'createEntry':
      return mutation.input.newEntry;
    case 'updateEntry':
      return mutation.input.baseEntry;
    case 'uploadPhoto':
      return { id: mutation.input.mealId, type: 'meal' };
    default:
      return null;
  }
}
