import type { DateRange, Journal } from '@food-journal/core';
import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';
import type { AccountScope } from '../../account/scope/account-scope.ts';

export function createWeekQuery({ api, journalCache }: AccountScope, ownerId: string, week: DateRange) {
  return queryOptions({
    queryKey: journalCache.getWeekQueryKey(ownerId, week),
    queryFn: () => api.callEndpoint('getJournal', { userId: ownerId, ...week }),
    structuralSharing: (previous, next) =>
      shareUnchangedEntries(previous as Journal | undefined, next as Journal),
  });
}

/** The default compares entries by index, so one insertion would change the identity of every later entry. */
function shareUnchangedEntries(previous: Journal | undefined, next: Journal): Journal {
  if (previous === undefined) return next;
  const previousEntriesById = new Map(previous.entries.map((entry) => [entry.id, entry]));
  const entries = next.entries.map(({ id }) => previousEntriesById.get(id));
  return replaceEqualDeep({ ...previous, entries }, next);
}
