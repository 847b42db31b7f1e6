import { getWeekRange, type DateRange } from '../time/local-date.ts';
import type { DailyMetric, DailySummary } from './daily-summary.ts';
import { computeMean, groupBy } from './statistics.ts';

export interface Average {
  mean: number;
  /** The number of days that have the value. The others are not part of `mean`. */
  dayCount: number;
}

/** Each average is `null` when no day has the value. */
export interface PeriodSummary {
  moodRating: Average | null;
  energyRating: Average | null;
  sleepMinutes: Average | null;
  movementMinutes: Average | null;
  waterMl: Average | null;
  mealCount: number;
}

export type WeeklySummary = DateRange & PeriodSummary;

export function listMetricValues(days: readonly DailySummary[], metric: DailyMetric): number[] {
  return days.flatMap((day) => day[metric] ?? []);
}

export function computeAverage(days: readonly DailySummary[], metric: DailyMetric): Average | null {
  const values = listMetricValues(days, metric);
  return values.length === 0 ? null : { mean: computeMean(values), dayCount: values.length };
}

export function summarizePeriod(days: readonly DailySummary[]): PeriodSummary {
  return {
    moodRating: computeAverage(days, 'moodRating'),
    energyRating: computeAverage(days, 'energyRating'),
    sleepMinutes: computeAverage(days, 'sleepMinutes'),
    movementMinutes: computeAverage(days, 'movementMinutes'),
    waterMl: computeAverage(days, 'waterMl'),
    mealCount: listMetricValues(days, 'mealCount').reduce((sum, mealCount) => sum + mealCount, 0),
  };
}

/** Returns one summary for each Monday-to-Sunday week that contains one of `days`, in their order. */
export function summarizeWeeks(days: readonly DailySummary[]): WeeklySummary[] {
  const daysByMonday = groupBy(days, (day) => getWeekRange(day.localDate).from);
  return [...daysByMonday].map(([monday, weekDays]) => ({
    ...getWeekRange(monday),
    ...summarizePeriod(weekDays),
  }));
}
