import { applyEntryChanges, buildEntry, compareEntries, type Entry } from '@food-journal/core';
import type { FailureCode } from '../../../api/request-error.ts';
import type { Mutation } from '../../../outbox/mutation.ts';

/** What the outbox adds to an entry. Every field is absent when the server has all of the entry. */
export interface SyncState {
  syncStatus?: 'pending' | 'rejected';
  rejectionCode?: FailureCode;
  /** A photo that is still only on this phone; it takes precedence over `photoUrl`. */
  queuedPhoto?: { fileName: string; shouldRecognize: boolean };
}

export type JournalEntry = Entry & SyncState;
export type JournalMeal = Extract<JournalEntry, { type: 'meal' }>;

/** Returns `entries` as they will be once `mutations` are sent, newest first. Added entries can have any date. */
export function applyPendingMutations(
  entries: readonly Entry[],
  mutations: readonly Mutation[],
): JournalEntry[] {
  const entriesById = new Map<string, JournalEntry>(entries.map((entry) => [entry.id, entry]));
  for (const mutation of mutations) {
    const entryId = getMutationEntryId(mutation);
    if (entryId === null) continue;
    const entry = applyMutation(entriesById.get(entryId), mutation);
    if (entry === undefined) entriesById.delete(entryId);
    else entriesById.set(entryId, addSyncStatus(entry, mutation));
  }
  return [...entriesById.values()].sort(compareEntries);
}

export function getMutationEntryId(mutation: Mutation): string | null {
  switch (mutation.name) {
    case 'createEntry':
      return mutation.input.newEntry.id;
    case 'updateEntry':
      return mutation.input.baseEntry.id;
    case 'deleteEntry':
      return mutation.input.id;
    case 'uploadPhoto':
      return mutation.input.mealId;
    default:
      return null;
  }
}

function applyMutation(entry: JournalEntry | undefined, mutation: Mutation): JournalEntry | undefined {
  switch (mutation.name) {
    case 'createEntry':
      // The entry is already cached when the server stored it but the response was lost.
      return entry ?? { ...buildEntry(mutation.input.newEntry), ...mutation.input.sourcePhoto };
    case 'updateEntry':
      return applyEntryChanges(entry ?? mutation.input.baseEntry, mutation.input.changes);
    case 'deleteEntry':
      return mutation.rejectionCode === undefined ? undefined : entry;
    case 'uploadPhoto':
      return entry && { ...entry, queuedPhoto: mutation.input };
    default:
      return entry;
  }
}

function addSyncStatus(entry: JournalEntry, mutation: Mutation): JournalEntry {
  const rejectionCode = entry.rejectionCode ?? mutation.rejectionCode;
  return { ...entry, rejectionCode, syncStatus: rejectionCode === undefined ? 'pending' : 'rejected' };
}
