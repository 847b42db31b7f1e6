import {
  computeNutritionTotals,
  filterEntriesByType,
  groupBy,
  listDates,
  summarizeDays,
  summarizePeriod,
  summarizeWeeks,
  type DailySummary,
  type DateRange,
  type Entry,
  type PeriodSummary,
} from '@food-journal/core';
import {
  formatDate,
  formatMetric,
  joinLinesWithin,
  joinParts,
  METRIC_LABELS,
  quoteUserText,
  type DisplaySettings,
} from './context-text.ts';
import { describeEntry, describeNutrition, type EntryDetails } from './describe-entry.ts';

const SUMMARY_METRICS = ['moodRating', 'energyRating', 'sleepMinutes', 'movementMinutes', 'waterMl'] as const;
const FREQUENT_ITEM_COUNT = 3;
const MAX_ITEM_NAME_LENGTH = 28;
const MAX_DAY_ENTRIES_LENGTH = 1350;
/** The limits of each free text. A day uses the first with which all of its entries fit. */
const TEXT_LENGTH_STEPS = [400, 120, 60, 30];

/** Returns one line for each week that has one of `entries`. A week is cut to `range`. */
export function describeWeeks(entries: Entry[], range: DateRange, settings: DisplaySettings): string {
  const entriesByDate = groupBy(entries, (entry) => entry.localDate);
  return summarizeWeeks(summarizeDays(entries))
    .map((week) => {
      const from = formatDate(week.from < range.from ? range.from : week.from);
      const to = formatDate(week.to > range.to ? range.to : week.to);
      const weekEntries = listDates(week).flatMap((date) => entriesByDate.get(date) ?? []);
      return `${from} to ${to}: ${describeSummary(week, weekEntries, settings)}`;
    })
    .join('\n');
}

export function describePeriod(entries: Entry[], settings: DisplaySettings): string {
  return describeSummary(summarizePeriod(summarizeDays(entries)), entries, settings);
}

/** Returns the daily means with the number of days that each covers, as Insights shows them. */
function describeSummary(summary: PeriodSummary, entries: Entry[], settings: DisplaySettings): string {
  const averages = SUMMARY_METRICS.map((metric) => {
    const average = summary[metric];
    return (
      average &&
      `${METRIC_LABELS[metric]} ${formatMetric(metric, average.mean, settings)} (${average.dayCount} days)`
    );
  });
  return joinParts([...averages, `${summary.mealCount} meals`, describeFrequentItems(entries, settings)]);
}

/** Returns each date's totals, followed by its entries. Water appears only in the totals. */
export function describeDays(entries: Entry[], details: EntryDetails): string {
  const entriesByDate = groupBy(entries, (entry) => entry.localDate);
  return summarizeDays(entries)
    .map((day) => {
      const dayEntries = (entriesByDate.get(day.localDate) ?? []).filter((entry) => entry.type !== 'water');
      return `${describeDayTotals(day, dayEntries, details)}\n${describeDayEntries(dayEntries, details)}`.trim();
    })
    .join('\n\n');
}

function describeFrequentItems(entries: Entry[], settings: DisplaySettings): string {
  const items = filterEntriesByType(entries, 'meal').flatMap((meal) => meal.items);
  return [...groupBy(items, (item) => item.name.toLowerCase())]
    .toSorted(([, firstItems], [, secondItems]) => secondItems.length - firstItems.length)
    .slice(0, FREQUENT_ITEM_COUNT)
    .map(
      ([name, equalItems]) => `${quoteUserText(name, MAX_ITEM_NAME_LENGTH, settings)} ×${equalItems.length}`,
    )
    .join(', ');
}

function describeDayTotals(day: DailySummary, entries: Entry[], settings: DisplaySettings): string {
  const totals = SUMMARY_METRICS.map((metric) => {
    const value = day[metric];
    return value !== undefined && `${METRIC_LABELS[metric]} ${formatMetric(metric, value, settings)}`;
  });
  const nutrition = computeNutritionTotals(entries);
  const nutritionText =
    settings.showMacros &&
    nutrition.coveredMealCount > 0 &&
    `${describeNutrition(nutrition)} from ${nutrition.coveredMealCount} of ${nutrition.mealCount} meals`;
  return `${formatDate(day.localDate)}: ${joinParts([...totals, nutritionText])}`;
}

function describeDayEntries(entries: Entry[], details: EntryDetails): string {
  let lines: string[] = [];
  for (const maxTextLength of TEXT_LENGTH_STEPS) {
    lines = entries.map((entry) => describeEntry(entry, details, maxTextLength));
    if (lines.join('\n').length < MAX_DAY_ENTRIES_LENGTH) break;
  }
  return joinLinesWithin(lines, MAX_DAY_ENTRIES_LENGTH);
}
