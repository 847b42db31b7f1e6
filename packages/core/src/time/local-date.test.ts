import { expect, test } from 'vitest';
import { addDays, getLocalDate, getMinuteOfDay, getWeekRange, listDates } from './local-date.ts';

const NEW_YORK_DINNER = '2027-01-15T02:00:00.000Z';

test('derives the date from the stored UTC offset', () => {
  expect(getLocalDate(NEW_YORK_DINNER, -300)).toBe('2027-01-14');
});

test('derives the wall-clock time from the stored UTC offset', () => {
  expect(getMinuteOfDay(NEW_YORK_DINNER, -300)).toBe(21 * 60);
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each(['2026-12-28', '2027-01-01', '2027-01-03'])('the week of %s runs from Monday to Sunday', (date) => {
  expect(getWeekRange(date)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('lists both ends of a date range', () => {
  expect(listDates({ from: '2026-10-31', to: '2026-11-02' })).toEqual([
    '2026-10-31',
    '2026-11-01',
    '2026-11-02',
  ]);
});
