import {
  addDays,
  getWeekRange,
  isDateInRange,
  SECOND_MS,
  type Entry,
  type GlucoseReading,
  type LocalDate,
} from '@food-journal/core';
import { noop, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { getLoadStatus, type LoadStatus } from '../../../api/query-client.ts';
import { hasErrorCode } from '../../../api/request-error.ts';
import { useAccount, useQueuedMutations } from '../../account/scope/account-provider.tsx';
import { applyPendingMutations, getMutationEntryId, type JournalEntry } from './apply-pending-mutations.ts';
import { getEntryQueryKey } from './journal-cache.ts';
import { storeEntry } from './mutation-handlers.ts';
import { useCurrentDate } from './use-current-date.ts';
import { createWeekQuery } from './week-query.ts';

const RECOGNITION_POLL_INTERVAL_MS = SECOND_MS;
const EMPTY_JOURNAL = { entries: [], glucoseReadings: [] };

export interface JournalWeek {
  /** Newest first. The user's own week includes pending entries, whatever `status` is. */
  entries: JournalEntry[];
  glucoseReadings: GlucoseReading[];
  status: LoadStatus;
  refetch: () => Promise<unknown>;
}

/** Reads the week that contains `localDate`, of the signed-in user or of the client `clientId`. */
export function useWeekQuery(localDate: LocalDate, clientId?: string): JournalWeek {
  const scope = useAccount();
  const ownerId = clientId ?? scope.userId;
  const query = useQuery(createWeekQuery(scope, ownerId, getWeekRange(localDate)));
  const mutations = useQueuedMutations();
  const journal = query.data ?? EMPTY_JOURNAL;

  // Declared after the hooks, because React Compiler cannot memoise a computation that spans one.
  const week = getWeekRange(localDate);
  const entries = applyPendingMutations(journal.entries, ownerId === scope.userId ? mutations : []);
  return {
    entries: entries.filter((entry) => isDateInRange(entry.localDate, week)),
    glucoseReadings: journal.glucoseReadings,
    status: getLoadStatus(query),
    refetch: query.refetch,
  };
}

/** `useWeekQuery` for a screen. An own week also prefetches its neighbours and follows recognition. */
export function useJournalWeek(localDate: LocalDate, clientId?: string): JournalWeek {
  const { userId } = useAccount();
  const isOwnJournal = (clientId ?? userId) === userId;
  const week = useWeekQuery(localDate, clientId);
  useAdjacentWeekPrefetch(getWeekRange(localDate).from, isOwnJournal && week.status === 'ready');
  useRecognitionPolling(isOwnJournal ? week.entries : []);
  return week;
}

/** The user's entries of this week and the previous one, newest first. */
export function useRecentEntries(): JournalEntry[] {
  const scope = useAccount();
  const today = useCurrentDate();
  const currentWeek = useQuery(createWeekQuery(scope, scope.userId, getWeekRange(today)));
  const previousWeek = useQuery(createWeekQuery(scope, scope.userId, getWeekRange(addDays(today, -7))));
  const entries = [...(previousWeek.data?.entries ?? []), ...(currentWeek.data?.entries ?? [])];
  return applyPendingMutations(entries, useQueuedMutations());
}

export interface EntryResult {
  /** `undefined` with the status `ready` means that the entry was deleted. */
  entry: JournalEntry | undefined;
  status: LoadStatus;
  refetch: () => Promise<unknown>;
}

/** Reads one of the user's entries from the cached weeks and the outbox, and otherwise from the server. */
export function useEntry(entryId: string): EntryResult {
  const { api, journalCache } = useAccount();
  const mutations = useQueuedMutations();
  const weekEntry = useSyncExternalStore(journalCache.subscribe, () => journalCache.findEntry(entryId));
  const query = useQuery({
    queryKey: getEntryQueryKey(entryId),
    queryFn: () => api.callEndpoint('getEntry', { id: entryId }).catch(ignoreNotFound),
    enabled: weekEntry === undefined && !mutations.some((mutation) => mutation.id === entryId),
  });

  const storedEntry = weekEntry ?? query.data;
  const storedEntries = storedEntry ? [storedEntry] : [];
  useRecognitionPolling(storedEntries);

  const entry = applyPendingMutations(storedEntries, mutations).find(({ id }) => id === entryId);
  return { entry, status: entry ? 'ready' : getLoadStatus(query), refetch: query.refetch };
}

/** Whether a mutation of the entry has failed temporarily, as it does while the API is unreachable. */
export function useHasFailedAttempt(entryId: string): boolean {
  const { outbox } = useAccount();
  return useSyncExternalStore(outbox.subscribeToFailures, () =>
    outbox
      .getMutations()
      .some((mutation) => getMutationEntryId(mutation) === entryId && outbox.hasFailedAttempt(mutation.id)),
  );
}

/** Returns the function to call when an image fails to load, which happens once its signed URL has expired. */
export function useRefreshPhotoUrls(): () => void {
  const { queryClient } = useAccount();
  return () => void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}

function useAdjacentWeekPrefetch(weekStart: LocalDate, isEnabled: boolean): void {
  const scope = useAccount();
  const today = useCurrentDate();

  useEffect(() => {
    if (!isEnabled) return;
    for (const date of [addDays(weekStart, -7), addDays(weekStart, 7)]) {
      if (date > today) continue;
      // A failure stays in the query's state, and the week is requested again when it is opened.
      scope.queryClient.query(createWeekQuery(scope, scope.userId, getWeekRange(date))).catch(noop);
    }
  }, [scope, weekStart, today, isEnabled]);
}

/** Requests each pending meal until its recognition ends, then stores the result. */
function useRecognitionPolling(entries: readonly Entry[]): void {
  const scope = useAccount();
  useQueries({
    queries: entries.filter(isRecognitionPending).map(({ id }) => ({
      queryKey: ['recognition', id],
      queryFn: async () => {
        const entry = await scope.api.callEndpoint('getEntry', { id }).catch(ignoreNotFound);
        if (entry === null) await scope.journalCache.removeEntry(id);
        else if (!isRecognitionPending(entry)) await storeEntry(scope, entry);
        return null;
      },
      refetchInterval: RECOGNITION_POLL_INTERVAL_MS,
    })),
  });
}

function isRecognitionPending(entry: Entry): boolean {
  return entry.type === 'meal' && entry.recognitionStatus === 'pending';
}

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
