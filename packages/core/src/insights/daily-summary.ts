import { computeDayTotals } from '../journal/day-totals.ts';
import { filterEntriesByType, type Entry, type MealEntry } from '../journal/entry.ts';
import { isNap } from '../journal/nap.ts';
import { getMinuteOfDay, type LocalDate } from '../time/local-date.ts';
import { computeMean, groupBy } from './statistics.ts';

// A meal before 04:00 ends the previous evening, so it is not the first meal of its date.
const EARLIEST_FIRST_MEAL_MINUTE = 4 * 60;

/** The figures of one date. A figure that no entry supplies is absent, never zero. */
export interface DailySummary {
  localDate: LocalDate;
  /** The mean of the date's mood entries, as is `energyRating`. */
  moodRating?: number;
  energyRating?: number;
  /** The night that ended on this date, without naps. */
  sleepMinutes?: number;
  movementMinutes?: number;
  waterMl?: number;
  mealCount?: number;
  /** Needs two meals, as does `lastMealMinuteOfDay`: a single logged meal can be either. */
  firstMealMinuteOfDay?: number;
  lastMealMinuteOfDay?: number;
  /** Needs a meal with a location. */
  homeMealCount?: number;
  /** Needs a meal with a reason. */
  stressOrBoredomMealCount?: number;
}

export type DailyMetric = Exclude<keyof DailySummary, 'localDate'>;

/** Returns one summary for each date that has an entry, oldest first. */
export function summarizeDays(entries: readonly Entry[]): DailySummary[] {
  return [...groupBy(entries, (entry) => entry.localDate)]
    .map(([localDate, dayEntries]) => summarizeDay(localDate, dayEntries))
    .sort((first, second) => (first.localDate < second.localDate ? -1 : 1));
}

function summarizeDay(localDate: LocalDate, entries: Entry[]): DailySummary {
  const { sleepMinutes, movementMinutes, waterMl } = computeDayTotals(
    entries.filter((entry) => !isNap(entry)),
  );
  const moods = filterEntriesByType(entries, 'mood');
  return {
    localDate,
    ...(moods.length > 0 && {
      moodRating: computeMean(moods.map((mood) => mood.moodRating)),
      energyRating: computeMean(moods.map((mood) => mood.energyRating)),
    }),
    ...(sleepMinutes !== null && { sleepMinutes }),
    ...(movementMinutes !== null && { movementMinutes }),
    ...(waterMl !== null && { waterMl }),
    ...summarizeMeals(filterEntriesByType(entries, 'meal')),
  };
}

function summarizeMeals(meals: MealEntry[]): Omit<DailySummary, 'localDate'> {
  const mealMinutes = meals
    .map((meal) => getMinuteOfDay(meal.occurredAt, meal.utcOffsetMinutes))
    .filter((minuteOfDay) => minuteOfDay >= EARLIEST_FIRST_MEAL_MINUTE);
  const locations = meals.flatMap((meal) => meal.location ?? []);
  const reasons = meals.flatMap((meal) => meal.reason ?? []);
  return {
    ...(meals.length > 0 && { mealCount: meals.length }),
    ...(mealMinutes.length > 1 && {
      firstMealMinuteOfDay: Math.min(...mealMinutes),
      lastMealMinuteOfDay: Math.max(...mealMinutes),
    }),
    ...(locations.length > 0 && {
      homeMealCount: locations.filter((location) => location === 'home').length,
    }),
    ...(reasons.length > 0 && {
      stressOrBoredomMealCount: reasons.filter((reason) => reason === 'stress' || reason === 'bored').length,
    }),
  };
}
