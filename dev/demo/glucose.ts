import {
  filterEntriesByType,
  HOUR_MS,
  type Entry,
  type GlucoseSample,
  type MealEntry,
} from '@food-journal/core';
import {
  listReadingTimes,
  simulateGlucoseMgDl,
  type SimulatedMeal,
} from '@food-journal/fakes/glucose-curve.ts';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { insertGlucoseReadings } from '@food-journal/server/features/glucose/queries.ts';
import { createRandom } from './random.ts';

const MEAL_EFFECT_MS = 6 * HOUR_MS;
const RISE_MG_DL_PER_CARBS_GRAM = 0.6;

/** Stores readings that follow the meals of `entries`, from the earliest entry to the current time. */
export async function storeDemoGlucose(
  { database, clock }: ServerDependencies,
  userId: string,
  entries: Entry[],
): Promise<void> {
  const meals = filterEntriesByType(entries, 'meal').map(simulateMeal);
  const startMs = Math.min(...entries.map((entry) => Date.parse(entry.occurredAt)));
  const samples = listReadingTimes(startMs, clock.getCurrentTime().getTime()).map((timeMs): GlucoseSample => {
    const time = new Date(timeMs);
    const recentMeals = meals.filter((meal) => meal.timeMs < timeMs && meal.timeMs > timeMs - MEAL_EFFECT_MS);
    return {
      externalId: `demo-${timeMs}`,
      measuredAt: time.toISOString(),
      utcOffsetMinutes: -time.getTimezoneOffset(),
      glucoseMgDl: simulateGlucoseMgDl(timeMs, recentMeals),
    };
  });
  await insertGlucoseReadings(database, userId, samples);
}

function simulateMeal({ id, occurredAt, carbsGrams }: MealEntry): SimulatedMeal {
  const variation = createRandom(id).getNumber(0.8, 1.2);
  return {
    timeMs: Date.parse(occurredAt),
    riseMgDl: (carbsGrams ?? 0) * RISE_MG_DL_PER_CARBS_GRAM * variation,
  };
}
