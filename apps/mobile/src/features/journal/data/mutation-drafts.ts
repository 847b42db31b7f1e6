import type { MutationDraft, MutationInputs } from '../../../outbox/mutation.ts';
import { PROFILE_ORDERING_KEY } from '../../account/profile-cache.ts';
import { getMarkPrecedingKeys } from '../../challenges/data/challenge-mutations.ts';

// An entry's id is the ordering key of its mutations, and the id of its create mutation.

export function buildCreateDraft(input: MutationInputs['createEntry']): MutationDraft<'createEntry'> {
  const { newEntry } = input;
  // The source's key keeps its photo on the server until the copy is made.
  const sourceKeys =
    newEntry.type === 'meal' && newEntry.photoSourceEntryId ? [newEntry.photoSourceEntryId] : [];
  const precedingKeys = newEntry.type === 'meal' ? getMarkPrecedingKeys(newEntry.challengeMarks) : [];
  return {
    id: newEntry.id,
    name: 'createEntry',
    input,
    orderingKeys: [newEntry.id, ...sourceKeys],
    precedingKeys,
  };
}

export function buildUpdateDraft(
  id: string,
  input: MutationInputs['updateEntry'],
): MutationDraft<'updateEntry'> {
  const entryId = input.baseEntry.id;
  const precedingKeys = getMarkPrecedingKeys(input.changes.challengeMarks);
  return { id, name: 'updateEntry', input, orderingKeys: [entryId], precedingKeys, requiredIds: [entryId] };
}

export function buildDeleteDraft(id: string, entryId: string): MutationDraft<'deleteEntry'> {
  return { id, name: 'deleteEntry', input: { id: entryId }, orderingKeys: [entryId] };
}

export function buildUploadDraft(
  id: string,
  input: MutationInputs['uploadPhoto'],
): MutationDraft<'uploadPhoto'> {
  return {
    id,
    name: 'uploadPhoto',
    input,
    orderingKeys: [`photo/${input.mealId}`],
    // The server refuses recognition until it has the user's consent.
    precedingKeys: [PROFILE_ORDERING_KEY],
    requiredIds: [input.mealId],
  };
}
