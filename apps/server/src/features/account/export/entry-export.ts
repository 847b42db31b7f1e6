import { getWallClockTime } from '@food-journal/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../../database/database.ts';
import {
  entries,
  mealEntries,
  moodEntries,
  movementEntries,
  sleepEntries,
  TABLES_BY_TYPE,
  waterEntries,
} from '../../journal/tables.ts';
import { RECORD_SEPARATOR } from './table-export.ts';

const PAGE_ENTRY_COUNT = 200;

/** The tables whose rows `readEntryPages` merges into one record per entry. */
export const ENTRY_TABLES: PgTable[] = [entries, ...Object.values(TABLES_BY_TYPE)];

const { searchVector: _searchVector, userId: _userId, ...commonColumns } = getTableColumns(entries);
// The order of entries_timeline_index.
const timelineKey = sql`${entries.localDate}, ${entries.occurredAt}, ${entries.id}`;

/** The name of a meal's photo in the ZIP. */
export function getPhotoPath(mealId: string): string {
  return `photos/${mealId}.jpg`;
}

/** Yields non-empty pages of the user's entries, oldest first, each with the fields of its type. */
export async function* readEntryPages(database: Database, userId: string): AsyncGenerator<string> {
  let lastKey: string[] | undefined;
  do {
    const rows = await selectPage(database, userId, lastKey);
    if (rows.length > 0)
      yield rows.map((row) => JSON.stringify(convertRowToRecord(row))).join(RECORD_SEPARATOR);
    lastKey = rows[PAGE_ENTRY_COUNT - 1]?.key;
  } while (lastKey !== undefined);
}

function selectPage(database: Database, userId: string, lastKey: string[] | undefined) {
  // As text, occurredAt returns to PostgreSQL with the microseconds that a JavaScript date drops.
  const key = sql<
    string[]
  >`array[${entries.localDate}::text, ${entries.occurredAt}::text, ${entries.id}::text]`;
  return database
    .select({ key, common: commonColumns, ...TABLES_BY_TYPE })
    .from(entries)
    .leftJoin(mealEntries, eq(mealEntries.id, entries.id))
    .leftJoin(moodEntries, eq(moodEntries.id, entries.id))
    .leftJoin(waterEntries, eq(waterEntries.id, entries.id))
    .leftJoin(movementEntries, eq(movementEntries.id, entries.id))
    .leftJoin(sleepEntries, eq(sleepEntries.id, entries.id))
    .where(and(eq(entries.userId, userId), lastKey && sql`(${timelineKey}) > ${lastKey}`))
    .orderBy(timelineKey)
    .limit(PAGE_ENTRY_COUNT);
}

/** The date, time and content come first, because people read the file. */
function convertRowToRecord(row: Awaited<ReturnType<typeof selectPage>>[number]): object {
  const { localDate, type, ...metadata } = row.common;
  const wallClockTime = getWallClockTime(metadata.occurredAt, metadata.utcOffsetMinutes);
  const localTime = wallClockTime.toISOString().slice(11, 16);
  const { id: _id, ...typeFields } = row[type] ?? { id: metadata.id };
  const photo = row.meal?.photoId ? { photoPath: getPhotoPath(metadata.id) } : {};
  return { localDate, localTime, type, ...typeFields, ...photo, ...metadata };
}
