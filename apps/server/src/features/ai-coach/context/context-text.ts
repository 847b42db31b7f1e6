import {
  convertVolumeFromMl,
  formatGlucose,
  getWeekdayIndex,
  removeNutritionFigures,
  type DailyMetric,
  type GlucoseUnit,
  type LocalDate,
  type VolumeUnit,
} from '@food-journal/core';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
// Insights rounds with Intl too; toFixed rounds some halves down.
const RATING_FORMAT = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

export interface DisplaySettings {
  showMacros: boolean;
  volumeUnit: VolumeUnit;
  glucoseUnit: GlucoseUnit;
}

/** Shortens `text` to `maxLength` without splitting a surrogate pair, and applies the macros setting. */
export function limitUserText(text: string, maxLength: number, { showMacros }: DisplaySettings): string {
  const visibleText = showMacros ? text : removeNutritionFigures(text);
  if (visibleText.length <= maxLength) return visibleText;
  return `${visibleText.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Returns journal text as a one-line quotation that cannot close its quotes or the enclosing tag. */
export function quoteUserText(text: string, maxLength: number, settings: DisplaySettings): string {
  const inertText = limitUserText(text, maxLength, settings)
    .replace(/[\s\p{Control}]+/gu, ' ')
    .replaceAll('"', "'")
    .replaceAll('<', '‹')
    .replaceAll('>', '›');
  return `"${inertText}"`;
}

/** Joins the parts that are present. */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('; ');
}

/** Joins the first of `lines` that fit into about `maxLength` characters, and states how many did not. */
export function joinLinesWithin(lines: string[], maxLength: number): string {
  const keptLines = takeItemsWithinLength(lines, maxLength, (line) => line.length + 1);
  const omittedCount = lines.length - keptLines.length;
  return [...keptLines, ...(omittedCount > 0 ? [`(${omittedCount} more omitted)`] : [])].join('\n');
}

export function takeItemsWithinLength<Item>(
  items: Item[],
  maxLength: number,
  getLength: (item: Item) => number,
): Item[] {
  let totalLength = 0;
  return items.filter((item) => (totalLength += getLength(item)) <= maxLength);
}

export function encloseInTag(tagName: string, content: string): string {
  return `<${tagName}>\n${content || 'none'}\n</${tagName}>`;
}

export function formatDate(localDate: LocalDate): string {
  return `${WEEKDAY_NAMES[getWeekdayIndex(localDate)]} ${localDate}`;
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), Math.floor(minuteOfDay % 60)];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function formatDuration(durationMinutes: number): string {
  const roundedMinutes = Math.round(durationMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatGlucoseLevel(glucoseMgDl: number, { glucoseUnit }: DisplaySettings): string {
  return formatGlucose(glucoseMgDl, glucoseUnit, 'en-GB');
}

export function formatMetric(metric: DailyMetric, value: number, { volumeUnit }: DisplaySettings): string {
  switch (metric) {
    case 'moodRating':
    case 'energyRating':
      return RATING_FORMAT.format(value);
    case 'sleepMinutes':
    case 'movementMinutes':
      return formatDuration(value);
    case 'waterMl':
      return `${convertVolumeFromMl(value, volumeUnit)} ${volumeUnit === 'ml' ? 'ml' : 'fl oz'}`;
    case 'firstMealMinuteOfDay':
    case 'lastMealMinuteOfDay':
      return formatMinuteOfDay(value);
    case 'mealCount':
    case 'homeMealCount':
    case 'stressOrBoredomMealCount':
      return String(value);
  }
}

export const METRIC_LABELS: Record<DailyMetric, string> = {
  moodRating: 'mood',
  energyRating: 'energy',
  sleepMinutes: 'sleep',
  movementMinutes: 'movement',
  waterMl: 'water',
  mealCount: 'meals',
  firstMealMinuteOfDay: 'first meal',
  lastMealMinuteOfDay: 'last meal',
  homeMealCount: 'meals at home',
  stressOrBoredomMealCount: 'meals from stress or boredom',
};
