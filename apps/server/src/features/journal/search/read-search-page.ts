import type { EndpointInput, SearchPage } from '@food-journal/core';
import { and, desc, inArray, sql } from 'drizzle-orm';
import type { ServerDependencies } from '../../../dependencies.ts';
import { buildAccessCondition, type JournalAccess } from '../access.ts';
import { convertRowToEntry, selectEntryRows } from '../entry-rows.ts';
import { entries } from '../tables.ts';
import { buildSearchQuery, extractSearchTerms } from './search-terms.ts';

const PAGE_SIZE = 30;
const NEWEST_FIRST = [desc(entries.localDate), desc(entries.occurredAt), desc(entries.id)];

/** Finds the meals and moods in which each word of `text` starts a word, ignoring case and accents. */
export async function readSearchPage(
  dependencies: ServerDependencies,
  access: JournalAccess,
  { text, beforeDate, beforeTime, beforeId }: EndpointInput<'searchEntries'>,
): Promise<SearchPage> {
  const { database } = dependencies;
  const terms = extractSearchTerms(text);
  if (terms.length === 0) return { entries: [], nextCursor: null };

  const position = sql`(${entries.localDate}, ${entries.occurredAt}, ${entries.id})`;
  const matchingIds = database
    .select({ id: entries.id })
    .from(entries)
    .where(
      and(
        buildAccessCondition(access),
        sql`${entries.searchVector} @@ ${buildSearchQuery(access.ownerId, terms)}::tsquery`,
        beforeId === undefined ? undefined : sql`${position} < (${beforeDate}, ${beforeTime}, ${beforeId})`,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  const rows = await selectEntryRows(database)
    .where(inArray(entries.id, matchingIds))
    .orderBy(...NEWEST_FIRST);

  const pageEntries = rows
    .slice(0, PAGE_SIZE)
    .map((row) => convertRowToEntry(dependencies, access.viewerId, row));
  const lastEntry = rows.length > PAGE_SIZE ? pageEntries.at(-1) : undefined;
  return {
    entries: pageEntries,
    nextCursor: lastEntry
      ? { beforeDate: lastEntry.localDate, beforeTime: lastEntry.occurredAt, beforeId: lastEntry.id }
      : null,
  };
}
