import {
  countReadingsBefore,
  getLocalDate,
  getMinuteOfDay,
  type GlucoseReading,
  type LocalDate,
  type MealEntry,
} from '@food-journal/core';

/**
 * Returns the meals on the line of `date`, whose `readings` are oldest first. A meal takes the UTC offset of
 * the reading before it, because readings imported after travel can have another offset than the meal.
 */
export function locateMeals<Meal extends Pick<MealEntry, 'occurredAt' | 'utcOffsetMinutes'>>(
  meals: readonly Meal[],
  readings: readonly GlucoseReading[],
  date: LocalDate,
): { meal: Meal; minutes: number }[] {
  return meals.flatMap((meal) => {
    const previousReading = readings[countReadingsBefore(readings, Date.parse(meal.occurredAt)) - 1];
    const { utcOffsetMinutes } = previousReading ?? readings[0] ?? meal;
    if (getLocalDate(meal.occurredAt, utcOffsetMinutes) !== date) return [];
    return [{ meal, minutes: getMinuteOfDay(meal.occurredAt, utcOffsetMinutes) }];
  });
}
