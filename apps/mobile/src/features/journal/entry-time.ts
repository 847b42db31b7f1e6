import {
  addDays,
  getLocalDate,
  getMinuteOfDay,
  MINUTE_MS,
  type LocalDate,
  type ZonedInstant,
} from '@food-journal/core';

const DEFAULT_BED_MINUTE_OF_DAY = 23 * 60;
const DEFAULT_WAKE_MINUTE_OF_DAY = 7 * 60;

/** What a calendar and a clock showed, without a time zone. */
interface WallClock {
  localDate: LocalDate;
  minuteOfDay: number;
}

export interface SleepPeriod {
  bedtime: ZonedInstant;
  wakeTime: ZonedInstant;
}

export function convertToDeviceTime(time: Date): ZonedInstant {
  // The subtraction avoids -0 in UTC.
  return { occurredAt: time.toISOString(), utcOffsetMinutes: 0 - time.getTimezoneOffset() };
}

export function getWallClock({ occurredAt, utcOffsetMinutes }: ZonedInstant): WallClock {
  return {
    localDate: getLocalDate(occurredAt, utcOffsetMinutes),
    minuteOfDay: getMinuteOfDay(occurredAt, utcOffsetMinutes),
  };
}

/** Returns the instant at which the device's clock shows `wallClock`. */
export function createDeviceDate({ localDate, minuteOfDay }: WallClock): Date {
  const date = new Date(`${localDate}T12:00:00`);
  date.setHours(0, minuteOfDay);
  return date;
}

/**
 * Returns `time` with the wall-clock fields in `changes`. A time in the device's zone follows that zone's
 * clock changes; a time recorded elsewhere keeps its UTC offset.
 */
export function changeWallClock(time: ZonedInstant, changes: Partial<WallClock>): ZonedInstant {
  const wallClock = { ...getWallClock(time), ...changes };
  const { utcOffsetMinutes } = time;
  const isInDeviceZone = convertToDeviceTime(new Date(time.occurredAt)).utcOffsetMinutes === utcOffsetMinutes;
  if (isInDeviceZone) return convertToDeviceTime(createDeviceDate(wallClock));

  const timestampMs =
    Date.parse(wallClock.localDate) + (wallClock.minuteOfDay - utcOffsetMinutes) * MINUTE_MS;
  return { occurredAt: new Date(timestampMs).toISOString(), utcOffsetMinutes };
}

/** Returns the time of an entry that is added now: `currentTime`, moved to `pastDate` if there is one. */
export function getNewEntryTime(currentTime: Date, pastDate: LocalDate | undefined): ZonedInstant {
  const time = convertToDeviceTime(currentTime);
  return pastDate === undefined ? time : changeWallClock(time, { localDate: pastDate });
}

/** Moves the bedtime to the date of waking, or to the previous date when its clock time is the later one. */
export function alignBedtime({ bedtime, wakeTime }: SleepPeriod): SleepPeriod {
  const wakeClock = getWallClock(wakeTime);
  const isPreviousEvening = getWallClock(bedtime).minuteOfDay > wakeClock.minuteOfDay;
  const localDate = addDays(wakeClock.localDate, isPreviousEvening ? -1 : 0);
  return { bedtime: changeWallClock(bedtime, { localDate }), wakeTime };
}

/** Returns 23:00 to 07:00, or to `currentTime` when 07:00 is still in the future. */
export function getDefaultSleepPeriod(currentTime: Date, pastDate: LocalDate | undefined): SleepPeriod {
  const entryTime = getNewEntryTime(currentTime, pastDate);
  const morningTime = changeWallClock(entryTime, { minuteOfDay: DEFAULT_WAKE_MINUTE_OF_DAY });
  return alignBedtime({
    bedtime: changeWallClock(entryTime, { minuteOfDay: DEFAULT_BED_MINUTE_OF_DAY }),
    wakeTime: Date.parse(morningTime.occurredAt) > currentTime.getTime() ? entryTime : morningTime,
  });
}

/** Returns the time of a new photo meal: the capture time if it is known, on `pastDate` if there is one. */
export function getPhotoMealTime(
  captureTime: ZonedInstant | null,
  currentTime: Date,
  pastDate: LocalDate | undefined,
): ZonedInstant {
  // A camera with a wrong clock can record a time in the future.
  if (captureTime === null || Date.parse(captureTime.occurredAt) > currentTime.getTime()) {
    return getNewEntryTime(currentTime, pastDate);
  }
  return pastDate === undefined ? captureTime : changeWallClock(captureTime, { localDate: pastDate });
}
