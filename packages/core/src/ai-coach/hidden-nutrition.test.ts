import { expect, test } from 'vitest';
import { HIDDEN_NUTRITION_REPLY, hideConversationNutrition } from './hidden-nutrition.ts';
import type { AiCoachReply } from './message.ts';
import { SUPPORT_REPLY } from './safety/crisis.ts';

const CREATED_AT = '2027-01-14T12:30:00.000Z';

/** Returns what remains of a reply with `fields` to a question about calories. */
function getVisibleReply(fields: Partial<AiCoachReply>) {
  const reply: AiCoachReply = {
    id: 'reply',
    kind: 'answer',
    body: 'You enjoyed lunch.',
    notice: null,
    citedEntries: [],
    nextStep: null,
    isReported: false,
    createdAt: CREATED_AT,
    ...fields,
  };
  const [message] = hideConversationNutrition([
    { id: 'message', body: 'How many calories was lunch?', status: 'answered', reply, createdAt: CREATED_AT },
  ]);
  return message?.reply;
}

test('explains a reply that consists only of nutrition figures', () => {
  expect(getVisibleReply({ body: 'About 520.' })?.body).toBe(HIDDEN_NUTRITION_REPLY);
});

test('drops a next step with a nutrition figure', () => {
  expect(getVisibleReply({ nextStep: 'Have 20 g of protein at breakfast' })?.nextStep).toBeNull();
});

test('keeps the helpline numbers of the support reply', () => {
  expect(getVisibleReply({ kind: 'support', body: SUPPORT_REPLY })?.body).toBe(SUPPORT_REPLY);
});
