import {
  ENTRY_TYPES,
  filterEntriesByType,
  FIRST_REVISION,
  type Entry,
  type EntryType,
} from '@food-journal/core';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { definePreparedQuery, type Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { buildSearchVector } from './search/search-terms.ts';
import { entries, entryTombstones, TABLES_BY_TYPE } from './tables.ts';

export type EntryToInsert = Entry & { externalId?: string };

/** Inserts those of `candidates` whose id and external id are neither stored nor deleted, and returns them. */
export async function insertEntries(
  { database, clock }: ServerDependencies,
  userId: string,
  candidates: EntryToInsert[],
): Promise<Entry[]> {
  const createdAt = clock.getCurrentTime().toISOString();
  const rows = candidates.map((entry) => ({
    ...entry,
    userId,
    revision: FIRST_REVISION,
    createdAt,
    updatedAt: createdAt,
    sharedAt: entry.isPrivate ? null : createdAt,
    searchVector: buildSearchVector(userId, entry),
    hasEditedItems: entry.type === 'meal' && entry.items.length > 0,
  }));

  const insertedIds = new Set<string>();
  for (const [type, query] of getInsertQueries(database)) {
    const rowsOfType = filterEntriesByType(rows, type);
    if (rowsOfType.length === 0) continue;
    for (const { id } of await query.execute({ rows: JSON.stringify(rowsOfType) })) insertedIds.add(id);
  }
  return candidates
    .filter(({ id }) => insertedIds.has(id))
    .map((entry) => ({ ...entry, revision: FIRST_REVISION }));
}

const getInsertQueries = definePreparedQuery((database) =>
  ENTRY_TYPES.map((type) => [type, prepareInsertQuery(database, type)] as const),
);

/** One statement writes both tables, so creating an entry needs one round trip and no transaction. */
function prepareInsertQuery(database: Database, type: EntryType) {
  // While a delete commits, the statement's snapshot has either the entry or its tombstone, so it checks both.
  // The union keeps these as index lookups per candidate; the planner would otherwise join with a table scan.
  const isUnknown = sql`not exists (
    select from ${entries} where ${entries.id} = candidate."id"
    union all
    select from ${entryTombstones}
    where (${entryTombstones.userId}, ${entryTombstones.entryId}) = (candidate."userId", candidate."id")
    union all
    select from ${entryTombstones}
    where (${entryTombstones.userId}, ${entryTombstones.source}, ${entryTombstones.externalId})
      = (candidate."userId", candidate."source", candidate."externalId"))`;
  const inserted = database.$with('inserted').as(
    database
      .insert(entries)
      .select(sql`${selectCandidates(entries)} where ${isUnknown}`)
      .onConflictDoNothing()
      .returning({ id: entries.id }),
  );

  const table = TABLES_BY_TYPE[type];
  return database
    .with(inserted)
    .insert(table)
    .select(sql`${selectCandidates(table)} where candidate."id" in (select id from inserted)`)
    .returning({ id: table.id })
    .prepare(`insert_${type}_entries`);
}

/** Selects the columns of `table`, in its order, from the JSON array in the placeholder `rows`. */
function selectCandidates(table: PgTable): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from jsonb_to_recordset(${sql.placeholder('rows')}) as candidate(${sql.join(definitions, sql`, `)})`;
}
