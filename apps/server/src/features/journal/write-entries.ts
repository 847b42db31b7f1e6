import type { Entry, MealEntry } from '@food-journal/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { findOwnEntry } from './read-journal.ts';
import { buildSearchVector } from './search/search-terms.ts';
import { entries, entryTombstones, mealEntries, TABLES_BY_TYPE } from './tables.ts';

// These functions lock a row or write several tables, so `database` must be a transaction.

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
