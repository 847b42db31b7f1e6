import type { EndpointInput, SearchPage } from '@food-journal/core';
import { and, sql } from 'drizzle-orm';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { JournalAccess } from '../access.ts';
import { readLatestEntries } from '../read-latest-entries.ts';
import { entries } from '../tables.ts';
import { buildSearchQuery, extractSearchTerms } from './search-terms.ts';

const PAGE_SIZE = 30;

/** Finds the meals and moods in which each word of `text` starts a word, ignoring case and accents. */
export async function readSearchPage(
  dependencies: ServerDependencies,
  access: JournalAccess,
  { text, beforeDate, beforeTime, beforeId }: EndpointInput<'searchEntries'>,
): Promise<SearchPage> {
  const terms = extractSearchTerms(text);
  if (terms.length === 0) return { entries: [], nextCursor: null };

  const position = sql`(${entries.localDate}, ${entries.occurredAt}, ${entries.id})`;
  const condition = and(
    sql`${entries.searchVector} @@ ${buildSearchQuery(access.ownerId, terms)}::tsquery`,
    beforeId === undefined ? undefined : sql`${position} < (${beforeDate}, ${beforeTime}, ${beforeId})`,
  );
  const matches = await readLatestEntries(dependencies, access, { condition, limit: PAGE_SIZE + 1 });

  const pageEntries = matches.slice(0, PAGE_SIZE);
  const lastEntry = matches.length > PAGE_SIZE ? pageEntries.at(-1) : undefined;
  return {
    entries: pageEntries,
    nextCursor: lastEntry
      ? { beforeDate: lastEntry.localDate, beforeTime: lastEntry.occurredAt, beforeId: lastEntry.id }
      : null,
  };
}
