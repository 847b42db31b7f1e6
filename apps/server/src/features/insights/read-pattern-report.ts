import {
  addDays,
  DESCRIPTIVE_WINDOW_DAY_COUNT,
  filterEntriesByType,
  PATTERN_WINDOW_DAY_COUNT,
  summarizeDays,
  type DailyMetric,
  type DailySummary,
  type Entry,
  type LocalDate,
  type PatternReport,
} from '@food-journal/core';
import type { ServerDependencies } from '../../dependencies.ts';
import type { JournalAccess } from '../journal/access.ts';
import { readEntries } from '../journal/read-journal.ts';
import { buildDescriptiveCards } from './descriptive-cards.ts';
import { findPatterns } from './find-patterns.ts';
import { readMealResponses, type GlucoseResponse } from './read-meal-responses.ts';

export interface PatternWindow {
  /** The entries of the last `PATTERN_WINDOW_DAY_COUNT` days, newest first. */
  entries: Entry[];
  /** For the meals of the last `DESCRIPTIVE_WINDOW_DAY_COUNT` days only. */
  responsesByMealId: Map<string, GlucoseResponse>;
}

/** Reads the entries that `access` permits. `today` is the owner's current date. */
export async function readPatternWindow(
  dependencies: ServerDependencies,
  access: JournalAccess,
  today: LocalDate,
): Promise<PatternWindow> {
  const from = addDays(today, 1 - PATTERN_WINDOW_DAY_COUNT);
  const entries = await readEntries(dependencies, access, { from, to: today });
  const meals = filterEntriesByType(filterDescriptiveEntries(entries, today), 'meal');
  return { entries, responsesByMealId: await readMealResponses(dependencies.database, access, meals, meals) };
}

export function buildPatternReport(
  { entries, responsesByMealId }: PatternWindow,
  today: LocalDate,
): PatternReport {
  const days = summarizeDays(entries);
  return {
    // Today's totals are not final, and would put it in the wrong group.
    patterns: findPatterns(days.filter((day) => day.localDate < today)),
    descriptiveCards: buildDescriptiveCards(
      filterDescriptiveEntries(entries, today),
      responsesByMealId,
      today,
    ),
    comparableDayCounts: {
      mood: countDaysWithMood(days, 'moodRating'),
      sleep: countDaysWithMood(days, 'sleepMinutes'),
      meal: countDaysWithMood(days, 'firstMealMinuteOfDay'),
      water: countDaysWithMood(days, 'waterMl'),
      movement: countDaysWithMood(days, 'movementMinutes'),
    },
  };
}

function filterDescriptiveEntries(entries: Entry[], today: LocalDate): Entry[] {
  const from = addDays(today, 1 - DESCRIPTIVE_WINDOW_DAY_COUNT);
  return entries.filter((entry) => entry.localDate >= from);
}

function countDaysWithMood(days: DailySummary[], metric: DailyMetric): number {
  return days.filter((day) => day.moodRating !== undefined && day[metric] !== undefined).length;
}
