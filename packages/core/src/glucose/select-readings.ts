import type { GlucoseReading } from '../journal/journal.ts';
import { DAY_MS, MINUTE_MS } from '../time/duration.ts';
import type { LocalDate } from '../time/local-date.ts';

// A week has 2,000 readings, so these functions search `readings`, which must be oldest first.

const MAX_UTC_OFFSET_MS = 14 * 60 * MINUTE_MS;

type TimedReading = Pick<GlucoseReading, 'measuredAt'>;

/** Returns the readings from `startMs` to `endMs`, both inclusive. */
export function selectReadingsBetween<Reading extends TimedReading>(
  readings: readonly Reading[],
  startMs: number,
  endMs: number,
): Reading[] {
  return readings.slice(countReadingsBefore(readings, startMs), countReadingsBefore(readings, endMs + 1));
}

/** Returns the readings that were measured on `date` at their own UTC offset. */
export function selectReadingsOfDate(readings: readonly GlucoseReading[], date: LocalDate): GlucoseReading[] {
  const startMs = Date.parse(date);
  const endMs = startMs + DAY_MS;
  const candidates = selectReadingsBetween(readings, startMs - MAX_UTC_OFFSET_MS, endMs + MAX_UTC_OFFSET_MS);
  return candidates.filter(({ measuredAt, utcOffsetMinutes }) => {
    const wallClockMs = Date.parse(measuredAt) + utcOffsetMinutes * MINUTE_MS;
    return wallClockMs >= startMs && wallClockMs < endMs;
  });
}

/** Returns the number of readings measured before `timeMs`, by binary search. */
export function countReadingsBefore(readings: readonly TimedReading[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = readings.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const reading = readings[middleIndex];
    if (reading !== undefined && Date.parse(reading.measuredAt) < timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
