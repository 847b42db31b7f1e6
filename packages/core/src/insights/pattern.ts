import type { LocalDate } from '../time/local-date.ts';
import type { DailyMetric } from './daily-summary.ts';

export const PATTERN_FACTORS = [
  'sleepMinutes',
  'movementMinutes',
  'waterMl',
  'firstMealMinuteOfDay',
  'lastMealMinuteOfDay',
  'homeMealCount',
  'stressOrBoredomMealCount',
] as const satisfies DailyMetric[];

export const PATTERN_OUTCOMES = [
  'moodRating',
  'energyRating',
  'sleepMinutes',
] as const satisfies DailyMetric[];

export const PATTERN_WINDOW_DAY_COUNT = 180;
export const MIN_PATTERN_GROUP_DAY_COUNT = 5;

export type PatternFactor = (typeof PATTERN_FACTORS)[number];
/** As an outcome, `sleepMinutes` is the night that follows the factor's date. */
export type PatternOutcome = (typeof PATTERN_OUTCOMES)[number];

export interface PatternDay {
  /** The date of `factorValue`. */
  localDate: LocalDate;
  factorValue: number;
  outcomeValue: number;
}

export interface PatternGroup {
  /** The unadjusted mean of `days`, so that the user can reproduce it. */
  outcomeMean: number;
  /** Oldest first. */
  days: PatternDay[];
}

/** A comparison card: `outcome` differs between the days above and not above `threshold` of `factor`. */
export interface Pattern {
  factor: PatternFactor;
  outcome: PatternOutcome;
  threshold: number;
  aboveThreshold: PatternGroup;
  atOrBelowThreshold: PatternGroup;
}
