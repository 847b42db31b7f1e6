import { filterEntriesByType, type Entry, type MealEntry } from '@food-journal/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { findOwnEntry } from './read-journal.ts';
import { buildSearchVector } from './search/search-terms.ts';
import {
  entries,
  entryTombstones,
  mealEntries,
  moodEntries,
  movementEntries,
  sleepEntries,
  waterEntries,
} from './tables.ts';

// Each function here writes several tables, so its `database` must be a transaction.

const FIRST_REVISION = 1;

const TABLES_BY_TYPE = {
  meal: mealEntries,
  mood: moodEntries,
  water: waterEntries,
  movement: movementEntries,
  sleep: sleepEntries,
};

export type EntryToInsert = Entry & { externalId?: string };

/** Inserts at most 1,000 entries, skips each whose id or external id exists, and returns the inserted ones. */
export async function insertEntries(
  { database, clock }: ServerDependencies,
  userId: string,
  candidates: EntryToInsert[],
): Promise<Entry[]> {
  if (candidates.length === 0) return [];
  const createdAt = clock.getCurrentTime().toISOString();
  const rows = candidates.map((entry) => ({
    ...entry,
    userId,
    revision: FIRST_REVISION,
    createdAt,
    updatedAt: createdAt,
    sharedAt: entry.isPrivate ? null : createdAt,
    searchVector: buildSearchVector(userId, entry),
  }));
  const insertedRows = await database
    .insert(entries)
    .values(rows)
    .onConflictDoNothing()
    .returning({ id: entries.id });
  const insertedIds = new Set(insertedRows.map((row) => row.id));
  const insertedEntries = candidates.filter((entry) => insertedIds.has(entry.id));

  for (const type of new Set(insertedEntries.map((entry) => entry.type))) {
    await database.insert(TABLES_BY_TYPE[type]).values(filterEntriesByType(insertedEntries, type));
  }
  return insertedEntries.map((entry) => ({ ...entry, revision: FIRST_REVISION }));
}

/** Locks the user's entry until the transaction ends, and returns it. */
export async function lockEntry(
  dependencies: ServerDependencies,
  userId: string,
  entryId: string,
): Promise<Entry | undefined> {
  // A separate statement: after waiting for the lock, a join would still return the old row of the type's table.
  await dependencies.database
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.id, entryId), eq(entries.userId, userId)))
    .for('no key update');
  return findOwnEntry(dependencies, userId, entryId);
}

export async function lockMeal(
  dependencies: ServerDependencies,
  userId: string,
  mealId: string,
): Promise<MealEntry> {
  const entry = await lockEntry(dependencies, userId, mealId);
  if (entry?.type !== 'meal') throw createNotFoundError('Meal');
  return entry;
}

/** Stores a changed copy of an entry from `lockEntry`, and returns it with its next revision. */
export async function saveEntry<Item extends Entry>(
  { database, clock }: ServerDependencies,
  userId: string,
  entry: Item,
): Promise<Item> {
  const { id, occurredAt, utcOffsetMinutes, localDate, isPrivate } = entry;
  const revision = entry.revision + 1;
  const updatedAt = clock.getCurrentTime().toISOString();
  await database
    .update(entries)
    .set({
      occurredAt,
      utcOffsetMinutes,
      localDate,
      isPrivate,
      revision,
      updatedAt,
      sharedAt: isPrivate ? null : sql`coalesce(${entries.sharedAt}, ${updatedAt})`,
      searchVector: buildSearchVector(userId, entry),
    })
    .where(eq(entries.id, id));
  const table = TABLES_BY_TYPE[entry.type];
  await database.update(table).set(entry).where(eq(table.id, id));
  return { ...entry, revision };
}

/** Replaces the user's entry with a tombstone and returns its type, or `undefined` when there is no such entry. */
export async function replaceEntryWithTombstone(database: Database, userId: string, entryId: string) {
  const [deletedRow] = await database
    .delete(entries)
    .where(and(eq(entries.id, entryId), eq(entries.userId, userId)))
    .returning({ type: entries.type, source: entries.source, externalId: entries.externalId });
  if (deletedRow === undefined) return undefined;
  await database.insert(entryTombstones).values({ userId, entryId, ...deletedRow });
  return deletedRow.type;
}

export async function hasTombstone(database: Database, userId: string, entryId: string): Promise<boolean> {
  const condition = and(eq(entryTombstones.userId, userId), eq(entryTombstones.entryId, entryId));
  return (await database.$count(entryTombstones, condition)) > 0;
}

export async function setHasEditedItems(
  database: Database,
  mealId: string,
  hasEditedItems: boolean,
): Promise<void> {
  await database.update(mealEntries).set({ hasEditedItems }).where(eq(mealEntries.id, mealId));
}
