import type { AiCoachMessage } from '@food-journal/core';
import { expect, test } from 'vitest';
import type { FailureCode } from '../../../api/request-error.ts';
import type { Mutation } from '../../../outbox/mutation.ts';
import { buildConversation } from './build-conversation.ts';

const EARLIER_TIME = '2027-01-14T10:00:00.000Z';
const STORED_MESSAGE: AiCoachMessage = {
  id: 'stored',
  body: 'How was my week?',
  status: 'pending',
  reply: null,
  createdAt: '2027-01-14T11:00:00.000Z',
};

function buildMutation(id: string, rejectionCode?: FailureCode): Mutation {
  return {
    id,
    name: 'createAiCoachMessage',
    input: { message: { id, body: 'How did I sleep?' }, createdAt: EARLIER_TIME },
    orderingKeys: [],
    sequenceNumber: 1,
    rejectionCode,
  };
}

function listMessageIds(mutations: Mutation[]): string[] {
  return buildConversation([STORED_MESSAGE], mutations, true).map(({ id }) => id);
}

test('lists unsent messages as the newest, whenever they were written', () => {
  const mutations = [buildMutation('first'), buildMutation('second')];

  expect(listMessageIds(mutations)).toEqual(['second', 'first', 'stored']);
});

test('lists a rejected message at the time that it was written', () => {
  const mutations = [buildMutation('rejected', 'smart_features_off')];

  expect(listMessageIds(mutations)).toEqual(['stored', 'rejected']);
});

test('lists a message that is both stored and queued once', () => {
  expect(listMessageIds([buildMutation('stored')])).toEqual(['stored']);
});
