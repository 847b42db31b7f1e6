import { isDeepStrictEqual } from 'node:util';
import { addDays, DAY_MS, getLocalDate, type Entry } from '@food-journal/core';
import { and, eq, gte, inArray, isNotNull, notInArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { getOwnerAccess } from '../journal/access.ts';
import { insertEntries } from '../journal/insert-entries.ts';
import { readEntriesWhere } from '../journal/read-journal.ts';
import { entries } from '../journal/tables.ts';
import { saveEntry } from '../journal/write-entries.ts';
import type { StrapEntry } from './convert-records.ts';
import { strapImports } from './tables.ts';

/**
 * Makes the user's strap entries since `since` equal `strapEntries`, except for those that the user edited
 * or deleted. `dependencies.database` must be a transaction.
 */
export async function importStrapEntries(
  dependencies: ServerDependencies,
  userId: string,
  strapEntries: StrapEntry[],
  since: Date,
): Promise<void> {
  const externalIds = strapEntries.map((entry) => entry.externalId);
  await deleteMissingEntries(dependencies.database, userId, externalIds, since);
  await updateChangedEntries(dependencies, userId, strapEntries);
  await insertNewEntries(dependencies, userId, strapEntries);
}

export async function hasStrapEntries(database: Database, userId: string): Promise<boolean> {
  const rows = await database
    .select({ id: entries.id })
    .from(entries)
    .where(buildStrapCondition(userId))
    .limit(1);
  return rows.length > 0;
}

/** Leaves no tombstones, so a later connection imports the records again. */
export async function deleteStrapEntries(database: Database, userId: string): Promise<void> {
  await database.delete(entries).where(buildStrapCondition(userId));
}

/**
 * Exempts the user's strap entries from later syncs, which can come from another strap account.
 * `since` is the earliest time that such a sync reads.
 */
export async function detachStrapEntries(database: Database, userId: string, since: Date): Promise<void> {
  // A sync also reads a record that starts before `since` and ends after it.
  const earliestStart = new Date(since.getTime() - DAY_MS);
  const entryIds = database
    .select({ id: entries.id })
    .from(entries)
    .where(and(buildStrapCondition(userId), buildSinceCondition(earliestStart)));
  await database.delete(strapImports).where(inArray(strapImports.entryId, entryIds));
}

function buildStrapCondition(userId: string): SQL | undefined {
  // The externalId condition lets a query use the partial index on the source.
  return and(eq(entries.userId, userId), eq(entries.source, 'strap'), isNotNull(entries.externalId));
}

function buildSinceCondition(since: Date): SQL | undefined {
  return and(
    // The date bound lets a query use the timeline index.
    gte(entries.localDate, addDays(getLocalDate(since.toISOString(), 0), -1)),
    gte(entries.occurredAt, since.toISOString()),
  );
}

/** The lock makes a concurrent edit either exclude its entry here or wait for this transaction. */
function lockUneditedEntries(database: Database, userId: string, condition: SQL | undefined) {
  return database
    .select({ id: entries.id, externalId: entries.externalId })
    .from(entries)
    .innerJoin(strapImports, eq(strapImports.entryId, entries.id))
    .where(and(buildStrapCondition(userId), eq(entries.revision, strapImports.importedRevision), condition))
    .for('no key update', { of: entries });
}

async function deleteMissingEntries(database: Database, userId: string, externalIds: string[], since: Date) {
  const missingRows = await lockUneditedEntries(
    database,
    userId,
    and(buildSinceCondition(since), notInArray(entries.externalId, externalIds)),
  );
  const missingIds = missingRows.map((row) => row.id);
  await database.delete(entries).where(inArray(entries.id, missingIds));
}

async function updateChangedEntries(
  dependencies: ServerDependencies,
  userId: string,
  strapEntries: StrapEntry[],
) {
  const { database } = dependencies;
  const externalIds = strapEntries.map((entry) => entry.externalId);
  const rows = await lockUneditedEntries(database, userId, inArray(entries.externalId, externalIds));
  const idsByExternalId = new Map(rows.map((row) => [row.externalId, row.id]));
  const idCondition = inArray(entries.id, [...idsByExternalId.values()]);
  const storedEntries = await readEntriesWhere(dependencies, getOwnerAccess(userId), idCondition);

  for (const { externalId, ...strapEntry } of strapEntries) {
    const storedEntry = storedEntries.find((entry) => entry.id === idsByExternalId.get(externalId));
    if (storedEntry?.type !== strapEntry.type) continue;
    const changedEntry: Entry = {
      ...storedEntry,
      ...strapEntry,
      id: storedEntry.id,
      revision: storedEntry.revision,
    };
    if (isDeepStrictEqual(changedEntry, storedEntry)) continue;

    const { id, revision } = await saveEntry(dependencies, userId, changedEntry);
    await database
      .update(strapImports)
      .set({ importedRevision: revision })
      .where(eq(strapImports.entryId, id));
  }
}

async function insertNewEntries(
  dependencies: ServerDependencies,
  userId: string,
  strapEntries: StrapEntry[],
) {
  const insertedEntries = await insertEntries(dependencies, userId, strapEntries);
  if (insertedEntries.length === 0) return;
  await dependencies.database
    .insert(strapImports)
    .values(insertedEntries.map(({ id, revision }) => ({ entryId: id, importedRevision: revision })));
}
