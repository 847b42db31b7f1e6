import {
  getJournalTime,
  getMinuteOfDay,
  getMinutesBetween,
  hasNutrition,
  isNap,
  type Entry,
  type MealEntry,
  type MoodEntry,
  type Nutrition,
} from '@food-journal/core';
import type { GlucoseResponse } from '../../insights/read-meal-responses.ts';
import {
  formatDuration,
  formatGlucoseLevel,
  formatMetric,
  formatMinuteOfDay,
  joinParts,
  quoteUserText,
  type DisplaySettings,
} from './context-text.ts';

const MAX_LABEL_LENGTH = 40;

/** What describing an entry needs besides the entry. */
export interface EntryDetails extends DisplaySettings {
  referencesByEntryId: ReadonlyMap<string, string>;
  responsesByMealId: ReadonlyMap<string, GlucoseResponse>;
}

/** Returns one line, such as `[e12] 13:05 meal "Ramen"; taste 4`. `maxTextLength` limits each free text. */
export function describeEntry(entry: Entry, details: EntryDetails, maxTextLength: number): string {
  const { occurredAt, utcOffsetMinutes } = getJournalTime(entry);
  const time = formatMinuteOfDay(getMinuteOfDay(occurredAt, utcOffsetMinutes));
  return `[${details.referencesByEntryId.get(entry.id)}] ${time} ${describeContent(entry, details, maxTextLength)}`;
}

export function describeNutrition(nutrition: Nutrition): string {
  const values = [
    [nutrition.kcal, 'kcal'],
    [nutrition.proteinGrams, 'g protein'],
    [nutrition.carbsGrams, 'g carbs'],
    [nutrition.fatGrams, 'g fat'],
  ] as const;
  return values.flatMap(([value, unit]) => (value === null ? [] : `${Math.round(value)} ${unit}`)).join(', ');
}

function describeContent(entry: Entry, details: EntryDetails, maxTextLength: number): string {
  switch (entry.type) {
    case 'meal':
      return describeMeal(entry, details, maxTextLength);
    case 'mood':
      return describeMood(entry, details, maxTextLength);
    case 'water':
      return `water ${formatMetric('waterMl', entry.volumeMl, details)}`;
    case 'movement':
      return `movement ${quoteUserText(entry.kind, MAX_LABEL_LENGTH, details)} ${formatDuration(entry.durationMinutes)}`;
    case 'sleep':
      return joinParts([
        `${isNap(entry) ? 'napped' : 'woke after'} ${formatDuration(getMinutesBetween(entry.occurredAt, entry.endedAt))}`,
        `asleep from ${formatMinuteOfDay(getMinuteOfDay(entry.occurredAt, entry.utcOffsetMinutes))}`,
        entry.qualityRating !== null && `quality ${entry.qualityRating}`,
      ]);
  }
}

function describeMeal(meal: MealEntry, details: EntryDetails, maxTextLength: number): string {
  const itemNames = meal.items.map((item) => item.name).join(', ');
  const response = details.responsesByMealId.get(meal.id);
  return joinParts([
    `meal ${itemNames === '' ? 'unnamed' : quoteUserText(itemNames, maxTextLength, details)}`,
    meal.reason && `reason ${meal.reason}`,
    meal.location && `at ${meal.location}`,
    meal.tasteRating !== null && `taste ${meal.tasteRating}`,
    meal.feelingAfter && `felt ${quoteUserText(meal.feelingAfter, MAX_LABEL_LENGTH, details)}`,
    details.showMacros && hasNutrition(meal) && describeNutrition(meal),
    response && describeGlucoseResponse(response, details),
    meal.note && `note ${quoteUserText(meal.note, maxTextLength, details)}`,
  ]);
}

function describeMood(mood: MoodEntry, details: EntryDetails, maxTextLength: number): string {
  return joinParts([
    `mood ${mood.moodRating}`,
    `energy ${mood.energyRating}`,
    mood.tags.length > 0 && `tags ${quoteUserText(mood.tags.join(', '), maxTextLength, details)}`,
    mood.note && `note ${quoteUserText(mood.note, maxTextLength, details)}`,
  ]);
}

function describeGlucoseResponse(response: GlucoseResponse, settings: DisplaySettings): string {
  const baseline = formatGlucoseLevel(response.baselineMgDl, settings);
  const peak = formatGlucoseLevel(response.peakMgDl, settings);
  const overlap = response.hasOtherMealInWindow ? ' (overlaps a meal)' : '';
  return `glucose ${baseline} to ${peak} in ${response.minutesToPeak} min${overlap}`;
}
