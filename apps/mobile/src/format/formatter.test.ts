import { convertVolumeToMl } from '@food-journal/core';
import { expect, test } from 'vitest';
import { createFormatter } from './formatter.ts';
import { formatDuration } from './text.ts';

const britishFormatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });
const americanFormatter = createFormatter({ languageTag: 'en-US', uses24HourClock: false });

test('formats a time at its stored UTC offset', () => {
  expect(britishFormatter.formatTime('2027-01-11T02:00:00Z', -300)).toBe('21:00');
});

test('formats a time with the 12-hour clock of the device', () => {
  expect(americanFormatter.formatTime('2027-01-14T00:05:00Z', 0)).toMatch(/^12:05\sAM$/);
});

test('orders the day and month by locale', () => {
  expect(britishFormatter.formatDate('2027-01-14', 'dayMonth')).toBe('14 January');
  expect(americanFormatter.formatDate('2027-01-14', 'dayMonth')).toBe('January 14');
});

test.each([
  ['2027-01-14', 'Today'],
  ['2027-01-13', 'Yesterday'],
  ['2027-01-12', '12 Jan'],
  ['2026-01-12', '12 Jan 2026'],
])('formats %s relative to 14 January as "%s"', (localDate, expectedText) => {
  expect(britishFormatter.formatRelativeDate(localDate, '2027-01-14', 'shortDayMonth')).toBe(expectedText);
});

test('shows 83.2 fl oz unchanged after storage in millilitres', () => {
  expect(americanFormatter.formatVolume(convertVolumeToMl(83.2, 'fl_oz'), 'fl_oz')).toBe('83.2 fl oz');
});

test.each([
  [999, '999 ml'],
  [1250, '1.25 L'],
])('formats a total of %i ml as "%s"', (volumeMl, expectedText) => {
  expect(britishFormatter.formatVolumeTotal(volumeMl, 'ml')).toBe(expectedText);
});

test.each([
  [35, '35 min'],
  [440, '7 h 20 min'],
  [479.6, '8 h'],
])('formats %f minutes as "%s"', (durationMinutes, expectedText) => {
  expect(formatDuration(durationMinutes)).toBe(expectedText);
});
