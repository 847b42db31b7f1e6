import type { Entry, MealEntry } from '@food-journal/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { challengeMarksColumn } from '../challenges/marks.ts';
import { signMealPhoto } from './photos/signed-urls.ts';
import { entries, mealEntries, moodEntries, movementEntries, sleepEntries, waterEntries } from './tables.ts';

/** Selects entries with their type's columns. The caller adds a condition that includes `buildAccessCondition`. */
export function selectEntryRows(database: Database) {
  const { id, occurredAt, utcOffsetMinutes, localDate, isPrivate, source, revision } = entries;
  return database
    .select({
      base: { id, occurredAt, utcOffsetMinutes, localDate, isPrivate, source, revision },
      meal: mealEntries,
      challengeMarks: challengeMarksColumn,
      mood: moodEntries,
      water: waterEntries,
      movement: movementEntries,
      sleep: sleepEntries,
    })
    .from(entries)
    .leftJoin(mealEntries, eq(mealEntries.id, id))
    .leftJoin(moodEntries, eq(moodEntries.id, id))
    .leftJoin(waterEntries, eq(waterEntries.id, id))
    .leftJoin(movementEntries, eq(movementEntries.id, id))
    .leftJoin(sleepEntries, eq(sleepEntries.id, id));
}

type EntryRow = Awaited<ReturnType<typeof selectEntryRows>>[number];

export function convertRowToEntry(dependencies: ServerDependencies, viewerId: string, row: EntryRow): Entry {
  const { base, meal, mood, water, movement, sleep } = row;
  if (meal)
    return { ...convertRowToMeal(dependencies, viewerId, base, meal), challengeMarks: row.challengeMarks };
  if (mood) return { type: 'mood', ...base, ...mood };
  if (water) return { type: 'water', ...base, ...water };
  if (movement) return { type: 'movement', ...base, ...movement };
  if (sleep) return { type: 'sleep', ...base, ...sleep };
  throw new Error(`Entry ${base.id} has no row in its type's table`);
}

function convertRowToMeal(
  dependencies: ServerDependencies,
  viewerId: string,
  base: EntryRow['base'],
  { recognitionDeadlineAt, hasEditedItems: _hasEditedItems, ...meal }: NonNullable<EntryRow['meal']>,
): Omit<MealEntry, 'challengeMarks'> {
  const isOverdue =
    meal.recognitionStatus === 'pending' &&
    recognitionDeadlineAt !== null &&
    Date.parse(recognitionDeadlineAt) <= dependencies.clock.getCurrentTime().getTime();
  return {
    type: 'meal',
    ...base,
    ...meal,
    ...signMealPhoto(dependencies, viewerId, meal),
    recognitionStatus: isOverdue ? 'failed' : meal.recognitionStatus,
  };
}
