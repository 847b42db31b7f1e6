import { expect, test } from 'vitest';
import { selectReadingsBetween, selectReadingsOfDate } from './select-readings.ts';

function buildReading(measuredAt: string, utcOffsetMinutes = 0) {
  return { measuredAt, utcOffsetMinutes, glucoseMgDl: 100 };
}

test('selectReadingsBetween includes both bounds', () => {
  const readings = ['09', '10', '11', '12', '13'].map((hour) => buildReading(`2027-01-14T${hour}:00:00Z`));

  const selectedReadings = selectReadingsBetween(
    readings,
    Date.parse('2027-01-14T10:00:00Z'),
    Date.parse('2027-01-14T12:00:00Z'),
  );

  expect(selectedReadings).toEqual(readings.slice(1, 4));
});

test.each([
  ['2027-01-13T23:59:00Z', 0, false],
  ['2027-01-14T00:00:00Z', 0, true],
  ['2027-01-15T00:00:00Z', 0, false],
  ['2027-01-13T10:00:00Z', 14 * 60, true],
  ['2027-01-15T11:59:00Z', -12 * 60, true],
  ['2027-01-14T02:00:00Z', -5 * 60, false],
])('selectReadingsOfDate of 14 January includes %s at offset %d: %s', (measuredAt, offset, isIncluded) => {
  const reading = buildReading(measuredAt, offset);

  expect(selectReadingsOfDate([reading], '2027-01-14')).toEqual(isIncluded ? [reading] : []);
});
