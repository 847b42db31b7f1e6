import { getMinutesBetween, type ZonedInstant } from '@food-journal/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  alignBedtime,
  changeWallClock,
  getDefaultSleepPeriod,
  getNewEntryTime,
  getPhotoMealTime,
} from './entry-time.ts';

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/London');
});

afterEach(() => {
  vi.unstubAllEnvs();
});

function createTime(occurredAt: string, utcOffsetMinutes = 0): ZonedInstant {
  return { occurredAt: new Date(occurredAt).toISOString(), utcOffsetMinutes };
}

test('a new entry on a past date has the current wall-clock time on that date', () => {
  expect(getNewEntryTime(new Date('2027-01-14T19:00Z'), '2027-01-13')).toEqual(
    createTime('2027-01-13T19:00Z'),
  );
});

test('backdating across a clock change takes the UTC offset of the new date', () => {
  expect(getNewEntryTime(new Date('2026-10-26T19:00Z'), '2026-10-24')).toEqual(
    createTime('2026-10-24T19:00+01:00', 60),
  );
});

test('editing the time of an entry from another zone keeps its UTC offset', () => {
  const newYorkTime = createTime('2027-01-10T21:00-05:00', -300);

  expect(changeWallClock(newYorkTime, { minuteOfDay: 20 * 60 })).toEqual(
    createTime('2027-01-10T20:00-05:00', -300),
  );
});

test('a bedtime later than the wake time moves to the previous date', () => {
  const { bedtime } = alignBedtime({
    bedtime: createTime('2027-01-14T23:00Z'),
    wakeTime: createTime('2027-01-14T07:00Z'),
  });

  expect(bedtime).toEqual(createTime('2027-01-13T23:00Z'));
});

test('a bedtime after midnight moves to the date of waking', () => {
  const { bedtime } = alignBedtime({
    bedtime: createTime('2027-01-13T01:00Z'),
    wakeTime: createTime('2027-01-14T07:00Z'),
  });

  expect(bedtime).toEqual(createTime('2027-01-14T01:00Z'));
});

test.each([
  { wakeDate: '2027-01-14', expectedHours: 8 },
  { wakeDate: '2026-10-25', expectedHours: 9 },
  { wakeDate: '2026-03-29', expectedHours: 7 },
])('sleep from 23:00 to 07:00 on $wakeDate lasts $expectedHours hours', ({ wakeDate, expectedHours }) => {
  const { bedtime, wakeTime } = getDefaultSleepPeriod(new Date('2027-01-20T12:00Z'), wakeDate);

  expect(getMinutesBetween(bedtime.occurredAt, wakeTime.occurredAt)).toBe(expectedHours * 60);
});

test('the default wake time is the current time before 07:00', () => {
  expect(getDefaultSleepPeriod(new Date('2027-01-14T05:30Z'), undefined).wakeTime).toEqual(
    createTime('2027-01-14T05:30Z'),
  );
});

test('a capture time in the future is replaced by the current time', () => {
  const time = getPhotoMealTime(createTime('2030-01-01T12:40Z'), new Date('2027-01-14T21:00Z'), undefined);

  expect(time).toEqual(createTime('2027-01-14T21:00Z'));
});

test('a photo added to a past date keeps its time of day', () => {
  const time = getPhotoMealTime(createTime('2027-01-14T12:40Z'), new Date('2027-01-14T21:00Z'), '2027-01-12');

  expect(time).toEqual(createTime('2027-01-12T12:40Z'));
});
