import type { ZonedInstant } from '@food-journal/core';
import { readExifTimes } from './read-exif-times.ts';

const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const EXIF_OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):([0-5]\d)$/;

function parseUtcOffsetMinutes(text: string): number | null {
  const match = EXIF_OFFSET_PATTERN.exec(text);
  if (match === null) return null;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Returns when the image was taken, or `null` without valid EXIF data. A time that was recorded without
 * a UTC offset is read in the device's time zone.
 */
export function readCaptureTime(image: ArrayBuffer): ZonedInstant | null {
  const { dateTimeOriginal: timeText = '', offsetTimeOriginal: offsetText = '' } = readExifTimes(
    new Uint8Array(image),
  );
  if (!EXIF_TIME_PATTERN.test(timeText)) return null;

  const utcOffsetMinutes = parseUtcOffsetMinutes(offsetText);
  const wallClockText = timeText.replace(EXIF_TIME_PATTERN, '$1-$2-$3T$4');
  const time = new Date(utcOffsetMinutes === null ? wallClockText : wallClockText + offsetText);
  if (Number.isNaN(time.getTime())) return null;

  return {
    occurredAt: time.toISOString(),
    // Unary minus would give -0 in UTC.
    utcOffsetMinutes: utcOffsetMinutes ?? 0 - time.getTimezoneOffset(),
  };
}
