import { expect, test } from 'vitest';
import { listDates } from '../time/local-date.ts';
import { summarizePeriod, summarizeWeeks } from './period-summary.ts';

test('averages 2000 ml on 15 of 30 days as 2000 ml over 15 days', () => {
  const days = listDates({ from: '2027-01-01', to: '2027-01-30' }).map((localDate, index) =>
    index % 2 === 0 ? { localDate, waterMl: 2000 } : { localDate, mealCount: 3 },
  );

  expect(summarizePeriod(days).waterMl).toEqual({ mean: 2000, dayCount: 15 });
});

test('gives no average for a value that no day has', () => {
  expect(summarizePeriod([{ localDate: '2027-01-14', waterMl: 500 }]).sleepMinutes).toBeNull();
});

test('starts a new week on Monday', () => {
  const days = [
    { localDate: '2027-01-10', mealCount: 1 },
    { localDate: '2027-01-11', mealCount: 2 },
    { localDate: '2027-01-17', mealCount: 3 },
  ];

  expect(summarizeWeeks(days)).toMatchObject([
    { from: '2027-01-04', to: '2027-01-10', mealCount: 1 },
    { from: '2027-01-11', to: '2027-01-17', mealCount: 5 },
  ]);
});
