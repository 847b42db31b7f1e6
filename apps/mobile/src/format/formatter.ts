import {
  convertVolumeFromMl,
  getDaysBetween,
  getWallClockTime,
  MINUTE_MS,
  type DateRange,
  type LocalDate,
  type VolumeUnit,
} from '@food-journal/core';
import type { DeviceLocale } from '../dependencies/device-locale.ts';
import { formatQuantity, preventLineBreaks } from './text.ts';

const ML_PER_LITRE = 1000;
const MAX_AGE_WITHOUT_YEAR_DAYS = 300;
/** A day of the month and the space between it and the month: "14 ", "14. ", or " 14" after the month. */
const DAY_AND_SPACE_PATTERN = /\b\d{1,2}\.? | \d{1,2}(?=,|$)/;

export const VOLUME_UNIT_LABELS: Record<VolumeUnit, string> = { ml: 'ml', fl_oz: 'fl oz' };

/** Each example is for en-GB. */
const DATE_STYLES = {
  /** Thursday 14 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 14 Jan */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 14 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 14 Jan */
  shortDayMonth: { day: 'numeric', month: 'short' },
  /** 14 January 2027 */
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 14 Jan 2027 */
  shortDayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
export type Formatter = ReturnType<typeof createFormatter>;

// Constructing an Intl format is slow on Hermes, and a timeline formats dozens of values per render.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatDecimal(value: number, languageTag: string, options: Intl.NumberFormatOptions): string {
  const cacheKey = JSON.stringify([languageTag, options]);
  const format = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(languageTag, options);
  numberFormats.set(cacheKey, format);
  return format.format(value);
}

/** Formats the UTC fields of `time`, so the device's time zone has no effect. */
function formatUtcFields(time: Date, languageTag: string, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = JSON.stringify([languageTag, options]);
  const format =
    dateTimeFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...options, calendar: 'gregory', timeZone: 'UTC' });
  dateTimeFormats.set(cacheKey, format);
  return format.format(time);
}

/**
 * Merges two dates of one month in the locale's own order: "January 11" and "January 17" give
 * "January 11 – 17". Hermes has no `formatRange`, and its `formatToParts` is unreliable on iOS.
 */
function mergeDateTexts(fromText: string, toText: string): string {
  const toTokens = toText.split(/(\d+)/);
  return fromText
    .split(/(\d+)/)
    .map((token, index) => (token === toTokens[index] ? token : `${token} – ${toTokens[index]}`))
    .join('');
}

export function createFormatter({
  languageTag,
  uses24HourClock,
}: Pick<DeviceLocale, 'languageTag' | 'uses24HourClock'>) {
  function formatDate(localDate: LocalDate, style: DateStyle): string {
    const text = formatUtcFields(new Date(localDate), languageTag, DATE_STYLES[style]);
    return text.replace(DAY_AND_SPACE_PATTERN, preventLineBreaks);
  }

  /** Returns "Today", "Yesterday", the date in `style`, or an old date with its year. */
  function formatRelativeDate(
    localDate: LocalDate,
    currentDate: LocalDate,
    style: DateStyle = 'shortWeekdayDayMonth',
  ): string {
    const ageDays = getDaysBetween(localDate, currentDate);
    if (ageDays === 0) return 'Today';
    if (ageDays === 1) return 'Yesterday';
    return formatDate(localDate, ageDays > MAX_AGE_WITHOUT_YEAR_DAYS ? 'shortDayMonthYear' : style);
  }

  /** Returns "11 – 17 January" or "25 Jan – 1 Feb", with the year when the range ended in an earlier one. */
  function formatDateRange({ from, to }: DateRange, currentDate: LocalDate): string {
    const hasYear = to.slice(0, 4) < currentDate.slice(0, 4);
    if (from.slice(0, 7) === to.slice(0, 7)) {
      const style = hasYear ? 'dayMonthYear' : 'dayMonth';
      return mergeDateTexts(formatDate(from, style), formatDate(to, style));
    }
    return `${formatDate(from, 'shortDayMonth')} – ${formatDate(to, hasYear ? 'shortDayMonthYear' : 'shortDayMonth')}`;
  }

  function formatWallClockTime(wallClockTime: Date): string {
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    return preventLineBreaks(
      formatUtcFields(wallClockTime, languageTag, { hour: 'numeric', minute: '2-digit', hourCycle }),
    );
  }

  /** Formats the time that a clock showed where `instant` happened; by default, in the device's zone. */
  function formatTime(instant: string, utcOffsetMinutes = -new Date(instant).getTimezoneOffset()): string {
    return formatWallClockTime(getWallClockTime(instant, utcOffsetMinutes));
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    return formatWallClockTime(new Date(minuteOfDay * MINUTE_MS));
  }

  /** Returns "18:00" or "6 PM", as a label on a time axis. */
  function formatHour(hour: number): string {
    if (uses24HourClock) return formatMinuteOfDay(hour * 60);
    return formatUtcFields(new Date(hour * 60 * MINUTE_MS), languageTag, {
      hour: 'numeric',
      hourCycle: 'h12',
    });
  }

  function formatNumber(value: number, maximumFractionDigits = 0, minimumFractionDigits = 0): string {
    return formatDecimal(value, languageTag, { maximumFractionDigits, minimumFractionDigits });
  }

  /** Formats without digit grouping, as the initial text of a number field. */
  function formatNumberInput(value: number): string {
    return formatDecimal(value, languageTag, { maximumFractionDigits: 2, useGrouping: false });
  }

  /** Returns "250 ml" or "8.5 fl oz". */
  function formatVolume(volumeMl: number, unit: VolumeUnit): string {
    const amountText = formatNumberInput(convertVolumeFromMl(volumeMl, unit));
    return formatQuantity(amountText, preventLineBreaks(VOLUME_UNIT_LABELS[unit]));
  }

  /** Like `formatVolume`, but in litres from 1000 ml: "1.25 L". */
  function formatVolumeTotal(volumeMl: number, unit: VolumeUnit): string {
    if (unit === 'fl_oz' || volumeMl < ML_PER_LITRE) return formatVolume(volumeMl, unit);
    return formatQuantity(formatNumber(volumeMl / ML_PER_LITRE, 2), 'L');
  }

  return {
    formatDate,
    formatRelativeDate,
    formatDateRange,
    formatTime,
    formatMinuteOfDay,
    formatHour,
    formatNumber,
    formatNumberInput,
    formatVolume,
    formatVolumeTotal,
  };
}
