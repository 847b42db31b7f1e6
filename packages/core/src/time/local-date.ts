import { DAY_MS, MINUTE_MS } from './duration.ts';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string;

/** An inclusive range of dates. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Returns a `Date` whose UTC fields equal the wall-clock time of `instant` at `utcOffsetMinutes`. */
export function getWallClockTime(instant: string, utcOffsetMinutes: number): Date {
  return new Date(Date.parse(instant) + utcOffsetMinutes * MINUTE_MS);
}

export function getLocalDate(instant: string, utcOffsetMinutes: number): LocalDate {
  return getUtcDate(getWallClockTime(instant, utcOffsetMinutes));
}

/** Returns the wall-clock minutes since midnight, from 0 to 1439. */
export function getMinuteOfDay(instant: string, utcOffsetMinutes: number): number {
  const wallClockTime = getWallClockTime(instant, utcOffsetMinutes);
  return wallClockTime.getUTCHours() * 60 + wallClockTime.getUTCMinutes();
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(new Date(Date.parse(localDate) + dayCount * DAY_MS));
}

/** Returns `to` minus `from` in days: 0 for equal dates, negative when `to` is earlier. */
export function getDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(localDate: LocalDate): number {
  return (new Date(localDate).getUTCDay() + 6) % 7;
}

/** Returns Monday to Sunday of the week that contains `localDate`. */
export function getWeekRange(localDate: LocalDate): DateRange {
  const from = addDays(localDate, -getWeekdayIndex(localDate));
  return { from, to: addDays(from, 6) };
}

/** Returns the first to the last day of the month that contains `localDate`. */
export function getMonthRange(localDate: LocalDate): DateRange {
  const from = `${localDate.slice(0, 7)}-01`;
  const nextMonthStart = `${addDays(from, 31).slice(0, 7)}-01`;
  return { from, to: addDays(nextMonthStart, -1) };
}

export function isDateInRange(localDate: LocalDate, { from, to }: DateRange): boolean {
  return localDate >= from && localDate <= to;
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: getDaysBetween(from, to) + 1 }, (_, dayIndex) => addDays(from, dayIndex));
}

function getUtcDate(time: Date): LocalDate {
  return time.toISOString().slice(0, 10);
}
