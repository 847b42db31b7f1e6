import type { LocalDate } from '../time/local-date.ts';
import { filterEntriesByType, type Entry, type MealEntry } from './entry.ts';

export interface CalendarDay {
  localDate: LocalDate;
  entryCount: number;
  /** The photographed meal with the highest taste rating, and of those the latest. */
  coverMeal: MealEntry | null;
}

/** Returns one item for each date on which one of `entries` falls, which are ordered newest first. */
export function summarizeCalendarDays(entries: readonly Entry[]): CalendarDay[] {
  const dates = [...new Set(entries.map((entry) => entry.localDate))].sort();
  return dates.map((localDate) => {
    const dayEntries = entries.filter((entry) => entry.localDate === localDate);
    const [coverMeal = null] = filterEntriesByType(dayEntries, 'meal')
      .filter((meal) => meal.photoId !== null)
      .sort((first, second) => (second.tasteRating ?? 0) - (first.tasteRating ?? 0));
    return { localDate, entryCount: dayEntries.length, coverMeal };
  });
}
