import {
  addDays,
  BASELINE_WINDOW_MINUTES,
  getLocalDate,
  MINUTE_MS,
  RESPONSE_WINDOW_MINUTES,
  type DateRange,
  type GlucoseReading,
  type GlucoseSample,
  type MealEntry,
} from '@food-journal/core';
import { and, between, eq, gte, inArray, or, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../database/database.ts';
import type { JournalAccess } from '../journal/access.ts';
import { glucoseReadings } from './tables.ts';

const getReadingsInRangeQuery = definePreparedQuery((database) => {
  const { userId, measuredAt, localDate, utcOffsetMinutes, glucoseMgDl } = glucoseReadings;
  return database
    .select({ measuredAt, utcOffsetMinutes, glucoseMgDl })
    .from(glucoseReadings)
    .where(
      and(
        eq(userId, sql.placeholder('ownerId')),
        between(measuredAt, sql.placeholder('scanStartAt'), sql.placeholder('scanEndAt')),
        gte(localDate, sql.placeholder('sharedFrom')),
        or(
          between(localDate, sql.placeholder('from'), sql.placeholder('to')),
          between(measuredAt, sql.placeholder('mealWindowsStartAt'), sql.placeholder('mealWindowsEndAt')),
        ),
      ),
    )
    .orderBy(measuredAt)
    .prepare('select_glucose_readings_in_range');
});

/** Returns the readings of `range` and of the windows of `meals`, which are newest first. */
export function selectGlucoseReadings(
  database: Database,
  access: JournalAccess,
  range: DateRange,
  meals: readonly MealEntry[],
): Promise<GlucoseReading[]> {
  return getReadingsInRangeQuery(database).execute({
    ...access,
    ...range,
    // Bounds the index scan. A day's margin covers any UTC offset plus a meal's window.
    scanStartAt: `${addDays(range.from, -1)}T00:00:00Z`,
    scanEndAt: `${addDays(range.to, 2)}T00:00:00Z`,
    mealWindowsStartAt: getTimeAfterMeal(meals.at(-1), -BASELINE_WINDOW_MINUTES),
    mealWindowsEndAt: getTimeAfterMeal(meals.at(0), RESPONSE_WINDOW_MINUTES),
  });
}

function getTimeAfterMeal(meal: MealEntry | undefined, minutes: number): string | null {
  return meal ? new Date(Date.parse(meal.occurredAt) + minutes * MINUTE_MS).toISOString() : null;
}

/** Skips each sample whose instant or external id is stored, and returns the number inserted. */
export async function insertGlucoseReadings(
  database: Database,
  userId: string,
  samples: readonly GlucoseSample[],
): Promise<number> {
  // One array per column, in table order: building a VALUES list takes longer than the insert itself.
  const rows = sql`select ${userId}::uuid, * from unnest(
    ${sql.param(samples.map((sample) => sample.measuredAt))}::timestamptz[],
    ${sql.param(samples.map((sample) => getLocalDate(sample.measuredAt, sample.utcOffsetMinutes)))}::date[],
    ${sql.param(samples.map((sample) => sample.utcOffsetMinutes))}::smallint[],
    ${sql.param(samples.map((sample) => Math.round(sample.glucoseMgDl)))}::smallint[],
    ${sql.param(samples.map((sample) => sample.externalId))}::text[])`;
  const { rowCount } = await database.insert(glucoseReadings).select(rows).onConflictDoNothing();
  return rowCount ?? 0;
}

export async function hasStoredReadings(database: Database, userId: string): Promise<boolean> {
  const rows = await database
    .select({ measuredAt: glucoseReadings.measuredAt })
    .from(glucoseReadings)
    .where(eq(glucoseReadings.userId, userId))
    .limit(1);
  return rows.length > 0;
}

/** Serializes a user's writes until the transaction ends; overlapping batches would otherwise deadlock. */
export async function lockUserReadings(database: Database, userId: string): Promise<void> {
  await database.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`glucose:${userId}`}, 0))`);
}

export function deleteReadingsByExternalId(
  database: Database,
  userId: string,
  externalIds: string[],
): Promise<Pick<GlucoseSample, 'externalId' | 'utcOffsetMinutes'>[]> {
  const { externalId, utcOffsetMinutes } = glucoseReadings;
  return database
    .delete(glucoseReadings)
    .where(and(eq(glucoseReadings.userId, userId), inArray(externalId, externalIds)))
    .returning({ externalId, utcOffsetMinutes });
}

export async function deleteUserReadings(database: Database, userId: string): Promise<void> {
  await database.delete(glucoseReadings).where(eq(glucoseReadings.userId, userId));
}
