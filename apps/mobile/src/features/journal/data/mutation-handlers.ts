import { allowsAiProcessing, type Entry } from '@food-journal/core';
import { hasErrorCode, RequestError } from '../../../api/request-error.ts';
import { filterMutationsByName, type Mutation, type MutationHandlers } from '../../../outbox/mutation.ts';
import { getCurrentProfile } from '../../account/profile-cache.ts';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { getMutationEntryId } from './apply-pending-mutations.ts';
import { buildUpdateDraft } from './mutation-drafts.ts';

type JournalMutationName = 'createEntry' | 'updateEntry' | 'deleteEntry' | 'uploadPhoto';

export function createJournalMutationHandlers(scope: AccountScope): MutationHandlers<JournalMutationName> {
  const { api, photoFiles } = scope;
  return {
    createEntry: {
      async send({ id, input: { newEntry } }) {
        try {
          await storeEntry(scope, await api.callEndpoint('createEntry', newEntry));
        } catch (error) {
          // An earlier attempt succeeded, and the user has since deleted the entry on another device.
          if (!hasErrorCode(error, 'entry_deleted')) throw error;
          await purgeEntry(scope, newEntry.id, id);
        }
      },
    },

    updateEntry: {
      async send(update) {
        const input = { ...update.input.changes, id: update.input.baseEntry.id };
        await storeEntry(scope, await api.callEndpoint('updateEntry', input, { idempotencyKey: update.id }));
        await resubmitEarlierUpdates(scope, update);
      },
    },

    deleteEntry: {
      async send({ id, input }) {
        try {
          await api.callEndpoint('deleteEntry', input);
        } catch (error) {
          // The server never stored an entry whose create it rejected.
          if (!hasErrorCode(error, 'not_found')) throw error;
        }
        await purgeEntry(scope, input.id, id);
      },
    },

    uploadPhoto: {
      async send({ input: { mealId, fileName, shouldRecognize } }) {
        const jpeg = await photoFiles.readPhoto(fileName);
        if (jpeg === null) throw new RequestError('photo_missing', `Photo file ${fileName} does not exist`);
        await storeEntry(scope, await api.uploadPhoto(mealId, jpeg, shouldRecognize && isAiAllowed(scope)));
      },
      release: ({ input }) => photoFiles.deletePhoto(input.fileName),
    },
  };
}

/** Whether Smart Features are on now, counting a change that the server does not have yet. */
export function isAiAllowed(scope: AccountScope): boolean {
  const profile = getCurrentProfile(scope);
  return profile !== undefined && allowsAiProcessing(profile);
}

export async function storeEntry(scope: AccountScope, entry: Entry): Promise<void> {
  await scope.journalCache.storeEntry(entry);
  await scope.flushCache();
}

/** An earlier rejected update takes the values of `update`, so that sending it again cannot revert them. */
async function resubmitEarlierUpdates(
  { outbox }: AccountScope,
  update: Mutation<'updateEntry'>,
): Promise<void> {
  const rejectedUpdates = filterMutationsByName(outbox.getMutations(), 'updateEntry').filter(
    ({ input, rejectionCode, sequenceNumber }) =>
      rejectionCode !== undefined &&
      sequenceNumber < update.sequenceNumber &&
      input.baseEntry.id === update.input.baseEntry.id,
  );
  for (const { id, input } of rejectedUpdates) {
    const changes = { ...input.changes, ...update.input.changes };
    await outbox.resubmit(buildUpdateDraft(id, { ...input, changes }));
  }
}

/** Removes a deleted entry from the cache, and its mutations other than `currentMutationId` from the outbox. */
async function purgeEntry(scope: AccountScope, entryId: string, currentMutationId: string): Promise<void> {
  await scope.journalCache.removeEntry(entryId);
  await scope.flushCache();
  for (const mutation of scope.outbox.getMutations()) {
    if (mutation.id !== currentMutationId && getMutationEntryId(mutation) === entryId) {
      await scope.outbox.discard(mutation.id);
    }
  }
}
