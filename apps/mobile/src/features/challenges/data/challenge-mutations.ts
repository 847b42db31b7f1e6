import {
  buildChallenge,
  endChallenge,
  type ChallengeHistory,
  type LocalDate,
  type MealChallengeMark,
  type NewChallenge,
} from '@food-journal/core';
import type { Mutation, MutationDraft, MutationHandlers } from '../../../outbox/mutation.ts';
import { createPersistedKey } from '../../../storage/query-persister.ts';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { storeResponse } from '../../account/scope/store-response.ts';

export const OWN_CHALLENGES_KEY = createPersistedKey('challenges');

// One key for all challenges, because a template can start again only after its stop has been sent.
const CHALLENGES_ORDERING_KEY = 'challenges';

export function buildStartDraft(newChallenge: NewChallenge): MutationDraft<'startChallenge'> {
  return {
    id: newChallenge.id,
    name: 'startChallenge',
    input: newChallenge,
    orderingKeys: [CHALLENGES_ORDERING_KEY],
  };
}

export function buildStopDraft(
  id: string,
  challengeId: string,
  endedOn: LocalDate,
): MutationDraft<'stopChallenge'> {
  return {
    id,
    name: 'stopChallenge',
    input: { id: challengeId, endedOn },
    orderingKeys: [CHALLENGES_ORDERING_KEY],
    requiredIds: [challengeId],
  };
}

/** The `precedingKeys` of a meal's mutation: the server must have a challenge before it gets a mark for it. */
export function getMarkPrecedingKeys(marks: readonly MealChallengeMark[] | undefined): string[] {
  return marks?.length ? [CHALLENGES_ORDERING_KEY] : [];
}

/** Returns `challenges` as they will be once the `mutations` that are not rejected are sent. */
export function applyPendingChallengeMutations(
  challenges: ChallengeHistory[],
  mutations: readonly Mutation[],
): ChallengeHistory[] {
  return mutations
    .filter((mutation) => mutation.rejectionCode === undefined)
    .reduce(applyMutation, challenges);
}

function applyMutation(challenges: ChallengeHistory[], { name, input }: Mutation): ChallengeHistory[] {
  if (name === 'startChallenge' && !challenges.some(({ id }) => id === input.id)) {
    return [{ ...buildChallenge(input), days: {} }, ...challenges];
  }
  if (name === 'stopChallenge') {
    return challenges.map((challenge) =>
      challenge.id === input.id ? endChallenge(challenge, input.endedOn) : challenge,
    );
  }
  return challenges;
}

export function createChallengeMutationHandlers(
  scope: AccountScope,
): MutationHandlers<'startChallenge' | 'stopChallenge'> {
  const { api, userId } = scope;

  // The list has the days, which a write's response lacks. If this read fails, the idempotent write is repeated.
  async function refreshChallenges(): Promise<void> {
    await storeResponse(scope, OWN_CHALLENGES_KEY, await api.callEndpoint('listChallenges', { userId }));
  }

  return {
    startChallenge: {
      async send({ input }) {
        await api.callEndpoint('startChallenge', input);
        await refreshChallenges();
      },
    },
    stopChallenge: {
      async send({ input }) {
        await api.callEndpoint('stopChallenge', input);
        await refreshChallenges();
      },
    },
  };
}
