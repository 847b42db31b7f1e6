import { MINUTE_MS } from '../time/duration.ts';
import { filterEntriesByType, type Entry, type Nutrition } from './entry.ts';

/** Each total is `null` when no entry supplies a value: a missing value is never zero. */
export interface DayTotals {
  sleepMinutes: number | null;
  movementMinutes: number | null;
  waterMl: number | null;
}

export interface NutritionTotals extends Nutrition {
  /** The number of meals with at least one nutrition value. */
  coveredMealCount: number;
  mealCount: number;
}

interface Interval {
  startMs: number;
  endMs: number;
}

/** Totals the entries of one day. Overlapping sleep or movement counts once. */
export function computeDayTotals(entries: readonly Entry[]): DayTotals {
  const sleepIntervals = filterEntriesByType(entries, 'sleep').map(({ occurredAt, endedAt }) => ({
    startMs: Date.parse(occurredAt),
    endMs: Date.parse(endedAt),
  }));
  const movementIntervals = filterEntriesByType(entries, 'movement').map(
    ({ occurredAt, durationMinutes }) => ({
      startMs: Date.parse(occurredAt),
      endMs: Date.parse(occurredAt) + durationMinutes * MINUTE_MS,
    }),
  );
  return {
    sleepMinutes: getUnionMinutes(sleepIntervals),
    movementMinutes: getUnionMinutes(movementIntervals),
    waterMl: sumValues(filterEntriesByType(entries, 'water').map((water) => water.volumeMl)),
  };
}

export function computeNutritionTotals(entries: readonly Entry[]): NutritionTotals {
  const meals = filterEntriesByType(entries, 'meal');
  return {
    kcal: sumValues(meals.map((meal) => meal.kcal)),
    proteinGrams: sumValues(meals.map((meal) => meal.proteinGrams)),
    carbsGrams: sumValues(meals.map((meal) => meal.carbsGrams)),
    fatGrams: sumValues(meals.map((meal) => meal.fatGrams)),
    coveredMealCount: meals.filter(hasNutrition).length,
    mealCount: meals.length,
  };
}

export function hasNutrition({ kcal, proteinGrams, carbsGrams, fatGrams }: Nutrition): boolean {
  return [kcal, proteinGrams, carbsGrams, fatGrams].some((value) => value !== null);
}

function sumValues(values: (number | null)[]): number | null {
  const presentValues = values.filter((value) => value !== null);
  return presentValues.length === 0 ? null : presentValues.reduce((sum, value) => sum + value, 0);
}

function getUnionMinutes(intervals: Interval[]): number | null {
  if (intervals.length === 0) return null;
  let totalMs = 0;
  let latestEndMs = -Infinity;
  for (const { startMs, endMs } of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    totalMs += Math.max(0, endMs - Math.max(startMs, latestEndMs));
    latestEndMs = Math.max(latestEndMs, endMs);
  }
  return Math.round(totalMs / MINUTE_MS);
}
