import {
  getJournalTime,
  getMinutesBetween,
  isNap,
  type Entry,
  type MealEntry,
  type Nutrition,
  type VolumeUnit,
} from '@food-journal/core';
import type { Formatter } from '../../format/formatter.ts';
import {
  capitalizeText,
  formatDuration,
  formatQuantity,
  joinDetails,
  preventLineBreaks,
} from '../../format/text.ts';
import {
  ENERGY_OPTIONS,
  getRatingLabel,
  MOOD_OPTIONS,
  SLEEP_QUALITY_OPTIONS,
  SOURCE_LABELS,
} from './labels.ts';

export interface EntryDescription {
  title: string;
  /** Empty when there is nothing to add to the title. */
  subtitle: string;
}

export function describeEntry(entry: Entry, formatter: Formatter, volumeUnit: VolumeUnit): EntryDescription {
  switch (entry.type) {
    case 'meal':
      return { title: getMealTitle(entry), subtitle: entry.feelingAfter ?? '' };
    case 'mood':
      return {
        title: `Feeling ${getRatingLabel(MOOD_OPTIONS, entry.moodRating).toLowerCase()}`,
        subtitle: joinDetails([
          describeEnergy(entry.energyRating),
          capitalizeText(entry.tags.join(', ').toLowerCase()),
        ]),
      };
    case 'water':
      return { title: formatter.formatVolume(entry.volumeMl, volumeUnit), subtitle: 'Water' };
    case 'movement':
      return {
        title: joinDetails([capitalizeText(entry.kind), formatDuration(entry.durationMinutes)]),
        subtitle: SOURCE_LABELS[entry.source] ?? '',
      };
    case 'sleep':
      return {
        title: `${isNap(entry) ? 'Napped' : 'Slept'} ${formatDuration(getMinutesBetween(entry.occurredAt, entry.endedAt))}`,
        subtitle: joinDetails([
          `${formatter.formatTime(entry.occurredAt, entry.utcOffsetMinutes)} – ${formatJournalTime(entry, formatter)}`,
          entry.qualityRating !== null && getRatingLabel(SLEEP_QUALITY_OPTIONS, entry.qualityRating),
          SOURCE_LABELS[entry.source],
        ]),
      };
  }
}

export function formatJournalTime(entry: Entry, formatter: Formatter): string {
  const { occurredAt, utcOffsetMinutes } = getJournalTime(entry);
  return formatter.formatTime(occurredAt, utcOffsetMinutes);
}

export function getMealTitle({ items }: Pick<MealEntry, 'items'>): string {
  const names = items.map(({ name }, index) =>
    index === 0 ? capitalizeText(name) : removeSentenceCase(name),
  );
  return names.join(', ') || 'Meal';
}

/** A name with a capital after its first letter, such as "BLT" or "Earl Grey", stays as it is. */
function removeSentenceCase(name: string): string {
  const rest = name.slice(1);
  return rest === rest.toLowerCase() ? name.toLowerCase() : name;
}

/** Returns the values that are present, rounded: "520 kcal · 38 g protein". */
export function describeNutrition(
  { kcal, proteinGrams, carbsGrams, fatGrams }: Nutrition,
  { formatNumber }: Formatter,
): string {
  return joinDetails([
    kcal !== null && formatQuantity(formatNumber(kcal), 'kcal'),
    proteinGrams !== null && preventLineBreaks(`${formatNumber(proteinGrams)} g protein`),
    carbsGrams !== null && preventLineBreaks(`${formatNumber(carbsGrams)} g carbs`),
    fatGrams !== null && preventLineBreaks(`${formatNumber(fatGrams)} g fat`),
  ]);
}

function describeEnergy(energyRating: number): string {
  const label = getRatingLabel(ENERGY_OPTIONS, energyRating);
  return label === 'Drained' ? label : `${label} energy`;
}
