import {
  compareEntries,
  filterEntriesByType,
  type DateRange,
  type Entry,
  type Journal,
} from '@food-journal/core';
import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { selectGlucoseReadings } from '../glucose/queries.ts';
import { buildAccessCondition, getOwnerAccess, type JournalAccess } from './access.ts';
import { convertRowToEntry, selectEntryRows } from './entry-rows.ts';
import { entries } from './tables.ts';

const getEntriesInRangeQuery = definePreparedQuery((database) =>
  selectEntryRows(database)
    .where(
      and(
        buildAccessCondition({
          ownerId: sql.placeholder('ownerId'),
          includesPrivate: sql.placeholder('includesPrivate'),
          sharedFrom: sql.placeholder('sharedFrom'),
        }),
        between(entries.localDate, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    // Nearly the order of `compareEntries`, which makes that sort take linear time.
    .orderBy(desc(entries.occurredAt))
    .prepare('select_entries_in_range'),
);

export async function readJournal(
  dependencies: ServerDependencies,
  access: JournalAccess,
  range: DateRange,
): Promise<Journal> {
  const journalEntries = await readEntries(dependencies, access, range);
  const meals = filterEntriesByType(journalEntries, 'meal');
  const glucoseReadings = await selectGlucoseReadings(dependencies.database, access, range, meals);
  return { entries: journalEntries, glucoseReadings };
}

/** Returns the entries of `range` that `access` permits, newest first. */
export async function readEntries(
  dependencies: ServerDependencies,
  access: JournalAccess,
  range: DateRange,
): Promise<Entry[]> {
  const rows = await getEntriesInRangeQuery(dependencies.database).execute({ ...access, ...range });
  return rows.map((row) => convertRowToEntry(dependencies, access.viewerId, row)).sort(compareEntries);
}

/** Returns the entries that `access` permits and that satisfy `condition`, newest first. */
export async function readEntriesWhere(
  dependencies: ServerDependencies,
  access: JournalAccess,
  condition: SQL,
): Promise<Entry[]> {
  const rows = await selectEntryRows(dependencies.database).where(
    and(buildAccessCondition(access), condition),
  );
  return rows.map((row) => convertRowToEntry(dependencies, access.viewerId, row)).sort(compareEntries);
}

export async function findOwnEntry(
  dependencies: ServerDependencies,
  userId: string,
  entryId: string,
): Promise<Entry | undefined> {
  const [entry] = await readEntriesWhere(dependencies, getOwnerAccess(userId), eq(entries.id, entryId));
  return entry;
}

export async function requireOwnEntry(
  dependencies: ServerDependencies,
  userId: string,
  entryId: string,
): Promise<Entry> {
  const entry = await findOwnEntry(dependencies, userId, entryId);
  if (entry === undefined) throw createNotFoundError('Entry');
  return entry;
}
