import {
  compareEntries,
  FIRST_REVISION,
  isDateInRange,
  type DateRange,
  type Entry,
  type Journal,
} from '@food-journal/core';
import { notifyManager, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { createPersistedKey } from '../../../storage/query-persister.ts';

const OWN_WEEKS_KEY = createPersistedKey('journal');

/** The key root of queries that the server derives from the user's entries; a write makes them stale. */
export const DERIVED_FROM_JOURNAL_KEY = ['derived-from-journal'] as const;
export const PERSISTED_DERIVED_FROM_JOURNAL_KEY = createPersistedKey(...DERIVED_FROM_JOURNAL_KEY);

export function getEntryQueryKey(entryId: string) {
  return ['entry', entryId] as const;
}

function getWeek(weekQueryKey: QueryKey): DateRange {
  return weekQueryKey.at(-1) as DateRange;
}

/** Puts the server's responses to writes into the cached weeks and entries of the signed-in user. */
export class JournalCache {
  // A photo upload runs beside the entry's other mutations, so its response can follow the delete's.
  private readonly deletedIds = new Set<string>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly userId: string,
  ) {}

  /** Only the user's own weeks are persisted; a client's journal never is. */
  getWeekQueryKey(ownerId: string, week: DateRange) {
    return ownerId === this.userId
      ? ([...OWN_WEEKS_KEY, week] as const)
      : (['client-journal', ownerId, week] as const);
  }

  readonly subscribe = (listener: () => void): (() => void) =>
    this.queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

  /** Returns the latest revision, because a stale week can still hold an entry that another device moved. */
  findEntry(entryId: string): Entry | undefined {
    return this.listWeeks()
      .flatMap(({ journal }) => journal.entries.filter(({ id }) => id === entryId))
      .sort((first, second) => second.revision - first.revision)[0];
  }

  /** The entries of every cached week, newest first. */
  listEntries(): Entry[] {
    return this.listWeeks()
      .flatMap(({ journal }) => journal.entries)
      .sort(compareEntries);
  }

  /** Ignores `entry` when a later revision is cached or the entry was deleted. */
  storeEntry(entry: Entry): Promise<void> {
    return this.runWithoutReads(entry.id, entry, () => {
      const cachedEntries = [
        this.findEntry(entry.id),
        this.queryClient.getQueryData<Entry | null>(getEntryQueryKey(entry.id)),
      ];
      const isOutdated = cachedEntries.some(
        (cachedEntry) => cachedEntry && cachedEntry.revision > entry.revision,
      );
      if (!isOutdated && !this.deletedIds.has(entry.id)) this.replaceEntry(entry.id, entry);
    });
  }

  removeEntry(entryId: string): Promise<void> {
    this.deletedIds.add(entryId);
    return this.runWithoutReads(entryId, null, () => this.replaceEntry(entryId, null));
  }

  /** Fetches the visible weeks again, after the server changed the journal by itself (an import, for example). */
  async invalidate(): Promise<void> {
    this.invalidateDerivedQueries();
    // Invalidation alone lets a week's first read finish, although it can predate the change.
    await this.queryClient.cancelQueries({ queryKey: OWN_WEEKS_KEY });
    await this.queryClient.invalidateQueries({ queryKey: OWN_WEEKS_KEY });
  }

  /** A read that started before the write can lack it, so the affected reads are cancelled and then repeated. */
  private async runWithoutReads(
    entryId: string,
    entry: Entry | null,
    updateCache: () => void,
  ): Promise<void> {
    const { queryClient } = this;
    const weeksToRefetch = this.findAffectedWeeks(entry).filter(
      (query) => query.state.fetchStatus !== 'idle' || (query.isActive() && query.state.data === undefined),
    );
    await Promise.all([
      queryClient.cancelQueries({ predicate: (query) => weeksToRefetch.includes(query) }),
      queryClient.cancelQueries({ queryKey: getEntryQueryKey(entryId) }),
    ]);
    updateCache();

    this.invalidateDerivedQueries();
    const refetch = queryClient.refetchQueries({ predicate: (query) => weeksToRefetch.includes(query) });
    // A week without data cannot take the entry, which would disappear if it left the outbox before this read.
    if (weeksToRefetch.some((query) => query.isActive() && query.state.data === undefined)) await refetch;
  }

  /** The weeks that have `entry` before or after the write. `entry` is `null` after a delete. */
  private findAffectedWeeks(entry: Entry | null) {
    const weekQueries = this.queryClient.getQueryCache().findAll({ queryKey: OWN_WEEKS_KEY });
    if (entry === null) return weekQueries;
    const previousEntry = entry.revision === FIRST_REVISION ? entry : this.findEntry(entry.id);
    // In a revision that this phone has not seen, another device can have moved the entry to any week.
    if (previousEntry === undefined || entry.revision > previousEntry.revision + 1) return weekQueries;

    const dates = [previousEntry.localDate, entry.localDate];
    return weekQueries.filter(({ queryKey }) => dates.some((date) => isDateInRange(date, getWeek(queryKey))));
  }

  private invalidateDerivedQueries(): void {
    for (const queryKey of [DERIVED_FROM_JOURNAL_KEY, PERSISTED_DERIVED_FROM_JOURNAL_KEY]) {
      void this.queryClient.invalidateQueries({ queryKey });
    }
  }

  private replaceEntry(entryId: string, entry: Entry | null): void {
    this.queryClient.setQueryData(getEntryQueryKey(entryId), entry);
    for (const { queryKey, week, journal } of this.listWeeks()) {
      const entries = journal.entries.filter(({ id }) => id !== entryId);
      if (entry !== null && isDateInRange(entry.localDate, week)) entries.push(entry);
      else if (entries.length === journal.entries.length) continue;

      // The other entries are no fresher than before, so the week keeps its age.
      const state = this.queryClient.getQueryState(queryKey);
      const updatedAt = state?.isInvalidated ? 0 : state?.dataUpdatedAt;
      this.queryClient.setQueryData(
        queryKey,
        { ...journal, entries: entries.sort(compareEntries) },
        { updatedAt },
      );
    }
  }

  private listWeeks() {
    return this.queryClient
      .getQueriesData<Journal>({ queryKey: OWN_WEEKS_KEY })
      .flatMap(([queryKey, journal]) => (journal ? [{ queryKey, week: getWeek(queryKey), journal }] : []));
  }
}
