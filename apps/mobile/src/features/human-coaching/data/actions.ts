import type { Clock, NewCoachMessage } from '@food-journal/core';
import type { MutationInputs } from '../../../outbox/mutation.ts';
import type { AccountScope } from '../../account/scope/account-scope.ts';

// An action resolves once it is stored on the phone, and rejects when storage fails.

export function sendCoachMessage(
  { outbox, generateId }: AccountScope,
  clock: Clock,
  fields: Omit<NewCoachMessage, 'id'>,
): Promise<void> {
  const id = generateId();
  const input = { newMessage: { ...fields, id }, queuedAt: clock.getCurrentTime().toISOString() };
  return outbox.enqueue({ id, name: 'createCoachMessage', input, orderingKeys: [`thread/${fields.linkId}`] });
}

export function setReaction(
  { outbox, generateId }: AccountScope,
  input: MutationInputs['setReaction'],
): Promise<void> {
  return outbox.enqueue({
    id: generateId(),
    name: 'setReaction',
    input,
    orderingKeys: [`reaction/${input.entryId}`],
  });
}

export function markClientReviewed(
  { outbox, generateId }: AccountScope,
  input: MutationInputs['markClientReviewed'],
): Promise<void> {
  return outbox.enqueue({
    id: generateId(),
    name: 'markClientReviewed',
    input,
    orderingKeys: [`review/${input.linkId}`],
  });
}
