import type { DateRange } from '@food-journal/core';
import { queryOptions } from '@tanstack/react-query';
import type { AccountScope } from '../../account/scope/account-scope.ts';

export function createWeekQuery({ api, journalCache }: AccountScope, ownerId: string, week: DateRange) {
  return queryOptions({
    queryKey: journalCache.getWeekQueryKey(ownerId, week),
    queryFn: () => api.callEndpoint('getJournal', { userId: ownerId, ...week }),
  });
}
