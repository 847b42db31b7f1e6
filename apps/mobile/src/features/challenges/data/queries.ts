import {
  addDays,
  applyEntriesToHistory,
  getWeekRange,
  type ChallengeHistory,
  type LocalDate,
} from '@food-journal/core';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getLoadStatus, type LoadStatus } from '../../../api/query-client.ts';
import type { Mutation } from '../../../outbox/mutation.ts';
import { useAccount, useQueuedMutations } from '../../account/scope/account-provider.tsx';
import { applyPendingMutations, getMutationEntryId } from '../../journal/data/apply-pending-mutations.ts';
import type { JournalCache } from '../../journal/data/journal-cache.ts';
import { useCurrentDate } from '../../journal/data/use-current-date.ts';
import { createWeekQuery } from '../../journal/data/week-query.ts';
import { applyPendingChallengeMutations, OWN_CHALLENGES_KEY } from './challenge-mutations.ts';

export interface ChallengesResult {
  challenges: ChallengeHistory[];
  /** The current date of the challenges' owner. */
  today: LocalDate;
  status: LoadStatus;
  refetch: () => Promise<unknown>;
}

/** The challenges of the client `clientId`, or the user's own with pending starts and stops. */
export function useChallenges(clientId?: string): ChallengesResult {
  const { api, userId } = useAccount();
  const deviceDate = useCurrentDate();
  const mutations = useQueuedMutations();
  const query = useQuery({
    queryKey: clientId === undefined ? OWN_CHALLENGES_KEY : ['client-challenges', clientId],
    queryFn: () => api.callEndpoint('listChallenges', { userId: clientId ?? userId }),
  });
  return {
    challenges: applyPendingChallengeMutations(
      query.data?.challenges ?? [],
      clientId === undefined ? mutations : [],
    ),
    today: clientId === undefined ? deviceDate : (query.data?.currentDate ?? deviceDate),
    status: getLoadStatus(query),
    refetch: query.refetch,
  };
}

/** The user's own challenges, with days that include pending marks and water. */
export function useOwnChallengeHistories(): ChallengesResult {
  const scope = useAccount();
  const mutations = useQueuedMutations();
  const { challenges, today, status, refetch } = useChallenges();

  const pendingDates = listPendingDates(scope.journalCache, mutations);
  // A sent change is in its cached week before it is in the server's days, so that week stays in use.
  const changedDates = useAccumulatedDates(pendingDates);
  const mondays = new Set(
    [today, addDays(today, -7), ...changedDates].map((date) => getWeekRange(date).from),
  );
  const weeks = [...mondays].map(getWeekRange);
  const weekQueries = useQueries({
    queries: weeks.map((week) => createWeekQuery(scope, scope.userId, week)),
  });
  const loadedWeeks = weeks.filter((_week, index) => weekQueries[index]?.data !== undefined);
  const entries = applyPendingMutations(
    weekQueries.flatMap((query) => query.data?.entries ?? []),
    mutations,
  );

  // On mount, and when the outbox drains: the cached days can lack a change to an older week.
  const hasPendingEntries = pendingDates.length > 0;
  useEffect(() => {
    if (!hasPendingEntries) void refetch();
  }, [hasPendingEntries, refetch]);

  return {
    challenges: challenges.map((challenge) => applyEntriesToHistory(challenge, entries, loadedWeeks)),
    today,
    status,
    refetch,
  };
}

/** Returns every date that `dates` has contained since the component mounted. */
function useAccumulatedDates(dates: LocalDate[]): LocalDate[] {
  const [previousDates, setPreviousDates] = useState<LocalDate[]>([]);
  const allDates = [...new Set([...previousDates, ...dates])];
  if (allDates.length > previousDates.length) setPreviousDates(allDates);
  return allDates;
}

/** Returns the dates of the entries that `mutations` change, both before and after the change. */
function listPendingDates(journalCache: JournalCache, mutations: readonly Mutation[]): LocalDate[] {
  const storedEntries = mutations
    .flatMap((mutation) => getMutationEntryId(mutation) ?? [])
    .flatMap((entryId) => journalCache.findEntry(entryId) ?? []);
  return [...storedEntries, ...applyPendingMutations(storedEntries, mutations)].map(
    (entry) => entry.localDate,
  );
}
