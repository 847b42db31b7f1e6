import type { MealEntry } from '../journal/entry.ts';
import type { GlucoseReading } from '../journal/journal.ts';
import { getMinutesBetween, MINUTE_MS } from '../time/duration.ts';
import type { GlucosePoint } from './line-segments.ts';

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

interface Sample {
  timeMs: number;
  glucoseMgDl: number;
}

/** Returns `null` without a baseline reading, or when the response window has a gap. */
export function computeMealResponse(readings: readonly Reading[], eatenAt: string): MealResponse | null {
  return summarizeMealWindow(getMealWindowPoints(readings, eatenAt));
}

/** Maps the id of each meal that has a response to that response. It sorts `readings` only once. */
export function computeMealResponses(
  readings: readonly Reading[],
  meals: readonly Meal[],
): Map<string, MealResponse> {
  const samples = sortSamples(readings);
  const responsesByMealId = new Map<string, MealResponse>();
  for (const meal of meals) {
    const response = summarizeMealWindow(sliceMealWindow(samples, meal.occurredAt));
    if (response !== null) responsesByMealId.set(meal.id, response);
  }
  return responsesByMealId;
}

/** Returns the readings of the baseline and response windows, in minutes since `eatenAt`. */
export function getMealWindowPoints(readings: readonly Reading[], eatenAt: string): GlucosePoint[] {
  return sliceMealWindow(sortSamples(readings), eatenAt);
}

export function hasOtherMealInResponseWindow(meal: Meal, meals: readonly Meal[]): boolean {
  return meals.some((otherMeal) => {
    const minutesAfterMeal = getMinutesBetween(meal.occurredAt, otherMeal.occurredAt);
    return otherMeal.id !== meal.id && minutesAfterMeal >= 0 && minutesAfterMeal <= RESPONSE_WINDOW_MINUTES;
  });
}

function sortSamples(readings: readonly Reading[]): Sample[] {
  return readings
    .map(({ measuredAt, glucoseMgDl }) => ({ timeMs: Date.parse(measuredAt), glucoseMgDl }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

function sliceMealWindow(samples: readonly Sample[], eatenAt: string): GlucosePoint[] {
  const mealTimeMs = Date.parse(eatenAt);
  const startIndex = countSamplesBefore(samples, mealTimeMs - BASELINE_WINDOW_MINUTES * MINUTE_MS);
  const endIndex = countSamplesBefore(samples, mealTimeMs + RESPONSE_WINDOW_MINUTES * MINUTE_MS + 1);
  return samples.slice(startIndex, endIndex).map(({ timeMs, glucoseMgDl }) => ({
    minutes: (timeMs - mealTimeMs) / MINUTE_MS,
    glucoseMgDl,
  }));
}

/** A binary search; `samples` must be sorted by time. */
function countSamplesBefore(samples: readonly Sample[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = samples.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const sample = samples[middleIndex];
    if (sample !== undefined && sample.timeMs < timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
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
