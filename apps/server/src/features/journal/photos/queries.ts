import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../../database/database.ts';
import { entries, mealEntries } from '../tables.ts';

export async function findEntryOwnerId(database: Database, entryId: string): Promise<string | undefined> {
  const [row] = await database
    .select({ userId: entries.userId })
    .from(entries)
    .where(eq(entries.id, entryId));
  return row?.userId;
}

export async function selectPhotoMealIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .select({ id: entries.id })
    .from(entries)
    .innerJoin(mealEntries, eq(mealEntries.id, entries.id))
    .where(and(eq(entries.userId, userId), isNotNull(mealEntries.photoId)));
  return rows.map((row) => row.id);
}
