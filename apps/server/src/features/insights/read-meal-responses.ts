import {
  BASELINE_WINDOW_MINUTES,
  computeMealResponse,
  hasOtherMealInResponseWindow,
  RESPONSE_WINDOW_MINUTES,
  type GlucoseReading,
  type MealEntry,
  type MealResponse,
} from '@food-journal/core';
import { and, between, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import { glucoseReadings } from '../glucose/tables.ts';
import { buildAccessCondition, type JournalAccess } from '../journal/access.ts';
import { entries } from '../journal/tables.ts';

export interface GlucoseResponse extends MealResponse {
  hasOtherMealInWindow: boolean;
}

type WindowReading = Pick<GlucoseReading, 'measuredAt' | 'glucoseMgDl'>;

/**
 * Maps the id of each of `meals` that has a response to that response.
 * `surroundingMeals` must include every meal that can fall in their windows.
 */
export async function readMealResponses(
  database: Database,
  access: JournalAccess,
  meals: MealEntry[],
  surroundingMeals: MealEntry[],
): Promise<Map<string, GlucoseResponse>> {
  const rows = await selectWindowReadings(database, access, meals);
  const readingsByMealId = new Map(rows.map(({ mealId, readings }) => [mealId, readings]));

  const responsesByMealId = new Map<string, GlucoseResponse>();
  for (const meal of meals) {
    const response = computeMealResponse(readingsByMealId.get(meal.id) ?? [], meal.occurredAt);
    if (response === null) continue;
    const hasOtherMealInWindow = hasOtherMealInResponseWindow(meal, surroundingMeals);
    responsesByMealId.set(meal.id, { ...response, hasOtherMealInWindow });
  }
  return responsesByMealId;
}

/** Returns one row per meal. Converting a row per reading costs more than computing the responses. */
function selectWindowReadings(database: Database, access: JournalAccess, meals: MealEntry[]) {
  const { userId, measuredAt, localDate, glucoseMgDl } = glucoseReadings;
  const mealWindow = database
    .select({
      readings: sql<WindowReading[] | null>`json_agg(
        json_build_object('measuredAt', ${measuredAt}, 'glucoseMgDl', ${glucoseMgDl})
      )`.as('readings'),
    })
    .from(glucoseReadings)
    .where(
      and(
        eq(userId, access.ownerId),
        gte(localDate, access.sharedFrom),
        between(
          measuredAt,
          sql`${entries.occurredAt} - make_interval(mins => ${BASELINE_WINDOW_MINUTES})`,
          sql`${entries.occurredAt} + make_interval(mins => ${RESPONSE_WINDOW_MINUTES})`,
        ),
      ),
    )
    .as('meal_window');
  const mealIds = meals.map((meal) => meal.id);
  return database
    .select({ mealId: entries.id, readings: mealWindow.readings })
    .from(entries)
    .crossJoinLateral(mealWindow)
    .where(and(buildAccessCondition(access), inArray(entries.id, mealIds)));
}
