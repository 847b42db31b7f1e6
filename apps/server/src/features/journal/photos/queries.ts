import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../../database/database.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { buildAccessCondition, requireJournalAccess } from '../access.ts';
import { entries, mealEntries } from '../tables.ts';

/** Returns the owner of an entry that `viewerId` can read. Throws `not_found` without access to the journal. */
export async function findReadableEntryOwnerId(
  dependencies: ServerDependencies,
  viewerId: string,
  entryId: string,
): Promise<string | undefined> {
  const { database } = dependencies;
  const [entry] = await database
    .select({ ownerId: entries.userId })
    .from(entries)
    .where(eq(entries.id, entryId));
  if (entry === undefined || entry.ownerId === viewerId) return entry?.ownerId;

  const access = await requireJournalAccess(dependencies, { viewerId, ownerId: entry.ownerId });
  const readableCount = await database.$count(
    entries,
    and(eq(entries.id, entryId), buildAccessCondition(access)),
  );
  return readableCount > 0 ? entry.ownerId : undefined;
}

export async function selectPhotoMealIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .select({ id: entries.id })
    .from(entries)
    .innerJoin(mealEntries, eq(mealEntries.id, entries.id))
    .where(and(eq(entries.userId, userId), isNotNull(mealEntries.photoId)));
  return rows.map((row) => row.id);
}
