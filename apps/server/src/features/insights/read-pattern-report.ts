import {
  addDays,
  DESCRIPTIVE_WINDOW_DAY_COUNT,
  PATTERN_WINDOW_DAY_COUNT,
  summarizeDays,
  type DailyMetric,
  type DailySummary,
  type Entry,
  type Journal,
  type LocalDate,
  type PatternReport,
} from '@food-journal/core';
import type { ServerDependencies } from '../../dependencies.ts';
import type { JournalAccess } from '../journal/access.ts';
import { readEntries, readJournal } from '../journal/read-journal.ts';
import { buildDescriptiveCards } from './descriptive-cards.ts';
import { findPatterns } from './find-patterns.ts';

/** The entries of the last `PATTERN_WINDOW_DAY_COUNT` days. Only the descriptive cards' days have glucose. */
export interface PatternWindow {
  recentJournal: Journal;
  olderEntries: Entry[];
}

/** Computes the cards from the entries that `access` permits. `today` is the owner's current date. */
export async function readPatternReport(
  dependencies: ServerDependencies,
  access: JournalAccess,
  today: LocalDate,
): Promise<PatternReport> {
  return buildPatternReport(await readPatternWindow(dependencies, access, today), today);
}

export async function readPatternWindow(
  dependencies: ServerDependencies,
  access: JournalAccess,
  today: LocalDate,
): Promise<PatternWindow> {
  const recentFrom = addDays(today, 1 - DESCRIPTIVE_WINDOW_DAY_COUNT);
  const [recentJournal, olderEntries] = await Promise.all([
    readJournal(dependencies, access, { from: recentFrom, to: today }),
    readEntries(dependencies, access, {
      from: addDays(today, 1 - PATTERN_WINDOW_DAY_COUNT),
      to: addDays(recentFrom, -1),
    }),
  ]);
  return { recentJournal, olderEntries };
}

export function buildPatternReport(
  { recentJournal, olderEntries }: PatternWindow,
  today: LocalDate,
): PatternReport {
  const days = summarizeDays([...recentJournal.entries, ...olderEntries]);
  return {
    // Today's totals are not final, and would put it in the wrong group.
    patterns: findPatterns(days.filter((day) => day.localDate < today)),
    descriptiveCards: buildDescriptiveCards(recentJournal, today),
    comparableDayCounts: {
      mood: countDaysWithMood(days, 'moodRating'),
      sleep: countDaysWithMood(days, 'sleepMinutes'),
      meal: countDaysWithMood(days, 'firstMealMinuteOfDay'),
      water: countDaysWithMood(days, 'waterMl'),
      movement: countDaysWithMood(days, 'movementMinutes'),
    },
  };
}

function countDaysWithMood(days: DailySummary[], metric: DailyMetric): number {
  return days.filter((day) => day.moodRating !== undefined && day[metric] !== undefined).length;
}
