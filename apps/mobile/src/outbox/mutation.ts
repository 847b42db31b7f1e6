import type { EndpointInput, Entry, MealPhoto } from '@food-journal/core';
import type { FailureCode } from '../api/request-error.ts';

/** The input of each kind of queued write. It is stored on phones, so a change needs a migration. */
export interface MutationInputs {
  createEntry: {
    newEntry: EndpointInput<'createEntry'>;
    /** The photo of `photoSourceEntryId`, shown until the server has made its copy. */
    sourcePhoto?: MealPhoto;
  };
  updateEntry: {
    /** The entry before the change. It is shown when the change moves the entry into another week. */
    baseEntry: Entry;
    changes: Omit<EndpointInput<'updateEntry'>, 'id'>;
  };
  deleteEntry: EndpointInput<'deleteEntry'>;
  uploadPhoto: { mealId: string; fileName: string; shouldRecognize: boolean };
  createAiCoachMessage: { message: EndpointInput<'createAiCoachMessage'>; createdAt: string };
  startChallenge: EndpointInput<'startChallenge'>;
  stopChallenge: EndpointInput<'stopChallenge'>;
  createCoachMessage: { newMessage: EndpointInput<'createCoachMessage'>; queuedAt: string };
  setReaction: EndpointInput<'addReaction'> & { hasReaction: boolean };
  markClientReviewed: EndpointInput<'markClientReviewed'>;
  updateProfile: EndpointInput<'updateProfile'>;
  /** Represents a stored record that cannot be parsed, so that the user is told about it. */
  unreadableRecord: Record<string, never>;
}

export type MutationName = keyof MutationInputs;

interface MutationOrdering {
  /** Mutations that share a key are sent one at a time, in the order in which they were queued. */
  orderingKeys: string[];
  /** The mutation also follows earlier mutations with these ordering keys, but delays no later one. */
  precedingKeys?: string[];
  /** Ids of mutations that must succeed first, and whose discarding discards this one. */
  requiredIds?: string[];
}

export type MutationDraft<Name extends MutationName = MutationName> = {
  [Key in Name]: MutationOrdering & {
    /** Also the Idempotency-Key. A create uses its record's id, so that `requiredIds` can name it. */
    id: string;
    name: Key;
    input: MutationInputs[Key];
  };
}[Name];

export type Mutation<Name extends MutationName = MutationName> = MutationDraft<Name> & {
  sequenceNumber: number;
  /** Set when the server refused the mutation. It then waits for the user to fix or discard it. */
  rejectionCode?: FailureCode;
};

export interface MutationHandler<Name extends MutationName> {
  /** Sends the request and puts the response in the query cache. A permanent failure rejects the mutation. */
  send(mutation: Mutation<Name>): Promise<void>;
  /** Frees what the mutation holds, after it was sent or discarded, or could not be stored. */
  release?(mutation: MutationDraft<Name>): Promise<void>;
}

export type MutationHandlers<Name extends MutationName = MutationName> = {
  [Key in Name]: MutationHandler<Key>;
};

export function filterMutationsByName<Name extends MutationName>(
  mutations: readonly Mutation[],
  name: Name,
): Extract<Mutation, { name: Name }>[] {
  return mutations.filter(
    (mutation): mutation is Extract<Mutation, { name: Name }> => mutation.name === name,
  );
}
