import type { MealEntry } from '../journal/entry.ts';
import type { GlucoseReading } from '../journal/journal.ts';
import { MINUTE_MS } from '../time/duration.ts';
import type { GlucosePoint } from './line-segments.ts';
import { selectReadingsBetween } from './select-readings.ts';

export const BASELINE_WINDOW_MINUTES = 60;
export const RESPONSE_WINDOW_MINUTES = 180;
const MAX_RESPONSE_GAP_MINUTES = 30;

export interface MealResponse {
  /** The unrounded mean of the baseline window, which includes the instant of the meal. */
  baselineMgDl: number;
  peakMgDl: number;
  minutesToPeak: number;
}

type Reading = Pick<GlucoseReading, 'measuredAt' | 'glucoseMgDl'>;
type Meal = Pick<MealEntry, 'id' | 'occurredAt'>;

/** Accepts `readings` in any order. Returns `null` without a baseline reading, or for a window with a gap. */
export function computeMealResponse(readings: readonly Reading[], eatenAt: string): MealResponse | null {
  const sortedReadings = [...readings].sort(
    (first, second) => Date.parse(first.measuredAt) - Date.parse(second.measuredAt),
  );
  return summarizeMealWindow(getMealWindowPoints(sortedReadings, eatenAt));
}

/** Maps the id of each meal that has a response to that response. `readings` must be oldest first. */
export function computeMealResponses(
  readings: readonly Reading[],
  meals: readonly Meal[],
): Map<string, MealResponse> {
  const responsesByMealId = new Map<string, MealResponse>();
  for (const meal of meals) {
    const response = summarizeMealWindow(getMealWindowPoints(readings, meal.occurredAt));
    if (response !== null) responsesByMealId.set(meal.id, response);
  }
  return responsesByMealId;
}

/** Returns the baseline and response windows, in minutes since `eatenAt`. `readings` must be oldest first. */
export function getMealWindowPoints(readings: readonly Reading[], eatenAt: string): GlucosePoint[] {
  const mealTimeMs = Date.parse(eatenAt);
  const windowReadings = selectReadingsBetween(
    readings,
    mealTimeMs - BASELINE_WINDOW_MINUTES * MINUTE_MS,
    mealTimeMs + RESPONSE_WINDOW_MINUTES * MINUTE_MS,
  );
  return windowReadings.map(({ measuredAt, glucoseMgDl }) => ({
    minutes: (Date.parse(measuredAt) - mealTimeMs) / MINUTE_MS,
    glucoseMgDl,
  }));
}

export function hasOtherMealInResponseWindow(meal: Meal, meals: readonly Meal[]): boolean {
  const mealTimeMs = Date.parse(meal.occurredAt);
  return meals.some((otherMeal) => {
    const minutesAfterMeal = (Date.parse(otherMeal.occurredAt) - mealTimeMs) / MINUTE_MS;
    return otherMeal.id !== meal.id && minutesAfterMeal >= 0 && minutesAfterMeal <= RESPONSE_WINDOW_MINUTES;
  });
}

function summarizeMealWindow(points: readonly GlucosePoint[]): MealResponse | null {
  const baselinePoints = points.filter((point) => point.minutes <= 0);
  const responsePoints = points.filter((point) => point.minutes > 0);
  if (baselinePoints.length === 0 || hasResponseGap(responsePoints)) return null;

  const baselineSumMgDl = baselinePoints.reduce((sum, point) => sum + point.glucoseMgDl, 0);
  const peakPoint = responsePoints.reduce((peak, point) =>
    point.glucoseMgDl > peak.glucoseMgDl ? point : peak,
  );
  return {
    baselineMgDl: baselineSumMgDl / baselinePoints.length,
    peakMgDl: peakPoint.glucoseMgDl,
    minutesToPeak: Math.round(peakPoint.minutes),
  };
}

function hasResponseGap(responsePoints: readonly GlucosePoint[]): boolean {
  let previousMinutes = 0;
  for (const { minutes } of responsePoints) {
    if (minutes - previousMinutes > MAX_RESPONSE_GAP_MINUTES) return true;
    previousMinutes = minutes;
  }
  return RESPONSE_WINDOW_MINUTES - previousMinutes > MAX_RESPONSE_GAP_MINUTES;
}
