import type { Entry } from '@food-journal/core';
import { and, desc, inArray, type SQL } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { buildAccessCondition, type JournalAccess } from './access.ts';
import { convertRowToEntry, selectEntryRows } from './entry-rows.ts';
import { entries } from './tables.ts';

const NEWEST_FIRST = [desc(entries.localDate), desc(entries.occurredAt), desc(entries.id)];

/** Returns the latest `limit` entries that `access` permits and that satisfy `condition`, newest first. */
export async function readLatestEntries(
  dependencies: ServerDependencies,
  access: JournalAccess,
  { condition, limit }: { condition: SQL | undefined; limit: number },
): Promise<Entry[]> {
  const { database } = dependencies;
  // The subquery applies the limit before the type tables are joined.
  const latestIds = database
    .select({ id: entries.id })
    .from(entries)
    .where(and(buildAccessCondition(access), condition))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  const rows = await selectEntryRows(database)
    .where(inArray(entries.id, latestIds))
    .orderBy(...NEWEST_FIRST);
  return rows.map((row) => convertRowToEntry(dependencies, access.viewerId, row));
}
