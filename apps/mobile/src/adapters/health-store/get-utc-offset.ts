import { MINUTE_MS } from '@food-journal/core';

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

/** Returns the UTC offset at `time` in `timeZone`, or in the phone's zone when that is absent or unknown. */
export function getUtcOffsetMinutes(time: Date, timeZone?: string): number {
  const format = timeZone === undefined ? null : findFormat(timeZone);
  if (format === null) return -time.getTimezoneOffset();

  // The text has the form `14/01/2027, 09:30`.
  const [day, month, year, hour, minute] = format.format(time).split(/\D+/);
  const wallClockMs = Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour), Number(minute));
  return wallClockMs / MINUTE_MS - Math.floor(time.getTime() / MINUTE_MS);
}

/** Creating a format is slow, and a first import has 26,000 samples. */
function findFormat(timeZone: string): Intl.DateTimeFormat | null {
  if (!formatsByTimeZone.has(timeZone)) formatsByTimeZone.set(timeZone, createFormat(timeZone));
  return formatsByTimeZone.get(timeZone) ?? null;
}

function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  } catch {
    // HealthKit accepts names that Intl rejects, such as `GMT+0530`.
    return null;
  }
}
