import { addDays, getWeekRange, selectRepeatableMeals } from '@food-journal/core';
import { noop, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount, useQueuedMutations } from '../../account/scope/account-provider.tsx';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { applyPendingMutations, type JournalMeal } from '../data/apply-pending-mutations.ts';
import { PERSISTED_DERIVED_FROM_JOURNAL_KEY } from '../data/journal-cache.ts';
import { useRecentEntries } from '../data/queries.ts';
import { useCurrentDate } from '../data/use-current-date.ts';

function createRepeatableMealsQuery({ api }: AccountScope) {
  return queryOptions({
    queryKey: [...PERSISTED_DERIVED_FROM_JOURNAL_KEY, 'repeatable-meals'],
    queryFn: () => api.callEndpoint('listRepeatableMeals', {}),
  });
}

/** The meals of "Have it again", newest first, from what the phone has stored. */
export function useRepeatableMeals(): JournalMeal[] {
  const { data } = useQuery(createRepeatableMealsQuery(useAccount()));
  const mutations = useQueuedMutations();
  const recentEntries = useRecentEntries();
  const currentDate = useCurrentDate();

  // A write updates the cached weeks at once and only marks this query stale, so the weeks decide their dates.
  const previousWeek = getWeekRange(addDays(currentDate, -7));
  const olderMeals = data?.meals.filter(({ localDate }) => localDate < previousWeek.from) ?? [];
  return selectRepeatableMeals([...recentEntries, ...applyPendingMutations(olderMeals, mutations)]);
}

/** Stores the meals before Quick Add opens. It does not observe the query, so a write causes no request. */
export function useRepeatableMealsPrefetch(): void {
  const scope = useAccount();
  useEffect(() => {
    // A failure stays in the query's state, and Quick Add requests the meals again.
    scope.queryClient.query(createRepeatableMealsQuery(scope)).catch(noop);
  }, [scope]);
}
