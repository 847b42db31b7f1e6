import { convertVolumeToMl } from '@food-journal/core';
import { normalizeSpaces } from '@food-journal/test/support/normalize-spaces.ts';
import { expect, test } from 'vitest';
import { createFormatter } from './formatter.ts';
import { formatCount, formatDuration } from './text.ts';

const CURRENT_DATE = '2027-01-14';
const britishFormatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });
const americanFormatter = createFormatter({ languageTag: 'en-US', uses24HourClock: false });

test('formats a time at its stored UTC offset', () => {
  expect(britishFormatter.formatTime('2027-01-11T02:00:00Z', -300)).toBe('21:00');
});

test('formats a time with the 12-hour clock of the device', () => {
  expect(normalizeSpaces(americanFormatter.formatTime('2027-01-14T00:05:00Z', 0))).toBe('12:05 AM');
});

test('orders the day and month by locale', () => {
  expect(normalizeSpaces(britishFormatter.formatDate('2027-01-14', 'dayMonth'))).toBe('14 January');
  expect(normalizeSpaces(americanFormatter.formatDate('2027-01-14', 'dayMonth'))).toBe('January 14');
});

test('uses the Gregorian calendar of the month grid in a locale that defaults to another', () => {
  const thaiFormatter = createFormatter({ languageTag: 'th-TH', uses24HourClock: true });

  expect(thaiFormatter.formatDate('2027-01-14', 'monthYear')).toContain('2027');
});

test.each([
  ['2027-01-14', 'Today'],
  ['2027-01-13', 'Yesterday'],
  ['2027-01-12', '12 Jan'],
  ['2026-01-12', '12 Jan 2026'],
])('formats %s relative to 14 January as "%s"', (localDate, expectedText) => {
  const text = britishFormatter.formatRelativeDate(localDate, CURRENT_DATE, 'shortDayMonth');

  expect(normalizeSpaces(text)).toBe(expectedText);
});

test.each([
  ['en-GB', '2027-01-11', '2027-01-17', '11 – 17 January'],
  ['en-US', '2027-01-11', '2027-01-17', 'January 11 – 17'],
  ['ja-JP', '2027-01-01', '2027-01-07', '1月1 – 7日'],
  ['ar-EG', '2027-01-11', '2027-01-17', '١١ يناير – ١٧ يناير'],
  ['en-GB', '2027-01-11', '2027-01-11', '11 January'],
  ['en-GB', '2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['en-US', '2026-12-14', '2026-12-20', 'December 14 – 20, 2026'],
  ['en-GB', '2026-11-30', '2026-12-06', '30 Nov – 6 Dec 2026'],
])('formats the %s range from %s to %s as "%s"', (languageTag, from, to, expectedText) => {
  const { formatDateRange } = createFormatter({ languageTag, uses24HourClock: true });

  expect(normalizeSpaces(formatDateRange({ from, to }, CURRENT_DATE))).toBe(expectedText);
});

test('shows 83.2 fl oz unchanged after storage in millilitres', () => {
  const text = americanFormatter.formatVolume(convertVolumeToMl(83.2, 'fl_oz'), 'fl_oz');

  expect(normalizeSpaces(text)).toBe('83.2 fl oz');
});

test.each([
  [999, '999 ml'],
  [1250, '1.25 L'],
])('formats a total of %i ml as "%s"', (volumeMl, expectedText) => {
  expect(normalizeSpaces(britishFormatter.formatVolumeTotal(volumeMl, 'ml'))).toBe(expectedText);
});

test.each([
  [35, '35 min'],
  [440, '7 h 20 min'],
  [479.6, '8 h'],
])('formats %f minutes as "%s"', (durationMinutes, expectedText) => {
  expect(normalizeSpaces(formatDuration(durationMinutes))).toBe(expectedText);
});

test.each([
  [formatDuration(440), ['7 h', '20 min']],
  [formatCount(3, 'meal'), ['3 meals']],
  [britishFormatter.formatVolume(250, 'fl_oz'), ['8.5 fl oz']],
  [britishFormatter.formatDate('2027-01-14', 'dayMonthYear'), ['14 January', '2027']],
  [americanFormatter.formatDate('2027-01-14', 'weekdayDayMonth'), ['Thursday,', 'January 14']],
])('allows line breaks in "%s" only between %j', (text, expectedSegments) => {
  expect(text.split(' ').map(normalizeSpaces)).toEqual(expectedSegments);
});
